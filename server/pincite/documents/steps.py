"""The queue of processing steps. It lives in PostgreSQL; an arq job only wakes a worker.

A worker claims a step, renews a heartbeat while it runs, and commits only if it still holds the
claim. A claim with a stale heartbeat is free again, which recovers the work of a dead worker.
"""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import structlog
from sqlalchemy import func, select, update
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncSession

from pincite.context import Context
from pincite.database import lock_user
from pincite.errors import ApiError, UnauthorizedError
from pincite.jobs import Queue
from pincite.models.document import Document, DocumentSource, ProcessingStatus, ProcessingStep
from pincite.models.user import User
from pincite.pdf.errors import PdfError
from pincite.sync.service import mark_changed

HEARTBEAT_INTERVAL_SECONDS = 3
HEARTBEAT_TIMEOUT = timedelta(seconds=15)
MAX_ATTEMPT_COUNT = 3
# How many imported documents may be in one step at a time, across all users and workers. The
# limit leaves worker slots and the paper indexes' quota to the documents that users wait for.
MAX_RUNNING_IMPORT_STEPS = 4


@dataclass(frozen=True)
class StepDefinition:
    queue: Queue
    # The document's `processing` value while the step is pending.
    status: ProcessingStatus
    # Keeps one user's slow steps from occupying every worker slot. None means no limit.
    max_running_per_user: int | None = None

    def has_capacity(self, running_count: int) -> bool:
        return self.max_running_per_user is None or running_count < self.max_running_per_user


STEP_DEFINITIONS = {
    ProcessingStep.FETCH: StepDefinition(
        Queue.GENERAL, ProcessingStatus.QUEUED, max_running_per_user=5
    ),
    ProcessingStep.INDEX: StepDefinition(Queue.INDEXING, ProcessingStatus.INDEXING),
    ProcessingStep.OCR: StepDefinition(
        Queue.OCR, ProcessingStatus.INDEXING, max_running_per_user=2
    ),
}

IS_CLAIMABLE = Document.deleted_at.is_(None) & (
    Document.heartbeat_at.is_(None) | (Document.heartbeat_at < func.now() - HEARTBEAT_TIMEOUT)
)
IS_IMPORTED = Document.source == DocumentSource.IMPORT

StepHandler = Callable[[Context, Document], Awaitable[None]]

logger = structlog.get_logger()


class ClaimLostError(Exception):
    """The document's file was replaced, or another worker took over the step."""


def schedule_step(document: Document, step: ProcessingStep) -> None:
    """Cancels any running step. Call `enqueue_step` after the commit."""
    finish_processing(document, STEP_DEFINITIONS[step].status)
    document.pending_step = step


def finish_processing(
    document: Document, status: ProcessingStatus, failure_code: str | None = None
) -> None:
    document.processing, document.failure_code, document.progress = status, failure_code, None
    document.pending_step = document.claim_id = document.heartbeat_at = None
    document.attempt_count = 0


async def enqueue_step(context: Context, document: Document) -> None:
    if document.pending_step:
        await wake_worker(context, document.pending_step)


async def wake_worker(context: Context, step: ProcessingStep) -> None:
    await context.jobs.enqueue(STEP_DEFINITIONS[step].queue, f"run_{step}_step")


async def wake_workers_for_pending_steps(context: Context) -> None:
    """Recovers steps whose job Redis lost or whose worker died."""
    async with context.sessions() as session:
        steps = await session.scalars(
            select(Document.pending_step)
            .where(Document.pending_step.is_not(None), IS_CLAIMABLE)
            .distinct()
        )
    for step in filter(None, steps):
        await wake_worker(context, step)


