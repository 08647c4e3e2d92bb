"""What every paper index provides."""

from collections.abc import Iterable
from dataclasses import dataclass, field, replace
from typing import Protocol

from pincite.integrations.paper_indexes.identifiers import PaperIdentifiers
from pincite.integrations.paper_indexes.names import CslName, format_name
from pincite.integrations.paper_indexes.text import fold_title


class PaperIndexError(Exception):
    """The index is down, over its rate limit, or sent a reply that cannot be read."""


@dataclass(frozen=True, slots=True)
class PaperRecord:
    title: str
    identifiers: PaperIdentifiers = field(default_factory=PaperIdentifiers)
    # Each name is written "Given Family".
    authors: list[str] = field(default_factory=list)
    # The same names, where the source gives their parts.
    structured_authors: list[CslName] | None = field(default=None, kw_only=True)
    year: int | None = None
    venue: str | None = None
    volume: str | None = None
    pages: str | None = None
    abstract: str | None = None
    # The page of a paper that has no identifier.
    landing_url: str | None = None
    # Open copies, most reliable first.
    pdf_urls: list[str] = field(default_factory=list)
    is_retracted: bool = False

    @property
    def url(self) -> str | None:
        return self.identifiers.build_url() or self.landing_url

    def fold_first_family_name(self) -> str:
        return fold_title(self.authors[0].rpartition(" ")[2]) if self.authors else ""

    def replace_authors(self, names: Iterable[CslName]) -> "PaperRecord":
        structured_authors = [name for name in names if format_name(name)]
        return replace(
            self,
            authors=[format_name(name) for name in structured_authors],
            structured_authors=structured_authors or None,
        )

    def merge(self, other: "PaperRecord") -> "PaperRecord":
        """Returns this record, with its missing fields taken from `other`."""
        return PaperRecord(
            title=self.title or other.title,
            identifiers=self.identifiers.merge(other.identifiers),
            authors=self.authors or other.authors,
            structured_authors=(self if self.authors else other).structured_authors,
            year=self.year or other.year,
            venue=self.venue or other.venue,
            volume=self.volume or other.volume,
            pages=self.pages or other.pages,
            abstract=self.abstract or other.abstract,
            landing_url=self.landing_url or other.landing_url,
            pdf_urls=list(dict.fromkeys([*self.pdf_urls, *other.pdf_urls])),
            is_retracted=self.is_retracted or other.is_retracted,
        )


class PaperIndex(Protocol):
    # The index's name as users know it, such as "Europe PMC".
    name: str

    async def search_papers(self, query: str, limit: int) -> list[PaperRecord]:
        """Returns at most `limit` papers, best first, or raises PaperIndexError."""

    async def get_paper(self, identifiers: PaperIdentifiers) -> PaperRecord | None:
        """Returns the paper, None if the index does not know it, or raises PaperIndexError."""
