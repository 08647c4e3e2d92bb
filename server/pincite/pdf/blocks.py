"""Groups the lines of a page into paragraphs, headings and tables."""

import re
import statistics
from collections import defaultdict

from pincite.pdf.layout import Block, Line, are_sizes_similar, ends_sentence, overlaps_horizontally
from pincite.pdf.lines import is_prose

# Some producers write the lines of up to three columns and a margin note alternately.
OPEN_GROUP_COUNT = 4
# Distances are multiples of the font size.
DEFAULT_LINE_SPACING = 1.25
MAX_LINE_SPACING = 3.0
LINE_SPACING_TOLERANCE = 0.3
MIN_INDENT = 0.6
MAX_HEADING_LINE_COUNT = 3
ITEM_PATTERN = re.compile(r"[•▪◦●■]|\[\d{1,3}\] [A-Z]")
ABSTRACT_LABEL_PATTERN = re.compile(
    r"(?:Abstract|ABSTRACT|Summary|SUMMARY|摘 ?要) ?[:：.—–-]|(?:Abstract|ABSTRACT) [A-Z]"
)
CAPTION_PATTERN = re.compile(
    r"(?:(?:Supplementary|Extended Data|Appendix) )?"
    r"(?i:fig(?:ure|ura|\.)?|tab(?:le|la|elle|\.)|algorithm|scheme|abbildung|图|表) ?"
    r"[A-Z]?(?:\d+(?:\.\d+)*|[IVX]+)(?:\s*[:.|—–]|$| [A-Z\u4e00-\u9fff])"
)


def measure_line_spacings(lines: list[Line]) -> dict[int, float]:
    """Returns the usual baseline distance within a sentence, by rounded font size."""
    spacings: defaultdict[int, list[float]] = defaultdict(list)
    for index, line in enumerate(lines):
        if not is_prose(line) or ends_sentence(line.text):
            continue
        for below in lines[index + 1 : index + OPEN_GROUP_COUNT]:
            spacing = (below.baseline - line.baseline) / line.font_size
            if 0.8 < spacing < MAX_LINE_SPACING and overlaps_horizontally(line, below):
                spacings[round(line.font_size)].append(spacing)
                break
    return {size: statistics.median_low(items) for size, items in spacings.items() if items[1:]}


def is_next_line(above: Line, line: Line, spacings: dict[int, float]) -> bool:
    size = max(above.font_size, line.font_size)
    max_spacing = spacings.get(round(above.font_size), DEFAULT_LINE_SPACING)
    if line.text[0].islower() and not ends_sentence(above.text):
        # Inline formulas push lines apart.
        max_spacing += LINE_SPACING_TOLERANCE
    return (
        above.turn_count == line.turn_count
        and 0.3 < (line.baseline - above.baseline) / size < max_spacing + LINE_SPACING_TOLERANCE
        and overlaps_horizontally(above, line)
        and are_sizes_similar(above.font_size, line.font_size)
    )


def group_adjacent_lines(lines: list[Line]) -> list[list[Line]]:
    spacings = measure_line_spacings(lines)
    groups: list[list[Line]] = []
    open_groups: list[list[Line]] = []
    for line in lines:
        group = next((item for item in open_groups if is_next_line(item[-1], line, spacings)), [])
        if not group:
            groups.append(group)
        group.append(line)
        open_groups = [group, *(item for item in open_groups if item is not group)]
        del open_groups[OPEN_GROUP_COUNT:]
    return groups


def starts_paragraph(paragraph: list[Line], line: Line, group_right: float) -> bool:
    above = paragraph[-1]
    if ITEM_PATTERN.match(line.text) or ABSTRACT_LABEL_PATTERN.match(line.text):
        return True
    if line.text[0].islower():
        return False
    # The writer ended the line if the next word would have fitted on it.
    first_word_width = line.word_rights[0] - line.word_lefts[0]
    is_short = above.right + first_word_width + 2 * line.font_size < group_right
    changes_font = above.font_name != line.font_name
    if ends_sentence(above.text):
        is_indented = line.left - above.left > MIN_INDENT * line.font_size
        is_item = len(paragraph) == 1 and ITEM_PATTERN.match(above.text)
        starts_heading = changes_font and line.has_single_font and above.has_single_font
        return is_short or (is_indented and not is_item) or starts_heading or line.cell_count > 2
    if line.cell_count > 1 or above.cell_count > 2:
        return False
    ends_heading = (
        len(paragraph) <= MAX_HEADING_LINE_COUNT
        and changes_font
        and all(item.has_single_font and item.font_name == above.font_name for item in paragraph)
    )
    return is_short and (ends_heading or (len(paragraph) == 1 and is_prose(line)))


def build_block(lines: list[Line]) -> Block:
    return Block(
        lines=lines,
        text=" ".join([line.text for line in lines]),
        left=min([line.left for line in lines]),
        top=lines[0].top,
        right=max([line.right for line in lines]),
        bottom=lines[-1].bottom,
        font_size=sorted([line.font_size for line in lines])[len(lines) // 2],
    )


def build_blocks(lines: list[Line]) -> list[Block]:
    """Returns the blocks in content stream order."""
    paragraphs: list[list[Line]] = []
    for group in group_adjacent_lines(lines):
        paragraphs.append([group[0]])
        for index, line in enumerate(group[1:]):
            # Text may flow around a figure, so only nearby lines give the right edge.
            right = max([item.right for item in group[max(0, index - 2) : index + 3]])
            if starts_paragraph(paragraphs[-1], line, right):
                paragraphs.append([])
            paragraphs[-1].append(line)
    return sorted(map(build_block, paragraphs), key=lambda block: block.stream_index)
