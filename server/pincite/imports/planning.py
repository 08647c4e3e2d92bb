"""Decides which entries of a file become documents, and why the others do not."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from pincite.documents.matching import build_file_name_keys, build_title_keys
from pincite.documents.metadata import apply_bibliographic_record, get_record
from pincite.documents.schemas import MAX_TITLE_LENGTH
from pincite.documents.service import build_document
from pincite.documents.steps import schedule_step
from pincite.imports.entries import LibraryEntry
from pincite.imports.schemas import SkippedEntry, SkipReason
from pincite.integrations.paper_indexes.identifiers import PaperIdentifiers
from pincite.integrations.paper_indexes.text import fold_title
from pincite.integrations.paper_indexes.types import PaperRecord
from pincite.models.document import Document, DocumentSource, ProcessingStep

MAX_CITATION_KEY_LENGTH = 200
MAX_ABSTRACT_LENGTH = 20_000


@dataclass
class ImportPlan:
    new_documents: list[Document] = field(default_factory=list)
    # The documents that were in the library already, with their entries' citation keys.
    keys_by_known_document: dict[Document, str | None] = field(default_factory=dict)
    skipped_entries: list[SkippedEntry] = field(default_factory=list)

    def skip_entry(self, entry: LibraryEntry, reason: SkipReason) -> None:
        title = entry.record.title[:MAX_TITLE_LENGTH] if entry.record else None
        self.skipped_entries.append(
            SkippedEntry(
                line=entry.line,
                citation_key=_get_citation_key(entry),
                title=title or None,
                reason=reason,
            )
        )


class _DocumentsByPaper:
    """Finds a document by identifier, or by title, year and first author."""

    def __init__(self, documents: Iterable[Document] = ()) -> None:
        self._items_by_key = defaultdict[object, list[tuple[PaperIdentifiers, Document]]](list)
        for document in documents:
            self.add_document(get_record(document), document)

    def add_document(self, record: PaperRecord, document: Document) -> None:
        for key in self._list_keys(record):
            self._items_by_key[key].append((record.identifiers, document))

    def find_document(self, record: PaperRecord) -> Document | None:
        for key in self._list_keys(record):
            for identifiers, document in self._items_by_key[key]:
                if not identifiers.conflicts_with(record.identifiers):
                    return document
        return None

    @staticmethod
    def _list_keys(record: PaperRecord) -> list[object]:
        description = (fold_title(record.title), record.year, record.fold_first_family_name())
        return [*record.identifiers.list_external_ids(), description]


def plan_import(
    user_id: UUID, entries: Sequence[LibraryEntry], library: Sequence[Document]
) -> ImportPlan:
    """Changes no document of `library`. CPU-bound: call it in a thread."""
    plan = ImportPlan()
    known_documents, new_documents = _DocumentsByPaper(library), _DocumentsByPaper()
    for entry in entries:
        if entry.record is None:
            plan.skip_entry(entry, SkipReason.UNREADABLE)
        elif not entry.record.title:
            plan.skip_entry(entry, SkipReason.MISSING_TITLE)
        elif known_document := known_documents.find_document(entry.record):
            plan.skip_entry(entry, SkipReason.ALREADY_IN_LIBRARY)
            plan.keys_by_known_document[known_document] = _get_citation_key(entry)
        elif new_documents.find_document(entry.record):
            plan.skip_entry(entry, SkipReason.DUPLICATE_IN_FILE)
        else:
            document = _build_entry_document(user_id, entry, entry.record)
            new_documents.add_document(entry.record, document)
            plan.new_documents.append(document)
    return plan


def _build_entry_document(user_id: UUID, entry: LibraryEntry, record: PaperRecord) -> Document:
    document = build_document(uuid4(), user_id, DocumentSource.IMPORT, record.title)
    apply_bibliographic_record(document, record)
    document.url = record.landing_url or record.url
    document.citation_key = _get_citation_key(entry)
    document.abstract = record.abstract and record.abstract[:MAX_ABSTRACT_LENGTH]
    document.pdf_urls = record.pdf_urls
    # Among several attachments, a name does not tell the paper from its supplement.
    file_names = entry.file_names if len(entry.file_names) == 1 else []
    document.match_keys = [*build_title_keys(document.title), *build_file_name_keys(*file_names)]
    schedule_step(document, ProcessingStep.FETCH)
    return document


def _get_citation_key(entry: LibraryEntry) -> str | None:
    return entry.citation_key and entry.citation_key[:MAX_CITATION_KEY_LENGTH]
