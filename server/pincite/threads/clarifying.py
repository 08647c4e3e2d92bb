"""Decides which paper a question such as "Summarize it" means, or asks the user."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pincite.generation.engine import AnswerRequest
from pincite.retrieval.terms import extract_terms, split_words
from pincite.models.document import Document
from pincite.models.message import Message
from pincite.retrieval.scope import build_searchable_filter
from pincite.retrieval.vocabulary import REQUEST_TERMS
from pincite.scope import Scope

MAX_OPTION_COUNT = 4
MAX_OPTION_LENGTH = 200

SUMMARY_TERMS = frozenset(
    extract_terms("summarize summarise summary overview recap gist tldr tl dr")
)
# Words that apply to every paper, so a question made only of them names none.
GENERIC_TERMS = SUMMARY_TERMS.union(
    REQUEST_TERMS,
    extract_terms(
        "aim argue brief briefly conclude conclusion contribution document find findings found goal "
        "idea key limitation main mean method methodology one pdf point quick result short study "
        "takeaway use"
    ),
)
ONE_PAPER = re.compile(
    r"\b(?:it|its|this|that|(?:the|a) (?:paper|study|article|document|pdf))\b", re.IGNORECASE
)
SEVERAL_PAPERS_TEXT = (
    "all articles both documents each everything library papers studies them these those which"
)
SEVERAL_PAPERS_WORDS = frozenset(SEVERAL_PAPERS_TEXT.split())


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
    terms = set(extract_terms(question))
    if not terms <= GENERIC_TERMS or SEVERAL_PAPERS_WORDS.intersection(split_words(question)):
        return False
    if has_candidates:
        return bool(terms - REQUEST_TERMS) and ONE_PAPER.search(question) is not None
    return True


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
    is_summary = not SUMMARY_TERMS.isdisjoint(extract_terms(question))
    text = "Which paper should I summarize?" if is_summary else "Which paper do you mean?"
    return Clarification(text, document_id_by_option)
