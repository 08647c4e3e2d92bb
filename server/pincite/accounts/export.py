"""The user's whole library as one ZIP archive, streamed without a temporary copy."""

from collections import defaultdict
from collections.abc import AsyncIterable, AsyncIterator, Sequence
from stat import S_IFREG
from uuid import UUID

from pathvalidate import sanitize_filename
from pydantic import TypeAdapter
from sqlalchemy import select
from stream_zip import ZIP_64, AsyncMemberFile, async_stream_zip

from pincite.accounts.readable_export import format_highlights, format_thread
from pincite.clock import get_current_time
from pincite.collections.schemas import CollectionResponse
from pincite.context import Context
from pincite.documents.schemas import DocumentResponse
from pincite.drafts.bibliography import load_bibliography
from pincite.drafts.bibtex import format_bibtex
from pincite.drafts.markdown_export import format_markdown
from pincite.drafts.schemas import DraftContent
from pincite.highlights.schemas import HighlightResponse
from pincite.models.collection import Collection
from pincite.models.document import Document
from pincite.models.draft import Draft
from pincite.models.highlight import Highlight
from pincite.models.message import Message
from pincite.models.thread import Thread, ThreadPurpose
from pincite.sync.schemas import ResponseT
from pincite.sync.service import SyncedT

MAX_FILE_STEM_BYTES = 120


def build_archive_path(directory: str, title: str, record_id: UUID, extension: str) -> str:
    """The id keeps two records with one title apart."""
    stem = sanitize_filename(title, max_len=MAX_FILE_STEM_BYTES).lstrip(".")
    return f"{directory}/{stem} ({record_id.hex[:8]}).{extension}"


def create_member(path: str, chunks: AsyncIterable[bytes]) -> AsyncMemberFile:
    return path, get_current_time(), S_IFREG | 0o644, ZIP_64, chunks


async def stream_text(text: str) -> AsyncIterator[bytes]:
    yield text.encode()


def create_markdown_member(
    directory: str, record: Document | Draft | Thread, markdown: str
) -> AsyncMemberFile:
    path = build_archive_path(directory, record.title or "Untitled", record.id, "md")
    return create_member(path, stream_text(markdown))


async def stream_json(
    response_type: type[ResponseT], records: Sequence[object]
) -> AsyncIterator[bytes]:
    items = [response_type.model_validate(record) for record in records]
    yield TypeAdapter(object).dump_json(items, by_alias=True, indent=2)


async def list_live_records(
    context: Context, model: type[SyncedT], user_id: UUID
) -> Sequence[SyncedT]:
    async with context.sessions() as session:
        records = await session.scalars(select(model).filter_by(user_id=user_id, deleted_at=None))
    return records.all()


async def generate_draft_members(
    context: Context, user_id: UUID, documents: Sequence[Document]
) -> AsyncIterator[AsyncMemberFile]:
    """Yields each draft, and one BibTeX file with `documents` and all that the drafts cite."""
    async with context.sessions() as session:
        bibliography = await load_bibliography(session, user_id)
    items = [bibliography.get_document_item(document.id) for document in documents]
    for draft in await list_live_records(context, Draft, user_id):
        content = DraftContent.model_validate(draft)
        items += map(bibliography.get_cited_item, content.citations)
        yield create_markdown_member("drafts", draft, format_markdown(content, bibliography))
    yield create_member("references.bib", stream_text(format_bibtex(items)))


async def generate_thread_members(
    context: Context, user_id: UUID
) -> AsyncIterator[AsyncMemberFile]:
    for thread in await list_live_records(context, Thread, user_id):
        if thread.purpose is ThreadPurpose.QUESTION and thread.message_count:
            query = select(Message).filter_by(thread_id=thread.id).order_by(Message.position)
            async with context.sessions() as session:
                messages = (await session.scalars(query)).all()
            yield create_markdown_member("threads", thread, format_thread(thread, messages))


async def generate_highlight_members(
    context: Context, documents: Sequence[Document], highlights: Sequence[Highlight]
) -> AsyncIterator[AsyncMemberFile]:
    groups: dict[UUID, list[Highlight]] = defaultdict(list)
    for highlight in highlights:
        groups[highlight.document_id].append(highlight)
    for document in documents:
        if document.id in groups:
            query = select(Document.page_labels).filter_by(id=document.id)
            async with context.sessions() as session:
                page_labels = await session.scalar(query)
            markdown = format_highlights(document.title, groups[document.id], page_labels)
            yield create_markdown_member("highlights", document, markdown)


async def generate_members(context: Context, user_id: UUID) -> AsyncIterator[AsyncMemberFile]:
    documents = await list_live_records(context, Document, user_id)
    collections = await list_live_records(context, Collection, user_id)
    highlights = await list_live_records(context, Highlight, user_id)
    yield create_member("documents.json", stream_json(DocumentResponse, documents))
    yield create_member("collections.json", stream_json(CollectionResponse, collections))
    yield create_member("highlights.json", stream_json(HighlightResponse, highlights))
    for members in (
        generate_draft_members(context, user_id, documents),
        generate_thread_members(context, user_id),
        generate_highlight_members(context, documents, highlights),
    ):
        async for member in members:
            yield member
    for document in documents:
        if document.file_key:
            path = build_archive_path("papers", document.title, document.id, "pdf")
            yield create_member(path, await context.storage.open_stream(document.file_key))


def stream_library_archive(context: Context, user_id: UUID) -> AsyncIterable[bytes]:
    return async_stream_zip(generate_members(context, user_id))
