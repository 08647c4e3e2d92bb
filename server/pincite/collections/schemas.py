from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from pincite.schemas import ClientTimestamp, Schema
from pincite.sync.schemas import RecordEdit


class CollectionEdit(RecordEdit):
    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=60)]
    deleted_at: ClientTimestamp | None = None


class CollectionResponse(Schema):
    id: UUID
    user_id: UUID
    name: str
    merged_into_id: UUID | None
    created_at: datetime
    updated_at: datetime
    deleted_at: datetime | None
