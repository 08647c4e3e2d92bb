"""Finds citation markers in Markdown, and the claims that they support."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

MARKER = re.compile(r"\[\^(\d{1,6}|\?)\]")
# An escape or code, in which a marker is plain text.
LITERAL_PATTERN = r"\\.|```[\s\S]*?```|`[^`\n]+`"
MARKER_GROUP_PATTERN = rf"(?P<markers>{MARKER.pattern}(?: ?{MARKER.pattern})*)"
MARKER_GROUP = re.compile(f"{LITERAL_PATTERN}|{MARKER_GROUP_PATTERN}")
QUOTATION = re.compile(r'“(?:[^“”]|“[^“”]*”)*”|"[^"]*"')
# A quotation is matched first, so that a boundary inside it is skipped.
CLAIM_BOUNDARY = re.compile(
    rf"{QUOTATION.pattern}|(?P<boundary>[.?!] +(?=[A-Z])|(?<!\\)\|(?= *[^ ]))"
)
CLAIM_PREFIX = re.compile(r"(?:[\s>#,.;:]|[-*+] |\d+[.)] )*")
MAX_CLAIM_LENGTH = 4000


@dataclass(frozen=True, slots=True)
class Claim:
    text: str
    # One for each marker after `text`. None stands for `[^?]`.
    numbers: list[int | None]


def parse_numbers(marker_group: str) -> list[int | None]:
    return [None if value == "?" else int(value) for value in MARKER.findall(marker_group)]


def find_claims(body: str) -> Iterator[Claim]:
    """A claim runs from the start of its sentence, or from the previous marker, to its markers."""
    previous_end = 0
    for match in MARKER_GROUP.finditer(body):
        if match["markers"]:
            line = body[previous_end : match.start()].rstrip().rpartition("\n")[2]
            yield Claim(_get_last_sentence(line[-MAX_CLAIM_LENGTH:]), parse_numbers(match[0]))
            previous_end = match.end()


def _get_last_sentence(line: str) -> str:
    boundaries = [match.end() for match in CLAIM_BOUNDARY.finditer(line) if match["boundary"]]
    return CLAIM_PREFIX.sub("", line[max(boundaries, default=0) :], count=1)
