"""Asking questions and reading their event streams."""

import json
from contextlib import asynccontextmanager
from typing import NamedTuple

from sqlalchemy import func, select

from pincite.models.credit_entry import CreditEntry
from tests.support.api import create_id, get_json


class Event(NamedTuple):
    id: str
    name: str
    data: dict


async def create_thread(client, purpose="question", **scope):
    scope = {"documentIds": [], "wholeLibrary": not scope.get("documentIds"), "web": False} | scope
    body = {"id": create_id(), "scope": scope, "purpose": purpose}
    return (await client.post("/threads", json=body)).raise_for_status().json()["id"]


async def parse_events(response):
    fields = {}
    async for line in response.aiter_lines():
        if line:
            name, _, value = line.partition(": ")
            fields[name] = value
        elif "event" in fields:
            yield Event(fields["id"], fields["event"], json.loads(fields["data"]))
            fields = {}


@asynccontextmanager
async def open_stream(client, method, path, last_event_id=None, **options):
    """Yields the stream's events. Leaving the block cuts the connection."""
    headers = {"Last-Event-ID": last_event_id} if last_event_id else {}
    async with client.stream(method, path, headers=headers, **options) as response:
        yield parse_events(response.raise_for_status())


def open_question(client, thread_id, content, **fields):
    body = {"id": create_id(), "content": content} | fields
    return open_stream(client, "POST", f"/threads/{thread_id}/messages", json=body)


async def read_all(stream):
    async with stream as events:
        return [event async for event in events]


async def read_until(events, name):
    """Returns the events up to and including the first one called `name`."""
    received = [await anext(events)]
    while received[-1].name != name:
        received.append(await anext(events))
    return received


async def ask_question(client, content, thread_id=None, **fields):
    """Returns the final message."""
    thread_id = thread_id or await create_thread(client)
    return (await read_all(open_question(client, thread_id, content, **fields)))[-1].data


async def stop_answer(client, message_id):
    return (await client.post(f"/messages/{message_id}/stop")).raise_for_status().json()


async def resume_answer(client, message_id, last_event_id=None):
    path = f"/messages/{message_id}/continue"
    return await read_all(open_stream(client, "POST", path, last_event_id))


def assemble_text(events):
    """Returns the text that a client shows after `events`, not counting `done`."""
    text = ""
    for event in events:
        if event.name == "snapshot":
            text = event.data["content"]
        elif event.name == "delta":
            text += event.data["text"]
    return text


async def get_balance(client):
    return (await get_json(client, "/account"))["creditsBalance"]


async def sum_ledger(context, client):
    total = func.sum(CreditEntry.monthly_delta + CreditEntry.pack_delta)
    async with context.sessions() as session:
        return await session.scalar(select(total).where(CreditEntry.user_id == client.user_id))


async def delete_event_logs(context, client):
    await context.redis.delete(
        *await context.redis.keys(context.build_user_key(client.user_id, "answer", "*"))
    )
