"""Saves drafts, and keeps the text that loses a conflict."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pincite.clock import get_current_time
from pincite.database import find_owned, get_owned, lock_user
from pincite.drafts.schemas import DraftContent, DraftEdit, DraftVersionResponse
from pincite.drafts.verification import verify_citations
from pincite.models.draft import Draft, DraftVersion
from pincite.models.user import User
from pincite.sync.schemas import WriteStatus
from pincite.sync.service import is_superseded, mark_changed

MAX_VERSION_COUNT = 20


async def apply_draft_edit(session: AsyncSession, user: User, edit: DraftEdit) -> WriteStatus:
    draft = await find_owned(session, Draft, user.id, edit.id)
    is_stale = is_superseded(edit, draft)
    if draft is None:
        draft = Draft(id=edit.id, user_id=user.id, citations=[])
    elif is_stale:
        await _resolve_conflict(session, user, draft, loser=edit, winner=draft)
        return WriteStatus.SUPERSEDED
    else:
        await _resolve_conflict(session, user, draft, loser=draft, winner=edit)

    draft.citations = await _serialize_verified_citations(session, draft, edit)
    draft.title, draft.body = edit.title, edit.body
    draft.device_id, draft.base_updated_at = edit.device_id, edit.base_updated_at
    draft.updated_at = edit.updated_at
    draft.deleted_at = edit.updated_at if edit.deleted_at else None
    mark_changed(user, draft)
    session.add(draft)
    return WriteStatus.APPLIED


async def list_versions(
    session: AsyncSession, user_id: UUID, draft_id: UUID
) -> list[DraftVersionResponse]:
    await get_owned(session, Draft, user_id, draft_id)
    versions = await session.scalars(_select_versions(draft_id))
    return [DraftVersionResponse.model_validate(version) for version in versions]


async def create_version(
    session: AsyncSession, user_id: UUID, draft_id: UUID, content: DraftContent
) -> None:
    await lock_user(session, user_id)
    draft = await get_owned(session, Draft, user_id, draft_id)
    await _add_version(session, draft, content, get_current_time())


async def _resolve_conflict(
    session: AsyncSession,
    user: User,
    draft: Draft,
    *,
    loser: Draft | DraftEdit,
    winner: Draft | DraftEdit,
) -> None:
    """Keeps the text of `loser` as a version, unless `winner` was written with it in view."""
    is_same_device = winner.device_id is not None and winner.device_id == loser.device_id
    is_ancestor = is_same_device or winner.base_updated_at == loser.updated_at
    is_same_text = (winner.title, winner.body) == (loser.title, loser.body)
    if is_ancestor or is_same_text or loser.deleted_at or not (loser.title or loser.body):
        return
    if await _add_version(session, draft, DraftContent.model_validate(loser), loser.updated_at):
        draft.conflict_at = get_current_time()
        mark_changed(user, draft)


async def _add_version(
    session: AsyncSession, draft: Draft, content: DraftContent, edited_at: datetime
) -> bool:
    """Returns False, and adds nothing, if a version already has the text of `content`."""
    text = {"title": content.title, "body": content.body}
    if await session.scalar(_select_versions(draft.id).filter_by(**text).limit(1)):
        return False
    citations = await _serialize_verified_citations(session, draft, content)
    session.add(
        DraftVersion(
            user_id=draft.user_id,
            draft_id=draft.id,
            citations=citations,
            edited_at=edited_at,
            **text,
        )
    )
    await session.flush()
    excess_ids = (
        _select_versions(draft.id).with_only_columns(DraftVersion.id).offset(MAX_VERSION_COUNT)
    )
    await session.execute(delete(DraftVersion).where(DraftVersion.id.in_(excess_ids)))
    return True


def _select_versions(draft_id: UUID) -> Select[DraftVersion]:
    return (
        select(DraftVersion).filter_by(draft_id=draft_id).order_by(DraftVersion.created_at.desc())
    )


async def _serialize_verified_citations(
    session: AsyncSession, draft: Draft, content: DraftContent
) -> list[dict[str, object]]:
    citations = await verify_citations(session, draft.user_id, content.citations, draft.citations)
    return [citation.model_dump(mode="json") for citation in citations]
