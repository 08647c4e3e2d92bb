"""The features of the two logistic models that decide how sure an answer is."""

import numpy as np

from pincite.retrieval.candidates import Candidates, FloatArray, saturate_counts
from pincite.retrieval.cues import STUDY_QUESTION
from pincite.retrieval.features import Features
from pincite.retrieval.matching import Matches

# A source that uses a term less often than this only mentions it.
MIN_TOPIC_TERM_COUNT = 3
# The fit has seen no larger library.
MAX_SOURCE_COUNT = 300


def compute_support_features(
    candidates: Candidates, matches: Matches, features: Features
) -> dict[str, float]:
    """Returns the evidence that the scope treats the query's subject."""
    statistics = candidates.statistics
    idf, counts = statistics.idf, statistics.source_term_counts
    shares, weights = idf / idf.sum(), np.array(candidates.query.weights)
    credits = np.maximum(matches.sentence, matches.title)
    source_shares = (np.count_nonzero(counts, axis=0) + 1) / (len(counts) + 1)
    values = {
        "bias": 1,
        # A larger library has more chance matches.
        "log_source_count": np.log(min(len(counts), MAX_SOURCE_COUNT)),
        "term_count": weights.sum(),
        "study_question": bool(STUDY_QUESTION.search(candidates.query.text)),
        "rare_term_count": (counts.max(axis=0) < MIN_TOPIC_TERM_COUNT) @ weights,
        "least_missing_idf": ((1 - credits) @ idf).min(),
        "best_shared_bigrams": features["shared_bigrams"].max(),
        "best_source_coverage": (saturate_counts(counts, MIN_TOPIC_TERM_COUNT) @ shares).max(),
        "least_source_missing_idf": ((counts == 0) @ idf).min(),
        # Matching words that most sources use says little.
        "mean_log_source_share": np.log(source_shares).mean(),
    }
    return {name: float(value) for name, value in values.items()}


def compute_confidence_features(
    candidates: Candidates, credits: FloatArray, probability: float
) -> dict[str, float]:
    """Returns the evidence that a passage answers the query, given its credit for each term."""
    idf = candidates.statistics.idf
    return {
        "bias": 1.0,
        "log_probability": float(np.log(probability + 1e-9)),
        "coverage": float(credits @ idf / idf.sum()),
        "study_question": float(bool(STUDY_QUESTION.search(candidates.query.text))),
    }
