"""Decides which paper a question such as "Summarize it" means, or asks the user."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pincite.generation.engine import AnswerRequest
from pincite.models.document import Document
from pincite.models.message import Message
from pincite.retrieval.intents import (
    PAPER,
    PAPERS,
    IntentKind,
    classify_question,
    compile_words,
    remove_filler,
)
from pincite.retrieval.query import extract_topic_terms
from pincite.retrieval.scope import build_searchable_filter
from pincite.scope import Scope

MAX_OPTION_COUNT = 4
MAX_OPTION_LENGTH = 200

ONE_PAPER = compile_words(rf"its?|this|that|(?:the|a) {PAPER}")
SEVERAL_PAPERS = compile_words(
    rf"{PAPERS}|all|both|each|every(?:thing)?|library|collection|them|these|those"
)


@dataclass(frozen=True, slots=True)
class Clarification:
    question: str
    document_id_by_option: dict[str, UUID]


def create_document_scope(document_id: UUID) -> Scope:
    return Scope(document_ids=[document_id], whole_library=False, web=False)


def means_unnamed_paper(question: str, *, has_candidates: bool) -> bool:
    """True if `question` is about one paper and has no word that could identify it.

    `has_candidates` means that chosen papers or the last answer's papers are at hand. "What were
    the results?" is then about all of those, and only "it" or "the paper" singles one out.
    """
    intent = classify_question(question)
    if intent.kind not in (IntentKind.SUMMARY, IntentKind.ASPECT, IntentKind.FACT):
        return False
    if extract_topic_terms(remove_filler(intent.topic)) or SEVERAL_PAPERS.search(question):
        return False
    return not has_candidates or (bool(intent.aspects) and ONE_PAPER.search(question) is not None)


async def resolve_scope(
    session: AsyncSession, answer: Message, request: AnswerRequest
) -> Scope | Clarification:
    """Returns the scope to search, narrowed to the paper under discussion if "it" means that."""
    scope = Scope.model_validate(answer.scope)
    cited_ids = request.history[-1].cited_document_ids if request.history else ()
    has_candidates = bool(cited_ids) or not scope.whole_library
    if not means_unnamed_paper(request.question, has_candidates=has_candidates):
        return scope

    statement = (
        select(Document)
        .where(build_searchable_filter(answer.user_id, scope))
        .order_by(Document.id.in_(cited_ids).desc(), Document.added_at.desc(), Document.id)
        .limit(MAX_OPTION_COUNT)
    )
    documents = (await session.scalars(statement)).all()
    if len(documents) < 2:
        return scope
    if len(cited_ids) == 1 and documents[0].id in cited_ids:
        return create_document_scope(documents[0].id)
    if answer.may_clarify and not answer.content and request.purpose == "question":
        return _create_clarification(request.question, documents)
    return scope


def _create_clarification(question: str, documents: Sequence[Document]) -> Clarification:
    document_id_by_option: dict[str, UUID] = {}
    for number, document in enumerate(documents, start=1):
        option = document.title[:MAX_OPTION_LENGTH].strip()
        if option in document_id_by_option:
            option = f"{option} ({number})"
        document_id_by_option[option] = document.id
    is_summary = classify_question(question).kind == IntentKind.SUMMARY
    text = "Which paper should I summarize?" if is_summary else "Which paper do you mean?"
    return Clarification(text, document_id_by_option)
