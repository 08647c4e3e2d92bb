from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from pincite.citations import BoundingBox, QuoteText
from pincite.models.document import DocumentSource, ProcessingStatus
from pincite.schemas import PageNumber, RequestSchema, Schema
from pincite.sync.schemas import RecordEdit

MAX_TITLE_LENGTH = 1000
MAX_AUTHOR_COUNT = 5000

Title = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TITLE_LENGTH)
]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500)]


class DocumentResponse(Schema):
    id: UUID
    user_id: UUID
    title: str
    authors: list[str]
    year: int | None
    venue: str | None
    volume: str | None
    pages: str | None
    doi: str | None
    url: str | None
    external_id: str | None
    citation_key: str | None
    is_retracted: bool
    is_abstract_only: bool
    source: DocumentSource
    collection_ids: list[UUID]
    merged_into_id: UUID | None
    page_count: int
    file_key: str | None
    file_version: int = Field(description="0 without a file; grows with each replacement.")
    file_size_bytes: int
    processing: ProcessingStatus
    progress: float | None = Field(description="The share of pages that OCR has finished.")
    failure_code: str | None
    unrecognized_pages: list[int] = Field(
        default_factory=list, description="Scanned pages on which OCR failed. Retry repeats it."
    )
    added_at: datetime
    updated_at: datetime
    deleted_at: datetime | None


class DocumentUpload(RequestSchema):
    id: UUID
    source: Literal["upload", "scan"]
    title: Title | None = Field(None, description="Only a title that the user typed.")
    collection_id: UUID | None = None


class DocumentEdit(RecordEdit):
    """Holds only the changed fields. The latest `updatedAt` wins for each of them."""

    title: Title = Field(default_factory=str)
    authors: list[ShortText] = Field(default_factory=list, max_length=MAX_AUTHOR_COUNT)
    year: Annotated[int, Field(ge=1, le=9999)] | None = None
    venue: ShortText | None = None
    doi: ShortText | None = None
    collection_ids: list[UUID] = Field(default_factory=list, max_length=1000)


class PageLabelsResponse(Schema):
    page_labels: list[str] | None = Field(description="Null if each is the physical page number.")


class TextQuery(RequestSchema):
    text: QuoteText
    page: PageNumber = Field(description="The nearest match to this page is returned.")


class TextLocationResponse(Schema):
    page: int
    bbox: list[BoundingBox]
