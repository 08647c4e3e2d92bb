"""The steps that make a stored PDF searchable."""

import asyncio
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from pincite.context import Context
from pincite.documents.files import measure_file, store_unless_refused
from pincite.documents.merging import merge_into_original
from pincite.documents.metadata import apply_pdf_metadata
from pincite.documents.steps import (
    enqueue_step,
    finish_processing,
    lock_claimed_document,
    schedule_step,
)
from pincite.jobs import Queue
from pincite.models.document import Document, ProcessingStatus, ProcessingStep
from pincite.models.user import User
from pincite.pdf.errors import PdfError
from pincite.pdf.types import PaperMetadata
from pincite.retrieval.index import replace_index


async def index_document(context: Context, claimed: Document) -> None:
    assert claimed.file_key
    async with context.storage.download_file(claimed.file_key) as path:
        extracted = await context.pdf.extract_document(path)
    has_tried_ocr = claimed.file_key != claimed.original_file_key or bool(claimed.ocr_pages)
    needs_ocr = claimed.has_real_pdf and bool(extracted.ocr_pages) and not has_tried_ocr

    async with context.sessions.begin() as session:
        # The index is written before the user's row is locked, as a long paper takes seconds.
        if not needs_ocr:
            await replace_index(session, claimed, extracted.chunks)
        user, document = await lock_claimed_document(session, claimed)
        document.page_count, document.page_labels = extracted.page_count, extracted.page_labels
        document.thumbnail_jpeg = extracted.thumbnail_jpeg
        document.text_sha256 = extracted.text_sha256
        if needs_ocr:
            document.ocr_pages = extracted.ocr_pages
            schedule_step(document, ProcessingStep.OCR)
        else:
            document = await _finish_indexing(session, user, document, extracted.metadata)
    await enqueue_step(context, document)
    if document.has_outdated_highlights:
        await context.jobs.enqueue(Queue.GENERAL, "relocate_highlights")


async def _finish_indexing(
    session: AsyncSession, locked_user: User, document: Document, metadata: PaperMetadata
) -> Document:
    """Returns the document, or the original that it turned out to duplicate."""
    if document.has_real_pdf:
        apply_pdf_metadata(document, metadata)
    document.has_outdated_highlights |= document.file_version > 1
    surviving_document = await merge_into_original(session, locked_user, document)
    finish_processing(document, ProcessingStatus.READY)
    return surviving_document


async def recognize_document_text(context: Context, claimed: Document) -> None:
    """Replaces the served file with a copy that has a text layer. The original is kept."""

    async def save_progress(done_count: int, total_count: int) -> None:
        async with context.sessions.begin() as session:
            _, document = await lock_claimed_document(session, claimed)
            document.progress = max(document.progress or 0, done_count / total_count)

    assert claimed.file_key
    await save_progress(0, len(claimed.ocr_pages))
    async with context.storage.download_file(claimed.file_key) as path:
        output_path = path.with_name("recognized.pdf")
        try:
            failed_pages = await context.pdf.add_text_layer(
                path, output_path, claimed.ocr_pages, context.settings.ocr_languages, save_progress
            )
        except PdfError:
            if len(claimed.ocr_pages) == claimed.page_count:
                raise
            await _index_without_ocr(context, claimed)
        else:
            await _save_recognized_file(context, claimed, output_path, failed_pages)


async def _index_without_ocr(context: Context, claimed: Document) -> None:
    """Makes the other pages searchable. `ocr_pages` stays, so that Retry repeats OCR."""
    async with context.sessions.begin() as session:
        _, document = await lock_claimed_document(session, claimed)
        schedule_step(document, ProcessingStep.INDEX)
    await enqueue_step(context, document)


async def _save_recognized_file(
    context: Context, claimed: Document, path: Path, failed_pages: list[int]
) -> None:
    size_bytes, _ = await asyncio.to_thread(measure_file, path)
    async with (
        store_unless_refused(context, claimed.user_id, path) as key,
        context.sessions.begin() as session,
    ):
        user, document = await lock_claimed_document(session, claimed)
        # The upload was accepted, so its text layer is not refused at the storage limit.
        if document.deleted_at is None:
            user.storage_bytes += size_bytes - document.file_size_bytes
        document.file_key, document.file_size_bytes = key, size_bytes
        document.file_version += 1
        document.ocr_pages = failed_pages
        schedule_step(document, ProcessingStep.INDEX)
    await enqueue_step(context, document)
    if claimed.file_key != claimed.original_file_key:
        await context.storage.delete_files(claimed.file_key)
