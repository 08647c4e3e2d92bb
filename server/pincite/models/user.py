from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from pincite.models.base import Base, PrimaryKey, Timestamp


class Plan(StrEnum):
    FREE = "free"
    PRO = "pro"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "email", unique=True, postgresql_where=text("deleted_at IS NULL")),
        CheckConstraint("monthly_credits >= 0 AND pack_credits >= 0", name="credits"),
    )

    id: Mapped[PrimaryKey]
    email: Mapped[str]
    display_name: Mapped[str | None]
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    plan_expires_at: Mapped[datetime | None]
    monthly_credits: Mapped[int] = mapped_column(default=0)
    pack_credits: Mapped[int] = mapped_column(default=0)
    # Resets fall whole months after this time, so a cycle that starts on the 31st returns to it.
    credit_cycle_started_at: Mapped[Timestamp]
    credits_reset_at: Mapped[Timestamp]
    storage_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    sync_cursor: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[Timestamp]
    deleted_at: Mapped[datetime | None]

    @property
    def credits_balance(self) -> int:
        return self.monthly_credits + self.pack_credits
