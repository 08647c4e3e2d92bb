from fastapi import APIRouter

from pincite.auth.dependencies import CurrentUserId
from pincite.collections.schemas import CollectionEdit, CollectionResponse
from pincite.collections.service import apply_collection_edit
from pincite.dependencies import DatabaseSession
from pincite.models.collection import Collection
from pincite.sync.schemas import BatchResult, ChangePage, Cursor, EditBatch
from pincite.sync.service import list_changes, save_edits

router = APIRouter(prefix="/collections", tags=["collections"])


@router.get("")
async def list_collections(
    user_id: CurrentUserId, session: DatabaseSession, since: Cursor = 0
) -> ChangePage[CollectionResponse]:
    return await list_changes(session, Collection, CollectionResponse, user_id, since)


@router.put("")
async def save_collections(
    body: EditBatch[CollectionEdit], user_id: CurrentUserId, session: DatabaseSession
) -> BatchResult[CollectionResponse]:
    return await save_edits(
        session, Collection, CollectionResponse, user_id, body.items, apply_collection_edit
    )
