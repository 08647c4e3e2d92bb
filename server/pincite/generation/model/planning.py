"""Has the model rewrite a question into search queries."""

import asyncio
from contextlib import suppress

from pydantic import BaseModel

from pincite.generation.engine import AnswerRequest
from pincite.generation.model.calls import MeteredModel
from pincite.generation.model.prompts import build_plan_prompt
from pincite.integrations.chat_model import ChatModelError
from pincite.schemas import sanitize_text

PLAN_TIMEOUT_SECONDS = 15
MAX_ITEM_COUNT = 3
MAX_QUERY_LENGTH = 200
MAX_COLUMN_LENGTH = 40


class SearchPlan(BaseModel):
    queries: list[str]
    # The aspects of a comparison.
    columns: list[str]


async def plan_search(model: MeteredModel, request: AnswerRequest) -> SearchPlan:
    """The question is always the first query, so an answer does not depend on this call."""
    prompt = build_plan_prompt(request, SearchPlan.model_json_schema())
    plan = None
    with suppress(TimeoutError, ChatModelError):
        async with asyncio.timeout(PLAN_TIMEOUT_SECONDS):
            plan = await model.request_json(prompt, SearchPlan)
    if plan is None:
        earlier_questions = [turn.question for turn in request.history[-1:]]
        return SearchPlan(queries=[request.question, *earlier_questions], columns=[])
    return SearchPlan(
        queries=[request.question, *_clean_items(plan.queries, MAX_QUERY_LENGTH)],
        columns=_clean_items(plan.columns, MAX_COLUMN_LENGTH),
    )


def _clean_items(items: list[str], max_length: int) -> list[str]:
    cleaned_items = (" ".join(sanitize_text(item).split())[:max_length] for item in items)
    return list(dict.fromkeys(filter(None, cleaned_items)))[:MAX_ITEM_COUNT]
