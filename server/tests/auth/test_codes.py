from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from pincite.models.auth import SignInCode

EMAIL = "ada@example.org"


@pytest.fixture
def setting_overrides():
    return {"rate_limit_multiplier": 1}


@pytest.fixture
async def code(anonymous_client, services):
    await anonymous_client.post("/auth/code", json={"email": EMAIL})
    return services.mailer.codes_by_email[EMAIL]


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def test_correct_code_returns_a_working_token(anonymous_client, code):
    token = (await verify_code(anonymous_client, code)).json()["token"]

    response = await anonymous_client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


async def test_address_matches_whatever_its_case_and_spaces(anonymous_client, code):
    response = await verify_code(anonymous_client, code, email="  Ada@Example.ORG ")

    assert response.json()["user"]["email"] == EMAIL


async def test_second_sign_in_opens_the_same_account(anonymous_client, client, code):
    response = await verify_code(anonymous_client, code)

    assert response.json()["user"]["id"] == str(client.user_id)


async def test_wrong_code_is_unauthorized(anonymous_client, code):
    response = await verify_code(anonymous_client, "wrong")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


async def test_code_is_single_use(anonymous_client, code):
    await verify_code(anonymous_client, code)

    assert (await verify_code(anonymous_client, code)).status_code == 401


async def test_code_locks_after_five_wrong_attempts(anonymous_client, code):
    for _ in range(5):
        await verify_code(anonymous_client, "wrong")

    assert (await verify_code(anonymous_client, code)).json()["code"] == "code_locked"


async def test_code_expires_after_ten_minutes(anonymous_client, context, code):
    async with context.sessions.begin() as session:
        await session.execute(
            update(SignInCode).values(expires_at=SignInCode.expires_at - timedelta(minutes=10))
        )

    assert (await verify_code(anonymous_client, code)).json()["code"] == "code_expired"


async def test_code_is_stored_as_a_hash(context, code):
    async with context.sessions() as session:
        stored_length = await session.scalar(select(func.length(SignInCode.code_hash)))

    assert stored_length == 64


async def test_sending_is_limited_per_address(anonymous_client):
    responses = [await anonymous_client.post("/auth/code", json={"email": EMAIL}) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


async def test_sending_is_limited_per_ip_address(anonymous_client, monkeypatch):
    monkeypatch.setattr("pincite.auth.codes.IP_SEND_LIMIT", "2/hour")

    responses = [
        await anonymous_client.post("/auth/code", json={"email": f"user{index}@example.org"})
        for index in range(3)
    ]

    assert [response.status_code for response in responses] == [204, 204, 429]


async def test_address_with_a_line_break_is_refused(anonymous_client):
    body = {"email": "ada@example.org\r\nBcc: ben@example.org"}

    assert (await anonymous_client.post("/auth/code", json=body)).status_code == 422
