"""Asking, stopping and resuming."""

from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from pincite.clock import get_current_time
from pincite.context import Context
from pincite.credits.service import lock_account, require_credits
from pincite.database import create_not_found_error, find_owned, lock_user
from pincite.errors import ConflictError
from pincite.models.message import Message, MessageRole, MessageStatus
from pincite.models.thread import Thread
from pincite.threads import runs
from pincite.threads.clarifying import create_document_scope
from pincite.threads.repository import find_reply, get_answer, get_live_thread
from pincite.threads.schemas import MessageCreate
from pincite.threads.titles import create_title

MAX_THREAD_MESSAGE_COUNT = 1000
MAX_GENERATION = 50


async def ask_question(
    context: Context, user_id: UUID, thread_id: UUID, request: MessageCreate
) -> Message:
    """Stores the question, reserves a credit and returns the answer, which has yet to be written.

    A repeated `request.id` returns the existing answer.
    """
    async with context.sessions.begin() as session:
        user = await lock_account(session, user_id)
        thread = await get_live_thread(session, user_id, thread_id)
        if question := await find_owned(session, Message, user_id, request.id):
            return await _get_existing_answer(session, thread, question)
        require_credits(user)
        if thread.message_count + 2 > MAX_THREAD_MESSAGE_COUNT:
            reason = f"A thread holds at most {MAX_THREAD_MESSAGE_COUNT} messages."
            raise ConflictError("thread_full", reason)

        question, answer = _create_turn(thread, request)
        if request.reply_to is not None:
            card = await _get_open_card(session, thread, request.reply_to)
            _apply_reply(thread, card, answer, request.content)
        runs.begin_run(answer)
        runs.charge_owed_credits(session, user, answer)
        session.add_all([question, answer])
        thread.title = thread.title or create_title(request.content)
        thread.message_count += 2
        thread.last_message_at = get_current_time()
        runs.mark_thread_changed(user, thread)
    await runs.enqueue_run(context, answer)
    return answer


async def stop_answer(context: Context, user_id: UUID, message_id: UUID) -> Message:
    """Stops a running answer or cancels an open clarify card. Anything else is left as it is."""
    while True:
        async with context.sessions.begin() as session:
            user = await lock_user(session, user_id)
            message = await get_answer(session, user_id, message_id)
            if await _is_open_card(session, message):
                message.status = MessageStatus.STOPPED
                runs.mark_thread_changed(user, await session.get_one(Thread, message.thread_id))
        if message.status is not MessageStatus.STREAMING:
            return message
        # The run may end first, as a clarify card or by being restarted, so look again afterwards.
        await stop_run(context, runs.get_run_key(message))


async def stop_run(context: Context, key: runs.RunKey) -> None:
    async with runs.end_run(context, key) as run:
        if run is not None:
            await runs.settle_run(run, MessageStatus.STOPPED)


async def resume_answer(context: Context, user_id: UUID, message_id: UUID) -> Message:
    """Starts a new run of a stopped or failed answer. Anything else is left as it is."""
    async with context.sessions.begin() as session:
        user = await lock_account(session, user_id)
        answer = await get_answer(session, user_id, message_id)
        is_unfinished = answer.status in (MessageStatus.STOPPED, MessageStatus.ERROR)
        if answer.role is MessageRole.CLARIFY or not is_unfinished:
            return answer
        if answer.generation >= MAX_GENERATION:
            raise ConflictError("resume_limit", f"An answer has at most {MAX_GENERATION} runs.")
        if runs.calculate_owed_credits(answer):
            require_credits(user)
            runs.charge_owed_credits(session, user, answer)
        answer.restart_count = 0
        runs.begin_run(answer)
        runs.mark_thread_changed(user, await session.get_one(Thread, answer.thread_id))
    await runs.enqueue_run(context, answer)
    return answer


def _create_turn(thread: Thread, request: MessageCreate) -> tuple[Message, Message]:
    question = Message(
        id=request.id,
        user_id=thread.user_id,
        thread_id=thread.id,
        position=thread.message_count,
        role=MessageRole.USER,
        status=MessageStatus.COMPLETE,
        content=request.content,
        reply_to=request.reply_to,
    )
    answer = Message(
        id=uuid4(),
        user_id=thread.user_id,
        thread_id=thread.id,
        position=question.position + 1,
        role=MessageRole.ASSISTANT,
        content="",
        reply_to=question.id,
        question=request.content,
        scope=thread.scope,
        may_clarify=request.reply_to is None,
        generation=0,
        credits_used=0,
        model_token_count=0,
    )
    return question, answer


def _apply_reply(thread: Thread, card: Message, answer: Message, reply: str) -> None:
    """Makes `answer` the answer to the card's question, as `reply` narrows it."""
    document_ids = dict(zip(card.options or [], card.option_document_ids or [], strict=True))
    if reply in document_ids:
        answer.question = card.question
        answer.scope = create_document_scope(document_ids[reply]).model_dump(mode="json")
    else:
        answer.question = f"{card.question.rstrip('?.!')} about {reply}"
    if thread.title == create_title(card.question):
        thread.title = create_title(reply)


async def _get_existing_answer(session: AsyncSession, thread: Thread, question: Message) -> Message:
    answer = await find_reply(session, question.id)
    if answer is None or question.thread_id != thread.id or question.role is not MessageRole.USER:
        raise ConflictError("id_in_use", f"Message {question.id} is not a question of the thread.")
    return answer


async def _get_open_card(session: AsyncSession, thread: Thread, card_id: UUID) -> Message:
    card = await get_answer(session, thread.user_id, card_id)
    if card.thread_id != thread.id:
        raise create_not_found_error(Message, card_id)
    if not await _is_open_card(session, card):
        raise ConflictError("clarify_closed", f"Message {card_id} is not awaiting a reply.")
    return card


async def _is_open_card(session: AsyncSession, message: Message) -> bool:
    return (
        message.role is MessageRole.CLARIFY
        and message.status is MessageStatus.COMPLETE
        and await find_reply(session, message.id) is None
    )
