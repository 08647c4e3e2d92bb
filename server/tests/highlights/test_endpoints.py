import pytest

from pincite.highlights.tasks import relocate_highlights
from tests.support.api import (
    add_document,
    create_id,
    format_time,
    get_json,
    save_record,
    upload_document,
    wait_until_processed,
)
from tests.support.pdfs import build_pdf

TEXT = "Naps improved recall by a fifth."
QUAD = [0.1, 0.1, 0.5, 0.1, 0.5, 0.12, 0.1, 0.12]


async def save_highlight(client, document_id, **fields):
    defaults = {"page": 1, "quads": [QUAD], "text": TEXT, "color": "yellow"}
    return await save_record(client, "/highlights", documentId=document_id, **defaults | fields)


async def replace_file(context, client, document_id, pages):
    await client.put(f"/documents/{document_id}/file", files={"file": build_pdf(pages)})
    await wait_until_processed(client, document_id)
    await relocate_highlights(context)


async def test_saved_highlight_is_listed(client):
    document = await upload_document(client)
    await save_highlight(client, document["id"], note="Check the sample size")

    [highlight] = (await get_json(client, "/highlights"))["items"]

    assert (highlight["quads"], highlight["note"]) == ([QUAD], "Check the sample size")


async def test_older_edit_does_not_undo_a_deletion(client):
    document = await upload_document(client)
    deleted = await save_highlight(client, document["id"], deletedAt=format_time())

    result = await save_highlight(
        client, document["id"], id=deleted["id"], updatedAt=format_time(minutes=-5)
    )

    assert result["record"]["deletedAt"] is not None


async def test_highlight_of_an_unknown_document_is_rejected(client):
    assert (await save_highlight(client, create_id()))["error"]["code"] == "not_found"


@pytest.mark.usefixtures("workers")
async def test_highlight_follows_its_text_into_a_replaced_file(context, client):
    document = await add_document(client, build_pdf([TEXT]))
    await save_highlight(client, document["id"])

    await replace_file(context, client, document["id"], ["A new first page.", TEXT])

    [highlight] = (await get_json(client, "/highlights"))["items"]
    assert (highlight["page"], highlight["fileVersion"], len(highlight["quads"])) == (2, 2, 1)


@pytest.mark.usefixtures("workers")
async def test_highlight_keeps_its_text_when_the_replaced_file_lacks_it(context, client):
    document = await add_document(client, build_pdf([TEXT]))
    await save_highlight(client, document["id"])

    await replace_file(context, client, document["id"], ["A different paper altogether."])

    [highlight] = (await get_json(client, "/highlights"))["items"]
    assert (highlight["text"], highlight["quads"]) == (TEXT, [])


@pytest.mark.usefixtures("workers")
async def test_highlight_made_offline_on_the_earlier_file_is_relocated(context, client):
    document = await add_document(client, build_pdf([TEXT]))
    await replace_file(context, client, document["id"], ["A new first page.", TEXT])
    await save_highlight(client, document["id"], fileVersion=1)
    await relocate_highlights(context)
    assert (await get_json(client, "/highlights"))["items"][0]["page"] == 2


async def test_highlight_beyond_the_limit_is_rejected(client, monkeypatch):
    monkeypatch.setattr("pincite.highlights.service.MAX_HIGHLIGHT_COUNT", 1)
    document = await upload_document(client)
    await save_highlight(client, document["id"])

    assert (await save_highlight(client, document["id"]))["error"]["code"] == "too_many_highlights"
