import os
import signal
import subprocess

import pytest

from dev.sample_papers import build_sample_pdf
from tests.deployment.cluster import API_WITH_PURCHASES, wait_for_url
from tests.deployment.consistency import find_violations
from tests.deployment.workload import QUESTION, Workload
from tests.pdf.helpers import build_stream_pdf
from tests.support.answers import (
    create_thread,
    get_balance,
    open_question,
    read_until,
    resume_answer,
)
from tests.support.api import (
    add_document,
    create_id,
    post_document,
    upload_document,
    wait_until_processed,
)

EXPECTED_OUTCOME = {
    "document_statuses": ["ready"] * 3,
    "collection_names": ["Acknowledged"],
    "pack_credits": 500,
    "answer_status": "complete",
    "answer_is_cited": True,
    "answer_repeats_a_claim": False,
}


@pytest.mark.parametrize("server_name", ["api-0", "answers-0", "indexing-0", "redis", "postgres"])
async def test_nothing_is_lost_when_a_server_is_killed(cluster, server_name):
    model_url = cluster.start_model_server(delay_ms=40)
    await cluster.start(API_WITH_PURCHASES)
    await wait_for_url(model_url)
    workload = Workload(cluster)
    await workload.begin()

    cluster.servers[server_name].kill()
    await workload.release()
    cluster.servers[server_name].start()
    await cluster.wait_until_ready()

    assert await workload.finish() == EXPECTED_OUTCOME
    assert await find_violations(cluster) == []


@pytest.fixture
def small_storage_volume(cluster):
    if os.geteuid() != 0:
        pytest.skip("mounting a 1 MB file system requires root")
    directory = cluster.storage_directory
    directory.mkdir()
    subprocess.run(["mount", "-t", "tmpfs", "-o", "size=1m", "tmpfs", directory], check=True)
    yield directory
    subprocess.run(["umount", "--lazy", directory], check=True)


async def test_upload_refused_by_a_full_disk_succeeds_once_there_is_space(
    cluster, small_storage_volume
):
    await cluster.start()
    client = await cluster.sign_in()
    pdf, document_id = build_sample_pdf("nap-recall"), create_id()
    filler_path = small_storage_volume / "filler"
    filler_path.write_bytes(bytes(1024**2 - 8192))

    refusal = await post_document(client, pdf, id=document_id)
    filler_path.unlink()
    await add_document(client, pdf, id=document_id)

    assert (refusal.status_code, refusal.json()["code"]) == (503, "service_unavailable")
    assert await find_violations(cluster) == []


async def test_answer_from_a_stalled_model_is_free_and_can_be_resumed(cluster):
    model_url = cluster.start_model_server(delay_ms=20)
    cluster.environment["CHAT_MODEL_TIMEOUT_SECONDS"] = "4"
    await cluster.start()
    await wait_for_url(model_url)
    client = await cluster.sign_in()
    await add_document(client, build_sample_pdf("nap-recall"))
    model_process = cluster.servers["model"].process

    async with open_question(client, await create_thread(client), QUESTION) as events:
        await read_until(events, "delta")
        model_process.send_signal(signal.SIGSTOP)
        stalled = (await read_until(events, "done"))[-1].data
    balance_after_stall = await get_balance(client)
    model_process.send_signal(signal.SIGCONT)
    resumed = (await resume_answer(client, stalled["id"]))[-1].data

    assert (stalled["errorCode"], balance_after_stall) == ("model_timeout", 100)
    assert resumed["status"] == "complete"
    assert await find_violations(cluster) == []


async def test_pdf_that_exhausts_the_parser_fails_alone(cluster):
    await cluster.start()
    client = await cluster.sign_in()
    oversized_stream_pdf = build_stream_pdf(b"BT /F1 9 Tf (a) Tj ET\n" * 8_000_000)

    oversized = await upload_document(client, oversized_stream_pdf)
    ordinary = await add_document(client, build_sample_pdf("nap-recall"))

    assert (await wait_until_processed(client, oversized["id"]))["failureCode"] == "damaged_pdf"
    assert ordinary["processing"] == "ready"
