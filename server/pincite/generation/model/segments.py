"""Cuts a model's stream into sentences and lines, so that each is checked before it is shown."""

import re

from pincite.generation.model.markers import MARKER_PATTERN

_CLOSING = rf"[\"”’)*]*(?: *{MARKER_PATTERN})*"
# Each alternative looks at the next character, so a marker split across chunks is never cut off.
BOUNDARY = re.compile(
    rf"(?P<line_end>\n\s*(?=\S))"
    rf"|[.!?]{_CLOSING} +(?=[A-ZÀ-ÞΑ-ΩА-Я“\"*])"
    rf"|[。！？]{_CLOSING}(?=\w)"
)
ABBREVIATION_OR_LIST_NUMBER = re.compile(
    r"(?:\b(?:[A-Z]|al|e\.g|i\.e|vs|cf|Figs?|Eq|Dr|St|No|approx)|^[\s#*]*\d+)$"
)


class SegmentSplitter:
    """Yields the same segments for any chunking. A segment includes its trailing whitespace."""

    def __init__(self) -> None:
        self.remainder = ""

    def split_chunk(self, chunk: str) -> list[str]:
        self.remainder = (self.remainder + chunk).lstrip()
        segments = []
        while end := _find_segment_end(self.remainder):
            segments.append(self.remainder[:end])
            self.remainder = self.remainder[end:]
        return segments


def split_segments(text: str) -> list[str]:
    splitter = SegmentSplitter()
    return [segment for segment in (*splitter.split_chunk(text), splitter.remainder) if segment]


def is_table_row(segment: str) -> bool:
    return segment.startswith("|")


def _find_segment_end(text: str) -> int | None:
    for match in BOUNDARY.finditer(text):
        prefix = text[: match.start()]
        if prefix.count("$$") % 2:
            continue
        if match["line_end"]:
            return match.end()
        if not is_table_row(text) and not ABBREVIATION_OR_LIST_NUMBER.search(prefix):
            return match.end()
    return None
