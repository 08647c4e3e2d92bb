"""Balance changes. Every function takes a user from `lock_account` and writes a ledger entry."""

import math
from datetime import datetime
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pincite.clock import get_current_time
from pincite.credits.plans import ALLOWANCES
from pincite.database import lock_user
from pincite.errors import PaymentRequiredError
from pincite.models.credit_entry import CreditEntry, CreditReason
from pincite.models.user import Plan, User

TOKENS_PER_CREDIT = 1000


async def lock_account(session: AsyncSession, user_id: UUID) -> User:
    """Locks the user row, then applies a plan expiry or monthly reset that is due."""
    user = await lock_user(session, user_id)
    refresh_allowance(session, user, get_current_time())
    return user


def refresh_allowance(session: AsyncSession, user: User, now: datetime) -> None:
    if user.plan_expires_at and user.plan_expires_at <= now:
        user.plan, user.plan_expires_at = Plan.FREE, None
        remaining_credits = min(user.monthly_credits, ALLOWANCES[Plan.FREE].monthly_credits)
        set_monthly_credits(session, user, remaining_credits, CreditReason.PLAN_CHANGE)
    if user.credits_reset_at <= now:
        reset_monthly_credits(session, user, now, CreditReason.MONTHLY_RESET)


def calculate_next_reset(cycle_started_at: datetime, now: datetime) -> datetime:
    """Returns the first time after `now` that lies whole months after `cycle_started_at`."""
    elapsed = relativedelta(now, cycle_started_at)
    return cycle_started_at + relativedelta(years=elapsed.years, months=elapsed.months + 1)


def reset_monthly_credits(
    session: AsyncSession, user: User, now: datetime, reason: CreditReason
) -> None:
    user.credits_reset_at = calculate_next_reset(user.credit_cycle_started_at, now)
    set_monthly_credits(session, user, ALLOWANCES[user.plan].monthly_credits, reason)


def extend_pro_plan(
    session: AsyncSession, user: User, expires_at: datetime, reason: CreditReason
) -> None:
    """An upgrade starts a new credit cycle. A renewal only moves the expiry."""
    now = get_current_time()
    if expires_at <= now:
        return
    user.plan_expires_at = max(expires_at, user.plan_expires_at or now)
    if user.plan is Plan.PRO:
        change_credits(session, user, reason)
    else:
        user.plan, user.credit_cycle_started_at = Plan.PRO, now
        reset_monthly_credits(session, user, now, reason)


def set_monthly_credits(
    session: AsyncSession, user: User, credit_count: int, reason: CreditReason
) -> None:
    change_credits(session, user, reason, monthly_delta=credit_count - user.monthly_credits)


def change_credits(
    session: AsyncSession,
    user: User,
    reason: CreditReason,
    *,
    monthly_delta: int = 0,
    pack_delta: int = 0,
    message_id: UUID | None = None,
) -> None:
    user.monthly_credits += monthly_delta
    user.pack_credits += pack_delta
    session.add(
        CreditEntry(
            user_id=user.id,
            reason=reason,
            monthly_delta=monthly_delta,
            pack_delta=pack_delta,
            message_id=message_id,
        )
    )


def calculate_credit_cost(token_count: int) -> int:
    return max(1, math.ceil(token_count / TOKENS_PER_CREDIT))


def require_credits(user: User) -> None:
    if user.credits_balance == 0:
        raise PaymentRequiredError("out_of_credits", "creditsBalance is 0.")


def spend_credits(session: AsyncSession, user: User, credit_count: int, message_id: UUID) -> int:
    """Spends monthly credits before pack credits, down to 0. Returns the number spent."""
    monthly_count = min(credit_count, user.monthly_credits)
    pack_count = min(credit_count - monthly_count, user.pack_credits)
    if monthly_count + pack_count <= 0:
        return 0
    change_credits(
        session,
        user,
        CreditReason.ANSWER,
        monthly_delta=-monthly_count,
        pack_delta=-pack_count,
        message_id=message_id,
    )
    return monthly_count + pack_count


async def refund_credits(session: AsyncSession, user: User, message_id: UUID) -> None:
    """Returns everything charged for the message to the balances that it came from."""
    totals = await session.execute(
        select(func.sum(CreditEntry.monthly_delta), func.sum(CreditEntry.pack_delta)).where(
            CreditEntry.user_id == user.id, CreditEntry.message_id == message_id
        )
    )
    monthly_total, pack_total = totals.one()
    if monthly_total or pack_total:
        change_credits(
            session,
            user,
            CreditReason.REFUND,
            monthly_delta=-monthly_total,
            pack_delta=-pack_total,
            message_id=message_id,
        )
