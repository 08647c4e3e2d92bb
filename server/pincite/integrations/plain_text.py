"""Turns the strings of outside services and exported files into plain text."""

import html
import re
import unicodedata

SUPERSCRIPTS = str.maketrans("0123456789+-−=()n", "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ⁿ")
SUBSCRIPTS = str.maketrans("0123456789+-−=()", "₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎")

# Control characters and lone surrogates; PostgreSQL stores neither NUL nor a surrogate.
_UNPRINTABLE = re.compile("[\x00-\x1f\x7f-\x9f\ud800-\udfff\ufeff\ufffe\uffff]")
_SCRIPT_ELEMENT = re.compile(r"<(?:jats:)?(sup|sub)>([^<]*)</(?:jats:)?\1>", re.IGNORECASE)
_HEADING_END_TAG = re.compile(r":?\s*</(?:jats:title|title|h[1-6])>", re.IGNORECASE)
# Tags are listed by name, because abstracts also contain bare comparisons: "p<0.05, n>30".
_BLOCK_TAG = re.compile(r"</?(?:jats:)?(?:p|br|sec|title|h[1-6]|list|list-item)(?:\s[^<>]*)?/?>")
_INLINE_TAG = re.compile(
    r"</?(?:(?:jats|mml):[\w-]+|[abiu]|em|strong|italic|bold|sc|scp|span|sub|sup|tt)"
    r"(?:\s+[\w:-]+=\"[^\"]*\")*\s*/?>",
    re.IGNORECASE,
)
_YEAR = re.compile(r"(?<!\d)(?:1[5-9]|20)\d\d(?!\d)")


def normalize_text(text: str) -> str:
    """Returns `text` on one line, in NFC and without unprintable characters."""
    return " ".join(unicodedata.normalize("NFC", _UNPRINTABLE.sub(" ", text)).split())


def format_script(text: str, *, is_superscript: bool) -> str:
    """Writes a superscript or subscript in Unicode, so that 10⁶ does not become 106."""
    return text.translate(SUPERSCRIPTS if is_superscript else SUBSCRIPTS)


def strip_markup(markup: str) -> str:
    """Returns the text of a title or abstract that may contain HTML or JATS tags."""
    text = _SCRIPT_ELEMENT.sub(
        lambda match: format_script(match[2], is_superscript=match[1].lower() == "sup"),
        normalize_text(html.unescape(markup)),
    )
    text = _BLOCK_TAG.sub(" ", _HEADING_END_TAG.sub(": ", text))
    return normalize_text(_INLINE_TAG.sub("", text))


def parse_year(date_text: str) -> int | None:
    match = _YEAR.search(date_text)
    return int(match[0]) if match else None


def format_page_range(first_page: str | None, last_page: str | None) -> str | None:
    if first_page and last_page and first_page != last_page:
        return f"{first_page}-{last_page}"
    return first_page or None
