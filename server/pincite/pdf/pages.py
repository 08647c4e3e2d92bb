"""Reads single pages. Pages are independent, so ranges of them can be read in parallel."""

import io
from contextlib import closing
from pathlib import Path

import pypdfium2

from pincite.pdf.blocks import build_blocks
from pincite.pdf.files import open_pdf
from pincite.pdf.glyphs import GlyphReader
from pincite.pdf.layout import Page
from pincite.pdf.lines import build_lines
from pincite.pdf.normalization import normalize_word
from pincite.pdf.scan_detection import needs_ocr
from pincite.pdf.words import read_segments

THUMBNAIL_SIZE_PX = 320
MAX_LABEL_LENGTH = 20


def read_page(pdf: pypdfium2.PdfDocument, index: int) -> Page:
    with closing(pdf[index]) as page:
        reader = GlyphReader(page.get_textpage())
        text = reader.read_text()
        blocks = build_blocks(build_lines(read_segments(page, reader, text)))
        width, height = page.get_size()
        label = normalize_word(pdf.get_page_label(index))[:MAX_LABEL_LENGTH]
        return Page(index + 1, width, height, label, blocks, needs_ocr(page, text, blocks))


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
