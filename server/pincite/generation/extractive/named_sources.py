"""Finds the papers that a question names by first author or by title."""

import re

from pincite.retrieval.retriever import Retriever
from pincite.retrieval.types import Source

# A shorter title, such as "Sleep spindles", names its paper only inside quotation marks.
MIN_UNQUOTED_TITLE_WORDS = 4
MAX_NAME_COUNT = 20
NAME = r"[^\W\d_][\w-]+"
# Either any word before a year or "et al.", or a capitalized word that is not half of a term.
AUTHOR_MENTION = re.compile(
    rf"\b(?P<name>{NAME})(?P<suffix>(?: et al\b\.?| and colleagues)?(?:['’]s)?"
    r"(?:,? \(?(?P<year>(?:19|20)\d\d)\b\)?)?)"
)
NAME_INTRODUCER = re.compile(
    r"(?:\b(?:did|does|do|by|in|of|about|and|with|to|from|vs\.?|versus|the|compare|contrast"
    r"|summari[sz]e)|,) $",
    re.IGNORECASE,
)


async def extract_named_sources(question: str, retriever: Retriever) -> tuple[list[Source], str]:
    """Returns the sources that `question` names, and `question` without their names."""
    names = [match["name"] for match in AUTHOR_MENTION.finditer(question) if _is_name(match)]
    candidates = await retriever.find_named_sources(names[:MAX_NAME_COUNT], question)
    sources = []
    for source in candidates:
        question, title_count = _compile_title(source.title).subn(" ", question)
        if title_count:
            sources.append(source)

    def remove_mention(match: re.Match[str]) -> str:
        authored = [source for source in candidates if _is_name(match) and _is_by(source, match)]
        sources.extend(authored)
        return " " if authored else match.group()

    question = AUTHOR_MENTION.sub(remove_mention, question)
    return list(dict.fromkeys(sources)), question


def _compile_title(title: str) -> re.Pattern[str]:
    is_short = len(title.split()) < MIN_UNQUOTED_TITLE_WORDS
    quotation_mark = '[“”"]' if is_short else '[“”"]?'
    return re.compile(quotation_mark + re.escape(title) + quotation_mark, re.IGNORECASE)


def _is_name(match: re.Match[str]) -> bool:
    if match["suffix"]:
        return True
    following_text = match.string[match.end() :].lstrip()
    is_introduced = NAME_INTRODUCER.search(match.string[: match.start()][-12:]) is not None
    return match["name"].istitle() and is_introduced and not following_text[:1].isupper()


def _is_by(source: Source, match: re.Match[str]) -> bool:
    label_words = source.label.lower().split()
    has_year = match["year"] is None or match["year"] in label_words
    is_author_label = not source.title.startswith(source.label.removesuffix("…"))
    return is_author_label and has_year and match["name"].lower() in label_words
