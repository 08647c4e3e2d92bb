"""Keeps an answer from repeating quotations, and a resumed one from repeating its start."""

import re
from collections.abc import Iterable, Iterator, Sequence

from pincite.generation.engine import Reference, Text
from pincite.generation.extractive.formatting import Block
from pincite.retrieval.terms import split_words
from pincite.retrieval.types import Passage

MARKER = re.compile(r"\[\^(?:\d+|\?)\]")
BLOCK_SEPARATOR = "\n\n"


def remove_quoted(passages: Iterable[Passage], quoted_text: str) -> list[Passage]:
    """Drops each passage whose longest sentence is in `quoted_text` or in an earlier passage."""
    quoted_words = " ".join(split_words(quoted_text))
    unquoted = []
    for passage in passages:
        longest_sentence = max((sentence.text for sentence in passage.sentences), key=len)
        if " ".join(split_words(longest_sentence)) not in quoted_words:
            unquoted.append(passage)
            quoted_words += " " + " ".join(split_words(passage.text))
    return unquoted


def join_blocks(blocks: Sequence[Block], resume_text: str) -> Iterator[Text | Reference]:
    """Yields the parts of `blocks` that follow `resume_text`."""
    sent_text = MARKER.sub("", resume_text)
    parts = [part for block in blocks for part in (Text(BLOCK_SEPARATOR), *block)][1:]
    if not _join_texts(parts).startswith(sent_text):
        # The scope changed after the Stop, so the answer goes on with the blocks that are new.
        for block in blocks:
            if _join_texts(block) not in sent_text:
                yield from (Text(BLOCK_SEPARATOR), *block)
        return
    ends_with_marker = any(
        match.end() == len(resume_text) for match in MARKER.finditer(resume_text)
    )
    offset = 0
    for part in parts:
        if isinstance(part, Text):
            if unsent_text := part.markdown[max(0, len(sent_text) - offset) :]:
                yield Text(unsent_text)
            offset += len(part.markdown)
        elif offset > len(sent_text) or (offset == len(sent_text) and not ends_with_marker):
            yield part


def _join_texts(parts: Block) -> str:
    return "".join(part.markdown for part in parts if isinstance(part, Text))
