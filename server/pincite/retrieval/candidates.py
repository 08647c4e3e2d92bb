"""The first stage of ranking: BM25 over postings selects the paragraphs worth reading."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from pincite.retrieval.corpus import (
    Corpus,
    LoadedSource,
    ParagraphSelection,
    SourceSize,
    TermPostings,
)
from pincite.retrieval.postings import OCCURRENCE_TYPE
from pincite.retrieval.query import Query

FloatArray = NDArray[np.float64]

# A scope up to this size is read whole, which also finds paragraphs that lack the query's terms.
MAX_FULL_SCAN_PARAGRAPHS = 400
# With embeddings, so is a larger one that consists of a few sources.
MAX_RERANKED_SOURCES = 5
MAX_RERANKED_PARAGRAPHS = 1500
CANDIDATE_PARAGRAPH_COUNT = 100
PARAGRAPHS_PER_SOURCE = 4
PARAGRAPH_SATURATION = 0.5
SOURCE_SATURATION = 1.5
SOURCE_LENGTH_NORMALIZATION = 0.6


@dataclass(frozen=True, slots=True)
class TermStatistics:
    """Where a query's terms occur. Each array's last axis follows the query's terms."""

    source_keys: list[str]
    # The inverse paragraph frequency over the whole scope, times the term's weight.
    idf: FloatArray
    # Shape (source, term).
    source_term_counts: FloatArray
    # BM25 of each whole source.
    source_scores: FloatArray
    # By source key and term.
    occurrences: Mapping[str, Mapping[str, bytes]]


@dataclass(frozen=True, slots=True)
class QueryEmbedding:
    model_name: str
    vector: Sequence[float]


@dataclass(frozen=True, slots=True)
class Candidates:
    query: Query
    embedding: QueryEmbedding | None
    sources: Sequence[LoadedSource]
    statistics: TermStatistics


async def find_candidates(
    corpus: Corpus,
    query: Query,
    source_keys: Sequence[str] | None = None,
    embedding: QueryEmbedding | None = None,
    per_source: bool = False,
) -> Candidates | None:
    """Searches `source_keys`, or all of `corpus`. Returns None without sources or terms.

    With `per_source`, no source can fill the candidates on its own.
    """
    sizes = await corpus.get_sizes()
    if source_keys is not None:
        sizes = {key: sizes[key] for key in source_keys if key in sizes}
    if not sizes or not query.terms:
        return None
    postings = await corpus.find_postings(query.terms, source_keys)
    is_reranked = embedding is not None and len(sizes) <= MAX_RERANKED_SOURCES
    scan_limit = MAX_RERANKED_PARAGRAPHS if is_reranked else MAX_FULL_SCAN_PARAGRAPHS
    selection, statistics = _select_paragraphs(query, sizes, postings, scan_limit, per_source)
    sources = await corpus.load_paragraphs(selection, embedding.model_name if embedding else None)
    return Candidates(query, embedding, sources, statistics)


def compute_idf(frequencies: FloatArray, total_count: int) -> FloatArray:
    return np.log1p((total_count - frequencies + 0.5) / (frequencies + 0.5))


def saturate_counts(counts: FloatArray, saturation: FloatArray | float) -> FloatArray:
    """Applies BM25's term frequency curve, scaled to approach 1."""
    return counts / (counts + saturation)


