"""Creating, changing and deleting threads."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pincite.clock import get_current_time
from pincite.context import Context
from pincite.database import create_not_found_error, find_owned, get_owned, lock_user
from pincite.models.message import Message, MessageStatus
from pincite.models.thread import Thread
from pincite.threads.messages import stop_run
from pincite.threads.repository import get_live_thread
from pincite.threads.runs import get_run_key, mark_thread_changed
from pincite.threads.schemas import ThreadCreate, ThreadUpdate


async def create_thread(session: AsyncSession, user_id: UUID, request: ThreadCreate) -> Thread:
    """A repeated `request.id` returns the existing thread unchanged."""
    user = await lock_user(session, user_id)
    thread = await find_owned(session, Thread, user_id, request.id)
    if thread is None:
        scope = request.scope.model_dump(mode="json")
        thread = Thread(id=request.id, user_id=user_id, purpose=request.purpose, scope=scope)
        mark_thread_changed(user, thread)
        session.add(thread)
        await session.flush()
    elif thread.deleted_at is not None:
        raise create_not_found_error(Thread, thread.id)
    return thread


async def update_thread(
    session: AsyncSession, user_id: UUID, thread_id: UUID, request: ThreadUpdate
) -> Thread:
    user = await lock_user(session, user_id)
    thread = await get_live_thread(session, user_id, thread_id)
    if request.title is not None:
        thread.title = request.title
    if request.scope is not None:
        thread.scope = request.scope.model_dump(mode="json")
    mark_thread_changed(user, thread)
    return thread


async def delete_thread(context: Context, user_id: UUID, thread_id: UUID) -> None:
    """Stops the thread's running answers, erases its text and leaves a tombstone."""
    async with context.sessions() as session:
        running_answers = await session.scalars(
            select(Message).filter_by(
                user_id=user_id, thread_id=thread_id, status=MessageStatus.STREAMING
            )
        )
        run_keys = [get_run_key(answer) for answer in running_answers]
    for run_key in run_keys:
        await stop_run(context, run_key)

    async with context.sessions.begin() as session:
        user = await lock_user(session, user_id)
        thread = await get_owned(session, Thread, user_id, thread_id)
        await session.execute(delete(Message).filter_by(thread_id=thread_id))
        thread.title, thread.message_count = "", 0
        thread.deleted_at = thread.deleted_at or get_current_time()
        mark_thread_changed(user, thread)
