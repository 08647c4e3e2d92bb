"""The reasons for which a PDF cannot be processed."""

from enum import StrEnum


class PdfErrorCode(StrEnum):
    NOT_A_PDF = "not_a_pdf"
    PASSWORD_PROTECTED = "password_protected"
    DAMAGED_PDF = "damaged_pdf"
    TOO_MANY_PAGES = "too_many_pages"
    PROCESSING_TIMEOUT = "processing_timeout"
    OCR_FAILED = "ocr_failed"


class PdfError(Exception):
    def __init__(self, code: PdfErrorCode, message: str) -> None:
        # Pickle rebuilds an exception from `args` when it leaves a child process.
        super().__init__(code, message)
        self.code = code
        self.message = message

    def __str__(self) -> str:
        return f"{self.code}: {self.message}"
