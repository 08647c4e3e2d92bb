"""Queries on threads and messages."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pincite.citations import Citation
from pincite.database import create_not_found_error, get_owned
from pincite.errors import ConflictError
from pincite.generation.engine import AnswerRequest, Turn
from pincite.models.document import Document, ProcessingStatus
from pincite.models.message import Message, MessageRole
from pincite.models.thread import Thread, ThreadPurpose
from pincite.retrieval.scope import build_scope_filter
from pincite.scope import Scope

MAX_HISTORY_TURN_COUNT = 6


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


async def load_request(session: AsyncSession, answer: Message) -> AnswerRequest:
    thread = await session.get_one(Thread, answer.thread_id)
    earlier_answers = await session.scalars(
        select(Message)
        .filter_by(thread_id=thread.id, role=MessageRole.ASSISTANT)
        .where(Message.position < answer.position)
        .order_by(Message.position.desc())
        .limit(MAX_HISTORY_TURN_COUNT)
    )
    return AnswerRequest(
        question=answer.question,
        history=tuple(_create_turn(earlier) for earlier in reversed(earlier_answers.all())),
        purpose="passage" if thread.purpose is ThreadPurpose.PASSAGE else "question",
        resume_text=answer.content,
    )


async def count_documents_by_status(
    session: AsyncSession, user_id: UUID, scope: Scope
) -> dict[ProcessingStatus, int]:
    rows = await session.execute(
        select(Document.processing, func.count())
        .where(build_scope_filter(user_id, scope))
        .group_by(Document.processing)
    )
    return dict(rows.all())


def _create_turn(answer: Message) -> Turn:
    document_ids = (Citation.model_validate(citation).document_id for citation in answer.citations)
    return Turn(answer.question, answer.content, tuple(dict.fromkeys(filter(None, document_ids))))
