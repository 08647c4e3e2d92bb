from datetime import timedelta

from sqlalchemy import update

from pincite.clock import get_current_time
from pincite.documents.cleanup import delete_orphaned_files, purge_deleted_documents
from pincite.documents.files import store_file
from pincite.models.document import Document
from tests.support.api import upload_document
from tests.support.storage import list_stored_keys

ANY_AGE = timedelta(seconds=-1)


async def upload_deleted_document(context, client, day_count):
    document = await upload_document(client)
    deleted_at = get_current_time() - timedelta(days=day_count)
    async with context.sessions.begin() as session:
        await session.execute(
            update(Document).filter_by(id=document["id"]).values(deleted_at=deleted_at)
        )
    return document


async def store_orphan(context, client, tmp_path):
    (tmp_path / "orphan").write_bytes(b"%PDF-")
    return await store_file(context, client.user_id, tmp_path / "orphan")


async def test_file_is_purged_thirty_days_after_deletion(context, client):
    await upload_deleted_document(context, client, day_count=31)
    recent = await upload_deleted_document(context, client, day_count=29)

    await purge_deleted_documents(context)

    assert await list_stored_keys(context) == [recent["fileKey"]]


async def test_document_cannot_be_restored_after_thirty_days(context, client):
    document = await upload_deleted_document(context, client, day_count=31)

    assert (await client.post(f"/documents/{document['id']}/restore")).status_code == 404


async def test_sweep_deletes_only_files_without_a_document(context, client, tmp_path):
    document = await upload_document(client)
    await store_orphan(context, client, tmp_path)

    await delete_orphaned_files(context, ANY_AGE)

    assert await list_stored_keys(context) == [document["fileKey"]]


async def test_sweep_spares_an_upload_in_progress(context, client, tmp_path):
    key = await store_orphan(context, client, tmp_path)

    await delete_orphaned_files(context)

    assert await list_stored_keys(context) == [key]
