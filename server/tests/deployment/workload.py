"""An upload, an indexing step, an answer and a purchase, all held in mid-flight."""

import asyncio
from contextlib import suppress

import httpx2
import psycopg

from dev.sample_papers import build_sample_pdf
from tests.support.answers import create_thread, open_question, open_stream, read_until
from tests.support.api import (
    add_document,
    create_id,
    get_json,
    post_document,
    save_record,
    upload_document,
    wait_until,
    wait_until_processed,
)

QUESTION = "How many word pairs did participants who napped recall?"
BLOCKED_QUERY_COUNT = "SELECT count(*) FROM pg_locks WHERE NOT granted"


async def retry_until_success(send_request):
    """Repeats a request after a network error or a 5xx reply, as the app does."""

    async def try_request():
        with suppress(httpx2.TransportError):
            response = await send_request()
            if not response.is_server_error:
                return response.raise_for_status()
        await asyncio.sleep(0.5)
        return None

    return (await wait_until(try_request)).json()


class Workload:
    def __init__(self, cluster):
        self.cluster = cluster
        self.upload_id = create_id()
        self.fault_happened = asyncio.Event()

    async def begin(self):
        self.reader = await self.cluster.sign_in("reader@example.org")
        self.buyer = await self.cluster.sign_in("buyer@example.org")
        await add_document(self.reader, build_sample_pdf("nap-recall"))
        await save_record(self.reader, "/collections", name="Acknowledged")

        # Table locks stop the indexing step and the purchase inside their transactions.
        self.lock_connection = await psycopg.AsyncConnection.connect(self.cluster.database_url)
        await self.lock_connection.execute("LOCK TABLE chunks, purchases IN SHARE MODE")
        self.indexing_id = (await upload_document(self.reader))["id"]
        self.interrupted_requests = asyncio.gather(
            self.post_purchase(), self.post_upload_in_two_halves(), return_exceptions=True
        )
        await wait_until(self.are_both_transactions_blocked)

        async with open_question(self.reader, await create_thread(self.reader), QUESTION) as events:
            self.first_events = await read_until(events, "delta")

    async def are_both_transactions_blocked(self):
        return await self.cluster.query_value(BLOCKED_QUERY_COUNT) >= 2

    async def post_purchase(self):
        body = {"productId": "credits_500", "storeTransactionId": "dev-1"}
        return await self.buyer.post("/purchases", json=body)

    async def post_upload_in_two_halves(self):
        request = self.reader.build_request(
            "POST",
            "/documents",
            data={"id": self.upload_id, "source": "upload"},
            files={"file": build_sample_pdf("spindle-motor")},
        )
        body = request.read()

        async def stream_body():
            yield body[: len(body) // 2]
            await self.fault_happened.wait()
            yield body[len(body) // 2 :]

        return await self.reader.post("/documents", content=stream_body(), headers=request.headers)

    async def release(self):
        self.fault_happened.set()
        await self.lock_connection.close()
        await self.interrupted_requests

    async def finish(self):
        """Retries what the app would retry, and returns what the users end up with."""
        account = await retry_until_success(self.post_purchase)
        pdf = build_sample_pdf("spindle-motor")
        await retry_until_success(lambda: post_document(self.reader, pdf, id=self.upload_id))
        path = f"/messages/{self.first_events[0].data['messageId']}/events"
        async with open_stream(self.reader, "GET", path, self.first_events[-1].id) as events:
            answer = (await asyncio.wait_for(read_until(events, "done"), 90))[-1].data
        for document_id in (self.indexing_id, self.upload_id):
            await wait_until_processed(self.reader, document_id)

        documents = (await get_json(self.reader, "/documents"))["items"]
        collections = (await get_json(self.reader, "/collections"))["items"]
        claims = answer["content"].split("\n\n")
        return {
            "document_statuses": [document["processing"] for document in documents],
            "collection_names": [collection["name"] for collection in collections],
            "pack_credits": account["packCredits"],
            "answer_status": answer["status"],
            "answer_is_cited": bool(answer["citations"]),
            "answer_repeats_a_claim": len(claims) != len(set(claims)),
        }
