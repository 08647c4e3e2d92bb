"""The contract between an answer engine and the code that streams its answer."""

from collections.abc import AsyncGenerator
from dataclasses import dataclass
from typing import Literal, Protocol
from uuid import UUID

from pincite.retrieval.retriever import Retriever

NO_SOURCE_TEXT = "No supporting source found"


@dataclass(frozen=True, slots=True)
class Turn:
    """An earlier question of the thread, with the Markdown of its answer."""

    question: str
    answer: str
    cited_document_ids: tuple[UUID, ...] = ()


@dataclass(frozen=True, slots=True)
class AnswerRequest:
    question: str
    # Oldest first.
    history: tuple[Turn, ...] = ()
    purpose: Literal["question", "passage"] = "question"
    # The content sent before a Stop, markers included. The engine yields only what follows it.
    resume_text: str = ""


@dataclass(frozen=True, slots=True)
class Text:
    """Markdown without citation markers."""

    markdown: str


@dataclass(frozen=True, slots=True)
class Reference:
    """Cites `sentence_ids` for the preceding text. The caller replaces it with markers."""

    sentence_ids: tuple[int, ...]


@dataclass(frozen=True, slots=True)
class Statement:
    """Parts that are sent as one delta, so that a Stop cannot separate them."""

    parts: tuple[Text | Reference, ...]


@dataclass(frozen=True, slots=True)
class Progress:
    stage: Literal["searching", "reading", "writing"]
    passage_count: int = 0


@dataclass(frozen=True, slots=True)
class Usage:
    """The model tokens to charge for this run so far. It replaces any earlier Usage."""

    token_count: int


AnswerPart = Text | Reference | Statement | Progress | Usage


class AnswerEngine(Protocol):
    def generate_answer(
        self, request: AnswerRequest, retriever: Retriever
    ) -> AsyncGenerator[AnswerPart]:
        """Yields the answer. Quotes, pages and boxes come from verification, not from here."""
