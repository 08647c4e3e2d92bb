from starlette.datastructures import Headers
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pincite.errors import TooLargeError

MAX_JSON_BODY_BYTES = 8 * 1024**2


def allow_file_body(request: Request, max_bytes: int) -> None:
    """Raises the body limit of this request. Call it only after authentication."""
    request.state.max_file_body_bytes = max_bytes


class BodyLimitMiddleware:
    """Refuses an oversized body when an endpoint reads it, so that a 401 takes precedence."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        state = scope.setdefault("state", {})
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            file_limit = state.get("max_file_body_bytes")
            limit = file_limit or MAX_JSON_BODY_BYTES
            if max(declared_bytes, received_bytes) > limit:
                code = "file_too_large" if file_limit else "request_too_large"
                raise TooLargeError(code, f"The request body exceeds {limit} bytes.")
            return message

        await self._app(scope, receive_within_limit, send)
