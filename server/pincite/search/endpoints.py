from fastapi import APIRouter

from pincite.auth.dependencies import CurrentUserId
from pincite.dependencies import AppContext
from pincite.search.schemas import PassageSearch, PassageSearchResponse
from pincite.search.service import find_passages

SEARCH_RATE_LIMIT = "120/minute"

router = APIRouter(prefix="/search", tags=["search"])


@router.post("/passages")
async def search_passages(
    body: PassageSearch, user_id: CurrentUserId, context: AppContext
) -> PassageSearchResponse:
    """Searches the text of the user's papers. It costs no credits and never searches the web."""
    await context.rate_limiter.enforce_limit(SEARCH_RATE_LIMIT, "search_passages", user_id)
    return PassageSearchResponse(items=await find_passages(context, user_id, body))
