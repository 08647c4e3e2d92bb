"""Finds the sentences in which a paper states its aim, method, sample, results or limitations.

A question such as "What did they find?" shares no word with its answer, so these are scored by
their section and by the phrases that papers use for them. No labelled data fixes the weights.
"""

import re
from dataclasses import dataclass
from enum import StrEnum

from pincite.pdf.types import ChunkKind
from pincite.retrieval.corpus import LoadedSource
from pincite.retrieval.terms import extract_terms
from pincite.retrieval.types import PROSE_KINDS, Paragraph, SentenceRange


class Aspect(StrEnum):
    AIM = "aim"
    METHOD = "method"
    SAMPLE = "sample"
    RESULTS = "results"
    LIMITATIONS = "limitations"
    CONCLUSION = "conclusion"


@dataclass(frozen=True, slots=True)
class AspectPatterns:
    heading: re.Pattern[str]
    # Phrases that identify the aspect wherever they stand.
    statement: re.Pattern[str]
    # Phrases that count only together with other evidence.
    hint: re.Pattern[str]


def compile_patterns(heading: str, statement: str, hint: str) -> AspectPatterns:
    return AspectPatterns(
        *(re.compile(rf"\b(?:{pattern})", re.IGNORECASE) for pattern in (heading, statement, hint))
    )


WE = r"we (?:\w+ly |also |then |first |further |have )?"
PEOPLE = (
    r"(?:participants|patients|subjects|volunteers|students|undergraduates|adults|children|infants"
    r"|women|men|people|individuals|respondents|workers|mice|rats|animals|cases|samples)\b"
)
PATTERNS = {
    Aspect.AIM: compile_patterns(
        r"aims?\b|objectives?|purpose|introduction",
        rf"(?:{WE}|this (?:paper|study|work|article|review|survey|trial|report|thesis) )"
        r"(?:aim|ask|propos|present|introduc|investigat|examin|explor|review|describ|report|sought"
        r"|set out|stud|tests?\b|tested whether|address|summari)"
        r"|(?:aim|objective|purpose|goal)s? (?:of (?:this|the present|our)|(?:was|is) to)",
        r"in this (?:paper|study|work|article|review)|here,? we|whether|hypothes",
    ),
    Aspect.METHOD: compile_patterns(
        r"method|approach|procedure|design|protocol|materials|architecture|model\b|setup",
        rf"{WE}(?:use|conduct|perform|appl|employ|train|measur|analy|compar|randomi|assign|ran\b"
        r"|buil|develop|design|follow|pool|search)|our (?:method|approach|model|system) "
        r"|(?:was|were) (?:randomly |randomi|assigned|conducted|performed|measured|recorded)",
        r"using|based on|consists? of|randomi[sz]ed|crossover|cohort|trial|design",
    ),
    Aspect.SAMPLE: compile_patterns(
        r"participants|subjects|patients|sample|population|data|corpus|method",
        rf"(?<![.\d])\d[\d,]* (?:[a-z-]+ ){{0,2}}{PEOPLE}|n ?= ?\d"
        r"|(?:data ?set|corpus) (?:\w+ ){0,3}(?:of|contains|comprises|has) (?:\w+ )?\d",
        r"recruit|enrol|total of|took part|participated|were included|completed|randomi|aged",
    ),
    Aspect.RESULTS: compile_patterns(
        r"results?\b|findings",
        rf"{WE}(?:f(?:ou|i)nd|show|observ|demonstrat|achiev|identif)"
        r"|(?:results|experiments|findings|analysis) (?:\w+ ){0,4}(?:show|indicat|suggest|reveal"
        r"|demonstrat)|outperform|significantly",
        r"\d+(?:\.\d+)? ?%|p ?[<=]|(?:more|less|fewer|higher|lower|better) (?:\w+ ){0,6}than"
        r"|improv|increased|reduced|associated with|predicted",
    ),
    Aspect.LIMITATIONS: compile_patterns(
        r"limit|caveat|threats to|weakness",
        r"(?:a|one|another|main|major|first|second|several|some|its|important) limitation"
        r"|(?:study|work|analysis|approach|method|trial) (?:is|was) limited|caveat|with caution"
        r"|(?:may|might) not (?:hold|generali|apply|be (?:generali|representative))"
        r"|cannot (?:rule out|exclude)|small sample",
        rf"limitation|{WE}(?:did not|could not|do not|only|were unable)"
        r"|our (?:sample|study) (?:was|is)",
    ),
    Aspect.CONCLUSION: compile_patterns(
        r"conclu|interpretation",
        rf"{WE}conclude|in (?:conclusion|summary)|taken together"
        r"|(?:these|our) (?:results|findings|data) (?:suggest|indicate|support)",
        r"overall|suggest|should",
    ),
}
OTHER_WORK_HEADING = re.compile(r"(?:related|previous|prior) (?:work|stud|res)|acknowledg", re.I)
ABSTRACT_LABEL = re.compile(
    r"(?:Abstract:? )?([A-Z][A-Za-z ,]{2,40}:|[A-Z][A-Z ,]{2,40}(?= [A-Z]))"
)
ANNOUNCEMENT = re.compile(r"\blimitations\b", re.IGNORECASE)
CROSS_REFERENCE = re.compile(r"\b(?:table|fig(?:ure|\.)|section|appendix) \w|\[\d|et al\b", re.I)
DISCUSSION_HEADING = re.compile(r"discussion|conclu", re.IGNORECASE)

