from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select, update

from pincite.clock import get_current_time
from pincite.context import Context
from pincite.database import lock_user
from pincite.errors import UnavailableError
from pincite.jobs import Queue
from pincite.models.auth import AuthSession, Identity, SignInCode
from pincite.models.document import Document
from pincite.models.user import User

# After this time the account is erased even if the provider has not accepted the revocation.
REVOCATION_RETRY_PERIOD = timedelta(days=7)

logger = structlog.get_logger()


async def delete_account(context: Context, user_id: UUID) -> None:
    """Ends every session at once, frees the address for a new account, and schedules erasure."""
    async with context.sessions.begin() as session:
        user = await lock_user(session, user_id)
        user.deleted_at = get_current_time()
        await session.execute(delete(AuthSession).filter_by(user_id=user_id))
        await session.execute(delete(SignInCode).filter_by(email=user.email))
        await session.execute(update(Document).filter_by(user_id=user_id).values(pending_step=None))
        # The rows keep their refresh tokens for revocation, but no longer sign anyone in.
        await session.execute(update(Identity).filter_by(user_id=user_id).values(subject=None))
    await context.jobs.enqueue(Queue.GENERAL, "erase_deleted_accounts")


async def erase_deleted_accounts(context: Context) -> None:
    async with context.sessions() as session:
        users = (await session.scalars(select(User).where(User.deleted_at.is_not(None)))).all()
    for user in users:
        assert user.deleted_at
        try:
            await revoke_provider_tokens(context, user.id)
        except UnavailableError:
            logger.warning("token_revocation_failed", user_id=str(user.id))
            if get_current_time() - user.deleted_at < REVOCATION_RETRY_PERIOD:
                continue
        await erase_account(context, user.id)


async def revoke_provider_tokens(context: Context, user_id: UUID) -> None:
    async with context.sessions() as session:
        identities = (await session.scalars(select(Identity).filter_by(user_id=user_id))).all()
    for identity in identities:
        client = context.services.identity_clients.get(identity.provider)
        if client and identity.refresh_token:
            await client.revoke_token(identity.refresh_token)


async def erase_account(context: Context, user_id: UUID) -> None:
    """The user row goes last, so that an interrupted erasure runs again."""
    async for modification_times in context.storage.list_files(str(user_id)):
        await context.storage.delete_files(*modification_times)
    # Matches the user's own keys and the rate-limit keys that name the user.
    async for key in context.redis.scan_iter(context.build_redis_key(f"*{user_id}*"), count=1000):
        await context.redis.delete(key)
    async with context.sessions.begin() as session:
        await session.execute(delete(User).filter_by(id=user_id))
