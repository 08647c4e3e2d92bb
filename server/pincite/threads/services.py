"""The outside services that answers use."""

from dataclasses import dataclass

from pincite.integrations.chat_model import ChatModel, create_chat_model
from pincite.settings import Settings


@dataclass(frozen=True, slots=True)
class AnswerServices:
    chat_model: ChatModel | None


def create_answer_services(settings: Settings) -> AnswerServices:
    return AnswerServices(create_chat_model(settings))
