"""English wording that shows what a question asks for, and that a sentence supplies it."""

import re
from typing import NamedTuple


class AnswerCue(NamedTuple):
    question: re.Pattern[str]
    sentence: re.Pattern[str]


def compile_cue(question: str, sentence: str) -> AnswerCue:
    return AnswerCue(re.compile(question, re.IGNORECASE), re.compile(sentence))


# A question about the work that the paper did, as opposed to one about its subject matter.
STUDY_QUESTION = re.compile(
    r"\b(?:they|their|authors?|paper|proposed?|data ?sets?|corpus|corpora|baselines?|models?"
    r"|experiments?|evaluat\w+|perform\w*|approach\w*|methods?|metrics?|tasks?|train\w*|annotat\w+"
    r"|architectures?|features?|results?|accuracy|used\W*$|(?:is|are|was|were) used)\b",
    re.IGNORECASE,
)
# The noun phrase that a question asks for: "evaluation metrics" in "Which evaluation metrics…".
QUESTION_FOCUS = re.compile(
    r"\b(?:what|which|how many|how much)(?: (?:is|are|was|were))?(?: (?:the|their|an?|some))?"
    r"(?: (?:kinds?|types?|sorts?) of)? ((?:(?!(?:is|are|was|were|do|does|did|of|in|for|to|can"
    r"|has|have|used|that|on)\b)[\w-]+\b ?){1,4})",
    re.IGNORECASE,
)
DEFINITION_QUESTION = re.compile(
    r"^(?:what (?:is|are)|define) (?:an? |the )?(?:\S+ ){0,2}(\S+?)\W*$", re.IGNORECASE
)
DEFINITION_SUFFIX = r"s?(?:\)| \(| (?:is|are|refers?) |, an? |:)"
ANAPHOR = re.compile(r"(?:This|These|It|They|However|Thus|Therefore|Also|Moreover|In addition)\b")
FIRST_PERSON = re.compile(r"\b(?:[Ww]e|[Oo]ur)\b")
PROPER_NAME = re.compile(r"(?<=[a-z,:] )[A-Z]\w+")
# A number that is neither a reference ("[12]") nor part of a name ("H5N1", "COVID-19").
NUMBER = re.compile(
    r"(?<![\[\w,-])\d[\d,.]*(?![\w\]])"
    r"|\b(?:two|three|four|five|six|seven|eight|nine|ten|twelve|half|hundred|thousand|million)\b"
)

ANSWER_CUES = {
    "number_answer": compile_cue(
        r"\bhow (?:many|much|long|large|big|often|old|fast|high|far)|\b(?:percent\w*|proportion"
        r"|size|number of|rate|score|ratio|ages?|duration|period|amount|fraction|prevalence"
        r"|length)\b",
        NUMBER.pattern,
    ),
    "date_answer": compile_cue(
        r"^when\b|\b(?:what|which) (?:year|date|month)",
        r"\b(?:19|20)\d\d\b(?![)-])|January|February|March|April|June|July|August|September"
        r"|October|November|December",
    ),
    "reason_answer": compile_cue(
        r"^why\b|\breason",
        r"(?i)\b(?:because|due to|since|as a result|therefore|thus|reason|owing|in order to)\b",
    ),
    "list_answer": compile_cue(
        r"^(?:what|which)\b.*\b(?:are|were)\b|^(?:what|which) (?:\w+ )?\w+[^s]s\b",
        r"(?:,[^,]{1,40}){2}\b(?:and|or)\b|:|\b(?:includ(?:ing|es?)|such as|namely|following)\b",
    ),
    "outcome_answer": compile_cue(
        r"\b(?:results?|perform\w*|better|best|improve\w*|outperform\w*|achieve\w*|accuracy|score)\b",
        r"outperform|better|best|improve|achiev|higher|highest",
    ),
    "cited_answer": compile_cue(
        r"\b(?:data(?:sets?)?|baselines?|corpus|corpora|models?|methods?|systems?|approaches"
        r"|architectures?|benchmarks?)\b",
        r"\[\d|et al|\(\w[^()]*(?:19|20)\d\d",
    ),
}

SECTION_HEADINGS = {
    "introduction_section": re.compile(r"^(?:introduction|background)", re.IGNORECASE),
    "related_work_section": re.compile(
        r"(?:related|previous|prior) (?:work|research|stud)|literature review", re.IGNORECASE
    ),
    "conclusion_section": re.compile(r"conclu|future|acknowledg", re.IGNORECASE),
}
