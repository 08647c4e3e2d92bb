"""The Redis stream that carries one run's events from the worker to any API process."""

from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from typing import Literal, Self, cast
from uuid import UUID

from redis.exceptions import RedisError, ResponseError

from pincite.citations import Citation
from pincite.context import Context
from pincite.threads.schemas import ProgressUpdate, TextDelta

RETENTION_SECONDS = 15 * 60
# Event n has the entry id `0-n`. Redis accepts only increasing ids, so once the seal is written
# it refuses every further event, and no lock or script is needed to stop a worker.
LAST_EVENT_ENTRY_ID = f"0-{2**64 - 1}"
SEAL_ENTRY_ID = "1-0"
END_ENTRY_ID = "2-0"

EventName = Literal["progress", "delta", "citation"]
EventBody = ProgressUpdate | TextDelta | Citation
EVENT_NAMES: dict[type[EventBody], EventName] = {
    ProgressUpdate: "progress",
    TextDelta: "delta",
    Citation: "citation",
}


class EventLogClosedError(Exception):
    """The stream has been sealed, or Redis has lost it."""


@dataclass(frozen=True, slots=True)
class LoggedEvent:
    # 1-based, without gaps.
    sequence: int
    name: EventName
    body_json: str
    # The message's `model_token_count` as of this event.
    model_token_count: int

    @classmethod
    def from_body(cls, sequence: int, body: EventBody, model_token_count: int) -> Self:
        body_json = body.model_dump_json(by_alias=True)
        return cls(sequence, EVENT_NAMES[type(body)], body_json, model_token_count)

    @classmethod
    def from_entry(cls, entry_id: bytes, fields: dict[bytes, bytes]) -> Self:
        name = cast(EventName, fields[b"name"].decode())
        sequence = int(entry_id.removeprefix(b"0-"))
        return cls(sequence, name, fields[b"body"].decode(), int(fields[b"tokens"]))


class EventLog:
    def __init__(self, context: Context, user_id: UUID, message_id: UUID, generation: int) -> None:
        self._redis = context.redis
        self._key = context.build_user_key(user_id, "answer", message_id, generation)

    async def append_events(self, events: Sequence[LoggedEvent]) -> None:
        """Appends all of `events`, or none and raises EventLogClosedError."""
        is_first_append = events[0].sequence == 1
        async with self._redis.pipeline(transaction=True) as pipeline:
            for event in events:
                pipeline.xadd(
                    self._key,
                    {
                        "name": event.name,
                        "body": event.body_json,
                        "tokens": event.model_token_count,
                    },
                    id=f"0-{event.sequence}",
                    nomkstream=not is_first_append,
                )
            if is_first_append:
                pipeline.expire(self._key, RETENTION_SECONDS)
            try:
                results = await pipeline.execute()
            except RedisError as error:
                raise EventLogClosedError(f"cannot append to {self._key}") from error
        if results[0] is None:
            raise EventLogClosedError(f"stream {self._key} no longer exists")

    async def list_events(self, after_sequence: int) -> list[LoggedEvent]:
        entries = await self._redis.xrange(self._key, f"(0-{after_sequence}", f"({SEAL_ENTRY_ID}")
        return [LoggedEvent.from_entry(entry_id, fields) for entry_id, fields in entries]

    async def wait_for_events(
        self, after_sequence: int, timeout_seconds: float
    ) -> list[LoggedEvent]:
        """Returns the next events, or an empty list on timeout or at the end of the run."""
        after_entry_id = f"0-{after_sequence}"
        while reply := await self._redis.xread(
            {self._key: after_entry_id}, block=round(1000 * timeout_seconds)
        ):
            entries = reply[0][1]
            events = [LoggedEvent.from_entry(*entry) for entry in entries if b"name" in entry[1]]
            after_entry_id = entries[-1][0].decode()
            if events or after_entry_id == END_ENTRY_ID:
                return events
        return []

    async def wait_for_seal(self, timeout_seconds: float) -> bool:
        """Returns False on timeout."""
        timeout_ms = round(1000 * timeout_seconds)
        return bool(await self._redis.xread({self._key: LAST_EVENT_ENTRY_ID}, block=timeout_ms))

    async def seal_stream(self) -> None:
        with suppress(ResponseError):
            await self._redis.xadd(self._key, {"marker": "seal"}, id=SEAL_ENTRY_ID)
        await self._redis.expire(self._key, RETENTION_SECONDS)

    async def announce_end(self) -> None:
        """Wakes the relays. Call it after the run's outcome is committed."""
        # Without the announcement, a relay finds the outcome at its next read timeout.
        with suppress(RedisError):
            await self._redis.xadd(self._key, {"marker": "end"}, id=END_ENTRY_ID, nomkstream=True)
