"""Replaces an engine's references with numbered markers of verified citations."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass

from pincite.citations import Citation
from pincite.generation.engine import Reference, Text
from pincite.retrieval.types import CitationClaim

UNVERIFIED_MARKER = "[^?]"

ClaimBuilder = Callable[[Sequence[int]], Sequence[CitationClaim]]
ClaimVerifier = Callable[[CitationClaim], Awaitable[Citation | None]]


@dataclass(frozen=True, slots=True)
class RenderedText:
    markdown: str
    # The citations that `markdown` is the first to use.
    new_citations: list[Citation]


class AnswerRenderer:
    """Numbers citations in order of first use, continuing from those of earlier runs."""

    def __init__(
        self, citations: Sequence[Citation], build_claims: ClaimBuilder, verify_claim: ClaimVerifier
    ) -> None:
        self._citations = list(citations)
        self._build_claims = build_claims
        self._verify_claim = verify_claim

    async def render_parts(self, parts: Sequence[Text | Reference]) -> RenderedText:
        known_count = len(self._citations)
        pieces = [
            part.markdown if isinstance(part, Text) else await self._render_reference(part)
            for part in parts
        ]
        return RenderedText("".join(pieces), self._citations[known_count:])

    async def _render_reference(self, reference: Reference) -> str:
        claims = self._build_claims(reference.sentence_ids)
        citations = [await self._verify_claim(claim) for claim in claims]
        numbers = dict.fromkeys(self._assign_number(citation) for citation in citations if citation)
        markers = "".join(f"[^{number}]" for number in numbers)
        # The claim may rest on the very quote that was dropped, so one failure marks it.
        return markers if citations and all(citations) else markers + UNVERIFIED_MARKER

    def _assign_number(self, citation: Citation) -> int:
        for known in self._citations:
            if _get_location(known) == _get_location(citation):
                return known.n
        number = len(self._citations) + 1
        self._citations.append(citation.model_copy(update={"n": number}))
        return number


def _get_location(citation: Citation) -> tuple[object, ...]:
    return citation.document_id, citation.url, citation.page, citation.quote
