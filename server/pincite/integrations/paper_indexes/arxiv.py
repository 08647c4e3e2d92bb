"""The arXiv query API."""

from collections.abc import Mapping
from xml.etree import ElementTree

from limits import RateLimitItemPerSecond

from pincite.integrations.paper_indexes.gateway import (
    IncompleteReplyError,
    IndexGateway,
    IndexRequest,
)
from pincite.integrations.paper_indexes.identifiers import (
    PaperIdentifiers,
    parse_arxiv_id,
    parse_doi,
)
from pincite.integrations.paper_indexes.text import split_search_terms
from pincite.integrations.paper_indexes.types import PaperIndexError, PaperRecord
from pincite.integrations.plain_text import normalize_text, parse_year

API_URL = "https://export.arxiv.org/api/query"
# arXiv's terms: one request every three seconds, on one connection, across all machines.
RATE_LIMIT = RateLimitItemPerSecond(1, 3)
NAMESPACES = {
    "": "http://www.w3.org/2005/Atom",
    "arxiv": "http://arxiv.org/schemas/atom",
    "opensearch": "http://a9.com/-/spec/opensearch/1.1/",
}


def build_arxiv_pdf_url(arxiv_id: str) -> str:
    return f"https://arxiv.org/pdf/{arxiv_id}"


class ArxivIndex:
    name = "arXiv"

    def __init__(self, gateway: IndexGateway) -> None:
        self._gateway = gateway

    async def search_papers(self, query: str, limit: int) -> list[PaperRecord]:
        search_query = " AND ".join(f'all:"{term}"' for term in split_search_terms(query))
        if not search_query:
            return []
        return await self._fetch_records(
            {"search_query": search_query, "max_results": limit, "sortBy": "relevance"}
        )

    async def get_paper(self, identifiers: PaperIdentifiers) -> PaperRecord | None:
        if identifiers.arxiv_id is None:
            return None
        return next(iter(await self._fetch_records({"id_list": identifiers.arxiv_id})), None)

    async def _fetch_records(self, params: Mapping[str, str | int]) -> list[PaperRecord]:
        return await self._gateway.fetch_records(
            IndexRequest(API_URL, params, _parse_feed, "arxiv", RATE_LIMIT, lock_name="arxiv")
        )


def _parse_feed(body: bytes) -> list[PaperRecord]:
    try:
        feed = ElementTree.fromstring(body)
    except ElementTree.ParseError as error:
        raise PaperIndexError("arxiv: the reply is not XML") from error
    entries = feed.findall("entry", NAMESPACES)
    if not entries and _get_text(feed, "opensearch:totalResults") != "0":
        raise IncompleteReplyError("arxiv: no entries although totalResults is not 0")
    return [_parse_entry(entry) for entry in entries]


def _parse_entry(entry: ElementTree.Element) -> PaperRecord:
    arxiv_id = parse_arxiv_id(_get_text(entry, "id").partition("/abs/")[2])
    if arxiv_id is None:
        raise PaperIndexError("arxiv: the reply is an error entry")
    has_pdf = entry.find("link[@title='pdf']", NAMESPACES) is not None
    return PaperRecord(
        title=_get_text(entry, "title"),
        identifiers=PaperIdentifiers(parse_doi(_get_text(entry, "arxiv:doi")), arxiv_id),
        authors=[_get_text(author, "name") for author in entry.findall("author", NAMESPACES)],
        year=parse_year(_get_text(entry, "published")),
        venue="arXiv",
        abstract=_get_text(entry, "summary") or None,
        pdf_urls=[build_arxiv_pdf_url(arxiv_id)] if has_pdf else [],
    )


def _get_text(element: ElementTree.Element, path: str) -> str:
    return normalize_text(element.findtext(path, "", NAMESPACES))
