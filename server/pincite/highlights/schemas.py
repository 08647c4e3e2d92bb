from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, FiniteFloat

from pincite.citations import QuoteText
from pincite.models.highlight import HighlightColor
from pincite.schemas import ClientTimestamp, PageNumber, Schema
from pincite.sync.schemas import RecordEdit

MAX_NOTE_LENGTH = 10_000

Quad = Annotated[list[FiniteFloat], Field(min_length=8, max_length=8)]


class HighlightEdit(RecordEdit):
    document_id: UUID
    file_version: int | None = Field(
        None, ge=0, le=100_000, description="The file that was read. Defaults to the current one."
    )
    page: PageNumber
    quads: list[Quad] = Field(max_length=1000)
    text: QuoteText
    color: HighlightColor
    note: str | None = Field(None, max_length=MAX_NOTE_LENGTH)
    created_at: ClientTimestamp | None = None
    deleted_at: ClientTimestamp | None = None


class HighlightResponse(Schema):
    id: UUID
    user_id: UUID
    document_id: UUID
    file_version: int
    page: int
    quads: list[list[float]] = Field(
        description="The x and y of each line's top left, top right, bottom right and bottom left "
        "corner, in fractions of the page. Empty if `text` is not in the replaced file."
    )
    text: str
    color: HighlightColor
    note: str | None
    created_at: datetime
    updated_at: datetime
    deleted_at: datetime | None
