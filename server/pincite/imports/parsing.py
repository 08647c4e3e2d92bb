"""Reads an exported library file."""

import io

from pincite.errors import InvalidInputError, TooLargeError
from pincite.imports.bibtex import count_bibtex_entries, parse_bibtex
from pincite.imports.entries import LibraryEntry
from pincite.imports.ris import count_ris_records, parse_ris

MAX_ENTRY_COUNT = 5000
MAX_FILE_BYTES = 30 * 1024 * 1024


def parse_library_file(content: bytes) -> list[LibraryEntry]:
    """Returns every entry of a BibTeX or RIS file, including the broken ones."""
    try:
        text = io.TextIOWrapper(io.BytesIO(content), encoding="utf-8-sig").read()
    except UnicodeDecodeError as error:
        raise InvalidInputError(
            "import_not_utf8", "The file is not UTF-8 text. Export it again with UTF-8 encoding."
        ) from error

    # The content decides the format, because EndNote names both kinds of export *.txt.
    ris_count, bibtex_count = count_ris_records(text), count_bibtex_entries(text)
    if max(ris_count, bibtex_count) > MAX_ENTRY_COUNT:
        raise TooLargeError(
            "import_too_many_entries", f"The file has more than {MAX_ENTRY_COUNT} entries."
        )
    entries = list(parse_ris(text) if ris_count > bibtex_count else parse_bibtex(text))
    if not entries:
        raise InvalidInputError("import_no_entries", "The file has no BibTeX or RIS entries.")
    return entries
