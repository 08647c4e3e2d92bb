from datetime import datetime
from uuid import UUID

from pydantic import computed_field

from pincite.credits.plans import ALLOWANCES
from pincite.models.credit_entry import CreditReason
from pincite.models.user import Plan
from pincite.schemas import Schema


class UserResponse(Schema):
    id: UUID
    email: str
    display_name: str | None
    plan: Plan
    plan_expires_at: datetime | None
    credits_balance: int
    monthly_credits: int
    pack_credits: int
    credits_reset_at: datetime
    storage_bytes: int
    created_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def monthly_credit_allowance(self) -> int:
        return ALLOWANCES[self.plan].monthly_credits

    @computed_field  # type: ignore[prop-decorator]
    @property
    def storage_limit_bytes(self) -> int:
        return ALLOWANCES[self.plan].storage_bytes


class CreditEntryResponse(Schema):
    id: int
    reason: CreditReason
    monthly_delta: int
    pack_delta: int
    message_id: UUID | None
    created_at: datetime


class CreditEntryList(Schema):
    items: list[CreditEntryResponse]
