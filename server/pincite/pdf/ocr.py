"""Adds a text layer to scanned pages with OCRmyPDF, one page per call."""

from collections.abc import Mapping, Sequence
from contextlib import ExitStack
from pathlib import Path

import ocrmypdf
import pikepdf
import pypdfium2

from pincite.pdf.errors import PdfError, PdfErrorCode
from pincite.pdf.files import open_pdf

# Tesseract runs up to three times per page: for orientation, skew and recognition.
TESSERACT_TIMEOUT_SECONDS = 180
TESSERACT_ANALYSIS_TIMEOUT_SECONDS = 30


def recognize_page(
    source_path: Path, page: int, languages: Sequence[str], work_directory: Path
) -> Path:
    """Returns a one-page PDF with the upright image of the 1-based `page` and its text."""
    input_path = work_directory / f"{page}-input.pdf"
    output_path = work_directory / f"{page}-output.pdf"
    with open_pdf(source_path) as source:
        single_page = pypdfium2.PdfDocument.new()
        single_page.import_pages(source, [page - 1])
        single_page.save(input_path)
    try:
        ocrmypdf.ocr(
            input_path,
            output_path,
            language=list(languages),
            mode="force",
            rotate_pages=True,
            deskew=True,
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
    except ocrmypdf.ExitCodeException as error:
        raise PdfError(PdfErrorCode.OCR_FAILED, f"page {page}: {error!r}") from error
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
