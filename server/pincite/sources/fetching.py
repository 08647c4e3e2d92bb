"""The processing step that gives a link, a search result or an imported entry its file."""

import asyncio
from dataclasses import replace
from pathlib import Path
from tempfile import TemporaryDirectory

from pincite.clock import get_current_time
from pincite.context import Context
from pincite.documents.files import CheckedPdf, assign_file, check_pdf, store_unless_refused
from pincite.documents.matching import build_title_keys
from pincite.documents.metadata import (
    apply_bibliographic_record,
    get_identifiers,
    get_printed_title,
    get_record,
)
from pincite.documents.steps import (
    ClaimLostError,
    enqueue_step,
    fail_document,
    lock_claimed_document,
)
from pincite.errors import ApiError
from pincite.integrations.paper_indexes.types import PaperRecord
from pincite.integrations.url_fetcher import FetchError
from pincite.models.document import Document, FileOrigin, ProcessingStatus
from pincite.pdf.types import Article, ArticleBlock
from pincite.sources.lookups import RETRY_INTERVAL
from pincite.sources.resolver import LinkResolver

MAX_TYPESET_AUTHOR_COUNT = 30


async def fetch_document(context: Context, claimed: Document) -> None:
    known_record = await _start_fetch(context, claimed)
    resolver = LinkResolver(context, get_identifiers(claimed), known_record)
    try:
        content = await resolver.fetch_content(claimed.url)
    except FetchError as error:
        await fail_document(context, claimed, error.code)
        return
    # Saved first, so that the document keeps its title even if its file is refused.
    await _save_record(context, claimed, resolver.record)
    with TemporaryDirectory(prefix="pincite-") as directory:
        path = Path(directory) / "fetched.pdf"
        pdf, origin = await _create_file(context, path, content, resolver.record)
        await _save_file(context, claimed, pdf, origin)


async def _start_fetch(context: Context, claimed: Document) -> PaperRecord | None:
    """Shows the document as being transferred, and returns the record that it already has."""
    async with context.sessions.begin() as session:
        _, document = await lock_claimed_document(session, claimed)
        document.processing = ProcessingStatus.UPLOADING
        if not document.has_bibliographic_record:
            return None
        await session.refresh(document, ["abstract", "pdf_urls"])
        return replace(
            get_record(document),
            title=get_printed_title(document),
            abstract=document.abstract,
            pdf_urls=document.pdf_urls,
        )


async def _save_record(context: Context, claimed: Document, record: PaperRecord | None) -> None:
    async with context.sessions.begin() as session:
        _, document = await lock_claimed_document(session, claimed)
        if record:
            apply_bibliographic_record(document, record)
            document.abstract, document.extracted_title = record.abstract, record.title
            document.match_keys = sorted({*document.match_keys, *build_title_keys(record.title)})
        if get_identifiers(document):
            # Covers an index that was down just now, and starts the checks for a retraction.
            document.lookup_due_at = get_current_time() + RETRY_INTERVAL


async def _create_file(
    context: Context, path: Path, content: bytes | Article | None, record: PaperRecord | None
) -> tuple[CheckedPdf, FileOrigin]:
    if isinstance(content, bytes):
        try:
            return await _write_pdf(context, path, content), FileOrigin.DOWNLOAD
        except ApiError:
            # A damaged or locked download is as good as none, if there is an abstract to keep.
            if record is None:
                raise
    assert record
    if isinstance(content, Article):
        article, origin = _build_article(record, content.blocks, content.url), FileOrigin.ARTICLE
    else:
        article, origin = _build_abstract(record), FileOrigin.ABSTRACT
    return await _write_pdf(context, path, await context.pdf.typeset_article(article)), origin


async def _write_pdf(context: Context, path: Path, content: bytes) -> CheckedPdf:
    await asyncio.to_thread(path.write_bytes, content)
    return await check_pdf(context, path)


def _build_abstract(record: PaperRecord) -> Article:
    blocks = [ArticleBlock("heading", "Abstract"), ArticleBlock("paragraph", record.abstract or "")]
    return _build_article(record, blocks if record.abstract else [], record.url)


def _build_article(record: PaperRecord, blocks: list[ArticleBlock], url: str | None) -> Article:
    authors = record.authors[:MAX_TYPESET_AUTHOR_COUNT]
    return Article(record.title, blocks, authors, record.year, record.venue, url)


async def _save_file(
    context: Context, claimed: Document, pdf: CheckedPdf, origin: FileOrigin
) -> None:
    async with (
        store_unless_refused(context, claimed.user_id, pdf.path) as key,
        context.sessions.begin() as session,
    ):
        user, document = await lock_claimed_document(session, claimed)
        if document.deleted_at:
            # A deleted document must take no storage. Restoring it runs this step again.
            raise ClaimLostError
        previous_keys = (document.file_key, document.original_file_key)
        assign_file(user, document, pdf, key, origin)
    await enqueue_step(context, document)
    await context.storage.delete_files(*previous_keys)
