import pytest

from pincite.clock import get_current_time
from pincite.drafts.service import MAX_VERSION_COUNT
from tests.support.api import create_id, format_time, get_json
from tests.support.drafts import build_citation, build_content, save_draft, update_document

DRAFT_ID, PHONE_ID, TABLET_ID = create_id(), create_id(), create_id()
VERSIONS_PATH = f"/drafts/{DRAFT_ID}/versions"


async def save_from(client, device_id, body, minutes, **fields):
    updated_at = format_time(minutes=minutes)
    fields = {"id": DRAFT_ID, "deviceId": device_id, "updatedAt": updated_at} | fields
    return await save_draft(client, body, **fields)


async def list_version_bodies(client):
    return [version["body"] for version in (await get_json(client, VERSIONS_PATH))["items"]]


async def test_citation_is_rebuilt_from_its_source(client, paper_id):
    await save_draft(client, "Naps help [^1].", build_citation(paper_id))

    [draft] = (await get_json(client, "/drafts"))["items"]

    [citation] = draft["citations"]
    assert (citation["sourceLabel"], citation["pageLabel"]) == ("Okafor 2024", "2")


@pytest.mark.parametrize(
    "fields",
    [
        {"quote": "Participants who napped recalled 31% more word pairs"},
        {"page": 1},
        {"kind": "web", "documentId": None, "page": None, "url": "https://example.org/naps"},
    ],
)
async def test_unsupported_citation_is_dropped(client, paper_id, fields):
    result = await save_draft(client, "Naps help [^1].", build_citation(paper_id, **fields))

    assert (result["status"], result["record"]["citations"]) == ("applied", [])


async def test_citation_of_another_users_paper_is_dropped(client, other_client, paper_id):
    await save_draft(client, "Naps help [^1].", build_citation(paper_id))

    result = await save_draft(other_client, "Naps help [^1].", build_citation(paper_id))

    assert result["record"]["citations"] == []


async def test_verified_citation_outlives_its_paper(context, client, paper_id):
    await save_draft(client, "Naps help [^1].", build_citation(paper_id))
    await update_document(context, paper_id, deleted_at=get_current_time())

    result = await save_draft(client, "Another draft [^3].", build_citation(paper_id, n=3))

    [citation] = result["record"]["citations"]
    assert (citation["n"], citation["sourceLabel"]) == (3, "Okafor 2024")


async def test_later_edit_keeps_the_replaced_text_as_a_version(client):
    await save_from(client, PHONE_ID, "Phone text", -2)

    result = await save_from(client, TABLET_ID, "Tablet text", -1)

    assert result["record"]["body"] == "Tablet text"
    assert result["record"]["conflictAt"]
    assert await list_version_bodies(client) == ["Phone text"]


async def test_repeated_earlier_edit_becomes_one_version(client):
    await save_from(client, TABLET_ID, "Tablet text", -1)
    await save_from(client, PHONE_ID, "Phone text", -2)

    result = await save_from(client, PHONE_ID, "Phone text", -2)

    assert (result["status"], result["record"]["body"]) == ("superseded", "Tablet text")
    assert await list_version_bodies(client) == ["Phone text"]


async def test_edits_from_one_device_do_not_conflict(client):
    await save_from(client, PHONE_ID, "First", -2)
    await save_from(client, PHONE_ID, "Second", -1)

    assert await list_version_bodies(client) == []


async def test_edit_based_on_the_stored_text_does_not_conflict(client):
    stored = (await save_from(client, PHONE_ID, "First", -2))["record"]
    await save_from(client, TABLET_ID, "Second", -1, baseUpdatedAt=stored["updatedAt"])

    assert await list_version_bodies(client) == []


async def test_oldest_version_is_deleted_at_the_limit(client):
    await save_from(client, PHONE_ID, "Current", -1)
    for index in range(MAX_VERSION_COUNT + 1):
        await client.post(VERSIONS_PATH, json=build_content(str(index)))

    assert await list_version_bodies(client) == list(map(str, range(MAX_VERSION_COUNT, 0, -1)))


async def test_another_user_cannot_reach_versions(client, other_client):
    await save_from(client, PHONE_ID, "Private", -1)

    assert (await other_client.get(VERSIONS_PATH)).status_code == 404
    assert (await other_client.post(VERSIONS_PATH, json=build_content())).status_code == 404
