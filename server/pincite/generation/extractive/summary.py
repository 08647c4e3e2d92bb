"""Summarizes papers, or one aspect of them, with one card for each paper and aspect."""

from collections.abc import Sequence

from pincite.generation.engine import Text
from pincite.generation.extractive.comparison import PaperSelection
from pincite.generation.extractive.formatting import Block, format_card, format_cards, format_labels
from pincite.generation.extractive.repetition import remove_quoted
from pincite.retrieval.aspects import Aspect
from pincite.retrieval.intents import Intent, IntentKind
from pincite.retrieval.retriever import Retriever
from pincite.retrieval.types import Passage, Source

# With more papers than this, a summary gives only the result of each.
MAX_FULL_SUMMARIES = 3
MAX_ASPECT_QUOTES = 3
# A summary that finds fewer aspects than this quotes the opening of the paper instead.
MIN_SUMMARY_ASPECTS = 2
ASPECT_CANDIDATE_COUNT = 12


async def compose_summary(
    intent: Intent, selection: PaperSelection, retriever: Retriever, quoted_text: str
) -> list[Block]:
    """Returns cards for `intent.aspects`, without the sentences that are in `quoted_text`."""
    aspects = intent.aspects
    if intent.kind == IntentKind.SUMMARY and len(selection.sources) > MAX_FULL_SUMMARIES:
        aspects = (Aspect.RESULTS,)
    quote_count = max(1, MAX_ASPECT_QUOTES // max(1, len(aspects) * len(selection.sources)))
    blocks: list[Block] = []
    sources_by_missing_aspects: dict[str, list[Source]] = {}
    for source in selection.sources:
        found = await find_aspect_passages(source, aspects, quote_count, retriever, quoted_text)
        if intent.kind == IntentKind.SUMMARY and len(found) < min(
            len(aspects), MIN_SUMMARY_ASPECTS
        ):
            opening = await retriever.read_opening(source)
            blocks += format_cards(remove_quoted(opening, quoted_text))
            continue
        for aspect in aspects:
            if aspect in found:
                is_sample = aspect == Aspect.SAMPLE
                blocks += format_card(source, aspect.capitalize(), found[aspect], is_sample)
        if missing_aspects := " or ".join(aspect for aspect in aspects if aspect not in found):
            sources_by_missing_aspects.setdefault(missing_aspects, []).append(source)
    if not blocks:
        return []
    notes = [
        f"No statement of the {names} was found in {format_labels(sources, len(sources))}."
        for names, sources in sources_by_missing_aspects.items()
    ]
    return blocks + [[Text(note)] for note in (*notes, selection.omission_note) if note]


async def find_aspect_passages(
    source: Source,
    aspects: Sequence[Aspect],
    quote_count: int,
    retriever: Retriever,
    quoted_text: str = "",
) -> dict[Aspect, list[Passage]]:
    """Returns up to `quote_count` sentences for each aspect that has any, none of them twice."""
    found: dict[Aspect, list[Passage]] = {}
    for aspect in aspects:
        for passage in await retriever.search_aspect(source, aspect, ASPECT_CANDIDATE_COUNT):
            if len(found.get(aspect, ())) < quote_count and remove_quoted([passage], quoted_text):
                found.setdefault(aspect, []).append(passage)
                quoted_text += f" {passage.text}"
    return found
