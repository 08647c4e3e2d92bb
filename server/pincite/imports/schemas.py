from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from pincite.schemas import RequestSchema, Schema


class SkipReason(StrEnum):
    UNREADABLE = "unreadable"
    MISSING_TITLE = "missing_title"
    DUPLICATE_IN_FILE = "duplicate_in_file"
    ALREADY_IN_LIBRARY = "already_in_library"


class ImportUpload(RequestSchema):
    id: UUID
    collection_id: UUID | None = None


class SkippedEntry(Schema):
    line: int = Field(description="The 1-based line of the file on which the entry starts.")
    citation_key: str | None
    title: str | None
    reason: SkipReason


class SkippedEntryList(Schema):
    items: list[SkippedEntry]


class ImportResponse(Schema):
    """The last four counts cover the imported documents that are still in the library."""

    id: UUID
    file_name: str
    created_at: datetime
    imported_count: int
    skipped_count: int
    pending_count: int = Field(description="Still to be fetched or indexed; 0 when finished.")
    full_text_count: int
    abstract_only_count: int
    failed_count: int


class ImportList(Schema):
    items: list[ImportResponse]
