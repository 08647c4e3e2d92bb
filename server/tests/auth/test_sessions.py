import jwt

from tests.support.api import sign_in


async def test_sign_out_revokes_the_token(client):
    await client.post("/auth/sign-out")

    assert (await client.get("/account")).status_code == 401


async def test_sign_out_keeps_other_devices_signed_in(context, client, anonymous_client):
    await sign_in(context, anonymous_client, "ada@example.org")

    await client.post("/auth/sign-out")

    assert (await anonymous_client.get("/account")).status_code == 200


async def test_token_signed_with_another_secret_is_unauthorized(client):
    token = client.headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    another_key = jwt.Key.load("another-secret" * 4, "HS256")
    client.headers["Authorization"] = f"Bearer {jwt.encode(claims, another_key, 'HS256')}"

    assert (await client.get("/account")).status_code == 401
