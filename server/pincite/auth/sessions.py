"""Session tokens. Each names a database row, so deleting the row revokes it."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pincite.accounts.schemas import UserResponse
from pincite.auth.schemas import SessionResponse
from pincite.clock import get_current_time
from pincite.context import Context
from pincite.errors import UnauthorizedError
from pincite.models.auth import AuthSession
from pincite.models.user import User

SESSION_LIFETIME = timedelta(days=365)
TOKEN_ALGORITHM = "HS256"


def load_signing_key(context: Context) -> jwt.Key:
    return jwt.Key.load(context.settings.session_secret.get_secret_value(), TOKEN_ALGORITHM)


async def create_session(context: Context, session: AsyncSession, user: User) -> SessionResponse:
    auth_session = AuthSession(user_id=user.id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(auth_session)
    await session.flush()
    claims = {"sub": str(user.id), "sid": str(auth_session.id), "exp": auth_session.expires_at}
    token = jwt.encode(claims, load_signing_key(context), TOKEN_ALGORITHM)
    return SessionResponse(token=token, user=UserResponse.model_validate(user))


async def authenticate_token(context: Context, token: str) -> AuthSession:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(context),
            [TOKEN_ALGORITHM],
            options={"require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("unauthorized", "The token is invalid or expired.") from error
    async with context.read_sessions() as session:
        auth_session = await session.scalar(
            select(AuthSession).where(AuthSession.id == UUID(claims["sid"]))
        )
    if auth_session is None:
        raise UnauthorizedError("unauthorized", "The session has been revoked.")
    return auth_session


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == session_id))
