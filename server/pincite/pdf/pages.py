"""Reads single pages. Pages are independent, so ranges of them can be read in parallel."""

import io
from contextlib import closing
from pathlib import Path

import pypdfium2
from pypdfium2 import raw

from pincite.pdf.blocks import build_blocks
from pincite.pdf.files import open_pdf
from pincite.pdf.glyphs import GlyphReader
from pincite.pdf.layout import Line, Page
from pincite.pdf.lines import build_lines
from pincite.pdf.normalization import normalize_word
from pincite.pdf.scan_detection import has_invisible_text, needs_ocr
from pincite.pdf.words import read_segments

THUMBNAIL_SIZE_PX = 320
MAX_LABEL_LENGTH = 20


def find_main_turn_count(segments: list[Line]) -> int:
    lengths = [0] * 4
    for segment in segments:
        lengths[segment.turn_count] += len(segment.text)
    return lengths.index(max(lengths))


def has_annotations(page: pypdfium2.PdfPage) -> bool:
    """True for a highlight, a note, a drawing or any other annotation except a link."""
    for index in range(raw.FPDFPage_GetAnnotCount(page)):
        annotation = raw.FPDFPage_GetAnnot(page, index)
        subtype = raw.FPDFAnnot_GetSubtype(annotation)
        raw.FPDFPage_CloseAnnot(annotation)
        if subtype != raw.FPDF_ANNOT_LINK:
            return True
    return False


def read_page(pdf: pypdfium2.PdfDocument, index: int) -> Page:
    with closing(pdf[index]) as page:
        width, height = page.get_size()
        rotation = page.get_rotation()
        reader = GlyphReader(page.get_textpage())
        text = reader.read_text()
        segments = read_segments(page, reader, text, rotation)
        if turn_count := find_main_turn_count(segments):
            # PDFium scrambles the lines of sideways text, so the page is turned in memory.
            page.set_rotation((rotation - 90 * turn_count) % 360)
            reader = GlyphReader(page.get_textpage())
            text = reader.read_text()
            segments = read_segments(page, reader, text, rotation)
        blocks = build_blocks(build_lines(segments))
        label = normalize_word(pdf.get_page_label(index))[:MAX_LABEL_LENGTH]
        has_ocr_text = bool(blocks) and has_invisible_text(reader, text)
        return Page(
            number=index + 1,
            width=width,
            height=height,
            label=label,
            blocks=blocks,
            needs_ocr=needs_ocr(page, text, blocks, has_ocr_text),
            has_ocr_text=has_ocr_text,
            has_annotations=has_annotations(page),
        )


def read_pages(path: Path, indexes: range) -> list[Page]:
    with open_pdf(path) as pdf:
        return [read_page(pdf, index) for index in indexes]


def render_thumbnail(path: Path) -> bytes:
    """Returns the first page as a JPEG whose longer side is `THUMBNAIL_SIZE_PX`."""
    output = io.BytesIO()
    with open_pdf(path) as pdf:
        page = pdf[0]
        image = page.render(scale=THUMBNAIL_SIZE_PX / max(page.get_size())).to_pil()
        image.save(output, "JPEG", quality=80)
    return output.getvalue()
