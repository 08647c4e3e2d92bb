"""Parses a question into the parts that ranking compares with a sentence."""

from dataclasses import dataclass

from pincite.retrieval.terms import extract_terms, split_words
from pincite.retrieval.vocabulary import REQUEST_TERMS, find_related_terms

MAX_QUERY_TERMS = 32
MAX_QUERY_WORDS = 100


@dataclass(frozen=True, slots=True)
class Query:
    text: str
    words: tuple[str, ...]
    # Distinct, in the order of the question.
    terms: tuple[str, ...]
    # One set for each of `terms`.
    related_terms: tuple[frozenset[str], ...]


def parse_query(text: str) -> Query:
    all_terms = list(dict.fromkeys(extract_terms(text)))
    topic_terms = [term for term in all_terms if term not in REQUEST_TERMS]
    terms = tuple((topic_terms or all_terms)[:MAX_QUERY_TERMS])
    related_terms = tuple(find_related_terms(term) - set(terms) for term in terms)
    return Query(text, tuple(split_words(text)[:MAX_QUERY_WORDS]), terms, related_terms)
