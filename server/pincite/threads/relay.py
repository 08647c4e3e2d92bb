"""Relays an answer's events to one client, from the position that the client has reached."""

import asyncio
import re
from collections.abc import AsyncIterator
from typing import NamedTuple

from redis.exceptions import RedisError
from sse_starlette import ServerSentEvent

from pincite.context import Context
from pincite.models.message import Message, MessageRole, MessageStatus
from pincite.schemas import Schema
from pincite.threads.event_log import EventLog, LoggedEvent
from pincite.threads.schemas import AnswerStage, MessageResponse, ProgressUpdate

READ_TIMEOUT_SECONDS = 5
EVENT_ID = re.compile(r"([0-9]{1,9})-([0-9]{1,9})")


class StreamPosition(NamedTuple):
    """The client has applied the first `sequence` events of run `generation`."""

    generation: int
    sequence: int

    def format_event_id(self) -> str:
        return f"{self.generation}-{self.sequence}"


# No run has generation 0, so a client at this position gets a snapshot.
UNKNOWN_POSITION = StreamPosition(0, 0)
START_POSITION = StreamPosition(1, 0)


def parse_event_id(event_id: str | None, default: StreamPosition) -> StreamPosition:
    if not event_id:
        return default
    match = EVENT_ID.fullmatch(event_id)
    return StreamPosition(int(match[1]), int(match[2])) if match else UNKNOWN_POSITION


class AnswerRelay:
    """Holds a database connection only while it reloads the message."""

    def __init__(self, context: Context, position: StreamPosition) -> None:
        self._context = context
        self._position = position

    async def stream_events(self, answer: Message) -> AsyncIterator[ServerSentEvent]:
        search = MessageResponse.model_validate(answer).search
        stage = AnswerStage.WRITING if answer.content else AnswerStage.QUEUED
        progress = ProgressUpdate(message_id=answer.id, stage=stage, search=search)
        yield self._create_event("progress", progress)

        message: Message | None = answer
        while message is not None:
            if self._position.generation != message.generation:
                yield self._create_snapshot(message)
            async for event in self._relay_logged_events(message):
                yield event
            if self._has_diverged(message):
                yield self._create_snapshot(message)
            if message.status is not MessageStatus.STREAMING:
                response = MessageResponse.model_validate(message)
                if message.role is MessageRole.CLARIFY:
                    yield self._create_event("clarify", response)
                yield self._create_event("done", response)
                return
            # Shielded, because a disconnect in mid-query would discard the pooled connection.
            message = await asyncio.shield(self._reload_message(message))

    async def _relay_logged_events(self, message: Message) -> AsyncIterator[ServerSentEvent]:
        while events := await self._read_events(message):
            for event in events:
                self._position = StreamPosition(message.generation, event.sequence)
                event_id = self._position.format_event_id()
                yield ServerSentEvent(event.body_json, event=event.name, id=event_id)

    async def _read_events(self, message: Message) -> list[LoggedEvent]:
        event_log = EventLog(self._context, message.user_id, message.id, message.generation)
        is_running = message.status is MessageStatus.STREAMING
        try:
            if is_running:
                return await event_log.wait_for_events(
                    self._position.sequence, READ_TIMEOUT_SECONDS
                )
            return await event_log.list_events(self._position.sequence)
        except RedisError:
            # While Redis is down, the relay follows the checkpoints in PostgreSQL.
            await asyncio.sleep(READ_TIMEOUT_SECONDS if is_running else 0)
            return []

    async def _reload_message(self, message: Message) -> Message | None:
        async with self._context.sessions() as session:
            return await session.get(Message, message.id)

    def _has_diverged(self, message: Message) -> bool:
        """True if the log lacks events that `message` includes, or has some that it never will."""
        if message.status is MessageStatus.STREAMING:
            return self._position.sequence < message.event_count
        return self._position.sequence != message.event_count

    def _create_snapshot(self, message: Message) -> ServerSentEvent:
        self._position = StreamPosition(message.generation, message.event_count)
        return self._create_event("snapshot", MessageResponse.model_validate(message))

    def _create_event(self, name: str, body: Schema) -> ServerSentEvent:
        body_json = body.model_dump_json(by_alias=True)
        return ServerSentEvent(body_json, event=name, id=self._position.format_event_id())
