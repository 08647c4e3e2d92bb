"""The lines and blocks of a page, shared by the stages of extraction.

Coordinates are points from the top left of the page, after turning it so that the text is upright.
"""

import re
from dataclasses import dataclass

from pincite.pdf.types import Box

SENTENCE_END_PATTERN = re.compile(r"[.?!。？！][\"'”’)\]]*(?:\d{1,3}(?:[,–-]\d{1,3})*)?$")
# Sizes within this ratio count as equal; OCR layers estimate the size of each line.
SIMILAR_SIZE_RATIO = 1.16


@dataclass(slots=True, eq=False)
class Line:
    # Words joined by single spaces, with the edges of each word.
    text: str
    word_lefts: list[float]
    word_rights: list[float]
    left: float
    top: float
    right: float
    bottom: float
    baseline: float
    font_size: float
    font_name: str
    has_single_font: bool
    # Clockwise quarter turns from the upright frame to the displayed page.
    turn_count: int
    # The position in the page's content stream.
    stream_index: int
    # The number of groups of words that wide gaps separate.
    cell_count: int = 1

    def get_span(self, start: int, end: int) -> tuple[float, float]:
        """Returns the left and right of the words that `text[start:end]` touches."""
        if start == 0 and end >= len(self.text):
            return self.left, self.right
        first, last = self.text.count(" ", 0, start), self.text.count(" ", 0, end - 1)
        return min(self.word_lefts[first : last + 1]), max(self.word_rights[first : last + 1])


@dataclass(slots=True, eq=False)
class Block:
    """Consecutive lines of one paragraph, heading or table within one column."""

    lines: list[Line]
    text: str
    left: float
    top: float
    right: float
    bottom: float
    font_size: float

    @property
    def turn_count(self) -> int:
        return self.lines[0].turn_count

    @property
    def stream_index(self) -> int:
        return self.lines[0].stream_index


@dataclass(slots=True, eq=False)
class Page:
    number: int
    # Of the displayed page.
    width: float
    height: float
    # The entry of the PDF's page label table; empty without one.
    label: str
    blocks: list[Block]
    needs_ocr: bool
    has_ocr_text: bool
    has_annotations: bool

    def convert_box(self, box: Box, turn_count: int) -> Box:
        """Converts points in an upright frame to fractions of the displayed page."""
        width, height = (self.height, self.width) if turn_count % 2 else (self.width, self.height)
        left, top, right, bottom = box[0] / width, box[1] / height, box[2] / width, box[3] / height
        for _ in range(turn_count):
            left, top, right, bottom = 1 - bottom, left, 1 - top, right
        return (
            clamp_fraction(left),
            clamp_fraction(top),
            clamp_fraction(right),
            clamp_fraction(bottom),
        )

    def get_block_box(self, block: Block) -> Box:
        return self.convert_box(
            (block.left, block.top, block.right, block.bottom), block.turn_count
        )


def clamp_fraction(value: float) -> float:
    """Limits `value` to 0–1 and to four decimals, at a third of the cost of `round`."""
    return int(value * 10_000) / 10_000 if 0 < value < 1 else float(value >= 1)


def ends_sentence(text: str) -> bool:
    return SENTENCE_END_PATTERN.search(text[-20:]) is not None


def are_sizes_similar(first: float, second: float, ratio: float = SIMILAR_SIZE_RATIO) -> bool:
    return first <= ratio * second and second <= ratio * first


def overlaps_horizontally(first: Line | Block, second: Line | Block) -> bool:
    return first.left < second.right and second.left < first.right
