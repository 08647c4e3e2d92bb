"""Splits text into sentences that are short enough to quote."""

import re

Span = tuple[int, int]

MAX_SENTENCE_LENGTH = 400
MIN_PART_LENGTH = 80
# A terminator, closing quotes or brackets, and a citation such as `[3]` or a superscript `3,4`.
BOUNDARY_PATTERN = re.compile(
    r"[.?!][\"'”’)\]]*(?:(?<=\D\.)\d{1,3}(?:[,–-]\d{1,3})*|(?: ?\[\d[\d,– -]{0,30}\])+)?(?= )"
    r"|[。？！](?= )"
)
ABBREVIATION_PATTERN = re.compile(
    r"al|approx|ca|cf|ch|chap|co|corp|dept|dr|e\.g|eg|eq|eqn|eqs|fig|figs"
    r"|i\.e|ie|inc|jr|ltd|mr|mrs|ms|prof|ref|refs|resp|sec|sect|sp|spp|st"
    r"|subsp|suppl|tab|thm|viz|vol|vs|w\.r\.t|a\.k\.a|z\.b|bzw|vgl|d\.h|abb"
)
NUMBER_ABBREVIATIONS = frozenset(["no", "nos", "p", "pp", "art", "def", "app"])
INITIALS_PATTERN = re.compile(r"(?:[A-Z]\.-?)*[A-Z]")
SENTENCE_OPENER_PATTERN = re.compile(
    r"(?:The|This|These|That|There|Then|Thus|Therefore|However|We|Our|It|In|For|If|As|To|An?)\b[ ,]"
)
MIXED_CASE_WORD_PATTERN = re.compile(r"[a-z]{1,3}[A-Z]")
ENUMERATOR_PATTERN = re.compile(r"\(?(?:\d{1,3}(?:\.\d+)*|[a-z]|[ivxIVX]+)\)?|(?:Table|Figure) \d+")
# Where to cut an overlong sentence, best first.
CLAUSE_SEPARATORS = ("; ", ": ", ", ", " ")


def is_boundary(text: str, sentence_start: int, match: re.Match[str]) -> bool:
    next_start = match.end() + 1
    next_character = text[next_start : next_start + 1]
    if next_character in ",;:.)]" or (
        next_character.islower() and not MIXED_CASE_WORD_PATTERN.match(text, next_start)
    ):
        return False
    if match[0][0] != "." or match[0][-1] == ")":
        return True
    word = text[text.rfind(" ", 0, match.start()) + 1 : match.start()].lstrip("([")
    if ABBREVIATION_PATTERN.fullmatch(word.lower()) or INITIALS_PATTERN.fullmatch(word):
        return SENTENCE_OPENER_PATTERN.match(text, next_start) is not None and "." not in word
    if word.lower() in NUMBER_ABBREVIATIONS and next_character.isdigit():
        return False
    return not ENUMERATOR_PATTERN.fullmatch(text, sentence_start, match.start())


def find_cut(text: str, start: int, end: int) -> int:
    """Returns the end of the first part of an overlong span."""
    lowest = start + MIN_PART_LENGTH
    highest = min(start + MAX_SENTENCE_LENGTH, end - MIN_PART_LENGTH)
    for separator in CLAUSE_SEPARATORS:
        if (index := text.rfind(separator, lowest, highest)) >= 0:
            return index + len(separator) - 1
    return highest - (text[highest - 1] == " ")


def limit_spans(text: str, spans: list[Span]) -> list[Span]:
    """Cuts spans at clauses until none exceeds `MAX_SENTENCE_LENGTH`."""
    limited = []
    for start, end in spans:
        while end - start > MAX_SENTENCE_LENGTH:
            cut = find_cut(text, start, end)
            limited.append((start, cut))
            start = cut + (text[cut] == " ")
        limited.append((start, end))
    return limited


def split_sentences(text: str) -> list[Span]:
    """Covers `text`, whose words are separated by single spaces, except for those spaces."""
    spans, start = [], 0
    for match in BOUNDARY_PATTERN.finditer(text):
        if is_boundary(text, start, match):
            spans.append((start, match.end()))
            start = match.end() + 1
    if start < len(text):
        spans.append((start, len(text)))
    return limit_spans(text, spans)
