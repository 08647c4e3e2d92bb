"""Stop, Resume and recovery, with a model that stalls after its first sentence."""

import asyncio
from datetime import timedelta

import pytest

from pincite.models.message import Message
from pincite.threads import tasks
from pincite.threads.runs import MAX_RESTART_COUNT
from tests.support.answers import (
    assemble_text,
    create_thread,
    delete_event_logs,
    get_balance,
    open_question,
    read_until,
    resume_answer,
    stop_answer,
)
from tests.support.api import get_json, update_user, wait_until
from tests.support.model_server import script_reply, script_stall

pytestmark = pytest.mark.usefixtures("library")

QUESTION = "How many students enrolled, and how many word pairs were recalled?"
FIRST_REPLY = "Recall rose by 21% {word pairs}. "
SECOND_REPLY = "It had 84 students {84 students}. Naps helped {word pairs}."
FIRST_TEXT = "Recall rose by 21% [^1]. "
FULL_TEXT = f"{FIRST_TEXT}It had 84 students [^2]. Naps helped [^1]."


@pytest.fixture
def setting_overrides(model_settings):
    return model_settings


@pytest.fixture
def frequent_checkpoints(monkeypatch):
    monkeypatch.setattr(tasks, "CHECKPOINT_INTERVAL_SECONDS", 0.05)


@pytest.fixture
async def stalled_answer(client, worker, library, model):
    """An open stream that has delivered FIRST_TEXT: (message id, received events, the rest)."""
    model.replies.append(script_stall(f"{FIRST_REPLY}It had"))
    async with open_question(client, await create_thread(client), QUESTION) as events:
        received = await read_until(events, "delta")
        yield received[0].data["messageId"], received, events


@pytest.fixture
def recover_answers(context, monkeypatch):
    monkeypatch.setattr(tasks, "HEARTBEAT_TIMEOUT", timedelta(seconds=-1))
    return lambda: tasks.recover_answers(context)


async def test_stop_keeps_streamed_text(client, stalled_answer):
    message = await stop_answer(client, stalled_answer[0])

    assert (message["status"], message["content"]) == ("stopped", FIRST_TEXT)


async def test_stop_ends_open_stream(client, stalled_answer):
    message_id, _, events = stalled_answer

    message = await stop_answer(client, message_id)

    assert [(event.name, event.data) async for event in events] == [("done", message)]


async def test_stop_ends_model_call(client, stalled_answer, model):
    await stop_answer(client, stalled_answer[0])

    assert await asyncio.wait_for(model.disconnected.wait(), 30)


async def test_deleting_thread_ends_model_call(client, stalled_answer, model):
    thread_id = (await get_json(client, f"/messages/{stalled_answer[0]}"))["threadId"]

    await client.delete(f"/threads/{thread_id}")

    assert await asyncio.wait_for(model.disconnected.wait(), 30)


async def test_stop_before_any_worker_claims_the_run(client):
    async with open_question(client, await create_thread(client), QUESTION) as events:
        message = await stop_answer(client, (await anext(events)).data["messageId"])

    assert (message["status"], message["content"]) == ("stopped", "")


@pytest.mark.parametrize("reply", [SECOND_REPLY, FIRST_REPLY + SECOND_REPLY])
async def test_resume_appends_without_repeating_or_renumbering(
    client, stalled_answer, model, reply
):
    message_id, received, _ = stalled_answer
    await stop_answer(client, message_id)
    model.replies.append(script_reply(reply))

    events = await resume_answer(client, message_id, received[-1].id)

    assert assemble_text(received + events) == events[-1].data["content"] == FULL_TEXT
    assert [citation["n"] for citation in events[-1].data["citations"]] == [1, 2]


async def test_resume_does_not_charge_prompt_again(client, stalled_answer, model):
    await stop_answer(client, stalled_answer[0])
    model.replies.append(script_reply(SECOND_REPLY, prompt_tokens=4000, completion_tokens=1000))

    message = (await resume_answer(client, stalled_answer[0]))[-1].data

    assert (message["creditsUsed"], await get_balance(client)) == (2, 98)


async def test_paid_answer_resumes_without_credits(client, context, stalled_answer):
    await stop_answer(client, stalled_answer[0])
    await update_user(context, client, monthly_credits=0)

    assert (await resume_answer(client, stalled_answer[0]))[-1].data["status"] == "complete"


async def test_parallel_resumes_start_one_run(client, stalled_answer, model):
    await stop_answer(client, stalled_answer[0])
    model.replies.append(script_reply(SECOND_REPLY))

    streams = await asyncio.gather(*(resume_answer(client, stalled_answer[0]) for _ in range(3)))

    assert [assemble_text(events) for events in streams] == [FULL_TEXT] * 3
    assert len(model.requests) == 2


async def test_running_answer_is_checkpointed(client, frequent_checkpoints, stalled_answer):
    async def get_content():
        return (await get_json(client, f"/messages/{stalled_answer[0]}"))["content"]

    assert await wait_until(get_content) == FIRST_TEXT


async def test_rerun_job_does_not_claim_run_twice(context, stalled_answer, model):
    await tasks.generate_answer(context, stalled_answer[0], 1)

    assert len(model.requests) == 1


async def test_recovery_leaves_live_run_alone(context, stalled_answer):
    await tasks.recover_answers(context)

    async with context.sessions() as session:
        assert (await session.get_one(Message, stalled_answer[0])).generation == 1


async def test_lost_run_continues_on_open_stream(stalled_answer, model, recover_answers):
    _, received, events = stalled_answer
    model.replies.append(script_reply(SECOND_REPLY))

    await recover_answers()

    received += [event async for event in events]
    assert assemble_text(received) == received[-1].data["content"] == FULL_TEXT


async def test_answer_survives_loss_of_redis_data(
    client, context, stalled_answer, model, recover_answers
):
    _, received, events = stalled_answer
    model.replies.append(script_reply(FIRST_REPLY + SECOND_REPLY))

    await delete_event_logs(context, client)
    await recover_answers()

    received += [event async for event in events]
    assert assemble_text(received) == received[-1].data["content"] == FULL_TEXT


async def test_answer_that_is_lost_repeatedly_fails_free(client, recover_answers):
    async with open_question(client, await create_thread(client), QUESTION) as events:
        for _ in range(MAX_RESTART_COUNT + 1):
            await recover_answers()
        message = (await read_until(events, "done"))[-1].data

    assert (message["status"], message["errorCode"]) == ("error", "answer_failed")
    assert await get_balance(client) == 100
