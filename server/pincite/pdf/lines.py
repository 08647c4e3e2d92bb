"""Joins the segments of a row into a line, without line numbers and never across a gutter."""

import re
from collections import Counter
from dataclasses import replace
from itertools import pairwise

from pincite.pdf.layout import Line, are_sizes_similar
from pincite.pdf.words import ASCENT, DESCENT

MIN_LINE_NUMBER_COUNT = 6
MIN_PROSE_LENGTH = 28
MIN_COLUMN_LINE_COUNT = 4
MAX_FORMULA_PART_COUNT = 6
MAX_FORMULA_PART_LENGTH = 12
MAX_ROW_SIZE_RATIO = 2.2
# Distances are multiples of the font size.
MAX_BASELINE_SHIFT = 0.5
MAX_FORMULA_SHIFT = 0.8
MIN_CELL_GAP = 1.4
MAX_INDENT = 2.5
MAX_JUSTIFIED_GAP = 5.0
JUSTIFIED_GAP_TOLERANCE = 0.4
MIN_DROP_CAP_HEIGHT = 1.7
# "A" and "I" are words of their own.
DROP_CAP_PATTERN = re.compile("[B-HJ-Z] [a-z]+ [a-z]{2}")


def is_prose(segment: Line) -> bool:
    return len(segment.text) >= MIN_PROSE_LENGTH


def drop_first_word(segment: Line) -> Line:
    return replace(
        segment,
        text=segment.text.partition(" ")[2],
        word_lefts=segment.word_lefts[1:],
        word_rights=segment.word_rights[1:],
        left=segment.word_lefts[1],
    )


def find_line_numbers(segments: list[Line]) -> set[int]:
    """Returns the stream indexes of evenly increasing numbers that lie outside the text."""
    numbered = [
        (segment, int(word))
        for segment in segments
        if (word := segment.text.partition(" ")[0]).isdecimal() and len(word) <= 5
    ]
    if len(numbered) < MIN_LINE_NUMBER_COUNT:
        return set()
    text_spans = [
        (segment.word_lefts[segment.text.partition(" ")[0].isdecimal()], segment.right)
        for segment in segments
        if is_prose(segment) and " " in segment.text
    ]
    if len(text_spans) < MIN_COLUMN_LINE_COUNT:
        return set()
    # Running headers may reach into the margin, so the outermost tenth is ignored.
    outlier_count = len(text_spans) // 10
    text_left = sorted(left for left, _ in text_spans)[outlier_count]
    text_right = sorted(right for _, right in text_spans)[-1 - outlier_count]
    indexes: set[int] = set()
    for column in (
        [item for item in numbered if item[0].word_rights[0] < text_left],
        [item for item in numbered if item[0].left > text_right],
    ):
        column.sort(key=lambda item: item[0].baseline)
        steps = Counter(second[1] - first[1] for first, second in pairwise(column))
        is_even = max(steps[1], steps[5]) >= 0.7 * len(column)
        if len(column) >= MIN_LINE_NUMBER_COUNT and is_even:
            indexes.update(segment.stream_index for segment, _ in column)
    return indexes


def remove_line_numbers(segments: list[Line]) -> list[Line]:
    indexes = find_line_numbers(segments)
    return [
        drop_first_word(segment) if segment.stream_index in indexes else segment
        for segment in segments
        if segment.stream_index not in indexes or " " in segment.text
    ]


def find_column_lefts(segments: list[Line]) -> list[int]:
    counts = Counter(round(segment.left / 4) * 4 for segment in segments if is_prose(segment))
    return [left for left, count in counts.items() if count >= MIN_COLUMN_LINE_COUNT]


def continues_row(row: list[Line], segment: Line, column_lefts: list[int]) -> bool:
    previous = row[-1]
    main = max(row[-MAX_FORMULA_PART_COUNT:], key=lambda item: item.right - item.left)
    size = max(main.font_size, segment.font_size)
    gap = segment.left - previous.right
    # The parts of a fraction or of stacked indexes are short, and shift both ways.
    is_formula = min(len(previous.text), len(segment.text)) <= MAX_FORMULA_PART_LENGTH
    max_shift = MAX_FORMULA_SHIFT if is_formula and gap < size else MAX_BASELINE_SHIFT
    if (
        previous.turn_count != segment.turn_count
        or abs(main.baseline - segment.baseline) > max_shift * size
        or not are_sizes_similar(main.font_size, segment.font_size, MAX_ROW_SIZE_RATIO)
        or (gap < -size and not (is_formula and segment.left > row[0].left + size))
    ):
        return False
    # A list marker or a section number stays with its text.
    if len(previous.text) <= 6 and gap < MAX_INDENT * size:
        return True
    return not any(
        previous.right < left and -4 <= segment.left - left <= MAX_INDENT * size
        for left in column_lefts
    )


def count_cells(segments: list[Line], font_size: float) -> int:
    gaps = [(second.left - first.right) / font_size for first, second in pairwise(segments)]
    is_justified = (
        max(gaps) < min(MAX_JUSTIFIED_GAP, min(gaps) + JUSTIFIED_GAP_TOLERANCE)
        and not any(" " in segment.text for segment in segments)
        and any(segment.text.islower() for segment in segments[1:])
    )
    return 1 if is_justified else 1 + sum(gap > MIN_CELL_GAP for gap in gaps)


def join_drop_cap(line: Line) -> Line:
    """Joins a tall initial to its word, and keeps the line's box off the lines beside it."""
    is_tall = line.bottom - line.top > MIN_DROP_CAP_HEIGHT * line.font_size
    if not (is_tall and DROP_CAP_PATTERN.match(line.text)):
        return line
    return replace(
        line,
        text=line.text.replace(" ", "", 1),
        word_lefts=[line.left, *line.word_lefts[2:]],
        word_rights=line.word_rights[1:],
        top=line.baseline - ASCENT * line.font_size,
        bottom=line.baseline + DESCENT * line.font_size,
    )


def join_segments(segments: list[Line]) -> Line:
    if len(segments) == 1:
        return segments[0]
    longest = max(segments, key=lambda segment: len(segment.text))
    return replace(
        longest,
        text=" ".join(segment.text for segment in segments),
        word_lefts=[left for segment in segments for left in segment.word_lefts],
        word_rights=[right for segment in segments for right in segment.word_rights],
        left=min(segment.left for segment in segments),
        top=min(segment.top for segment in segments),
        right=max(segment.right for segment in segments),
        bottom=max(segment.bottom for segment in segments),
        stream_index=segments[0].stream_index,
        cell_count=count_cells(segments, longest.font_size),
    )


def build_lines(segments: list[Line]) -> list[Line]:
    segments = remove_line_numbers(segments)
    column_lefts = find_column_lefts(segments)
    rows: list[list[Line]] = []
    for segment in segments:
        if rows and continues_row(rows[-1], segment, column_lefts):
            rows[-1].append(segment)
        else:
            rows.append([segment])
    return [join_drop_cap(join_segments(row)) for row in rows]
