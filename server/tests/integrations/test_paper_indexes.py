"""The index clients and their gateway, with real Redis and synthetic replies."""

import asyncio
from uuid import uuid4

import httpx2
import pytest

from pincite.integrations.paper_indexes.arxiv import ArxivIndex
from pincite.integrations.paper_indexes.crossref import CrossrefIndex
from pincite.integrations.paper_indexes.europe_pmc import EuropePmcIndex
from pincite.integrations.paper_indexes.identifiers import PaperIdentifiers
from pincite.integrations.paper_indexes.openalex import OpenAlexIndex
from pincite.integrations.paper_indexes.types import PaperIndexError
from pincite.sources.services import create_index_gateway

DOI = PaperIdentifiers(doi="10.5555/sleep")
ARXIV_ENTRY = """<entry><id>http://arxiv.org/abs/2401.01234v2</id><title>Sleep and
  memory</title><published>2024-01-03T08:00:00Z</published><author><name>Ada Okafor</name></author>
  <link title="pdf" href="https://arxiv.org/pdf/2401.01234v2"/></entry>"""


class ScriptedServer:
    """Answers in memory with `responses` in order, repeating the last one."""

    def __init__(self, settings):
        self.responses, self.requests = [], []
        self._redis_url = str(settings.redis_url)
        self._key_prefix = f"{settings.redis_namespace}:{uuid4()}"

    def create_gateway(self, *responses):
        self.responses += responses
        client = httpx2.AsyncClient(transport=httpx2.MockTransport(self._handle_request))
        return create_index_gateway(client, self._redis_url, self._key_prefix)

    def _handle_request(self, request):
        self.requests.append(request)
        return self.responses[min(len(self.requests), len(self.responses)) - 1]


@pytest.fixture
def server(settings):
    return ScriptedServer(settings)


def build_json_reply(**body):
    return httpx2.Response(200, json=body)


def build_arxiv_reply(entry=""):
    return httpx2.Response(
        200,
        text='<feed xmlns="http://www.w3.org/2005/Atom"><totalResults xmlns='
        f'"http://a9.com/-/spec/opensearch/1.1/">{int(bool(entry))}</totalResults>{entry}</feed>',
    )


async def get_crossref_paper(server, **fields):
    reply = build_json_reply(message={"DOI": DOI.doi, "title": ["Sleep"], **fields})
    return await CrossrefIndex(server.create_gateway(reply), None).get_paper(DOI)


async def get_europe_pmc_paper(server, **fields):
    result = {"id": "1", "source": "MED", "title": "Sleep.", **fields}
    reply = build_json_reply(hitCount=1, resultList={"result": [result]})
    return await EuropePmcIndex(server.create_gateway(reply)).get_paper(DOI)


async def get_openalex_paper(server, **fields):
    reply = build_json_reply(title="Sleep", **fields)
    return await OpenAlexIndex(server.create_gateway(reply), None).get_paper(DOI)


async def test_arxiv_entry_is_read(server):
    index = ArxivIndex(server.create_gateway(build_arxiv_reply(ARXIV_ENTRY)))

    [paper] = await index.search_papers("sleep", 5)

    assert (paper.title, paper.authors, paper.year) == ("Sleep and memory", ["Ada Okafor"], 2024)
    assert paper.pdf_urls == ["https://arxiv.org/pdf/2401.01234"]


async def test_arxiv_query_syntax_stays_text(server):
    await ArxivIndex(server.create_gateway(build_arxiv_reply())).search_papers('au:"x" OR (y*', 5)

    assert server.requests[0].url.params["search_query"] == 'all:"au" AND all:"x" AND all:"y"'


async def test_crossref_abstract_loses_its_markup(server):
    abstract = "<jats:title>Abstract</jats:title><jats:p>10<jats:sup>6</jats:sup>, p&lt;1</jats:p>"

    assert (await get_crossref_paper(server, abstract=abstract)).abstract == "10⁶, p<1"


async def test_crossref_null_date_is_no_year(server):
    assert (await get_crossref_paper(server, issued={"date-parts": [[None]]})).year is None


@pytest.mark.parametrize(
    ("field", "update_type", "is_retracted"),
    [
        ("updated-by", "retraction", True),
        ("updated-by", "correction", False),
        ("update-to", "retraction", False),
    ],
)
async def test_crossref_marks_only_the_retracted_paper(server, field, update_type, is_retracted):
    paper = await get_crossref_paper(server, **{field: [{"type": update_type}]})

    assert paper.is_retracted is is_retracted


async def test_europe_pmc_lists_only_open_pdfs(server):
    links = [
        {"url": f"https://example.org/{code}", "availabilityCode": code, "documentStyle": "pdf"}
        for code in ("OA", "S", "F")
    ]

    paper = await get_europe_pmc_paper(server, fullTextUrlList={"fullTextUrl": links})

    assert paper.pdf_urls == ["https://example.org/OA", "https://example.org/F"]


async def test_europe_pmc_reply_with_only_a_version_is_retried(server):
    server.responses.append(build_json_reply(version="6.9"))

    assert (await get_europe_pmc_paper(server)).title == "Sleep"


async def test_europe_pmc_error_with_status_200_raises(server):
    index = EuropePmcIndex(server.create_gateway(build_json_reply(errCode=404)))

    with pytest.raises(PaperIndexError):
        await index.search_papers("sleep", 5)


async def test_openalex_abstract_is_rebuilt(server):
    paper = await get_openalex_paper(server, abstract_inverted_index={"to": [1], "day": [0, 2]})

    assert paper.abstract == "day to day"


async def test_openalex_open_copy_can_come_from_another_location(server):
    paper = await get_openalex_paper(
        server,
        best_oa_location={"is_oa": True, "pdf_url": None},
        locations=[
            {"is_oa": False, "pdf_url": "https://example.org/closed.pdf"},
            {"is_oa": True, "pdf_url": "https://example.org/open.pdf"},
        ],
    )

    assert paper.pdf_urls == ["https://example.org/open.pdf"]


async def test_unknown_identifier_is_no_paper(server):
    index = OpenAlexIndex(server.create_gateway(httpx2.Response(404, html="<h1>404</h1>")), None)

    assert await index.get_paper(DOI) is None


async def test_cached_reply_serves_another_process(server):
    first_paper = await get_crossref_paper(server)

    assert (await get_crossref_paper(server), len(server.requests)) == (first_paper, 1)


async def test_rate_limit_holds_back_another_process(server):
    await ArxivIndex(server.create_gateway(build_arxiv_reply())).search_papers("sleep", 5)

    with pytest.raises(TimeoutError):
        await asyncio.wait_for(ArxivIndex(server.create_gateway()).search_papers("naps", 5), 0.1)

    assert len(server.requests) == 1


async def test_status_429_suspends_further_requests(server):
    gateway = server.create_gateway(httpx2.Response(429, headers={"Retry-After": "60"}))

    for query in ("sleep", "naps"):
        with pytest.raises(PaperIndexError):
            await OpenAlexIndex(gateway, None).search_papers(query, 5)

    assert len(server.requests) == 1
