from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from pincite.citations import Citation, Label
from pincite.schemas import ClientTimestamp, RequestSchema, Schema
from pincite.sync.schemas import RecordEdit

MAX_TITLE_LENGTH = 200
MAX_BODY_LENGTH = 200_000
MAX_CITATION_COUNT = 500


class DraftContent(RequestSchema):
    title: str = Field(max_length=MAX_TITLE_LENGTH)
    body: str = Field(max_length=MAX_BODY_LENGTH, description="Markdown with `[^n]` markers.")
    citations: list[Citation] = Field(max_length=MAX_CITATION_COUNT)


class DraftEdit(RecordEdit, DraftContent):
    device_id: UUID | None = Field(None, description="Edits from one device never conflict.")
    base_updated_at: ClientTimestamp | None = Field(
        None,
        description="The `updatedAt` of the latest text from another device that this edit "
        "includes. Any other stored text is kept as an earlier version.",
    )
    deleted_at: ClientTimestamp | None = None


class DraftResponse(Schema):
    id: UUID
    user_id: UUID
    title: str
    body: str
    citations: list[Citation] = Field(description="Omits those that failed verification.")
    device_id: UUID | None
    base_updated_at: datetime | None
    conflict_at: datetime | None = Field(description="When a text last lost a conflict.")
    updated_at: datetime
    deleted_at: datetime | None


class DraftVersionResponse(Schema):
    id: UUID
    title: str
    body: str
    citations: list[Citation]
    edited_at: datetime


class DraftVersionList(Schema):
    items: list[DraftVersionResponse] = Field(description="The most recently kept first.")


class IssueKind(StrEnum):
    UNVERIFIED = "unverified"
    SOURCE_REMOVED = "source_removed"
    SOURCE_NOT_READY = "source_not_ready"
    QUOTE_NOT_FOUND = "quote_not_found"
    RETRACTED = "retracted"
    NUMBER_MISMATCH = "number_mismatch"
    MISQUOTED = "misquoted"
    UNQUOTED_COPY = "unquoted_copy"


class CitationIssue(Schema):
    kind: IssueKind
    n: int | None = Field(description="The citation, or null for a marker that has none.")
    claim: str = Field(description="The Markdown in `body` that the citation supports.")
    numbers: list[str] = Field(description="For `number_mismatch`, those that the quote lacks.")


class CitationReport(Schema):
    citation_count: int
    issues: list[CitationIssue] = Field(description="In the order of the text.")


class WebSource(RequestSchema):
    url: Annotated[str, Field(max_length=4000, pattern=r"^https?://")]
    title: Label


class ReferenceRequest(RequestSchema):
    document_ids: list[UUID] = Field(max_length=MAX_CITATION_COUNT)
    web_sources: list[WebSource] = Field(max_length=MAX_CITATION_COUNT)


class TextRun(Schema):
    text: str
    is_italic: bool


class ReferenceEntry(Schema):
    source_id: str = Field(description="The document id or the URL in the request.")
    label: str = Field(description='In APA, the in-text name: "Okafor et al., 2024a".')
    runs: list[TextRun] = Field(description="The entry, without a number.")


class ReferenceLists(Schema):
    """Unknown documents are left out. A client numbers IEEE and Vancouver by first use."""

    apa: list[ReferenceEntry]
    ieee: list[ReferenceEntry]
    vancouver: list[ReferenceEntry]


class MarkdownExport(Schema):
    markdown: str = Field(description="Pandoc Markdown with citation keys.")
    bibtex: str
