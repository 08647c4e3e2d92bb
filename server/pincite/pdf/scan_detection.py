"""Decides whether a page needs OCR."""

import re
from typing import NamedTuple

import pypdfium2
from pypdfium2 import raw

from pincite.pdf.blocks import CAPTION_PATTERN
from pincite.pdf.glyphs import GlyphReader
from pincite.pdf.layout import Block

# A header, a footer and a download notice together stay below this length.
MAX_HEADER_LENGTH = 400
MAX_PAGE_NUMBER_LENGTH = 8
MIN_SCAN_COVERAGE = 0.6
MIN_IMAGE_COVERAGE = 0.05
MIN_OUTLINE_SEGMENT_COUNT = 100
MAX_INSPECTED_OBJECT_COUNT = 5000
MIN_JUDGED_LENGTH = 8
MAX_UNREADABLE_SHARE = 0.3
SAMPLE_LENGTH = 1000
MIN_JUDGED_WORD_COUNT = 40
# Languages have at least 0.3; a shifted alphabet has about half of that.
MIN_VOWEL_SHARE = 0.2
MAX_UNCOMMON_SHARE = 0.5
UNREADABLE_PATTERN = re.compile("[\x00-\x08\x0e-\x1f\x7f-\x9f\ue000-\uf8ff\ufffd]")
# Valid characters that make up most of no language's text: symbols and accented Latin letters.
UNCOMMON_PATTERN = re.compile("[!\"#$%&'*+<>@^\xa1-\xb6\xb8-\u024f]")
LATIN_WORD_PATTERN = re.compile(r"\b[A-Za-z]{4,}\b")


def is_garbled(text: str) -> bool:
    """Detects fonts without a Unicode map, whose glyph numbers PDFium returns as characters."""
    length = len(text) - text.count(" ") - 2 * text.count("\n")
    if length < MIN_JUDGED_LENGTH:
        return False
    if len(UNREADABLE_PATTERN.findall(text)) > MAX_UNREADABLE_SHARE * length:
        return True
    sample = text[len(text) // 3 :][:SAMPLE_LENGTH]
    if len(UNCOMMON_PATTERN.findall(sample)) > MAX_UNCOMMON_SHARE * max(100, len(sample)):
        return True
    words = LATIN_WORD_PATTERN.findall(sample)
    letters = "".join(words).lower()
    vowel_count = sum(map(letters.count, "aeiouy"))
    return len(words) >= MIN_JUDGED_WORD_COUNT and vowel_count < MIN_VOWEL_SHARE * len(letters)


class Graphics(NamedTuple):
    # The share of the page under images.
    image_coverage: float
    path_segment_count: int


def measure_graphics(page: pypdfium2.PdfPage) -> Graphics:
    image_area, segment_count = 0.0, 0
    for index, item in enumerate(page.get_objects()):
        if index == MAX_INSPECTED_OBJECT_COUNT:
            break
        if item.type == raw.FPDF_PAGEOBJ_PATH:
            segment_count += raw.FPDFPath_CountSegments(item)
        elif item.type == raw.FPDF_PAGEOBJ_IMAGE:
            matrix, form = item.get_matrix(), item.container
            while form is not None:
                matrix, form = matrix.multiply(form.get_matrix()), form.container
            image_area += abs(matrix.a * matrix.d - matrix.b * matrix.c)
    page_area = max(1.0, page.get_width() * page.get_height())
    return Graphics(image_area / page_area, segment_count)


def has_invisible_text(reader: GlyphReader, text: str) -> bool:
    """OCR programs write invisible text. A visible stamp may precede or follow it."""
    indexes = (len(text) * quarter // 4 for quarter in range(4))
    return any(map(reader.is_invisible, indexes))


def needs_ocr(page: pypdfium2.PdfPage, text: str, blocks: list[Block], has_ocr_text: bool) -> bool:
    """True for a garbled text layer, a scan under at most a header, or text drawn as outlines."""
    if is_garbled(text) or (UNREADABLE_PATTERN.search(text) and not blocks):
        return True
    length = sum(len(block.text) for block in blocks)
    if has_ocr_text or length > MAX_HEADER_LENGTH:
        return False
    # A page with a caption holds a figure.
    if any(CAPTION_PATTERN.match(block.text) for block in blocks):
        return False
    image_coverage, segment_count = measure_graphics(page)
    if length > MAX_PAGE_NUMBER_LENGTH:
        return image_coverage >= MIN_SCAN_COVERAGE
    return image_coverage >= MIN_IMAGE_COVERAGE or segment_count >= MIN_OUTLINE_SEGMENT_COUNT
