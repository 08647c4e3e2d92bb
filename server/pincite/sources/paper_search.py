"""Find paper: searches the public indexes and marks the results that are in the library."""

from collections.abc import Sequence
from uuid import UUID

from pincite.context import Context
from pincite.documents.matching import build_identifier_filter, list_live_documents
from pincite.documents.metadata import get_identifiers
from pincite.documents.schemas import MAX_TITLE_LENGTH
from pincite.errors import UnavailableError
from pincite.integrations.paper_indexes.types import PaperRecord
from pincite.models.document import Document
from pincite.sources.links import parse_link
from pincite.sources.schemas import PaperResult, PaperSearchResponse

MAX_RESULT_COUNT = 30
MAX_LISTED_AUTHOR_COUNT = 10
MAX_SNIPPET_LENGTH = 400


async def search_papers(context: Context, user_id: UUID, query: str) -> PaperSearchResponse:
    catalog = context.services.sources.paper_catalog
    link = parse_link(query)
    if link and link.identifiers:
        result = await catalog.look_up_paper(link.identifiers)
    else:
        result = await catalog.search_papers(query, MAX_RESULT_COUNT)
    if len(result.failed_indexes) == len(catalog.indexes):
        raise UnavailableError("paper_search_unavailable", "No paper index answered.")

    async with context.sessions() as session:
        documents = await list_live_documents(
            session,
            user_id,
            build_identifier_filter(*(paper.identifiers for paper in result.papers))
            | Document.url.in_([_choose_url(paper) for paper in result.papers]),
        )
    return PaperSearchResponse(
        items=[_build_result(paper, documents) for paper in result.papers],
        failed_indexes=result.failed_indexes,
    )


def _choose_url(paper: PaperRecord) -> str:
    """Without an identifier the paper cannot be looked up again, so its PDF is linked directly."""
    return paper.identifiers.build_url() or next(iter(paper.pdf_urls), paper.landing_url or "")


def _build_result(paper: PaperRecord, documents: Sequence[Document]) -> PaperResult:
    url = _choose_url(paper)
    matching_ids = (
        document.id
        for document in documents
        if document.url == url or get_identifiers(document).overlaps(paper.identifiers)
    )
    return PaperResult(
        url=url,
        title=paper.title[:MAX_TITLE_LENGTH],
        authors=paper.authors[:MAX_LISTED_AUTHOR_COUNT],
        author_count=len(paper.authors),
        year=paper.year,
        venue=paper.venue,
        abstract_snippet=_shorten_abstract(paper.abstract),
        has_open_pdf=bool(paper.pdf_urls or paper.identifiers.arxiv_id),
        is_retracted=paper.is_retracted,
        document_id=next(matching_ids, None),
    )


def _shorten_abstract(abstract: str | None) -> str | None:
    if abstract is None or len(abstract) <= MAX_SNIPPET_LENGTH:
        return abstract
    return f"{abstract[:MAX_SNIPPET_LENGTH].rsplit(' ', 1)[0]}…"
