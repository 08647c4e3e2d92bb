"""Reads BibTeX and BibLaTeX as Zotero, Mendeley and EndNote export them."""

import logging
import re
from collections.abc import Iterator
from itertools import islice
from typing import NamedTuple

from bibtexparser.entrypoint import parse_string
from bibtexparser.middlewares.names import (
    parse_single_name_into_parts,
    split_multiple_persons_names,
)
from bibtexparser.model import Entry, ParsingFailedBlock, String

from pincite.documents.matching import fold_file_name
from pincite.imports.entries import LibraryEntry, read_locations
from pincite.imports.latex import decode_latex
from pincite.integrations.paper_indexes.names import CslName, build_name
from pincite.integrations.paper_indexes.types import PaperRecord
from pincite.integrations.plain_text import normalize_text, parse_year

VENUE_FIELDS = ("journal", "journaltitle", "booktitle", "school", "institution", "publisher")
INHERITED_FIELDS = (*VENUE_FIELDS, "author", "editor", "year", "date", "volume")
# Macros that concatenate each other grow exponentially without the last two limits.
MAX_VALUE_LENGTH = 200_000
MAX_MACRO_LENGTH = 1000
MAX_CONCATENATED_PARTS = 50

_ENTRY_START = re.compile(r"@(?!string|comment|preamble)\w+\s*[{(]\s*([^,\s]*)", re.IGNORECASE)
_VALUE_DELIMITER = re.compile(r'\\.|[{}"#]')
# Mendeley writes {\_} in a URL or DOI, and Zotero writes \_.
_VERBATIM_ESCAPE = re.compile(r"\{\\([_%&#~$])(?:\{\})?\}|\\([_%&#~$])")


# bibtexparser's warnings quote the user's file.
logging.getLogger("bibtexparser").setLevel(logging.CRITICAL)


class _RawEntry(NamedTuple):
    line: int
    key: str
    # LaTeX values by lower-case name. None if the entry's syntax is broken.
    fields: dict[str, str] | None


def count_bibtex_entries(text: str) -> int:
    return len(_ENTRY_START.findall(text))


def parse_bibtex(text: str) -> Iterator[LibraryEntry]:
    raw_entries = list(_read_raw_entries(text))
    fields_by_key = {entry.key.lower(): entry.fields or {} for entry in raw_entries}
    for line, key, fields in raw_entries:
        citation_key = normalize_text(key) or None
        if fields is None:
            yield LibraryEntry(line, citation_key, record=None)
        else:
            parent_key = fields.get("crossref", "").strip().lower()
            inherited = _inherit_fields(fields_by_key.get(parent_key, {})) if parent_key else {}
            yield _convert_entry(line, citation_key, inherited | fields)


def _read_raw_entries(text: str) -> Iterator[_RawEntry]:
    # No middleware: it resolves no `#` concatenation, and decodes LaTeX even in a DOI or URL.
    library = parse_string(text, parse_stack=[])
    macros: dict[str, str] = {}
    for block in library.blocks:
        line = (block.start_line or 0) + 1
        # A repeated citation key or field fails a block whose entry is still complete.
        content = block
        while isinstance(content, ParsingFailedBlock) and content.ignore_error_block is not None:
            content = content.ignore_error_block
        if isinstance(content, String):
            macros[content.key.lower()] = _resolve_value(content.value, macros)[:MAX_MACRO_LENGTH]
        elif isinstance(content, Entry):
            fields = {
                field.key.lower(): _resolve_value(field.value, macros) for field in content.fields
            }
            yield _RawEntry(line, content.key, fields)
        elif isinstance(content, ParsingFailedBlock) and (
            match := _ENTRY_START.search(content.raw or "")
        ):
            yield _RawEntry(line, match[1], fields=None)


def _inherit_fields(parent_fields: dict[str, str]) -> dict[str, str]:
    """Return what an entry takes from its `crossref`. The volume's DOI and file are not its own."""
    fields = {"booktitle": parent_fields.get("title", "")} | parent_fields
    return {name: fields[name] for name in INHERITED_FIELDS if name in fields}


