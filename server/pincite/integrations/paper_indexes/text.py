"""Cleans and compares the titles and abstracts of papers, and prepares search terms."""

import re
import unicodedata
from difflib import SequenceMatcher

from pincite.integrations.plain_text import strip_markup

MAX_SEARCH_TERMS = 24
MIN_TITLE_SIMILARITY = 0.9
# A shorter title, such as "Introduction", is the beginning of too many others.
MIN_MAIN_TITLE_LENGTH = 20
# Bounds the quadratic comparison, and the length of a stored match key.
MAX_FOLDED_TITLE_LENGTH = 400

_RETRACTION_PREFIX = re.compile(r"^(?:retracted|withdrawn)(?: article)?\s*:\s*", re.IGNORECASE)
_ABSTRACT_HEADING = re.compile(r"^(?:Abstract|ABSTRACT|Summary)(?:\s*[:.]\s*|\s+(?=[A-Z]))")
_STOP_WORDS = frozenset(
    {"a", "an", "and", "andnot", "are", "as", "at", "by", "do", "does", "for", "from", "how"}
    | {"in", "is", "not", "of", "on", "or", "the", "to", "what", "which", "why", "with"}
)


def clean_abstract(markup: str | None) -> str | None:
    return _ABSTRACT_HEADING.sub("", strip_markup(markup or "")) or None


def fold_title(title: str) -> str:
    """Returns the letters and digits of `title`, without case, accents or a retraction label."""
    decomposed = unicodedata.normalize("NFKD", _RETRACTION_PREFIX.sub("", title)).casefold()
    return "".join(filter(str.isalnum, decomposed))[:MAX_FOLDED_TITLE_LENGTH]


def is_same_title(first_title: str, second_title: str) -> bool:
    """Compares two titles of one identifier, allowing for OCR errors and a missing subtitle."""
    shorter, longer = sorted((fold_title(first_title), fold_title(second_title)), key=len)
    if len(shorter) >= MIN_MAIN_TITLE_LENGTH and longer.startswith(shorter):
        return True
    similarity = SequenceMatcher(None, shorter, longer, autojunk=False).ratio()
    return bool(shorter) and similarity >= MIN_TITLE_SIMILARITY


def split_search_terms(query: str) -> list[str]:
    """Returns the words of `query`, without any character or operator of a query language."""
    words = re.findall(r"\w+(?:[-.]\w+)*", query.lower())
    return [word for word in words if word not in _STOP_WORDS][:MAX_SEARCH_TERMS]
