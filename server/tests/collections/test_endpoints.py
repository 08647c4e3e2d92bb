import pytest

from tests.support.api import format_time, get_json, save_record, upload_document


async def save_collection(client, name, **fields):
    return await save_record(client, "/collections", name=name, **fields)


async def test_name_is_stored_without_surrounding_spaces(client):
    assert (await save_collection(client, "  Thesis "))["record"]["name"] == "Thesis"


@pytest.mark.parametrize("name", ["", "   ", "x" * 61])
async def test_name_outside_the_length_limits_is_rejected(client, name):
    assert (await save_collection(client, name))["status"] == "rejected"


async def test_new_collection_with_an_existing_name_is_merged(client):
    existing = await save_collection(client, "Thèse")

    duplicate = await save_collection(client, " THÈSE ")

    assert duplicate["record"]["mergedIntoId"] == existing["id"]


async def test_document_filed_in_a_merged_collection_joins_its_target(client):
    existing = await save_collection(client, "Thesis")
    duplicate = await save_collection(client, "thesis")

    document = await upload_document(client, collectionId=duplicate["id"])

    assert document["collectionIds"] == [existing["id"]]


async def test_rename_to_an_existing_name_is_rejected(client):
    await save_collection(client, "Thesis")
    other = await save_collection(client, "To read")

    result = await save_collection(client, "thesis", id=other["id"])

    assert (result["error"]["code"], result["record"]["name"]) == (
        "collection_name_taken",
        "To read",
    )


async def test_two_users_can_have_the_same_name(client, other_client):
    await save_collection(client, "Thesis")

    assert (await save_collection(other_client, "Thesis"))["record"]["deletedAt"] is None


async def test_deletion_removes_documents_from_the_collection(client):
    collection = await save_collection(client, "Thesis")
    document = await upload_document(client, collectionId=collection["id"])

    await save_collection(client, "Thesis", id=collection["id"], deletedAt=format_time())

    assert (await get_json(client, f"/documents/{document['id']}"))["collectionIds"] == []


async def test_name_of_only_a_nul_character_is_rejected(client):
    assert (await save_record(client, "/collections", name="\0"))["status"] == "rejected"
