"""Reads the words of a page and groups adjacent ones into line segments."""

import re
from itertools import pairwise
from typing import NamedTuple

import numpy as np
import pypdfium2

from pincite.pdf.glyphs import FloatArray, GlyphReader
from pincite.pdf.layout import Line
from pincite.pdf.normalization import normalize_word

MAX_WORD_LENGTH = 200
# PDFium puts no line break after a line-end hyphen, and CJK text has no spaces.
WORD_PATTERN = re.compile(rf"[^\s\x02\ufffe。？！]{{1,{MAX_WORD_LENGTH}}}[\x02\ufffe。？！]?")
LINE_BREAK_PATTERN = re.compile(r"[\n\x02\ufffe]")
# Text further from horizontal or vertical is a watermark.
MAX_SLANT_DEGREES = 20
# Distances are multiples of the font size.
MAX_WORD_GAP = 0.95
MAX_VERTICAL_SHIFT = 0.8
ASCENT = 0.8
DESCENT = 0.22
# How far a superscript or a subscript may protrude from the box of its line.
MAX_OVERHANG = 0.15
CAPITAL_HEIGHT = 0.68


class Run(NamedTuple):
    """The style of the words between two of PDFium's line breaks."""

    font_size: float
    font_name: str
    has_single_font: bool
    quarter_turns: int
    is_slanted: bool


def read_run(reader: GlyphReader, starts: list[int], lengths: list[int]) -> Run:
    # The longest word is unlikely to be a footnote mark, a drop cap or a formula.
    length = max(lengths)
    index = starts[lengths.index(length)] + length // 2
    font_size, angle = reader.read_style(index)
    font_name = reader.read_font_name(index)
    has_single_font = len(starts) == 1 or (
        reader.read_font_name(starts[0]) == font_name == reader.read_font_name(starts[-1])
    )
    quarter_turns = round(angle / 90) if np.isfinite(angle) else 0
    is_slanted = abs(angle - 90 * quarter_turns) > MAX_SLANT_DEGREES
    return Run(font_size, font_name, has_single_font, quarter_turns % 4, is_slanted)


def turn_upright(boxes: FloatArray, turns: FloatArray, page_box: tuple[float, ...]) -> FloatArray:
    """Converts page coordinates to left, top, right and bottom in each row's upright frame."""
    page_left, page_bottom, page_right, page_top = page_box
    width, height = page_right - page_left, page_top - page_bottom
    left, bottom, right, top = boxes.T
    frame = np.array([left - page_left, page_top - top, right - page_left, page_top - bottom])
    upright = frame
    for turn in range(1, int(turns.max()) + 1):
        frame = np.array([height - frame[3], frame[0], height - frame[1], frame[2]])
        width, height = height, width
        upright = np.where(turns == turn, frame, upright)
    return upright


def correct_font_size(font_size: float, glyph_heights: list[float]) -> float:
    """Type 3 fonts declare arbitrary sizes, so the height of their glyphs stands in."""
    tallest = max(glyph_heights)
    if tallest / 3 < font_size < max(12.0, 4 * tallest) and font_size > 1.5:
        return font_size
    return max(1.0, sorted(glyph_heights)[len(glyph_heights) * 3 // 4] / CAPITAL_HEIGHT)


def read_segments(
    page: pypdfium2.PdfPage, reader: GlyphReader, text: str, rotation: int
) -> list[Line]:
    """Returns the visible words in content stream order, split at line ends and wide gaps.

    `rotation` is the clockwise angle in degrees at which the page is displayed.
    """
    matches = list(WORD_PATTERN.finditer(text))
    if not matches:
        return []
    starts, words = [match.start() for match in matches], [match[0] for match in matches]
    lengths = list(map(len, words))
    first_boxes = reader.read_boxes(starts)
    last_boxes = reader.read_boxes([match.end() - 1 for match in matches])
    boxes = np.hstack(
        [np.minimum(first_boxes, last_boxes)[:, :2], np.maximum(first_boxes, last_boxes)[:, 2:]]
    )

    line_ends = [match.end() for match in LINE_BREAK_PATTERN.finditer(text)]
    run_bounds = sorted({0, len(words), *np.searchsorted(starts, line_ends).tolist()})
    runs = [read_run(reader, starts[i:j], lengths[i:j]) for i, j in pairwise(run_bounds)]
    run_indexes = np.repeat(np.arange(len(runs)), np.diff(run_bounds))
    turns = np.array([run.quarter_turns for run in runs])[run_indexes]
    page_box = page.get_bbox()
    upright = turn_upright(boxes, turns, page_box)
    heights = (upright[3] - upright[1]).tolist()
    runs = [
        run._replace(font_size=correct_font_size(run.font_size, heights[i:j]))
        for run, (i, j) in zip(runs, pairwise(run_bounds), strict=True)
    ]

    words = list(map(normalize_word, words))
    centers = (boxes[:, :2] + boxes[:, 2:]) / 2
    is_visible = ((centers >= page_box[:2]) & (centers <= page_box[2:])).all(axis=1)
    is_visible &= ~np.array([run.is_slanted for run in runs])[run_indexes]
    kept = np.flatnonzero(is_visible & np.array(list(map(bool, words))))
    return build_segments(
        [words[index] for index in kept.tolist()],
        upright[:, kept],
        [runs[index] for index in run_indexes[kept].tolist()],
        rotation // 90,
    )


def build_segments(
    words: list[str], boxes: FloatArray, runs: list[Run], page_turns: int
) -> list[Line]:
    """`boxes` has one column, and `runs` one item, per word."""
    if not words:
        return []
    left, top, right, bottom = boxes
    sizes = np.array([run.font_size for run in runs])
    turns = np.array([run.quarter_turns for run in runs])
    pair_sizes = np.maximum(sizes[1:], sizes[:-1])
    middle = (top + bottom) / 2
    is_break = (
        (np.maximum(left[1:] - right[:-1], left[:-1] - right[1:]) > MAX_WORD_GAP * pair_sizes)
        | (np.abs(np.diff(middle)) > MAX_VERTICAL_SHIFT * pair_sizes)
        | (np.diff(turns) != 0)
    )
    bounds = [0, *(np.flatnonzero(is_break) + 1).tolist(), len(words)]
    lefts, rights, bottoms = left.tolist(), right.tolist(), bottom.tolist()
    tops, lengths = top.tolist(), list(map(len, words))
    segments = []
    for start, end in pairwise(bounds):
        longest_index = lengths.index(max(lengths[start:end]), start)
        run = runs[longest_index]
        # Descenders lower many words and superscripts raise a few, hence the lower tercile.
        word_bottoms = sorted(bottoms[start:end])
        baseline = word_bottoms[(end - start) // 3] if end - start > 5 else bottoms[longest_index]
        word_lefts, word_rights = lefts[start:end], rights[start:end]
        overhang = MAX_OVERHANG * run.font_size
        segments.append(
            Line(
                text=" ".join(words[start:end]),
                word_lefts=word_lefts,
                word_rights=word_rights,
                left=min(word_lefts),
                top=min(baseline - ASCENT * run.font_size, min(tops[start:end]) + overhang),
                right=max(word_rights),
                bottom=max(baseline + DESCENT * run.font_size, word_bottoms[-1] - overhang),
                baseline=baseline,
                font_size=run.font_size,
                font_name=run.font_name,
                has_single_font=run.has_single_font,
                turn_count=(page_turns - run.quarter_turns) % 4,
                stream_index=start,
            )
        )
    return segments
