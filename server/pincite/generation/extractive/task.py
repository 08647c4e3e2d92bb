"""Resolves a question, with the thread before it, into what to search for and where."""

from dataclasses import dataclass, replace

from pincite.generation.engine import AnswerRequest, Turn
from pincite.generation.extractive.named_sources import extract_named_sources
from pincite.retrieval.intents import (
    MAX_QUESTION_LENGTH,
    Intent,
    IntentKind,
    classify_question,
    compile_words,
    remove_filler,
    split_aspects,
)
from pincite.retrieval.query import extract_topic_terms
from pincite.retrieval.retriever import Retriever
from pincite.retrieval.terms import extract_terms
from pincite.retrieval.types import Source

MAX_FOLLOW_UP_DEPTH = 3
MAX_TITLE_CANDIDATES = 5
ELLIPSIS = compile_words(r"^(?:(?:and |but )?(?:what|how) about|and|but|also|only|same for)")
BACK_REFERENCE = compile_words(
    r"it|its|they|them|their|(?<!is )(?<!are )there|(?:this|that|these|those)\W*$"
    r"|(?:is|was|does|did|do|are|were|of|in|for) (?:this|that|these|those)|the (?:same|authors)"
)
ONE_PAPER = compile_words(r"paper|study|trial|article")
WRITING_REQUEST = compile_words(
    r"draft|write|insert|add|paragraphs?|passages?|sections?|introduction|background|cite[sd]?"
    r"|citations?|evidence|literature|review"
)


@dataclass(frozen=True, slots=True)
class Task:
    intent: Intent
    # The papers that the question names or refers to. Empty means the whole scope.
    sources: tuple[Source, ...] = ()
    # The topic of the earlier question that this one depends on.
    context: str = ""
    # True if `sources` were inferred from a pronoun, so that other papers may answer too.
    are_sources_inferred: bool = False
    # True for "Tell me more", which asks for passages that have not been quoted yet.
    is_continuation: bool = False


async def resolve_task(request: AnswerRequest, retriever: Retriever) -> Task:
    if request.purpose == "passage":
        task = await _parse_question(request.question, retriever)
        topic = remove_filler(WRITING_REQUEST.sub(" ", task.intent.topic))
        return replace(task, intent=replace(task.intent, topic=topic))
    return await _resolve_question(
        request.question, request.history[-MAX_FOLLOW_UP_DEPTH:], retriever
    )


async def _resolve_question(question: str, history: tuple[Turn, ...], retriever: Retriever) -> Task:
    task = await _parse_question(question, retriever)
    intent = task.intent
    if not history or intent.kind == IntentKind.SELECTION:
        return task
    has_topic = bool(extract_topic_terms(remove_filler(intent.topic)))
    is_elliptical = ELLIPSIS.search(question.strip()) is not None
    if has_topic and not is_elliptical and not BACK_REFERENCE.search(question):
        return task

    previous = await _resolve_question(history[-1].question, history[:-1], retriever)
    if intent.kind == IntentKind.FACT and not has_topic:
        if task.sources:
            return replace(previous, sources=task.sources, are_sources_inferred=False)
        return replace(previous, is_continuation=True)
    task = replace(task, context=f"{previous.intent.topic} {previous.context}".strip())
    if task.sources or intent.kind == IntentKind.WHICH_PAPERS:
        return task
    if is_elliptical and has_topic and not BACK_REFERENCE.search(question):
        return replace(task, sources=() if previous.are_sources_inferred else previous.sources)
    cited_keys = [str(document_id) for document_id in history[-1].cited_document_ids]
    cited_sources = await retriever.load_sources(list(dict.fromkeys(cited_keys)))
    return replace(task, sources=tuple(cited_sources), are_sources_inferred=True)


async def _parse_question(question: str, retriever: Retriever) -> Task:
    question = question[:MAX_QUESTION_LENGTH]
    intent = classify_question(question)
    sources, remainder = await extract_named_sources(question, retriever)
    remaining_intent = classify_question(remainder)
    # Names inside a quoted selection belong to that passage, not to the question.
    if intent.kind == remaining_intent.kind == IntentKind.SELECTION:
        return Task(intent)
    if sources:
        return Task(remaining_intent, tuple(sources))
    return await _resolve_described_paper(question, intent, retriever) or Task(intent)


async def _resolve_described_paper(
    question: str, intent: Intent, retriever: Retriever
) -> Task | None:
    """Resolves a paper that is described by words of its title, as in "the caffeine study"."""
    if intent.kind not in (IntentKind.SUMMARY, IntentKind.ASPECT, IntentKind.FACT):
        return None
    aspects, description = split_aspects(intent.topic)
    aspects = intent.aspects or aspects
    terms = set(extract_topic_terms(description))
    if not (aspects and terms and ONE_PAPER.search(question)):
        return None
    for source in await retriever.search_sources(description, MAX_TITLE_CANDIDATES):
        if terms.issubset(extract_terms(source.title)):
            kind = IntentKind.ASPECT if intent.kind == IntentKind.FACT else intent.kind
            return Task(Intent(kind, "", aspects), (source,))
    return None
