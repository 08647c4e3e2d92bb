"""Checking a PDF, storing it, and counting it against the user's storage."""

import asyncio
import hashlib
import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID, uuid4

from pincite.context import Context
from pincite.credits.plans import ALLOWANCES
from pincite.documents.steps import ClaimLostError, schedule_step
from pincite.errors import ApiError, InvalidInputError, TooLargeError, UnsupportedMediaError
from pincite.models.document import Document, FileOrigin, ProcessingStep
from pincite.models.user import User
from pincite.pdf.errors import PdfError, PdfErrorCode

MAX_FILE_BYTES = 100 * 1024**2
FILE_KEY_PATTERN = re.compile(r"[0-9a-f-]{36}/[0-9a-f-]{36}\.pdf")


@dataclass(frozen=True)
class CheckedPdf:
    path: Path
    size_bytes: int
    sha256: str
    page_count: int


def measure_file(path: Path) -> tuple[int, str]:
    """Returns the size in bytes and the SHA-256 digest."""
    with path.open("rb") as file:
        return path.stat().st_size, hashlib.file_digest(file, "sha256").hexdigest()


async def check_pdf(context: Context, path: Path) -> CheckedPdf:
    """Raises an ApiError that names the reason if the file cannot be added to a library."""
    size_bytes, sha256 = await asyncio.to_thread(measure_file, path)
    if size_bytes > MAX_FILE_BYTES:
        raise TooLargeError(
            "file_too_large", f"The file has {size_bytes} bytes; the limit is {MAX_FILE_BYTES}."
        )
    try:
        page_count = await context.pdf.count_pages(path)
    except PdfError as error:
        is_other_type = error.code is PdfErrorCode.NOT_A_PDF
        error_type = UnsupportedMediaError if is_other_type else InvalidInputError
        raise error_type(error.code, error.message) from error
    return CheckedPdf(path, size_bytes, sha256, page_count)


async def store_file(context: Context, user_id: UUID, path: Path) -> str:
    """Returns a new key. If no row comes to refer to it, `delete_orphaned_files` removes it."""
    key = f"{user_id}/{uuid4()}.pdf"
    await context.storage.put_file(key, path)
    return key


@asynccontextmanager
async def store_unless_refused(context: Context, user_id: UUID, path: Path) -> AsyncIterator[str]:
    """Yields the stored file's key, and deletes the file on ApiError or ClaimLostError.

    After any other error the commit may have succeeded, so the file is left for the orphan sweep.
    """
    key = await store_file(context, user_id, path)
    try:
        yield key
    except (ApiError, ClaimLostError):
        await context.storage.delete_files(key)
        raise


def reserve_storage(locked_user: User, byte_count: int) -> None:
    limit_bytes = ALLOWANCES[locked_user.plan].storage_bytes
    if byte_count > 0 and locked_user.storage_bytes + byte_count > limit_bytes:
        raise TooLargeError(
            "storage_limit_exceeded",
            f"{byte_count} more bytes would exceed the storage limit of {limit_bytes} bytes.",
        )
    locked_user.storage_bytes += byte_count


def assign_file(
    locked_user: User,
    document: Document,
    pdf: CheckedPdf,
    key: str,
    origin: FileOrigin = FileOrigin.UPLOAD,
) -> None:
    """Makes the stored `pdf` the file of a live document, and schedules its indexing."""
    reserve_storage(locked_user, pdf.size_bytes - document.file_size_bytes)
    document.file_key = document.original_file_key = key
    document.file_version += 1
    document.file_size_bytes, document.file_sha256 = pdf.size_bytes, pdf.sha256
    document.page_count, document.file_origin = pdf.page_count, origin
    document.text_sha256, document.ocr_pages = None, []
    document.is_abstract_only = origin is FileOrigin.ABSTRACT
    schedule_step(document, ProcessingStep.INDEX)
