from dataclasses import replace

import pytest

from dev.sample_web import PAYWALLED_PAPER, RETRACTED_PAPER
from dev.source_services import SamplePaperIndex
from pincite.integrations.paper_indexes.catalog import PaperCatalog
from tests.support.sources import FailingIndex, post_link


@pytest.fixture
def indexes():
    return [SamplePaperIndex([PAYWALLED_PAPER, RETRACTED_PAPER])]


@pytest.fixture
def services(services, indexes):
    return replace(services, sources=replace(services.sources, paper_catalog=PaperCatalog(indexes)))


async def post_query(client, query):
    return await client.post("/papers/search", json={"query": query})


async def get_only_result(client, query):
    [result] = (await post_query(client, query)).json()["items"]
    return result


async def test_result_says_whether_a_pdf_is_open(client):
    assert (await get_only_result(client, "caffeine"))["hasOpenPdf"]
    assert not (await get_only_result(client, "music"))["hasOpenPdf"]


async def test_added_result_is_marked_as_in_the_library(client):
    url = (await get_only_result(client, "caffeine"))["url"]
    document = (await post_link(client, url, source="search")).json()

    assert (await get_only_result(client, "caffeine"))["documentId"] == document["id"]


async def test_paper_of_another_user_is_not_marked(client, other_client):
    await post_link(other_client, PAYWALLED_PAPER.url)

    assert (await get_only_result(client, "caffeine"))["documentId"] is None


async def test_doi_as_query_finds_that_paper(client):
    assert (await get_only_result(client, RETRACTED_PAPER.url))["title"] == RETRACTED_PAPER.title


async def test_failed_index_is_named_beside_the_results(client, indexes):
    indexes.append(FailingIndex())

    reply = (await post_query(client, "caffeine")).json()

    assert (len(reply["items"]), reply["failedIndexes"]) == (1, ["Failing"])


async def test_search_is_unavailable_when_every_index_fails(client, indexes):
    indexes[:] = [FailingIndex()]

    response = await post_query(client, "caffeine")

    assert (response.status_code, response.json()["code"]) == (503, "paper_search_unavailable")
