"""The AnswerEngine that needs no model."""

import re
from collections.abc import AsyncGenerator
from dataclasses import replace

from pincite.generation.engine import (
    NO_SOURCE_TEXT,
    AnswerPart,
    AnswerRequest,
    Progress,
    Reference,
    Text,
)
from pincite.generation.extractive.comparison import compose_comparison, select_papers
from pincite.generation.extractive.formatting import CLOSEST_PASSAGES_HEADING, Block
from pincite.generation.extractive.quotations import (
    compose_fact,
    compose_paper_list,
    compose_prose,
    compose_selection,
)
from pincite.generation.extractive.repetition import join_blocks
from pincite.generation.extractive.summary import compose_summary
from pincite.generation.extractive.task import Task, resolve_task
from pincite.retrieval.intents import Intent, IntentKind
from pincite.retrieval.retriever import Retriever

WORD_WITH_SPACING = re.compile(r"\s*\S+\s*|\s+")


class ExtractiveEngine:
    """Composes an answer from quotations. The same request and scope give the same answer."""

    async def generate_answer(
        self, request: AnswerRequest, retriever: Retriever
    ) -> AsyncGenerator[AnswerPart]:
        yield Progress("searching")
        blocks = await _compose_answer(request, retriever)
        quote_count = sum(isinstance(part, Reference) for block in blocks for part in block)
        yield Progress("writing", quote_count)
        for part in join_blocks(blocks or [[Text(NO_SOURCE_TEXT)]], request.resume_text):
            if isinstance(part, Text):
                for word in WORD_WITH_SPACING.findall(part.markdown):
                    yield Text(word)
            else:
                yield part


async def _compose_answer(request: AnswerRequest, retriever: Retriever) -> list[Block]:
    task = await resolve_task(request, retriever)
    if request.purpose == "passage":
        return await compose_prose(task, retriever)
    if task.intent.kind == IntentKind.SELECTION:
        return await compose_selection(task, retriever)
    quoted_text = " ".join(turn.answer for turn in request.history) if task.is_continuation else ""
    if task.intent.kind == IntentKind.FACT:
        return await compose_fact(task, retriever, quoted_text)
    if blocks := await _compose_overview(task, retriever, quoted_text):
        return blocks
    # No paper states what was asked in the expected form, so the question's words are searched.
    topic = task.intent.topic if task.intent.topic_terms else request.question
    fact_task = replace(task, intent=Intent(IntentKind.FACT, topic))
    blocks = await compose_fact(fact_task, retriever, quoted_text)
    heading: Block = [Text(CLOSEST_PASSAGES_HEADING)]
    is_weak = task.intent.kind != IntentKind.SUMMARY
    return [heading, *blocks] if is_weak and blocks and blocks[0] != heading else blocks


async def _compose_overview(task: Task, retriever: Retriever, quoted_text: str) -> list[Block]:
    """Answers the kinds of request that go through the scope paper by paper."""
    intent = task.intent
    has_several_papers = await retriever.count_sources() > 1
    if intent.kind == IntentKind.COMPARISON:
        if task.are_sources_inferred and len(task.sources) < 2:
            task = replace(task, sources=())
        if has_several_papers:
            return await compose_comparison(task, await select_papers(task, retriever), retriever)
        return []
    if intent.kind == IntentKind.WHICH_PAPERS or intent.topic_terms:
        if has_several_papers and len(task.sources) != 1:
            return await compose_paper_list(task, retriever, quoted_text)
        return []
    selection = await select_papers(task, retriever)
    return await compose_summary(intent, selection, retriever, quoted_text)
