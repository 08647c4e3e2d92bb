from uuid import UUID

from pydantic import Field

from pincite.schemas import RequestSchema

MAX_SCOPE_DOCUMENT_COUNT = 1000


class Scope(RequestSchema):
    """Where a question may look: the whole library, or the listed documents and collection."""

    document_ids: list[UUID] = Field(max_length=MAX_SCOPE_DOCUMENT_COUNT)
    collection_id: UUID | None = None
    whole_library: bool
    web: bool
