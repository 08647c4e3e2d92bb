import pytest

from pincite.accounts.deletion import erase_deleted_accounts
from tests.support.accounts import dump_tables, fill_account
from tests.support.api import get_json, sign_in, upload_document
from tests.support.servers import run_workers
from tests.support.storage import list_stored_keys


@pytest.fixture
async def erased_user_id(context, client):
    async with run_workers(context):
        await fill_account(client, "trombone")
    await client.delete("/account")
    await erase_deleted_accounts(context)
    return client.user_id


async def test_deletion_ends_the_session_at_once(client):
    await client.delete("/account")

    assert (await client.get("/account")).status_code == 401


async def test_address_starts_a_new_account_before_the_erasure(context, client):
    await upload_document(client)
    await client.delete("/account")

    await sign_in(context, client, "ada@example.org")

    assert (await get_json(client, "/documents"))["items"] == []


@pytest.mark.usefixtures("erased_user_id")
async def test_erasure_leaves_no_row_in_any_table(context):
    assert {name: rows for name, rows in (await dump_tables(context)).items() if rows} == {}


@pytest.mark.usefixtures("erased_user_id")
async def test_erasure_leaves_no_file(context):
    assert await list_stored_keys(context) == []


async def test_erasure_leaves_no_redis_key(context, erased_user_id):
    assert await context.redis.keys(f"*{erased_user_id}*") == []


async def test_erasure_spares_other_accounts(context, client, other_client):
    document = await upload_document(other_client)

    await client.delete("/account")
    await erase_deleted_accounts(context)

    assert (await other_client.get(f"/documents/{document['id']}/file")).status_code == 200
