from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, DateTime, Enum, ForeignKey, Index, MetaData, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from pincite.clock import get_current_time

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4, sort_order=-2)]
# Deleting a user row deletes everything that the user owns.
OwnerId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"), sort_order=-1)]
Timestamp = Annotated[datetime, mapped_column(default=get_current_time)]


def get_enum_values(enum_type: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_type]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "%(table_name)s_%(constraint_name)s_check",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        list[UUID]: ARRAY(Uuid),
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=get_enum_values),
    }


class OwnedRecord(Base):
    __abstract__ = True

    id: Mapped[PrimaryKey]
    user_id: Mapped[OwnerId]


class SyncedRecord(OwnedRecord):
    """A record that devices copy. Its table also needs `create_sync_index()`."""

    __abstract__ = True

    # The owner's `sync_cursor` at the last change to this row.
    sync_cursor: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[Timestamp]
    deleted_at: Mapped[datetime | None]


def create_sync_index() -> Index:
    return Index(None, "user_id", "sync_cursor")
