"""Queries that the endpoints and the worker share."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pincite.database import create_not_found_error, get_owned
from pincite.errors import ConflictError
from pincite.models.message import Message, MessageRole
from pincite.models.thread import Thread


async def get_live_thread(session: AsyncSession, user_id: UUID, thread_id: UUID) -> Thread:
    thread = await get_owned(session, Thread, user_id, thread_id)
    if thread.deleted_at is not None:
        raise create_not_found_error(Thread, thread_id)
    return thread


async def get_answer(session: AsyncSession, user_id: UUID, message_id: UUID) -> Message:
    """Returns the user's answer or clarify card."""
    message = await get_owned(session, Message, user_id, message_id)
    if message.role is MessageRole.USER:
        raise ConflictError("not_an_answer", f"Message {message_id} has role user.")
    return message


async def find_reply(session: AsyncSession, message_id: UUID) -> Message | None:
    return await session.scalar(select(Message).filter_by(reply_to=message_id))


async def list_messages(session: AsyncSession, user_id: UUID, thread_id: UUID) -> Sequence[Message]:
    await get_live_thread(session, user_id, thread_id)
    statement = select(Message).filter_by(thread_id=thread_id).order_by(Message.position)
    return (await session.scalars(statement)).all()
