"""Changes that a user makes to a document's record."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pincite.clock import get_current_time
from pincite.collections.service import resolve_collection_ids
from pincite.context import Context
from pincite.credits.service import lock_account
from pincite.database import get_owned, lock_user
from pincite.documents.files import reserve_storage
from pincite.documents.repository import get_live_document, get_merge_target
from pincite.documents.schemas import DocumentEdit
from pincite.documents.steps import enqueue_step, schedule_step
from pincite.errors import NotFoundError
from pincite.models.document import Document, DocumentSource, ProcessingStatus, ProcessingStep
from pincite.models.user import User
from pincite.sync.schemas import WriteStatus
from pincite.sync.service import mark_changed

RESTORE_PERIOD = timedelta(days=30)


def build_document(
    document_id: UUID, user_id: UUID, source: DocumentSource, title: str
) -> Document:
    """Sets the defaults that are read before the first flush would set them."""
    return Document(
        id=document_id,
        user_id=user_id,
        source=source,
        title=title,
        is_retracted=False,
        collection_ids=[],
        field_edit_times={},
        file_version=0,
        file_size_bytes=0,
        updated_at=get_current_time(),
    )


def add_to_collections(document: Document, collection_ids: list[UUID]) -> None:
    document.collection_ids = list(dict.fromkeys([*document.collection_ids, *collection_ids]))


def set_edited_field(document: Document, name: str, value: object, edited_at: datetime) -> bool:
    """Stores a user's value unless that field has a later edit. Returns whether it was stored."""
    previous_edit_time = document.field_edit_times.get(name)
    if previous_edit_time and edited_at < datetime.fromisoformat(previous_edit_time):
        return False
    if name == "authors" and value != document.authors:
        document.structured_authors = None
    if name == "doi" and value != document.doi:
        document.is_retracted, document.lookup_due_at = False, get_current_time()
    setattr(document, name, value)
    document.field_edit_times = document.field_edit_times | {name: edited_at.isoformat()}
    document.updated_at = max(document.updated_at, edited_at)
    return True


async def apply_document_edit(session: AsyncSession, user: User, edit: DocumentEdit) -> WriteStatus:
    document = await get_merge_target(session, user.id, edit.id)
    values = edit.model_dump(exclude_unset=True, exclude={"id", "updated_at"})
    if "collection_ids" in values:
        values["collection_ids"] = await resolve_collection_ids(
            session, user.id, edit.collection_ids
        )
    results = [
        set_edited_field(document, name, value, edit.updated_at) for name, value in values.items()
    ]
    if not any(results):
        return WriteStatus.SUPERSEDED
    mark_changed(user, document)
    return WriteStatus.APPLIED


async def delete_document(session: AsyncSession, user_id: UUID, document_id: UUID) -> Document:
    """Hides the document and frees its storage. Its file and index stay for RESTORE_PERIOD."""
    user = await lock_user(session, user_id)
    document = await get_owned(session, Document, user_id, document_id)
    if document.deleted_at is None:
        document.deleted_at = document.updated_at = get_current_time()
        user.storage_bytes -= document.file_size_bytes
        mark_changed(user, document)
    return document


async def restore_document(session: AsyncSession, user_id: UUID, document_id: UUID) -> Document:
    user = await lock_account(session, user_id)
    document = await get_merge_target(session, user_id, document_id)
    if document.deleted_at is None:
        return document
    if get_current_time() - document.deleted_at >= RESTORE_PERIOD:
        raise NotFoundError(
            f"Document {document_id} was deleted over {RESTORE_PERIOD.days} days ago."
        )
    reserve_storage(user, document.file_size_bytes)
    document.deleted_at, document.updated_at = None, get_current_time()
    # The lookup merges the document if its paper was added again in the meantime.
    document.lookup_due_at = document.updated_at
    mark_changed(user, document)
    return document


def schedule_retry(document: Document) -> None:
    """Repeats the step that failed. For an abstract, looks for an open PDF again."""
    if document.pending_step:
        return
    if document.file_key is None or document.is_abstract_only:
        schedule_step(document, ProcessingStep.FETCH)
    elif document.ocr_pages:
        schedule_step(document, ProcessingStep.OCR)
    elif document.processing is ProcessingStatus.FAILED:
        schedule_step(document, ProcessingStep.INDEX)


async def retry_document(context: Context, user_id: UUID, document_id: UUID) -> Document:
    async with context.sessions.begin() as session:
        user = await lock_user(session, user_id)
        document = await get_live_document(session, user_id, document_id)
        schedule_retry(document)
        mark_changed(user, document)
    await enqueue_step(context, document)
    return document
