"""The job that generates an answer, and the periodic jobs that recover and purge answers."""

import asyncio
from datetime import timedelta
from uuid import UUID

import structlog
from redis.exceptions import RedisError
from sqlalchemy import delete, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from pincite.clock import get_current_time
from pincite.context import Context
from pincite.generation.model.prose import AnswerTruncatedError
from pincite.integrations.chat_model import ChatModelError
from pincite.jobs import Job, Queue
from pincite.models.message import AnswerErrorCode, Message, MessageRole, MessageStatus
from pincite.models.thread import Thread, ThreadPurpose
from pincite.models.user import User
from pincite.threads import runs
from pincite.threads.clarifying import Clarification
from pincite.threads.event_log import EventLog, EventLogClosedError
from pincite.threads.writer import AnswerWriter

CHECKPOINT_INTERVAL_SECONDS = 5
HEARTBEAT_TIMEOUT = timedelta(seconds=25)
MAX_RECOVERY_BATCH_SIZE = 500
PASSAGE_THREAD_RETENTION = timedelta(days=7)
TRANSIENT_ERRORS = (EventLogClosedError, RedisError, OperationalError, PoolTimeoutError)

logger = structlog.get_logger()


async def generate_answer(context: Context, message_id: UUID, generation: int) -> None:
    """If this job raises or is killed, its heartbeat ends and `recover_answers` takes over."""
    answer = await runs.claim_run(context, message_id, generation)
    if answer is None:
        return
    key = runs.get_run_key(answer)
    writer = AnswerWriter(context, answer)
    writing = asyncio.create_task(writer.write_answer())
    monitoring = asyncio.create_task(_checkpoint_until_stopped(context, key))
    try:
        await asyncio.wait([writing, monitoring], return_when=asyncio.FIRST_COMPLETED)
        if not writing.done():
            # Raises the error of a failed checkpoint.
            monitoring.result()
            return
    finally:
        # Cancelling closes the connection to the model server, which ends its work.
        writing.cancel()
        monitoring.cancel()
        await asyncio.gather(writing, monitoring, return_exceptions=True)

    async with runs.end_run(context, key) as run:
        if run is not None:
            await _record_outcome(run, writer, writing)


async def _checkpoint_until_stopped(context: Context, key: runs.RunKey) -> None:
    event_log = EventLog(context, key.user_id, key.message_id, key.generation)
    while not await event_log.wait_for_seal(CHECKPOINT_INTERVAL_SECONDS):
        if not await runs.checkpoint_run(context, key):
            return


async def _record_outcome(
    run: runs.SealedRun, writer: AnswerWriter, writing: asyncio.Task[Clarification | None]
) -> None:
    message, error = run.message, writing.exception()
    has_lost_events = message.event_count != writer.event_count
    if has_lost_events or isinstance(error, TRANSIENT_ERRORS):
        await runs.restart_run(run)
        return

    message.model_token_count = writer.model_token_count
    if isinstance(error, AnswerTruncatedError):
        await runs.settle_run(run, MessageStatus.STOPPED, AnswerErrorCode.ANSWER_TRUNCATED)
    elif isinstance(error, ChatModelError):
        logger.warning(
            "chat_model_failed", message_id=message.id, code=error.code, reason=str(error)
        )
        await runs.settle_run(run, MessageStatus.ERROR, AnswerErrorCode(error.code))
    elif error is not None:
        logger.error("answer_failed", message_id=message.id, exc_info=error)
        await runs.settle_run(run, MessageStatus.ERROR, AnswerErrorCode.ANSWER_FAILED)
    else:
        if clarification := writing.result():
            message.role, message.content = MessageRole.CLARIFY, clarification.question
            message.options = list(clarification.document_id_by_option)
            message.option_document_ids = list(clarification.document_id_by_option.values())
        await runs.settle_run(run, MessageStatus.COMPLETE)


async def recover_answers(context: Context) -> None:
    """Restarts the runs whose job was lost by Redis or whose worker has died."""
    cutoff = get_current_time() - HEARTBEAT_TIMEOUT
    async with context.sessions() as session:
        lost_answers = await session.scalars(
            select(Message)
            .join(User)
            .where(Message.status == MessageStatus.STREAMING, Message.heartbeat_at < cutoff)
            .where(User.deleted_at.is_(None))
            .limit(MAX_RECOVERY_BATCH_SIZE)
        )
        keys = [runs.get_run_key(answer) for answer in lost_answers]
    for key in keys:
        async with runs.end_run(context, key) as run:
            if run is not None:
                await runs.restart_run(run)


async def purge_passage_threads(context: Context) -> None:
    """No list shows these threads, and a draft keeps its own copy of an inserted passage."""
    cutoff = get_current_time() - PASSAGE_THREAD_RETENTION
    async with context.sessions.begin() as session:
        await session.execute(
            delete(Thread).where(
                Thread.purpose == ThreadPurpose.PASSAGE, Thread.updated_at < cutoff
            )
        )


JOBS = [
    Job(generate_answer, Queue.ANSWERS, timeout_seconds=600),
    Job(recover_answers, Queue.ANSWERS, timeout_seconds=60, interval_seconds=5),
    Job(purge_passage_threads, Queue.GENERAL, interval_seconds=24 * 3600),
]
