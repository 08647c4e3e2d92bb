"""The citation markers that a model writes, such as `[S3]`, `[S3, S7]` and `[S3-S5]`."""

import re

MAX_RANGE_LENGTH = 10

_ID_LIST = r"(?:\^?S|\^)\d{1,9}(?: ?[,;–-] ?\^?S?\d{1,9})*"
# A model that imitates the final form, `[^3]` or `[^?]`, gets no citation from it.
MARKER_PATTERN = rf"\\?[\[【](?:{_ID_LIST}|\^\?)\\?[\]】]"
MARKER_GROUP = re.compile(rf"( *{MARKER_PATTERN}(?:,? *{MARKER_PATTERN})*)")
ID_RANGE = re.compile(r"(\d+)(?: ?[–-] ?\^?S?(\d+))?")
SENTENCE_MARKER = re.compile(r"[\[【]\^?S[^\]】]*")


def format_marker(sentence_id: int) -> str:
    return f"[S{sentence_id}]"


def parse_sentence_ids(marker_group: str) -> list[int]:
    """Returns the distinct ids of a MARKER_GROUP match, in order."""
    sentence_ids: list[int] = []
    for marker in SENTENCE_MARKER.findall(marker_group):
        for first, last in ID_RANGE.findall(marker):
            sentence_ids += range(int(first), int(last or first) + 1)[:MAX_RANGE_LENGTH]
    return list(dict.fromkeys(sentence_ids))


def remove_markers(text: str) -> str:
    return MARKER_GROUP.sub("", text)
