"""Finds a quote in a text, and the boxes of a range of a chunk's text."""

import re
import unicodedata
from collections.abc import Iterator
from itertools import accumulate
from typing import Literal

from pincite.pdf.types import Box, Sentence

HYPHENS = "-\u2010\u2011\u00ad\ufffe"
LIGATURES = "\ufb00\ufb01\ufb02\ufb03\ufb04\ufb05\ufb06\u0132\u0133"
# Extraction removes a line-end hyphen, which a reader's selection keeps, and nothing else tells
# it from a hyphen inside a word. One beside a digit can be a sign or a range, so it stays.
IGNORED_TEXT = re.compile(rf"(?<=[^\W\d_])[{HYPHENS}]\s*(?=[^\W\d_])|(?<=\d)(\s+)(?=\d)|\s+")
# Only line boxes are stored, so a cut inside a line is estimated and widened by this much.
CUT_MARGIN_CHARACTERS = 3


def find_quote(text: str, quote: str) -> tuple[int, int] | None:
    """Returns the range of `text` that `quote` equals, up to whitespace, ligatures and hyphens.

    A match cannot split a number or drop its sign: "5%" is not found in "15%", "0.5%" or "-5%".
    """
    for start, end in _find_matches(text, quote.strip()):
        if not _splits_number(text, start) and not _splits_number(text, end):
            return start, end
    return None


def clip_boxes(sentence: Sentence, start: int, end: int) -> list[Box]:
    """Returns the boxes of the part of `sentence` in the range `[start, end)` of its chunk."""
    if start >= sentence.end or end <= sentence.start:
        return []
    if start <= sentence.start and end >= sentence.end:
        return list(sentence.boxes)
    widths = [right - left for left, _, right, _ in sentence.boxes]
    character_width = sum(widths) / (sentence.end - sentence.start)
    first = (start - sentence.start - CUT_MARGIN_CHARACTERS) * character_width
    last = (end - sentence.start + CUT_MARGIN_CHARACTERS) * character_width
    offsets = accumulate(widths, initial=0.0)
    boxes = (
        (left + max(0.0, first - offset), top, min(right, left + last - offset), bottom)
        for (left, top, right, bottom), offset in zip(sentence.boxes, offsets, strict=False)
    )
    return [box for box in boxes if box[0] < box[2]]


def _find_matches(text: str, quote: str) -> Iterator[tuple[int, int]]:
    """Yields the first exact match, which needs no folding of `text`, and then all others."""
    if not quote:
        return
    if (start := text.find(quote)) >= 0:
        yield start, start + len(quote)
    folded_quote = "".join(character for _, character in _fold_characters(quote))
    characters = list(_fold_characters(text))
    folded_text = "".join(character for _, character in characters)
    for match in re.finditer(f"(?={re.escape(folded_quote)})", folded_text):
        yield characters[match.start()][0], characters[match.start() + len(folded_quote) - 1][0] + 1


def _fold_characters(text: str) -> Iterator[tuple[int, str]]:
    """Yields the characters that take part in matching, each with its index in `text`."""
    ignored_indexes: set[int] = set()
    for match in IGNORED_TEXT.finditer(text):
        # One space between digits stays, so that "1 2" does not match "12".
        ignored_indexes.update(range(match.start() + bool(match.group(1)), match.end()))
    for index, character in enumerate(text):
        if index in ignored_indexes:
            continue
        if character.isascii():
            yield index, " " if character.isspace() else character
        else:
            form: Literal["NFD", "NFKD"] = "NFKD" if character in LIGATURES else "NFD"
            folded = " " if character.isspace() else unicodedata.normalize(form, character)
            yield from ((index, part) for part in folded)


def _splits_number(text: str, index: int) -> bool:
    before, after = text[max(0, index - 2) : index], text[index : index + 2]
    return bool(re.search(r"\d\0[.,]?\d|\d[.,]\0\d|(?<!\w)[-−+]\0\d", f"{before}\0{after}"))
