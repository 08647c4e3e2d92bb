from functools import partial

from fastapi import APIRouter

from pincite.auth.dependencies import CurrentUserId
from pincite.dependencies import DatabaseSession
from pincite.highlights.schemas import HighlightEdit, HighlightResponse
from pincite.highlights.service import apply_highlight_edit, has_highlight_capacity
from pincite.models.highlight import Highlight
from pincite.sync.schemas import BatchResult, ChangePage, Cursor, EditBatch
from pincite.sync.service import list_changes, save_edits

router = APIRouter(prefix="/highlights", tags=["highlights"])


@router.get("")
async def list_highlights(
    user_id: CurrentUserId, session: DatabaseSession, since: Cursor = 0
) -> ChangePage[HighlightResponse]:
    return await list_changes(session, Highlight, HighlightResponse, user_id, since)


@router.put("")
async def save_highlights(
    body: EditBatch[HighlightEdit], user_id: CurrentUserId, session: DatabaseSession
) -> BatchResult[HighlightResponse]:
    can_create = await has_highlight_capacity(session, user_id)
    apply_edit = partial(apply_highlight_edit, can_create=can_create)
    return await save_edits(session, Highlight, HighlightResponse, user_id, body.items, apply_edit)
