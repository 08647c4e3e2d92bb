"""The features whose weighted sum scores a sentence."""

import numpy as np

from pincite.retrieval.candidates import Candidates, FloatArray
from pincite.retrieval.sentence_table import SentenceTable, count_matches


def compute_features(candidates: Candidates, table: SentenceTable) -> dict[str, FloatArray]:
    matches = count_matches(table.term_lists, [[term] for term in candidates.query.terms]).clip(
        0, 1
    )
    shares = candidates.statistics.idf / np.sum(candidates.statistics.idf)
    return {
        "sentence_coverage": matches @ shares,
        "paragraph_coverage": table.sum_by_paragraph(matches).clip(0, 1) @ shares,
    }
