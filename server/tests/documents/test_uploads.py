import asyncio

import pytest

from tests.support.api import create_id, get_json, post_document, update_user, upload_document
from tests.support.pdfs import build_blank_pdf, build_password_protected_pdf, build_pdf
from tests.support.storage import list_stored_keys

PDF = build_pdf(["The first page.", "The second page."])


async def test_upload_creates_a_document_that_awaits_indexing(client):
    response = await post_document(client, PDF, file_name="Sleep notes.pdf")

    document = response.json()
    assert response.status_code == 201
    assert (document["title"], document["pageCount"]) == ("Sleep notes", 2)
    assert document["processing"] == "indexing"


async def test_upload_counts_against_storage(client):
    await upload_document(client, PDF)

    assert (await get_json(client, "/account"))["storageBytes"] == len(PDF)


async def test_identical_file_returns_the_existing_document(client):
    existing = await upload_document(client, PDF)

    response = await post_document(client, PDF)

    assert (response.status_code, response.json()["id"]) == (200, existing["id"])


async def test_parallel_retries_store_one_file(context, client):
    document_id = create_id()

    await asyncio.gather(*[upload_document(client, PDF, id=document_id) for _ in range(5)])

    assert len(await list_stored_keys(context)) == 1


@pytest.mark.parametrize(
    ("build_file", "status_code", "code"),
    [
        (lambda: b"<html>Sign in to read</html>", 415, "not_a_pdf"),
        (lambda: b"", 415, "not_a_pdf"),
        (lambda: PDF[:200], 422, "damaged_pdf"),
        (build_password_protected_pdf, 422, "password_protected"),
        (lambda: build_blank_pdf(1001), 422, "too_many_pages"),
    ],
)
async def test_unusable_file_is_refused_and_leaves_nothing(
    context, client, build_file, status_code, code
):
    response = await post_document(client, build_file())

    assert (response.status_code, response.json()["code"]) == (status_code, code)
    assert await list_stored_keys(context) == []


async def test_declared_size_over_the_limit_is_refused_unread(client):
    headers = {
        "Content-Type": "multipart/form-data; boundary=x",
        "Content-Length": str(150 * 2**20),
    }

    response = await client.post("/documents", content=b"--x", headers=headers)

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


async def test_upload_over_the_storage_limit_is_refused_and_leaves_nothing(context, client):
    await update_user(context, client, storage_bytes=1024**3 - 1)

    response = await post_document(client, PDF)

    assert response.json()["code"] == "storage_limit_exceeded"
    assert await list_stored_keys(context) == []


async def test_authentication_precedes_reading_the_body(anonymous_client):
    read_chunks = []

    async def stream_body():
        read_chunks.append(PDF)
        yield PDF

    response = await anonymous_client.post("/documents", content=stream_body())

    assert (response.status_code, read_chunks) == (401, [])


async def test_attached_file_replaces_the_previous_one(context, client):
    document = await upload_document(client)

    response = await client.put(f"/documents/{document['id']}/file", files={"file": PDF})

    assert response.json()["fileVersion"] == 2
    assert await list_stored_keys(context) == [response.json()["fileKey"]]
