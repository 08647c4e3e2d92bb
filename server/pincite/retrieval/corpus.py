"""The searchable sets of sources: the interface, one in memory, and a union of several."""

from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from typing import NamedTuple, Protocol

from pincite.retrieval.postings import SourceStatistics, build_source_index
from pincite.retrieval.types import Paragraph, Source

# Paragraph indexes by `Source.key`.
ParagraphSelection = Mapping[str, Collection[int]]


class SourceSize(NamedTuple):
    paragraph_count: int
    term_count: int


class TermPostings(NamedTuple):
    """The sources that contain `term`, each with its `SourceIndex.occurrences`."""

    term: str
    source_keys: Sequence[str]
    occurrences: Sequence[bytes]


@dataclass(frozen=True, slots=True)
class LoadedSource:
    """Some or all of a source's paragraphs, in reading order."""

    source: Source
    statistics: SourceStatistics
    paragraphs: Sequence[Paragraph]
    # The embeddings of each paragraph's chunks, by paragraph index.
    embeddings: Mapping[int, Sequence[Sequence[float]]] = field(default_factory=dict)


class Corpus(Protocol):
    async def get_sizes(self) -> Mapping[str, SourceSize]:
        """Returns the size of every source by `Source.key`, newest source first."""

    async def load_sources(self, source_keys: Sequence[str]) -> list[Source]: ...

    async def find_named_sources(self, family_names: Sequence[str], text: str) -> list[Source]:
        """Returns the sources whose first author is in `family_names` or title is in `text`."""

    async def find_postings(
        self, terms: Sequence[str], source_keys: Sequence[str] | None
    ) -> list[TermPostings]:
        """Searches `source_keys`, or all sources if it is None. May return other sources too."""

    async def load_paragraphs(
        self, selection: ParagraphSelection, embedding_model: str | None = None
    ) -> list[LoadedSource]:
        """Loads `selection`, with the embeddings that `embedding_model` produced."""


class MemoryCorpus:
    """Indexes sources that are not in the library, each given as all of its paragraphs."""

    def __init__(self, sources: Iterable[Sequence[Paragraph]]) -> None:
        self._paragraphs = {
            paragraphs[0].source.key: paragraphs for paragraphs in sources if paragraphs
        }
        self._indexes = {key: build_source_index(value) for key, value in self._paragraphs.items()}

    async def get_sizes(self) -> Mapping[str, SourceSize]:
        return {
            key: SourceSize(index.statistics.paragraph_count, index.statistics.term_count)
            for key, index in self._indexes.items()
        }

    async def load_sources(self, source_keys: Sequence[str]) -> list[Source]:
        return [self._paragraphs[key][0].source for key in source_keys if key in self._paragraphs]

    async def find_named_sources(self, family_names: Sequence[str], text: str) -> list[Source]:
        names = {name.lower() for name in family_names}
        sources = await self.load_sources(list(self._paragraphs))
        return [
            source
            for source in sources
            if names.intersection(source.label.lower().split())
            or source.title.lower() in text.lower()
        ]

    async def find_postings(
        self, terms: Sequence[str], source_keys: Sequence[str] | None
    ) -> list[TermPostings]:
        keys = list(self._indexes if source_keys is None else self._indexes.keys() & source_keys)
        postings = []
        for term in terms:
            matches = [key for key in keys if term in self._indexes[key].occurrences]
            occurrences = [self._indexes[key].occurrences[term] for key in matches]
            postings.append(TermPostings(term, matches, occurrences))
        return postings

    async def load_paragraphs(
        self, selection: ParagraphSelection, embedding_model: str | None = None
    ) -> list[LoadedSource]:
        return [
            LoadedSource(
                self._paragraphs[key][0].source,
                self._indexes[key].statistics,
                [self._paragraphs[key][index] for index in sorted(indexes)],
            )
            for key, indexes in selection.items()
            if key in self._paragraphs
        ]


class CombinedCorpus:
    """Searches `first` and `second`, which have no source in common, as one corpus."""

    def __init__(self, first: Corpus, second: Corpus) -> None:
        self._first = first
        self._second = second

    async def get_sizes(self) -> Mapping[str, SourceSize]:
        return {**await self._first.get_sizes(), **await self._second.get_sizes()}

    async def load_sources(self, source_keys: Sequence[str]) -> list[Source]:
        sources = await self._first.load_sources(source_keys)
        return sources + await self._second.load_sources(source_keys)

    async def find_named_sources(self, family_names: Sequence[str], text: str) -> list[Source]:
        sources = await self._first.find_named_sources(family_names, text)
        return sources + await self._second.find_named_sources(family_names, text)

    async def find_postings(
        self, terms: Sequence[str], source_keys: Sequence[str] | None
    ) -> list[TermPostings]:
        postings = await self._first.find_postings(terms, source_keys)
        return postings + await self._second.find_postings(terms, source_keys)

    async def load_paragraphs(
        self, selection: ParagraphSelection, embedding_model: str | None = None
    ) -> list[LoadedSource]:
        sources = await self._first.load_paragraphs(selection, embedding_model)
        return sources + await self._second.load_paragraphs(selection, embedding_model)
