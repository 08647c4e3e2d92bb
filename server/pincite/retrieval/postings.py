"""The inverted index of one source."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from pincite.pdf.types import ChunkKind
from pincite.retrieval.abbreviations import Abbreviations, expand_abbreviations, find_abbreviations
from pincite.retrieval.terms import extract_terms
from pincite.retrieval.types import Paragraph

OCCURRENCE_TYPE = np.dtype("<i4")


@dataclass(frozen=True, slots=True)
class SourceStatistics:
    paragraph_count: int
    term_count: int
    # The index of the first paragraph after the abstract.
    body_start_index: int
    abbreviations: Abbreviations


@dataclass(frozen=True, slots=True)
class SourceIndex:
    statistics: SourceStatistics
    # For each term, the paragraph index of every occurrence, ascending, as OCCURRENCE_TYPE.
    occurrences: dict[str, bytes]


def build_source_index(paragraphs: Sequence[Paragraph]) -> SourceIndex:
    """Indexes all paragraphs but the reference list, which is never cited as a finding."""
    citable = [paragraph for paragraph in paragraphs if paragraph.kind != ChunkKind.REFERENCE]
    texts = [paragraph.text for paragraph in citable]
    abbreviations = find_abbreviations(texts)
    occurrences: defaultdict[str, bytearray] = defaultdict(bytearray)
    term_count = 0
    for paragraph, text in zip(citable, texts, strict=True):
        heading = paragraph.headings[-1:] if paragraph.is_section_start else ()
        terms = expand_abbreviations(extract_terms(" ".join((*heading, text))), abbreviations)
        term_count += len(terms)
        packed_index = np.array(paragraph.index, OCCURRENCE_TYPE).tobytes()
        for term in terms:
            occurrences[term] += packed_index
    packed = {term: bytes(indexes) for term, indexes in occurrences.items()}
    body_start_index = max(
        (paragraph.index + 1 for paragraph in paragraphs if paragraph.kind == ChunkKind.ABSTRACT),
        default=0,
    )
    statistics = SourceStatistics(len(paragraphs), term_count, body_start_index, abbreviations)
    return SourceIndex(statistics, packed)
