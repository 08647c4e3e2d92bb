import re

MAX_GENERATED_TITLE_LENGTH = 60

QUOTED_LINE = re.compile(r"^[ \t]*>.*$", re.MULTILINE)
LEADING_COURTESY = re.compile(
    r"^(?:(?:hi|hello|please|(?:can|could|would) you|tell me(?: about)?)[,!]? )+", re.IGNORECASE
)
FIRST_SENTENCE = re.compile(r".{20,}?(?:\?|[.!](?= [A-Z]))")


def remove_quoted_lines(question: str) -> str:
    return QUOTED_LINE.sub("", question)


def create_title(question: str) -> str:
    """Returns the question's first sentence, without a quoted selection, cut at a word."""
    text = " ".join(remove_quoted_lines(question).split() or question.lstrip("> ").split())
    text = LEADING_COURTESY.sub("", text)
    if first_sentence := FIRST_SENTENCE.match(text):
        text = first_sentence.group()
    first_word = text.partition(" ")[0]
    # A name such as "mRNA" keeps its case.
    if first_word.isascii() and first_word.islower():
        text = text[0].upper() + text[1:]
    if len(text) <= MAX_GENERATED_TITLE_LENGTH:
        return text.rstrip(".")
    return text[:MAX_GENERATED_TITLE_LENGTH].rsplit(" ", 1)[0].rstrip(",;:") + "…"
