"""SQL filters for the documents of a Scope."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, any_, literal, or_, select
from sqlalchemy.orm import aliased

from pincite.models.document import Document, ProcessingStatus
from pincite.scope import Scope

WHOLE_LIBRARY = Scope(document_ids=[], whole_library=True, web=False)


def build_scope_filter(user_id: UUID, scope: Scope) -> ColumnElement[bool]:
    """Matches the undeleted documents of `scope`, whatever their processing status."""
    is_live = and_(Document.user_id == user_id, Document.deleted_at.is_(None))
    if scope.whole_library:
        return is_live
    # A document that turned out to be a duplicate stands for the one it was merged into.
    duplicate = aliased(Document)
    merge_targets = select(duplicate.merged_into_id).where(
        duplicate.user_id == user_id, duplicate.id.in_(scope.document_ids)
    )
    is_chosen = or_(Document.id.in_(scope.document_ids), Document.id.in_(merge_targets))
    if scope.collection_id is not None:
        is_chosen = or_(is_chosen, literal(scope.collection_id) == any_(Document.collection_ids))
    return and_(is_live, is_chosen)


def build_searchable_filter(user_id: UUID, scope: Scope) -> ColumnElement[bool]:
    return and_(build_scope_filter(user_id, scope), Document.processing == ProcessingStatus.READY)
