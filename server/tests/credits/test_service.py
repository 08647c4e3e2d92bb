from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from pincite.clock import get_current_time
from pincite.credits.service import (
    calculate_credit_cost,
    calculate_next_reset,
    lock_account,
    refund_credits,
    spend_credits,
)
from tests.support.api import get_json, update_user


def parse_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=UTC)


async def get_balances(client):
    account = await get_json(client, "/account")
    return account["monthlyCredits"], account["packCredits"]


async def charge_message(context, client, credit_count):
    message_id = uuid4()
    async with context.sessions.begin() as session:
        user = await lock_account(session, client.user_id)
        spend_credits(session, user, credit_count, message_id)
    return message_id


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("2026-01-31T12:00", "2026-02-28T12:00"),
        ("2026-02-28T12:00", "2026-03-31T12:00"),
        ("2026-03-30T12:00", "2026-03-31T12:00"),
        ("2027-06-10T00:00", "2027-06-30T12:00"),
    ],
)
def test_cycle_that_starts_on_the_31st_resets_at_each_month_end(now, expected):
    cycle_started_at = parse_time("2026-01-31T12:00")

    assert calculate_next_reset(cycle_started_at, parse_time(now)) == parse_time(expected)


@pytest.mark.parametrize(("token_count", "expected"), [(0, 1), (1000, 1), (1001, 2)])
def test_cost_is_one_credit_per_started_thousand_tokens(token_count, expected):
    assert calculate_credit_cost(token_count) == expected


async def test_new_account_has_the_free_allowance(client):
    assert await get_balances(client) == (100, 0)


async def test_reset_after_months_away_grants_one_allowance_and_keeps_packs(context, client):
    reset_at = get_current_time() - timedelta(days=100)
    await update_user(context, client, monthly_credits=3, pack_credits=7, credits_reset_at=reset_at)

    assert await get_balances(client) == (100, 7)


async def test_pack_credits_are_spent_last(context, client):
    await update_user(context, client, monthly_credits=2, pack_credits=10)

    await charge_message(context, client, 3)

    assert await get_balances(client) == (0, 9)


async def test_balance_stops_at_zero(context, client):
    await charge_message(context, client, 500)

    assert await get_balances(client) == (0, 0)


async def test_refund_returns_credits_to_their_balances(context, client):
    await update_user(context, client, monthly_credits=2, pack_credits=10)
    message_id = await charge_message(context, client, 3)

    async with context.sessions.begin() as session:
        await refund_credits(session, await lock_account(session, client.user_id), message_id)

    assert await get_balances(client) == (2, 10)


async def test_expired_pro_plan_falls_back_to_free(context, client):
    await update_user(
        context, client, plan="pro", monthly_credits=1500, plan_expires_at=get_current_time()
    )

    account = await get_json(client, "/account")

    assert (account["plan"], account["monthlyCredits"]) == ("free", 100)
