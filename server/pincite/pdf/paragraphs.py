"""Classifies blocks and joins those that one paragraph spans."""

import re
from dataclasses import dataclass

from pincite.pdf.blocks import ABSTRACT_LABEL_PATTERN, CAPTION_PATTERN, ITEM_PATTERN
from pincite.pdf.headings import (
    ABSTRACT_NAMES,
    REFERENCE_NAMES,
    BodyStyle,
    Heading,
    is_standard_heading,
    open_section,
    parse_heading,
)
from pincite.pdf.layout import Block, Page, are_sizes_similar, ends_sentence
from pincite.pdf.lines import is_prose
from pincite.pdf.types import ChunkKind

MIN_PARAGRAPH_LENGTH = 60
# Footnotes are often only a tenth smaller than the text that they interrupt.
SAME_SIZE_RATIO = 1.07
MAX_STACKED_HEADING_COUNT = 3
REFERENCE_PATTERN = re.compile(r"\[?\d{1,3}[.\]]? .{0,200}?[A-Z]\..{10,400}\b(?:19|20)\d\d\b")
MIN_REFERENCE_RUN_LENGTH = 4
PROSE_KINDS = (ChunkKind.BODY, ChunkKind.ABSTRACT)


@dataclass(slots=True, eq=False)
class Paragraph:
    page: Page
    blocks: list[Block]
    kind: ChunkKind
    headings: list[str]
    is_section_start: bool
    continues_on_next_page: bool = False


def is_table(block: Block) -> bool:
    # One gap is also what a list marker or an equation number leaves.
    gap_count = sum(min(2, line.cell_count - 1) for line in block.lines)
    return gap_count > len(block.lines) or (gap_count == len(block.lines) > 1)


def is_running_text(block: Block) -> bool:
    if is_table(block):
        return False
    is_long = len(block.text) >= MIN_PARAGRAPH_LENGTH and any(map(is_prose, block.lines[:2]))
    return is_long or (ends_sentence(block.text) and block.text.count(" ") >= 2)


def classify_block(block: Block, body: BodyStyle, section_kind: ChunkKind) -> ChunkKind:
    if CAPTION_PATTERN.match(block.text):
        return ChunkKind.CAPTION
    if is_table(block):
        return ChunkKind.TABLE
    if section_kind == ChunkKind.REFERENCE:
        return section_kind
    if ABSTRACT_LABEL_PATTERN.match(block.text):
        return ChunkKind.ABSTRACT
    # Short text in another size, or of a word or two, is a table cell or a label in a figure.
    is_label = block.text.count(" ") < 2 and not block.text[0].islower() and block.text[-1] != "."
    is_body_size = are_sizes_similar(block.font_size, body.font_size, SAME_SIZE_RATIO)
    if not is_running_text(block) and (is_label or not is_body_size):
        return ChunkKind.TABLE
    return section_kind


def find_headings(blocks: list[Block], body: BodyStyle) -> dict[Block, Heading]:
    """Unlike a label in a figure or a table, a heading precedes text or further headings."""
    headings = {}
    distance_to_text = MAX_STACKED_HEADING_COUNT
    for block in reversed(blocks):
        heading = parse_heading(block, body)
        if heading and (
            distance_to_text < MAX_STACKED_HEADING_COUNT
            or heading.has_name(REFERENCE_NAMES)
            or (heading.level and (heading.title.isupper() or not is_small(block, body)))
        ):
            headings[block] = heading
            distance_to_text += 1
        elif is_running_text(block) and not CAPTION_PATTERN.match(block.text):
            distance_to_text = 0
        else:
            distance_to_text = MAX_STACKED_HEADING_COUNT
    return headings


def is_small(block: Block, body: BodyStyle) -> bool:
    return body.font_size > SAME_SIZE_RATIO * block.font_size


def get_section_kind(heading: Heading) -> ChunkKind:
    if heading.has_name(ABSTRACT_NAMES):
        return ChunkKind.ABSTRACT
    return ChunkKind.REFERENCE if heading.has_name(REFERENCE_NAMES) else ChunkKind.BODY


def classify_blocks(
    items: list[tuple[Page, Block]], body: BodyStyle, front_matter: set[Block]
) -> list[Paragraph]:
    """Returns one paragraph per block that is not a heading."""
    headings = find_headings([block for _, block in items], body)
    open_headings: list[Heading] = []
    section_kind, section_page, is_section_start = ChunkKind.BODY, 0, False
    paragraphs = []
    for page, block in items:
        if block in front_matter:
            paragraphs.append(Paragraph(page, [block], ChunkKind.FRONT_MATTER, [], False))
            continue
        heading = headings.get(block)
        # Journal names and initials in a reference list look like small headings.
        is_in_reference = section_kind == ChunkKind.REFERENCE and is_small(block, body)
        if heading and (not is_in_reference or is_standard_heading(block.text)):
            open_headings = open_section(open_headings, heading, is_stacked=is_section_start)
            section_kind, section_page = get_section_kind(heading), page.number
            is_section_start = True
            continue
        # In papers whose introduction has no heading, nothing else ends the abstract.
        if section_kind == ChunkKind.ABSTRACT and page.number > section_page + 1:
            section_kind, open_headings = ChunkKind.BODY, []
        kind = classify_block(block, body, section_kind)
        titles = [item.title for item in open_headings]
        starts_section = is_section_start and kind == section_kind
        is_section_start = is_section_start and not starts_section
        paragraphs.append(Paragraph(page, [block], kind, titles, starts_section))
    mark_untitled_references(paragraphs)
    return paragraphs


