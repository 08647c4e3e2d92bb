"""The entries of an exported library, independent of the file format."""

from dataclasses import dataclass, field

from pincite.integrations.paper_indexes.identifiers import PaperIdentifiers
from pincite.integrations.paper_indexes.types import PaperRecord
from pincite.sources.links import parse_link


@dataclass(frozen=True, slots=True)
class LibraryEntry:
    # The 1-based line on which the entry starts.
    line: int
    citation_key: str | None
    # None if the entry's syntax is broken.
    record: PaperRecord | None
    # The names of the entry's attached PDFs, as `fold_file_name` returns them.
    file_names: list[str] = field(default_factory=list)


def read_locations(doi_text: str, references: list[str]) -> tuple[PaperIdentifiers, str | None]:
    """Returns an entry's identifiers and first URL. `references` are URLs or identifier texts."""
    identifiers = PaperIdentifiers.from_doi(doi_text)
    links = [link for link in map(parse_link, filter(None, references)) if link]
    for link in links:
        identifiers = identifiers.merge(link.identifiers)
    return identifiers, links[0].url if links else None
