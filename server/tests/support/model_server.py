"""A model server on loopback whose replies a test scripts."""

import asyncio
import re
from collections import deque

from fastapi import FastAPI
from fastapi.responses import JSONResponse, StreamingResponse

from dev.model_server import ChatRequest, encode_delta, encode_ending, stream_reply
from pincite.generation.model.prompts import PLAN_INSTRUCTIONS

# In a reply's chunks, holds the stream open until the client disconnects.
STALL = object()


def encode_text(*pieces, prompt_tokens=100, completion_tokens=10, finish_reason="stop"):
    deltas = [encode_delta(content=piece) for piece in pieces]
    return [*deltas, encode_ending(prompt_tokens, completion_tokens, finish_reason)]


def find_marker(prompt, phrase):
    """Returns the marker of the numbered sentence of `prompt` that contains `phrase`."""
    return re.search(rf"^(\[S\d+\]) .*{re.escape(phrase)}", prompt, re.MULTILINE)[1]


def fill_markers(prompt, text):
    """Replaces each `{phrase}` in `text` with the marker of the sentence that contains it."""
    return re.sub(r"\{([^{}\"]+)\}", lambda match: find_marker(prompt, match[1]), text)


def script_reply(text, **ending):
    return lambda prompt: encode_text(fill_markers(prompt, text), **ending)


def script_stall(text):
    return lambda prompt: [encode_delta(content=fill_markers(prompt, text)), STALL]


def create_error_reply(status_code, message):
    return JSONResponse({"error": {"code": status_code, "message": message}}, status_code)


class ScriptedModel:
    """Sends the queued replies in order, and then those of the dev stand-in.

    A reply is a response, a list of chunks, or a function from the user message to either.
    """

    def __init__(self):
        self.url = None
        self.app = FastAPI()
        self.app.post("/v1/chat/completions", response_model=None)(self._complete_chat)
        self.reset()

    def reset(self):
        self.replies, self.plan_replies = deque(), deque()
        self.requests, self.plan_requests = [], []
        self.stalled, self.disconnected = asyncio.Event(), asyncio.Event()

    def get_prompt(self, index=-1):
        return self.requests[index]["messages"][-1]["content"]

    async def _complete_chat(self, request: ChatRequest):
        is_plan = request["messages"][0]["content"] == PLAN_INSTRUCTIONS
        (self.plan_requests if is_plan else self.requests).append(request)
        replies = self.plan_replies if is_plan else self.replies
        if not replies:
            return StreamingResponse(stream_reply(request, 0), media_type="text/event-stream")
        reply = replies.popleft()
        if callable(reply) and not isinstance(reply, JSONResponse):
            reply = reply(request["messages"][-1]["content"])
        if isinstance(reply, JSONResponse):
            return reply
        return StreamingResponse(self._send_chunks(reply), media_type="text/event-stream")

    async def _send_chunks(self, chunks):
        for chunk in chunks:
            if chunk is STALL:
                await self._wait_for_disconnect()
            yield chunk
            # Lets the client read each chunk separately.
            await asyncio.sleep(0)

    async def _wait_for_disconnect(self):
        self.stalled.set()
        try:
            await asyncio.Event().wait()
        finally:
            self.disconnected.set()
