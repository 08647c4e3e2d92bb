from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pincite.database import find_owned
from pincite.documents.repository import get_merge_target
from pincite.errors import InvalidInputError
from pincite.highlights.schemas import HighlightEdit
from pincite.models.highlight import UNKNOWN_FILE_VERSION, Highlight
from pincite.models.user import User
from pincite.sync.schemas import WriteStatus
from pincite.sync.service import is_superseded, mark_changed

MAX_HIGHLIGHT_COUNT = 100_000


async def has_highlight_capacity(session: AsyncSession, user_id: UUID) -> bool:
    """Checked once for a batch, so an account can exceed the limit by less than one batch."""
    query = select(func.count()).where(Highlight.user_id == user_id, Highlight.deleted_at.is_(None))
    return (await session.execute(query)).scalar_one() < MAX_HIGHLIGHT_COUNT


async def apply_highlight_edit(
    session: AsyncSession, user: User, edit: HighlightEdit, *, can_create: bool
) -> WriteStatus:
    highlight = await find_owned(session, Highlight, user.id, edit.id)
    if is_superseded(edit, highlight):
        return WriteStatus.SUPERSEDED
    document = await get_merge_target(session, user.id, edit.document_id)

    if highlight is None:
        if not can_create:
            reason = f"An account holds at most {MAX_HIGHLIGHT_COUNT} highlights."
            raise InvalidInputError("too_many_highlights", reason)
        created_at = min(edit.created_at or edit.updated_at, edit.updated_at)
        highlight = Highlight(id=edit.id, user_id=user.id, created_at=created_at)
    highlight.document_id = document.id
    if document.id != edit.document_id:
        highlight.file_version = UNKNOWN_FILE_VERSION
    elif edit.file_version is None:
        highlight.file_version = document.file_version
    else:
        highlight.file_version = edit.file_version
    document.has_outdated_highlights |= highlight.file_version != document.file_version
    highlight.page, highlight.quads, highlight.text = edit.page, edit.quads, edit.text
    highlight.color, highlight.note = edit.color, edit.note
    highlight.updated_at = edit.updated_at
    highlight.deleted_at = edit.updated_at if edit.deleted_at else None
    mark_changed(user, highlight)
    session.add(highlight)
    return WriteStatus.APPLIED
