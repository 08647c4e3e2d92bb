"""English research vocabulary that connects a question's words with a paper's."""

from pincite.retrieval.terms import extract_terms

# Words that ask for something without naming a topic.
REQUEST_TERMS = frozenset(
    extract_terms(
        "according article author describe explain exactly example give kind list mention name "
        "paper please say show sort study tell write"
    )
)

# A question with one term of a group is often answered with another.
RELATED_TERM_GROUPS = tuple(
    frozenset(extract_terms(words))
    for words in (
        "dataset data corpus corpora benchmark collection database",
        "baseline compare comparison competitor benchmark against outperform",
        "metric measure evaluate score accuracy precision recall f1",
        "result performance outperform achieve improve improvement gain better best finding",
        "method approach technique algorithm model architecture framework system procedure",
        "annotate annotator label crowdsourcing worker rater judge expert",
        "size large big total contain consist comprise",
        "participant subject patient people volunteer cohort sample recruit enroll student adult",
        "collect source obtain gather crawl extract download",
        "experiment evaluate test setup experimental",
        "limitation weakness drawback shortcoming caveat",
        "aim goal objective purpose",
        "effect impact influence affect increase decrease reduce",
        "death die mortality fatal fatality",
        "treatment therapy drug therapeutic intervention",
        "symptom sign manifestation",
        "transmit transmission spread",
        "language english german french spanish chinese",
    )
)


def find_related_terms(term: str) -> frozenset[str]:
    groups = (group for group in RELATED_TERM_GROUPS if term in group)
    return frozenset[str]().union(*groups) - {term}
