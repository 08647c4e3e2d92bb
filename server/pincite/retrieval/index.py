"""Writes a document's chunks and postings."""

import asyncio
from collections.abc import Sequence
from dataclasses import asdict
from typing import cast
from uuid import UUID

from psycopg import AsyncConnection
from pydantic_core import to_json
from sqlalchemy import delete, insert
from sqlalchemy.ext.asyncio import AsyncSession

from pincite.models.chunk import Chunk
from pincite.models.document import Document
from pincite.models.posting import DocumentIndex
from pincite.pdf.types import ExtractedChunk
from pincite.retrieval.paragraphs import assign_paragraph_indexes, build_paragraphs
from pincite.retrieval.postings import SourceIndex, build_source_index
from pincite.retrieval.types import Source

COPY_CHUNKS = """
    COPY chunks (document_id, position, paragraph_index, page, kind, text, headings,
                 is_section_start, sentence_ranges, sentence_boxes) FROM STDIN
"""
COPY_POSTINGS = "COPY postings (user_id, term, document_id, occurrences) FROM STDIN"

Row = tuple[object, ...]


async def replace_index(
    session: AsyncSession, document: Document, chunks: Sequence[ExtractedChunk]
) -> None:
    """Replaces the index of `document` inside the caller's transaction."""
    index, chunk_rows = await asyncio.to_thread(_build_index, document.id, chunks)
    await delete_index(session, document.id)
    await session.execute(
        insert(DocumentIndex).values(document_id=document.id, **asdict(index.statistics))
    )
    postings = await asyncio.to_thread(_format_postings, document.user_id, document.id, index)
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = cast("AsyncConnection", pooled_connection.driver_connection)
    async with connection.cursor() as cursor:
        async with cursor.copy(COPY_CHUNKS) as copy:
            for row in chunk_rows:
                await copy.write_row(row)
        async with cursor.copy(COPY_POSTINGS) as copy:
            await copy.write(postings)


async def delete_index(session: AsyncSession, document_id: UUID) -> None:
    await session.execute(delete(DocumentIndex).where(DocumentIndex.document_id == document_id))
    await session.execute(delete(Chunk).where(Chunk.document_id == document_id))


def _build_index(
    document_id: UUID, chunks: Sequence[ExtractedChunk]
) -> tuple[SourceIndex, list[Row]]:
    index = build_source_index(build_paragraphs(Source("", "", document_id), chunks))
    paragraph_indexes = assign_paragraph_indexes(chunks)
    chunk_rows: list[Row] = [
        (
            document_id,
            position,
            paragraph_indexes[position],
            chunk.page,
            chunk.kind.value,
            chunk.text,
            chunk.headings,
            chunk.is_section_start,
            to_json([(sentence.start, sentence.end) for sentence in chunk.sentences]).decode(),
            to_json([sentence.boxes for sentence in chunk.sentences]).decode(),
        )
        for position, chunk in enumerate(chunks)
    ]
    return index, chunk_rows


def _format_postings(user_id: UUID, document_id: UUID, index: SourceIndex) -> str:
    """Returns COPY text. A term has only letters and digits, so nothing needs escaping."""
    user, document = str(user_id), str(document_id)
    return "".join(
        f"{user}\t{term}\t{document}\t\\\\x{packed.hex()}\n"
        for term, packed in sorted(index.occurrences.items())
    )
