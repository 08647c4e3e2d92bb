import pytest

from pincite.accounts.grants import grant_allowance
from pincite.errors import NotFoundError
from tests.support.api import get_json


async def test_granted_credits_are_recorded_in_the_ledger(context, client):
    await grant_allowance(context.sessions, "Ada@example.org", credit_count=50, pro_month_count=0)

    latest_entry = (await get_json(client, "/account/credit-entries"))["items"][0]
    assert (latest_entry["reason"], latest_entry["packDelta"]) == ("grant", 50)


async def test_granted_months_upgrade_the_plan(context, client):
    await grant_allowance(context.sessions, "ada@example.org", credit_count=0, pro_month_count=3)

    assert (await get_json(client, "/account"))["plan"] == "pro"


async def test_grant_to_an_unknown_address_fails(context):
    with pytest.raises(NotFoundError):
        await grant_allowance(context.sessions, "x@example.org", credit_count=1, pro_month_count=0)
