from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pincite.models.base import OwnedRecord, SyncedRecord, Timestamp, create_sync_index


class Draft(SyncedRecord):
    __tablename__ = "drafts"
    __table_args__ = (create_sync_index(),)

    title: Mapped[str]
    body: Mapped[str]
    # Serialized Citations, each verified when it was first saved.
    citations: Mapped[list[dict[str, object]]] = mapped_column(JSONB)
    # The device that wrote this text, and the `updated_at` of the text that it started from.
    device_id: Mapped[UUID | None]
    base_updated_at: Mapped[datetime | None]
    # When a text last lost a conflict and became a DraftVersion.
    conflict_at: Mapped[datetime | None]


class DraftVersion(OwnedRecord):
    """A text that lost a conflict, or that the user replaced with another version."""

    __tablename__ = "draft_versions"

    draft_id: Mapped[UUID] = mapped_column(ForeignKey("drafts.id", ondelete="CASCADE"), index=True)
    title: Mapped[str]
    body: Mapped[str]
    citations: Mapped[list[dict[str, object]]] = mapped_column(JSONB)
    edited_at: Mapped[datetime]
    created_at: Mapped[Timestamp]
