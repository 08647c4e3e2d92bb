from dataclasses import replace
from urllib.parse import parse_qs, urlsplit

import pytest
from joserfc.jwk import ECKey

from pincite.accounts.deletion import erase_deleted_accounts
from pincite.integrations.id_tokens import APPLE_ISSUER, AppleClient, AppleCredentials, GoogleClient
from pincite.models.auth import IdentityProvider
from tests.support.api import get_json

CLAIMS = {
    "google": {"iss": "https://accounts.google.com", "aud": "ios-client", "hd": "example.org"},
    "apple": {"iss": APPLE_ISSUER, "aud": "org.example.pincite"},
}


@pytest.fixture
def services(services, identity_server):
    credentials = AppleCredentials("org.example.pincite", "TEAM", "KEY", ECKey.generate_key())
    clients = {
        IdentityProvider.APPLE: AppleClient(credentials, identity_server.url),
        IdentityProvider.GOOGLE: GoogleClient(["ios-client"], f"{identity_server.url}/auth/keys"),
    }
    return replace(services, identity_clients=clients)


@pytest.fixture
def build_request(anonymous_client, identity_server):
    async def build_request(provider, **claims):
        nonce = (await anonymous_client.post("/auth/nonce")).json()["nonce"]
        defaults = {"nonce": nonce, "email": "Ada@example.org", "email_verified": True}
        return {
            "provider": provider,
            "nonce": nonce,
            "idToken": identity_server.sign_token(**CLAIMS[provider] | defaults | claims),
            "authorizationCode": "valid-code",
            "redirectUri": "https://api.example.org/auth/apple/callback",
        }

    return build_request


async def post_sign_in(client, request):
    return await client.post("/auth/platform", json=request)


@pytest.mark.parametrize("provider", ["google", "apple"])
async def test_vouched_address_links_to_the_existing_account(client, build_request, provider):
    response = await post_sign_in(client, await build_request(provider))

    assert response.json()["user"]["id"] == str(client.user_id)


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://issuer.example.org"},
        {"aud": "another-client"},
        {"exp": 1},
        {"exp": None},
        {"nonce": "another-nonce"},
        {"nonce": None},
    ],
)
async def test_invalid_claim_is_unauthorized(anonymous_client, build_request, claims):
    response = await post_sign_in(anonymous_client, await build_request("google", **claims))

    assert (response.status_code, response.json()["code"]) == (401, "invalid_id_token")


async def test_token_from_an_unpublished_key_is_unauthorized(
    anonymous_client, build_request, identity_server
):
    request = await build_request("google")
    identity_server.rotate_key()

    assert (await post_sign_in(anonymous_client, request)).status_code == 401


async def test_rotated_key_is_fetched(anonymous_client, build_request, identity_server):
    await post_sign_in(anonymous_client, await build_request("google"))
    identity_server.rotate_key()

    assert (await post_sign_in(anonymous_client, await build_request("google"))).status_code == 200


async def test_missing_key_set_is_an_outage_and_not_a_bad_token(
    anonymous_client, build_request, identity_server, services
):
    google = GoogleClient(["ios-client"], f"{identity_server.url}/missing")
    services.identity_clients[IdentityProvider.GOOGLE] = google

    assert (await post_sign_in(anonymous_client, await build_request("google"))).status_code == 503


async def test_nonce_is_single_use(anonymous_client, build_request):
    request = await build_request("google")
    await post_sign_in(anonymous_client, request)

    assert (await post_sign_in(anonymous_client, request)).status_code == 401


@pytest.mark.parametrize(
    ("provider", "claims"), [("google", {"hd": None}), ("apple", {"email_verified": "false"})]
)
async def test_unvouched_address_opens_no_account(client, build_request, provider, claims):
    response = await post_sign_in(client, await build_request(provider, **claims))

    assert response.json()["code"] == "email_not_verified"


async def test_subject_keeps_its_account_when_the_address_changes(client, build_request):
    await post_sign_in(client, await build_request("google"))

    response = await post_sign_in(client, await build_request("google", email="new@example.org"))

    assert response.json()["user"]["id"] == str(client.user_id)


async def test_refused_authorization_code_is_unauthorized(anonymous_client, build_request):
    request = await build_request("apple") | {"authorizationCode": "used-code"}

    assert (await post_sign_in(anonymous_client, request)).status_code == 401


async def test_account_deletion_revokes_the_apple_token(
    context, client, build_request, identity_server
):
    await post_sign_in(client, await build_request("apple"))

    await client.delete("/account")
    await erase_deleted_accounts(context)

    assert identity_server.revoked_tokens == ["refresh-1"]


async def test_unconfigured_provider_is_not_listed(anonymous_client, services):
    del services.identity_clients[IdentityProvider.APPLE]

    assert await get_json(anonymous_client, "/auth/providers") == {"providers": ["google"]}


async def test_apple_callback_redirects_its_fields_to_the_app(anonymous_client):
    form = {"code": "a&b", "id_token": "token", "state": "state"}

    response = await anonymous_client.post("/auth/apple/callback", data=form)

    location = urlsplit(response.headers["Location"])
    assert location.scheme == "pincite"
    assert parse_qs(location.query) == {name: [value] for name, value in form.items()}
