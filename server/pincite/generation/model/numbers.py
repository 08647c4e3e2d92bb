"""Checks that the numbers of a claim occur in its evidence."""

import re
import unicodedata
from decimal import Decimal

_DIGITS = r"(?:\d{1,3}(?:,\d{3})+(?!\d)|\d+)(?:\.\d+)?|(?<!\d)\.\d+"
# A hyphen after a word or a number joins a name or a range, and is not a sign.
NUMBER = re.compile(rf"(?P<sign>(?<![\w)%])[-−–])?(?P<digits>{_DIGITS})")
# Digits that are part of a name: H1N1, COVID-19, x_1.
NAME_WITH_DIGITS = re.compile(r"(?<![^\W_])[A-Za-z]+[-_]?\d+(?:[A-Za-z]+\d*)*(?![.,]?\d)")
DECIMAL_MIDDLE_DOT = re.compile(r"(?<=\d)·(?=\d)")
SPACED_THOUSANDS = re.compile(r"(?<=\d) (?=\d{3}\b)")
SUPERSCRIPT_RUN = re.compile(r"[⁻⁰¹²³⁴-⁹]+")

UNIT_WORD_TEXT = """
zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
sixteen seventeen eighteen nineteen
"""
TEN_WORD_TEXT = "twenty thirty forty fifty sixty seventy eighty ninety"
UNIT_VALUES = {word: value for value, word in enumerate(UNIT_WORD_TEXT.split())}
TEN_VALUES = {word: 10 * value for value, word in enumerate(TEN_WORD_TEXT.split(), start=2)}
_UNITS, _TENS = "|".join(UNIT_VALUES), "|".join(TEN_VALUES)
NUMBER_WORD = re.compile(rf"\b(?:({_TENS})(?:[- ]({_UNITS}))?|({_UNITS}))\b")


def find_unsupported_numbers(claim: str, evidence: str) -> set[Decimal]:
    """Returns the numbers written in digits in `claim` that `evidence` does not contain.

    Values are compared, so 1,000 matches 1000 and 12 matches "twelve". "Fell by 3" is supported
    by −3, but −3 is not supported by 3.
    """
    claimed_numbers = _parse_numbers(NAME_WITH_DIGITS.sub(" ", _normalize_digits(claim)))
    evidence = _normalize_digits(evidence)
    known_numbers = (
        _parse_numbers(evidence)
        | _parse_numbers(SPACED_THOUSANDS.sub("", evidence))
        | _parse_number_words(evidence.lower())
    )
    return claimed_numbers - known_numbers - {abs(number) for number in known_numbers}


def _normalize_digits(text: str) -> str:
    # The space keeps 10⁶ from becoming 106.
    text = unicodedata.normalize("NFKC", SUPERSCRIPT_RUN.sub(r" \g<0>", text))
    return DECIMAL_MIDDLE_DOT.sub(".", text)


def _parse_numbers(text: str) -> set[Decimal]:
    return {
        Decimal(("-" if match["sign"] else "") + match["digits"].replace(",", ""))
        for match in NUMBER.finditer(text)
    }


def _parse_number_words(text: str) -> set[Decimal]:
    return {
        Decimal(TEN_VALUES.get(ten, 0) + UNIT_VALUES.get(unit_after_ten or unit, 0))
        for ten, unit_after_ten, unit in NUMBER_WORD.findall(text)
    }
