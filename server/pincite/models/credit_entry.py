from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from pincite.models.base import Base, OwnerId, Timestamp


class CreditReason(StrEnum):
    MONTHLY_RESET = "monthly_reset"
    PLAN_CHANGE = "plan_change"
    PURCHASE = "purchase"
    GRANT = "grant"
    ANSWER = "answer"
    REFUND = "refund"


class CreditEntry(Base):
    """One change to a balance. A user's entries add up to the two credit columns of the user."""

    __tablename__ = "credit_entries"
    __table_args__ = (Index(None, "user_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[OwnerId]
    reason: Mapped[CreditReason]
    monthly_delta: Mapped[int]
    pack_delta: Mapped[int]
    # The message that was charged. Not a foreign key: the entry outlives a deleted thread.
    message_id: Mapped[UUID | None] = mapped_column(index=True)
    created_at: Mapped[Timestamp]
