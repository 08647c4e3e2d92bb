import time
from dataclasses import dataclass, field
from typing import Annotated

import pytest
from fastapi import FastAPI, Form
from fastapi.responses import JSONResponse
from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey

from tests.support.servers import serve_app


def generate_key():
    return RSAKey.generate_key(2048, auto_kid=True)


@dataclass
class IdentityServer:
    """Serves signing keys, and Apple's token and revocation endpoints."""

    url: str = ""
    key: RSAKey = field(default_factory=generate_key)
    revoked_tokens: list = field(default_factory=list)

    def rotate_key(self):
        self.key = generate_key()

    def sign_token(self, **claims):
        claims = {"sub": "subject-1", "exp": int(time.time()) + 600} | claims
        present_claims = {name: value for name, value in claims.items() if value is not None}
        return jwt.encode({"alg": "RS256", "kid": self.key.kid}, present_claims, self.key)


@pytest.fixture
async def identity_server():
    server, app = IdentityServer(), FastAPI()

    @app.get("/auth/keys")
    async def list_keys():
        return KeySet([server.key]).as_dict(private=False)

    @app.post("/auth/token")
    async def exchange_code(code: Annotated[str, Form()], redirect_uri: Annotated[str, Form()]):
        if (code, redirect_uri) != ("valid-code", "https://api.example.org/auth/apple/callback"):
            return JSONResponse({"error": "invalid_grant"}, 400)
        return {"refresh_token": "refresh-1"}

    @app.post("/auth/revoke")
    async def revoke_token(token: Annotated[str, Form()]):
        server.revoked_tokens.append(token)

    async with serve_app(app) as server.url:
        yield server
