"""The engine that writes answers."""

from dataclasses import dataclass

from pincite.generation.engine import AnswerEngine
from pincite.generation.extractive.engine import ExtractiveEngine
from pincite.generation.model.engine import ChatModelEngine
from pincite.integrations.chat_model import create_chat_model
from pincite.settings import Settings
from pincite.threads.schemas import EngineKind


@dataclass(frozen=True, slots=True)
class AnswerServices:
    engine: AnswerEngine
    engine_kind: EngineKind


def create_answer_services(settings: Settings) -> AnswerServices:
    chat_model = create_chat_model(settings)
    if chat_model is None:
        return AnswerServices(ExtractiveEngine(), "extractive")
    return AnswerServices(ChatModelEngine(chat_model), "model")
