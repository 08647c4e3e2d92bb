"""The part of a user's library that a question or a search covers."""

from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, and_, any_, literal, or_

from pincite.models.document import Document, ProcessingStatus
from pincite.schemas import RequestSchema

MAX_SCOPE_DOCUMENTS = 500


class Scope(RequestSchema):
    """The whole library, or else the union of `document_ids` and the collection."""

    document_ids: list[UUID] = Field(default=[], max_length=MAX_SCOPE_DOCUMENTS)
    collection_id: UUID | None = None
    whole_library: bool = False
    web: bool = False


def build_scope_filter(user_id: UUID, scope: Scope) -> ColumnElement[bool]:
    """Matches the undeleted documents of `scope`, whatever their processing status."""
    is_live = and_(Document.user_id == user_id, Document.deleted_at.is_(None))
    if scope.whole_library:
        return is_live
    is_chosen: ColumnElement[bool] = Document.id.in_(scope.document_ids)
    if scope.collection_id is not None:
        is_chosen = or_(is_chosen, literal(scope.collection_id) == any_(Document.collection_ids))
    return and_(is_live, is_chosen)


def build_searchable_filter(user_id: UUID, scope: Scope) -> ColumnElement[bool]:
    return and_(build_scope_filter(user_id, scope), Document.processing == ProcessingStatus.READY)