def _convert_entry(line: int, citation_key: str | None, fields: dict[str, str]) -> LibraryEntry:
    def get_text(*names: str) -> str:
        return decode_latex(next(filter(None, map(fields.get, names)), ""))

    def get_verbatim(name: str) -> str:
        return _VERBATIM_ESCAPE.sub(r"\1\2", fields.get(name, "")).strip("{} ")

    eprint_archive = get_text("archiveprefix", "eprinttype") or "arXiv"
    identifiers, url = read_locations(
        get_verbatim("doi"),
        [
            get_verbatim("url"),
            get_verbatim("howpublished").removeprefix(r"\url{"),
            f"{eprint_archive}:{get_verbatim('eprint')}",
            f"PMID:{get_verbatim('pmid')}",
            get_verbatim("pmcid"),
            # Zotero keeps an arXiv id in `note`, and Google Scholar in `journal`.
            *re.findall(r"arXiv: ?\S+", f"{get_verbatim('note')} {get_verbatim('journal')}"),
        ],
    )
    record = PaperRecord(
        title=": ".join(filter(None, (get_text("title"), get_text("subtitle")))),
        identifiers=identifiers,
        year=parse_year(get_text("year", "date")),
        venue=get_text(*VENUE_FIELDS) or None,
        volume=get_text("volume") or None,
        pages=re.sub(r"\s*[–—-]+\s*", "-", get_text("pages")) or None,
        abstract=get_text("abstract") or None,
        landing_url=url,
    ).replace_authors(_parse_authors(fields.get("author") or fields.get("editor", "")))
    file_names = _parse_file_names(fields.get("file", ""))
    return LibraryEntry(line, citation_key, record, file_names)


def _resolve_value(raw_value: str, macros: dict[str, str]) -> str:
    """Joins the parts of `"Proc. " # acl # {2020}`, removing delimiters and expanding macros."""
    parts = (
        part.strip() for part in islice(_split_concatenation(raw_value), MAX_CONCATENATED_PARTS)
    )
    return "".join(
        part[1:-1] if part.startswith(("{", '"')) else macros.get(part.lower(), part)
        for part in parts
    )[:MAX_VALUE_LENGTH]


def _split_concatenation(raw_value: str) -> Iterator[str]:
    depth, is_quoted, part_start = 0, False, 0
    for match in _VALUE_DELIMITER.finditer(raw_value):
        if match[0] in "{}":
            depth += 1 if match[0] == "{" else -1
        elif match[0] == '"' and depth == 0:
            is_quoted = not is_quoted
        elif match[0] == "#" and depth == 0 and not is_quoted:
            yield raw_value[part_start : match.start()]
            part_start = match.end()
    yield raw_value[part_start:]


def _parse_authors(value: str) -> list[CslName]:
    names = split_multiple_persons_names(normalize_text(value))
    return [_parse_author(name) for name in names if name != "others"]


def _parse_author(name: str) -> CslName:
    # EndNote marks an organization with a trailing comma.
    if name.endswith(","):
        return build_name(decode_latex(name.rstrip(",")))
    parts = parse_single_name_into_parts(name, strict=False)
    word_groups = (parts.von + parts.last, parts.first, parts.jr)
    return build_name(*(decode_latex(" ".join(words)) for words in word_groups))


def _parse_file_names(value: str) -> list[str]:
    """Reads `description:path:type;…`, where a path may have escaped Windows separators."""
    parts = re.split("[:;]", value.replace("\\\\", "/").replace(r"$\backslash$", "/"))
    paths = [part for part in parts if part.lower().endswith(".pdf")]
    # Mendeley encodes accents in LaTeX, inside braces. Elsewhere a backslash separates directories.
    return [fold_file_name(decode_latex(path) if "{" in path else path) for path in paths]
