from datetime import datetime
from enum import StrEnum

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pincite.models.base import SyncedRecord, Timestamp, create_sync_index


class ThreadPurpose(StrEnum):
    QUESTION = "question"
    PASSAGE = "passage"


class Thread(SyncedRecord):
    __tablename__ = "threads"
    __table_args__ = (create_sync_index(),)

    title: Mapped[str] = mapped_column(default="")
    purpose: Mapped[ThreadPurpose]
    # A serialized Scope.
    scope: Mapped[dict[str, object]] = mapped_column(JSONB)
    message_count: Mapped[int] = mapped_column(default=0)
    last_message_at: Mapped[datetime | None]
    created_at: Mapped[Timestamp]
