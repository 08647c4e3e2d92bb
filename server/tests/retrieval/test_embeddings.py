import json

import pytest
from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse
from sqlalchemy import select

from pincite.models.chunk import Chunk
from pincite.retrieval.library_corpus import LibraryCorpus
from pincite.retrieval.retriever import Retriever
from pincite.retrieval.scope import WHOLE_LIBRARY
from pincite.retrieval.tasks import backfill_embeddings
from tests.support.answer_library import Paper, add_paper
from tests.support.servers import serve_app

PAPER = Paper(
    "Daily habits",
    "Ng",
    2020,
    {"Morning": "Alertness rose after exercise.", "Evening": "Alertness rose after coffee."},
)
DRINKS = ("coffee", "espresso")


class EmbeddingServer:
    """Embeds a text by whether it names a drink, and replies in reverse order."""

    def __init__(self):
        self.reply = None
        self.refused_word = None
        self.batch_sizes = []

    async def create_embeddings(self, request: Request):
        texts = json.loads(await request.body())["input"]
        self.batch_sizes.append(len(texts))
        if self.refused_word and self.refused_word in " ".join(texts):
            return JSONResponse({"error": {"message": "input is too large"}}, 500)
        vectors = [[1, 0] if any(word in text for word in DRINKS) else [0, 1] for text in texts]
        data = [{"index": index, "embedding": vector} for index, vector in enumerate(vectors)]
        return self.reply or {"object": "list", "data": data[::-1]}


@pytest.fixture
async def embedding_server():
    server, app = EmbeddingServer(), FastAPI()
    app.post("/v1/embeddings")(server.create_embeddings)
    async with serve_app(app) as server.url:
        yield server


@pytest.fixture
def setting_overrides(embedding_server):
    return {"embedding_model_url": f"{embedding_server.url}/v1", "embedding_model_name": "first"}


@pytest.fixture(autouse=True)
async def paper(context, client):
    await add_paper(context, client, PAPER)


async def list_values(context, column):
    async with context.sessions() as session:
        return list(await session.scalars(select(column).order_by(Chunk.position)))


async def find_best_text(context, client, question):
    corpus = LibraryCorpus(context.sessions, client.user_id, WHOLE_LIBRARY)
    passages = await Retriever(corpus, context.services.embedder).build_context([question])
    return max(passages, key=lambda passage: passage.confidence).text


async def test_backfill_embeds_existing_chunks(context):
    await backfill_embeddings(context)
    assert await list_values(context, Chunk.embedding) == [[0, 1], [1, 0]]


async def test_backfill_embeds_each_chunk_once(context, embedding_server):
    await backfill_embeddings(context)
    await backfill_embeddings(context)
    assert embedding_server.batch_sizes == [2]


async def test_backfill_replaces_the_embeddings_of_another_model(context):
    await backfill_embeddings(context)
    context.services.embedder.model_name = "second"
    await backfill_embeddings(context)
    assert await list_values(context, Chunk.embedding_model) == ["second", "second"]


async def test_refused_chunk_does_not_block_the_others(context, embedding_server):
    embedding_server.refused_word = "exercise"
    await backfill_embeddings(context)
    assert await list_values(context, Chunk.embedding) == [None, [1, 0]]


@pytest.mark.parametrize("status_code", [500, 503])
async def test_chunks_stay_pending_while_the_server_fails(context, embedding_server, status_code):
    embedding_server.reply = JSONResponse({}, status_code)
    await backfill_embeddings(context)
    assert await list_values(context, Chunk.embedding_model) == [None, None]


async def test_embeddings_rerank_a_paraphrase(context, client):
    await backfill_embeddings(context)
    assert "coffee" in await find_best_text(context, client, "Does espresso raise alertness?")


@pytest.mark.parametrize("reply", [JSONResponse({}, 503), JSONResponse({"data": [{}]})])
async def test_search_works_while_the_server_fails(context, client, embedding_server, reply):
    await backfill_embeddings(context)
    embedding_server.reply = reply
    assert "coffee" in await find_best_text(context, client, "Does coffee raise alertness?")
