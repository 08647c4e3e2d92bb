from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pincite.models.base import OwnedRecord, Timestamp


class LibraryImport(OwnedRecord):
    """One imported BibTeX or RIS file. Its documents refer to it by `import_id`."""

    __tablename__ = "library_imports"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    file_name: Mapped[str]
    imported_count: Mapped[int]
    skipped_count: Mapped[int]
    # Each item is a serialized `imports.schemas.SkippedEntry`.
    skipped_entries: Mapped[list[dict[str, object]]] = mapped_column(
        JSONB, deferred=True, deferred_raiseload=True
    )
    created_at: Mapped[Timestamp]
