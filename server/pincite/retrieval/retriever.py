"""Passage retrieval for one answer."""

import asyncio
from collections.abc import Iterable, Mapping, Sequence

import structlog

from pincite.integrations.embeddings import Embedder, EmbeddingError
from pincite.pdf.types import ChunkKind
from pincite.retrieval.aspects import Aspect, rank_aspect
from pincite.retrieval.candidates import Candidates, QueryEmbedding, find_candidates
from pincite.retrieval.context import pack_context
from pincite.retrieval.corpus import CombinedCorpus, Corpus, LoadedSource, MemoryCorpus
from pincite.retrieval.intents import classify_question
from pincite.retrieval.paragraphs import build_web_paragraphs
from pincite.retrieval.query import Query, parse_query
from pincite.retrieval.ranking import Ranking, rank_mentions, rank_passages
from pincite.retrieval.sentence_registry import SentenceRegistry
from pincite.retrieval.types import (
    MAX_QUOTE_SENTENCES,
    PROSE_KINDS,
    CitationClaim,
    NumberedSentence,
    Passage,
    SentenceRange,
    Source,
    WebPage,
)

QUERY_EMBEDDING_TIMEOUT_SECONDS = 2
MAX_RANKED_PASSAGES = 150
# The share of a query that a sentence needs to be a search result, or to mention a topic.
MIN_SEARCH_COVERAGE = 0.3
MIN_MENTION_COVERAGE = 0.55
MAX_SUMMARIZED_SOURCES = 3
# A longer source is read for aspects in its first and last half of this many paragraphs.
MAX_ASPECT_PARAGRAPHS = 600
CONTEXT_SENTENCES_PER_ASPECT = 8

logger = structlog.get_logger()


