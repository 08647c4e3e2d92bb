"""The engine that has a language model write from numbered sentences."""

from collections.abc import AsyncGenerator
from contextlib import aclosing

from pincite.generation.engine import NO_SOURCE_TEXT, AnswerPart, AnswerRequest, Progress, Text
from pincite.generation.model.calls import MeteredModel
from pincite.generation.model.planning import SearchPlan, plan_search
from pincite.generation.model.prose import write_prose
from pincite.generation.model.table import select_comparison, write_table
from pincite.integrations.chat_model import ChatModel, ChatModelError
from pincite.retrieval.retriever import Retriever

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

        if comparison := await select_comparison(request, retriever, plan):
            answer = write_table(model, request, retriever, plan, comparison)
        else:
            answer = _write_within_context(model, request, retriever, plan)
        async with aclosing(answer) as parts:
            async for part in parts:
                yield part


async def _write_within_context(
    model: MeteredModel, request: AnswerRequest, retriever: Retriever, plan: SearchPlan
) -> AsyncGenerator[AnswerPart]:
    for token_budget in EVIDENCE_TOKEN_BUDGETS:
        passages = await retriever.build_context(plan.queries, token_budget)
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
