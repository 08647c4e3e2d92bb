"""The user's whole library as one ZIP archive, streamed without a temporary copy."""

from collections.abc import AsyncIterable, AsyncIterator, Sequence
from stat import S_IFREG
from uuid import UUID

from pathvalidate import sanitize_filename
from pydantic import TypeAdapter
from sqlalchemy import select
from stream_zip import ZIP_64, AsyncMemberFile, async_stream_zip

from pincite.clock import get_current_time
from pincite.collections.schemas import CollectionResponse
from pincite.context import Context
from pincite.documents.schemas import DocumentResponse
from pincite.highlights.schemas import HighlightResponse
from pincite.models.collection import Collection
from pincite.models.document import Document
from pincite.models.highlight import Highlight
from pincite.sync.schemas import ResponseT
from pincite.sync.service import SyncedT

MAX_FILE_STEM_BYTES = 120


def build_archive_path(directory: str, title: str, record_id: UUID, extension: str) -> str:
    """The id keeps two records with one title apart."""
    stem = sanitize_filename(title, max_len=MAX_FILE_STEM_BYTES).lstrip(".")
    return f"{directory}/{stem} ({record_id.hex[:8]}).{extension}"


def create_member(path: str, chunks: AsyncIterable[bytes]) -> AsyncMemberFile:
    return path, get_current_time(), S_IFREG | 0o644, ZIP_64, chunks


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


async def generate_members(context: Context, user_id: UUID) -> AsyncIterator[AsyncMemberFile]:
    documents = await list_live_records(context, Document, user_id)
    collections = await list_live_records(context, Collection, user_id)
    highlights = await list_live_records(context, Highlight, user_id)
    yield create_member("documents.json", stream_json(DocumentResponse, documents))
    yield create_member("collections.json", stream_json(CollectionResponse, collections))
    yield create_member("highlights.json", stream_json(HighlightResponse, highlights))
    for document in documents:
        if document.file_key:
            path = build_archive_path("papers", document.title, document.id, "pdf")
            yield create_member(path, await context.storage.open_stream(document.file_key))


def stream_library_archive(context: Context, user_id: UUID) -> AsyncIterable[bytes]:
    return async_stream_zip(generate_members(context, user_id))
