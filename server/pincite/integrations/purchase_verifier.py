from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class VerifiedPurchase:
    # The end of the paid period of a subscription; None for a credit pack.
    expires_at: datetime | None


class PurchaseVerifier(Protocol):
    async def verify_purchase(
        self, product_id: str, store_transaction_id: str, user_id: UUID
    ) -> VerifiedPurchase | None:
        """Returns None unless the store confirms that this user paid for this product.

        Raises UnavailableError if the store cannot be reached, so that the device retries.
        """
