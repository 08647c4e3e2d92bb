"""Builds paragraphs from a document's chunks or from a web page's text."""

import re
from collections.abc import Sequence
from itertools import accumulate
from urllib.parse import urlsplit

from pincite.pdf.types import ChunkKind, ExtractedChunk
from pincite.retrieval.types import (
    MAX_QUOTE_LENGTH,
    Fragment,
    Paragraph,
    Source,
    SourceSentence,
    WebPage,
)

MAX_WEB_TEXT_LENGTH = 100_000
MIN_CLAUSE_LENGTH = 40
SENTENCE_BOUNDARY = re.compile(
    r"(?<!\bal\.)(?<!\be\.g\.)(?<!\bi\.e\.)(?<!\b[A-Z]\.)(?<=[.?!])\s+(?=[A-Z“\"])|(?<=[。？！])"
)


def assign_paragraph_indexes(chunks: Sequence[ExtractedChunk]) -> list[int]:
    """Returns each chunk's paragraph. A chunk that ends a split sentence joins its start."""
    ends_paragraph = [
        not (chunk.sentences and chunk.sentences[-1].continues_on_next_page) for chunk in chunks
    ]
    return list(accumulate(ends_paragraph, initial=0))[:-1]


def join_chunks(source: Source, index: int, chunks: Sequence[ExtractedChunk]) -> Paragraph:
    """Returns the paragraph that `chunks`, given in reading order, form."""
    sentences: list[SourceSentence] = []
    for chunk in chunks:
        for position, sentence in enumerate(chunk.sentences):
            parts = _build_sentences(chunk.page, chunk.text[sentence.start : sentence.end])
            if position == 0 and sentences and parts:
                parts[0] = SourceSentence(sentences.pop().fragments + parts[0].fragments)
            sentences += parts
    first = chunks[0]
    return Paragraph(
        source, index, first.kind, tuple(first.headings), first.is_section_start, tuple(sentences)
    )


def build_paragraphs(source: Source, chunks: Sequence[ExtractedChunk]) -> list[Paragraph]:
    groups: dict[int, list[ExtractedChunk]] = {}
    for index, chunk in zip(assign_paragraph_indexes(chunks), chunks, strict=True):
        groups.setdefault(index, []).append(chunk)
    return [join_chunks(source, index, group) for index, group in groups.items()]


def build_web_source(page: WebPage) -> Source:
    host_name = (urlsplit(page.url).hostname or page.url).removeprefix("www.")
    return Source(title=page.title or host_name, label=page.label or host_name, url=page.url)


def build_web_paragraphs(page: WebPage) -> list[Paragraph]:
    source = build_web_source(page)
    lines = [line for line in page.text[:MAX_WEB_TEXT_LENGTH].splitlines() if line.strip()]
    return [
        Paragraph(source, index, ChunkKind.BODY, (), index == 0, _split_sentences(line))
        for index, line in enumerate(lines)
    ]


def _split_sentences(line: str) -> tuple[SourceSentence, ...]:
    texts = SENTENCE_BOUNDARY.split(line)
    return tuple(sentence for text in texts for sentence in _build_sentences(None, text))


def _build_sentences(page: int | None, text: str) -> list[SourceSentence]:
    """Returns `text` as one sentence, or as several clauses if it is too long for a quote."""
    parts = []
    text = " ".join(text.split())
    while len(text) > MAX_QUOTE_LENGTH:
        end = _find_clause_end(text)
        parts.append(text[:end].strip())
        text = text[end:].strip()
    return [SourceSentence((Fragment(page, part),)) for part in [*parts, text] if part]


def _find_clause_end(text: str) -> int:
    limit = min(MAX_QUOTE_LENGTH, len(text) - MIN_CLAUSE_LENGTH)
    for separator in ("; ", ": ", ", ", " "):
        index = text.rfind(separator, MAX_QUOTE_LENGTH // 2, limit)
        if index >= 0:
            return index + len(separator)
    return limit
