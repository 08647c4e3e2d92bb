"""Finds the abbreviations that a paper defines, as in "slow-wave sleep (SWS)"."""

import re
from collections.abc import Iterable, Mapping, Sequence

from pincite.retrieval.terms import extract_terms

MAX_ABBREVIATION_COUNT = 200
MAX_LONG_FORM_LENGTH = 120
SHORT_FORM = re.compile(r"\(([A-Za-z][A-Za-z0-9-]{1,9})[),;]")
LONG_FORM_BOUNDARY = re.compile(r"[.,;:()\[\]]")

# The terms of each long form, keyed by the first term of its short form.
Abbreviations = Mapping[str, list[str]]


def find_abbreviations(texts: Iterable[str]) -> dict[str, list[str]]:
    abbreviations: dict[str, list[str]] = {}
    for text in texts:
        for match in SHORT_FORM.finditer(text):
            short_form = match.group(1)
            short_terms = extract_terms(short_form)
            if not short_terms or sum(map(str.isupper, short_form)) < 2:
                continue
            preceding_text = text[max(0, match.start() - MAX_LONG_FORM_LENGTH) : match.start()]
            long_form = _match_long_form(short_form, LONG_FORM_BOUNDARY.split(preceding_text)[-1])
            long_terms = [term for term in extract_terms(long_form) if term not in short_terms]
            if long_terms and len(abbreviations) < MAX_ABBREVIATION_COUNT:
                abbreviations.setdefault(short_terms[0], long_terms)
    return abbreviations


def expand_abbreviations(terms: Sequence[str], abbreviations: Abbreviations) -> Sequence[str]:
    """Returns `terms`, followed by the long forms' terms that are not among them."""
    long_terms = [
        long_term
        for term in terms
        if term in abbreviations
        for long_term in abbreviations[term]
        if long_term not in terms
    ]
    return (*terms, *long_terms) if long_terms else terms


def _match_long_form(short_form: str, clause: str) -> str:
    """Returns the shortest end of `clause` that spells `short_form` (Schwartz and Hearst)."""
    letters = [letter for letter in short_form.lower() if letter.isalpha()]
    text = " ".join(clause.lower().split()[-2 * len(letters) :])
    position = len(text)
    for letter in reversed(letters[1:]):
        position = text.rfind(letter, 0, position)
        if position < 0:
            return ""
    word_starts = [match.start() for match in re.finditer(rf"\b{letters[0]}", text[:position])]
    return text[word_starts[-1] :] if word_starts else ""
