from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from pincite.errors import ApiError, create_validation_error
from pincite.schemas import ClientTimestamp, ErrorResponse, RequestSchema, Schema

MAX_BATCH_SIZE = 200

Cursor = Annotated[int, Query(ge=0, lt=2**53, description="The `cursor` of the previous reply.")]


class RecordEdit(RequestSchema):
    id: UUID
    updated_at: ClientTimestamp


ResponseT = TypeVar("ResponseT", bound=Schema)
EditT = TypeVar("EditT", bound=RecordEdit)


class SyncStatus(Schema):
    cursor: int = Field(description="Grows with every change to one of the user's records.")
    server_time: datetime


class ChangePage(Schema, Generic[ResponseT]):
    items: list[ResponseT]
    cursor: int
    has_more: bool


class WriteStatus(StrEnum):
    APPLIED = "applied"
    SUPERSEDED = "superseded"
    REJECTED = "rejected"


class WriteResult(Schema, Generic[ResponseT]):
    id: UUID
    status: WriteStatus
    record: ResponseT | None = Field(description="The stored record after the write, if any.")
    error: ErrorResponse | None


class BatchResult(Schema, Generic[ResponseT]):
    results: list[WriteResult[ResponseT]]


class RecordReference(Schema):
    id: UUID


@dataclass(frozen=True)
class InvalidEdit:
    id: UUID
    error: ApiError


def capture_invalid_edit(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    """Turns an invalid item into an InvalidEdit, so that the rest of its batch is still saved."""
    try:
        return validate(value)
    except ValidationError as error:
        record_id = RecordReference.model_validate(value).id
        return InvalidEdit(record_id, create_validation_error(error.errors()))


class EditBatch(RequestSchema, Generic[EditT]):
    items: list[Annotated[EditT, WrapValidator(capture_invalid_edit)]] = Field(
        max_length=MAX_BATCH_SIZE
    )
