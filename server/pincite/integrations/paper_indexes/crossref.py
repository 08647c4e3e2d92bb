"""The Crossref REST API. It has the publishers' own metadata, but does not know open copies."""

from urllib.parse import quote

from limits import RateLimitItemPerSecond
from pydantic import BaseModel, Field

from pincite.integrations.paper_indexes.gateway import IndexGateway, IndexRequest
from pincite.integrations.paper_indexes.identifiers import PaperIdentifiers
from pincite.integrations.paper_indexes.names import build_name
from pincite.integrations.paper_indexes.text import clean_abstract
from pincite.integrations.paper_indexes.types import PaperRecord
from pincite.integrations.plain_text import strip_markup

API_URL = "https://api.crossref.org/works"
SELECTED_FIELDS = (
    "DOI,title,subtitle,author,issued,container-title,volume,page,article-number,abstract,"
    "updated-by"
)


class _Author(BaseModel):
    given: str = ""
    family: str = ""
    # Set for an organization.
    name: str = ""


class _Date(BaseModel):
    parts: list[list[int | None]] = Field([], alias="date-parts")


class _Update(BaseModel):
    type: str = ""


class _Work(BaseModel):
    doi: str = Field(alias="DOI")
    title: list[str] = []
    subtitle: list[str] = []
    author: list[_Author] = []
    issued: _Date | None = None
    container_title: list[str] = Field([], alias="container-title")
    volume: str | None = None
    page: str | None = None
    article_number: str | None = Field(None, alias="article-number")
    abstract: str | None = None
    updated_by: list[_Update] = Field([], alias="updated-by")


class _WorkList(BaseModel):
    items: list[_Work]


class _Reply(BaseModel):
    message: _Work | _WorkList


class CrossrefIndex:
    name = "Crossref"

    def __init__(self, gateway: IndexGateway, contact_email: str | None) -> None:
        """`contact_email` selects Crossref's polite pool, which has higher rate limits."""
        self._gateway = gateway
        self._contact_params = {"mailto": contact_email} if contact_email else {}
        self._search_rate_limit = RateLimitItemPerSecond(3 if contact_email else 1)
        self._lookup_rate_limit = RateLimitItemPerSecond(10 if contact_email else 5)
        # The public pool allows one connection. The polite pool allows one of each kind and more.
        self._search_lock_name = "crossref-search" if contact_email else "crossref"

    async def search_papers(self, query: str, limit: int) -> list[PaperRecord]:
        params = {"query.bibliographic": query, "rows": str(limit), "select": SELECTED_FIELDS}
        request = IndexRequest(
            API_URL,
            params | self._contact_params,
            _parse_reply,
            "crossref-search",
            self._search_rate_limit,
            lock_name=self._search_lock_name,
        )
        return await self._gateway.fetch_records(request)

    async def get_paper(self, identifiers: PaperIdentifiers) -> PaperRecord | None:
        if identifiers.doi is None:
            return None
        request = IndexRequest(
            f"{API_URL}/{quote(identifiers.doi, safe='')}",
            self._contact_params,
            _parse_reply,
            "crossref-lookup",
            self._lookup_rate_limit,
            lock_name="crossref",
        )
        return next(iter(await self._gateway.fetch_records(request)), None)


def _parse_reply(body: bytes) -> list[PaperRecord]:
    message = _Reply.model_validate_json(body).message
    works = message.items if isinstance(message, _WorkList) else [message]
    return [_convert_work(work) for work in works]


def _convert_work(work: _Work) -> PaperRecord:
    names = (build_name(author.family or author.name, author.given) for author in work.author)
    date_parts = work.issued.parts[0] if work.issued and work.issued.parts else []
    return PaperRecord(
        title=": ".join(filter(None, map(strip_markup, work.title[:1] + work.subtitle[:1]))),
        identifiers=PaperIdentifiers.from_doi(work.doi),
        year=next(iter(date_parts), None),
        venue=next(map(strip_markup, work.container_title), None),
        volume=work.volume,
        pages=work.page or work.article_number,
        abstract=clean_abstract(work.abstract),
        is_retracted=any(update.type == "retraction" for update in work.updated_by),
    ).replace_authors(names)
