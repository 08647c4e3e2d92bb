"""The state changes of an answer's runs. Each happens under the lock of the message's row."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from uuid import UUID

from redis.exceptions import RedisError
from sqlalchemy import ColumnElement, and_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pincite.citations import Citation
from pincite.clock import get_current_time
from pincite.context import Context
from pincite.credits.service import (
    calculate_credit_cost,
    lock_account,
    refund_credits,
    spend_credits,
)
from pincite.generation.tokens import estimate_token_count
from pincite.jobs import Queue
from pincite.models.message import AnswerErrorCode, Message, MessageRole, MessageStatus
from pincite.models.thread import Thread
from pincite.models.user import User
from pincite.sync.service import mark_changed
from pincite.threads.event_log import EventLog, LoggedEvent
from pincite.threads.schemas import ProgressUpdate, TextDelta

MAX_RESTART_COUNT = 3


@dataclass(frozen=True, slots=True)
class RunKey:
    user_id: UUID
    message_id: UUID
    generation: int

    def build_active_filter(self) -> ColumnElement[bool]:
        """Matches the message only while this run is its current one and has not ended."""
        return and_(
            Message.id == self.message_id,
            Message.generation == self.generation,
            Message.status == MessageStatus.STREAMING,
        )


@dataclass(frozen=True, slots=True)
class SealedRun:
    """A run that accepts no more events. `user` and `message` are locked."""

    session: AsyncSession
    user: User
    message: Message


def get_run_key(message: Message) -> RunKey:
    return RunKey(message.user_id, message.id, message.generation)


def begin_run(message: Message) -> None:
    """Starts the message's next generation. Call `enqueue_run` after the commit."""
    message.generation += 1
    message.status, message.error_code = MessageStatus.STREAMING, None
    message.event_count, message.is_claimed = 0, False
    message.heartbeat_at = get_current_time()


async def enqueue_run(context: Context, message: Message) -> None:
    job_id = f"{message.id}:{message.generation}"
    await context.jobs.enqueue(
        Queue.ANSWERS, "generate_answer", message.id, message.generation, job_id=job_id
    )


async def claim_run(context: Context, message_id: UUID, generation: int) -> Message | None:
    """Returns the message, or None if the run has ended or another job has claimed it."""
    async with context.sessions.begin() as session:
        return await session.scalar(
            update(Message)
            .filter_by(id=message_id, generation=generation, is_claimed=False)
            .filter_by(status=MessageStatus.STREAMING)
            .values(is_claimed=True, heartbeat_at=get_current_time())
            .returning(Message)
        )


async def checkpoint_run(context: Context, key: RunKey) -> bool:
    """Saves the logged events and a heartbeat. Returns False if the run has ended."""
    async with context.sessions.begin() as session:
        message = await _lock_active_message(session, key)
        if message is None:
            return False
        message.heartbeat_at = get_current_time()
        event_log = EventLog(context, key.user_id, key.message_id, key.generation)
        _apply_events(message, await event_log.list_events(message.event_count))
        return True


@asynccontextmanager
async def end_run(context: Context, key: RunKey) -> AsyncIterator[SealedRun | None]:
    """Seals the run, and yields it with every event that a client may have seen applied.

    The caller sets the outcome with `settle_run` or `restart_run`. Yields None if the run has
    already ended.
    """
    event_log = EventLog(context, key.user_id, key.message_id, key.generation)
    async with context.sessions.begin() as session:
        user = await lock_account(session, key.user_id)
        message = await _lock_active_message(session, key)
        if message is None:
            yield None
            return
        # Without Redis, the last checkpoint is all that is known.
        with suppress(RedisError):
            await event_log.seal_stream()
            _apply_events(message, await event_log.list_events(message.event_count))
        yield SealedRun(session, user, message)
    await event_log.announce_end()
    if message.status is MessageStatus.STREAMING:
        await enqueue_run(context, message)


async def settle_run(
    run: SealedRun, status: MessageStatus, error_code: AnswerErrorCode | None = None
) -> None:
    """Sets the final status and charges what is still owed. Failing and clarifying are free."""
    message = run.message
    message.status, message.error_code = status, error_code
    if status is MessageStatus.ERROR or message.role is MessageRole.CLARIFY:
        await refund_credits(run.session, run.user, message.id)
        message.credits_used = 0
    else:
        charge_owed_credits(run.session, run.user, message)
    mark_thread_changed(run.user, await run.session.get_one(Thread, message.thread_id))


async def restart_run(run: SealedRun) -> None:
    """Continues an interrupted answer in a new run, or fails it after MAX_RESTART_COUNT."""
    if run.message.restart_count >= MAX_RESTART_COUNT:
        await settle_run(run, MessageStatus.ERROR, AnswerErrorCode.ANSWER_FAILED)
    else:
        run.message.restart_count += 1
        begin_run(run.message)


def calculate_owed_credits(message: Message) -> int:
    token_count = message.model_token_count
    if token_count == 0 and message.content:
        token_count = estimate_token_count(message.question + message.content)
    return max(0, calculate_credit_cost(token_count) - message.credits_used)


def charge_owed_credits(session: AsyncSession, user: User, message: Message) -> None:
    """Charges the cumulative cost less earlier charges. For a new answer that is one credit."""
    message.credits_used += spend_credits(
        session, user, calculate_owed_credits(message), message.id
    )


def mark_thread_changed(locked_user: User, thread: Thread) -> None:
    thread.updated_at = get_current_time()
    mark_changed(locked_user, thread)


async def _lock_active_message(session: AsyncSession, key: RunKey) -> Message | None:
    return await session.scalar(select(Message).where(key.build_active_filter()).with_for_update())


def _apply_events(message: Message, events: Sequence[LoggedEvent]) -> None:
    for event in events:
        if event.name == "delta":
            message.content += TextDelta.model_validate_json(event.body_json).text
        elif event.name == "citation":
            citation = Citation.model_validate_json(event.body_json)
            message.citations = [*message.citations, citation.model_dump(mode="json")]
        elif search := ProgressUpdate.model_validate_json(event.body_json).search:
            message.search = search.model_dump(mode="json")
        message.event_count = event.sequence
        message.model_token_count = event.model_token_count
