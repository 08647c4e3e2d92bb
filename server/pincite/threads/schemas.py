from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel, StringConstraints

from pincite.citations import Citation
from pincite.models.message import AnswerErrorCode, MessageRole, MessageStatus
from pincite.models.thread import ThreadPurpose
from pincite.schemas import RequestSchema, Schema
from pincite.scope import Scope

MAX_TITLE_LENGTH = 200
MAX_QUESTION_LENGTH = 4000

EngineKind = Literal["extractive", "model"]
VisibleText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]
Title = Annotated[VisibleText, Field(max_length=MAX_TITLE_LENGTH)]
Question = Annotated[VisibleText, Field(max_length=MAX_QUESTION_LENGTH)]


class ThreadCreate(RequestSchema):
    id: UUID
    scope: Scope
    purpose: ThreadPurpose = ThreadPurpose.QUESTION


class ThreadUpdate(RequestSchema):
    title: Title | None = None
    scope: Scope | None = Field(default=None, description="Applies to later questions.")


class ThreadResponse(Schema):
    id: UUID
    user_id: UUID
    title: str = Field(description="Empty until the first question.")
    purpose: ThreadPurpose
    scope: Scope
    message_count: int
    last_message_at: datetime | None
    created_at: datetime
    updated_at: datetime = Field(description="Also changes when an answer starts or ends.")
    deleted_at: datetime | None


class MessageCreate(RequestSchema):
    id: UUID = Field(description="The id of the question. Its answer has a different id.")
    content: Question
    reply_to: UUID | None = Field(
        default=None,
        description="The clarify card that `content`, an option or free text, replies to.",
    )


class AnswerStage(StrEnum):
    QUEUED = "queued"
    SEARCHING_WEB = "searching_web"
    SEARCHING = "searching"
    READING = "reading"
    WRITING = "writing"


class SearchSummary(Schema):
    """What was searched for an answer."""

    engine: EngineKind
    document_count: int = Field(description="Ready papers in scope.")
    pending_document_count: int = Field(description="Papers in scope that are not ready yet.")
    failed_document_count: int = Field(description="Papers in scope that could not be indexed.")
    web_page_count: int
    passage_count: int
    failed_sources: list[str] = Field(description="Names of web sources that did not respond.")


class MessageResponse(Schema):
    id: UUID
    thread_id: UUID
    position: int = Field(description="The 0-based order within the thread.")
    role: MessageRole
    content: str
    status: MessageStatus
    citations: list[Citation]
    options: list[str] | None
    reply_to: UUID | None = Field(
        description="The question of an answer or clarify card, or the card of a reply."
    )
    search: SearchSummary | None
    error_code: AnswerErrorCode | None = Field(
        description="Set with status `error`, and with `stopped` for `answer_truncated`."
    )
    credits_used: int
    created_at: datetime


class MessageList(Schema):
    items: list[MessageResponse]


class ProgressUpdate(Schema):
    message_id: UUID
    stage: AnswerStage
    search: SearchSummary | None


class TextDelta(Schema):
    text: str


class ProgressEvent(Schema):
    event: Literal["progress"]
    data: ProgressUpdate


class DeltaEvent(Schema):
    event: Literal["delta"]
    data: TextDelta


class CitationEvent(Schema):
    event: Literal["citation"]
    data: Citation


class MessageEvent(Schema):
    """`snapshot` replaces the client's copy. `done` is last, whatever the status."""

    event: Literal["snapshot", "clarify", "done"]
    data: MessageResponse


class AnswerEvent(RootModel[ProgressEvent | DeltaEvent | CitationEvent | MessageEvent]):
    """A server-sent event: `event` is its name and `data` its JSON body."""
