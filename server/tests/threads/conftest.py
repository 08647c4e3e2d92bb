"""Here `client` reaches the app through uvicorn, so that streams arrive event by event."""

import asyncio
from contextlib import suppress

import httpx2
import pytest

from pincite.jobs import Queue
from pincite.worker import serve_queue
from tests.support.answer_library import CAFFEINE, NAPS, SPINDLES, add_paper
from tests.support.api import sign_in
from tests.support.model_server import ScriptedModel
from tests.support.servers import serve_app


@pytest.fixture(scope="package")
async def shared_server_url(shared_app):
    async with serve_app(shared_app) as url:
        yield url


@pytest.fixture
async def client(app, context, shared_server_url):
    async with httpx2.AsyncClient(base_url=shared_server_url, timeout=60) as client:
        await sign_in(context, client, "ada@example.org")
        yield client


@pytest.fixture
async def worker(context):
    task = asyncio.create_task(serve_queue(context, Queue.ANSWERS, is_periodic=False))
    yield task
    task.cancel()
    with suppress(asyncio.CancelledError):
        await task


@pytest.fixture
async def library(context, client):
    """The ids of three ready papers, by first author."""
    papers = [NAPS, SPINDLES, CAFFEINE]
    return {paper.family_name: await add_paper(context, client, paper) for paper in papers}


@pytest.fixture(scope="package")
async def shared_model():
    model = ScriptedModel()
    async with serve_app(model.app) as url:
        model.url = f"{url}/v1"
        yield model


@pytest.fixture
def model(shared_model):
    shared_model.reset()
    return shared_model


@pytest.fixture
def model_settings(model):
    """A module makes ChatModelEngine answer by returning this from `setting_overrides`."""
    return {"chat_model_url": model.url, "chat_model_name": "test"}
