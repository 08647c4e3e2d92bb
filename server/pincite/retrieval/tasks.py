"""Embeds new papers, and existing ones after an embedding model is set or changed."""

import time
from collections.abc import Sequence

import structlog
from sqlalchemy import or_, select, update

from pincite.context import Context
from pincite.integrations.embeddings import Embedder, EmbeddingError, EmbeddingInputError
from pincite.jobs import Job, Queue
from pincite.models.chunk import Chunk
from pincite.models.document import Document
from pincite.pdf.types import ChunkKind

BACKFILL_INTERVAL_SECONDS = 15
# Shorter than the interval, so that runs seldom overlap. An overlap only repeats a batch.
BACKFILL_DURATION_SECONDS = 12
PROBE_TEXT = "ok"

logger = structlog.get_logger()


async def backfill_embeddings(context: Context) -> None:
    embedder = context.services.embedder
    if embedder is None:
        return
    deadline = time.monotonic() + BACKFILL_DURATION_SECONDS
    try:
        while time.monotonic() < deadline:
            chunks = await _list_pending_chunks(context, embedder)
            if not chunks:
                return
            await _embed_chunks(context, embedder, chunks)
    except EmbeddingError as error:
        logger.warning("embedding_backfill_failed", error=repr(error))


async def _list_pending_chunks(context: Context, embedder: Embedder) -> Sequence[Chunk]:
    model, current_model = Chunk.embedding_model, embedder.model_name
    statement = (
        select(Chunk)
        .join(Document)
        # Unlike IS DISTINCT FROM, these comparisons can use the index.
        .where(or_(model.is_(None), model < current_model, model > current_model))
        .where(Document.deleted_at.is_(None))
        .limit(embedder.batch_size)
    )
    async with context.sessions() as session:
        return (await session.scalars(statement)).all()


async def _embed_chunks(context: Context, embedder: Embedder, chunks: Sequence[Chunk]) -> None:
    citable = [chunk for chunk in chunks if chunk.kind != ChunkKind.REFERENCE]
    vectors = await _embed_texts(embedder, [chunk.text for chunk in citable]) if citable else []
    embeddings = dict(zip(citable, vectors, strict=True))
    # One transaction a row: holding several row locks could deadlock with re-indexing.
    for chunk in chunks:
        async with context.sessions.begin() as session:
            await session.execute(
                update(Chunk)
                .filter_by(document_id=chunk.document_id, position=chunk.position, text=chunk.text)
                .values(embedding=embeddings.get(chunk), embedding_model=embedder.model_name)
            )


async def _embed_texts(embedder: Embedder, texts: Sequence[str]) -> Sequence[list[float] | None]:
    """Returns None for a text that the server refuses, so that it cannot block the others."""
    try:
        return await embedder.embed_texts(texts)
    except EmbeddingInputError:
        if len(texts) > 1:
            return [vector for text in texts for vector in await _embed_texts(embedder, [text])]
        # Raises if the server refuses every text, which leaves the chunk for a later run.
        await embedder.embed_texts([PROBE_TEXT])
        return [None]


JOBS = [Job(backfill_embeddings, Queue.GENERAL, interval_seconds=BACKFILL_INTERVAL_SECONDS)]
