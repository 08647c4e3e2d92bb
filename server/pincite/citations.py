"""The Citation object that answers, drafts and search results share."""

from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, FiniteFloat

from pincite.schemas import PageNumber, RequestSchema

MAX_QUOTE_LENGTH = 10_000

Label = Annotated[str, Field(max_length=2000)]
QuoteText = Annotated[str, Field(max_length=MAX_QUOTE_LENGTH)]
BoundingBox = Annotated[list[FiniteFloat], Field(min_length=4, max_length=4)]


class CitationKind(StrEnum):
    DOCUMENT = "document"
    WEB = "web"


class Citation(RequestSchema):
    """A quote and its location. It holds no chunk id, so it survives re-indexing."""

    n: int = Field(ge=1, le=100_000, description="The number in the Markdown marker `[^n]`.")
    kind: CitationKind
    title: Label
    source_label: Label = Field(description='The short name of the source: "Okafor 2024".')
    quote: QuoteText
    context_before: QuoteText
    context_after: QuoteText
    section: Label | None
    document_id: UUID | None
    file_version: int | None = Field(description="The file that `page` and `bbox` refer to.")
    page: PageNumber | None = Field(description="The 1-based physical page.")
    page_label: Label | None = Field(description="The number printed on the page.")
    bbox: Annotated[list[BoundingBox], Field(max_length=500)] | None = Field(
        description="One [left, top, right, bottom] box per line, in fractions of the page."
    )
    url: Annotated[str, Field(max_length=4000)] | None
