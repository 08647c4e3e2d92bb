"""The engine that has a language model write from numbered sentences."""

from collections.abc import AsyncGenerator, Sequence
from contextlib import aclosing

from pincite.generation.engine import NO_SOURCE_TEXT, AnswerPart, AnswerRequest, Progress, Text
from pincite.generation.extractive.comparison import select_papers
from pincite.generation.extractive.task import Task, resolve_task
from pincite.generation.model.calls import MeteredModel
from pincite.generation.model.planning import SearchPlan, plan_search
from pincite.generation.model.prose import write_prose
from pincite.generation.model.table import write_table
from pincite.integrations.chat_model import ChatModel, ChatModelError
from pincite.retrieval.intents import IntentKind
from pincite.retrieval.retriever import Retriever
from pincite.retrieval.types import Source

# With the instructions, the history, the plan and the longest answer, the first budget keeps a
# question within 5,000 tokens. The others are tried in turn after a context overflow.
EVIDENCE_TOKEN_BUDGETS = (3000, 1500, 600)


class ChatModelEngine:
    def __init__(self, chat_model: ChatModel) -> None:
        self._chat_model = chat_model

    async def generate_answer(
        self, request: AnswerRequest, retriever: Retriever
    ) -> AsyncGenerator[AnswerPart]:
        yield Progress("searching")
        model = MeteredModel(self._chat_model)
        plan = await plan_search(model, request)
        if request.resume_text:
            # The first run was charged for the plan.
            model = MeteredModel(self._chat_model)

        task = await resolve_task(request, retriever)
        is_comparison = task.intent.kind == IntentKind.COMPARISON and request.purpose == "question"
        selection = await select_papers(task, retriever) if is_comparison else None
        if selection and len(selection.sources) > 1:
            answer = write_table(model, request, retriever, plan, selection)
        else:
            answer = _write_within_context(model, request, retriever, plan, _limit_sources(task))
        async with aclosing(answer) as parts:
            async for part in parts:
                yield part


def _limit_sources(task: Task) -> tuple[Source, ...]:
    """Returns the papers to read. A pronoun limits them only for a summary or one of its parts."""
    return () if task.are_sources_inferred and not task.intent.aspects else task.sources


async def _write_within_context(
    model: MeteredModel,
    request: AnswerRequest,
    retriever: Retriever,
    plan: SearchPlan,
    sources: Sequence[Source],
) -> AsyncGenerator[AnswerPart]:
    for token_budget in EVIDENCE_TOKEN_BUDGETS:
        passages = await retriever.build_context(plan.queries, token_budget, sources)
        if not passages:
            yield model.get_usage()
            if not request.resume_text:
                yield Text(NO_SOURCE_TEXT)
            return
        yield Progress("writing", len(passages))
        has_written = False
        try:
            async with aclosing(write_prose(model, request, passages)) as parts:
                async for part in parts:
                    has_written = True
                    yield part
            return
        except ChatModelError as error:
            is_last_try = has_written or token_budget == EVIDENCE_TOKEN_BUDGETS[-1]
            if error.code != "context_overflow" or is_last_try:
                raise
