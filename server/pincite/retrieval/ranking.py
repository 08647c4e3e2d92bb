"""The second stage of ranking: scores sentences and selects the best passages."""

import json
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

import numpy as np

from pincite.retrieval.candidates import Candidates, FloatArray
from pincite.retrieval.features import compute_features
from pincite.retrieval.sentence_table import SentenceTable
from pincite.retrieval.types import MAX_QUOTE_LENGTH, MAX_QUOTE_SENTENCES, SentenceRange

WEIGHTS_PATH = Path(__file__).with_name("weights.json")
WEIGHTS: Mapping[str, Mapping[str, float]] = json.loads(WEIGHTS_PATH.read_text())


@dataclass(frozen=True, slots=True)
class Ranking:
    # Best first, without overlap.
    ranges: list[SentenceRange]
    # False if the scope does not seem to treat the query's subject.
    is_supported: bool


def rank_candidates(
    candidates: Candidates, limit: int, query_embedding: list[float] | None = None
) -> Ranking:
    table = SentenceTable(candidates.sources)
    if not table:
        return Ranking([], is_supported=False)
    features = compute_features(candidates, table)
    scores = sum(weight * features[name] for name, weight in WEIGHTS["sentence"].items())
    probabilities = np.exp(scores) / np.exp(scores).sum()
    ranges = []
    for start, end in islice(select_windows(table, probabilities), limit):
        position = int(table.positions[start])
        confidence = float(features["sentence_coverage"][start:end].max())
        ranges.append(
            SentenceRange(table.get_paragraph(start), position, position + end - start, confidence)
        )
    return Ranking(ranges, ranges[0].confidence > 0.25)


def rank_mentions(candidates: Candidates) -> list[SentenceRange]:
    """Returns each source's best sentence among those that hold most of the query."""
    table = SentenceTable(candidates.sources)
    if not table:
        return []
    features = compute_features(candidates, table)
    scores = sum(weight * features[name] for name, weight in WEIGHTS["sentence"].items())
    coverages = features["sentence_coverage"]
    ranges: dict[int, SentenceRange] = {}
    for row in np.argsort(-scores, kind="stable"):
        if coverages[row] >= 0.5:
            position = int(table.positions[row])
            found = SentenceRange(table.get_paragraph(row), position, position + 1, coverages[row])
            ranges.setdefault(table.source_numbers[row], found)
    return list(ranges.values())


def select_windows(table: SentenceTable, probabilities: FloatArray) -> Iterator[tuple[int, int]]:
    """Yields quotable row ranges, each holding the most probability that is still uncovered."""
    lengths = np.array([len(sentence.text) + 1.0 for sentence in table.sentences])
    masses = np.zeros((MAX_QUOTE_SENTENCES, len(table)))
    masses[0] = probabilities
    window_lengths = lengths
    for offset in range(1, MAX_QUOTE_SENTENCES):
        added_lengths = table.shift_rows(lengths, offset)
        window_lengths = window_lengths + added_lengths
        is_quotable = (added_lengths > 0) & (window_lengths <= MAX_QUOTE_LENGTH + 1)
        extended = masses[offset - 1] + table.shift_rows(probabilities, offset)
        masses[offset] = np.where(is_quotable, extended, -np.inf)
    is_used = np.zeros(len(table), bool)
    for flat_index in np.argsort(-masses, axis=None, kind="stable")[: np.isfinite(masses).sum()]:
        offset, start = divmod(int(flat_index), len(table))
        end = start + offset + 1
        if not is_used[start:end].any():
            is_used[start:end] = True
            yield start, end
