import pytest

from tests.support.api import format_time, get_json, save_record, update_user, upload_document


@pytest.fixture
async def document(client):
    return await upload_document(client)


async def edit_document(client, document, **fields):
    return await save_record(client, "/documents", id=document["id"], **fields)


async def test_edits_of_different_fields_are_both_kept(client, document):
    await edit_document(client, document, title="New title")

    result = await edit_document(client, document, year=2020, updatedAt=format_time(hours=-1))

    assert (result["record"]["title"], result["record"]["year"]) == ("New title", 2020)


async def test_latest_edit_of_a_field_wins(client, document):
    await edit_document(client, document, title="Newer")

    result = await edit_document(client, document, title="Older", updatedAt=format_time(hours=-1))

    assert (result["status"], result["record"]["title"]) == ("superseded", "Newer")


async def test_edit_does_not_restore_a_deleted_document(client, document):
    await client.delete(f"/documents/{document['id']}")

    result = await edit_document(client, document, title="New title")

    assert result["record"]["deletedAt"] is not None


async def test_repeated_deletion_frees_the_storage_once(client, document):
    await client.delete(f"/documents/{document['id']}")
    await client.delete(f"/documents/{document['id']}")

    assert (await get_json(client, "/account"))["storageBytes"] == 0


async def test_deleted_document_serves_no_file(client, document):
    await client.delete(f"/documents/{document['id']}")

    assert (await client.get(f"/documents/{document['id']}/file")).status_code == 404


async def test_restored_document_serves_its_file_again(client, document):
    await client.delete(f"/documents/{document['id']}")

    await client.post(f"/documents/{document['id']}/restore")

    assert (await client.get(f"/documents/{document['id']}/file")).status_code == 200


async def test_restore_respects_the_storage_limit(context, client, document):
    await client.delete(f"/documents/{document['id']}")
    await update_user(context, client, storage_bytes=1024**3)

    response = await client.post(f"/documents/{document['id']}/restore")

    assert response.json()["code"] == "storage_limit_exceeded"
