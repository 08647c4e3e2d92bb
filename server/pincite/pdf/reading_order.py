"""Puts the blocks of a page in reading order."""

from collections.abc import Callable
from itertools import combinations

from pincite.pdf.layout import Block, overlaps_horizontally
from pincite.pdf.lines import is_prose

# Ordering is quadratic; pages with more blocks are charts, and keep their stream order.
MAX_BLOCK_COUNT = 250


def must_precede(first: Block, second: Block) -> bool:
    if overlaps_horizontally(first, second):
        return first.bottom <= second.top
    return first.right <= second.left and first.top < second.bottom and second.top < first.bottom


def split_at_gaps(
    blocks: list[Block], get_interval: Callable[[Block], tuple[float, float]]
) -> list[list[Block]]:
    groups: list[list[Block]] = []
    group_end = float("-inf")
    for block in sorted(blocks, key=get_interval):
        start, end = get_interval(block)
        if start >= group_end:
            groups.append([])
        groups[-1].append(block)
        group_end = max(group_end, end)
    return groups


def split_columns(blocks: list[Block]) -> list[list[Block]]:
    return split_at_gaps(blocks, lambda block: (block.left, block.right))


def split_bands(blocks: list[Block]) -> list[list[Block]]:
    """Splits at horizontal gaps, except between parts that share a gutter."""
    bands: list[list[Block]] = []
    for row in split_at_gaps(blocks, lambda block: (block.top + 1, block.bottom - 1)):
        if bands and len(split_columns(bands[-1] + row)) > 1:
            bands[-1] += row
        else:
            bands.append(row)
    return bands


def cut_recursively(blocks: list[Block]) -> list[Block]:
    """The XY-cut algorithm, with columns before rows."""
    for split in (split_columns, split_bands):
        if len(parts := split(blocks)) > 1:
            return [block for part in parts for block in cut_recursively(part)]
    return sorted(blocks, key=lambda block: block.stream_index)


def order_blocks(blocks: list[Block]) -> list[Block]:
    """Keeps the content stream's order, which is usually the author's, unless it is impossible."""
    if len(blocks) > MAX_BLOCK_COUNT:
        return blocks
    ordered = []
    for turn_count in range(4):
        aligned = [block for block in blocks if block.turn_count == turn_count]
        paragraphs = [block for block in aligned if block.lines[1:] and is_prose(block.lines[0])]
        if any(must_precede(later, earlier) for earlier, later in combinations(paragraphs, 2)):
            aligned = cut_recursively(aligned)
        ordered += aligned
    return ordered
