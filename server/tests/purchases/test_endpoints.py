import asyncio
from dataclasses import replace

from tests.support.api import get_json, update_user


async def post_purchase(client, product_id="credits_500", transaction_id="dev-1"):
    body = {"productId": product_id, "storeTransactionId": transaction_id}
    return await client.post("/purchases", json=body)


async def test_pack_adds_its_credits(client):
    assert (await post_purchase(client)).json()["creditsBalance"] == 600


async def test_fifty_parallel_replays_credit_once_and_match_the_ledger(client):
    await asyncio.gather(*[post_purchase(client) for _ in range(50)])

    entries = (await get_json(client, "/account/credit-entries"))["items"]
    ledger_total = sum(entry["monthlyDelta"] + entry["packDelta"] for entry in entries)
    assert (await get_json(client, "/account"))["creditsBalance"] == ledger_total == 600


async def test_transaction_is_credited_to_one_account(client, other_client):
    await post_purchase(client)

    assert (await post_purchase(other_client)).json()["code"] == "purchase_already_used"


async def test_unconfirmed_transaction_is_refused(client):
    response = await post_purchase(client, transaction_id="unknown")

    assert (response.status_code, response.json()["code"]) == (422, "purchase_invalid")


async def test_server_without_a_verifier_refuses_every_purchase(app, context, client):
    app.state.context = replace(context, services=replace(context.services, purchase_verifier=None))

    assert (await post_purchase(client)).json()["code"] == "purchases_unavailable"


async def test_subscription_upgrades_the_allowances(client):
    account = (await post_purchase(client, "pro_monthly")).json()

    assert (account["plan"], account["monthlyCredits"]) == ("pro", 2000)
    assert account["storageLimitBytes"] == 20 * 1024**3


async def test_renewal_does_not_refill_credits_before_the_reset(context, client):
    await post_purchase(client, "pro_monthly")
    await update_user(context, client, monthly_credits=5)

    assert (await post_purchase(client, "pro_monthly", "dev-2")).json()["monthlyCredits"] == 5
