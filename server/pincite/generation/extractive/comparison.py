"""Selects the papers of a request that covers several, and compares them in a table."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from pincite.generation.engine import Text
from pincite.generation.extractive.formatting import Block, format_labels, format_quotation
from pincite.generation.extractive.task import Task
from pincite.generation.markdown import escape_markdown
from pincite.retrieval.aspects import Aspect
from pincite.retrieval.query import extract_topic_terms
from pincite.retrieval.retriever import Retriever
from pincite.retrieval.terms import STOP_WORDS
from pincite.retrieval.types import Passage, Source

MAX_COMPARED_PAPERS = 8
MAX_NAMED_OMISSIONS = 10
MAX_TOPIC_COLUMNS = 3
MAX_COLUMN_TITLE_LENGTH = 60
NOT_REPORTED = "Not reported"
DEFAULT_ASPECTS = (Aspect.METHOD, Aspect.SAMPLE, Aspect.RESULTS)
TOPIC_SEPARATOR = re.compile(r"[,;?.](?: |$)|\band\b")


@dataclass(frozen=True, slots=True)
class PaperSelection:
    sources: list[Source]
    # A Markdown sentence that names the papers above MAX_COMPARED_PAPERS, or an empty string.
    omission_note: str


async def select_papers(task: Task, retriever: Retriever) -> PaperSelection:
    """Returns the named papers, or else those on the topic, or else the whole scope."""
    listed_count = MAX_COMPARED_PAPERS + MAX_NAMED_OMISSIONS
    scope_count = await retriever.count_sources()
    sources = list(task.sources)
    if not sources and task.intent.topic_terms and scope_count > MAX_COMPARED_PAPERS:
        sources = await retriever.search_sources(task.intent.topic, listed_count)
    total_count = len(sources) or scope_count
    sources = sources or await retriever.list_sources(listed_count)
    if total_count <= MAX_COMPARED_PAPERS:
        return PaperSelection(sources, "")
    omitted = sources[MAX_COMPARED_PAPERS:listed_count]
    labels = format_labels(omitted, total_count - MAX_COMPARED_PAPERS)
    note = f"One answer covers up to {MAX_COMPARED_PAPERS} papers. Left out: {labels}."
    return PaperSelection(sources[:MAX_COMPARED_PAPERS], note)


async def compose_comparison(
    task: Task, selection: PaperSelection, retriever: Retriever
) -> list[Block]:
    """Returns a table with one row for each paper, or nothing if no cell has evidence."""
    topics = _split_topics(task.intent.topic)
    aspects = task.intent.aspects or (() if topics else DEFAULT_ASPECTS)
    titles = [*map(_format_column_title, topics), *(aspect.capitalize() for aspect in aspects)]
    mentions = [await retriever.find_mentions(topic, selection.sources) for topic in topics]
    rows = [
        await _add_aspect_cells(
            [found.get(source) for found in mentions], source, aspects, retriever
        )
        for source in selection.sources
    ]
    if not any(cell for row in rows for cell in row):
        return []
    table: Block = [Text(f"| Paper | {' | '.join(titles)} |\n|{' --- |' * (len(titles) + 1)}")]
    pairs = zip(selection.sources, rows, strict=True)
    for source, cells in sorted(pairs, key=lambda pair: not any(pair[1])):
        table.append(Text(f"\n| {escape_markdown(source.label)} |"))
        for cell in cells:
            content: Block = format_quotation(cell) if cell else [Text(NOT_REPORTED)]
            table += [Text(" "), *content, Text(" |")]
    return [table, [Text(selection.omission_note)]] if selection.omission_note else [table]


async def _add_aspect_cells(
    cells: list[Passage | None], source: Source, aspects: Sequence[Aspect], retriever: Retriever
) -> list[Passage | None]:
    """Extends `cells` with one for each of `aspects`, preferring a sentence that is not in use."""
    for aspect in aspects:
        passages = await retriever.search_aspect(source, aspect, len(cells) + 1)
        used_ids = {cell.sentence_ids for cell in cells if cell}
        unused = [passage for passage in passages if passage.sentence_ids not in used_ids]
        cells.append(next(iter(unused or passages), None))
    return cells


def _split_topics(text: str) -> list[str]:
    topics = [topic for topic in TOPIC_SEPARATOR.split(text) if extract_topic_terms(topic)]
    return topics[:MAX_TOPIC_COLUMNS]


def _format_column_title(topic: str) -> str:
    words = topic.split()
    indexes = [index for index, word in enumerate(words) if word.lower() not in STOP_WORDS]
    title = " ".join(words[indexes[0] : indexes[-1] + 1])[:MAX_COLUMN_TITLE_LENGTH]
    return escape_markdown(title[0].upper() + title[1:])
