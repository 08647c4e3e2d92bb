"""Removes `<think>` blocks from the streamed content of a chat completion."""

import re

OPENING_TAG = "<think>"
CLOSING_TAG = "</think>"
TAG = re.compile(f"({OPENING_TAG}|{CLOSING_TAG})")


class ReasoningFilter:
    """Passes on the text outside reasoning blocks, however the tags are split across chunks.

    Some chat templates put the opening tag in the prompt. With `expects_unopened_block`, text is
    withheld until a tag or the end of the stream shows whether it was reasoning.
    """

    def __init__(self, *, expects_unopened_block: bool = False) -> None:
        self.found_unopened_block = False
        self._is_withholding = expects_unopened_block
        self._is_in_block = False
        self._withheld_text = ""
        self._partial_tag = ""

    def filter_chunk(self, chunk: str) -> str:
        text, self._partial_tag = _split_partial_tag(self._partial_tag + chunk)
        for piece in TAG.split(text):
            if piece in (OPENING_TAG, CLOSING_TAG):
                self._apply_tag(piece)
            elif not self._is_in_block:
                self._withheld_text += piece
        if self._is_withholding:
            return ""
        visible_text, self._withheld_text = self._withheld_text, ""
        return visible_text

    def flush_text(self) -> str:
        """Returns the text that was still withheld at the end of the stream."""
        return self._withheld_text + ("" if self._is_in_block else self._partial_tag)

    def _apply_tag(self, tag: str) -> None:
        if tag == CLOSING_TAG and not self._is_in_block:
            self.found_unopened_block = True
            self._withheld_text = ""
        self._is_in_block = tag == OPENING_TAG
        self._is_withholding = False


def _split_partial_tag(text: str) -> tuple[str, str]:
    """Splits off the end of `text` if the next chunk could complete it to a tag."""
    index = text.rfind("<")
    suffix = text[index:]
    is_partial = any(tag != suffix and tag.startswith(suffix) for tag in (OPENING_TAG, CLOSING_TAG))
    return (text[:index], suffix) if index >= 0 and is_partial else (text, "")
