from uuid import UUID

from fastapi import APIRouter, Request, Response

from pincite.auth.dependencies import CurrentUserId
from pincite.database import get_owned
from pincite.dependencies import AppContext, DatabaseSession
from pincite.imports import progress, service
from pincite.imports.parsing import MAX_FILE_BYTES
from pincite.imports.schemas import ImportList, ImportResponse, ImportUpload, SkippedEntryList
from pincite.models.library_import import LibraryImport
from pincite.web.multipart import describe_upload, receive_file

IMPORT_LIMIT = "30/hour"

router = APIRouter(prefix="/imports", tags=["imports"])


@router.post(
    "",
    status_code=201,
    responses={200: {"model": ImportResponse, "description": "The id exists."}},
    openapi_extra=describe_upload(ImportUpload),
)
async def import_library(
    request: Request, response: Response, user_id: CurrentUserId, context: AppContext
) -> ImportResponse:
    """Creates a document for each entry of a BibTeX or RIS file. Workers then fetch open PDFs."""
    await context.rate_limiter.enforce_limit(IMPORT_LIMIT, "import", user_id)
    async with receive_file(request, ImportUpload, MAX_FILE_BYTES) as received:
        library_import, is_new = await service.import_library(
            context, user_id, received.fields, received.path, received.file_name
        )
    response.status_code = 201 if is_new else 200
    async with context.sessions() as session:
        return await progress.get_progress(session, library_import)


@router.get("")
async def list_imports(user_id: CurrentUserId, session: DatabaseSession) -> ImportList:
    """The latest ten, newest first."""
    return ImportList(items=await progress.list_recent_imports(session, user_id))


@router.get("/{import_id}")
async def get_import(
    import_id: UUID, user_id: CurrentUserId, session: DatabaseSession
) -> ImportResponse:
    library_import = await get_owned(session, LibraryImport, user_id, import_id)
    return await progress.get_progress(session, library_import)


@router.get("/{import_id}/skipped-entries")
async def list_skipped_entries(
    import_id: UUID, user_id: CurrentUserId, session: DatabaseSession
) -> SkippedEntryList:
    library_import = await get_owned(session, LibraryImport, user_id, import_id)
    await session.refresh(library_import, ["skipped_entries"])
    return SkippedEntryList.model_validate({"items": library_import.skipped_entries})
