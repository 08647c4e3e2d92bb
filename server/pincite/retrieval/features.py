"""The features whose weighted sum scores a sentence. Each has one value for each sentence."""

import re
from collections.abc import Sequence
from itertools import pairwise

import numpy as np

from pincite.pdf.types import ChunkKind
from pincite.retrieval import cues
from pincite.retrieval.candidates import Candidates, FloatArray, compute_idf, saturate_counts
from pincite.retrieval.matching import Matches
from pincite.retrieval.postings import OCCURRENCE_TYPE
from pincite.retrieval.query import Query
from pincite.retrieval.sentence_table import SentenceTable, analyze_text, count_matches

Features = dict[str, FloatArray]

NEIGHBORHOOD_OFFSETS = range(-2, 3)
LEADING_TERM_COUNT = 4
MAX_COUNTED_TERMS = 40
TYPICAL_PARAGRAPH_TERMS = 70
# The title's terms say little about where in the paper the answer is.
TITLE_TERM_DISCOUNT = 0.7


def compute_features(candidates: Candidates, table: SentenceTable, matches: Matches) -> Features:
    return {
        **_compute_term_features(candidates.query, table, matches),
        **_compute_context_features(candidates, table, matches),
        **_compute_source_features(candidates, table, matches),
        **_compute_structure_features(candidates, table),
        **_compute_cue_features(candidates.query, table),
    }


def _compute_term_features(query: Query, table: SentenceTable, matches: Matches) -> Features:
    # IDF among the candidate sentences, which favours the terms that tell them apart.
    frequencies = np.count_nonzero(matches.sentence, axis=0).astype(float)
    local_idf = compute_idf(frequencies, len(table)) * query.weights
    bigrams = set(pairwise(analyze_text(query.text).stems))
    bigram_counts = [len(bigrams.intersection(pairwise(row.stems))) for row in table.sentences]
    leading_terms = [sentence.terms[:LEADING_TERM_COUNT] for sentence in table.sentences]
    leading_matches = count_matches(leading_terms, [[term] for term in query.terms]).clip(0, 1)
    return {
        # Its weight is negative: the other coverage features have diminishing returns.
        "coverage_squared": (matches.sentence @ matches.shares) ** 2,
        "matched_idf": matches.sentence @ local_idf,
        "unweighted_coverage": matches.sentence @ query.weights / sum(query.weights),
        "log_length": np.log1p(table.term_counts.clip(0, MAX_COUNTED_TERMS)),
        "shared_bigrams": np.array(bigram_counts) / max(1, len(bigrams)),
        "leading_terms": leading_matches @ matches.shares,
        "focus_related_term": (matches.related * (1 - matches.exact)) @ _get_focus_shares(query),
        "focus_term": matches.exact @ _get_focus_shares(query),
    }


def _compute_context_features(
    candidates: Candidates, table: SentenceTable, matches: Matches
) -> Features:
    query, shares = candidates.query, matches.shares
    previous = table.shift_rows(matches.sentence, -1)
    neighbors = [table.shift_rows(matches.sentence, offset) for offset in NEIGHBORHOOD_OFFSETS]
    relative_lengths = table.sum_by_paragraph(table.term_counts) / TYPICAL_PARAGRAPH_TERMS
    paragraph_counts = table.sum_by_paragraph(np.maximum(matches.counts, matches.sentence))
    saturation = (0.4 + 0.8 * relative_lengths)[:, np.newaxis]
    specific_shares = shares * (1 - TITLE_TERM_DISCOUNT * matches.title)
    specific_shares /= specific_shares.sum(axis=1, keepdims=True)
    with_heading = np.maximum(matches.sentence, matches.heading)
    is_research_term = np.array([bool(related) for related in query.related_terms])
    has_anaphor = np.array([bool(cues.ANAPHOR.match(row.text)) for row in table.sentences])
    own_headings = [analyze_text("".join(row.headings[-1:])).terms for row in table.paragraphs]
    heading_precision = [
        sum(term in query.terms for term in terms) / max(1, len(terms)) for terms in own_headings
    ]
    return {
        "neighborhood_coverage": np.maximum.reduce(neighbors) @ shares,
        "previous_coverage": previous @ shares,
        "antecedent_coverage": has_anaphor * ((previous * (1 - matches.sentence)) @ shares),
        "paragraph_bm25": saturate_counts(paragraph_counts, saturation) @ shares,
        "first_use": _find_first_uses(candidates, table, matches) @ shares,
        "coverage_with_heading": (with_heading * specific_shares).sum(axis=1),
        "heading_precision": np.array(heading_precision)[table.paragraph_numbers],
        "heading_focus": matches.heading @ _get_focus_shares(query),
        "heading_research_term": (matches.heading > 0) @ (is_research_term / len(query.terms)),
    }


