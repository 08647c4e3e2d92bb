"""Recognizes headings and tracks the sections that they open."""

import re
from collections import Counter
from dataclasses import dataclass, replace

from pincite.pdf.blocks import CAPTION_PATTERN, MAX_HEADING_LINE_COUNT
from pincite.pdf.layout import Block
from pincite.pdf.normalization import fold_text

MAX_HEADING_LENGTH = 130
# A longer unnumbered heading that ends with a period is an emphasized sentence.
MAX_LABEL_WORD_COUNT = 5
# Ratios to the size of the body text.
MIN_HEADING_SIZE = 0.82
MIN_SMALL_CAPITALS_SIZE = 0.75
LARGE_HEADING_SIZE = 1.15
MIN_LETTER_SHARE = 0.7
NUMBER_PATTERN = re.compile(
    r"(?:(?:Appendix|APPENDIX|Chapter) )?"
    r"((?:\d{1,2}|[A-Z])(?:\.\d{1,2})+\.?|\d{1,2}[.)]?|[IVX]{1,4}\.|[A-H][.:]?)"
    r"(?: \|)? (?=[^\W\d_a-z])"
)
# A footnote, a formula, an address or a part of a sentence.
NON_HEADING_PATTERN = re.compile(r"^\W|^\d+[A-Za-z]{2}|[=@，。]|://|[.,;]$")
ABSTRACT_NAMES = re.compile("abstract|resumen|resumo|resume|zusammenfassung|摘要")
REFERENCE_NAMES = re.compile(
    r"(?:bibliographical)?references?(?:andnotes|cited|list)?|bibliography|bibliographie"
    r"|literaturecited|workscited|literatur(?:verzeichnis)?|referencias\w*|bibliografia|参考文献"
)
SECTION_NAMES = re.compile(
    r"introduction|background|relatedworks?|(?:(?:materials?|patients|subjects)and)?methods?"
    r"|methodology|experiments|results(?:anddiscussion)?|(?:general)?discussion|conclusions?"
    r"|limitations|acknowledge?ments?|appendix|appendices|supplementary(?:materials?|information)"
    rf"|{ABSTRACT_NAMES.pattern}|{REFERENCE_NAMES.pattern}"
)


@dataclass(frozen=True, slots=True)
class BodyStyle:
    font_size: float
    font_name: str


@dataclass(frozen=True, slots=True)
class Heading:
    title: str
    number: str
    # The depth that its number or a standard name implies; None if only its style tells.
    level: int | None
    # Compares the styles of headings: larger, then uppercase, ranks higher.
    prominence: tuple[int, bool]
    has_subsections: bool = False

    def has_name(self, names: re.Pattern[str]) -> bool:
        return names.fullmatch(fold_text(self.title)) is not None


def measure_body_style(blocks: list[Block]) -> BodyStyle:
    """Returns the style of most characters before the reference list."""
    counts: Counter[tuple[float, str]] = Counter()
    for block in blocks:
        if counts.total() > 2000 and REFERENCE_NAMES.fullmatch(block.text.lower()):
            break
        for line in block.lines:
            counts[round(line.font_size * 2) / 2, line.font_name] += len(line.text)
    return BodyStyle(*max(counts, key=lambda style: counts[style], default=(10.0, "")))


def split_number(text: str) -> tuple[str, str]:
    """Returns a heading's number, which may be empty, and its title."""
    match = NUMBER_PATTERN.match(text)
    return (match[1], text[match.end() :]) if match else ("", text)


def is_standard_heading(text: str) -> bool:
    if len(text) > MAX_HEADING_LENGTH or text.islower():
        return False
    return SECTION_NAMES.fullmatch(fold_text(split_number(text)[1])) is not None


def get_level(number: str, title: str, is_standard: bool) -> int | None:
    if re.fullmatch(r"[A-H]\.", number) and not title.isupper():
        # Lettered headings are appendices in some styles and subsections in others.
        return None
    if number:
        return number.rstrip(".").count(".") + 1
    return 1 if is_standard else None


def parse_heading(block: Block, body: BodyStyle) -> Heading | None:
    text = block.text
    if len(block.lines) > MAX_HEADING_LINE_COUNT or len(text) > MAX_HEADING_LENGTH:
        return None
    number, title = split_number(text)
    is_standard = is_standard_heading(text)
    title = title.rstrip(".: " if number or title.count(" ") < MAX_LABEL_WORD_COUNT else ": ")
    relative_size = block.font_size / body.font_size
    if not is_standard:
        letter_count = sum(map(str.isalpha, title))
        has_own_font = all(
            line.has_single_font and line.font_name != body.font_name for line in block.lines
        )
        min_size = MIN_SMALL_CAPITALS_SIZE if number and title.isupper() else MIN_HEADING_SIZE
        is_styled = has_own_font or title.isupper() or relative_size >= LARGE_HEADING_SIZE
        if (
            not (is_styled or "." in number.rstrip("."))
            or relative_size < min_size
            or letter_count < max(3, 0 if number else MIN_LETTER_SHARE * len(title))
            or title[0].islower()
            or NON_HEADING_PATTERN.search(title)
            or block.lines[0].cell_count > 1 + bool(number)
            or CAPTION_PATTERN.match(text)
        ):
            return None
    prominence = round(block.font_size * 2), title.isupper()
    return Heading(title, number, get_level(number, title, is_standard), prominence)


def is_subsection_of(inner: Heading, outer: Heading) -> bool:
    if outer.has_name(ABSTRACT_NAMES) or outer.has_name(REFERENCE_NAMES):
        return False
    if outer.level and inner.level:
        return outer.level < inner.level
    if inner.level == 1:
        return False
    if outer.number:
        return outer.level is not None or not inner.number
    if outer.prominence == inner.prominence:
        return outer.has_subsections
    return outer.prominence > inner.prominence


def open_section(open_headings: list[Heading], heading: Heading, is_stacked: bool) -> list[Heading]:
    """Returns the headings that are open after `heading`, outermost first.

    `is_stacked` means that no text separates it from the previous heading.
    """
    remaining = list(open_headings)
    if is_stacked and remaining[-1].prominence == heading.prominence:
        parent = remaining.pop()
        if remaining and remaining[-1].prominence == parent.prominence and not remaining[-1].number:
            remaining.pop()
        return [*remaining, replace(parent, has_subsections=True), heading]
    while remaining and not is_subsection_of(heading, remaining[-1]):
        remaining.pop()
    return [*remaining, heading]
