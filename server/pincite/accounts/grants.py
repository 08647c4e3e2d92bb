from dateutil.relativedelta import relativedelta

from pincite.accounts.service import find_user_id
from pincite.clock import get_current_time
from pincite.credits.service import change_credits, extend_pro_plan, lock_account
from pincite.database import SessionFactory
from pincite.errors import NotFoundError
from pincite.models.credit_entry import CreditReason
from pincite.models.user import User


async def grant_allowance(
    sessions: SessionFactory, email: str, credit_count: int, pro_month_count: int
) -> User:
    """An operator's gift of pack credits or months of Pro, recorded in the ledger."""
    async with sessions.begin() as session:
        user_id = await find_user_id(session, email.strip().lower())
        if user_id is None:
            raise NotFoundError(f"No account has the address {email}.")
        user = await lock_account(session, user_id)
        if credit_count:
            change_credits(session, user, CreditReason.GRANT, pack_delta=credit_count)
        if pro_month_count:
            start_time = user.plan_expires_at or get_current_time()
            expires_at = start_time + relativedelta(months=pro_month_count)
            extend_pro_plan(session, user, expires_at, CreditReason.GRANT)
    return user
