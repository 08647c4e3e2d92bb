"""Sign-in with an Apple or Google ID token."""

import secrets
from datetime import timedelta

from sqlalchemy import select

from pincite.accounts.service import find_or_create_user
from pincite.auth.schemas import PlatformSignIn, SessionResponse
from pincite.auth.sessions import create_session
from pincite.context import Context
from pincite.credits.service import lock_account
from pincite.errors import InvalidInputError, UnauthorizedError
from pincite.integrations.id_tokens import Authorization
from pincite.models.auth import Identity

NONCE_LIFETIME = timedelta(minutes=10)
IP_NONCE_LIMIT = "300/hour"


async def create_nonce(context: Context, ip_address: str) -> str:
    await context.rate_limiter.enforce_limit(IP_NONCE_LIMIT, "create_nonce", ip_address)
    nonce = secrets.token_urlsafe(32)
    await context.redis.set(context.build_redis_key("nonce", nonce), 1, ex=NONCE_LIFETIME)
    return nonce


async def sign_in_with_id_token(context: Context, request: PlatformSignIn) -> SessionResponse:
    client = context.services.identity_clients.get(request.provider)
    if client is None:
        raise InvalidInputError("provider_unavailable", f"{request.provider} is not configured.")
    if not await context.redis.delete(context.build_redis_key("nonce", request.nonce)):
        raise UnauthorizedError("invalid_id_token", "nonce is unknown, expired or already used.")
    verified = await client.verify_identity(
        request.id_token,
        request.nonce,
        Authorization(request.authorization_code, request.redirect_uri),
    )
    async with context.sessions.begin() as session:
        identity = await session.scalar(
            select(Identity).filter_by(provider=request.provider, subject=verified.subject)
        )
        if identity:
            user = await lock_account(session, identity.user_id)
        elif verified.vouched_email:
            user = await find_or_create_user(session, verified.vouched_email.lower())
            identity = Identity(
                user_id=user.id, provider=request.provider, subject=verified.subject
            )
            session.add(identity)
        else:
            raise UnauthorizedError(
                "email_not_verified", f"{request.provider} does not vouch for the token's address."
            )
        identity.refresh_token = verified.refresh_token or identity.refresh_token
        user.display_name = user.display_name or verified.display_name
        return await create_session(context, session, user)
