"""Recognizes the kind of request that an English question makes."""

import re
from dataclasses import dataclass
from enum import StrEnum

from pincite.retrieval.aspects import Aspect
from pincite.retrieval.query import extract_topic_terms


class IntentKind(StrEnum):
    SUMMARY = "summary"
    ASPECT = "aspect"
    FACT = "fact"
    WHICH_PAPERS = "which_papers"
    COMPARISON = "comparison"
    SELECTION = "selection"


@dataclass(frozen=True, slots=True)
class Intent:
    kind: IntentKind
    # What the question is about, without the words that only state its kind.
    topic: str
    aspects: tuple[Aspect, ...] = ()
    # The passage that a SELECTION question quotes.
    selection: str = ""

    @property
    def topic_terms(self) -> list[str]:
        return extract_topic_terms(self.topic)


def compile_words(pattern: str) -> re.Pattern[str]:
    return re.compile(rf"\b(?:{pattern})\b", re.IGNORECASE)


MAX_QUESTION_LENGTH = 4000
MIN_SELECTION_WORDS = 6
SUMMARY_ASPECTS = (Aspect.AIM, Aspect.METHOD, Aspect.RESULTS, Aspect.LIMITATIONS)

PAPERS = r"(?:papers|studies|articles|trials|sources|documents|publications|pdfs)"
PAPER = r"(?:paper|study|article|trial|source|document|publication|pdf)"
BLOCK_QUOTE = re.compile(r"^> ?(.*)$", re.MULTILINE)
QUOTED_SPAN = re.compile(r"“(.+)”|\"(.+)\"", re.DOTALL)
SELECTION_WORD = compile_words(r"passage|selection|quote|sentence|text")
SUMMARY = compile_words(
    r"summari[sz]e|(?:(?:me|write|give|want|need) an?|short|brief|quick) (?:summary|overview)"
    r"|^summary|^overview|sum (?:\w+ )?up"
    r"|tl;?dr|gist|(?:main|key) (?:points?|ideas?|takeaways?)|in a nutshell"
    rf"|(?:is|are|s) (?:it|this|that|they|(?:the|this|that|these|my) (?:{PAPER}|{PAPERS})) about"
    rf"|^(?:explain|describe|tell me about) (?:it|(?:the|this) {PAPER})"
)
WHICH_PAPERS = compile_words(
    rf"(?:which|what) (?:of (?:my|the|these) |other )?{PAPERS}|which (?:of them|{PAPER})"
    rf"|(?:^any|are there(?: any)?|do i have(?: any)?|do any(?: of (?:my|the|these))?) {PAPERS}"
    rf"|^(?:find|list|show)(?: me)?(?: all)?(?: my| the)? {PAPERS}"
)
COMPARISON_WORDS = (
    r"compar(?:e[sd]?|ison|ing)|contrast|differ(?:s|ent|ences?)?|(?:dis)?agree|similarit(?:y|ies)"
    r"|versus|vs|side by side"
)
COMPARISON_WORD = compile_words(COMPARISON_WORDS)
COMPARISON_COMMAND = re.compile(
    r"(?:^|[.?!] +)(?:please |now |can you |could you )*"
    r"(?:compare|contrast|tabulate|(?:make|create|give me|build) a (?:comparison|table))\b",
    re.IGNORECASE,
)
SEVERAL_PAPERS = compile_words(
    rf"(?:these|those|the|my|both|all|between|across) (?:two |three |four )?{PAPERS}"
    r"|(?:do|are) they (?:differ|compare|agree|different)\W*$|between them"
)
ASPECT_WORDS = {
    Aspect.AIM: compile_words(
        r"aims?|goals?|purposes?|objectives?|research questions?|motivation|contributions?"
    ),
    Aspect.METHOD: compile_words(
        r"methods?|methodolog(?:y|ies)|approach|procedures?|designs?|did (?:they|the authors) do"
        r"|conducted|carried out|done"
    ),
    Aspect.SAMPLE: compile_words(
        r"sample sizes?|samples?$|how (?:large|big) (?:is|was) the sample|(?:who )?took part"
        r"|(?:how many|who were the|number of) (?:people|participants|subjects)|participants$"
    ),
    Aspect.RESULTS: compile_words(r"results?|findings?|outcomes?|effects?$|(?<!^)find|found"),
    Aspect.LIMITATIONS: compile_words(
        r"limitations?|limits|weakness(?:es)?|caveats?|shortcomings?|drawbacks?"
    ),
    Aspect.CONCLUSION: compile_words(r"conclusions?|conclude[sd]?"),
}
FILLER = compile_words(
    rf"{PAPERS}|{PAPER}|library|collection|research|work|authors?|researchers|main|key|primary"
    r"|major|overall|brief(?:ly)?|short|use[sd]?|reported|reports?|discuss(?:es|ed)?|mentions?"
    r"|talks?|covers?|says?|know|please|table|tabulate|make|create|two|three|sentences?|words"
    r"|plain|simple|terms|one|points?|bullet|across|thanks|ok(?:ay)?|else|elaborate|details?"
)


def classify_question(question: str) -> Intent:
    selection, text = _split_selection(question[:MAX_QUESTION_LENGTH])
    text = " ".join(text.split()).strip(" ?.!")
    if selection:
        return Intent(IntentKind.SELECTION, text, selection=selection)
    aspects, remainder = split_aspects(SUMMARY.sub(" ", COMPARISON_WORD.sub(" ", text)))
    if COMPARISON_COMMAND.search(text) or (
        COMPARISON_WORD.search(text) and SEVERAL_PAPERS.search(text)
    ):
        return Intent(IntentKind.COMPARISON, remainder, aspects)
    if WHICH_PAPERS.search(text):
        return Intent(IntentKind.WHICH_PAPERS, remove_filler(WHICH_PAPERS.sub(" ", text)))
    if SUMMARY.search(text):
        kind = IntentKind.ASPECT if aspects else IntentKind.SUMMARY
        return Intent(kind, remainder, aspects or SUMMARY_ASPECTS)
    if aspects and not extract_topic_terms(remainder) and not COMPARISON_WORD.search(text):
        return Intent(IntentKind.ASPECT, "", aspects)
    return Intent(IntentKind.FACT, text)


def split_aspects(text: str) -> tuple[tuple[Aspect, ...], str]:
    """Returns the aspects that `text` names, and what else it says."""
    text = text.strip()
    aspects = tuple(aspect for aspect, pattern in ASPECT_WORDS.items() if pattern.search(text))
    for aspect in aspects:
        text = ASPECT_WORDS[aspect].sub(" ", text)
    return aspects, remove_filler(text)


def remove_filler(text: str) -> str:
    return " ".join(FILLER.sub(" ", text).split())


def _split_selection(question: str) -> tuple[str, str]:
    """Returns the passage that `question` quotes, which may be empty, and the rest of it."""
    if lines := BLOCK_QUOTE.findall(question):
        return " ".join(lines).strip("“” "), BLOCK_QUOTE.sub("", question)
    match = QUOTED_SPAN.search(question)
    if match is None:
        return "", question
    span, rest = match.group()[1:-1], QUOTED_SPAN.sub(" ", question)
    # A quoted title names a paper, and several quoted terms are not one passage.
    is_request = SUMMARY.search(rest) or COMPARISON_WORD.search(rest) or span.count('"') % 2
    is_passage = len(span.split()) >= MIN_SELECTION_WORDS and not re.search(r'^[^“]*”|" | "', span)
    is_selection = SELECTION_WORD.search(rest) or (is_passage and not is_request)
    return (span, rest) if is_selection else ("", question)
