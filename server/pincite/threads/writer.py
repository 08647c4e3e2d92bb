"""Runs an engine for one run of an answer, and appends what it writes to the event log."""

from contextlib import aclosing

from pincite.citations import Citation
from pincite.context import Context
from pincite.generation import engine
from pincite.generation.rendering import AnswerRenderer
from pincite.generation.verification import verify_citation
from pincite.models.document import ProcessingStatus
from pincite.models.message import Message
from pincite.retrieval.library_corpus import LibraryCorpus
from pincite.retrieval.retriever import Retriever
from pincite.retrieval.types import CitationClaim
from pincite.scope import Scope
from pincite.threads.clarifying import Clarification, resolve_scope
from pincite.threads.event_log import EventBody, EventLog, LoggedEvent
from pincite.threads.repository import count_documents_by_status, load_request
from pincite.threads.schemas import AnswerStage, ProgressUpdate, SearchSummary, TextDelta
from pincite.threads.web import build_web_query, search_web


class AnswerWriter:
    def __init__(self, context: Context, answer: Message) -> None:
        self._context = context
        self._answer = answer
        self._event_log = EventLog(context, answer.user_id, answer.id, answer.generation)
        self.event_count = 0
        self.model_token_count = answer.model_token_count

    async def write_answer(self) -> Clarification | None:
        """Writes the answer, or returns the question that the user must answer first."""
        async with self._context.read_sessions() as session:
            request = await load_request(session, self._answer)
            scope = await resolve_scope(session, self._answer, request)
            if isinstance(scope, Clarification):
                return scope
            document_counts = await count_documents_by_status(session, self._answer.user_id, scope)

        ready_count = document_counts.pop(ProcessingStatus.READY, 0)
        failed_count = document_counts.pop(ProcessingStatus.FAILED, 0)
        search = SearchSummary(
            engine=self._context.services.answers.engine_kind,
            document_count=ready_count,
            pending_document_count=sum(document_counts.values()),
            failed_document_count=failed_count,
            web_page_count=0,
            passage_count=0,
            failed_sources=[],
        )
        corpus = LibraryCorpus(self._context.read_sessions, self._answer.user_id, scope)
        retriever = Retriever(corpus, self._context.services.embedder)
        if scope.web:
            await self._report_progress(AnswerStage.SEARCHING_WEB, search)
            findings = await search_web(self._context, build_web_query(request))
            retriever.add_web_pages(findings.pages)
            search.web_page_count = len(findings.pages)
            search.failed_sources = findings.failed_sources
        await self._run_engine(request, retriever, scope, search)
        return None

    async def _run_engine(
        self,
        request: engine.AnswerRequest,
        retriever: Retriever,
        scope: Scope,
        search: SearchSummary,
    ) -> None:
        async def verify_claim(claim: CitationClaim) -> Citation | None:
            async with self._context.read_sessions() as session:
                return await verify_citation(
                    session,
                    claim,
                    user_id=self._answer.user_id,
                    scope=scope,
                    web_pages=retriever.web_pages,
                )

        citations = [Citation.model_validate(citation) for citation in self._answer.citations]
        renderer = AnswerRenderer(citations, retriever.build_claims, verify_claim)
        answer_engine = self._context.services.answers.engine
        async with aclosing(answer_engine.generate_answer(request, retriever)) as parts:
            async for part in parts:
                if isinstance(part, engine.Usage):
                    self.model_token_count = self._answer.model_token_count + part.token_count
                elif isinstance(part, engine.Progress):
                    search.passage_count = part.passage_count or search.passage_count
                    await self._report_progress(AnswerStage(part.stage), search)
                else:
                    text_parts = part.parts if isinstance(part, engine.Statement) else [part]
                    text = await renderer.render_parts(text_parts)
                    await self._append_events(*text.new_citations, TextDelta(text=text.markdown))

    async def _report_progress(self, stage: AnswerStage, search: SearchSummary) -> None:
        await self._append_events(
            ProgressUpdate(message_id=self._answer.id, stage=stage, search=search)
        )

    async def _append_events(self, *bodies: EventBody) -> None:
        events = [
            LoggedEvent.from_body(sequence, body, self.model_token_count)
            for sequence, body in enumerate(bodies, start=self.event_count + 1)
        ]
        await self._event_log.append_events(events)
        self.event_count += len(events)
