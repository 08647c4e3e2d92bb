from dataclasses import replace
from uuid import UUID, uuid4

import pytest
from sqlalchemy import update

from pincite.clock import get_current_time
from pincite.models.document import Document, ProcessingStatus
from pincite.pdf.types import ChunkKind
from pincite.retrieval.index import replace_index
from tests.support.answer_library import CAFFEINE, NAPS, SPINDLES, add_paper, build_chunk


async def search(client, query, limit=None, **scope):
    scope = {"documentIds": [], "wholeLibrary": not scope, "web": False} | scope
    body = {"query": query, "scope": scope, "limit": limit}
    return (await client.post("/search/passages", json=body)).raise_for_status().json()["items"]


async def update_document(context, document_id, **values):
    async with context.sessions.begin() as session:
        await session.execute(update(Document).filter_by(id=UUID(document_id)).values(**values))


async def reindex_document(context, document_id, chunks):
    async with context.sessions.begin() as session:
        await replace_index(session, await session.get(Document, UUID(document_id)), chunks)


@pytest.fixture
async def naps_id(context, client):
    return await add_paper(context, client, NAPS)


async def test_search_returns_only_the_matching_sentence(client, naps_id):
    [citation] = await search(client, "melatonin")
    assert (citation["documentId"], citation["page"], citation["quote"]) == (
        naps_id,
        1,
        "Each took 5 µg of melatonin.",
    )


async def test_search_respects_the_limit(context, client):
    await add_paper(context, client, SPINDLES)
    assert len(await search(client, "adults", limit=1)) == 1


async def test_search_skips_another_users_document(other_client, naps_id):
    assert await search(other_client, "melatonin", documentIds=[naps_id]) == []


@pytest.mark.parametrize(
    "values", [{"deleted_at": get_current_time()}, {"processing": ProcessingStatus.INDEXING}]
)
async def test_search_skips_a_deleted_or_unready_document(context, client, naps_id, values):
    await update_document(context, naps_id, **values)
    assert await search(client, "melatonin") == []


async def test_search_skips_documents_outside_of_the_scope(context, client, naps_id):
    caffeine_id = await add_paper(context, client, CAFFEINE)
    assert await search(client, "melatonin", documentIds=[caffeine_id]) == []


async def test_collection_scope_includes_its_documents(context, client, naps_id):
    collection_id = uuid4()
    await update_document(context, naps_id, collection_ids=[collection_id])
    assert await search(client, "melatonin", collectionId=str(collection_id))


async def test_scope_follows_a_merged_duplicate(context, client, naps_id):
    duplicate_id = await add_paper(context, client, CAFFEINE)
    await update_document(
        context, duplicate_id, merged_into_id=UUID(naps_id), deleted_at=get_current_time()
    )
    assert await search(client, "melatonin", documentIds=[duplicate_id])


async def test_reindexing_removes_the_old_text(context, client, naps_id):
    await reindex_document(context, naps_id, [build_chunk(1, "Methods", "Nobody took tablets.")])
    assert await search(client, "melatonin") == []


async def test_reference_list_is_not_searched(context, client, naps_id):
    chunk = build_chunk(1, "References", "Ng A. Melatonin and sleep.")
    await reindex_document(context, naps_id, [replace(chunk, kind=ChunkKind.REFERENCE)])
    assert await search(client, "melatonin") == []


@pytest.mark.parametrize("query", [" ", "%_' OR 1=1 --", "(((", "😀"])
async def test_query_without_matching_words_finds_nothing(client, naps_id, query):
    assert await search(client, query) == []


async def test_query_of_only_nul_is_rejected_as_empty(client):
    response = await client.post("/search/passages", json={"query": "\0"})
    assert response.status_code == 422


async def test_overlong_query_is_rejected(client):
    response = await client.post("/search/passages", json={"query": "a" * 1001})
    assert response.status_code == 422
