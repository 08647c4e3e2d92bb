"""Turns a paragraph's lines into text, and ranges of that text back into boxes."""

from bisect import bisect_left, bisect_right
from collections.abc import Container
from itertools import pairwise

from pincite.pdf.layout import Line, Page
from pincite.pdf.normalization import is_syllable_break
from pincite.pdf.paragraphs import Paragraph
from pincite.pdf.sentences import Span, limit_spans, split_sentences
from pincite.pdf.types import Box, ChunkKind, ExtractedChunk, Sentence

# Table rows and figure labels that are shorter say nothing alone, and join the next one.
MIN_ROW_LENGTH = 20
HORIZONTAL_PADDING_POINTS = 0.5


class LineText:
    """The text of consecutive lines, with words that a line break divided joined again."""

    def __init__(self, page: Page, lines: list[Line], vocabulary: Container[str]) -> None:
        self._page, self._lines = page, lines
        parts = [get_joined_text(line, below, vocabulary) for line, below in pairwise(lines)]
        self.line_starts = [0]
        for part in parts:
            self.line_starts.append(self.line_starts[-1] + len(part))
        self.text = "".join(parts) + lines[-1].text

    def get_boxes(self, start: int, end: int) -> list[Box]:
        """Returns one box for each line that `text[start:end]` touches."""
        first, stop = bisect_right(self.line_starts, start) - 1, bisect_left(self.line_starts, end)
        boxes = []
        for line, offset in zip(self._lines[first:stop], self.line_starts[first:stop], strict=True):
            left, right = line.get_span(max(0, start - offset), end - offset)
            left, right = left - HORIZONTAL_PADDING_POINTS, right + HORIZONTAL_PADDING_POINTS
            boxes.append(
                self._page.convert_box((left, line.top, right, line.bottom), line.turn_count)
            )
        return boxes


def get_joined_text(line: Line, below: Line, vocabulary: Container[str]) -> str:
    """Returns the line's text with the separator that precedes the next line."""
    text = line.text
    if text[-1] == "-" and text[-2:-1].isalnum():
        first_part, second_part = text[:-1].rpartition(" ")[2], below.text.partition(" ")[0]
        return text[:-1] if is_syllable_break(first_part, second_part, vocabulary) else text
    is_ideographic = all("\u3040" <= item <= "\u9fff" for item in (text[-1], below.text[0]))
    return text if is_ideographic else f"{text} "


def split_rows(line_text: LineText) -> list[Span]:
    text, spans, start = line_text.text, [], 0
    for next_start in line_text.line_starts[1:]:
        is_long_enough = min(next_start - start, len(text) - next_start) >= MIN_ROW_LENGTH
        if is_long_enough and text[next_start - 1] == " ":
            spans.append((start, next_start - 1))
            start = next_start
    return limit_spans(text, [*spans, (start, len(text))])


def build_chunk(paragraph: Paragraph, vocabulary: Container[str]) -> ExtractedChunk:
    lines = [line for block in paragraph.blocks for line in block.lines]
    line_text = LineText(paragraph.page, lines, vocabulary)
    text = line_text.text
    spans = split_rows(line_text) if paragraph.kind == ChunkKind.TABLE else split_sentences(text)
    sentences = [
        Sentence(
            start,
            end,
            line_text.get_boxes(start, end),
            continues_on_next_page=paragraph.continues_on_next_page and end == len(text),
        )
        for start, end in spans
    ]
    return ExtractedChunk(
        page=paragraph.page.number,
        text=text,
        kind=paragraph.kind,
        sentences=sentences,
        headings=paragraph.headings,
        is_section_start=paragraph.is_section_start,
    )
