"""The candidate sentences of one query, with the query terms that each contains."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from functools import lru_cache

import numpy as np

from pincite.pdf.types import ChunkKind
from pincite.retrieval.abbreviations import expand_abbreviations
from pincite.retrieval.candidates import FloatArray
from pincite.retrieval.corpus import LoadedSource
from pincite.retrieval.terms import STOP_WORDS, split_words, stem_word
from pincite.retrieval.types import Paragraph

ANALYSIS_CACHE_SIZE = 8192


@dataclass(frozen=True, slots=True)
class AnalyzedText:
    text: str
    # The stems of all words, stop words included.
    stems: tuple[str, ...]
    terms: tuple[str, ...]


@lru_cache(maxsize=ANALYSIS_CACHE_SIZE)
def analyze_text(text: str) -> AnalyzedText:
    words = split_words(text)
    stems = tuple(map(stem_word, words))
    terms = [stem for word, stem in zip(words, stems, strict=True) if word not in STOP_WORDS]
    return AnalyzedText(text, stems, tuple(terms))


class SentenceTable:
    """One row per sentence, in reading order within each source."""

    def __init__(self, sources: Sequence[LoadedSource]) -> None:
        self.paragraphs: list[Paragraph] = []
        self.sentences: list[AnalyzedText] = []
        # With the source's abbreviations expanded.
        self.term_lists: list[Sequence[str]] = []
        rows: list[tuple[int, int, int, int]] = []
        for source_number, source in enumerate(sources):
            abbreviations = source.statistics.abbreviations
            for paragraph in source.paragraphs:
                if paragraph.kind == ChunkKind.REFERENCE:
                    continue
                for position, sentence in enumerate(paragraph.sentences):
                    analyzed = analyze_text(sentence.text)
                    self.sentences.append(analyzed)
                    self.term_lists.append(expand_abbreviations(analyzed.terms, abbreviations))
                    page_break_count = len(sentence.fragments) - 1
                    rows.append((source_number, len(self.paragraphs), position, page_break_count))
                self.paragraphs.append(paragraph)
        # The first three are each row's index in `sources`, `paragraphs` and its own paragraph.
        columns = np.array(rows, np.int64).reshape(-1, 4).T
        self.source_numbers, self.paragraph_numbers, self.positions, self.page_breaks = columns
        self.term_counts = np.array([len(sentence.terms) for sentence in self.sentences], float)

    def __len__(self) -> int:
        return len(self.sentences)

    def get_paragraph(self, row: int) -> Paragraph:
        return self.paragraphs[int(self.paragraph_numbers[row])]

    def map_paragraphs(self, measure: Callable[[Paragraph], float]) -> FloatArray:
        """Returns `measure` of each row's paragraph."""
        values = np.array([measure(paragraph) for paragraph in self.paragraphs], float)
        return values[self.paragraph_numbers]

    def sum_by_paragraph(self, values: FloatArray) -> FloatArray:
        """Returns, for each row, the sum of `values` over the rows of its paragraph."""
        sums = np.zeros((len(self.paragraphs), *values.shape[1:]))
        np.add.at(sums, self.paragraph_numbers, values)
        return sums[self.paragraph_numbers]

    def shift_rows(self, values: FloatArray, offset: int) -> FloatArray:
        """Returns, for each row, `values` of the row `offset` later in its paragraph, or zero."""
        other_rows = np.arange(len(self)) + offset
        clipped_rows = other_rows.clip(0, len(self) - 1)
        is_neighbor = (other_rows == clipped_rows) & (
            self.paragraph_numbers[clipped_rows] == self.paragraph_numbers
        )
        shifted: FloatArray = values[clipped_rows]
        shifted[~is_neighbor] = 0
        return shifted


def count_matches(
    term_lists: Sequence[Iterable[str]], alternatives: Sequence[Iterable[str]]
) -> FloatArray:
    """Returns a matrix of how often each of `term_lists` has one of each of `alternatives`."""
    columns_by_term: dict[str, list[int]] = {}
    for column, terms in enumerate(alternatives):
        for term in terms:
            columns_by_term.setdefault(term, []).append(column)
    counts = np.zeros((len(term_lists), len(alternatives)))
    cells = [
        (row, column)
        for row, terms in enumerate(term_lists)
        for term in terms
        if term in columns_by_term
        for column in columns_by_term[term]
    ]
    np.add.at(counts, tuple(np.array(cells, np.int64).reshape(-1, 2).T), 1)
    return counts
