"""The short name under which a source is quoted."""

import textwrap
from collections.abc import Sequence

from pincite.models.document import Document

MAX_TITLE_LABEL_LENGTH = 40
NAME_SUFFIXES = frozenset({"jr", "jr.", "sr", "sr.", "ii", "iii"})


def format_source_label(family_name: str | None, year: int | None, title: str) -> str:
    """Returns "Okafor 2024", or the start of `title` for a source without an author."""
    if not family_name:
        shortened = textwrap.shorten(title, MAX_TITLE_LABEL_LENGTH, placeholder="…")
        return title[:MAX_TITLE_LABEL_LENGTH] if shortened == "…" else shortened
    return f"{family_name} {year}" if year else family_name


def find_family_name(authors: Sequence[str]) -> str | None:
    """Returns the family name of the first of `authors`, each written "Given Family"."""
    words = authors[0].replace(",", " ").split() if authors else []
    words = [word for word in words if word.lower() not in NAME_SUFFIXES]
    if not words:
        return None
    # A lower-case word after the given name is a particle, as in "Anna van der Berg".
    start = next((index for index, word in enumerate(words) if index and word.islower()), -1)
    return " ".join(words[start:])


def format_document_label(document: Document) -> str:
    name = document.structured_authors[0] if document.structured_authors else {}
    family_name = name.get("family") or name.get("literal") or find_family_name(document.authors)
    return format_source_label(family_name, document.year, document.title)