def mark_untitled_references(paragraphs: list[Paragraph]) -> None:
    """Some journals print a numbered reference list without a heading."""
    run: list[Paragraph] = []
    for paragraph in paragraphs:
        if not REFERENCE_PATTERN.match(paragraph.blocks[0].text):
            if paragraph.is_section_start or len(paragraph.blocks[0].lines) > 4:
                run = []
            continue
        run.append(paragraph)
        if len(run) >= MIN_REFERENCE_RUN_LENGTH:
            for item in run[-MIN_REFERENCE_RUN_LENGTH:]:
                item.kind = ChunkKind.REFERENCE


def is_unfinished(paragraph: Paragraph) -> bool:
    block = paragraph.blocks[-1]
    return not ends_sentence(block.text) and (is_prose(block.lines[0]) or bool(block.lines[1:]))


def continues_sentence(previous: Paragraph, paragraph: Paragraph) -> bool:
    above, block = previous.blocks[-1], paragraph.blocks[0]
    if previous.kind != paragraph.kind or paragraph.is_section_start:
        return False
    if above.turn_count != block.turn_count or ITEM_PATTERN.match(block.text):
        return False
    if block.text[0].islower():
        return True
    if previous.headings != paragraph.headings:
        return False
    is_next_column = paragraph.page is not previous.page or block.top < above.top
    fills_last_line = above.right - above.lines[-1].right < 0.25 * (above.right - above.left)
    return is_next_column and fills_last_line and not above.text.endswith(":")


def join_paragraphs(paragraphs: list[Paragraph]) -> list[Paragraph]:
    """Joins across columns, floats and footnotes. A join across pages is only marked.

    The two parts of a sentence that crosses a page break are adjacent in the result.
    """
    joined: list[Paragraph] = []
    # The last paragraph of running text in each size, if it stopped within a sentence.
    unfinished: list[Paragraph] = []
    for paragraph in paragraphs:
        block = paragraph.blocks[0]
        if paragraph.kind not in PROSE_KINDS:
            if joined and continues_table(joined[-1], paragraph):
                joined[-1].blocks.append(block)
            else:
                joined.append(paragraph)
            continue
        candidates = [
            item
            for item in unfinished
            if are_sizes_similar(item.blocks[-1].font_size, block.font_size, SAME_SIZE_RATIO)
        ]
        unfinished = [item for item in unfinished if item not in candidates]
        previous = next((item for item in candidates if continues_sentence(item, paragraph)), None)
        if previous and previous.page is paragraph.page and follows_in_stream(previous, block):
            previous.blocks.append(block)
            paragraph = previous
        else:
            joined.append(paragraph)
            if previous and previous.page.number + 1 == paragraph.page.number:
                link_across_pages(joined, previous)
        if is_unfinished(paragraph):
            unfinished = [*unfinished[-2:], paragraph]
    return joined


def follows_in_stream(paragraph: Paragraph, block: Block) -> bool:
    """A quote must also be consecutive in the text layer, where the reader searches for it."""
    return paragraph.blocks[-1].lines[-1].stream_index < block.stream_index


def continues_table(previous: Paragraph, paragraph: Paragraph) -> bool:
    return (
        previous.kind == paragraph.kind == ChunkKind.TABLE
        and previous.page is paragraph.page
        and follows_in_stream(previous, paragraph.blocks[0])
    )


def link_across_pages(paragraphs: list[Paragraph], first_part: Paragraph) -> None:
    """Moves `first_part` to the end of its page, and the last paragraph to the start of its."""
    start = next(i for i in reversed(range(len(paragraphs))) if paragraphs[i] is first_part)
    *between, second_part = paragraphs[start + 1 :]
    # A part that is already linked must stay next to its other half.
    is_remainder = start > 0 and paragraphs[start - 1].continues_on_next_page
    would_move = any(item.page is first_part.page for item in between)
    if (is_remainder and would_move) or any(item.continues_on_next_page for item in between):
        return
    first_part.continues_on_next_page = True
    paragraphs[start:] = [
        *(item for item in between if item.page is first_part.page),
        first_part,
        second_part,
        *(item for item in between if item.page is second_part.page),
    ]
