"""Removal of data that no live document needs."""

from datetime import timedelta

from sqlalchemy import delete, select

from pincite.clock import get_current_time
from pincite.context import Context
from pincite.documents.files import FILE_KEY_PATTERN
from pincite.documents.service import RESTORE_PERIOD
from pincite.models.document import Document
from pincite.models.highlight import Highlight
from pincite.retrieval.index import delete_index

# A younger file may belong to an upload whose row is not committed yet.
MIN_ORPHAN_AGE = timedelta(hours=1)


async def purge_deleted_documents(context: Context) -> None:
    """Erases the file, index and highlights of documents that can no longer be restored."""
    async with context.sessions() as session:
        documents = await session.scalars(
            select(Document).where(
                Document.deleted_at < get_current_time() - RESTORE_PERIOD,
                Document.file_key.is_not(None),
            )
        )
    for document in documents.all():
        await context.storage.delete_files(document.file_key, document.original_file_key)
        async with context.sessions.begin() as session:
            session.add(document)
            await delete_index(session, document.id)
            await session.execute(delete(Highlight).filter_by(document_id=document.id))
            document.file_key = document.original_file_key = document.pending_step = None
            document.thumbnail_jpeg = document.page_labels = None


async def delete_orphaned_files(context: Context, min_age: timedelta = MIN_ORPHAN_AGE) -> None:
    """Deletes files that a crash left between storing them and committing their row."""
    cutoff = get_current_time() - min_age
    async for modification_times in context.storage.list_files():
        # Only keys that `store_file` made are candidates, in case the bucket holds other data.
        old_keys = {
            key
            for key, time in modification_times.items()
            if time < cutoff and FILE_KEY_PATTERN.fullmatch(key)
        }
        async with context.sessions() as session:
            rows = await session.execute(
                select(Document.file_key, Document.original_file_key).where(
                    Document.file_key.in_(old_keys) | Document.original_file_key.in_(old_keys)
                )
            )
        await context.storage.delete_files(*old_keys - {key for row in rows for key in row})
