"""Parses a question into the parts that ranking compares with a sentence."""

from dataclasses import dataclass

from pincite.retrieval.terms import extract_terms
from pincite.retrieval.vocabulary import REQUEST_TERMS, find_related_terms

MAX_QUERY_TERMS = 32
MAX_QUERY_LENGTH = 1000
CONTEXT_TERM_WEIGHT = 0.35


@dataclass(frozen=True, slots=True)
class Query:
    text: str
    # Distinct, in the order of the question.
    terms: tuple[str, ...]
    # The following have one item for each of `terms`.
    weights: tuple[float, ...]
    related_terms: tuple[frozenset[str], ...]


def parse_query(text: str, context: str = "") -> Query:
    """Parses `text`. The terms of `context`, such as an earlier question, count for less."""
    text = " ".join(text.split())[:MAX_QUERY_LENGTH]
    weights = dict.fromkeys(extract_topic_terms(text) or extract_terms(text), 1.0)
    for term in extract_topic_terms(context[:MAX_QUERY_LENGTH]):
        weights.setdefault(term, CONTEXT_TERM_WEIGHT)
    terms = tuple(weights)[:MAX_QUERY_TERMS]
    related_terms = tuple(find_related_terms(term) - set(terms) for term in terms)
    return Query(text, terms, tuple(weights[term] for term in terms), related_terms)


def extract_topic_terms(text: str) -> list[str]:
    return [term for term in dict.fromkeys(extract_terms(text)) if term not in REQUEST_TERMS]
