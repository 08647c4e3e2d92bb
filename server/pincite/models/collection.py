from uuid import UUID

from sqlalchemy.orm import Mapped

from pincite.models.base import SyncedRecord, Timestamp, create_sync_index


class Collection(SyncedRecord):
    __tablename__ = "collections"
    __table_args__ = (create_sync_index(),)

    name: Mapped[str]
    # Set on the tombstone of a collection that was created under a name already in use.
    merged_into_id: Mapped[UUID | None]
    created_at: Mapped[Timestamp]