def _select_paragraphs(
    query: Query,
    sizes: Mapping[str, SourceSize],
    postings: Sequence[TermPostings],
    scan_limit: int,
    per_source: bool,
) -> tuple[ParagraphSelection, TermStatistics]:
    terms, source_keys = query.terms, list(sizes)
    paragraph_counts, lengths = np.array(list(sizes.values())).T
    # Paragraphs are numbered across the scope, source after source.
    offsets = np.cumsum(paragraph_counts) - paragraph_counts
    paragraph_sources = np.repeat(np.arange(len(sizes)), paragraph_counts)
    matches = _count_matches(terms, postings, sizes, offsets)

    idf = compute_idf(np.array([len(numbers) for numbers, _ in matches]), len(paragraph_sources))
    idf *= query.weights
    scores = np.zeros(len(paragraph_sources))
    source_term_counts = np.zeros((len(sizes), len(terms)))
    for column, (numbers, counts) in enumerate(matches):
        scores[numbers] += idf[column] * saturate_counts(counts, PARAGRAPH_SATURATION)
        source_term_counts[:, column] = np.bincount(paragraph_sources[numbers], counts, len(sizes))
    source_scores = _score_sources(source_term_counts, lengths)

    if len(scores) <= scan_limit:
        selected = np.arange(len(scores))
    else:
        matched = np.flatnonzero(scores)
        totals = scores[matched] + source_scores[paragraph_sources[matched]]
        ranked = matched[np.argsort(-totals, kind="stable")]
        if per_source:
            ranked = ranked[
                np.argsort(
                    _rank_in_group(paragraph_sources[ranked]) >= PARAGRAPHS_PER_SOURCE,
                    kind="stable",
                )
            ]
        selected = ranked[:CANDIDATE_PARAGRAPH_COUNT]
    selection: defaultdict[str, list[int]] = defaultdict(list)
    for number in np.sort(selected):
        row = paragraph_sources[number]
        selection[source_keys[row]].append(int(number - offsets[row]))

    occurrences: dict[str, dict[str, bytes]] = {key: {} for key in selection}
    for term, keys, packed_lists in postings:
        for key, packed in zip(keys, packed_lists, strict=True):
            if key in occurrences:
                occurrences[key][term] = packed
    statistics = TermStatistics(source_keys, idf, source_term_counts, source_scores, occurrences)
    return dict(selection), statistics


def _rank_in_group(groups: NDArray[np.int64]) -> NDArray[np.int64]:
    """Returns, for each item of `groups`, the number of equal items before it."""
    order = np.argsort(groups, kind="stable")
    ranks = np.empty_like(order)
    ranks[order] = np.arange(len(order)) - np.searchsorted(groups[order], groups[order])
    return ranks


def _count_matches(
    terms: Sequence[str],
    postings: Sequence[TermPostings],
    sizes: Mapping[str, SourceSize],
    offsets: NDArray[np.int64],
) -> list[tuple[NDArray[np.int64], FloatArray]]:
    """Returns, for each term, the numbers of its paragraphs and its count in each."""
    rows = {key: row for row, key in enumerate(sizes)}
    limits = np.array([size.paragraph_count for size in sizes.values()])
    numbers_by_term = {term: [np.zeros(0, np.int64)] for term in terms}
    for term, keys, packed_lists in postings:
        indexes = np.frombuffer(b"".join(packed_lists), OCCURRENCE_TYPE)
        repeats = [len(packed) // OCCURRENCE_TYPE.itemsize for packed in packed_lists]
        source_rows = np.repeat(np.array([rows.get(key, -1) for key in keys], np.int64), repeats)
        # A document that was indexed after `sizes` was read has postings outside of it.
        is_known = (source_rows >= 0) & (indexes < limits[source_rows])
        numbers_by_term[term].append((offsets[source_rows] + indexes)[is_known])
    matches = (
        np.unique(np.concatenate(numbers), return_counts=True)
        for numbers in numbers_by_term.values()
    )
    return [(numbers, counts.astype(float)) for numbers, counts in matches]


def _score_sources(term_counts: FloatArray, lengths: NDArray[np.int64]) -> FloatArray:
    relative_lengths = lengths / max(1.0, lengths.mean())
    normalization = 1 + SOURCE_LENGTH_NORMALIZATION * (relative_lengths - 1)
    frequencies = np.count_nonzero(term_counts, axis=0).astype(float)
    saturated = saturate_counts(term_counts, SOURCE_SATURATION * normalization[:, np.newaxis])
    return saturated @ compute_idf(frequencies, len(lengths))
