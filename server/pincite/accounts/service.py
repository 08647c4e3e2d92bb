from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pincite.credits.service import lock_account
from pincite.models.credit_entry import CreditEntry
from pincite.models.user import User

RECENT_CREDIT_ENTRY_COUNT = 100


async def find_user_id(session: AsyncSession, email: str) -> UUID | None:
    return await session.scalar(select(User.id).filter_by(email=email, deleted_at=None))


async def find_or_create_user(session: AsyncSession, email: str) -> User:
    """Returns the locked user. A new user's first reset is due at once, and grants the credits."""
    await session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    user_id = await find_user_id(session, email)
    assert user_id
    return await lock_account(session, user_id)


async def list_recent_credit_entries(session: AsyncSession, user_id: UUID) -> Sequence[CreditEntry]:
    entries = await session.scalars(
        select(CreditEntry)
        .filter_by(user_id=user_id)
        .order_by(CreditEntry.id.desc())
        .limit(RECENT_CREDIT_ENTRY_COUNT)
    )
    return entries.all()
