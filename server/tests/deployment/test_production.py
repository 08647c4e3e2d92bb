import asyncio
import json

import pytest

from dev.sample_papers import build_sample_pdf
from tests.support.answers import (
    ask_question,
    create_thread,
    open_question,
    open_stream,
    read_until,
)
from tests.support.api import add_document, create_id, get_json

QUESTION = "How many participants took part in the trial?"


@pytest.fixture(scope="module")
async def client(production_cluster):
    client = await production_cluster.sign_in()
    await add_document(client, build_sample_pdf("nap-recall"))
    return client


async def test_signed_in_user_gets_a_cited_answer_from_an_upload(client):
    assert (await ask_question(client, QUESTION))["citations"]


async def test_dev_routes_do_not_exist(client):
    assert (await client.get("/dev/mailbox?email=ada@example.org")).status_code == 404


async def test_dev_transaction_is_refused(client):
    body = {"productId": "credits_500", "storeTransactionId": "dev-1"}

    assert (await client.post("/purchases", json=body)).json()["code"] == "purchases_unavailable"


async def test_grant_command_adds_credits(production_cluster, client):
    await production_cluster.run_command("grant", "ada@example.org", "--credits", "40")

    assert (await get_json(client, "/account"))["packCredits"] == 40


async def test_second_api_process_continues_an_answer_of_the_first(production_cluster, client):
    second_client = production_cluster.create_client(1, headers=client.headers)
    async with open_question(client, await create_thread(client), QUESTION) as events:
        [progress] = await read_until(events, "progress")

    path = f"/messages/{progress.data['messageId']}/events"
    async with open_stream(second_client, "GET", path, progress.id) as events:
        done = (await read_until(events, "done"))[-1]

    assert done.data["status"] == "complete"


async def test_every_worker_takes_a_share_of_the_load(production_cluster):
    client = await production_cluster.sign_in(f"{create_id()}@example.org")

    await asyncio.gather(*[add_document(client) for _ in range(20)])
    for _ in range(30):
        await ask_question(client, "What is the unique identifier?")

    names = ["answers-0", "answers-1", "indexing-0", "indexing-1"]
    logs = {name: production_cluster.servers[name].read_log() for name in names}
    assert [name for name, log in logs.items() if "job_finished" in log] == names


async def test_logs_are_json_without_user_data(production_cluster, client):
    await ask_question(client, QUESTION)
    token = client.headers["Authorization"].removeprefix("Bearer ")

    names = [name for name in production_cluster.servers if name not in ("postgres", "redis")]
    log = "".join(production_cluster.servers[name].read_log() for name in names)

    assert all("event" in json.loads(line) for line in log.splitlines())
    assert [text for text in (token, "ada@", "participants", "word pairs") if text in log] == []


async def test_start_without_a_session_secret_names_the_variable(cluster):
    del cluster.environment["SESSION_SECRET"]

    cluster.start_python("api", "-m", "pincite", "api")

    assert await asyncio.to_thread(cluster.servers["api"].process.wait) == 1
    assert cluster.servers["api"].read_log() == "SESSION_SECRET: Field required\n"


async def test_worker_exits_cleanly_on_sigterm(cluster):
    await cluster.start()
    process = cluster.servers["indexing-0"].process

    process.terminate()

    assert await asyncio.to_thread(process.wait, 30) == 0
