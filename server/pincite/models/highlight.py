from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pincite.models.base import SyncedRecord, Timestamp, create_sync_index

# No stored file has this version, so a highlight that has it is located again by its text.
UNKNOWN_FILE_VERSION = 0


class HighlightColor(StrEnum):
    YELLOW = "yellow"
    GREEN = "green"
    BLUE = "blue"
    PINK = "pink"


class Highlight(SyncedRecord):
    __tablename__ = "highlights"
    __table_args__ = (create_sync_index(),)

    document_id: Mapped[UUID] = mapped_column(
        ForeignKey("documents.id", ondelete="CASCADE"), index=True
    )
    # The version of the document's file that `page` and `quads` refer to.
    file_version: Mapped[int]
    page: Mapped[int]
    # Empty if `text` was not found after the file was replaced.
    quads: Mapped[list[list[float]]] = mapped_column(JSONB)
    text: Mapped[str]
    color: Mapped[HighlightColor]
    note: Mapped[str | None]
    created_at: Mapped[Timestamp]
