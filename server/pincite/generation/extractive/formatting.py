"""Writes passages as attributed quotations in Markdown."""

import re
from collections.abc import Iterable, Sequence
from itertools import cycle

from pincite.generation.engine import Reference, Text
from pincite.generation.markdown import escape_markdown
from pincite.retrieval.types import Passage, Source

# One block of Markdown: a heading, a quotation, a paragraph or a table.
Block = list[Text | Reference]

CLOSEST_PASSAGES_HEADING = "### Closest passages"
MAX_SECTION_LENGTH = 60
MAX_EMPHASIZED_QUANTITIES = 3
# "21%", "60-minute", "84 students" or "96 healthy adults", but no year.
QUANTITY = re.compile(
    r"(?<![^ ])(?!(?:19|20)\d\d )\d(?:[\d,.]*\d)?"
    r"(?:%|-[a-z]+|(?: (?!and|to|of|in|was)[a-z]+)?? (?:[a-z]{3,}s|people|children|women|men))"
    r"(?=[ ,.;]|$)"
)
SENTENCE_END = re.compile(r"[.?!。？！:][\"”’)\]]*(?: ?[\[(]?[\d,– -]+[\])]?)?$")
LABEL_YEAR = re.compile(r" (\d{4})$")
ATTRIBUTIONS = ("According to {}, ", "In the words of {}, ", "As stated in {}, ")
REPEATED_ATTRIBUTION = "The same source adds: "


def format_quotation(passage: Passage, is_quantity_emphasized: bool = False) -> Block:
    """Returns the quoted text and its reference. An ellipsis marks a sentence that was cut."""
    text = escape_markdown(passage.text)
    if is_quantity_emphasized:
        text = _emphasize_quantities(text)
    first_word = passage.text.split()[0]
    opening = "…" if first_word.isalpha() and first_word.islower() else ""
    closing = "" if SENTENCE_END.search(passage.text) else "…"
    return [Text(f"“{opening}{text}{closing}” "), Reference(passage.sentence_ids)]


def format_card(
    source: Source,
    caption: str | None,
    passages: Iterable[Passage],
    is_quantity_emphasized: bool = False,
) -> list[Block]:
    """Returns a heading and its block quotes, which the app draws as one card."""
    if caption and len(caption) > MAX_SECTION_LENGTH:
        caption = caption[:MAX_SECTION_LENGTH].rsplit(" ", 1)[0] + "…"
    heading = f"{source.label} · {caption}" if caption else source.label
    quotations: list[Block] = [
        [Text("> "), *format_quotation(passage, is_quantity_emphasized)] for passage in passages
    ]
    return [[Text(f"#### {escape_markdown(heading)}")], *quotations]


def format_cards(passages: Iterable[Passage], is_quantity_emphasized: bool = False) -> list[Block]:
    """Returns one card for each section, in the order of its best passage."""
    groups: dict[tuple[Source, str | None], list[Passage]] = {}
    for passage in passages:
        groups.setdefault((passage.source, passage.section), []).append(passage)
    return [
        block
        for (source, section), group in groups.items()
        for block in format_card(source, section, group, is_quantity_emphasized)
    ]


def format_prose(passages: Iterable[Passage]) -> Block:
    """Returns one paragraph for a draft, with the quotations of each source together."""
    groups: dict[Source, list[Passage]] = {}
    for passage in passages:
        groups.setdefault(passage.source, []).append(passage)
    block: Block = []
    for attribution, (source, group) in zip(cycle(ATTRIBUTIONS), groups.items()):
        name = escape_markdown(LABEL_YEAR.sub(r" (\1)", source.label))
        for index, passage in enumerate(group):
            lead_in = REPEATED_ATTRIBUTION if index else attribution.format(name)
            block += [Text(f" {lead_in}" if block else lead_in), *format_quotation(passage)]
    return block


def format_labels(sources: Sequence[Source], total_count: int) -> str:
    """Returns "A, B and C", ending in "and 4 more" if `total_count` exceeds `sources`."""
    labels = [escape_markdown(source.label) for source in sources]
    if total_count > len(sources):
        labels.append(f"{total_count - len(sources):,} more")
    return " and ".join(filter(None, (", ".join(labels[:-1]), labels[-1])))


def _emphasize_quantities(text: str) -> str:
    """Sets the quantities in bold, unless there are so many that none would stand out."""
    emphasized_text, count = QUANTITY.subn(r"**\g<0>**", text)
    return emphasized_text if count <= MAX_EMPHASIZED_QUANTITIES else text
