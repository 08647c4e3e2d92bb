"""Decides whether a merge may discard a file. A merge must lose nothing of the user's."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pincite.models.document import Document, FileOrigin
from pincite.models.highlight import Highlight
from pincite.models.posting import Posting

# Another version of a paper repeats most of its terms, and a supplement does not.
MIN_SHARED_TERM_RATIO = 0.6


async def is_file_redundant(session: AsyncSession, discarded: Document, kept: Document) -> bool:
    if discarded.file_origin in (None, FileOrigin.ABSTRACT) or _has_same_content(discarded, kept):
        return True
    if discarded.file_origin is FileOrigin.UPLOAD or await _has_highlights(session, discarded):
        return False
    return await _shares_most_terms(session, discarded, kept)


def _has_same_content(discarded: Document, kept: Document) -> bool:
    has_same_text = discarded.text_sha256 is not None and discarded.text_sha256 == kept.text_sha256
    return has_same_text or discarded.file_sha256 == kept.file_sha256


async def _has_highlights(session: AsyncSession, document: Document) -> bool:
    query = select(Highlight.id).filter_by(document_id=document.id, deleted_at=None).limit(1)
    return await session.scalar(query) is not None


async def _shares_most_terms(session: AsyncSession, discarded: Document, kept: Document) -> bool:
    """Also true if `discarded` has no index, because it failed or is still being indexed."""
    kept_terms = select(Posting.term).filter_by(document_id=kept.id).correlate(None)
    counts = await session.execute(
        select(func.count().filter(Posting.term.in_(kept_terms)), func.count()).where(
            Posting.document_id == discarded.id
        )
    )
    shared_count, term_count = counts.one()
    return shared_count >= MIN_SHARED_TERM_RATIO * term_count