class Retriever:
    """Ranks the passages of `library` and of added web pages, and numbers their sentences."""

    def __init__(self, library: Corpus, embedder: Embedder | None = None) -> None:
        self._library = library
        self._corpus = library
        self._embedder = embedder
        self._web_pages: dict[str, WebPage] = {}
        self._whole_sources: dict[str, list[LoadedSource]] = {}
        self._registry = SentenceRegistry()

    @property
    def web_pages(self) -> Mapping[str, WebPage]:
        return self._web_pages

    def add_web_pages(self, pages: Sequence[WebPage]) -> None:
        self._web_pages |= {page.url: page for page in pages}
        web_corpus = MemoryCorpus(map(build_web_paragraphs, self._web_pages.values()))
        self._corpus = CombinedCorpus(self._library, web_corpus)

    def get_sentence(self, sentence_id: int) -> NumberedSentence | None:
        return self._registry.get_sentence(sentence_id)

    def widen_passage(self, passage: Passage) -> Passage:
        return self._registry.widen_passage(passage)

    def build_claims(self, sentence_ids: Iterable[int]) -> list[CitationClaim]:
        return self._registry.build_claims(sentence_ids)

    async def count_documents(self) -> int:
        return len(await self._library.get_sizes())

    async def count_sources(self) -> int:
        return len(await self._corpus.get_sizes())

    async def list_sources(self, limit: int) -> list[Source]:
        """Returns the documents, newest first, and then the web pages."""
        return await self.load_sources(list(await self._corpus.get_sizes())[:limit])

    async def load_sources(self, source_keys: Sequence[str]) -> list[Source]:
        return await self._corpus.load_sources(source_keys)

    async def find_named_sources(self, family_names: Sequence[str], text: str) -> list[Source]:
        return await self._corpus.find_named_sources(family_names, text)

    async def search_passages(
        self,
        query: str,
        limit: int = 10,
        *,
        sources: Sequence[Source] | None = None,
        context: str = "",
    ) -> list[Passage]:
        """Returns the best passages of `sources`, or none if they do not treat the subject.

        The words of `context`, such as an earlier question, count for less than those of `query`.
        """
        ranking = await self._rank(parse_query(query, context), limit, sources)
        return self._build_passages(ranking.ranges) if ranking.is_supported else []

    async def search_sentences(self, query: str, limit: int) -> list[Passage]:
        """Returns the best single sentences among those with a fair share of `query`."""
        ranges = await self._rank_mentions(query, MIN_SEARCH_COVERAGE, None, per_source=False)
        return self._build_passages(ranges[:limit])

    async def find_mentions(
        self, query: str, sources: Sequence[Source] = ()
    ) -> dict[Source, Passage]:
        """Returns the best sentence of each source that has one on `query`, best first."""
        ranges = await self._rank_mentions(
            query, MIN_MENTION_COVERAGE, sources or None, per_source=True
        )
        best_ranges: dict[Source, SentenceRange] = {}
        for sentence_range in ranges:
            # A table row or a title makes no statement out of its context.
            if sentence_range.paragraph.kind in PROSE_KINDS:
                best_ranges.setdefault(sentence_range.paragraph.source, sentence_range)
        return {passage.source: passage for passage in self._build_passages(best_ranges.values())}

    async def search_sources(self, query: str, limit: int) -> list[Source]:
        return list(await self.find_mentions(query))[:limit]

    async def search_aspect(self, source: Source, aspect: Aspect, limit: int) -> list[Passage]:
        """Returns the sentences in which `source` states `aspect`, best first."""
        return self._build_passages((await self._rank_aspect(source, aspect))[:limit])

    async def read_opening(self, source: Source) -> list[Passage]:
        """Returns the first sentences of the abstract, or else of the text, one passage each."""
        ranges = await self._list_opening_ranges(source)
        return self._build_passages(
            SentenceRange(opening.paragraph, position, position + 1, opening.confidence)
            for opening in ranges[:MAX_QUOTE_SENTENCES]
            for position in range(opening.start, opening.end)
        )[:MAX_QUOTE_SENTENCES]

    async def build_context(
        self,
        queries: Sequence[str],
        token_budget: int = 3000,
        sources: Sequence[Source] | None = None,
    ) -> list[Passage]:
        """Returns the best sentences for a language model, by source and in reading order.

        Each of `sources` gets an equal share of `token_budget`. Weak matches are included.
        """
        shares = [[source] for source in sources] if sources else [None]
        ranges: list[SentenceRange] = []
        for share in shares:
            rankings = [
                ranking for query in queries for ranking in await self._rank_context(query, share)
            ]
            ranges += pack_context(rankings, token_budget // len(shares))
        return self._build_passages(ranges)

    async def _rank_context(
        self, query: str, sources: Sequence[Source] | None
    ) -> list[list[SentenceRange]]:
        intent = classify_question(query)
        rankings = [(await self._rank(parse_query(query), MAX_RANKED_PASSAGES, sources)).ranges]
        if intent.aspects and sources is None:
            is_small_scope = await self.count_sources() <= MAX_SUMMARIZED_SOURCES
            if is_small_scope or not intent.topic_terms:
                sources = await self.list_sources(MAX_SUMMARIZED_SOURCES)
        for source in sources if sources and intent.aspects else ():
            rankings.append(await self._list_opening_ranges(source))
            for aspect in intent.aspects:
                ranges = await self._rank_aspect(source, aspect)
                rankings.append(ranges[:CONTEXT_SENTENCES_PER_ASPECT])
        return rankings

    async def _rank(self, query: Query, limit: int, sources: Sequence[Source] | None) -> Ranking:
        candidates = await self._find_candidates(query, sources, per_source=False)
        return await asyncio.to_thread(rank_passages, candidates, limit)

    async def _rank_mentions(
        self, query: str, min_coverage: float, sources: Sequence[Source] | None, per_source: bool
    ) -> list[SentenceRange]:
        candidates = await self._find_candidates(parse_query(query), sources, per_source)
        return await asyncio.to_thread(rank_mentions, candidates, min_coverage)

    async def _find_candidates(
        self, query: Query, sources: Sequence[Source] | None, per_source: bool
    ) -> Candidates | None:
        source_keys = None if sources is None else [source.key for source in sources]
        embedding = await self._embed_query(query.text)
        return await find_candidates(self._corpus, query, source_keys, embedding, per_source)

    async def _embed_query(self, text: str) -> QueryEmbedding | None:
        if self._embedder is None or not text:
            return None
        try:
            async with asyncio.timeout(QUERY_EMBEDDING_TIMEOUT_SECONDS):
                [vector] = await self._embedder.embed_texts([text])
        except (EmbeddingError, TimeoutError) as error:
            logger.warning("query_embedding_failed", error=repr(error))
            # One answer waits for a failing server only once.
            self._embedder = None
            return None
        return QueryEmbedding(self._embedder.model_name, vector)

    async def _rank_aspect(self, source: Source, aspect: Aspect) -> list[SentenceRange]:
        for loaded in await self._load_whole_source(source):
            return await asyncio.to_thread(rank_aspect, loaded, aspect)
        return []

    async def _list_opening_ranges(self, source: Source) -> list[SentenceRange]:
        paragraphs = [
            paragraph
            for loaded in await self._load_whole_source(source)
            for paragraph in loaded.paragraphs
        ]
        abstract = [paragraph for paragraph in paragraphs if paragraph.kind == ChunkKind.ABSTRACT]
        body = [paragraph for paragraph in paragraphs if paragraph.kind == ChunkKind.BODY]
        return [
            SentenceRange(paragraph, 0, len(paragraph.sentences), confidence=1.0)
            for paragraph in abstract or body[:MAX_QUOTE_SENTENCES]
        ]

    async def _load_whole_source(self, source: Source) -> list[LoadedSource]:
        """Returns the one loaded source, or none if it has left the scope."""
        if source.key not in self._whole_sources:
            size = (await self._corpus.get_sizes()).get(source.key)
            indexes = range(size.paragraph_count if size else 0)
            half = MAX_ASPECT_PARAGRAPHS // 2
            selection = {source.key: {*indexes[:half], *indexes[-half:]}}
            self._whole_sources[source.key] = await self._corpus.load_paragraphs(selection)
        return self._whole_sources[source.key]

    def _build_passages(self, ranges: Iterable[SentenceRange]) -> list[Passage]:
        return [self._registry.build_passage(sentence_range) for sentence_range in ranges]
