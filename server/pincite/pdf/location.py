"""Finds a quote or a highlight again after the file was replaced."""

from bisect import bisect_right
from collections.abc import Sequence
from functools import cache
from itertools import accumulate
from pathlib import Path

from pincite.pdf.chunks import LineText
from pincite.pdf.files import open_pdf
from pincite.pdf.layout import Page
from pincite.pdf.normalization import fold_text
from pincite.pdf.pages import read_page
from pincite.pdf.reading_order import order_blocks
from pincite.pdf.types import Box, TextLocation

fold_character = cache(fold_text)


class SearchablePage:
    """Matches letters and digits only, so spacing, hyphens and punctuation may differ."""

    def __init__(self, page: Page) -> None:
        blocks = order_blocks(page.blocks)
        # Floats and footnotes in other sizes interrupt a sentence that continues in the next
        # column, so the blocks are also searched grouped by size.
        orders = (
            [blocks, sorted(blocks, key=lambda block: round(block.font_size))] if blocks else []
        )
        self._texts = [
            LineText(page, [line for block in order for line in block.lines], vocabulary=())
            for order in orders
        ]
        self._folded_texts = [fold_text(line_text.text) for line_text in self._texts]

    def find_boxes(self, folded_query: str) -> list[Box]:
        for line_text, folded_text in zip(self._texts, self._folded_texts, strict=True):
            if (index := folded_text.find(folded_query)) >= 0:
                ends = list(accumulate(len(fold_character(item)) for item in line_text.text))
                last_index = index + len(folded_query) - 1
                return line_text.get_boxes(
                    bisect_right(ends, index), bisect_right(ends, last_index) + 1
                )
        return []


def locate_texts(path: Path, queries: Sequence[tuple[str, int]]) -> list[TextLocation | None]:
    with open_pdf(path) as pdf:

        @cache
        def load_page(number: int) -> SearchablePage:
            return SearchablePage(read_page(pdf, number - 1))

        def locate_text(text: str, page_hint: int) -> TextLocation | None:
            if folded_query := fold_text(text):
                for number in sorted(range(1, len(pdf) + 1), key=lambda n: abs(n - page_hint)):
                    if boxes := load_page(number).find_boxes(folded_query):
                        return TextLocation(number, boxes)
            return None

        return [locate_text(text, page_hint) for text, page_hint in queries]
