"""The entries of an exported library, independent of the file format."""

import re
from dataclasses import dataclass, field
from enum import StrEnum

from pincite.integrations.paper_indexes.identifiers import PaperIdentifiers
from pincite.integrations.paper_indexes.text import fold_title
from pincite.integrations.paper_indexes.types import PaperRecord
from pincite.sources.links import parse_link


class SkipReason(StrEnum):
    UNREADABLE = "unreadable"
    MISSING_TITLE = "missing_title"
    DUPLICATE_IN_FILE = "duplicate_in_file"
    ALREADY_IN_LIBRARY = "already_in_library"


@dataclass(frozen=True, slots=True)
class LibraryEntry:
    # The 1-based line on which the entry starts.
    line: int
    citation_key: str | None
    # None if the entry's syntax is broken.
    record: PaperRecord | None
    # The names of the entry's attached PDFs, as `fold_file_name` returns them.
    file_names: list[str] = field(default_factory=list)


def fold_file_name(path: str) -> str:
    """Return the base name of `path` in a form that survives export, copying and upload."""
    base_name = re.split(r"[/\\]", path)[-1]
    return fold_title(base_name.lower().removesuffix(".pdf"))


def read_locations(doi_text: str, references: list[str]) -> tuple[PaperIdentifiers, str | None]:
    """Return an entry's identifiers and first URL. `references` are URLs or identifier texts."""
    identifiers = PaperIdentifiers.from_doi(doi_text)
    links = [link for link in map(parse_link, filter(None, references)) if link]
    for link in links:
        identifiers = identifiers.merge(link.identifiers)
    return identifiers, links[0].url if links else None
