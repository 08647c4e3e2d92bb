from datetime import datetime

from pincite.clock import get_current_time
from tests.support.api import create_id, format_time, get_json, save_record


async def save_collection(client, name, **fields):
    return await save_record(client, "/collections", name=name, **fields)


async def test_invalid_item_does_not_block_its_batch(client):
    items = [
        {"id": create_id(), "updatedAt": format_time(), "name": name} for name in ["", "Valid"]
    ]

    response = await client.put("/collections", json={"items": items})

    assert [result["status"] for result in response.json()["results"]] == ["rejected", "applied"]


async def test_item_without_an_id_is_an_invalid_request(client):
    assert (await client.put("/collections", json={"items": [{"name": "A"}]})).status_code == 422


async def test_older_edit_is_superseded(client):
    saved = await save_collection(client, "Newer")

    result = await save_collection(client, "Older", id=saved["id"], updatedAt=format_time(hours=-1))

    assert (result["status"], result["record"]["name"]) == ("superseded", "Newer")


async def test_future_timestamp_is_clamped(client):
    result = await save_collection(client, "Thesis", updatedAt=format_time(hours=1))

    assert datetime.fromisoformat(result["record"]["updatedAt"]) <= get_current_time()


async def test_repeated_edit_makes_no_duplicate(client):
    item = {"id": create_id(), "updatedAt": format_time()}

    await save_collection(client, "Thesis", **item)
    await save_collection(client, "Thesis", **item)

    assert len((await get_json(client, "/collections"))["items"]) == 1


async def test_client_chosen_id_does_not_reach_another_user(client, other_client):
    saved = await save_collection(client, "Private")

    result = await save_collection(other_client, "Overwritten", id=saved["id"])

    assert (result["status"], result["record"]) == ("rejected", None)


async def test_nul_character_is_removed(client):
    assert (await save_collection(client, "The\0sis"))["record"]["name"] == "Thesis"
