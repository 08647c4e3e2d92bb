import pytest
from sqlalchemy import update

from pincite.clock import get_current_time
from pincite.documents.indexing import index_document
from pincite.documents.steps import (
    HEARTBEAT_TIMEOUT,
    STEP_DEFINITIONS,
    ClaimLostError,
    claim_next_document,
)
from pincite.documents.tasks import run_index_step, run_ocr_step
from pincite.models.document import Document, ProcessingStep
from tests.support.api import get_json, save_record, upload_document
from tests.support.pdfs import build_pdf, build_scanned_pdf
from tests.support.sources import post_link

TITLE = "A Short Nap Improves Recall"
TEXT = "Participants who napped recalled more word pairs than those who stayed awake."


async def get_document(client, document):
    return await get_json(client, f"/documents/{document['id']}")


async def claim_and_abandon(context):
    claimed = await claim_next_document(context, ProcessingStep.INDEX)
    async with context.sessions.begin() as session:
        stale_time = get_current_time() - 2 * HEARTBEAT_TIMEOUT
        await session.execute(update(Document).values(heartbeat_at=stale_time))
    return claimed


async def test_indexing_reads_the_title_from_the_paper(context, client):
    document = await upload_document(client, build_pdf([TEXT], title=TITLE))

    await run_index_step(context)

    indexed = await get_document(client, document)
    assert (indexed["processing"], indexed["title"]) == ("ready", TITLE)


async def test_indexing_renders_a_thumbnail(context, client):
    document = await upload_document(client)

    await run_index_step(context)

    response = await client.get(f"/documents/{document['id']}/thumbnail")
    assert response.content.startswith(b"\xff\xd8")


async def test_indexing_keeps_an_edited_title(context, client):
    document = await upload_document(client, build_pdf([TEXT], title=TITLE))
    await save_record(client, "/documents", id=document["id"], title="My own title")

    await run_index_step(context)

    assert (await get_document(client, document))["title"] == "My own title"


async def test_scan_gains_a_text_layer_in_a_new_file_version(context, client):
    document = await upload_document(client, build_scanned_pdf([TEXT]), source="scan")

    for run_step in (run_index_step, run_ocr_step, run_index_step):
        await run_step(context)

    query = {"text": "recalled more word pairs", "page": 1}
    location = await client.post(f"/documents/{document['id']}/locate", json=query)
    assert location.json()["page"] == 1
    assert (await get_document(client, document))["fileVersion"] == 2


async def test_single_upload_goes_before_a_backlog_of_another_user(context, client, other_client):
    for _ in range(3):
        await upload_document(other_client)
    document = await upload_document(client)

    claimed = await claim_next_document(context, ProcessingStep.INDEX)

    assert str(claimed.id) == document["id"]


async def test_links_of_one_user_do_not_take_every_worker_slot(context, client):
    limit = STEP_DEFINITIONS[ProcessingStep.FETCH].max_running_per_user
    for index in range(limit + 1):
        await post_link(client, f"https://example.org/{index}")
    claims = [await claim_next_document(context, ProcessingStep.FETCH) for _ in range(limit + 1)]
    assert claims.count(None) == 1


async def test_running_step_is_not_claimed_twice(context, client):
    await upload_document(client)
    await claim_next_document(context, ProcessingStep.INDEX)

    assert await claim_next_document(context, ProcessingStep.INDEX) is None


async def test_abandoned_step_runs_again(context, client):
    document = await upload_document(client)
    await claim_and_abandon(context)

    await run_index_step(context)

    assert (await get_document(client, document))["processing"] == "ready"


async def test_worker_that_lost_its_claim_cannot_commit(context, client):
    await upload_document(client)
    stale_claim = await claim_and_abandon(context)
    await claim_next_document(context, ProcessingStep.INDEX)

    with pytest.raises(ClaimLostError):
        await index_document(context, stale_claim)


@pytest.fixture
async def failed_document(context, client):
    document = await upload_document(client)
    for _ in range(3):
        await claim_and_abandon(context)
    await run_index_step(context)
    return await get_document(client, document)


async def test_step_fails_after_three_abandoned_attempts(failed_document):
    assert failed_document["failureCode"] == "processing_failed"


async def test_retry_indexes_a_failed_document(context, client, failed_document):
    await client.post(f"/documents/{failed_document['id']}/retry")

    await run_index_step(context)

    assert (await get_document(client, failed_document))["processing"] == "ready"