def _compute_source_features(
    candidates: Candidates, table: SentenceTable, matches: Matches
) -> Features:
    """Returns the features that choose between sources."""
    statistics = candidates.statistics
    indexes = {key: index for index, key in enumerate(statistics.source_keys)}
    rows = np.array([indexes[source.source.key] for source in candidates.sources])
    rows = rows[table.source_numbers]
    with_title = np.maximum(matches.sentence, matches.title) @ matches.shares
    return {
        "source_bm25": statistics.source_scores[rows] / max(statistics.source_scores.max(), 1e-9),
        "coverage_with_title": with_title * (len(indexes) > 1),
    }


def _compute_structure_features(candidates: Candidates, table: SentenceTable) -> Features:
    paragraph_start = 1 / (1 + table.positions)
    body_starts = np.array([source.statistics.body_start_index for source in candidates.sources])
    depths = table.map_paragraphs(lambda row: row.index) - body_starts[table.source_numbers]
    is_table = table.map_paragraphs(lambda row: row.kind == ChunkKind.TABLE)
    is_caption = table.map_paragraphs(lambda row: row.kind == ChunkKind.CAPTION)
    is_subject_question = not cues.STUDY_QUESTION.search(candidates.query.text)
    return {
        "paragraph_start": paragraph_start,
        "section_start": paragraph_start * table.map_paragraphs(lambda row: row.is_section_start),
        # A paper states the facts of its subject early, and its own work anywhere.
        "depth_for_subject_question": np.log1p(depths.clip(0)) * is_subject_question,
        "table_for_study_question": is_table * (not is_subject_question),
        "caption_for_study_question": is_caption * (not is_subject_question),
        "front_matter": table.map_paragraphs(lambda row: row.kind == ChunkKind.FRONT_MATTER),
        **{
            name: _search_headings(pattern, table)
            for name, pattern in cues.SECTION_HEADINGS.items()
        },
    }


def _compute_cue_features(query: Query, table: SentenceTable) -> Features:
    """Returns the features for the kind of answer. They are zero for other kinds of question."""
    texts = [sentence.text for sentence in table.sentences]
    names = [*cues.ANSWER_CUES, "definition_answer", "first_person", "proper_names"]
    features = {name: np.zeros(len(texts)) for name in names}
    for name, cue in cues.ANSWER_CUES.items():
        if cue.question.search(query.text):
            features[name] = _search_texts(cue.sentence, texts)
    if subject := cues.DEFINITION_QUESTION.search(query.text):
        definition = re.compile(re.escape(subject[1]) + cues.DEFINITION_SUFFIX, re.IGNORECASE)
        features["definition_answer"] = _search_texts(definition, texts)
    if cues.STUDY_QUESTION.search(query.text):
        features["first_person"] = _search_texts(cues.FIRST_PERSON, texts)
        name_sets = [set(cues.PROPER_NAME.findall(text)) for text in texts]
        features["proper_names"] = np.log1p(
            [sum(name not in query.text for name in name_set) for name_set in name_sets]
        )
    features["has_number"] = _search_texts(cues.NUMBER, texts)
    return features


def _get_focus_shares(query: Query) -> FloatArray:
    focus = cues.QUESTION_FOCUS.search(query.text)
    is_focus = np.isin(query.terms, analyze_text(focus[1]).terms if focus else [])
    return is_focus / max(1.0, float(is_focus.sum()))


def _find_first_uses(candidates: Candidates, table: SentenceTable, matches: Matches) -> FloatArray:
    """Marks each term's first use in the body, and its first use in each earlier paragraph."""
    first_indexes = np.full((len(candidates.sources), len(candidates.query.terms)), np.inf)
    for row, source in enumerate(candidates.sources):
        occurrences = candidates.statistics.occurrences[source.source.key]
        for column, term in enumerate(candidates.query.terms):
            indexes = np.frombuffer(occurrences.get(term, b""), OCCURRENCE_TYPE)
            body_indexes = indexes[indexes >= source.statistics.body_start_index]
            if len(body_indexes):
                first_indexes[row, column] = body_indexes[0]
    paragraph_indexes = table.map_paragraphs(lambda row: row.index)[:, np.newaxis]
    earlier_counts = np.cumsum(matches.exact, axis=0) - matches.exact
    is_first_in_paragraph = (
        earlier_counts == earlier_counts[np.arange(len(table)) - table.positions]
    )
    is_first_paragraph = paragraph_indexes <= first_indexes[table.source_numbers]
    first_uses: FloatArray = matches.exact * is_first_in_paragraph * is_first_paragraph
    return first_uses


def _search_texts(pattern: re.Pattern[str], texts: Sequence[str]) -> FloatArray:
    return np.array([pattern.search(text) is not None for text in texts], float)


def _search_headings(pattern: re.Pattern[str], table: SentenceTable) -> FloatArray:
    return table.map_paragraphs(lambda row: any(map(pattern.search, row.headings)))
