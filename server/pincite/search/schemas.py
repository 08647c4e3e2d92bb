from pydantic import Field

from pincite.citations import Citation
from pincite.retrieval.query import MAX_QUERY_LENGTH
from pincite.schemas import RequestSchema, Schema
from pincite.scope import Scope

DEFAULT_RESULT_COUNT = 10
MAX_RESULT_COUNT = 30


class PassageSearch(RequestSchema):
    query: str = Field(min_length=1, max_length=MAX_QUERY_LENGTH)
    scope: Scope | None = Field(default=None, description="Defaults to the whole library.")
    limit: int | None = Field(
        default=None, ge=1, le=MAX_RESULT_COUNT, description=f"Defaults to {DEFAULT_RESULT_COUNT}."
    )


class PassageSearchResponse(Schema):
    items: list[Citation] = Field(description="Best first, numbered from 1.")
