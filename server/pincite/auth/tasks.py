from sqlalchemy import delete, func

from pincite.context import Context
from pincite.jobs import Job, Queue
from pincite.models.auth import AuthSession, SignInCode


async def delete_expired_credentials(context: Context) -> None:
    async with context.sessions.begin() as session:
        await session.execute(delete(SignInCode).where(SignInCode.expires_at < func.now()))
        await session.execute(delete(AuthSession).where(AuthSession.expires_at < func.now()))


JOBS = [Job(delete_expired_credentials, Queue.GENERAL, interval_seconds=3600)]
