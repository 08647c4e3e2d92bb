from uuid import UUID

from pincite.citations import Citation
from pincite.context import Context
from pincite.generation.verification import verify_citation
from pincite.retrieval.library_corpus import LibraryCorpus
from pincite.retrieval.retriever import Retriever
from pincite.retrieval.scope import WHOLE_LIBRARY
from pincite.search.schemas import DEFAULT_RESULT_COUNT, PassageSearch


async def find_passages(context: Context, user_id: UUID, search: PassageSearch) -> list[Citation]:
    """Returns one verified citation for each matching sentence of the library."""
    scope = search.scope or WHOLE_LIBRARY
    retriever = Retriever(
        LibraryCorpus(context.sessions, user_id, scope), context.services.embedder
    )
    passages = await retriever.search_sentences(search.query, search.limit or DEFAULT_RESULT_COUNT)
    citations: list[Citation] = []
    async with context.sessions() as session:
        for passage in passages:
            # A sentence that crosses a page break is listed once, by its longer part.
            claims = retriever.build_claims(passage.sentence_ids)
            claim = max(claims, key=lambda claim: len(claim.quote))
            citation = await verify_citation(
                session, claim, user_id=user_id, scope=scope, n=len(citations) + 1
            )
            if citation is not None:
                citations.append(citation)
    return citations
