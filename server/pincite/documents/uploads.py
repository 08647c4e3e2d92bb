"""Adding an uploaded PDF to a library."""

from pathlib import Path, PurePath
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pincite.collections.service import resolve_collection_ids
from pincite.context import Context
from pincite.credits.service import lock_account
from pincite.database import find_owned
from pincite.documents.files import CheckedPdf, assign_file, check_pdf, store_unless_refused
from pincite.documents.repository import find_by_hash, get_live_document
from pincite.documents.schemas import MAX_TITLE_LENGTH, DocumentUpload
from pincite.documents.service import add_to_collections, build_document, set_edited_field
from pincite.documents.steps import enqueue_step
from pincite.models.document import Document, DocumentSource
from pincite.models.user import User
from pincite.sync.service import mark_changed


async def create_uploaded_document(
    context: Context, user_id: UUID, upload: DocumentUpload, path: Path, file_name: str
) -> tuple[Document, bool]:
    """Returns the document and whether it is new. A repeated id or identical file is not new."""
    pdf = await check_pdf(context, path)
    async with (
        store_unless_refused(context, user_id, path) as key,
        context.sessions.begin() as session,
    ):
        user = await lock_account(session, user_id)
        document = await find_owned(session, Document, user_id, upload.id)
        if document is None:
            document = await add_upload(session, user, upload, pdf, key, file_name)
    is_new = document.file_key == key
    if is_new:
        await enqueue_step(context, document)
    else:
        await context.storage.delete_files(key)
    return document, is_new


async def add_upload(
    session: AsyncSession,
    user: User,
    upload: DocumentUpload,
    pdf: CheckedPdf,
    key: str,
    file_name: str,
) -> Document:
    collection_ids = await resolve_collection_ids(session, user.id, [upload.collection_id])
    document = await find_by_hash(session, user.id, pdf.sha256)
    if document is None:
        title = PurePath(file_name).stem.strip()[:MAX_TITLE_LENGTH] or "Untitled"
        document = build_document(upload.id, user.id, DocumentSource(upload.source), title)
        document.upload_file_name = file_name[:MAX_TITLE_LENGTH]
        if upload.title:
            set_edited_field(document, "title", upload.title, document.updated_at)
        assign_file(user, document, pdf, key)
        session.add(document)
    add_to_collections(document, collection_ids)
    mark_changed(user, document)
    return document


async def attach_file(context: Context, user_id: UUID, document_id: UUID, path: Path) -> Document:
    """Replaces the document's file. Sending the same file again changes nothing."""
    pdf = await check_pdf(context, path)
    async with (
        store_unless_refused(context, user_id, path) as key,
        context.sessions.begin() as session,
    ):
        user = await lock_account(session, user_id)
        document = await get_live_document(session, user_id, document_id)
        if document.file_sha256 == pdf.sha256:
            unused_keys: list[str | None] = [key]
        else:
            unused_keys = [document.file_key, document.original_file_key]
            assign_file(user, document, pdf, key)
            mark_changed(user, document)
    await enqueue_step(context, document)
    await context.storage.delete_files(*unused_keys)
    return document
