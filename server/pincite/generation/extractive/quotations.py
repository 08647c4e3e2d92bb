"""Answers a request on a topic: a fact, "which papers", a selection, or a passage for a draft."""

from collections.abc import Sequence

from pincite.generation.engine import Text
from pincite.generation.extractive.comparison import MAX_COMPARED_PAPERS
from pincite.generation.extractive.formatting import (
    CLOSEST_PASSAGES_HEADING,
    Block,
    format_card,
    format_cards,
    format_prose,
)
from pincite.generation.extractive.repetition import remove_quoted
from pincite.generation.extractive.summary import find_aspect_passages
from pincite.generation.extractive.task import Task
from pincite.retrieval.aspects import Aspect
from pincite.retrieval.intents import compile_words, remove_filler
from pincite.retrieval.query import extract_topic_terms
from pincite.retrieval.retriever import Retriever
from pincite.retrieval.types import Passage, Source

MAX_QUOTES = 3
MAX_PROSE_SOURCES = 3
CANDIDATE_COUNT = 15
# Below this summed confidence, the quotes are headed "Closest passages".
MIN_ANSWER_CONFIDENCE = 0.5
# A quote that is this much less likely than the best one only pads the answer.
MIN_RELATIVE_CONFIDENCE = 0.01
QUANTITY_QUESTION = compile_words(r"how (?:many|much|long|large|big|old)|percent\w*|proportion")
EXPLANATION_REQUEST = compile_words(r"means?|meaning|meant|passage|quote|sentence|selection|text")


async def compose_fact(task: Task, retriever: Retriever, quoted_text: str) -> list[Block]:
    passages = remove_quoted(await _search_passages(task, retriever), quoted_text)[:MAX_QUOTES]
    if not passages:
        return []
    min_confidence = passages[0].confidence * MIN_RELATIVE_CONFIDENCE
    passages = [passage for passage in passages if passage.confidence >= min_confidence]
    cards = format_cards(passages, QUANTITY_QUESTION.search(task.intent.topic) is not None)
    is_weak = sum(passage.confidence for passage in passages) < MIN_ANSWER_CONFIDENCE
    return [[Text(CLOSEST_PASSAGES_HEADING)], *cards] if is_weak else cards


async def compose_paper_list(task: Task, retriever: Retriever, quoted_text: str) -> list[Block]:
    """Returns one card for each paper that treats the topic, captioned with its title."""
    topic = task.intent.topic if task.intent.topic_terms else task.context
    mentions = await retriever.find_mentions(topic, task.sources)
    passages = remove_quoted(mentions.values(), quoted_text)
    blocks = [
        block
        for passage in passages[:MAX_COMPARED_PAPERS]
        for block in format_card(passage.source, _get_title_caption(passage.source), [passage])
    ]
    if len(passages) > MAX_COMPARED_PAPERS:
        blocks.append([Text(f"More papers match. These are the best {MAX_COMPARED_PAPERS}.")])
    return blocks


async def compose_selection(task: Task, retriever: Retriever) -> list[Block]:
    """Answers a question on the selection, or else quotes its context and related passages."""
    selection = task.intent.selection
    question = remove_filler(EXPLANATION_REQUEST.sub(" ", task.intent.topic))
    if extract_topic_terms(question):
        passages = await retriever.search_passages(question, CANDIDATE_COUNT, context=selection)
        if passages:
            return format_cards(passages[:MAX_QUOTES])
    passages = await retriever.search_passages(selection, CANDIDATE_COUNT)
    if not passages:
        return []
    in_context = retriever.widen_passage(passages[0])
    blocks: list[Block] = [[Text("The passage in its context:")], *format_cards([in_context])]
    others = [
        item for item in passages if set(item.sentence_ids).isdisjoint(in_context.sentence_ids)
    ]
    if related := remove_quoted(others, selection)[: MAX_QUOTES - 1]:
        blocks += [[Text("Other passages on the same point:")], *format_cards(related)]
    return blocks


async def compose_prose(task: Task, retriever: Retriever) -> list[Block]:
    """Returns a paragraph for a draft, which draws on several papers where it can."""
    if task.intent.topic_terms:
        mentions = await retriever.find_mentions(task.intent.topic, task.sources)
        passages = list(mentions.values())[:MAX_PROSE_SOURCES]
        if len(passages) < 2:
            passages = remove_quoted([*passages, *await _search_passages(task, retriever)], "")[:2]
    else:
        sources = task.sources or await retriever.list_sources(MAX_PROSE_SOURCES)
        aspects = task.intent.aspects or (Aspect.AIM, Aspect.RESULTS)
        passages = await _list_aspect_passages(sources[:MAX_PROSE_SOURCES], aspects, retriever)
    return [format_prose(passages)] if passages else []


async def _search_passages(task: Task, retriever: Retriever) -> list[Passage]:
    topic, context = task.intent.topic, task.context
    passages = await retriever.search_passages(
        topic, CANDIDATE_COUNT, sources=task.sources or None, context=context
    )
    if not passages and task.sources and task.are_sources_inferred:
        passages = await retriever.search_passages(topic, CANDIDATE_COUNT, context=context)
    return [passage for passage in passages if passage.text not in passage.source.title] or passages


async def _list_aspect_passages(
    sources: Sequence[Source], aspects: Sequence[Aspect], retriever: Retriever
) -> list[Passage]:
    found = [await find_aspect_passages(source, aspects, 1, retriever) for source in sources]
    return [passage for by_aspect in found for group in by_aspect.values() for passage in group]


def _get_title_caption(source: Source) -> str | None:
    return None if source.title.startswith(source.label.removesuffix("…")) else source.title
