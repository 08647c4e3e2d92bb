"""Decides whether a page needs OCR."""

import re
from typing import NamedTuple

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
SAMPLE_LENGTH = 1000
MIN_JUDGED_WORD_COUNT = 40
MAX_VOWELLESS_SHARE = 0.45
MAX_UNCOMMON_SHARE = 0.5
UNREADABLE_PATTERN = re.compile("[\x00-\x08\x0e-\x1f\x7f-\x9f\ue000-\uf8ff\ufffd]")
# Valid characters that make up most of no language's text: symbols and accented Latin letters.
UNCOMMON_PATTERN = re.compile("[!\"#$%&'*+<>@^\xa1-\xb6\xb8-\u024f]")
LATIN_WORD_PATTERN = re.compile(r"\b[A-Za-z]{4,}\b")
VOWELLESS_WORD_PATTERN = re.compile(r"\b[b-df-hj-np-tv-xzB-DF-HJ-NP-TV-XZ]{4,}\b")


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
    word_count = len(LATIN_WORD_PATTERN.findall(sample))
    vowelless_count = len(VOWELLESS_WORD_PATTERN.findall(sample))
    return (
        word_count >= MIN_JUDGED_WORD_COUNT and vowelless_count > MAX_VOWELLESS_SHARE * word_count
    )


class Graphics(NamedTuple):
    # The share of the page under images.
    image_coverage: float
    path_segment_count: int
    has_invisible_text: bool


def measure_graphics(page: pypdfium2.PdfPage) -> Graphics:
    image_area, segment_count, has_invisible_text = 0.0, 0, False
    for index, item in enumerate(page.get_objects()):
        if index == MAX_INSPECTED_OBJECT_COUNT:
            break
        if item.type == raw.FPDF_PAGEOBJ_PATH:
            segment_count += raw.FPDFPath_CountSegments(item)
        elif item.type == raw.FPDF_PAGEOBJ_TEXT:
            render_mode = raw.FPDFTextObj_GetTextRenderMode(item)
            has_invisible_text |= render_mode == raw.FPDF_TEXTRENDERMODE_INVISIBLE
        elif item.type == raw.FPDF_PAGEOBJ_IMAGE:
            matrix, form = item.get_matrix(), item.container
            while form is not None:
                matrix, form = matrix.multiply(form.get_matrix()), form.container
            image_area += abs(matrix.a * matrix.d - matrix.b * matrix.c)
    page_area = max(1.0, page.get_width() * page.get_height())
    return Graphics(image_area / page_area, segment_count, has_invisible_text)


def needs_ocr(page: pypdfium2.PdfPage, text: str, blocks: list[Block]) -> bool:
    """True for a garbled text layer, a scan under at most a header, or text drawn as outlines."""
    if is_garbled(text) or (UNREADABLE_PATTERN.search(text) and not blocks):
        return True
    length = sum(len(block.text) for block in blocks)
    if length > MAX_HEADER_LENGTH or any(CAPTION_PATTERN.match(block.text) for block in blocks):
        return False
    image_coverage, segment_count, has_invisible_text = measure_graphics(page)
    if has_invisible_text and blocks:
        # Invisible text is the result of an earlier OCR.
        return False
    if length > MAX_PAGE_NUMBER_LENGTH:
        return image_coverage >= MIN_SCAN_COVERAGE
    return image_coverage >= MIN_IMAGE_COVERAGE or segment_count >= MIN_OUTLINE_SEGMENT_COUNT
