from fastapi import APIRouter

from pincite.auth.dependencies import CurrentUserId
from pincite.clock import get_current_time
from pincite.dependencies import DatabaseSession
from pincite.models.user import User
from pincite.sync.schemas import SyncStatus

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def get_sync_status(user_id: CurrentUserId, session: DatabaseSession) -> SyncStatus:
    user = await session.get_one(User, user_id)
    return SyncStatus(cursor=user.sync_cursor, server_time=get_current_time())
