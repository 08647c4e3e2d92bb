"""Slows the built-in engine down, so that Stop and Resume can be tried by hand."""

import asyncio
import os
from collections.abc import AsyncGenerator
from dataclasses import dataclass, replace

from pincite.generation.engine import AnswerEngine, AnswerPart, AnswerRequest, Text
from pincite.retrieval.retriever import Retriever
from pincite.settings import Settings
from pincite.threads.services import AnswerServices, create_answer_services

DEFAULT_DELAY_MS = 25


@dataclass(frozen=True, slots=True)
class PacedEngine:
    engine: AnswerEngine
    delay_seconds: float

    async def generate_answer(
        self, request: AnswerRequest, retriever: Retriever
    ) -> AsyncGenerator[AnswerPart]:
        async for part in self.engine.generate_answer(request, retriever):
            yield part
            if isinstance(part, Text):
                await asyncio.sleep(self.delay_seconds)


def create_dev_answer_services(settings: Settings) -> AnswerServices:
    """A model server sets its own pace."""
    services = create_answer_services(settings)
    delay_ms = int(os.getenv("DEV_ANSWER_DELAY_MS") or DEFAULT_DELAY_MS)
    if delay_ms == 0 or services.engine_kind == "model":
        return services
    return replace(services, engine=PacedEngine(services.engine, delay_ms / 1000))
