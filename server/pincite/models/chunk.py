from uuid import UUID

from sqlalchemy import ARRAY, JSON, REAL, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from pincite.models.base import Base
from pincite.pdf.types import Box, ChunkKind


class Chunk(Base):
    """The part of one paragraph, caption or table that lies on one page."""

    __tablename__ = "chunks"
    __table_args__ = (
        Index(None, "document_id", "paragraph_index"),
        Index(None, "embedding_model"),
    )

    document_id: Mapped[UUID] = mapped_column(
        ForeignKey("documents.id", ondelete="CASCADE"), primary_key=True
    )
    # 0-based, in reading order.
    position: Mapped[int] = mapped_column(primary_key=True)
    # Shared by the chunks on both sides of a page break inside a sentence.
    paragraph_index: Mapped[int]
    page: Mapped[int]
    kind: Mapped[ChunkKind]
    text: Mapped[str]
    headings: Mapped[list[str]]
    is_section_start: Mapped[bool]
    # Each sentence's `[start, end)` in `text`, and its line boxes. Ranking reads only the former.
    sentence_ranges: Mapped[list[list[int]]] = mapped_column(JSON)
    sentence_boxes: Mapped[list[list[Box]]] = mapped_column(JSON)
    embedding: Mapped[list[float] | None] = mapped_column(
        ARRAY(REAL), deferred=True, deferred_raiseload=True
    )
    # The model that was asked for `embedding`. Set without one if it refused the text.
    embedding_model: Mapped[str | None]
