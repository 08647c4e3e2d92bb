"""The Europe PMC REST API, which also covers PubMed and PubMed Central."""

from limits import RateLimitItemPerSecond
from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from pincite.integrations.paper_indexes.gateway import (
    IncompleteReplyError,
    IndexGateway,
    IndexRequest,
)
from pincite.integrations.paper_indexes.identifiers import PaperIdentifiers
from pincite.integrations.paper_indexes.names import build_name
from pincite.integrations.paper_indexes.text import clean_abstract, split_search_terms
from pincite.integrations.paper_indexes.types import PaperIndexError, PaperRecord
from pincite.integrations.plain_text import parse_year, strip_markup

API_URL = "https://www.ebi.ac.uk/europepmc/webservices/rest/search"
RATE_LIMIT = RateLimitItemPerSecond(10)
OPEN_AVAILABILITY_CODES = ("OA", "F")


class _Model(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class _Author(_Model):
    first_name: str = ""
    initials: str = ""
    last_name: str = ""
    collective_name: str = ""


class _AuthorList(_Model):
    author: list[_Author] = []


class _Journal(_Model):
    title: str | None = None


class _JournalInfo(_Model):
    volume: str | None = None
    journal: _Journal = _Journal()


class _FullTextUrl(_Model):
    url: str
    document_style: str = ""
    availability_code: str = ""


class _FullTextUrlList(_Model):
    full_text_url: list[_FullTextUrl] = []


class _PublicationTypeList(_Model):
    pub_type: list[str] = []


class _Result(_Model):
    id: str
    source: str
    title: str = ""
    doi: str | None = None
    pmid: str | None = None
    pmcid: str | None = None
    author_list: _AuthorList = _AuthorList()
    pub_year: str = ""
    journal_info: _JournalInfo = _JournalInfo()
    page_info: str | None = None
    abstract_text: str | None = None
    full_text_url_list: _FullTextUrlList = _FullTextUrlList()
    pub_type_list: _PublicationTypeList = _PublicationTypeList()


class _ResultList(_Model):
    result: list[_Result] = []


class _Reply(_Model):
    err_code: int | str | None = None
    hit_count: int | None = None
    result_list: _ResultList = _ResultList()


class EuropePmcIndex:
    name = "Europe PMC"

    def __init__(self, gateway: IndexGateway) -> None:
        self._gateway = gateway

    async def search_papers(self, query: str, limit: int) -> list[PaperRecord]:
        terms = split_search_terms(query)
        return await self._fetch_records(" ".join(terms), limit) if terms else []

    async def get_paper(self, identifiers: PaperIdentifiers) -> PaperRecord | None:
        if identifiers.pmid:
            query = f"EXT_ID:{identifiers.pmid} AND SRC:MED"
        elif identifiers.pmcid:
            query = f"PMCID:{identifiers.pmcid}"
        elif identifiers.doi:
            escaped_doi = identifiers.doi.replace("\\", "\\\\").replace('"', '\\"')
            query = f'DOI:"{escaped_doi}"'
        else:
            return None
        return next(iter(await self._fetch_records(query, limit=1)), None)

    async def _fetch_records(self, query: str, limit: int) -> list[PaperRecord]:
        request = IndexRequest(
            API_URL,
            {"query": query, "format": "json", "resultType": "core", "pageSize": limit},
            _parse_reply,
            "europepmc",
            RATE_LIMIT,
            # Without this header a reply can contain nothing but "version".
            headers={"Accept": "application/json"},
        )
        return await self._gateway.fetch_records(request)


def _parse_reply(body: bytes) -> list[PaperRecord]:
    reply = _Reply.model_validate_json(body)
    if reply.err_code is not None:
        raise PaperIndexError(f"europepmc: errCode {reply.err_code}")
    if reply.hit_count is None:
        raise IncompleteReplyError("europepmc: the reply has no hitCount")
    return [_convert_result(result) for result in reply.result_list.result]


def _convert_result(result: _Result) -> PaperRecord:
    names = (
        build_name(author.last_name or author.collective_name, author.first_name or author.initials)
        for author in result.author_list.author
    )
    pubmed_identifiers = PaperIdentifiers(pmid=result.pmid, pmcid=result.pmcid)
    return PaperRecord(
        title=strip_markup(result.title).removesuffix("."),
        identifiers=PaperIdentifiers.from_doi(result.doi).merge(pubmed_identifiers),
        year=parse_year(result.pub_year),
        venue=result.journal_info.journal.title,
        volume=result.journal_info.volume,
        pages=result.page_info,
        abstract=clean_abstract(result.abstract_text),
        landing_url=f"https://europepmc.org/article/{result.source}/{result.id}",
        pdf_urls=[
            link.url
            for link in result.full_text_url_list.full_text_url
            if link.document_style == "pdf" and link.availability_code in OPEN_AVAILABILITY_CODES
        ],
        is_retracted="Retracted Publication" in result.pub_type_list.pub_type,
    ).replace_authors(names)
