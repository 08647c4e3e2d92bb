from datetime import timedelta

import pytest

from pincite.threads import tasks
from pincite.threads.titles import create_title
from tests.support.answers import ask_question, create_thread
from tests.support.api import create_id, get_json

SCOPE = {"documentIds": [], "collectionId": None, "wholeLibrary": True, "web": True}


async def test_repeated_create_returns_existing_thread(client):
    body = {"id": create_id(), "scope": SCOPE}

    first, second = [await client.post("/threads", json=body) for _ in range(2)]

    assert (first.status_code, second.json()) == (201, first.json())


async def test_list_returns_only_changes_since_cursor(client):
    await create_thread(client)
    cursor = (await get_json(client, "/threads"))["cursor"]
    thread_id = await create_thread(client)

    page = await get_json(client, "/threads", since=cursor)

    assert [thread["id"] for thread in page["items"]] == [thread_id]


async def test_list_omits_passage_threads(client):
    await create_thread(client, purpose="passage")

    assert (await get_json(client, "/threads"))["items"] == []


async def test_purge_deletes_only_old_passage_threads(client, context, monkeypatch):
    thread_ids = [await create_thread(client, purpose) for purpose in ("passage", "question")]
    monkeypatch.setattr(tasks, "PASSAGE_THREAD_RETENTION", timedelta(seconds=-1))

    await tasks.purge_passage_threads(context)

    responses = [await client.get(f"/threads/{thread_id}") for thread_id in thread_ids]
    assert [response.status_code for response in responses] == [404, 200]


async def test_changing_scope_keeps_title(client):
    path = f"/threads/{await create_thread(client)}"
    await client.patch(path, json={"title": " Naps "})

    thread = (await client.patch(path, json={"scope": SCOPE})).json()

    assert (thread["title"], thread["scope"]) == ("Naps", SCOPE)


async def test_first_question_sets_title(client, worker):
    thread_id = await create_thread(client)
    await ask_question(client, "do naps help?", thread_id)
    await ask_question(client, "Does coffee?", thread_id)

    assert (await get_json(client, f"/threads/{thread_id}"))["title"] == "Do naps help?"


async def test_messages_are_listed_in_order(client, worker):
    thread_id = await create_thread(client)
    answer = await ask_question(client, "Do naps help?", thread_id)

    items = (await get_json(client, f"/threads/{thread_id}/messages"))["items"]

    assert [item["content"] for item in items] == ["Do naps help?", answer["content"]]


async def test_delete_leaves_tombstone_without_text(client, worker):
    thread_id = await create_thread(client)
    answer = await ask_question(client, "Do naps help?", thread_id)

    await client.delete(f"/threads/{thread_id}")

    [thread] = (await get_json(client, "/threads"))["items"]
    assert (thread["title"], bool(thread["deletedAt"])) == ("", True)
    assert (await client.get(f"/messages/{answer['id']}")).status_code == 404


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/threads"),
        ("GET", "/threads/{threadId}"),
        ("PATCH", "/threads/{threadId}"),
        ("DELETE", "/threads/{threadId}"),
        ("GET", "/threads/{threadId}/messages"),
        ("POST", "/threads/{threadId}/messages"),
        ("GET", "/messages/{id}"),
        ("GET", "/messages/{id}/events"),
        ("POST", "/messages/{id}/stop"),
        ("POST", "/messages/{id}/continue"),
    ],
)
async def test_record_of_another_user_is_not_found(client, other_client, worker, method, path):
    answer = await ask_question(client, "Do naps help?")
    body = {"id": answer["threadId"], "scope": SCOPE, "content": "Do naps help?"}

    response = await other_client.request(method, path.format(**answer), json=body)

    assert response.status_code == 404


@pytest.mark.parametrize("content", ["", " \n", "\0", pytest.param("a" * 4001, id="long")])
async def test_empty_or_oversized_question_is_refused(client, content):
    path = f"/threads/{await create_thread(client)}/messages"

    response = await client.post(path, json={"id": create_id(), "content": content})

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("question", "expected_title"),
    [
        ("Do naps improve recall? Compare the studies.", "Do naps improve recall?"),
        ("Please, can you summarize the nap trial.", "Summarize the nap trial"),
        ("> A quoted selection.\n\nWhat does this mean?", "What does this mean?"),
        ("> Only a selection", "Only a selection"),
        ("mRNA stability", "mRNA stability"),
        ("word " * 30, "Word" + " word" * 11 + "…"),
    ],
)
def test_create_title(question, expected_title):
    assert create_title(question) == expected_title