STATEMENT_WEIGHT = 2.0
HINT_WEIGHT = 1.0
HEADING_WEIGHT = 1.5
ABSTRACT_WEIGHT = 1.5
SECTION_START_WEIGHT = 0.75
TITLE_WEIGHT = 1.5
CROSS_REFERENCE_WEIGHT = -1.0
# A structured abstract's own label, as in "METHODS: We…".
LABEL_WEIGHT = 3.0
# No phrase or heading reaches it alone.
MIN_SCORE = 2.25
# "This study has several limitations." is quoted together with the sentence after it.
MAX_ANNOUNCEMENT_LENGTH = 70
MIN_SENTENCE_LENGTH = 30


def rank_aspect(source: LoadedSource, aspect: Aspect) -> list[SentenceRange]:
    """Returns the sentences of `source` that state `aspect`, best first."""
    title_terms = set(extract_terms(source.source.title))
    scored = [
        (score, paragraph, position)
        for paragraph in source.paragraphs
        if paragraph.kind in PROSE_KINDS
        and not OTHER_WORK_HEADING.search(" ".join(paragraph.headings))
        for position in range(len(paragraph.sentences))
        if (score := _score_sentence(paragraph, position, aspect, title_terms)) >= MIN_SCORE
    ]
    scored.sort(key=lambda item: -item[0])
    return [
        SentenceRange(
            paragraph, position, _find_end(paragraph, position), score / (score + MIN_SCORE)
        )
        for score, paragraph, position in scored
    ]


def _find_end(paragraph: Paragraph, position: int) -> int:
    text = paragraph.sentences[position].text
    is_announcement = len(text) <= MAX_ANNOUNCEMENT_LENGTH and ANNOUNCEMENT.search(text)
    return min(len(paragraph.sentences), position + (2 if is_announcement else 1))


def _score_sentence(
    paragraph: Paragraph, position: int, aspect: Aspect, title_terms: set[str]
) -> float:
    text, patterns = paragraph.sentences[position].text, PATTERNS[aspect]
    if len(text) < MIN_SENTENCE_LENGTH or text[0].islower():
        return 0.0
    headings = " ".join(paragraph.headings)
    has_statement = bool(patterns.statement.search(text))
    has_hint = bool(patterns.hint.search(text))
    has_heading = bool(patterns.heading.search(headings))
    is_abstract = paragraph.kind == ChunkKind.ABSTRACT
    if aspect == Aspect.LIMITATIONS and not has_heading:
        # Elsewhere, a limitation is usually that of earlier work.
        is_eligible = (has_statement or has_hint) and bool(DISCUSSION_HEADING.search(headings))
        return is_eligible * (MIN_SCORE + HINT_WEIGHT * (has_statement + has_hint - 1))
    label = ABSTRACT_LABEL.match(text)
    has_label = bool(label and patterns.heading.search(label[1]))
    if not (has_statement or (aspect != Aspect.SAMPLE and (has_hint or has_heading or has_label))):
        return 0.0
    title_share = len(title_terms.intersection(extract_terms(text))) / max(1, len(title_terms))
    return (
        STATEMENT_WEIGHT * has_statement
        + HINT_WEIGHT * has_hint
        + LABEL_WEIGHT * has_label
        + (ABSTRACT_WEIGHT if is_abstract else HEADING_WEIGHT * has_heading)
        + SECTION_START_WEIGHT * (has_heading and paragraph.is_section_start) / (1 + position / 4)
        + TITLE_WEIGHT * title_share
        + CROSS_REFERENCE_WEIGHT * bool(CROSS_REFERENCE.search(text))
    )
