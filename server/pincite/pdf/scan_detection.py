"""Decides whether a page needs OCR."""

import re

import pypdfium2
from pypdfium2 import raw

from pincite.pdf.blocks import CAPTION_PATTERN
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
MIN_JUDGED_WORD_COUNT = 40
MAX_VOWELLESS_SHARE = 0.45
UNREADABLE_PATTERN = re.compile("[\x00-\x08\x0e-\x1f\x7f-\x9f\ue000-\uf8ff\ufffd]")
LATIN_WORD_PATTERN = re.compile(r"\b[A-Za-z]{4,}\b")
VOWELLESS_WORD_PATTERN = re.compile(r"\b[b-df-hj-np-tv-xzB-DF-HJ-NP-TV-XZ]{4,}\b")


def is_garbled(text: str) -> bool:
    """Detects fonts without a Unicode map, whose glyph numbers PDFium returns as characters."""
    length = len(text) - text.count(" ") - 2 * text.count("\n")
    if length < MIN_JUDGED_LENGTH:
        return False
    if len(UNREADABLE_PATTERN.findall(text)) > MAX_UNREADABLE_SHARE * length:
        return True
    sample = text[len(text) // 3 :][:1000]
    word_count = len(LATIN_WORD_PATTERN.findall(sample))
    vowelless_count = len(VOWELLESS_WORD_PATTERN.findall(sample))
    return (
        word_count >= MIN_JUDGED_WORD_COUNT and vowelless_count > MAX_VOWELLESS_SHARE * word_count
    )


def measure_graphics(page: pypdfium2.PdfPage) -> tuple[float, int]:
    """Returns the share of the page under images, and the number of path segments."""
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
    return image_area / max(1.0, page.get_width() * page.get_height()), segment_count


def needs_ocr(page: pypdfium2.PdfPage, text: str, blocks: list[Block]) -> bool:
    """True for a garbled text layer, a scan under at most a header, or text drawn as outlines."""
    if is_garbled(text):
        return True
    length = sum(len(block.text) for block in blocks)
    if length > MAX_HEADER_LENGTH or any(CAPTION_PATTERN.match(block.text) for block in blocks):
        return False
    image_coverage, segment_count = measure_graphics(page)
    if length > MAX_PAGE_NUMBER_LENGTH:
        return image_coverage >= MIN_SCAN_COVERAGE
    return image_coverage >= MIN_IMAGE_COVERAGE or segment_count >= MIN_OUTLINE_SEGMENT_COUNT
