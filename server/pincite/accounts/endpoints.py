from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from pincite.accounts import deletion
from pincite.accounts.export import stream_library_archive
from pincite.accounts.schemas import CreditEntryList, CreditEntryResponse, UserResponse
from pincite.accounts.service import list_recent_credit_entries
from pincite.auth.dependencies import CurrentUserId
from pincite.credits.service import lock_account
from pincite.dependencies import AppContext, DatabaseSession

EXPORT_LIMIT = "10/hour"

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(user_id: CurrentUserId, session: DatabaseSession) -> UserResponse:
    return UserResponse.model_validate(await lock_account(session, user_id))


@router.delete("", status_code=204)
async def delete_account(user_id: CurrentUserId, context: AppContext) -> None:
    await deletion.delete_account(context, user_id)


@router.get("/credit-entries")
async def list_credit_entries(user_id: CurrentUserId, session: DatabaseSession) -> CreditEntryList:
    """Returns the latest 100 ledger entries, newest first."""
    entries = await list_recent_credit_entries(session, user_id)
    return CreditEntryList(items=[CreditEntryResponse.model_validate(entry) for entry in entries])


@router.get(
    "/export",
    response_class=StreamingResponse,
    responses={200: {"content": {"application/zip": {}}}},
)
async def export_library(user_id: CurrentUserId, context: AppContext) -> StreamingResponse:
    await context.rate_limiter.enforce_limit(EXPORT_LIMIT, "export", user_id)
    return StreamingResponse(
        stream_library_archive(context, user_id),
        media_type="application/zip",
        headers={"Content-Disposition": 'attachment; filename="pincite-library.zip"'},
    )
