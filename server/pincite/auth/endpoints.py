from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Depends, Form, Request
from fastapi.responses import RedirectResponse

from pincite.auth import codes, platform
from pincite.auth.dependencies import CurrentSession
from pincite.auth.schemas import (
    CodeRequest,
    CodeVerification,
    NonceResponse,
    PlatformSignIn,
    ProvidersResponse,
    SessionResponse,
)
from pincite.auth.sessions import revoke_session
from pincite.dependencies import AppContext, DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


async def get_ip_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


IpAddress = Annotated[str, Depends(get_ip_address)]
CallbackField = Annotated[str | None, Form(max_length=10_000)]


@router.post("/code", status_code=204)
async def send_code(body: CodeRequest, context: AppContext, ip_address: IpAddress) -> None:
    await codes.send_code(context, body.email, ip_address)


@router.post("/verify")
async def verify_code(body: CodeVerification, context: AppContext) -> SessionResponse:
    return await codes.verify_code(context, body.email, body.code)


@router.get("/providers")
async def list_providers(context: AppContext) -> ProvidersResponse:
    return ProvidersResponse(providers=sorted(context.services.identity_clients))


@router.post("/nonce")
async def create_nonce(context: AppContext, ip_address: IpAddress) -> NonceResponse:
    return NonceResponse(nonce=await platform.create_nonce(context, ip_address))


@router.post("/platform")
async def sign_in_with_id_token(body: PlatformSignIn, context: AppContext) -> SessionResponse:
    return await platform.sign_in_with_id_token(context, body)


@router.post("/apple/callback", status_code=303, response_class=RedirectResponse)
async def redirect_apple_callback(
    context: AppContext,
    code: CallbackField = None,
    id_token: CallbackField = None,
    state: CallbackField = None,
    error: CallbackField = None,
) -> str:
    """Passes Apple's `form_post` reply to the app, which can only receive a redirect."""
    fields = {"code": code, "id_token": id_token, "state": state, "error": error}
    query = urlencode({name: value for name, value in fields.items() if value})
    return f"{context.settings.app_url_scheme}://auth/apple?{query}"


@router.post("/sign-out", status_code=204)
async def sign_out(auth_session: CurrentSession, session: DatabaseSession) -> None:
    await revoke_session(session, auth_session.id)
