from fastapi import APIRouter, Response

from pincite.auth.dependencies import CurrentUserId
from pincite.dependencies import AppContext
from pincite.documents.schemas import DocumentResponse
from pincite.sources import paper_search, service
from pincite.sources.schemas import LinkCreate, PaperQuery, PaperSearchResponse

LINK_LIMIT = "300/hour"
SEARCH_LIMIT = "30/minute"

router = APIRouter(tags=["sources"])


@router.post(
    "/documents/link",
    status_code=201,
    responses={200: {"model": DocumentResponse, "description": "The id or the paper exists."}},
)
async def add_link(
    body: LinkCreate, response: Response, user_id: CurrentUserId, context: AppContext
) -> DocumentResponse:
    """Returns a queued document; a worker fetches it. Text without a link is 422 `invalid_link`."""
    await context.rate_limiter.enforce_limit(LINK_LIMIT, "link", user_id)
    document, is_new = await service.create_link_document(context, user_id, body)
    response.status_code = 201 if is_new else 200
    return DocumentResponse.model_validate(document)


@router.post("/papers/search")
async def search_papers(
    body: PaperQuery, user_id: CurrentUserId, context: AppContext
) -> PaperSearchResponse:
    """Searches the public indexes. If none answers, the reply is 503 `paper_search_unavailable`."""
    await context.rate_limiter.enforce_limit(SEARCH_LIMIT, "paper_search", user_id)
    return await paper_search.search_papers(context, user_id, body.query)