async def claim_next_document(context: Context, step: ProcessingStep) -> Document | None:
    async with context.sessions.begin() as session:
        for user_id, is_imported in await _list_open_backlogs(session, step):
            next_id = (
                select(Document.id)
                .filter_by(pending_step=step, user_id=user_id)
                .where(IS_IMPORTED if is_imported else ~IS_IMPORTED, IS_CLAIMABLE)
                .order_by(Document.added_at)
                .limit(1)
                .with_for_update(key_share=True, skip_locked=True)
                .correlate(None)
            )
            claimed = await session.scalar(
                update(Document)
                .where(Document.id == next_id.scalar_subquery())
                .values(claim_id=uuid4(), heartbeat_at=func.now())
                .values(attempt_count=Document.attempt_count + 1)
                .returning(Document)
            )
            if claimed:
                return claimed
    return None


async def _list_open_backlogs(
    session: AsyncSession, step: ProcessingStep
) -> list[tuple[UUID, bool]]:
    """Orders backlogs so that bulk work delays nobody: imports last, and the shortest first.

    This is a query of its own. As a join, it becomes a quadratic nested loop right after an
    import, when the planner's statistics do not yet know the new rows.
    """
    result = await session.execute(
        select(
            Document.user_id,
            IS_IMPORTED.label("is_imported"),
            func.count().label("size"),
            func.count().filter(~IS_CLAIMABLE).label("running_count"),
        )
        .filter_by(pending_step=step, deleted_at=None)
        .group_by(Document.user_id, "is_imported")
        .order_by("is_imported", "size")
    )
    backlogs = result.all()
    running_import_count = sum(backlog.running_count for backlog in backlogs if backlog.is_imported)
    return [
        (backlog.user_id, backlog.is_imported)
        for backlog in backlogs
        if backlog.running_count < backlog.size
        and STEP_DEFINITIONS[step].has_capacity(backlog.running_count)
        and (not backlog.is_imported or running_import_count < MAX_RUNNING_IMPORT_STEPS)
    ]


async def lock_claimed_document(session: AsyncSession, claimed: Document) -> tuple[User, Document]:
    """Returns the locked owner and the current row, marked as changed, if the claim still holds."""
    user = await lock_user(session, claimed.user_id)
    document = await session.get_one(
        Document, claimed.id, with_for_update={"key_share": True}, populate_existing=True
    )
    if document.claim_id != claimed.claim_id:
        raise ClaimLostError
    mark_changed(user, document)
    return user, document


async def renew_heartbeat_forever(context: Context, claimed: Document) -> None:
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        with suppress(OperationalError, PoolTimeoutError):
            async with context.sessions.begin() as session:
                await session.execute(
                    update(Document)
                    .filter_by(id=claimed.id, claim_id=claimed.claim_id)
                    .values(heartbeat_at=func.now())
                )


async def fail_document(context: Context, claimed: Document, failure_code: str) -> None:
    logger.warning("document_failed", document_id=str(claimed.id), failure_code=failure_code)
    async with context.sessions.begin() as session:
        _, document = await lock_claimed_document(session, claimed)
        finish_processing(document, ProcessingStatus.FAILED, failure_code)


async def run_next_step(context: Context, step: ProcessingStep, handle_step: StepHandler) -> None:
    """Runs `step` for one document, then wakes a worker for the next.

    A PdfError or ApiError fails the document with its code. Any other error leaves the claim to
    expire, and the step runs again, up to MAX_ATTEMPT_COUNT times.
    """
    claimed = await claim_next_document(context, step)
    if claimed is None:
        return
    heartbeat_task = asyncio.create_task(renew_heartbeat_forever(context, claimed))
    try:
        # UnauthorizedError means that the account was deleted meanwhile.
        with suppress(ClaimLostError, UnauthorizedError):
            await handle_or_fail(context, claimed, handle_step)
    finally:
        heartbeat_task.cancel()
        await wake_worker(context, step)


async def handle_or_fail(context: Context, claimed: Document, handle_step: StepHandler) -> None:
    if claimed.attempt_count > MAX_ATTEMPT_COUNT:
        await fail_document(context, claimed, "processing_failed")
        return
    try:
        await handle_step(context, claimed)
    except (PdfError, ApiError) as error:
        await fail_document(context, claimed, error.code)
