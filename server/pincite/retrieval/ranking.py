"""The second stage of ranking: scores sentences and selects the best passages."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice

import numpy as np

from pincite.retrieval.candidates import Candidates, FloatArray
from pincite.retrieval.confidence import compute_confidence_features, compute_support_features
from pincite.retrieval.features import compute_features
from pincite.retrieval.matching import RELATED_CREDIT, Matches, match_terms
from pincite.retrieval.sentence_table import SentenceTable
from pincite.retrieval.types import MAX_QUOTE_LENGTH, MAX_QUOTE_SENTENCES, Paragraph, SentenceRange
from pincite.retrieval.weights import WEIGHTS, Weights, apply_logistic, apply_weights

# The score of one standard deviation of cosine similarity. It is not fitted.
EMBEDDING_WEIGHT = 1.0
# A quote takes one more sentence only if that raises its probability by more than this share.
ADDED_SENTENCE_COST = 0.005
# A quote across a page break needs two citations, so a comparable one on one page is preferred.
PAGE_BREAK_FACTOR = 0.6
# Below this probability that the scope treats the query's subject, nothing is quoted.
MIN_SUPPORT = 0.4
# In a single paper, a sentence with this many query terms is support, however long the query is.
SUPPORTING_TERM_COUNT = 4
# The credit that a mention gets for a term in its source's title.
TITLE_CREDIT = 0.5


@dataclass(frozen=True, slots=True)
class Ranking:
    # Best first, without overlap.
    ranges: list[SentenceRange]
    # False if the scope does not seem to treat the query's subject.
    is_supported: bool


class ScoredSentences:
    """The probability that each candidate sentence is the evidence."""

    def __init__(self, candidates: Candidates, table: SentenceTable, weights: Weights) -> None:
        self.candidates = candidates
        self.table = table
        self.matches: Matches = match_terms(candidates, table)
        self.features = compute_features(candidates, table, self.matches)
        self.probabilities = self.compute_probabilities(weights)

    def compute_probabilities(self, weights: Weights) -> FloatArray:
        scores = apply_weights(weights, self.features)
        if self.candidates.embedding is not None:
            vector = self.candidates.embedding.vector
            scores += EMBEDDING_WEIGHT * _compute_similarities(self.candidates, self.table, vector)
        exponentials: FloatArray = np.exp(scores - scores.max())
        return exponentials / float(exponentials.sum())

    def select_windows(self, max_sentences: int = MAX_QUOTE_SENTENCES) -> Iterator[slice]:
        """Yields quotable runs of rows, each with the most probability that is still uncovered."""
        table = self.table
        lengths = np.array([len(sentence.text) + 1.0 for sentence in table.sentences])
        columns = np.column_stack(
            [np.ones(len(table)), lengths, table.page_breaks, self.probabilities]
        )
        sums = np.cumsum([table.shift_rows(columns, offset) for offset in range(max_sentences)], 0)
        sizes, total_lengths, page_breaks, masses = np.moveaxis(sums, 2, 0)
        is_quotable = (sizes == np.arange(1, max_sentences + 1)[:, np.newaxis]) & (
            (sizes == 1) | (total_lengths <= MAX_QUOTE_LENGTH + 1)
        )
        values = masses * (1 - ADDED_SENTENCE_COST * sizes) * PAGE_BREAK_FACTOR**page_breaks
        order = np.argsort(np.where(is_quotable, -values, np.inf), axis=None, kind="stable")
        is_used = np.zeros(len(table), bool)
        for flat_index in order[: is_quotable.sum()].tolist():
            offset, start = divmod(flat_index, len(table))
            window = slice(start, start + offset + 1)
            if not is_used[window].any():
                is_used[window] = True
                yield window

    def get_support_features(self) -> dict[str, float]:
        return compute_support_features(self.candidates, self.matches, self.features)

    def get_confidence_features(self, window: slice) -> dict[str, float]:
        credits = np.maximum(self.matches.sentence, self.matches.heading)[window].max(axis=0)
        probability = float(self.probabilities[window].sum())
        return compute_confidence_features(self.candidates, credits, probability)

    def build_range(self, window: slice) -> SentenceRange:
        start = int(self.table.positions[window.start])
        confidence = apply_logistic(WEIGHTS.confidence, self.get_confidence_features(window))
        paragraph = self.table.get_paragraph(window.start)
        return SentenceRange(paragraph, start, start + window.stop - window.start, confidence)


def score_sentences(candidates: Candidates | None, weights: Weights) -> ScoredSentences | None:
    """Returns None if `candidates` has no sentence to score."""
    if candidates is None or not (table := SentenceTable(candidates.sources)):
        return None
    return ScoredSentences(candidates, table, weights)


def rank_passages(candidates: Candidates | None, limit: int) -> Ranking:
    """Ranks every candidate, whether or not it has a query term."""
    scored = score_sentences(candidates, WEIGHTS.sentence)
    if scored is None:
        return Ranking([], is_supported=False)
    ranges = [scored.build_range(window) for window in islice(scored.select_windows(), limit)]
    has_match = bool(scored.matches.sentence.any() or scored.matches.heading.any())
    support = apply_logistic(WEIGHTS.support, scored.get_support_features())
    is_one_source = len(scored.candidates.statistics.source_keys) == 1
    has_close_match = scored.matches.exact.sum(axis=1).max() >= SUPPORTING_TERM_COUNT
    is_supported = support >= MIN_SUPPORT or bool(is_one_source and has_close_match)
    return Ranking(ranges, has_match and is_supported)


def rank_mentions(candidates: Candidates | None, min_coverage: float) -> list[SentenceRange]:
    """Ranks the single sentences that have `min_coverage` of the query."""
    scored = score_sentences(candidates, WEIGHTS.sentence)
    if scored is None:
        return []
    matches, idf = scored.matches, scored.candidates.statistics.idf
    # Half by IDF and half by count, so that neither one rare word nor the common ones decide.
    shares = (idf / idf.sum() + 1 / len(idf)) / 2
    coverages = np.maximum(matches.sentence, TITLE_CREDIT * matches.title) @ shares
    is_mention = (coverages >= min_coverage) & (matches.sentence > RELATED_CREDIT).any(axis=1)
    windows = scored.select_windows(max_sentences=1)
    return [scored.build_range(window) for window in windows if is_mention[window.start]]


def _compute_similarities(
    candidates: Candidates, table: SentenceTable, query_embedding: Sequence[float]
) -> FloatArray:
    """Returns the standardized cosine of each row's paragraph, or 0 where it has no embedding."""
    embeddings = {source.source.key: source.embeddings for source in candidates.sources}
    query_vector = np.array(query_embedding)

    def measure_similarity(paragraph: Paragraph) -> float:
        vectors = embeddings[paragraph.source.key].get(paragraph.index, ())
        cosines = [
            np.dot(vector, query_vector) / max(float(np.linalg.norm(vector)), 1e-9)
            for vector in vectors
            if len(vector) == len(query_vector)
        ]
        return max(cosines, default=np.nan)

    similarities = table.map_paragraphs(measure_similarity)
    known = similarities[np.isfinite(similarities)]
    if not len(known) or not known.std():
        return np.zeros(len(table))
    standardized = (similarities - known.mean()) / known.std()
    return np.where(np.isfinite(standardized), standardized, 0.0)
