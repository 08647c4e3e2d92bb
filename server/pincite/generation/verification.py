"""The check that every citation passes through before a user sees it."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from types import MappingProxyType
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pincite.citations import Citation, CitationKind
from pincite.generation.quote_matching import clip_boxes, find_quote
from pincite.models.chunk import Chunk
from pincite.models.document import Document
from pincite.pdf.types import Box, Sentence
from pincite.retrieval.labels import format_document_label
from pincite.retrieval.paragraphs import MAX_WEB_TEXT_LENGTH, build_web_source
from pincite.retrieval.scope import WHOLE_LIBRARY, build_searchable_filter
from pincite.retrieval.types import CitationClaim, WebPage
from pincite.scope import Scope

CONTEXT_LENGTH = 200
MAX_LABEL_LENGTH = 500
MAX_BOX_COUNT = 500
NO_WEB_PAGES: Mapping[str, WebPage] = MappingProxyType({})


@dataclass(frozen=True, slots=True)
class Excerpt:
    """The range `[start, end)` of the source text, with its wording and surroundings."""

    start: int
    end: int
    quote: str
    context_before: str
    context_after: str


async def verify_citation(
    session: AsyncSession,
    claim: CitationClaim,
    *,
    user_id: UUID,
    scope: Scope | None = None,
    web_pages: Mapping[str, WebPage] = NO_WEB_PAGES,
    n: int = 1,
) -> Citation | None:
    """Returns citation `n`, rebuilt from its source, or None if the source lacks the quote.

    The source is a ready document of `user_id` in `scope` (by default the whole library), or one
    of `web_pages`, which are keyed by URL.
    """
    if claim.document_id is not None:
        return await _verify_document_claim(session, claim, user_id, scope or WHOLE_LIBRARY, n)
    page = web_pages.get(claim.url or "")
    return _verify_web_claim(claim, page, n) if page else None


async def _verify_document_claim(
    session: AsyncSession, claim: CitationClaim, user_id: UUID, scope: Scope, n: int
) -> Citation | None:
    statement = (
        select(Chunk, Document, Document.page_labels[claim.page or 0])
        .join(Document)
        .where(build_searchable_filter(user_id, scope))
        .where(Document.id == claim.document_id, Chunk.page == claim.page)
        .order_by(Chunk.position)
    )
    rows = (await session.execute(statement)).all()
    chunks = [chunk for chunk, _, _ in rows]
    excerpt = _find_excerpt(" ".join(chunk.text for chunk in chunks), claim.quote)
    if excerpt is None:
        return None
    _, document, page_label = rows[0]
    boxes, headings = _locate_excerpt(chunks, excerpt)
    return Citation(
        n=n,
        kind=CitationKind.DOCUMENT,
        title=document.title[:MAX_LABEL_LENGTH],
        source_label=format_document_label(document)[:MAX_LABEL_LENGTH],
        quote=excerpt.quote,
        context_before=excerpt.context_before,
        context_after=excerpt.context_after,
        section=headings[-1][:MAX_LABEL_LENGTH] if headings else None,
        document_id=document.id,
        file_version=document.file_version,
        page=claim.page,
        page_label=page_label or str(claim.page),
        bbox=[list(box) for box in _merge_line_boxes(boxes)[:MAX_BOX_COUNT]],
        url=None,
    )


def _verify_web_claim(claim: CitationClaim, page: WebPage, n: int) -> Citation | None:
    excerpt = _find_excerpt(page.text[:MAX_WEB_TEXT_LENGTH], claim.quote)
    if excerpt is None:
        return None
    source = build_web_source(page)
    return Citation(
        n=n,
        kind=CitationKind.WEB,
        title=source.title[:MAX_LABEL_LENGTH],
        source_label=source.label[:MAX_LABEL_LENGTH],
        quote=excerpt.quote,
        context_before=excerpt.context_before,
        context_after=excerpt.context_after,
        section=None,
        document_id=None,
        file_version=None,
        page=None,
        page_label=None,
        bbox=None,
        url=page.url,
    )


def _find_excerpt(text: str, quote: str) -> Excerpt | None:
    text_range = find_quote(text, quote)
    if text_range is None:
        return None
    start, end = text_range
    words_before = text[max(0, start - CONTEXT_LENGTH) : start].split()
    words_after = text[end : end + CONTEXT_LENGTH].split()
    # A context that was cut loses its outermost word, which may be incomplete.
    return Excerpt(
        start,
        end,
        quote=" ".join(text[start:end].split()),
        context_before=" ".join(words_before[1:] if start > CONTEXT_LENGTH else words_before),
        context_after=" ".join(
            words_after[:-1] if end + CONTEXT_LENGTH < len(text) else words_after
        ),
    )


def _locate_excerpt(chunks: Sequence[Chunk], excerpt: Excerpt) -> tuple[list[Box], list[str]]:
    """Returns the boxes of `excerpt`, and the headings of the chunk in which it starts."""
    boxes: list[Box] = []
    headings: list[str] = []
    offset = 0
    for chunk in chunks:
        start, end = excerpt.start - offset, excerpt.end - offset
        if start >= 0:
            headings = chunk.headings
        if start < len(chunk.text) and end > 0:
            for (first, last), lines in zip(
                chunk.sentence_ranges, chunk.sentence_boxes, strict=True
            ):
                boxes += clip_boxes(Sentence(first, last, lines), start, end)
        offset += len(chunk.text) + 1
    return boxes, headings


def _merge_line_boxes(boxes: Sequence[Box]) -> list[Box]:
    """Joins the boxes of sentences that meet on one line."""
    merged: list[Box] = []
    for box in boxes:
        if merged and _continues_line(merged[-1], box):
            left, top, _, bottom = merged.pop()
            merged.append((left, min(top, box[1]), box[2], max(bottom, box[3])))
        else:
            merged.append(box)
    return merged


def _continues_line(previous: Box, box: Box) -> bool:
    height = previous[3] - previous[1]
    is_level = abs((box[1] + box[3]) - (previous[1] + previous[3])) / 2 < height / 3
    is_horizontal = height < previous[2] - previous[0]
    return is_level and is_horizontal and abs(box[0] - previous[2]) < height < box[2] - previous[0]
