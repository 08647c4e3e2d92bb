from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Integer, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pincite.models.base import SyncedRecord, Timestamp, create_sync_index


class DocumentSource(StrEnum):
    UPLOAD = "upload"
    SCAN = "scan"
    LINK = "link"
    SEARCH = "search"
    IMPORT = "import"


class ProcessingStatus(StrEnum):
    QUEUED = "queued"
    UPLOADING = "uploading"
    INDEXING = "indexing"
    READY = "ready"
    FAILED = "failed"


class ProcessingStep(StrEnum):
    FETCH = "fetch"
    INDEX = "index"
    OCR = "ocr"


class FileOrigin(StrEnum):
    UPLOAD = "upload"
    DOWNLOAD = "download"
    # The server typeset these two.
    ARTICLE = "article"
    ABSTRACT = "abstract"


class Document(SyncedRecord):
    __tablename__ = "documents"
    __table_args__ = (
        create_sync_index(),
        Index(None, "user_id", "file_sha256"),
        Index(None, "pending_step", postgresql_where=text("pending_step IS NOT NULL")),
        Index(
            None,
            "lookup_due_at",
            postgresql_where=text("lookup_due_at IS NOT NULL AND deleted_at IS NULL"),
        ),
        Index(None, "import_id"),
        Index(None, "has_outdated_highlights", postgresql_where=text("has_outdated_highlights")),
    )

    title: Mapped[str]
    # Each name is written "Given Family".
    authors: Mapped[list[str]] = mapped_column(default=list)
    # The same names as CSL-JSON (`family` and `given`, or `literal`), where their parts are known.
    structured_authors: Mapped[list[dict[str, str]] | None] = mapped_column(
        JSONB(none_as_null=True)
    )
    year: Mapped[int | None]
    venue: Mapped[str | None]
    volume: Mapped[str | None]
    pages: Mapped[str | None]
    doi: Mapped[str | None]
    url: Mapped[str | None]
    external_id: Mapped[str | None]
    citation_key: Mapped[str | None]
    is_retracted: Mapped[bool] = mapped_column(default=False)
    # ISO 8601 time of the user's latest edit, by attribute name. Indexing skips these attributes.
    field_edit_times: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    # True once an index, a landing page or an imported entry has described the paper.
    has_bibliographic_record: Mapped[bool] = mapped_column(default=False)
    # The title printed in the PDF, which an index record has to match.
    extracted_title: Mapped[str | None]
    # When the identifiers are next looked up, for metadata and retractions.
    lookup_due_at: Mapped[datetime | None]

    source: Mapped[DocumentSource]
    import_id: Mapped[UUID | None] = mapped_column(ForeignKey("library_imports.id"))
    # The inputs of the fetch step that an imported entry or an earlier fetch provided.
    abstract: Mapped[str | None] = mapped_column(deferred=True, deferred_raiseload=True)
    pdf_urls: Mapped[list[str]] = mapped_column(
        default=list, deferred=True, deferred_raiseload=True
    )
    # The folded title and file name by which a PDF that is uploaded later attaches to this entry.
    match_keys: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    upload_file_name: Mapped[str | None]
    collection_ids: Mapped[list[UUID]] = mapped_column(default=list)
    merged_into_id: Mapped[UUID | None]
    added_at: Mapped[Timestamp]

    # The served file. `file_version` is 0 until there is one, and grows with each replacement.
    file_key: Mapped[str | None] = mapped_column(index=True)
    file_version: Mapped[int] = mapped_column(default=0)
    file_size_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    # The file as it was received, before OCR, and its hash.
    original_file_key: Mapped[str | None] = mapped_column(index=True)
    file_sha256: Mapped[str | None]
    # See `ExtractedDocument.text_sha256`.
    text_sha256: Mapped[str | None]
    file_origin: Mapped[FileOrigin | None]
    is_abstract_only: Mapped[bool] = mapped_column(default=False)
    page_count: Mapped[int] = mapped_column(default=0)
    page_labels: Mapped[list[str] | None] = mapped_column(deferred=True, deferred_raiseload=True)
    thumbnail_jpeg: Mapped[bytes | None] = mapped_column(deferred=True, deferred_raiseload=True)

    processing: Mapped[ProcessingStatus]
    progress: Mapped[float | None]
    failure_code: Mapped[str | None]
    # The pages that are waiting for OCR, or on which it failed.
    ocr_pages: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list)
    # True if a highlight may refer to an earlier `file_version`.
    has_outdated_highlights: Mapped[bool] = mapped_column(default=False)
    # The step that a worker has yet to finish, and the claim of the worker that is running it.
    pending_step: Mapped[ProcessingStep | None]
    claim_id: Mapped[UUID | None]
    heartbeat_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)

    @property
    def unrecognized_pages(self) -> list[int]:
        return self.ocr_pages if self.processing is ProcessingStatus.READY else []

    @property
    def has_real_pdf(self) -> bool:
        """False without a file, and for a file that the server typeset."""
        return self.file_origin in (FileOrigin.UPLOAD, FileOrigin.DOWNLOAD)
