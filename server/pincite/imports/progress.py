"""An import's progress, counted from the state of its documents."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pincite.imports.schemas import ImportResponse
from pincite.models.document import Document, ProcessingStatus
from pincite.models.library_import import LibraryImport

MAX_LISTED_IMPORT_COUNT = 10


async def get_progress(session: AsyncSession, library_import: LibraryImport) -> ImportResponse:
    is_ready = Document.processing == ProcessingStatus.READY
    result = await session.execute(
        select(
            func.count().filter(Document.pending_step.is_not(None)),
            func.count().filter(is_ready, ~Document.is_abstract_only),
            func.count().filter(is_ready, Document.is_abstract_only),
            func.count().filter(Document.processing == ProcessingStatus.FAILED),
        ).filter_by(user_id=library_import.user_id, import_id=library_import.id, deleted_at=None)
    )
    pending_count, full_text_count, abstract_only_count, failed_count = result.one()
    return ImportResponse(
        id=library_import.id,
        file_name=library_import.file_name,
        created_at=library_import.created_at,
        imported_count=library_import.imported_count,
        skipped_count=library_import.skipped_count,
        pending_count=pending_count,
        full_text_count=full_text_count,
        abstract_only_count=abstract_only_count,
        failed_count=failed_count,
    )


async def list_recent_imports(session: AsyncSession, user_id: UUID) -> list[ImportResponse]:
    library_imports = await session.scalars(
        select(LibraryImport)
        .filter_by(user_id=user_id)
        .order_by(LibraryImport.created_at.desc())
        .limit(MAX_LISTED_IMPORT_COUNT)
    )
    return [await get_progress(session, library_import) for library_import in library_imports.all()]
