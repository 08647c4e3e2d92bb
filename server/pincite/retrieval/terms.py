"""Reduces text to index terms: case-folded, unaccented, stemmed words without stop words."""

import re
import unicodedata
from functools import lru_cache

import Stemmer

MAX_TERM_LENGTH = 40
STEM_CACHE_SIZE = 100_000

CJK_RANGES = "\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af"
CJK_RUN = re.compile(f"[{CJK_RANGES}]+")
COMBINING_MARK = re.compile("[\u0300-\u036f]")
WORD = re.compile(r"[^\W_]+")

STOP_WORD_TEXT = """
a about above after again all also am an and any are as at be because been before being below
between both but by can could did do does doing done down during each few for from further had has
have having he her here hers him his how i if in into is it its itself just many may me might more
most much must my no nor not of off on once only or other our ours out over own s same shall she
should so some such t than that the their theirs them then there these they this those through to
too under until up us very was we were what when where whether which while who whom whose why will
with would you your
"""
STOP_WORDS = frozenset(STOP_WORD_TEXT.split())


def split_words(text: str) -> list[str]:
    """Returns the folded words of `text`. CJK text, which has no spaces, gives bigrams."""
    if not text.isascii():
        unaccented = COMBINING_MARK.sub("", unicodedata.normalize("NFKD", text))
        text = CJK_RUN.sub(_split_bigrams, unicodedata.normalize("NFC", unaccented))
    return WORD.findall(text.casefold())


def extract_terms(text: str) -> list[str]:
    return [stem_word(word) for word in split_words(text) if word not in STOP_WORDS]


@lru_cache(maxsize=STEM_CACHE_SIZE)
def stem_word(word: str) -> str:
    # A Stemmer must not be shared between threads, and one without a cache is cheap to create.
    return str(Stemmer.Stemmer("english", 0).stemWord(word[:MAX_TERM_LENGTH]))


def _split_bigrams(match: re.Match[str]) -> str:
    run = match.group()
    bigrams = (run[index : index + 2] for index in range(max(1, len(run) - 1)))
    return f" {' '.join(bigrams)} "
