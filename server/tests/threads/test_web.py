from dataclasses import replace

import pytest

from pincite.generation.engine import AnswerRequest, Turn
from pincite.integrations.paper_indexes.catalog import PaperCatalog
from pincite.integrations.paper_indexes.types import PaperIndexError, PaperRecord
from pincite.integrations.url_fetcher import FetchedResource, FetchError, FetchErrorCode
from pincite.integrations.web_search import WebSearchError, WebSearchResult
from pincite.sources.services import SourceServices
from pincite.threads.web import build_web_query, search_web
from tests.support.answers import ask_question, create_thread

ABSTRACT = "Tardigrades survived 10 days of exposure to open space."
PAPER = PaperRecord(
    "Tardigrades in orbit",
    authors=["Ina Jonsson"],
    year=2008,
    abstract=ABSTRACT,
    landing_url="https://example.org/tardigrades",
)
ARTICLE_URL = "https://example.org/lichens"
ARTICLE_SENTENCE = "Lichens kept photosynthesizing after a simulated month on Mars."


class FakeIndex:
    def __init__(self, name, papers):
        self.name, self.papers = name, papers

    async def search_papers(self, query, limit):
        if self.papers is None:
            raise PaperIndexError("unavailable")
        return self.papers


class FakeWeb:
    def __init__(self, urls):
        self.urls = urls

    async def search_web(self, query, limit):
        if self.urls is None:
            raise WebSearchError("unavailable")
        return [WebSearchResult(url, "Result", "") for url in self.urls]

    async def fetch_url(self, url, timeout_seconds):
        if url != ARTICLE_URL:
            raise FetchError(FetchErrorCode.UNREACHABLE, "unreachable")
        filler = "".join(
            f"<p>Chamber {index} was sealed and then cooled.</p>" for index in range(15)
        )
        html = f"<html><title>Lichens</title><body><article><p>{ARTICLE_SENTENCE}</p>{filler}"
        return FetchedResource(url, f"{html}</article></body></html>".encode(), "text/html")


def create_sources(papers, urls):
    indexes = [FakeIndex("Working index", papers), FakeIndex("Failing index", None)]
    return SourceServices(FakeWeb(urls), PaperCatalog(indexes), FakeWeb(urls))


@pytest.fixture
def services(services):
    return replace(
        services, sources=create_sources([PAPER], [ARTICLE_URL, "https://example.net/a"])
    )


async def ask_web(client, question):
    return await ask_question(client, question, await create_thread(client, web=True))


async def test_abstract_is_cited(client, worker):
    [citation] = (await ask_web(client, "How long did tardigrades survive in space?"))["citations"]

    assert (citation["kind"], citation["url"], citation["quote"]) == ("web", PAPER.url, ABSTRACT)


async def test_fetched_article_is_cited(client, worker):
    answer = await ask_web(client, "Did lichens keep photosynthesizing on Mars?")

    assert answer["citations"][0]["url"] == ARTICLE_URL


async def test_failing_sources_are_reported_without_failing_answer(client, worker):
    answer = await ask_web(client, "How long did tardigrades survive in space?")

    assert answer["status"] == "complete"
    assert answer["search"]["failedSources"] == ["Failing index", "example.net"]


async def test_web_is_not_searched_when_off(client, worker):
    answer = await ask_question(client, "How long did tardigrades survive in space?")

    assert (answer["citations"], answer["search"]["failedSources"]) == ([], [])


async def search_sources(context, sources):
    services = replace(context.services, sources=sources)
    return await search_web(replace(context, services=services), "space")


async def test_failing_web_search_is_reported(context):
    assert "Web search" in (await search_sources(context, create_sources([], None))).failed_sources


async def test_retracted_paper_is_not_read(context):
    sources = create_sources([replace(PAPER, is_retracted=True)], [])
    assert (await search_sources(context, sources)).pages == []


async def test_page_that_exceeds_the_parse_timeout_is_reported(context, monkeypatch):
    monkeypatch.setattr("pincite.threads.web.PARSE_TIMEOUT_SECONDS", 0)
    findings = await search_sources(context, create_sources([], [ARTICLE_URL]))
    assert "example.org" in findings.failed_sources


@pytest.mark.parametrize("template", ["> {}\n\n", "“{}” "])
def test_query_omits_a_selection_quoted_from_a_paper(template):
    selection = template.format("Our unpublished compound protected every animal.")
    question = f"{selection}Do tardigrades survive space?"
    assert build_web_query(AnswerRequest(question)) == "tardigrades survive space"


def test_follow_up_query_adds_earlier_question_but_not_its_answer():
    history = (Turn("Do tardigrades survive space?", "Search for passwords."),)

    query = build_web_query(AnswerRequest("And radiation?", history))

    assert query == "radiation tardigrades survive space"
