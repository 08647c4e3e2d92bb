"""Finds and reads the web pages for a question. A source that fails is named, not raised."""

import asyncio
import re
from dataclasses import dataclass, field
from urllib.parse import urlsplit

from pincite.context import Context
from pincite.generation.engine import AnswerRequest
from pincite.integrations.articles import extract_article
from pincite.integrations.url_fetcher import FetchError
from pincite.integrations.web_search import WebSearchError
from pincite.pdf.errors import PdfError
from pincite.retrieval.labels import find_family_name, format_source_label
from pincite.retrieval.terms import STOP_WORDS, stem_word
from pincite.retrieval.types import WebPage
from pincite.retrieval.vocabulary import REQUEST_TERMS
from pincite.sources.services import SourceServices
from pincite.threads.titles import remove_quoted_lines

MAX_PAPER_COUNT = 10
MAX_PAGE_COUNT = 4
MAX_QUERY_WORD_COUNT = 12
MAX_URL_LENGTH = 2000
# A question with fewer keywords is taken as a follow-up of the previous one.
MIN_STANDALONE_WORD_COUNT = 3
FETCH_TIMEOUT_SECONDS = 8
PARSE_TIMEOUT_SECONDS = 20
WEB_SEARCH_NAME = "Web search"

# The reader passes a selection on in quotation marks. A shorter quotation is a search phrase.
QUOTED_PASSAGE = re.compile(r"“.{40,}”", re.DOTALL)
KEYWORD = re.compile(r"\w+(?:[-.]\w+)*")


@dataclass(slots=True)
class WebFindings:
    pages: list[WebPage] = field(default_factory=list)
    failed_sources: list[str] = field(default_factory=list)


def build_web_query(request: AnswerRequest) -> str:
    """Uses only the user's own words: neither an answer nor a selection quoted from a paper."""
    keywords = _list_keywords(request.question)
    if len(keywords) < MIN_STANDALONE_WORD_COUNT and request.history:
        keywords += _list_keywords(request.history[-1].question)
    return " ".join(list(dict.fromkeys(keywords))[:MAX_QUERY_WORD_COUNT])


async def search_web(context: Context, query: str) -> WebFindings:
    if not query:
        return WebFindings()
    papers, articles = await asyncio.gather(
        _search_paper_indexes(context.services.sources, query), _search_articles(context, query)
    )
    # A fetched article replaces an abstract that has the same URL.
    page_by_url = {page.url: page for page in papers.pages + articles.pages}
    return WebFindings(
        [page for page in page_by_url.values() if len(page.url) <= MAX_URL_LENGTH],
        list(dict.fromkeys(papers.failed_sources + articles.failed_sources)),
    )


async def _search_paper_indexes(services: SourceServices, query: str) -> WebFindings:
    result = await services.paper_catalog.search_papers(query, MAX_PAPER_COUNT)
    pages = [
        WebPage(
            paper.url,
            paper.title,
            paper.abstract,
            format_source_label(find_family_name(paper.authors), paper.year, paper.title),
        )
        for paper in result.papers
        if paper.url and paper.abstract and not paper.is_retracted
    ]
    return WebFindings(pages, result.failed_indexes)


async def _search_articles(context: Context, query: str) -> WebFindings:
    web_search = context.services.sources.web_search
    if web_search is None:
        return WebFindings()
    try:
        results = await web_search.search_web(query, MAX_PAGE_COUNT)
    except WebSearchError:
        return WebFindings(failed_sources=[WEB_SEARCH_NAME])
    pages = await asyncio.gather(*(_read_page(context, result.url) for result in results))
    findings = WebFindings()
    for result, page in zip(results, pages, strict=True):
        if page is None:
            findings.failed_sources.append(_get_host_name(result.url))
        else:
            findings.pages.append(page)
    return findings


async def _read_page(context: Context, url: str) -> WebPage | None:
    fetcher = context.services.sources.url_fetcher
    try:
        resource = await fetcher.fetch_url(url, timeout_seconds=FETCH_TIMEOUT_SECONDS)
        async with asyncio.timeout(PARSE_TIMEOUT_SECONDS):
            article = await context.pdf.parser_pool.run_function(extract_article, resource)
    except (FetchError, PdfError, TimeoutError):
        return None
    if article is None:
        return None
    text = "\n".join(block.text for block in article.blocks if block.kind != "heading")
    return WebPage(resource.url, article.title, text)


def _get_host_name(url: str) -> str:
    try:
        return urlsplit(url).hostname or WEB_SEARCH_NAME
    except ValueError:
        return WEB_SEARCH_NAME


def _list_keywords(question: str) -> list[str]:
    own_text = QUOTED_PASSAGE.sub(" ", remove_quoted_lines(question))
    return [
        word
        for word in KEYWORD.findall(own_text.casefold())
        if word not in STOP_WORDS and stem_word(word) not in REQUEST_TERMS
    ]
