"""Which of a query's terms each candidate sentence, heading and title contains."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from difflib import get_close_matches

import numpy as np

from pincite.retrieval.candidates import Candidates, FloatArray
from pincite.retrieval.sentence_table import SentenceTable, analyze_text, count_matches

PREFIX_LENGTH = 5
MIN_COMPOUND_PART_LENGTH = 4
MIN_SPELLING_SIMILARITY = 0.8
# The credit for a variant of a term, and for a related term, where the term itself earns 1.
VARIANT_CREDIT = 0.6
RELATED_CREDIT = 0.4
# No sentence can match a term that the scope lacks, so it counts for less of the query.
ABSENT_TERM_WEIGHT = 0.3


@dataclass(frozen=True, slots=True)
class Matches:
    """Each matrix has one row for each sentence and one column for each query term."""

    # Each term's share of the query, by IDF. The shares add up to 1.
    shares: FloatArray
    counts: FloatArray
    # The following are from 0 to 1.
    exact: FloatArray
    related: FloatArray
    # Exact matches, with partial credit for variants and related terms.
    sentence: FloatArray
    heading: FloatArray
    title: FloatArray


def match_terms(candidates: Candidates, table: SentenceTable) -> Matches:
    query, statistics = candidates.query, candidates.statistics
    is_present = statistics.source_term_counts.any(axis=0)
    weights = statistics.idf * np.where(is_present, 1, ABSENT_TERM_WEIGHT)
    headings = [analyze_text(" ".join(paragraph.headings)).terms for paragraph in table.paragraphs]
    titles = [analyze_text(source.source.title).terms for source in candidates.sources]
    vocabulary = set[str]().union(*table.term_lists, *headings)
    terms = [[term] for term in query.terms]
    variants = [_find_variants(term, vocabulary) for term in query.terms]

    def match_softly(term_lists: Sequence[Sequence[str]]) -> tuple[FloatArray, ...]:
        counts = count_matches(term_lists, [*terms, *variants, *query.related_terms])
        exact, variant, related = np.hsplit(counts.clip(0, 1), 3)
        credit = np.maximum.reduce([exact, VARIANT_CREDIT * variant, RELATED_CREDIT * related])
        return credit, counts[:, : len(terms)], related

    credit, counts, related = match_softly(table.term_lists)
    return Matches(
        shares=weights / weights.sum(),
        counts=counts,
        exact=counts.clip(0, 1),
        related=related,
        sentence=credit,
        heading=match_softly(headings)[0][table.paragraph_numbers],
        title=count_matches(titles, terms).clip(0, 1)[table.source_numbers],
    )


def _find_variants(term: str, vocabulary: Collection[str]) -> set[str]:
    """Returns other forms of `term`: derivations, compounds and, if it is absent, misspellings."""
    if len(term) < MIN_COMPOUND_PART_LENGTH or term.isdigit():
        return set()
    prefix = term[:PREFIX_LENGTH]
    variants = {
        word
        for word in vocabulary
        if word.startswith(prefix)
        or term in word
        or (word in term and len(word) >= MIN_COMPOUND_PART_LENGTH)
    }
    if term not in vocabulary:
        same_initial = [word for word in vocabulary if word[0] == term[0]]
        variants.update(get_close_matches(term, same_initial, cutoff=MIN_SPELLING_SIMILARITY))
    return variants
