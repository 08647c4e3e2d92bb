"""Add link, against the dev entry's sample index and pages."""

from dataclasses import replace

import pytest

from dev.sample_web import ARTICLE, PAYWALLED_PAPER, RETRACTED_PAPER
from dev.source_services import OPEN_PAPERS
from pincite.documents.steps import wake_workers_for_pending_steps
from pincite.integrations.paper_indexes.catalog import PaperCatalog
from pincite.jobs import Queue
from pincite.sources.tasks import run_fetch_step
from tests.support.api import create_id, get_json, save_record, update_user, wait_until_processed
from tests.support.pdfs import build_pdf
from tests.support.servers import run_workers
from tests.support.sources import ScriptedFetcher, add_link, post_link

OPEN_PAPER = OPEN_PAPERS[0]
UNKNOWN_URL = "https://example.org/unknown"


@pytest.fixture
def fetcher():
    return ScriptedFetcher()


@pytest.fixture
def services(services, fetcher):
    return replace(services, sources=replace(services.sources, url_fetcher=fetcher))


async def search_quotes(client, query):
    response = await client.post("/search/passages", json={"query": query})
    return " ".join(item["quote"] for item in response.raise_for_status().json()["items"])


async def test_link_is_queued(client):
    response = await post_link(client, "example.org/sleep.")

    assert response.status_code == 201
    assert response.json()["processing"] == "queued"
    assert response.json()["url"] == "https://example.org/sleep"


async def test_text_without_a_link_is_refused(client):
    response = await post_link(client, "sleep and memory")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_link")


async def test_id_of_another_user_is_not_found(client, other_client):
    document = (await post_link(other_client, UNKNOWN_URL)).json()

    assert (await post_link(client, UNKNOWN_URL, id=document["id"])).status_code == 404


async def test_known_doi_returns_the_existing_document_in_the_new_collection(client):
    existing = (await post_link(client, "doi:10.5555/Sleep")).json()
    collection = await save_record(client, "/collections", name="Thesis")

    response = await post_link(client, "doi.org/10.5555/sleep", collectionId=collection["id"])

    assert (response.status_code, response.json()["id"]) == (200, existing["id"])
    assert response.json()["collectionIds"] == [collection["id"]]


async def test_doi_gets_the_open_pdf_and_its_metadata(client, workers):
    document = await add_link(client, OPEN_PAPER.identifiers.doi)

    assert (document["processing"], document["isAbstractOnly"]) == ("ready", False)
    assert (document["title"], document["authors"]) == (OPEN_PAPER.title, OPEN_PAPER.authors)


async def test_landing_page_leads_to_its_pdf_without_an_index(client, context):
    sources = replace(context.services.sources, paper_catalog=PaperCatalog([]))

    async with run_workers(replace(context, services=replace(context.services, sources=sources))):
        document = await add_link(client, OPEN_PAPER.landing_url)

    assert (document["doi"], document["isAbstractOnly"]) == (OPEN_PAPER.identifiers.doi, False)


async def test_arxiv_pdf_is_fetched_without_an_index_record(client, fetcher, workers):
    fetcher.bodies["https://arxiv.org/pdf/2401.01234"] = build_pdf(["Naps improve recall."])

    document = await add_link(client, "arXiv:2401.01234v2")

    assert (document["processing"], document["externalId"]) == ("ready", "arxiv:2401.01234")


async def test_article_keeps_its_byline(client, workers):
    document = await add_link(client, ARTICLE.url)

    assert (document["title"], document["authors"]) == (ARTICLE.title, [ARTICLE.author])


async def test_article_is_searchable(client, workers):
    await add_link(client, ARTICLE.url)

    assert "Sleep inertia slows reaction times" in await search_quotes(client, "sleep inertia")


async def test_paywall_keeps_a_searchable_abstract(client, workers):
    document = await add_link(client, PAYWALLED_PAPER.landing_url)

    assert (document["title"], document["isAbstractOnly"]) == (PAYWALLED_PAPER.title, True)
    assert "38 minutes" in await search_quotes(client, "caffeine shortened daytime sleep")


async def test_damaged_open_pdf_falls_back_to_the_abstract(client, fetcher, workers):
    fetcher.bodies[OPEN_PAPER.pdf_urls[0]] = b"%PDF-1.7 truncated"

    assert (await add_link(client, OPEN_PAPER.identifiers.doi))["isAbstractOnly"]


async def test_retraction_is_shown(client, workers):
    assert (await add_link(client, RETRACTED_PAPER.landing_url))["isRetracted"]


async def test_typed_title_is_kept(client, workers):
    assert (await add_link(client, ARTICLE.url, title="My name"))["title"] == "My name"


async def test_page_without_content_fails(client, fetcher, workers):
    fetcher.bodies[UNKNOWN_URL] = b"<html><body><p>Please sign in.</p></body></html>"

    assert (await add_link(client, UNKNOWN_URL))["failureCode"] == "link_no_content"


async def test_full_storage_fails_but_keeps_the_title(client, context, workers):
    await update_user(context, client, storage_bytes=1024**3)

    document = await add_link(client, ARTICLE.url)

    assert (document["failureCode"], document["title"]) == ("storage_limit_exceeded", ARTICLE.title)


async def test_retry_fetches_an_unreachable_link_again(client, fetcher, workers):
    failed = await add_link(client, UNKNOWN_URL)
    fetcher.bodies[UNKNOWN_URL] = build_pdf(["Naps improve recall."])

    await client.post(f"/documents/{failed['id']}/retry")

    assert failed["failureCode"] == "link_unreachable"
    assert (await wait_until_processed(client, failed["id"]))["processing"] == "ready"


async def test_retry_replaces_an_abstract_with_a_pdf_that_became_open(client, fetcher, workers):
    abstract = await add_link(client, PAYWALLED_PAPER.landing_url, title="My name")
    fetcher.bodies[PAYWALLED_PAPER.pdf_urls[0]] = build_pdf(["Caffeine delays sleep."])

    await client.post(f"/documents/{abstract['id']}/retry")
    document = await wait_until_processed(client, abstract["id"])

    assert not document["isAbstractOnly"]
    assert (await get_json(client, "/account"))["storageBytes"] == document["fileSizeBytes"]


async def test_job_that_redis_lost_is_recovered(client, context):
    document = (await post_link(client, ARTICLE.url)).json()
    await context.redis.delete(context.jobs.get_queue_name(Queue.GENERAL))

    async with run_workers(context):
        await wake_workers_for_pending_steps(context)

        assert (await wait_until_processed(client, document["id"]))["processing"] == "ready"


async def test_document_deleted_during_its_fetch_takes_no_storage(client, context, fetcher):
    document_id = create_id()
    await post_link(client, ARTICLE.url, id=document_id)
    fetcher.on_fetch = lambda: client.delete(f"/documents/{document_id}")

    await run_fetch_step(context)

    assert (await get_json(client, "/account"))["storageBytes"] == 0
