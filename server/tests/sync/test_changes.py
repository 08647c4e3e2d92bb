import asyncio

from pincite.collections.schemas import CollectionResponse
from pincite.models.collection import Collection
from pincite.sync.service import list_changes
from tests.support.api import format_time, get_json, save_record


async def test_only_changes_after_the_cursor_are_listed(client):
    await save_record(client, "/collections", name="First")
    cursor = (await get_json(client, "/collections"))["cursor"]
    await save_record(client, "/collections", name="Second")

    page = await get_json(client, "/collections", since=cursor)

    assert [item["name"] for item in page["items"]] == ["Second"]


async def test_deletion_is_listed_as_a_tombstone(client):
    saved = await save_record(client, "/collections", name="Thesis")
    cursor = (await get_json(client, "/collections"))["cursor"]
    await save_record(
        client, "/collections", id=saved["id"], name="Thesis", deletedAt=format_time()
    )

    [item] = (await get_json(client, "/collections", since=cursor))["items"]

    assert item["deletedAt"] is not None


async def test_next_page_continues_after_the_previous_one(context, client):
    for name in "ABC":
        await save_record(client, "/collections", name=name)

    async with context.sessions() as session:
        arguments = (session, Collection, CollectionResponse, client.user_id)
        first = await list_changes(*arguments, 0, page_size=2)
        second = await list_changes(*arguments, first.cursor, page_size=2)

    assert (first.has_more, second.has_more) == (True, False)
    assert [item.name for item in first.items + second.items] == ["A", "B", "C"]


async def test_parallel_writes_each_advance_the_cursor(client):
    await asyncio.gather(*[save_record(client, "/collections", name=str(n)) for n in range(20)])

    assert (await get_json(client, "/sync"))["cursor"] == 20
