"""Puts text that a model copied from a source in quotation marks, with its author."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from pincite.generation.markdown import escape_markdown
from pincite.retrieval.types import Passage

MIN_COPIED_WORD_COUNT = 8

WORD = re.compile(r"\S*\w\S*")
NON_ALPHANUMERIC = re.compile(r"[\W_]+")
QUOTATION_MARK = re.compile(r"[\"“”]")
QUOTATION_START = re.compile(r"\W*[\"“]")


@dataclass(slots=True)
class CopiedSpan:
    start: int
    end: int
    source_label: str


class VerbatimQuoter:
    def __init__(self, passages: Sequence[Passage]) -> None:
        self._label_by_ngram = {
            ngram: passage.source.label
            for passage in passages
            for ngram in _list_ngrams(WORD.findall(passage.text))
        }

    def quote_copied_text(self, text: str, attribution_context: str) -> str:
        """Quotes each copied span, and names its source unless `attribution_context` does."""
        for span in reversed(self._find_copied_spans(text)):
            copied_text = text[span.start : span.end].rstrip(".,;:")
            end = span.start + len(copied_text)
            is_inside_quotation = len(QUOTATION_MARK.findall(text, 0, span.start)) % 2 == 1
            if is_inside_quotation or QUOTATION_START.match(copied_text):
                closing_mark = QUOTATION_MARK.search(text, max(end - 2, span.start))
                end = closing_mark.end() if closing_mark else end
                quotation = text[span.start : end]
            else:
                quotation = f"“{copied_text}”"
            if span.source_label.partition(" ")[0] not in attribution_context:
                quotation += f" ({escape_markdown(span.source_label)})"
            text = text[: span.start] + quotation + text[end:]
        return text

    def _find_copied_spans(self, text: str) -> list[CopiedSpan]:
        words = list(WORD.finditer(text))
        spans: list[CopiedSpan] = []
        for index, ngram in enumerate(_list_ngrams([word.group() for word in words])):
            if ngram not in self._label_by_ngram:
                continue
            start, end = words[index].start(), words[index + MIN_COPIED_WORD_COUNT - 1].end()
            if spans and start < spans[-1].end:
                spans[-1].end = end
            else:
                spans.append(CopiedSpan(start, end, self._label_by_ngram[ngram]))
        return spans


def fold_text(text: str) -> str:
    """Reduces `text` to its letters and digits, for comparing wording."""
    return NON_ALPHANUMERIC.sub("", text).casefold()


def _list_ngrams(words: list[str]) -> list[tuple[str, ...]]:
    folded_words = [fold_text(word) for word in words]
    return [
        tuple(folded_words[index : index + MIN_COPIED_WORD_COUNT])
        for index in range(len(words) - MIN_COPIED_WORD_COUNT + 1)
    ]
