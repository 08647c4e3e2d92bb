import unicodedata
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pincite.collections.schemas import CollectionEdit
from pincite.database import find_owned
from pincite.errors import ConflictError, InvalidInputError
from pincite.models.collection import Collection
from pincite.models.document import Document
from pincite.models.user import User
from pincite.sync.schemas import WriteStatus
from pincite.sync.service import is_superseded, mark_changed

MAX_COLLECTION_COUNT = 1000


def fold_name(name: str) -> str:
    return unicodedata.normalize("NFKC", name).casefold()


async def apply_collection_edit(
    session: AsyncSession, user: User, edit: CollectionEdit
) -> WriteStatus:
    collection = await find_owned(session, Collection, user.id, edit.id)
    if is_superseded(edit, collection) or (collection and collection.merged_into_id):
        return WriteStatus.SUPERSEDED

    duplicate_id = None if edit.deleted_at else await find_duplicate_id(session, user.id, edit)
    if collection is None:
        # Two devices that each created "Thesis" offline mean the same collection.
        collection = Collection(id=edit.id, user_id=user.id, merged_into_id=duplicate_id)
    elif duplicate_id:
        raise ConflictError("collection_name_taken", f"Collection {duplicate_id} has this name.")
    collection.name, collection.updated_at = edit.name, edit.updated_at
    collection.deleted_at = edit.updated_at if edit.deleted_at or duplicate_id else None
    mark_changed(user, collection)
    session.add(collection)
    if collection.deleted_at:
        await remove_members(session, user, collection.id)
    return WriteStatus.APPLIED


async def find_duplicate_id(
    session: AsyncSession, user_id: UUID, edit: CollectionEdit
) -> UUID | None:
    """Returns the other live collection with the edit's name, after checking the count limit."""
    rows = await session.execute(
        select(Collection.name, Collection.id).where(
            Collection.user_id == user_id, Collection.deleted_at.is_(None), Collection.id != edit.id
        )
    )
    ids_by_name = {fold_name(name): collection_id for name, collection_id in rows}
    if len(ids_by_name) >= MAX_COLLECTION_COUNT:
        raise InvalidInputError(
            "too_many_collections", f"An account holds at most {MAX_COLLECTION_COUNT} collections."
        )
    return ids_by_name.get(fold_name(edit.name))


async def remove_members(session: AsyncSession, user: User, collection_id: UUID) -> None:
    members = await session.scalars(
        select(Document).where(
            Document.user_id == user.id, Document.collection_ids.contains([collection_id])
        )
    )
    for document in members:
        document.collection_ids = [id_ for id_ in document.collection_ids if id_ != collection_id]
        mark_changed(user, document)


async def resolve_collection_ids(
    session: AsyncSession, user_id: UUID, collection_ids: Iterable[UUID | None]
) -> list[UUID]:
    """Follows merges, and drops ids that name no live collection of the user."""
    requested_ids = [id_ for id_ in collection_ids if id_]
    if not requested_ids:
        return []
    collections = await session.scalars(select(Collection).filter_by(user_id=user_id))
    collections_by_id = {collection.id: collection for collection in collections}
    targets = [
        collections_by_id[collections_by_id[id_].merged_into_id or id_]
        for id_ in requested_ids
        if id_ in collections_by_id
    ]
    return list(dict.fromkeys(target.id for target in targets if target.deleted_at is None))
