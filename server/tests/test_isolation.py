"""Driven by `openapi.json`, so that a new route is covered without a change here."""

from uuid import uuid4

import pytest

from tests.support.accounts import TOPIC, dump_tables, fill_account
from tests.support.api import create_id, wait_until
from tests.support.openapi import build_value, list_operations
from tests.support.pdfs import build_pdf

PUBLIC_OPERATION_NAMES = {
    "check_liveness",
    "check_readiness",
    "create_nonce",
    "list_providers",
    "redirect_apple_callback",
    "send_code",
    "sign_in_with_id_token",
    "verify_code",
}
PRIVATE_OPERATIONS = [op for op in list_operations() if op.name not in PUBLIC_OPERATION_NAMES]
SECRET_MARKER = "xylophone"
FILES_BY_OPERATION = {"import_library": b"@book{key, title = {An imported book}}"}


async def send_request(client, operation, path_ids, choose_id):
    path = operation.path.format_map(path_ids)
    if operation.body_schema is None:
        return await client.request(operation.method, path)
    text = "https://example.org/articles/afternoon-naps" if operation.name == "add_link" else TOPIC
    body = build_value(operation.body_schema, choose_id, text)
    if operation.media_type == "application/json":
        return await client.request(operation.method, path, json=body)
    del body["file"]
    file = FILES_BY_OPERATION.get(operation.name) or build_pdf([create_id()])
    return await client.request(operation.method, path, data=body, files={"file": file})


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=lambda operation: operation.name)
async def test_route_needs_a_session(anonymous_client, operation):
    path_ids = {name: uuid4() for name in operation.path_parameters}

    response = await send_request(anonymous_client, operation, path_ids, lambda _: create_id())

    assert response.status_code == 401


@pytest.fixture
async def foreign_ids(context, other_client, workers):
    ids = await fill_account(other_client, SECRET_MARKER)

    async def is_idle():
        documents = (await dump_tables(context))["documents"]
        return all('"pending_step":null' in row for row in documents)

    await wait_until(is_idle)
    return ids


async def list_secret_rows(context):
    tables = await dump_tables(context)
    return [row for rows in tables.values() for row in rows if SECRET_MARKER in row.lower()]


async def test_id_of_another_user_in_a_path_is_not_found(client, foreign_ids):
    statuses = {
        operation.name: (
            await send_request(client, operation, foreign_ids, lambda _: create_id())
        ).status_code
        for operation in PRIVATE_OPERATIONS
        if operation.path_parameters
    }

    assert statuses == dict.fromkeys(statuses, 404)


async def test_id_of_another_user_in_a_body_reads_and_changes_nothing(context, client, foreign_ids):
    own_ids = await fill_account(client, "trombone")
    rows_before = await list_secret_rows(context)
    responses = []

    for foreign_id in foreign_ids.values():
        id_choosers = [
            # As the client-chosen id of a record that is otherwise valid.
            lambda name, id_=foreign_id: id_ if name == "id" else own_ids["document_id"],
            # As every reference: a document, a collection, a scope, a citation or a reply.
            lambda name, id_=foreign_id: create_id() if name == "id" else id_,
        ]
        for operation in filter(lambda op: op.body_schema, PRIVATE_OPERATIONS):
            for choose_id in id_choosers:
                responses.append(await send_request(client, operation, own_ids, choose_id))

    assert [r.url.path for r in responses if SECRET_MARKER in r.text.lower()] == []
    assert [r.url.path for r in responses if r.status_code == 500] == []
    assert await list_secret_rows(context) == rows_before
