"""Streams a model's answer as checked statements."""

from collections.abc import AsyncGenerator, Sequence
from contextlib import aclosing

from pincite.generation.engine import AnswerPart, AnswerRequest, Statement, Text
from pincite.generation.model.calls import MeteredModel
from pincite.generation.model.claims import ClaimChecker
from pincite.generation.model.markers import remove_markers
from pincite.generation.model.prompts import build_answer_prompt
from pincite.generation.model.segments import SegmentSplitter, is_table_row, split_segments
from pincite.generation.model.verbatim import fold_text
from pincite.integrations.chat_model import ChatEnd, ChatModelError
from pincite.retrieval.types import Passage


class AnswerTruncatedError(Exception):
    """The model reached its token limit. A resumed run continues after the last whole sentence."""


async def write_prose(
    model: MeteredModel, request: AnswerRequest, passages: Sequence[Passage]
) -> AsyncGenerator[AnswerPart]:
    checker = ClaimChecker(passages)
    repeat_filter = RepeatFilter(request.resume_text)
    splitter = SegmentSplitter()
    prompt = build_answer_prompt(request, passages)
    is_truncated = has_new_text = False
    completion = model.stream_completion(prompt, is_prompt_paid=bool(request.resume_text))
    async with aclosing(completion) as items:
        async for item in items:
            if isinstance(item, ChatEnd):
                is_truncated = item.is_truncated
                segments = [] if is_truncated else [splitter.remainder.rstrip()]
            else:
                segments = splitter.split_chunk(item)
            for statement in map(checker.check_segment, filter(None, segments)):
                if repeat_filter.is_repeat(statement):
                    continue
                needs_space = not has_new_text and request.resume_text[-1:].strip()
                has_new_text = True
                yield model.get_usage()
                yield Statement((Text(" "), *statement.parts)) if needs_space else statement
    if not has_new_text and not request.resume_text:
        raise ChatModelError("model_unavailable", f"completion has no text, {is_truncated=}")
    yield model.get_usage()
    if is_truncated and has_new_text:
        raise AnswerTruncatedError


class RepeatFilter:
    """Recognizes the segments of `resume_text`, which a model often writes again."""

    def __init__(self, resume_text: str) -> None:
        self._written_keys = {_build_key(segment) for segment in split_segments(resume_text)}
        self._has_passed_repeats = False

    def is_repeat(self, statement: Statement) -> bool:
        segment = "".join(part.markdown for part in statement.parts if isinstance(part, Text))
        # A new table may have the same header or delimiter row as an earlier one.
        if self._has_passed_repeats and is_table_row(segment):
            return False
        is_repeat = _build_key(segment) in self._written_keys
        self._has_passed_repeats |= not is_repeat
        return is_repeat


def _build_key(segment: str) -> str:
    return fold_text(remove_markers(segment))
