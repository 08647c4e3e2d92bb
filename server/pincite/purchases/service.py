from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from pincite.context import Context
from pincite.credits.service import change_credits, extend_pro_plan, lock_account
from pincite.errors import ConflictError, InvalidInputError, UnavailableError
from pincite.models.credit_entry import CreditReason
from pincite.models.purchase import Purchase, PurchaseKind
from pincite.models.user import User
from pincite.purchases.schemas import ProductId, PurchaseCreate

PACK_CREDITS = {ProductId.CREDITS_500: 500, ProductId.CREDITS_2000: 2000}


async def redeem_purchase(context: Context, user_id: UUID, request: PurchaseCreate) -> User:
    """Credits a verified transaction once, to one account. A replay changes nothing."""
    verifier = context.services.purchase_verifier
    if verifier is None:
        raise UnavailableError("purchases_unavailable", "This server has no PurchaseVerifier.")
    transaction_id = request.store_transaction_id
    verified = await verifier.verify_purchase(request.product_id, transaction_id, user_id)
    if verified is None:
        raise InvalidInputError("purchase_invalid", "The store did not confirm storeTransactionId.")

    pack_credits = PACK_CREDITS.get(request.product_id)
    async with context.sessions.begin() as session:
        user = await lock_account(session, user_id)
        new_purchase_id = await session.scalar(
            insert(Purchase)
            .values(
                user_id=user_id,
                product_id=request.product_id,
                kind=PurchaseKind.CREDITS if pack_credits else PurchaseKind.SUBSCRIPTION,
                credits=pack_credits,
                store_transaction_id=transaction_id,
            )
            .on_conflict_do_nothing()
            .returning(Purchase.id)
        )
        if new_purchase_id is None:
            owner_query = select(Purchase.user_id).filter_by(store_transaction_id=transaction_id)
            if await session.scalar(owner_query) != user_id:
                raise ConflictError(
                    "purchase_already_used", "storeTransactionId belongs to another account."
                )
        elif pack_credits:
            change_credits(session, user, CreditReason.PURCHASE, pack_delta=pack_credits)
        else:
            assert verified.expires_at
            extend_pro_plan(session, user, verified.expires_at, CreditReason.PURCHASE)
    return user
