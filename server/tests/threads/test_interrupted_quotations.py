"""Interruptions of the built-in engine, which is held after a chosen number of parts."""

import asyncio
from dataclasses import replace

import pytest

from pincite.generation.extractive.engine import ExtractiveEngine
from pincite.threads.services import AnswerServices
from tests.support.answers import (
    ask_question,
    assemble_text,
    create_thread,
    delete_event_logs,
    open_question,
    resume_answer,
    stop_answer,
)

QUESTION = "How many word pairs did participants who napped recall?"


class PausingEngine:
    def __init__(self):
        self.pause_index = None
        self.part_count = 0
        self.paused, self.released = asyncio.Event(), asyncio.Event()

    async def generate_answer(self, request, retriever):
        parts = [part async for part in ExtractiveEngine().generate_answer(request, retriever)]
        self.part_count = len(parts)
        for index, part in enumerate(parts):
            if index == self.pause_index:
                self.pause_index = None
                self.paused.set()
                await self.released.wait()
            yield part


@pytest.fixture
def engine():
    return PausingEngine()


@pytest.fixture
def services(services, engine):
    return replace(services, answers=AnswerServices(engine, "extractive"))


@pytest.fixture
async def expected_answer(client, worker, library):
    return await ask_question(client, QUESTION)


def get_outcome(message):
    return [message[name] for name in ("status", "content", "citations", "creditsUsed")]


@pytest.mark.parametrize("progress", [0, 0.5, 1])
async def test_stop_and_resume_give_same_answer_and_charge(
    client, engine, expected_answer, progress
):
    engine.pause_index = round(progress * (engine.part_count - 1))
    async with open_question(client, await create_thread(client), QUESTION) as events:
        await engine.paused.wait()
        stopped = await stop_answer(client, (await anext(events)).data["messageId"])

    resumed_events = await resume_answer(client, stopped["id"])

    assert get_outcome(resumed_events[-1].data) == get_outcome(expected_answer)


async def test_worker_restarts_run_when_redis_loses_its_log(
    client, context, engine, expected_answer
):
    engine.pause_index = engine.part_count // 2
    async with open_question(client, await create_thread(client), QUESTION) as events:
        await engine.paused.wait()

        await delete_event_logs(context, client)
        engine.released.set()

        received = [event async for event in events]
    assert assemble_text(received) == expected_answer["content"]
    assert get_outcome(received[-1].data) == get_outcome(expected_answer)
