"""Finds running headers, footers and printed page numbers."""

import re
from collections import Counter

from pincite.pdf.blocks import CAPTION_PATTERN
from pincite.pdf.layout import Block, Page

# Fractions of the displayed page.
VERTICAL_MARGIN = 0.09
SIDE_MARGIN = 0.085
MAX_OUTERMOST_MARGIN = 0.2
ROW_TOLERANCE = 0.008
MAX_MARGIN_LINE_COUNT = 3
MIN_REPEAT_COUNT = 3
PAGE_NUMBER_PATTERN = re.compile(r"(?<![\w.:/–-])\d{1,5}(?![\w.,:)–-])")
LONE_NUMBER_PATTERN = re.compile(r"\W*(?:\d{1,5}|[ivx]{1,5})\W*")


def find_margin_blocks(page: Page) -> list[Block]:
    """Returns the short blocks in the margins, or in the page's first or last row."""
    if not page.blocks:
        return []
    boxes = [page.get_block_box(block) for block in page.blocks]
    first_top = min(MAX_OUTERMOST_MARGIN, min(box[1] for box in boxes) + ROW_TOLERANCE)
    last_bottom = max(1 - MAX_OUTERMOST_MARGIN, max(box[3] for box in boxes) - ROW_TOLERANCE)
    return [
        block
        for block, (left, top, right, bottom) in zip(page.blocks, boxes, strict=True)
        if len(block.lines) <= MAX_MARGIN_LINE_COUNT
        and (
            top < first_top
            or bottom > last_bottom
            or min(bottom, 1 - top) < VERTICAL_MARGIN
            or min(right, 1 - left) < SIDE_MARGIN
        )
    ]


def get_repeat_key(page: Page, block: Block) -> tuple[str, int]:
    """Identifies a block by its letters and its rough height on the page."""
    return re.sub(r"[\W\d]", "", block.text).lower(), round(page.get_block_box(block)[1] * 40)


def is_side_stamp(page: Page, block: Block) -> bool:
    left, _, right, _ = page.get_block_box(block)
    return block.turn_count % 2 == 1 and min(right, 1 - left) < SIDE_MARGIN


def find_content_blocks(pages: list[Page]) -> list[list[Block]]:
    """Returns each page's blocks without running headers, footers, page numbers and stamps."""
    margins = [
        [(block, get_repeat_key(page, block)) for block in find_margin_blocks(page)]
        for page in pages
    ]
    counts = Counter(key for margin in margins for key in {key for _, key in margin})
    min_count = min(MIN_REPEAT_COUNT, max(2, len(pages) // 2))
    contents = []
    for page, margin in zip(pages, margins, strict=True):
        excluded_indexes = {
            block.stream_index
            for block, (letters, row) in margin
            if LONE_NUMBER_PATTERN.fullmatch(block.text)
            or is_side_stamp(page, block)
            or (
                sum(counts[letters, row + offset] for offset in (-1, 0, 1)) >= min_count
                and not CAPTION_PATTERN.match(block.text)
            )
        }
        content = [block for block in page.blocks if block.stream_index not in excluded_indexes]
        # Text that is alone on its page is content, even if other pages repeat it.
        contents.append(content or [block for block in page.blocks if " " in block.text])
    return contents


def find_printed_offset(pages: list[Page]) -> int:
    """Returns the printed number minus the physical one, if most pages agree on it, else 0."""
    votes = Counter(
        offset
        for page in pages
        for offset in {
            int(number) - page.number
            for block in find_margin_blocks(page)
            for number in PAGE_NUMBER_PATTERN.findall(block.text)
        }
    )
    offset, count = max(votes.items(), key=lambda item: (item[1], -abs(item[0])), default=(0, 0))
    return offset if count >= max(2, len(pages) / 2) else 0


def find_page_labels(pages: list[Page]) -> list[str] | None:
    """Prefers the PDF's label table to the numbers in the margins."""
    if any(page.label not in ("", str(page.number)) for page in pages):
        return [page.label or str(page.number) for page in pages]
    if offset := find_printed_offset(pages):
        # Cover pages before the first printed number keep their physical number.
        return [str(page.number + offset * (page.number + offset > 0)) for page in pages]
    return None
