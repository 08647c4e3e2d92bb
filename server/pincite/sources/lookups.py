"""Completes metadata and finds retractions. Only identifiers are sent, never a title."""

import time
from dataclasses import replace
from datetime import timedelta

from sqlalchemy import select, update

from pincite.clock import get_current_time
from pincite.context import Context
from pincite.database import lock_user
from pincite.documents.merging import merge_into_original
from pincite.documents.metadata import (
    apply_bibliographic_record,
    get_identifiers,
    get_record,
    has_title,
)
from pincite.documents.steps import enqueue_step
from pincite.integrations.paper_indexes.catalog import CatalogResult, PaperCatalog
from pincite.integrations.paper_indexes.identifiers import PaperIdentifiers
from pincite.models.document import Document, ProcessingStatus
from pincite.models.user import User
from pincite.sync.service import mark_changed

# Each periodic run stops when the next one starts, so lookups leave the indexes' quota to users.
RUN_INTERVAL_SECONDS = 5
RETRY_INTERVAL = timedelta(hours=6)
RECHECK_INTERVAL = timedelta(days=30)


async def look_up_identifiers(
    catalog: PaperCatalog, identifiers: PaperIdentifiers, *, has_record: bool
) -> CatalogResult:
    if has_record:
        # arXiv would add little, and allows the whole service one request every three seconds.
        identifiers = replace(identifiers, arxiv_id=None)
    return await catalog.look_up_paper(identifiers) if identifiers else CatalogResult([], [])


async def run_due_lookups(context: Context) -> None:
    deadline = time.monotonic() + RUN_INTERVAL_SECONDS
    while time.monotonic() < deadline and (claimed := await _claim_due_document(context)):
        result = await look_up_identifiers(
            context.services.sources.paper_catalog,
            get_identifiers(claimed),
            has_record=claimed.has_bibliographic_record,
        )
        await _save_result(context, claimed, result)


async def _claim_due_document(context: Context) -> Document | None:
    """Postpones the lookup by RETRY_INTERVAL, so it runs again if an index or the worker fails."""
    now = get_current_time()
    next_id = (
        select(Document.id)
        .filter_by(processing=ProcessingStatus.READY, deleted_at=None)
        .join(User)
        .where(Document.lookup_due_at <= now, User.deleted_at.is_(None))
        # The latest first: a user waits for a new upload, not for a backlog of rechecks.
        .order_by(Document.lookup_due_at.desc())
        .limit(1)
        .with_for_update(of=Document, key_share=True, skip_locked=True)
        .correlate(None)
    )
    async with context.sessions.begin() as session:
        return await session.scalar(
            update(Document)
            .where(Document.id == next_id.scalar_subquery())
            .values(lookup_due_at=now + RETRY_INTERVAL)
            .returning(Document)
        )


async def _save_result(context: Context, claimed: Document, result: CatalogResult) -> None:
    async with context.sessions.begin() as session:
        user = await lock_user(session, claimed.user_id)
        document = await session.get_one(Document, claimed.id)
        is_outdated = get_identifiers(document) != get_identifiers(claimed)
        if is_outdated or document.processing is not ProcessingStatus.READY:
            return

        previous_record = get_record(document)
        for paper in result.papers:
            if has_title(document, paper.title):
                apply_bibliographic_record(document, paper)
        if get_record(document) != previous_record:
            mark_changed(user, document)
        if not result.failed_indexes:
            next_check_time = get_current_time() + RECHECK_INTERVAL
            document.lookup_due_at = next_check_time if get_identifiers(document) else None
        document = await merge_into_original(session, user, document)
    await enqueue_step(context, document)
