from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pincite.auth.sessions import authenticate_token
from pincite.dependencies import AppContext
from pincite.errors import UnauthorizedError
from pincite.models.auth import AuthSession

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_session(context: AppContext, credentials: BearerCredentials) -> AuthSession:
    if credentials is None:
        raise UnauthorizedError("unauthorized", "The Authorization header has no bearer token.")
    return await authenticate_token(context, credentials.credentials)


CurrentSession = Annotated[AuthSession, Depends(get_current_session)]


async def get_current_user_id(auth_session: CurrentSession) -> UUID:
    return auth_session.user_id


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
