import asyncio

import pytest

from pincite.models.document import ProcessingStatus
from tests.support.answer_library import CAFFEINE, add_paper
from tests.support.answers import (
    ask_question,
    assemble_text,
    create_thread,
    get_balance,
    open_question,
    open_stream,
    read_all,
    sum_ledger,
)
from tests.support.api import create_id, get_json, update_user

pytestmark = pytest.mark.usefixtures("worker", "library")

QUESTION = "How many word pairs did participants who napped recall?"


@pytest.fixture(params=["extractive", "model"])
def setting_overrides(request, model_settings):
    return model_settings if request.param == "model" else {}


@pytest.fixture
async def events(client, worker, library):
    return await read_all(open_question(client, await create_thread(client), QUESTION))


async def test_stream_runs_from_progress_to_done(events):
    first, last = events[0], events[-1]

    assert (first.name, last.name, last.data["status"]) == ("progress", "done", "complete")
    assert first.data["messageId"] == last.data["id"]


async def test_deltas_add_up_to_content(events):
    deltas = [event.data["text"] for event in events if event.name == "delta"]

    assert "".join(deltas) == events[-1].data["content"]


async def test_citation_precedes_its_marker(events):
    index = next(index for index, event in enumerate(events) if event.name == "citation")

    assert "[^1]" not in assemble_text(events[:index])
    assert "[^1]" in assemble_text(events[index:])


async def test_citation_locates_the_evidence(events, library):
    citation = events[-1].data["citations"][0]

    assert (citation["documentId"], citation["page"]) == (library["Okafor"], 2)
    assert "21% more word pairs" in citation["quote"]


async def test_cut_after_any_event_gives_same_text_and_charge(client, events):
    expected = events[-1].data
    for cut_index in range(1, len(events)):
        async with open_question(client, await create_thread(client), QUESTION) as stream:
            received = [await anext(stream) for _ in range(cut_index)]
        path = f"/messages/{received[0].data['messageId']}/continue"

        received += await read_all(open_stream(client, "POST", path, received[-1].id))

        assert assemble_text(received) == received[-1].data["content"] == expected["content"]
        assert "snapshot" not in [event.name for event in received]
    assert await get_balance(client) == 100 - len(events) * expected["creditsUsed"]


@pytest.mark.parametrize("last_event_id", [None, "nonsense", "7-1", "1-999"])
async def test_unknown_position_gets_snapshot(client, events, last_event_id):
    path = f"/messages/{events[-1].data['id']}/events"

    replayed = await read_all(open_stream(client, "GET", path, last_event_id))

    assert [event.name for event in replayed] == ["progress", "snapshot", "done"]


async def test_repeated_post_attaches_to_existing_answer(client):
    thread_id, question_id = await create_thread(client), create_id()

    first, second = await asyncio.gather(
        *(ask_question(client, QUESTION, thread_id, id=question_id) for _ in range(2))
    )

    assert first == second
    assert await get_balance(client) == 100 - first["creditsUsed"]


async def test_question_without_credits_stores_nothing(client, context):
    await update_user(context, client, monthly_credits=0)
    path = f"/threads/{await create_thread(client)}/messages"

    response = await client.post(path, json={"id": create_id(), "content": QUESTION})

    assert (response.status_code, response.json()["code"]) == (402, "out_of_credits")
    assert (await get_json(client, path))["items"] == []


async def test_parallel_questions_leave_balance_equal_to_ledger(client, context):
    answers = await asyncio.gather(*(ask_question(client, QUESTION) for _ in range(50)))

    expected_balance = 100 - sum(answer["creditsUsed"] for answer in answers)
    assert {answer["status"] for answer in answers} == {"complete"}
    assert await get_balance(client) == await sum_ledger(context, client) == expected_balance


async def test_parallel_questions_do_not_overdraw(client, context):
    await update_user(context, client, monthly_credits=3)
    path = f"/threads/{await create_thread(client)}/messages"

    responses = await asyncio.gather(
        *(client.post(path, json={"id": create_id(), "content": QUESTION}) for _ in range(10))
    )

    assert sorted(response.status_code for response in responses) == [200] * 3 + [402] * 7


async def test_search_summary_counts_papers_that_are_not_ready(client, context):
    await add_paper(context, client, CAFFEINE, ProcessingStatus.INDEXING)
    await add_paper(context, client, CAFFEINE, ProcessingStatus.FAILED)

    search = (await ask_question(client, QUESTION))["search"]

    names = ("documentCount", "pendingDocumentCount", "failedDocumentCount")
    assert [search[name] for name in names] == [3, 1, 1]


async def test_paper_outside_scope_is_not_cited(client, library):
    thread_id = await create_thread(client, documentIds=[library["Tanaka"]])

    answer = await ask_question(client, QUESTION, thread_id)

    assert library["Okafor"] not in [citation["documentId"] for citation in answer["citations"]]
