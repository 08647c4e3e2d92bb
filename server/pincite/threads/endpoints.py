from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Header
from sse_starlette import EventSourceResponse

from pincite.auth.dependencies import CurrentUserId
from pincite.context import Context
from pincite.database import get_owned
from pincite.dependencies import AppContext, DatabaseSession
from pincite.models.message import Message
from pincite.models.thread import Thread, ThreadPurpose
from pincite.sync.schemas import ChangePage, Cursor
from pincite.sync.service import list_changes
from pincite.threads import messages, repository, service
from pincite.threads.relay import (
    START_POSITION,
    UNKNOWN_POSITION,
    AnswerRelay,
    StreamPosition,
    parse_event_id,
)
from pincite.threads.schemas import (
    AnswerEvent,
    MessageCreate,
    MessageList,
    MessageResponse,
    ThreadCreate,
    ThreadResponse,
    ThreadUpdate,
)

THREAD_RATE_LIMIT = "120/minute"
QUESTION_RATE_LIMIT = "60/minute"
PING_INTERVAL_SECONDS = 5
SEND_TIMEOUT_SECONDS = 60

STREAM_RESPONSES: dict[int | str, dict[str, Any]] = {200: {"model": AnswerEvent}}
LastEventId = Annotated[
    str | None, Header(description="The id of the last event that the client has applied.")
]

router = APIRouter(tags=["threads"])


@router.get("/threads")
async def list_threads(
    user_id: CurrentUserId, session: DatabaseSession, since: Cursor = 0
) -> ChangePage[ThreadResponse]:
    is_listed = Thread.purpose == ThreadPurpose.QUESTION
    return await list_changes(session, Thread, ThreadResponse, user_id, since, is_listed)


@router.post("/threads", status_code=201)
async def create_thread(
    body: ThreadCreate, user_id: CurrentUserId, session: DatabaseSession, context: AppContext
) -> ThreadResponse:
    await context.rate_limiter.enforce_limit(THREAD_RATE_LIMIT, "create_thread", user_id)
    return ThreadResponse.model_validate(await service.create_thread(session, user_id, body))


@router.get("/threads/{thread_id}")
async def get_thread(
    thread_id: UUID, user_id: CurrentUserId, session: DatabaseSession
) -> ThreadResponse:
    thread = await repository.get_live_thread(session, user_id, thread_id)
    return ThreadResponse.model_validate(thread)


@router.patch("/threads/{thread_id}")
async def update_thread(
    thread_id: UUID, body: ThreadUpdate, user_id: CurrentUserId, session: DatabaseSession
) -> ThreadResponse:
    thread = await service.update_thread(session, user_id, thread_id, body)
    return ThreadResponse.model_validate(thread)


@router.delete("/threads/{thread_id}", status_code=204)
async def delete_thread(thread_id: UUID, user_id: CurrentUserId, context: AppContext) -> None:
    await service.delete_thread(context, user_id, thread_id)


@router.get("/threads/{thread_id}/messages")
async def list_messages(
    thread_id: UUID, user_id: CurrentUserId, session: DatabaseSession
) -> MessageList:
    records = await repository.list_messages(session, user_id, thread_id)
    return MessageList(items=[MessageResponse.model_validate(record) for record in records])


@router.post(
    "/threads/{thread_id}/messages", response_class=EventSourceResponse, responses=STREAM_RESPONSES
)
async def ask_question(
    thread_id: UUID,
    body: MessageCreate,
    user_id: CurrentUserId,
    context: AppContext,
    last_event_id: LastEventId = None,
) -> EventSourceResponse:
    """Streams the answer from its start. A repeated `id` attaches to the existing answer."""
    await context.rate_limiter.enforce_limit(QUESTION_RATE_LIMIT, "ask_question", user_id)
    answer = await messages.ask_question(context, user_id, thread_id, body)
    return create_event_stream(context, answer, parse_event_id(last_event_id, START_POSITION))


@router.get("/messages/{message_id}")
async def get_message(
    message_id: UUID, user_id: CurrentUserId, session: DatabaseSession
) -> MessageResponse:
    return MessageResponse.model_validate(await get_owned(session, Message, user_id, message_id))


@router.get(
    "/messages/{message_id}/events", response_class=EventSourceResponse, responses=STREAM_RESPONSES
)
async def stream_answer(
    message_id: UUID,
    user_id: CurrentUserId,
    session: DatabaseSession,
    context: AppContext,
    last_event_id: LastEventId = None,
) -> EventSourceResponse:
    """Streams the events after `Last-Event-ID`. Without that header a snapshot comes first."""
    answer = await repository.get_answer(session, user_id, message_id)
    return create_event_stream(context, answer, parse_event_id(last_event_id, UNKNOWN_POSITION))


@router.post("/messages/{message_id}/stop")
async def stop_answer(
    message_id: UUID, user_id: CurrentUserId, context: AppContext
) -> MessageResponse:
    return MessageResponse.model_validate(await messages.stop_answer(context, user_id, message_id))


@router.post(
    "/messages/{message_id}/continue",
    response_class=EventSourceResponse,
    responses=STREAM_RESPONSES,
)
async def resume_answer(
    message_id: UUID, user_id: CurrentUserId, context: AppContext, last_event_id: LastEventId = None
) -> EventSourceResponse:
    """Resumes a stopped or failed answer. For any other, it is the same as `GET …/events`."""
    await context.rate_limiter.enforce_limit(QUESTION_RATE_LIMIT, "resume_answer", user_id)
    answer = await messages.resume_answer(context, user_id, message_id)
    return create_event_stream(context, answer, parse_event_id(last_event_id, UNKNOWN_POSITION))


def create_event_stream(
    context: Context, answer: Message, position: StreamPosition
) -> EventSourceResponse:
    return EventSourceResponse(
        AnswerRelay(context, position).stream_events(answer),
        ping=PING_INTERVAL_SECONDS,
        send_timeout=SEND_TIMEOUT_SECONDS,
    )
