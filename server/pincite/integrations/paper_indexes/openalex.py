"""The OpenAlex API, the main source of open copies."""

import re
from collections.abc import Mapping
from urllib.parse import quote

from limits import RateLimitItemPerSecond
from pydantic import BaseModel, TypeAdapter

from pincite.integrations.paper_indexes.gateway import IndexGateway, IndexRequest
from pincite.integrations.paper_indexes.identifiers import PaperIdentifiers, parse_arxiv_id
from pincite.integrations.paper_indexes.text import clean_abstract, split_search_terms
from pincite.integrations.paper_indexes.types import PaperRecord
from pincite.integrations.plain_text import format_page_range, normalize_text, strip_markup

API_URL = "https://api.openalex.org/works"
SELECTED_FIELDS = (
    "id,doi,ids,title,publication_year,authorships,biblio,is_retracted,"
    "abstract_inverted_index,primary_location,best_oa_location,locations"
)


class _Named(BaseModel):
    display_name: str | None = None


class _Authorship(BaseModel):
    author: _Named = _Named()


class _Location(BaseModel):
    is_oa: bool | None = None
    landing_page_url: str | None = None
    pdf_url: str | None = None
    source: _Named | None = None


class _Biblio(BaseModel):
    volume: str | None = None
    first_page: str | None = None
    last_page: str | None = None


class _Ids(BaseModel):
    pmid: str | None = None


class _Work(BaseModel):
    title: str | None
    doi: str | None = None
    ids: _Ids = _Ids()
    publication_year: int | None = None
    authorships: list[_Authorship] = []
    biblio: _Biblio = _Biblio()
    is_retracted: bool | None = None
    abstract_inverted_index: dict[str, list[int]] | None = None
    primary_location: _Location | None = None
    best_oa_location: _Location | None = None
    locations: list[_Location] = []


class _WorkList(BaseModel):
    results: list[_Work]


_REPLY: TypeAdapter[_Work | _WorkList] = TypeAdapter(_Work | _WorkList)


class OpenAlexIndex:
    name = "OpenAlex"

    def __init__(self, gateway: IndexGateway, api_key: str | None) -> None:
        self._gateway = gateway
        self._headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}
        # Searches and lookups each get half of the rate. They have separate quotas because
        # only searches use the daily budget, so its 429 must not suspend lookups.
        self._rate_limit = RateLimitItemPerSecond(15 if api_key else 5)

    async def search_papers(self, query: str, limit: int) -> list[PaperRecord]:
        search_text = " ".join(split_search_terms(query))
        if not search_text:
            return []
        params = {"search": search_text, "per_page": str(limit)}
        return await self._fetch_records(API_URL, params, "openalex-search")

    async def get_paper(self, identifiers: PaperIdentifiers) -> PaperRecord | None:
        # Each scheme of an external id is also a prefix of this endpoint. A DOI is the most exact.
        external_ids = identifiers.list_external_ids()
        if not external_ids:
            return None
        external_id = f"doi:{identifiers.doi}" if identifiers.doi else external_ids[0]
        url = f"{API_URL}/{quote(external_id, safe=':/')}"
        return next(iter(await self._fetch_records(url, {}, "openalex-lookup")), None)

    async def _fetch_records(
        self, url: str, params: Mapping[str, str], quota_name: str
    ) -> list[PaperRecord]:
        request = IndexRequest(
            url,
            {**params, "select": SELECTED_FIELDS},
            _parse_reply,
            quota_name,
            self._rate_limit,
            headers=self._headers,
        )
        return await self._gateway.fetch_records(request)


def _parse_reply(body: bytes) -> list[PaperRecord]:
    reply = _REPLY.validate_json(body)
    works = reply.results if isinstance(reply, _WorkList) else [reply]
    return [_convert_work(work) for work in works]


def _convert_work(work: _Work) -> PaperRecord:
    primary_location = work.primary_location or _Location()
    locations = [work.best_oa_location or _Location(), *work.locations]
    open_pdf_urls = (location.pdf_url for location in locations if location.is_oa)
    names = (authorship.author.display_name for authorship in work.authorships)
    return PaperRecord(
        title=strip_markup(work.title or ""),
        identifiers=_collect_identifiers(work),
        authors=[normalize_text(name) for name in names if name],
        year=work.publication_year,
        venue=primary_location.source.display_name if primary_location.source else None,
        volume=work.biblio.volume,
        pages=format_page_range(work.biblio.first_page, work.biblio.last_page),
        abstract=clean_abstract(_rebuild_abstract(work.abstract_inverted_index or {})),
        landing_url=primary_location.landing_page_url,
        pdf_urls=list(dict.fromkeys(filter(None, open_pdf_urls))),
        is_retracted=bool(work.is_retracted),
    )


def _collect_identifiers(work: _Work) -> PaperIdentifiers:
    arxiv_ids = (
        parse_arxiv_id((location.landing_page_url or "").partition("//arxiv.org/abs/")[2])
        for location in work.locations
    )
    pmid_match = re.search(r"\d+$", work.ids.pmid or "")
    return PaperIdentifiers.from_doi(work.doi).merge(
        PaperIdentifiers(
            arxiv_id=next(filter(None, arxiv_ids), None), pmid=pmid_match[0] if pmid_match else None
        )
    )


def _rebuild_abstract(positions_by_word: dict[str, list[int]]) -> str:
    words_by_position = {
        position: word for word, positions in positions_by_word.items() for position in positions
    }
    return " ".join(word for _, word in sorted(words_by_position.items()))
