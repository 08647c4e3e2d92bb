"""Creates the documents whose file a worker has yet to fetch."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pincite.collections.service import resolve_collection_ids
from pincite.context import Context
from pincite.database import find_owned, lock_user
from pincite.documents.matching import build_identifier_filter, list_live_documents
from pincite.documents.metadata import write_fields
from pincite.documents.schemas import MAX_TITLE_LENGTH
from pincite.documents.service import (
    add_to_collections,
    build_document,
    schedule_retry,
    set_edited_field,
)
from pincite.documents.steps import enqueue_step, schedule_step
from pincite.errors import InvalidInputError
from pincite.integrations.paper_indexes.types import PaperRecord
from pincite.models.document import Document, DocumentSource, ProcessingStep
from pincite.models.user import User
from pincite.sources.links import Link, parse_link
from pincite.sources.schemas import LinkCreate
from pincite.sync.service import mark_changed


async def create_link_document(
    context: Context, user_id: UUID, request: LinkCreate
) -> tuple[Document, bool]:
    """Returns the document and whether it is new. A repeated id or a known paper is not new."""
    link = parse_link(request.url)
    if link is None:
        raise InvalidInputError("invalid_link", "url contains no http(s) URL or paper identifier.")
    async with context.sessions.begin() as session:
        user = await lock_user(session, user_id)
        if repeated_document := await find_owned(session, Document, user_id, request.id):
            return repeated_document, False
        document = await _add_link(session, user, request, link)
    await enqueue_step(context, document)
    return document, document.id == request.id


async def _add_link(session: AsyncSession, user: User, request: LinkCreate, link: Link) -> Document:
    collection_ids = await resolve_collection_ids(session, user.id, [request.collection_id])
    known_documents = await list_live_documents(
        session, user.id, build_identifier_filter(link.identifiers) | (Document.url == link.url)
    )
    if known_documents:
        document = known_documents[0]
        schedule_retry(document)
    else:
        document = _build_link_document(user.id, request, link)
        session.add(document)
    add_to_collections(document, collection_ids)
    mark_changed(user, document)
    return document


def _build_link_document(user_id: UUID, request: LinkCreate, link: Link) -> Document:
    title = request.title or link.url.partition("://")[2][:MAX_TITLE_LENGTH]
    document = build_document(request.id, user_id, DocumentSource(request.source), title)
    document.url = link.url
    write_fields(document, PaperRecord(title, link.identifiers), can_replace=False)
    if request.title and document.source is DocumentSource.LINK:
        set_edited_field(document, "title", request.title, document.updated_at)
    schedule_step(document, ProcessingStep.FETCH)
    return document
