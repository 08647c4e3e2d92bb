"""Writes BibTeX. Pandoc's writer drops the DOI and URL, and splits an organization's name."""

import re
from collections.abc import Iterable
from urllib.parse import quote

from pincite.drafts.csl import CslItem
from pincite.integrations.paper_indexes.names import CslName

SPECIAL_CHARACTER = re.compile(r"[\\{}&%$#_~^<>]")
# BibTeX counts an escaped brace too, so braces become commands.
COMMANDS = {
    "\\": "textbackslash",
    "{": "textbraceleft",
    "}": "textbraceright",
    "~": "textasciitilde",
    "^": "textasciicircum",
    "<": "textless",
    ">": "textgreater",
}
NAME_SEPARATOR = re.compile(r",|\band\b", re.IGNORECASE)
PAGE_RANGE_DASH = re.compile(r"[-–]+")
URL_SAFE_CHARACTERS = "%/:?#[]@!$&'()*+,;=<>"


def format_bibtex(items: Iterable[CslItem | None]) -> str:
    """Returns one entry for each distinct item, in UTF-8."""
    items_by_key = {item.id: item for item in items if item}
    return "\n".join(map(_format_entry, items_by_key.values()))


def _format_entry(item: CslItem) -> str:
    is_article = item.type == "article-journal"
    fields = {
        "author": " and ".join(map(_format_name, item.author)),
        # The inner braces keep the title's capitals.
        "title": f"{{{_escape_text(item.title)}}}",
        "journal" if is_article else "howpublished": _escape_text(item.container_title),
        "year": item.year,
        "volume": _escape_text(item.volume),
        "pages": PAGE_RANGE_DASH.sub("--", _escape_text(item.page)),
        "doi": quote(item.doi or "", URL_SAFE_CHARACTERS),
        "url": quote(item.url or "", URL_SAFE_CHARACTERS),
    }
    lines = "".join(f"  {name} = {{{value}}},\n" for name, value in fields.items() if value)
    return f"@{'article' if is_article else 'misc'}{{{item.id},\n{lines}}}\n"


def _format_name(name: CslName) -> str:
    if "literal" in name:
        return f"{{{_escape_text(name['literal'])}}}"
    parts = [_escape_text(name[key]) for key in ("family", "suffix", "given") if key in name]
    return ", ".join(f"{{{part}}}" if NAME_SEPARATOR.search(part) else part for part in parts)


def _escape_text(text: str | None) -> str:
    return SPECIAL_CHARACTER.sub(
        lambda match: rf"\{COMMANDS[match[0]]}{{}}" if match[0] in COMMANDS else rf"\{match[0]}",
        " ".join((text or "").split()),
    )
