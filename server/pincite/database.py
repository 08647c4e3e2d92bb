"""Connections, migrations and owner-scoped lookups."""

from pathlib import Path
from typing import TypeVar
from uuid import UUID

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, make_url, select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker
from sqlalchemy.ext.asyncio import create_async_engine as create_sqlalchemy_engine

from pincite.errors import NotFoundError, UnauthorizedError
from pincite.models.base import OwnedRecord
from pincite.models.metadata import load_metadata
from pincite.models.user import User

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"

SessionFactory = async_sessionmaker[AsyncSession]
RecordT = TypeVar("RecordT", bound=OwnedRecord)


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_engine(database_url: str, pool_size: int) -> AsyncEngine:
    load_metadata()
    return create_sqlalchemy_engine(
        build_driver_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        # Parameters hold users' text, which must not reach the logs through an exception.
        hide_parameters=True,
        connect_args={"options": "-c timezone=UTC -c jit=off", "connect_timeout": 5},
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url}), "head")


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Locks the user row until commit. Take this lock before updating any of the user's rows.

    The lock is `FOR NO KEY UPDATE`: `FOR UPDATE` would deadlock with foreign-key checks.
    """
    user = await session.scalar(
        select(User)
        .where(User.id == user_id, User.deleted_at.is_(None))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if user is None:
        raise UnauthorizedError("account_deleted", f"User {user_id} has been deleted.")
    return user


async def find_owned(
    session: AsyncSession, model: type[RecordT], user_id: UUID, record_id: UUID
) -> RecordT | None:
    """Returns the user's record, or None if `record_id` is unused.

    Raises NotFoundError if another user holds `record_id`, so a client-chosen id cannot reach it.
    """
    record = await session.get(model, record_id)
    if record is not None and record.user_id != user_id:
        raise create_not_found_error(model, record_id)
    return record


async def get_owned(
    session: AsyncSession, model: type[RecordT], user_id: UUID, record_id: UUID
) -> RecordT:
    """Returns the user's record, which may be a tombstone, or raises NotFoundError."""
    record = await find_owned(session, model, user_id, record_id)
    if record is None:
        raise create_not_found_error(model, record_id)
    return record


def create_not_found_error(model: type[OwnedRecord], record_id: UUID) -> NotFoundError:
    return NotFoundError(f"{model.__name__} {record_id} was not found.")
