from uuid import UUID

from fastapi import APIRouter

from pincite.auth.dependencies import CurrentUserId
from pincite.dependencies import AppContext, DatabaseSession
from pincite.drafts import checking, markdown_export, references, service
from pincite.drafts.schemas import (
    CitationReport,
    DraftContent,
    DraftEdit,
    DraftResponse,
    DraftVersionList,
    MarkdownExport,
    ReferenceLists,
    ReferenceRequest,
)
from pincite.models.draft import Draft
from pincite.sync.schemas import BatchResult, ChangePage, Cursor, EditBatch
from pincite.sync.service import list_changes, save_edits

# A draft is far larger than other synced records.
DRAFT_PAGE_SIZE = 25
CHECK_RATE_LIMIT = "30/minute"
EXPORT_RATE_LIMIT = "60/minute"

router = APIRouter(prefix="/drafts", tags=["drafts"])


@router.get("")
async def list_drafts(
    user_id: CurrentUserId, session: DatabaseSession, since: Cursor = 0
) -> ChangePage[DraftResponse]:
    return await list_changes(
        session, Draft, DraftResponse, user_id, since, page_size=DRAFT_PAGE_SIZE
    )


@router.put("")
async def save_drafts(
    body: EditBatch[DraftEdit], user_id: CurrentUserId, session: DatabaseSession
) -> BatchResult[DraftResponse]:
    return await save_edits(
        session, Draft, DraftResponse, user_id, body.items, service.apply_draft_edit
    )


@router.get("/{draft_id}/versions")
async def list_draft_versions(
    draft_id: UUID, user_id: CurrentUserId, session: DatabaseSession
) -> DraftVersionList:
    return DraftVersionList(items=await service.list_versions(session, user_id, draft_id))


@router.post("/{draft_id}/versions", status_code=204)
async def create_draft_version(
    draft_id: UUID, body: DraftContent, user_id: CurrentUserId, session: DatabaseSession
) -> None:
    """Keeps a text that the client is about to replace with an earlier version."""
    await service.create_version(session, user_id, draft_id, body)


@router.post("/check")
async def check_draft_citations(
    body: DraftContent, user_id: CurrentUserId, session: DatabaseSession, context: AppContext
) -> CitationReport:
    """Verifies every citation again. It stores nothing and costs no credits."""
    await context.rate_limiter.enforce_limit(CHECK_RATE_LIMIT, "check_citations", user_id)
    return await checking.check_citations(session, user_id, body)


@router.post("/references")
async def format_draft_references(
    body: ReferenceRequest, user_id: CurrentUserId, context: AppContext
) -> ReferenceLists:
    await context.rate_limiter.enforce_limit(EXPORT_RATE_LIMIT, "export_draft", user_id)
    return await references.format_references(context, user_id, body)


@router.post("/markdown")
async def export_draft_markdown(
    body: DraftContent, user_id: CurrentUserId, context: AppContext
) -> MarkdownExport:
    await context.rate_limiter.enforce_limit(EXPORT_RATE_LIMIT, "export_draft", user_id)
    return await markdown_export.export_draft(context, user_id, body)
