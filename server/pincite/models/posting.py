from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pincite.models.base import Base


class DocumentIndex(Base):
    """The statistics of one indexed document. Deleting it deletes the document's postings."""

    __tablename__ = "document_indexes"

    document_id: Mapped[UUID] = mapped_column(
        ForeignKey("documents.id", ondelete="CASCADE"), primary_key=True
    )
    paragraph_count: Mapped[int]
    term_count: Mapped[int]
    body_start_index: Mapped[int]
    abbreviations: Mapped[dict[str, list[str]]] = mapped_column(JSONB)


class Posting(Base):
    """The occurrences of one term in one document."""

    __tablename__ = "postings"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    document_id: Mapped[UUID] = mapped_column(
        ForeignKey("document_indexes.document_id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # Packed paragraph indexes; see `SourceIndex.occurrences`.
    occurrences: Mapped[bytes]
