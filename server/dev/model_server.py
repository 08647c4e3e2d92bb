"""A stand-in model server that answers with the numbered sentences that it is sent.

It speaks the OpenAI chat completions protocol, so the real ChatModelEngine can run without a
model. Start it with `python -m dev.model_server`, then the dev server with the printed settings.
"""

import argparse
import asyncio
import json
import re
from collections.abc import AsyncIterator
from typing import Any

import uvicorn
from fastapi import FastAPI
from fastapi.responses import StreamingResponse

from pincite.generation.engine import NO_SOURCE_TEXT
from pincite.generation.extractive.comparison import NOT_REPORTED
from pincite.generation.model.prompts import PLAN_INSTRUCTIONS, ROW_INSTRUCTIONS
from pincite.generation.tokens import estimate_token_count
from pincite.retrieval.terms import extract_terms

MAX_ANSWER_SENTENCE_COUNT = 6
MAX_CELL_WORD_COUNT = 15
COMPARISON_COLUMNS = ["Participants", "Results"]

NUMBERED_SENTENCE = re.compile(r"^(\[S\d+\]) (.+)$", re.MULTILINE)

ChatRequest = dict[str, Any]


def compose_reply(request: ChatRequest) -> str:
    instructions, prompt = (message["content"] for message in request["messages"])
    if instructions == PLAN_INSTRUCTIONS:
        questions = re.findall(r"[Qq]uestion: (.*)", prompt)
        return json.dumps({"queries": [" ".join(questions)], "columns": COMPARISON_COLUMNS})
    if instructions == ROW_INSTRUCTIONS:
        columns = prompt.rpartition("Columns: ")[2].split(" | ")
        return json.dumps({"cells": [compose_cell(prompt, column) for column in columns]})
    question = prompt.rpartition("\nQuestion: ")[2].partition("<written>")[0]
    sentences = rank_sentences(prompt, question)[:MAX_ANSWER_SENTENCE_COUNT]
    claims = [f"{text.rstrip('.')} {marker}." for marker, text in sentences]
    return "\n\n".join(claims) or NO_SOURCE_TEXT


def compose_cell(prompt: str, column: str) -> str:
    marker, text = rank_sentences(prompt, column)[0]
    if set(extract_terms(column)).isdisjoint(extract_terms(text)):
        return NOT_REPORTED
    return f"{' '.join(text.split()[:MAX_CELL_WORD_COUNT])} {marker}"


def rank_sentences(prompt: str, query: str) -> list[tuple[str, str]]:
    """Returns the markers and sentences of `prompt`, by the terms they share with `query`."""
    query_terms = set(extract_terms(query))
    sentences: list[tuple[str, str]] = NUMBERED_SENTENCE.findall(prompt)
    return sorted(sentences, key=lambda item: -len(query_terms & set(extract_terms(item[1]))))


def encode_event(body: dict[str, object]) -> bytes:
    envelope = {"id": "chatcmpl-1", "object": "chat.completion.chunk", "created": 0, "model": "dev"}
    return f"data: {json.dumps(envelope | body, ensure_ascii=False)}\n\n".encode()


def encode_delta(finish_reason: str | None = None, **delta: str | None) -> bytes:
    return encode_event({"choices": [{"index": 0, "delta": delta, "finish_reason": finish_reason}]})


def encode_ending(prompt_tokens: int, completion_tokens: int, finish_reason: str = "stop") -> bytes:
    usage = {
        "prompt_tokens": prompt_tokens,
        "completion_tokens": completion_tokens,
        "total_tokens": prompt_tokens + completion_tokens,
    }
    usage_event = encode_event({"choices": [], "usage": usage})
    return encode_delta(finish_reason) + usage_event + b"data: [DONE]\n\n"


async def stream_reply(request: ChatRequest, delay_seconds: float) -> AsyncIterator[bytes]:
    reply = compose_reply(request)
    yield encode_delta(role="assistant", content=None)
    for word in re.findall(r"\S+\s*", reply):
        await asyncio.sleep(delay_seconds)
        yield encode_delta(content=word)
    prompt = "".join(message["content"] for message in request["messages"])
    yield encode_ending(estimate_token_count(prompt), estimate_token_count(reply))


def create_model_app(delay_seconds: float) -> FastAPI:
    app = FastAPI()

    @app.post("/v1/chat/completions")
    async def complete_chat(request: ChatRequest) -> StreamingResponse:
        return StreamingResponse(
            stream_reply(request, delay_seconds), media_type="text/event-stream"
        )

    @app.get("/v1/models")
    async def list_models() -> dict[str, object]:
        return {"object": "list", "data": [{"id": "dev", "object": "model"}]}

    return app


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=8090)
    parser.add_argument("--delay-ms", type=int, default=25, help="the pause before each word")
    arguments = parser.parse_args()
    print(f"CHAT_MODEL_URL=http://127.0.0.1:{arguments.port}/v1 CHAT_MODEL_NAME=dev", flush=True)
    app = create_model_app(arguments.delay_ms / 1000)
    uvicorn.run(app, host="127.0.0.1", port=arguments.port, log_level="warning")


if __name__ == "__main__":
    main()
