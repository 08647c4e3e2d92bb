"""Writes a document's bibliographic fields. A field that the user has edited never changes."""

from collections.abc import Mapping
from dataclasses import replace

from pincite.clock import get_current_time
from pincite.documents.schemas import MAX_AUTHOR_COUNT, MAX_TITLE_LENGTH
from pincite.integrations.paper_indexes.identifiers import PaperIdentifiers
from pincite.integrations.paper_indexes.text import is_same_title
from pincite.integrations.paper_indexes.types import PaperRecord
from pincite.integrations.plain_text import normalize_text
from pincite.models.document import Document
from pincite.pdf.types import PaperMetadata

MAX_FIELD_LENGTH = 500


def get_identifiers(document: Document) -> PaperIdentifiers:
    identifiers = PaperIdentifiers.from_external_id(document.external_id)
    return PaperIdentifiers.from_doi(document.doi).merge(identifiers)


def get_record(document: Document) -> PaperRecord:
    return PaperRecord(
        title=document.title,
        identifiers=get_identifiers(document),
        authors=document.authors,
        structured_authors=document.structured_authors,
        year=document.year,
        venue=document.venue,
        volume=document.volume,
        pages=document.pages,
        landing_url=document.url,
        is_retracted=document.is_retracted,
    )


def get_printed_title(document: Document) -> str:
    """Returns the title on the document's first page, which a user's renaming does not change."""
    return document.extracted_title or document.title


def has_title(document: Document, title: str) -> bool:
    return is_same_title(document.title, title) or is_same_title(get_printed_title(document), title)


def apply_pdf_metadata(document: Document, metadata: PaperMetadata) -> None:
    """Stores what the PDF says about itself, and schedules a lookup of its identifiers."""
    previous_identifiers = get_identifiers(document)
    record = PaperRecord(
        title=metadata.title or "",
        identifiers=PaperIdentifiers.from_doi(metadata.doi).merge(
            PaperIdentifiers(arxiv_id=metadata.arxiv_id)
        ),
        authors=metadata.authors,
        year=metadata.year,
        venue=metadata.venue,
        volume=metadata.volume,
        pages=metadata.pages,
    )
    write_fields(document, record, can_replace=not document.has_bibliographic_record)
    document.extracted_title = metadata.title
    if get_identifiers(document) != previous_identifiers:
        document.lookup_due_at = get_current_time()


def apply_bibliographic_record(document: Document, record: PaperRecord) -> None:
    """The first record replaces what a PDF said. A later one only fills empty fields."""
    write_fields(document, record, can_replace=not document.has_bibliographic_record)
    document.has_bibliographic_record = True


def write_fields(document: Document, record: PaperRecord, *, can_replace: bool) -> None:
    for name, value in _convert_record(record).items():
        is_writable = can_replace or not getattr(document, name)
        if value and is_writable and name not in document.field_edit_times:
            setattr(document, name, value)
            if name == "authors":
                document.structured_authors = _get_structured_authors(record)
    document.is_retracted = document.is_retracted or record.is_retracted


def _convert_record(record: PaperRecord) -> Mapping[str, object]:
    """Returns column values within the limits that also apply to a user's edit."""
    other_ids = replace(record.identifiers, doi=None).list_external_ids()
    return {
        "title": _limit_text(record.title, MAX_TITLE_LENGTH),
        "authors": [_limit_text(name) for name in record.authors[:MAX_AUTHOR_COUNT]],
        "year": record.year,
        "venue": _limit_text(record.venue),
        "volume": _limit_text(record.volume),
        "pages": _limit_text(record.pages),
        "doi": record.identifiers.doi,
        "external_id": next(iter(other_ids), None),
    }


def _get_structured_authors(record: PaperRecord) -> list[dict[str, str]] | None:
    return record.structured_authors[:MAX_AUTHOR_COUNT] if record.structured_authors else None


def _limit_text(text: str | None, max_length: int = MAX_FIELD_LENGTH) -> str:
    return normalize_text(text or "")[:max_length]
