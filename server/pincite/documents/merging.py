"""Merges two documents of one paper. The original keeps its id and gets the better file."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pincite.clock import get_current_time
from pincite.documents.matching import list_originals
from pincite.documents.metadata import apply_bibliographic_record, get_record, write_fields
from pincite.documents.redundancy import is_file_redundant
from pincite.documents.service import add_to_collections, set_edited_field
from pincite.documents.steps import schedule_step
from pincite.models.document import Document, FileOrigin, ProcessingStatus, ProcessingStep
from pincite.models.highlight import UNKNOWN_FILE_VERSION, Highlight
from pincite.models.user import User
from pincite.retrieval.index import delete_index
from pincite.sync.service import mark_changed

# Worst first.
FILE_RANKING = [
    None,
    FileOrigin.ABSTRACT,
    FileOrigin.ARTICLE,
    FileOrigin.DOWNLOAD,
    FileOrigin.UPLOAD,
]
FILE_ATTRIBUTES = (
    "file_key",
    "original_file_key",
    "file_size_bytes",
    "file_sha256",
    "text_sha256",
    "ocr_pages",
    "file_origin",
    "is_abstract_only",
    "page_count",
    "extracted_title",
)


async def merge_into_original(
    session: AsyncSession, locked_user: User, document: Document
) -> Document:
    """Returns the document that stands for the paper now. Pass it to `enqueue_step`."""
    for original in [] if document.deleted_at else await list_originals(session, document):
        discarded, kept = sorted([document, original], key=_rank_file)
        if await is_file_redundant(session, discarded, kept):
            await _merge_documents(session, locked_user, original, document, kept)
            return original
    return document


async def _merge_documents(
    session: AsyncSession,
    locked_user: User,
    original: Document,
    duplicate: Document,
    kept: Document,
) -> None:
    """`kept` is the one of the two documents whose file the original ends up with."""
    kept_file = (kept.id, kept.file_version)
    if kept is duplicate:
        _swap_files(original, duplicate)
    if duplicate.processing is ProcessingStatus.READY or duplicate.file_version > 1:
        # Citations of the duplicate now open the original, and must be located there again.
        original.file_version = max(original.file_version, duplicate.file_version) + 1
    _copy_metadata(original, duplicate)
    _copy_user_edits(original, duplicate)
    await _move_highlights(session, locked_user, original, duplicate, kept_file)

    # The duplicate holds the worse file, which is purged with it.
    locked_user.storage_bytes -= duplicate.file_size_bytes
    duplicate.merged_into_id = original.id
    duplicate.deleted_at = duplicate.updated_at = get_current_time()
    await delete_index(session, duplicate.id)
    mark_changed(locked_user, original, duplicate)


def _rank_file(document: Document) -> int:
    has_failed = document.processing is ProcessingStatus.FAILED
    return FILE_RANKING.index(None if has_failed else document.file_origin)


def _swap_files(original: Document, duplicate: Document) -> None:
    for name in FILE_ATTRIBUTES:
        original_value = getattr(original, name)
        setattr(original, name, getattr(duplicate, name))
        setattr(duplicate, name, original_value)
    original.file_version += 1
    schedule_step(original, ProcessingStep.INDEX)


def _copy_user_edits(original: Document, duplicate: Document) -> None:
    for name, edited_at in duplicate.field_edit_times.items():
        if name != "collection_ids":
            value = getattr(duplicate, name)
            set_edited_field(original, name, value, datetime.fromisoformat(edited_at))


def _copy_metadata(original: Document, duplicate: Document) -> None:
    if duplicate.has_bibliographic_record:
        apply_bibliographic_record(original, get_record(duplicate))
    else:
        write_fields(original, get_record(duplicate), can_replace=False)
    original.url = original.url or duplicate.url
    original.citation_key = original.citation_key or duplicate.citation_key
    original.lookup_due_at = original.lookup_due_at or duplicate.lookup_due_at
    add_to_collections(original, duplicate.collection_ids)


async def _move_highlights(
    session: AsyncSession,
    locked_user: User,
    original: Document,
    duplicate: Document,
    kept_file: tuple[UUID, int],
) -> None:
    """Highlights on `kept_file`, a document id and a file version, keep their position."""
    query = select(Highlight).where(Highlight.document_id.in_([original.id, duplicate.id]))
    for highlight in await session.scalars(query):
        is_on_kept_file = (highlight.document_id, highlight.file_version) == kept_file
        highlight.document_id = original.id
        highlight.file_version = original.file_version if is_on_kept_file else UNKNOWN_FILE_VERSION
        original.has_outdated_highlights |= not is_on_kept_file
        mark_changed(locked_user, highlight)
