from collections.abc import Awaitable, Callable, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from pincite.clock import get_current_time
from pincite.database import lock_user
from pincite.errors import ApiError
from pincite.models.base import SyncedRecord
from pincite.models.user import User
from pincite.sync.schemas import (
    BatchResult,
    ChangePage,
    EditT,
    InvalidEdit,
    RecordEdit,
    ResponseT,
    WriteResult,
    WriteStatus,
)

PAGE_SIZE = 500

SyncedT = TypeVar("SyncedT", bound=SyncedRecord)


def mark_changed(locked_user: User, *records: SyncedRecord) -> None:
    """Gives each record the user's next cursor, so that devices fetch it.

    The user's row lock makes cursors commit in order. A clock or a sequence would not.
    """
    for record in records:
        locked_user.sync_cursor += 1
        record.sync_cursor = locked_user.sync_cursor


def is_superseded(edit: RecordEdit, record: SyncedRecord | None) -> bool:
    return record is not None and edit.updated_at < record.updated_at


async def list_changes(
    session: AsyncSession,
    model: type[SyncedRecord],
    response_type: type[ResponseT],
    user_id: UUID,
    since: int,
    *conditions: ColumnElement[bool],
    page_size: int = PAGE_SIZE,
) -> ChangePage[ResponseT]:
    records = (
        await session.scalars(
            select(model)
            .where(model.user_id == user_id, model.sync_cursor > since, *conditions)
            .order_by(model.sync_cursor)
            .limit(page_size + 1)
        )
    ).all()
    page = records[:page_size]
    return ChangePage(
        items=[response_type.model_validate(record) for record in page],
        cursor=page[-1].sync_cursor if page else since,
        has_more=len(records) > page_size,
    )


async def save_edits(
    session: AsyncSession,
    model: type[SyncedT],
    response_type: type[ResponseT],
    user_id: UUID,
    edits: Sequence[EditT | InvalidEdit],
    apply_edit: Callable[[AsyncSession, User, EditT], Awaitable[WriteStatus]],
) -> BatchResult[ResponseT]:
    """Applies each edit under the user's row lock, with future timestamps clamped.

    `apply_edit` rejects an edit by raising ApiError before it changes anything.
    """
    user = await lock_user(session, user_id)
    owned_records = select(model).where(
        model.user_id == user_id, model.id.in_([edit.id for edit in edits])
    )
    # Holding the records keeps them in the identity map, so `apply_edit` needs no query for them.
    records_by_id = {record.id: record for record in await session.scalars(owned_records)}

    outcomes: list[tuple[UUID, WriteStatus, ApiError | None]] = []
    for edit in edits:
        try:
            if isinstance(edit, InvalidEdit):
                raise edit.error
            edit.updated_at = min(edit.updated_at, get_current_time())
            outcomes.append((edit.id, await apply_edit(session, user, edit), None))
        except ApiError as error:
            outcomes.append((edit.id, WriteStatus.REJECTED, error))

    records_by_id |= {record.id: record for record in await session.scalars(owned_records)}
    return BatchResult(
        results=[
            WriteResult(
                id=record_id,
                status=status,
                record=response_type.model_validate(records_by_id[record_id])
                if record_id in records_by_id
                else None,
                error=error.to_response() if error else None,
            )
            for record_id, status, error in outcomes
        ]
    )
