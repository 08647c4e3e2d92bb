"""Base classes and field types of the JSON schemas."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel

MAX_PAGE_COUNT = 1000

PageNumber = Annotated[int, Field(ge=1, le=MAX_PAGE_COUNT)]
ClientTimestamp = Annotated[AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC))]


def sanitize_text(text: str) -> str:
    """Removes NUL and unpaired surrogates, which PostgreSQL cannot store."""
    return text.replace("\0", "").encode(errors="ignore").decode()


class Schema(BaseModel):
    """A JSON object with camelCase keys."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class RequestSchema(Schema):
    """A JSON object from a client, with every string made storable."""

    @field_validator("*", mode="before")
    @classmethod
    def sanitize_strings(cls, value: object) -> object:
        if type(value) is str:
            return sanitize_text(value)
        if isinstance(value, list):
            return [cls.sanitize_strings(item) for item in value]
        return value


class ErrorResponse(Schema):
    code: str
    message: str
