from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from pincite.models.base import OwnedRecord, Timestamp


class PurchaseKind(StrEnum):
    SUBSCRIPTION = "subscription"
    CREDITS = "credits"


class Purchase(OwnedRecord):
    __tablename__ = "purchases"
    __table_args__ = (Index(None, "user_id"),)

    product_id: Mapped[str]
    kind: Mapped[PurchaseKind]
    credits: Mapped[int | None]
    store_transaction_id: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[Timestamp]
