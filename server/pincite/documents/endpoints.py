from uuid import UUID

from fastapi import APIRouter

from pincite.auth.dependencies import CurrentUserId
from pincite.database import get_owned
from pincite.dependencies import AppContext, DatabaseSession
from pincite.documents import service
from pincite.documents.schemas import DocumentEdit, DocumentResponse
from pincite.models.document import Document
from pincite.sync.schemas import BatchResult, ChangePage, Cursor, EditBatch
from pincite.sync.service import list_changes, save_edits

RETRY_LIMIT = "600/hour"

router = APIRouter(prefix="/documents", tags=["documents"])


@router.get("")
async def list_documents(
    user_id: CurrentUserId, session: DatabaseSession, since: Cursor = 0
) -> ChangePage[DocumentResponse]:
    return await list_changes(session, Document, DocumentResponse, user_id, since)


@router.put("")
async def save_documents(
    body: EditBatch[DocumentEdit], user_id: CurrentUserId, session: DatabaseSession
) -> BatchResult[DocumentResponse]:
    return await save_edits(
        session, Document, DocumentResponse, user_id, body.items, service.apply_document_edit
    )


@router.get("/{document_id}")
async def get_document(
    document_id: UUID, user_id: CurrentUserId, session: DatabaseSession
) -> DocumentResponse:
    return DocumentResponse.model_validate(await get_owned(session, Document, user_id, document_id))


@router.delete("/{document_id}")
async def delete_document(
    document_id: UUID, user_id: CurrentUserId, session: DatabaseSession
) -> DocumentResponse:
    document = await service.delete_document(session, user_id, document_id)
    return DocumentResponse.model_validate(document)


@router.post("/{document_id}/restore")
async def restore_document(
    document_id: UUID, user_id: CurrentUserId, session: DatabaseSession
) -> DocumentResponse:
    document = await service.restore_document(session, user_id, document_id)
    return DocumentResponse.model_validate(document)


@router.post("/{document_id}/retry")
async def retry_document(
    document_id: UUID, user_id: CurrentUserId, context: AppContext
) -> DocumentResponse:
    await context.rate_limiter.enforce_limit(RETRY_LIMIT, "retry", user_id)
    document = await service.retry_document(context, user_id, document_id)
    return DocumentResponse.model_validate(document)
