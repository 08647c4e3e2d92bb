"""Adds the entries of an exported library in one transaction."""

import asyncio
from pathlib import Path
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pincite.collections.service import resolve_collection_ids
from pincite.context import Context
from pincite.database import find_owned, lock_user
from pincite.documents.matching import list_live_documents
from pincite.documents.service import add_to_collections
from pincite.documents.steps import MAX_RUNNING_IMPORT_STEPS, wake_worker
from pincite.errors import InvalidInputError, TooLargeError
from pincite.imports.entries import LibraryEntry
from pincite.imports.parsing import parse_library_file
from pincite.imports.planning import ImportPlan, plan_import
from pincite.imports.schemas import ImportUpload
from pincite.models.document import ProcessingStep
from pincite.models.library_import import LibraryImport
from pincite.models.user import User
from pincite.pdf.errors import PdfError, PdfErrorCode
from pincite.sync.service import mark_changed

MAX_LIBRARY_DOCUMENT_COUNT = 25_000
MAX_FILE_NAME_LENGTH = 255
# The event loop serves other requests between two batches.
INSERT_BATCH_SIZE = 200


async def import_library(
    context: Context, user_id: UUID, upload: ImportUpload, path: Path, file_name: str
) -> tuple[LibraryImport, bool]:
    """Returns the import and whether it is new. A repeated id imports nothing."""
    entries = await _parse_in_child_process(context, path)
    async with context.sessions.begin() as session:
        user = await lock_user(session, user_id)
        if repeated_import := await find_owned(session, LibraryImport, user_id, upload.id):
            return repeated_import, False
        plan = await _plan_within_limit(session, user_id, entries)
        library_import = LibraryImport(
            id=upload.id,
            user_id=user_id,
            file_name=file_name[:MAX_FILE_NAME_LENGTH],
            imported_count=len(plan.new_documents),
            skipped_count=len(plan.skipped_entries),
            skipped_entries=[entry.model_dump(mode="json") for entry in plan.skipped_entries],
        )
        session.add(library_import)
        await session.flush()
        await _save_documents(session, user, upload, plan)
    for _ in range(MAX_RUNNING_IMPORT_STEPS):
        await wake_worker(context, ProcessingStep.FETCH)
    return library_import, True


async def _parse_in_child_process(context: Context, path: Path) -> list[LibraryEntry]:
    content = await asyncio.to_thread(path.read_bytes)
    try:
        return await context.pdf.parser_pool.run_function(parse_library_file, content)
    except PdfError as error:
        raise InvalidInputError(PdfErrorCode.PROCESSING_TIMEOUT, error.message) from error


async def _plan_within_limit(
    session: AsyncSession, user_id: UUID, entries: list[LibraryEntry]
) -> ImportPlan:
    library = await list_live_documents(session, user_id)
    plan = await asyncio.to_thread(plan_import, user_id, entries, library)
    if len(library) + len(plan.new_documents) > MAX_LIBRARY_DOCUMENT_COUNT:
        raise TooLargeError(
            "import_library_full",
            f"The library would have more than {MAX_LIBRARY_DOCUMENT_COUNT} documents.",
        )
    return plan


async def _save_documents(
    session: AsyncSession, user: User, upload: ImportUpload, plan: ImportPlan
) -> None:
    collection_ids = await resolve_collection_ids(session, user.id, [upload.collection_id])
    for document, citation_key in plan.keys_by_known_document.items():
        document.citation_key = document.citation_key or citation_key
        add_to_collections(document, collection_ids)
        if session.is_modified(document):
            mark_changed(user, document)

    for start_index in range(0, len(plan.new_documents), INSERT_BATCH_SIZE):
        batch = plan.new_documents[start_index : start_index + INSERT_BATCH_SIZE]
        for document in batch:
            document.import_id = upload.id
            add_to_collections(document, collection_ids)
        mark_changed(user, *batch)
        session.add_all(batch)
        await session.flush()
