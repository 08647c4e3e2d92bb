from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pincite.database import create_not_found_error, get_owned
from pincite.models.document import Document


async def get_merge_target(session: AsyncSession, user_id: UUID, document_id: UUID) -> Document:
    """Returns the document, or the one that it was merged into. Either may be deleted."""
    document = await get_owned(session, Document, user_id, document_id)
    while document.merged_into_id:
        document = await get_owned(session, Document, user_id, document.merged_into_id)
    return document


async def get_live_document(session: AsyncSession, user_id: UUID, document_id: UUID) -> Document:
    document = await get_merge_target(session, user_id, document_id)
    if document.deleted_at:
        raise create_not_found_error(Document, document_id)
    return document


async def find_by_hash(session: AsyncSession, user_id: UUID, file_sha256: str) -> Document | None:
    return await session.scalar(
        select(Document).filter_by(user_id=user_id, file_sha256=file_sha256, deleted_at=None)
    )
