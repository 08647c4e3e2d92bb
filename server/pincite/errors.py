"""Errors that reach a client as `{code, message}`. The app translates `code`."""

from collections.abc import Sequence
from typing import Any, ClassVar

from starlette.exceptions import HTTPException

from pincite.schemas import ErrorResponse


class ApiError(HTTPException):
    http_status: ClassVar[int]

    def __init__(self, code: str, message: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(self.http_status, message, headers)
        self.code = code

    def to_response(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=self.detail)


class UnauthorizedError(ApiError):
    http_status = 401


class PaymentRequiredError(ApiError):
    http_status = 402


class NotFoundError(ApiError):
    """Also raised for another user's record, so that its existence is not revealed."""

    http_status = 404

    def __init__(self, message: str, code: str = "not_found") -> None:
        super().__init__(code, message)


class ConflictError(ApiError):
    http_status = 409


class TooLargeError(ApiError):
    http_status = 413


class UnsupportedMediaError(ApiError):
    http_status = 415


class RangeNotSatisfiableError(ApiError):
    http_status = 416


class InvalidInputError(ApiError):
    http_status = 422


class RateLimitedError(ApiError):
    http_status = 429


class UnavailableError(ApiError):
    http_status = 503


def create_validation_error(errors: Sequence[Any]) -> InvalidInputError:
    """Names the fields in Pydantic's `errors` without repeating their values."""
    reasons = [f"{'.'.join(map(str, error['loc']))}: {error['msg']}" for error in errors[:5]]
    return InvalidInputError("invalid_request", "; ".join(reasons))
