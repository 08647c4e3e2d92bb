"""Finds the best content for a link: an open PDF, else the page's text, else the abstract."""

import re
from collections.abc import Callable
from contextlib import suppress
from itertools import takewhile
from typing import TypeVar

from pincite.context import Context
from pincite.documents.files import MAX_FILE_BYTES
from pincite.integrations.articles import extract_article
from pincite.integrations.paper_indexes.arxiv import build_arxiv_pdf_url
from pincite.integrations.paper_indexes.identifiers import PaperIdentifiers
from pincite.integrations.paper_indexes.text import is_same_title
from pincite.integrations.paper_indexes.types import PaperRecord
from pincite.integrations.url_fetcher import FetchedResource, FetchError, FetchErrorCode
from pincite.pdf.errors import PdfError
from pincite.pdf.types import Article
from pincite.sources.landing_pages import parse_landing_page
from pincite.sources.lookups import look_up_identifiers

DOWNLOAD_TIMEOUT_SECONDS = 60
MAX_PDF_URL_COUNT = 5
# A paper's page with less prose than this shows only its abstract and notices.
MIN_FULL_TEXT_LENGTH = 4000

_REFERENCES_HEADING = re.compile(r"references|bibliography|literature cited", re.IGNORECASE)


ParsedT = TypeVar("ParsedT")


class LinkResolver:
    """Resolves one link. `record` grows with what the indexes and the page say about it."""

    def __init__(
        self, context: Context, identifiers: PaperIdentifiers, record: PaperRecord | None
    ) -> None:
        self.record = record
        self._services = context.services.sources
        self._parser_pool = context.pdf.parser_pool
        self._identifiers = identifiers
        self._tried_pdf_urls: set[str] = set()

    async def fetch_content(self, url: str | None) -> bytes | Article | None:
        """Returns a PDF, a page's text, or None if there is nothing but `record`.

        Raises FetchError only if there is no record either.
        """
        await self._look_up_record()
        if pdf := await self._download_open_pdf():
            return pdf
        try:
            content = await self._read_page(url) if url else None
        except FetchError:
            if self.record is None:
                raise
            return None
        if content is None and self.record is None:
            raise FetchError(FetchErrorCode.NO_CONTENT, "page has no PDF, paper tags or article")
        return content

    async def _look_up_record(self) -> None:
        result = await look_up_identifiers(
            self._services.paper_catalog, self._identifiers, has_record=self.record is not None
        )
        for paper in filter(self._has_matching_title, result.papers):
            self.record = self.record.merge(paper) if self.record else paper

    async def _download_open_pdf(self) -> bytes | None:
        identifiers = self.record.identifiers if self.record else self._identifiers
        urls = list(self.record.pdf_urls) if self.record else []
        if identifiers.arxiv_id:
            # The published version is preferred, unless the link itself names the preprint.
            index = 0 if self._identifiers.arxiv_id else len(urls)
            urls.insert(index, build_arxiv_pdf_url(identifiers.arxiv_id))
        for url in urls:
            if url in self._tried_pdf_urls or len(self._tried_pdf_urls) >= MAX_PDF_URL_COUNT:
                continue
            self._tried_pdf_urls.add(url)
            with suppress(FetchError):
                resource = await self._fetch_url(url)
                if resource.is_pdf:
                    return resource.body
        return None

    async def _read_page(self, url: str) -> bytes | Article | None:
        page = await self._fetch_url(url)
        if page.is_pdf:
            return page.body
        paper = await self._parse_page(parse_landing_page, page)
        if paper is None:
            return await self._read_article(page)
        if not self._has_matching_title(paper):
            return None

        self.record = self.record.merge(paper) if self.record else paper
        if not self._identifiers:
            self._identifiers = paper.identifiers
            await self._look_up_record()
        if pdf := await self._download_open_pdf():
            return pdf
        # A page that offers a PDF and then refuses it is a paywall, however much text it shows.
        article = None if paper.pdf_urls else await self._parse_page(extract_article, page)
        return article if article and _is_full_text(article) else None

    async def _read_article(self, page: FetchedResource) -> Article | None:
        # A paper's page without tags, or HTML in place of a PDF, is a sign-in or consent page.
        if self._identifiers or page.url.partition("?")[0].lower().endswith(".pdf"):
            return None
        article = await self._parse_page(extract_article, page)
        if article is None:
            return None
        record = PaperRecord(
            article.title, authors=article.authors, year=article.year, venue=article.venue
        )
        if not self._has_matching_title(record):
            return None
        self.record = self.record.merge(record) if self.record else record
        return article

    async def _parse_page(
        self, parse: Callable[[FetchedResource], ParsedT | None], page: FetchedResource
    ) -> ParsedT | None:
        """A page that exceeds the parser's time or memory limit has no content."""
        with suppress(PdfError):
            return await self._parser_pool.run_function(parse, page)
        return None

    def _has_matching_title(self, paper: PaperRecord) -> bool:
        return self.record is None or is_same_title(self.record.title, paper.title)

    async def _fetch_url(self, url: str) -> FetchedResource:
        return await self._services.url_fetcher.fetch_url(
            url, max_pdf_bytes=MAX_FILE_BYTES, timeout_seconds=DOWNLOAD_TIMEOUT_SECONDS
        )


def _is_full_text(article: Article) -> bool:
    body = takewhile(lambda block: not _REFERENCES_HEADING.fullmatch(block.text), article.blocks)
    length = sum(len(block.text) for block in body if block.kind == "paragraph")
    return length >= MIN_FULL_TEXT_LENGTH
