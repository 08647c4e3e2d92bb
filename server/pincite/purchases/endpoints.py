from fastapi import APIRouter

from pincite.accounts.schemas import UserResponse
from pincite.auth.dependencies import CurrentUserId
from pincite.dependencies import AppContext
from pincite.purchases.schemas import PurchaseCreate
from pincite.purchases.service import redeem_purchase

router = APIRouter(prefix="/purchases", tags=["purchases"])


@router.post("")
async def create_purchase(
    body: PurchaseCreate, user_id: CurrentUserId, context: AppContext
) -> UserResponse:
    return UserResponse.model_validate(await redeem_purchase(context, user_id, body))
