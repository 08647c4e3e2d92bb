"""Stand-ins for the paper indexes, web search and the fetcher. They open no connection."""

import asyncio
from collections.abc import Sequence

from dev.sample_papers import SAMPLE_PAPERS, build_sample_pdf
from dev.sample_web import (
    ARTICLE,
    PAYWALLED_PAPER,
    RETRACTED_PAPER,
    render_article,
    render_landing_page,
)
from pincite.integrations.paper_indexes.catalog import PaperCatalog
from pincite.integrations.paper_indexes.identifiers import PaperIdentifiers
from pincite.integrations.paper_indexes.text import split_search_terms
from pincite.integrations.paper_indexes.types import PaperRecord
from pincite.integrations.url_fetcher import (
    DEFAULT_MAX_PDF_BYTES,
    DEFAULT_TIMEOUT_SECONDS,
    FetchedResource,
    FetchError,
    FetchErrorCode,
    UrlFetcher,
)
from pincite.integrations.web_search import WebSearchResult
from pincite.settings import Settings
from pincite.sources.services import SourceServices, create_source_services

SAMPLE_NAMES_BY_PDF_URL = {
    f"https://example.org/papers/{paper.name}.pdf": paper.name for paper in SAMPLE_PAPERS
}
OPEN_PAPERS = [
    PaperRecord(
        title=paper.title,
        identifiers=PaperIdentifiers.from_doi(paper.doi),
        authors=list(paper.authors),
        year=paper.year,
        venue=paper.venue,
        abstract=paper.abstract,
        landing_url=pdf_url.removesuffix(".pdf"),
        pdf_urls=[pdf_url],
    )
    for paper, pdf_url in zip(SAMPLE_PAPERS, SAMPLE_NAMES_BY_PDF_URL, strict=True)
]
SAMPLE_RECORDS = [*OPEN_PAPERS, PAYWALLED_PAPER, RETRACTED_PAPER]
HTML_BY_URL = {ARTICLE.url: render_article(ARTICLE)} | {
    url: render_landing_page(paper)
    for paper in SAMPLE_RECORDS
    for url in (paper.url, paper.landing_url, *paper.pdf_urls)
    if url and url not in SAMPLE_NAMES_BY_PDF_URL
}


def count_matching_terms(query: str, text: str) -> int:
    return sum(term in text.lower() for term in split_search_terms(query))


class SamplePaperIndex:
    name = "Sample index"

    def __init__(self, papers: Sequence[PaperRecord]) -> None:
        self._papers = papers

    async def search_papers(self, query: str, limit: int) -> list[PaperRecord]:
        def get_score(paper: PaperRecord) -> int:
            return count_matching_terms(query, f"{paper.title} {paper.authors} {paper.abstract}")

        return sorted(filter(get_score, self._papers), key=get_score, reverse=True)[:limit]

    async def get_paper(self, identifiers: PaperIdentifiers) -> PaperRecord | None:
        return next(
            (paper for paper in self._papers if paper.identifiers.overlaps(identifiers)), None
        )


class SampleWebSearch:
    async def search_web(self, query: str, limit: int) -> list[WebSearchResult]:
        if not count_matching_terms(query, " ".join([ARTICLE.title, *ARTICLE.paragraphs])):
            return []
        return [WebSearchResult(ARTICLE.url, ARTICLE.title, ARTICLE.paragraphs[0])][:limit]


class SampleUrlFetcher:
    def __init__(self, fallback_fetcher: UrlFetcher | None = None) -> None:
        """Without `fallback_fetcher`, every URL outside the samples is unreachable."""
        self._fallback_fetcher = fallback_fetcher

    async def fetch_url(
        self,
        url: str,
        *,
        max_pdf_bytes: int = DEFAULT_MAX_PDF_BYTES,
        timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
    ) -> FetchedResource:
        if url in SAMPLE_NAMES_BY_PDF_URL:
            pdf = await asyncio.to_thread(build_sample_pdf, SAMPLE_NAMES_BY_PDF_URL[url])
            return FetchedResource(url, pdf, "application/pdf")
        if url in HTML_BY_URL:
            return FetchedResource(url, HTML_BY_URL[url].encode(), "text/html")
        if self._fallback_fetcher is None:
            raise FetchError(FetchErrorCode.UNREACHABLE, "url is not a sample page")
        return await self._fallback_fetcher.fetch_url(
            url, max_pdf_bytes=max_pdf_bytes, timeout_seconds=timeout_seconds
        )


def create_dev_source_services(settings: Settings) -> SourceServices:
    """Setting PAPER_INDEXES or SEARXNG_URL enables that service, and the real fetcher with it."""
    real_services = create_source_services(settings)
    has_real_indexes = "paper_indexes" in settings.model_fields_set
    needs_real_fetcher = has_real_indexes or real_services.web_search is not None
    sample_catalog = PaperCatalog([SamplePaperIndex(SAMPLE_RECORDS)])
    return SourceServices(
        url_fetcher=SampleUrlFetcher(real_services.url_fetcher if needs_real_fetcher else None),
        paper_catalog=real_services.paper_catalog if has_real_indexes else sample_catalog,
        web_search=real_services.web_search or SampleWebSearch(),
    )
