"""A client for a self-hosted model server that speaks the OpenAI chat completions protocol."""

import asyncio
import re
from collections.abc import AsyncGenerator
from contextlib import aclosing
from dataclasses import dataclass
from typing import Literal

import openai
from openai.types import CompletionUsage
from openai.types.chat import ChatCompletionChunk
from openai.types.shared_params import ResponseFormatJSONSchema

from pincite.integrations.chat_reasoning import ReasoningFilter
from pincite.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5
# The client requires a key. A server that has no authentication ignores it.
PLACEHOLDER_API_KEY = "none"
CONTEXT_OVERFLOW = re.compile(r"context[ _](size|length|window)", re.IGNORECASE)
# Reasoning is charged as tokens and delays the answer. Ollama reads the first option, and
# llama.cpp and vLLM the second.
NO_REASONING_OPTIONS = {
    "reasoning_effort": "none",
    "chat_template_kwargs": {"enable_thinking": False},
}
REJECTED_REASONING_OPTION = re.compile(r"reasoning|chat_template_kwargs|think")

ChatModelErrorCode = Literal["model_unavailable", "model_timeout", "context_overflow"]


class ChatModelError(Exception):
    def __init__(self, code: ChatModelErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code


@dataclass(frozen=True, slots=True)
class ChatPrompt:
    """One system and one user message, since Ollama silently drops older ones on overflow."""

    system: str
    user: str
    max_tokens: int
    json_schema: dict[str, object] | None = None


@dataclass(frozen=True, slots=True)
class ChatEnd:
    """The last item of a completion. `usage` is None if the server reported none."""

    is_truncated: bool
    usage: CompletionUsage | None


class ChatModel:
    def __init__(
        self,
        *,
        url: str,
        name: str,
        api_key: str | None = None,
        stall_timeout_seconds: float = 60,
    ) -> None:
        """`url` is the API's base address, which usually ends in `/v1`."""
        self._client = openai.AsyncOpenAI(
            base_url=url,
            api_key=api_key or PLACEHOLDER_API_KEY,
            timeout=openai.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS),
            max_retries=1,
        )
        self._name = name
        self._stall_timeout_seconds = stall_timeout_seconds
        self._accepts_reasoning_options = True
        self._omits_opening_tag = False

    async def stream_completion(self, prompt: ChatPrompt) -> AsyncGenerator[str | ChatEnd]:
        """Yields text without reasoning, then a ChatEnd. Closing the generator ends the call."""
        reasoning_filter = ReasoningFilter(expects_unopened_block=self._omits_opening_tag)
        finish_reason: str | None = None
        usage = None
        async with aclosing(self._stream_chunks(prompt)) as chunks:
            async for chunk in chunks:
                usage = chunk.usage or usage
                for choice in chunk.choices or []:
                    finish_reason = choice.finish_reason or finish_reason
                    content = choice.delta.content if choice.delta else None
                    if text := reasoning_filter.filter_chunk(content or ""):
                        yield text
        self._omits_opening_tag |= reasoning_filter.found_unopened_block
        if finish_reason in (None, "abort", "error"):
            raise ChatModelError("model_unavailable", f"stream ended with {finish_reason=}")
        if text := reasoning_filter.flush_text():
            yield text
        yield ChatEnd(is_truncated=finish_reason != "stop", usage=usage)

    async def _stream_chunks(self, prompt: ChatPrompt) -> AsyncGenerator[ChatCompletionChunk]:
        # A read timeout would not detect a stall, because llama.cpp sends comment pings.
        try:
            async with asyncio.timeout(self._stall_timeout_seconds):
                stream = await self._open_stream(prompt)
            async with stream:
                while True:
                    async with asyncio.timeout(self._stall_timeout_seconds):
                        chunk = await anext(stream, None)
                    if chunk is None:
                        return
                    yield chunk
        except TimeoutError as error:
            message = f"no chunk within {self._stall_timeout_seconds} s"
            raise ChatModelError("model_timeout", message) from error
        except openai.APIError as error:
            # The server's own message may quote the prompt, so it must not reach the logs.
            message = f"request failed with {type(error).__name__}"
            if CONTEXT_OVERFLOW.search(error.message):
                raise ChatModelError("context_overflow", message) from error
            raise ChatModelError("model_unavailable", message) from error
        except ValueError as error:
            raise ChatModelError("model_unavailable", "chunk is not valid JSON") from error

    async def _open_stream(self, prompt: ChatPrompt) -> openai.AsyncStream[ChatCompletionChunk]:
        try:
            return await self._send_request(prompt)
        except (openai.BadRequestError, openai.UnprocessableEntityError) as error:
            if not REJECTED_REASONING_OPTION.search(error.message):
                raise
            self._accepts_reasoning_options = False
            return await self._send_request(prompt)

    async def _send_request(self, prompt: ChatPrompt) -> openai.AsyncStream[ChatCompletionChunk]:
        response_format: ResponseFormatJSONSchema | openai.Omit = openai.omit
        if prompt.json_schema:
            response_format = {
                "type": "json_schema",
                "json_schema": {"name": "reply", "schema": prompt.json_schema},
            }
        return await self._client.chat.completions.create(
            model=self._name,
            messages=[
                {"role": "system", "content": prompt.system},
                {"role": "user", "content": prompt.user},
            ],
            max_tokens=prompt.max_tokens,
            temperature=0,
            response_format=response_format,
            stream=True,
            stream_options={"include_usage": True},
            extra_body=NO_REASONING_OPTIONS if self._accepts_reasoning_options else None,
        )


def create_chat_model(settings: Settings) -> ChatModel | None:
    if settings.chat_model_url is None or settings.chat_model_name is None:
        return None
    api_key = settings.chat_model_api_key
    return ChatModel(
        url=str(settings.chat_model_url),
        name=settings.chat_model_name,
        api_key=api_key.get_secret_value() if api_key else None,
        stall_timeout_seconds=settings.chat_model_timeout_seconds,
    )
