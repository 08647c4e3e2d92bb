"""Moves highlights to their text after a document's file is replaced."""

from collections.abc import Sequence

from sqlalchemy import select, update

from pincite.context import Context
from pincite.database import lock_user
from pincite.jobs import Job, Queue
from pincite.models.document import Document, ProcessingStatus
from pincite.models.highlight import Highlight
from pincite.models.user import User
from pincite.pdf.errors import PdfError
from pincite.pdf.types import Box, TextLocation
from pincite.sync.service import mark_changed

IS_OUTDATED = (
    (Highlight.document_id == Document.id)
    & (Highlight.file_version != Document.file_version)
    & Highlight.deleted_at.is_(None)
)


def convert_box_to_quad(box: Box) -> list[float]:
    left, top, right, bottom = box
    return [left, top, right, top, right, bottom, left, bottom]


async def relocate_highlights(context: Context) -> None:
    async with context.sessions() as session:
        documents = await session.scalars(
            select(Document)
            .join(User)
            .where(
                User.deleted_at.is_(None),
                Document.deleted_at.is_(None),
                Document.processing == ProcessingStatus.READY,
                Document.has_outdated_highlights,
            )
        )
    for document in documents.all():
        await relocate_document_highlights(context, document)


async def relocate_document_highlights(context: Context, document: Document) -> None:
    outdated_query = select(Highlight).where(IS_OUTDATED, Document.id == document.id)
    async with context.sessions() as session:
        outdated = (await session.scalars(outdated_query)).all()
    locations = await locate_highlights(context, document, outdated) if outdated else []
    locations_by_cursor = {
        highlight.sync_cursor: location
        for highlight, location in zip(outdated, locations, strict=True)
    }
    async with context.sessions.begin() as session:
        user = await lock_user(session, document.user_id)
        # A highlight that was edited meanwhile has another cursor, and is left for the next run.
        unchanged_query = outdated_query.where(Highlight.sync_cursor.in_(locations_by_cursor))
        for highlight in await session.scalars(unchanged_query):
            location = locations_by_cursor[highlight.sync_cursor]
            highlight.page = location.page if location else min(highlight.page, document.page_count)
            highlight.quads = list(map(convert_box_to_quad, location.boxes)) if location else []
            highlight.file_version = document.file_version
            mark_changed(user, highlight)
        await session.execute(
            update(Document)
            .filter_by(id=document.id)
            .values(has_outdated_highlights=select(Highlight).where(IS_OUTDATED).exists())
        )


async def locate_highlights(
    context: Context, document: Document, highlights: Sequence[Highlight]
) -> list[TextLocation | None]:
    assert document.file_key
    queries = [(highlight.text, highlight.page) for highlight in highlights]
    async with context.storage.download_file(document.file_key) as path:
        try:
            return await context.pdf.locate_texts(path, queries)
        except PdfError:
            return [None] * len(highlights)


JOBS = [Job(relocate_highlights, Queue.GENERAL, interval_seconds=60)]
