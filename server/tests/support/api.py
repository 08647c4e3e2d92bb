"""Calls that tests of several domains make."""

import asyncio
from datetime import timedelta
from uuid import uuid4

import httpx2
from sqlalchemy import update

from pincite.accounts.service import find_or_create_user
from pincite.auth.sessions import create_session
from pincite.clock import get_current_time
from pincite.models.user import User
from tests.support.pdfs import build_pdf

WAIT_TIMEOUT_SECONDS = 90


def create_id():
    return str(uuid4())


def format_time(**offset):
    """Returns the current time plus a `timedelta` offset, in ISO 8601."""
    return (get_current_time() + timedelta(**offset)).isoformat()


def create_client(app):
    return httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://test")


async def sign_in(context, client, email):
    async with context.sessions.begin() as session:
        login = await create_session(context, session, await find_or_create_user(session, email))
    client.headers["Authorization"] = f"Bearer {login.token}"
    client.user_id = login.user.id


async def update_user(context, client, **values):
    async with context.sessions.begin() as session:
        await session.execute(update(User).filter_by(id=client.user_id).values(**values))


async def get_json(client, path, **params):
    return (await client.get(path, params=params)).raise_for_status().json()


async def wait_until(get_value):
    """Returns the first truthy result of the coroutine function `get_value`."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            if value := await get_value():
                return value
            await asyncio.sleep(0.02)


async def post_document(client, pdf, file_name="paper.pdf", **fields):
    return await client.post(
        "/documents",
        data={"id": create_id(), "source": "upload"} | fields,
        files={"file": (file_name, pdf, "application/pdf")},
    )


async def upload_document(client, pdf=None, **fields):
    pdf = pdf or build_pdf([f"This paper has the unique identifier {create_id()}."])
    return (await post_document(client, pdf, **fields)).raise_for_status().json()


async def wait_until_processed(client, document_id):
    async def get_processed_document():
        document = await get_json(client, f"/documents/{document_id}")
        return document if document["processing"] in ("ready", "failed") else None

    return await wait_until(get_processed_document)


async def add_document(client, pdf=None, **fields):
    """Uploads a PDF and returns it once indexed. Needs the `workers` fixture."""
    document = await upload_document(client, pdf, **fields)
    return await wait_until_processed(client, document["id"])


async def save_record(client, path, **item):
    """Sends a batch of one edit and returns its result."""
    defaults = {"id": create_id(), "updatedAt": format_time()}
    response = await client.put(path, json={"items": [defaults | item]})
    return response.raise_for_status().json()["results"][0]
