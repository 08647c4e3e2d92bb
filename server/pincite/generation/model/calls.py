"""The model calls of one run, and the tokens that they cost."""

from collections.abc import AsyncGenerator
from contextlib import aclosing
from typing import TypeVar

from pydantic import BaseModel, ValidationError

from pincite.generation.engine import Usage
from pincite.generation.tokens import estimate_token_count
from pincite.integrations.chat_model import ChatEnd, ChatModel, ChatPrompt

ReplyT = TypeVar("ReplyT", bound=BaseModel)


class MeteredModel:
    """Counts tokens by length while a call runs, and by the server's report once it has ended."""

    def __init__(self, model: ChatModel) -> None:
        self._model = model
        self._token_count = 0

    def get_usage(self) -> Usage:
        return Usage(self._token_count)

    async def stream_completion(
        self, prompt: ChatPrompt, *, is_prompt_paid: bool = False
    ) -> AsyncGenerator[str | ChatEnd]:
        """`is_prompt_paid` leaves out the prompt's tokens, which an earlier run was charged for."""
        earlier_token_count = self._token_count
        charged_text = "" if is_prompt_paid else prompt.system + prompt.user
        async with aclosing(self._model.stream_completion(prompt)) as items:
            async for item in items:
                charged_text += item if isinstance(item, str) else ""
                token_count = estimate_token_count(charged_text)
                if isinstance(item, ChatEnd) and item.usage:
                    usage = item.usage
                    token_count = usage.completion_tokens if is_prompt_paid else usage.total_tokens
                self._token_count = earlier_token_count + token_count
                yield item

    async def request_json(self, prompt: ChatPrompt, reply_type: type[ReplyT]) -> ReplyT | None:
        """Returns None if the reply is not a `reply_type`. Text around the object is ignored."""
        items = [item async for item in self.stream_completion(prompt)]
        text = "".join(item for item in items if isinstance(item, str))
        try:
            return reply_type.model_validate_json(text[text.find("{") : text.rfind("}") + 1])
        except ValidationError:
            return None
