"""Check citations: compares each claim of a draft with the source that it cites."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pincite.citations import Citation
from pincite.drafts.markers import QUOTATION, Claim, find_claims
from pincite.drafts.schemas import CitationIssue, CitationReport, DraftContent, IssueKind
from pincite.drafts.verification import find_document, find_verified_copy, verify_against_document
from pincite.generation.model.numbers import find_unsupported_numbers
from pincite.generation.model.verbatim import MIN_COPIED_WORD_COUNT, WORD, fold_text
from pincite.models.document import ProcessingStatus

MAX_CLAIM_COUNT = 2000
# A shorter quotation is usually a term, not the words of the source.
MIN_QUOTATION_WORD_COUNT = 4
# An ellipsis, or the writer's own words in square brackets.
OMISSION = re.compile(r"…|\.\.\.|(?<!\\)\[[^\[\]]*\]")


@dataclass(frozen=True, slots=True)
class SourceCheck:
    # The server's copy of the citation, if its source contains the quote.
    verified: Citation | None
    issue_kind: IssueKind | None


async def check_citations(
    session: AsyncSession, user_id: UUID, content: DraftContent
) -> CitationReport:
    claims = list(islice(find_claims(content.body), MAX_CLAIM_COUNT))
    used_numbers = {n for claim in claims for n in claim.numbers}
    checks: dict[int | None, SourceCheck] = {
        citation.n: await _check_source(session, user_id, citation)
        for citation in content.citations
        if citation.n in used_numbers
    }
    issues = [issue for claim in claims for issue in _list_issues(claim, checks)]
    return CitationReport(citation_count=len(checks), issues=issues)


async def _check_source(session: AsyncSession, user_id: UUID, citation: Citation) -> SourceCheck:
    if citation.document_id is None:
        verified = await find_verified_copy(session, user_id, citation)
        return SourceCheck(verified, None if verified else IssueKind.QUOTE_NOT_FOUND)
    document = await find_document(session, user_id, citation.document_id)
    if document is None or document.deleted_at:
        return SourceCheck(None, IssueKind.SOURCE_REMOVED)
    verified = await verify_against_document(session, user_id, citation)
    if document.is_retracted:
        return SourceCheck(verified, IssueKind.RETRACTED)
    if document.processing is not ProcessingStatus.READY:
        return SourceCheck(None, IssueKind.SOURCE_NOT_READY)
    return SourceCheck(verified, None if verified else IssueKind.QUOTE_NOT_FOUND)


def _list_issues(claim: Claim, checks: dict[int | None, SourceCheck]) -> Iterator[CitationIssue]:
    def build_issue(kind: IssueKind, n: int | None, numbers: Sequence[str] = ()) -> CitationIssue:
        return CitationIssue(kind=kind, n=n, claim=claim.text, numbers=list(numbers))

    if any(n not in checks for n in claim.numbers):
        yield build_issue(IssueKind.UNVERIFIED, None)
    cited_checks = {n: checks[n] for n in claim.numbers if n in checks}
    for n, check in cited_checks.items():
        if check.issue_kind:
            yield build_issue(check.issue_kind, n)
    sources = [check.verified for check in cited_checks.values() if check.verified]
    if not sources or len(sources) < len(cited_checks):
        return

    first_number = next(iter(cited_checks))
    # The label and page are evidence too, for a claim such as "Okafor (2024, p. 4) found".
    evidence = " ; ".join(
        f"{source.quote} ; {source.source_label} ; p. {source.page_label}"
        if f"p. {source.page_label}" in claim.text
        else f"{source.quote} ; {source.source_label}"
        for source in sources
    )
    if numbers := find_unsupported_numbers(claim.text, evidence):
        yield build_issue(IssueKind.NUMBER_MISMATCH, first_number, list(map(str, sorted(numbers))))
    elif _is_misquoted(claim.text, sources):
        yield build_issue(IssueKind.MISQUOTED, first_number)
    if _has_unquoted_copy(claim.text, sources):
        yield build_issue(IssueKind.UNQUOTED_COPY, first_number)


def _fold_sources(sources: Sequence[Citation]) -> str:
    """The quotes are also joined, for a sentence that is cited on both sides of a page break."""
    texts = [f"{one.context_before} {one.quote} {one.context_after}" for one in sources]
    return " ".join(map(fold_text, [*texts, " ".join(one.quote for one in sources)]))


def _is_misquoted(claim_text: str, sources: Sequence[Citation]) -> bool:
    source_text = _fold_sources(sources)
    return any(
        fold_text(fragment) not in source_text
        for quotation in QUOTATION.findall(claim_text)
        for fragment in OMISSION.split(quotation)
        if len(WORD.findall(fragment)) >= MIN_QUOTATION_WORD_COUNT
    )


def _has_unquoted_copy(claim_text: str, sources: Sequence[Citation]) -> bool:
    source_text = _fold_sources(sources)
    for unquoted_text in QUOTATION.split(claim_text):
        words = [fold_text(word) for word in WORD.findall(unquoted_text)]
        for index in range(len(words) - MIN_COPIED_WORD_COUNT + 1):
            if "".join(words[index : index + MIN_COPIED_WORD_COUNT]) in source_text:
                return True
    return False
