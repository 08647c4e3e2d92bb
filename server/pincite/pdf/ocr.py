"""Adds a text layer to scanned pages with OCRmyPDF, one page per call."""

import math
import time
from collections.abc import Mapping, Sequence
from contextlib import ExitStack
from pathlib import Path

import ocrmypdf
import pikepdf
import pypdfium2
from PIL.Image import DecompressionBombError

from pincite.pdf.errors import PdfError, PdfErrorCode
from pincite.pdf.files import open_pdf
from pincite.pdf.scan_detection import measure_graphics

RENDER_DPI = 200
MAX_PIXEL_COUNT = 12_000_000
MAX_SCAN_SIZE_POINTS = 1250
MIN_PHOTO_COVERAGE = 0.25
# Tesseract runs up to three times per page: for orientation, skew and recognition.
TESSERACT_TIMEOUT_SECONDS = 180
TESSERACT_ANALYSIS_TIMEOUT_SECONDS = 30
# OCRmyPDF raises nothing on a timeout. It writes this text, as it does for an empty page.
SKIPPED_PAGE_TEXT = "[skipped page]"


def write_page_image(page: pypdfium2.PdfPage, output_path: Path) -> None:
    """Writes a PDF of the page's size that holds only its image."""
    width, height = page.get_size()
    scale = min(RENDER_DPI / 72, math.sqrt(MAX_PIXEL_COUNT / (width * height)))
    page.render(scale=scale).to_pil().save(output_path, "PDF", resolution=72 * scale, quality=80)


def write_ocr_input(source_path: Path, page_number: int, output_path: Path) -> bool:
    """Writes the page as a PDF of its own, and returns whether it is a scan."""
    with open_pdf(source_path) as source:
        page = source[page_number - 1]
        is_scan = measure_graphics(page).image_coverage >= MIN_PHOTO_COVERAGE
        # OCRmyPDF keeps a scan's resolution and colour depth, but renders all else at 400 dpi.
        if is_scan and max(page.get_size()) <= MAX_SCAN_SIZE_POINTS:
            single_page = pypdfium2.PdfDocument.new()
            single_page.import_pages(source, [page_number - 1])
            single_page.save(output_path)
        else:
            write_page_image(page, output_path)
    return is_scan


def recognize_page(
    source_path: Path, page: int, languages: Sequence[str], work_directory: Path
) -> Path:
    """Returns a one-page PDF with the upright image of the 1-based `page` and its text."""
    input_path = work_directory / f"{page}-input.pdf"
    output_path = work_directory / f"{page}-output.pdf"
    text_path = work_directory / f"{page}.txt"
    is_scan = write_ocr_input(source_path, page, input_path)
    deadline = time.monotonic() + TESSERACT_TIMEOUT_SECONDS
    try:
        ocrmypdf.ocr(
            input_path,
            output_path,
            sidecar=text_path,
            language=list(languages),
            mode="force" if is_scan else "skip",
            rotate_pages=is_scan,
            deskew=is_scan,
            # One threshold for the whole page would blacken the shadows in a photograph.
            tesseract_thresholding="sauvola",
            output_type="pdf",
            rasterizer="pypdfium",
            ocr_engine="tesseract",
            optimize=0,
            jobs=1,
            use_threads=True,
            progress_bar=False,
            tesseract_timeout=TESSERACT_TIMEOUT_SECONDS,
            tesseract_non_ocr_timeout=TESSERACT_ANALYSIS_TIMEOUT_SECONDS,
        )
    except (ocrmypdf.ExitCodeException, pikepdf.PdfError, DecompressionBombError) as error:
        raise PdfError(PdfErrorCode.OCR_FAILED, f"page {page}: {error!r}") from error
    if time.monotonic() > deadline and text_path.read_text("utf-8") == SKIPPED_PAGE_TEXT:
        message = f"page {page}: Tesseract exceeded {TESSERACT_TIMEOUT_SECONDS} s"
        raise PdfError(PdfErrorCode.PROCESSING_TIMEOUT, message)
    return output_path


def replace_pages(source_path: Path, output_path: Path, path_by_page: Mapping[int, Path]) -> None:
    """Copies the source, replacing pages in place so that links and labels stay valid."""
    try:
        with ExitStack() as stack:
            pdf = stack.enter_context(pikepdf.open(source_path))
            for page, page_path in path_by_page.items():
                pdf.pages.append(stack.enter_context(pikepdf.open(page_path)).pages[0])
                pdf.pages[page - 1].emplace(pdf.pages[-1])
                del pdf.pages[-1]
            pdf.save(output_path)
    except pikepdf.PdfError as error:
        raise PdfError(PdfErrorCode.OCR_FAILED, f"cannot rewrite the file: {error}") from error
