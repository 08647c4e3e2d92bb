"""The ready documents of one user's scope, read from PostgreSQL in short sessions."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from itertools import groupby
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    JSON,
    Integer,
    Text,
    Uuid,
    any_,
    case,
    cast,
    func,
    literal,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import load_only

from pincite.database import SessionFactory
from pincite.models.chunk import Chunk
from pincite.models.document import Document
from pincite.models.posting import DocumentIndex, Posting
from pincite.pdf.types import ExtractedChunk, Sentence
from pincite.retrieval.corpus import LoadedSource, ParagraphSelection, SourceSize, TermPostings
from pincite.retrieval.labels import format_document_label
from pincite.retrieval.paragraphs import join_chunks
from pincite.retrieval.postings import SourceStatistics
from pincite.retrieval.scope import build_searchable_filter
from pincite.retrieval.types import Source
from pincite.scope import Scope

# Above this, reading a term's postings for the whole library is faster than one probe a document.
MAX_PROBED_DOCUMENTS = 200
MAX_NAMED_SOURCES = 50
SOURCE_COLUMNS = (Document.title, Document.authors, Document.structured_authors, Document.year)


class StoredChunk(NamedTuple):
    paragraph_index: int
    # Without boxes, which only verification reads.
    content: ExtractedChunk
    embedding: Sequence[float] | None


class LibraryCorpus:
    """A Corpus whose set of documents is fixed at its first use."""

    def __init__(self, session_factory: SessionFactory, user_id: UUID, scope: Scope) -> None:
        self._session_factory = session_factory
        self._user_id = user_id
        self._is_searchable = build_searchable_filter(user_id, scope)
        self._sizes: dict[str, SourceSize] | None = None

    async def get_sizes(self) -> Mapping[str, SourceSize]:
        if self._sizes is None:
            size = func.json_build_array(DocumentIndex.paragraph_count, DocumentIndex.term_count)
            # One JSON value decodes several times faster than one row for each document.
            ordered_size = aggregate_order_by(size, Document.added_at.desc(), Document.id)
            statement = (
                select(func.json_object_agg(Document.id, ordered_size, type_=JSON))
                .join_from(Document, DocumentIndex)
                .where(self._is_searchable)
            )
            async with self._session_factory() as session:
                sizes = await session.scalar(statement) or {}
            self._sizes = {key: SourceSize(*size) for key, size in sizes.items()}
        return self._sizes

    async def load_sources(self, source_keys: Sequence[str]) -> list[Source]:
        document_ids = await self._get_document_ids(source_keys)
        async with self._session_factory() as session:
            documents = await session.scalars(select(Document).where(Document.id.in_(document_ids)))
            sources = {document.id: _build_source(document) for document in documents}
        return [sources[document_id] for document_id in document_ids if document_id in sources]

    async def find_named_sources(self, family_names: Sequence[str], text: str) -> list[Source]:
        first_author_words = func.string_to_array(func.lower(Document.authors[1]), " ")
        names = literal([name.lower() for name in family_names], ARRAY(Text))
        has_title = func.strpos(func.lower(text), func.lower(Document.title)) > 0
        statement = (
            select(Document)
            .where(self._is_searchable, first_author_words.bool_op("&&")(names) | has_title)
            .order_by(Document.added_at.desc(), Document.id)
            .limit(MAX_NAMED_SOURCES)
        )
        async with self._session_factory() as session:
            return [_build_source(document) for document in await session.scalars(statement)]

    async def find_postings(
        self, terms: Sequence[str], source_keys: Sequence[str] | None
    ) -> list[TermPostings]:
        keys = list(await self.get_sizes()) if source_keys is None else source_keys
        statement = (
            select(
                Posting.term,
                func.array_agg(cast(Posting.document_id, Text)),
                func.array_agg(Posting.occurrences),
            )
            .where(Posting.user_id == self._user_id, Posting.term.in_(terms))
            .group_by(Posting.term)
        )
        if len(keys) <= MAX_PROBED_DOCUMENTS:
            statement = statement.where(Posting.document_id.in_(await self._get_document_ids(keys)))
        async with self._session_factory() as session:
            return [TermPostings(*row) for row in await session.execute(statement)]

    async def load_paragraphs(
        self, selection: ParagraphSelection, embedding_model: str | None = None
    ) -> list[LoadedSource]:
        document_ids = await self._get_document_ids(list(selection))
        keys = [(id_, index) for id_ in document_ids for index in selection[str(id_)]]
        selected_keys = select(
            func.unnest(literal([id_ for id_, _ in keys], ARRAY(Uuid))),
            func.unnest(literal([index for _, index in keys], ARRAY(Integer))),
        )
        chunk_statement = (
            select(
                Chunk.document_id,
                Chunk.paragraph_index,
                Chunk.page,
                Chunk.text,
                Chunk.kind,
                Chunk.sentence_ranges,
                Chunk.headings,
                Chunk.is_section_start,
                case((Chunk.embedding_model == (embedding_model or ""), Chunk.embedding)),
            )
            .where(tuple_(Chunk.document_id, Chunk.paragraph_index).in_(selected_keys))
            .order_by(Chunk.position)
        )
        document_statement = (
            select(Document, DocumentIndex)
            .join(DocumentIndex)
            .where(Document.id == any_(literal(document_ids, ARRAY(Uuid))))
            .options(load_only(*SOURCE_COLUMNS))
        )
        async with self._session_factory() as session:
            chunk_rows = await session.execute(chunk_statement)
            document_rows = (await session.execute(document_statement)).all()
        chunks: defaultdict[UUID, list[StoredChunk]] = defaultdict(list)
        for id_, index, page, text, kind, ranges, headings, is_start, embedding in chunk_rows:
            sentences = [Sentence(start, end, boxes=[]) for start, end in ranges]
            content = ExtractedChunk(page, text, kind, sentences, headings, is_start)
            chunks[id_].append(StoredChunk(index, content, embedding))
        sources = {
            document.id: _build_loaded_source(document, index, chunks[document.id])
            for document, index in document_rows
        }
        return [sources[document_id] for document_id in document_ids if document_id in sources]

    async def _get_document_ids(self, source_keys: Sequence[str]) -> list[UUID]:
        """Drops the keys that are outside of this user's scope."""
        sizes = await self.get_sizes()
        return [UUID(key) for key in source_keys if key in sizes]


def _build_source(document: Document) -> Source:
    return Source(document.title, format_document_label(document), document_id=document.id)


def _build_loaded_source(
    document: Document, index: DocumentIndex, chunks: Sequence[StoredChunk]
) -> LoadedSource:
    source = _build_source(document)
    statistics = SourceStatistics(
        index.paragraph_count, index.term_count, index.body_start_index, index.abbreviations
    )
    paragraphs = [
        join_chunks(source, paragraph_index, [chunk.content for chunk in group])
        for paragraph_index, group in groupby(chunks, key=lambda chunk: chunk.paragraph_index)
    ]
    embeddings: defaultdict[int, list[Sequence[float]]] = defaultdict(list)
    for chunk in chunks:
        if chunk.embedding:
            embeddings[chunk.paragraph_index].append(chunk.embedding)
    return LoadedSource(source, statistics, paragraphs, embeddings)
