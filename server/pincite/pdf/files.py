"""Opens PDF files with PDFium and explains why one cannot be opened."""

from collections.abc import Iterator
from contextlib import closing, contextmanager, suppress
from pathlib import Path

import pypdfium2

from pincite.pdf.errors import PdfError, PdfErrorCode

MAX_PAGE_COUNT = 1000
PDF_SIGNATURE = b"%PDF"
# PDFium accepts a signature that starts at this offset or earlier.
MAX_SIGNATURE_OFFSET = 1024


@contextmanager
def open_pdf(path: Path) -> Iterator[pypdfium2.PdfDocument]:
    """Yields the document, and converts PDFium's errors, also later ones, to `PdfError`."""
    with path.open("rb") as file:
        header = file.read(MAX_SIGNATURE_OFFSET + len(PDF_SIGNATURE))
    if PDF_SIGNATURE not in header:
        raise PdfError(PdfErrorCode.NOT_A_PDF, f"no PDF signature in the first {len(header)} bytes")
    try:
        with closing(pypdfium2.PdfDocument(path)) as pdf:
            if len(pdf) > MAX_PAGE_COUNT:
                message = f"page count {len(pdf)} exceeds {MAX_PAGE_COUNT}"
                raise PdfError(PdfErrorCode.TOO_MANY_PAGES, message)
            yield pdf
    except pypdfium2.PdfiumError as error:
        if error.err_code in (pypdfium2.raw.FPDF_ERR_PASSWORD, pypdfium2.raw.FPDF_ERR_SECURITY):
            raise PdfError(PdfErrorCode.PASSWORD_PROTECTED, str(error)) from error
        raise PdfError(PdfErrorCode.DAMAGED_PDF, str(error)) from error


def read_info(pdf: pypdfium2.PdfDocument) -> dict[str, str]:
    """Returns the Info dictionary's standard entries. A missing or undecodable one is empty."""
    info = dict.fromkeys(pdf.METADATA_KEYS, "")
    for key in info:
        with suppress(UnicodeDecodeError):
            info[key] = pdf.get_metadata_value(key)
    return info


def count_pages(path: Path) -> int:
    with open_pdf(path) as pdf:
        return len(pdf)
