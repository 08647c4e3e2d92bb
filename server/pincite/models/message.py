from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pincite.models.base import OwnedRecord, Timestamp


class MessageRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"
    CLARIFY = "clarify"


class MessageStatus(StrEnum):
    STREAMING = "streaming"
    STOPPED = "stopped"
    COMPLETE = "complete"
    ERROR = "error"


class AnswerErrorCode(StrEnum):
    MODEL_UNAVAILABLE = "model_unavailable"
    MODEL_TIMEOUT = "model_timeout"
    CONTEXT_OVERFLOW = "context_overflow"
    ANSWER_TRUNCATED = "answer_truncated"
    ANSWER_FAILED = "answer_failed"


class Message(OwnedRecord):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "position"),
        Index(None, "user_id"),
        Index(None, "status", postgresql_where=text("status = 'streaming'")),
    )

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"))
    # 0-based within the thread.
    position: Mapped[int]
    role: Mapped[MessageRole]
    status: Mapped[MessageStatus]
    content: Mapped[str] = mapped_column(default="")
    # The question that an answer belongs to, or the clarify card that a question replies to.
    reply_to: Mapped[UUID | None] = mapped_column(unique=True)
    created_at: Mapped[Timestamp]

    # Serialized Citations, and a serialized SearchSummary.
    citations: Mapped[list[dict[str, object]]] = mapped_column(JSONB, default=list)
    search: Mapped[dict[str, object] | None] = mapped_column(JSONB(none_as_null=True))
    # A clarify card's options, and the document that each one names.
    options: Mapped[list[str] | None]
    option_document_ids: Mapped[list[UUID] | None]
    error_code: Mapped[AnswerErrorCode | None]
    credits_used: Mapped[int] = mapped_column(default=0)
    # Summed over all runs. 0 for the built-in engine, which is charged by length.
    model_token_count: Mapped[int] = mapped_column(default=0)

    # An answer's input, fixed when its question is accepted. `scope` is a serialized Scope.
    question: Mapped[str] = mapped_column(default="")
    scope: Mapped[dict[str, object] | None] = mapped_column(JSONB(none_as_null=True))
    may_clarify: Mapped[bool] = mapped_column(default=False)

    # The current run, and how many of its events the columns above include.
    generation: Mapped[int] = mapped_column(default=0)
    event_count: Mapped[int] = mapped_column(default=0)
    is_claimed: Mapped[bool] = mapped_column(default=False)
    heartbeat_at: Mapped[Timestamp]
    # Runs started because an earlier one was lost, since the question or the last Resume.
    restart_count: Mapped[int] = mapped_column(default=0)
