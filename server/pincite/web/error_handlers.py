"""Turns every failure into a `{code, message}` reply."""

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from obstore.exceptions import BaseError as StorageError
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from pincite.errors import ApiError, InvalidInputError, UnavailableError, create_validation_error

INFRASTRUCTURE_ERRORS = (OperationalError, PoolTimeoutError, RedisError, StorageError, OSError)
CODES_BY_STATUS = {404: "not_found", 405: "method_not_allowed"}

logger = structlog.get_logger()


def render_error(error: HTTPException) -> JSONResponse:
    if isinstance(error, ApiError):
        code = error.code
    else:
        code = CODES_BY_STATUS.get(error.status_code, "invalid_request")
    return JSONResponse({"code": code, "message": error.detail}, error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        return render_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return render_error(create_validation_error(error.errors()))

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_: Request, __: ClientDisconnect) -> JSONResponse:
        return render_error(InvalidInputError("invalid_request", "The body is incomplete."))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return JSONResponse({"code": "internal_error", "message": "The server failed."}, 500)

    async def handle_infrastructure_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("dependency_unavailable", exc_info=error)
        return render_error(UnavailableError("service_unavailable", "Retry the request later."))

    for error_type in INFRASTRUCTURE_ERRORS:
        app.add_exception_handler(error_type, handle_infrastructure_error)
