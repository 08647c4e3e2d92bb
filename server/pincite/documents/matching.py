"""Finds the document that already stands for a paper."""

import re
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pincite.documents.metadata import get_identifiers, get_printed_title
from pincite.integrations.paper_indexes.identifiers import PaperIdentifiers
from pincite.integrations.paper_indexes.text import MIN_MAIN_TITLE_LENGTH, fold_title, is_same_title
from pincite.models.document import Document, FileOrigin


def fold_file_name(path: str) -> str:
    """Returns the base name of `path` in a form that survives export, copying and upload."""
    base_name = re.split(r"[/\\]", path)[-1]
    return fold_title(base_name.lower().removesuffix(".pdf"))


def build_title_keys(*titles: str) -> list[str]:
    folded_titles = map(fold_title, titles)
    return [f"title:{title}" for title in folded_titles if len(title) >= MIN_MAIN_TITLE_LENGTH]


def build_file_name_keys(*folded_names: str | None) -> list[str]:
    return [f"file:{name}" for name in folded_names if name]


def build_identifier_filter(*identifier_sets: PaperIdentifiers) -> ColumnElement[bool]:
    dois = [identifiers.doi for identifiers in identifier_sets if identifiers.doi]
    external_ids = [
        external_id
        for identifiers in identifier_sets
        for external_id in identifiers.list_external_ids()
    ]
    return or_(func.lower(Document.doi).in_(dois), Document.external_id.in_(external_ids))


async def list_live_documents(
    session: AsyncSession, user_id: UUID, *conditions: ColumnElement[bool]
) -> Sequence[Document]:
    """Returns the oldest first."""
    query = select(Document).filter_by(user_id=user_id, deleted_at=None).where(*conditions)
    return (await session.scalars(query.order_by(Document.added_at))).all()


async def list_originals(session: AsyncSession, document: Document) -> list[Document]:
    """Returns the other documents of the same paper: by bytes, identifier, title or file name."""
    identifiers = get_identifiers(document)
    title_keys = build_title_keys(document.title, get_printed_title(document))
    file_name_keys = build_file_name_keys(fold_file_name(document.upload_file_name or ""))
    candidates = await list_live_documents(
        session,
        document.user_id,
        Document.id != document.id,
        or_(
            Document.file_sha256.in_([document.file_sha256]),
            build_identifier_filter(identifiers),
            Document.match_keys.overlap([*title_keys, *file_name_keys]),
        ),
    )
    originals = [
        candidate
        for candidate in candidates
        if _is_same_file(document, candidate) or _is_same_identified_paper(document, candidate)
    ]
    # Two entries can share a title, so only a bare PDF attaches by title or file name.
    if originals or document.has_bibliographic_record:
        return originals
    entries = [candidate for candidate in candidates if _can_attach(document, candidate)]
    return _match_single_entry(entries, title_keys) or _match_single_entry(entries, file_name_keys)


def _is_same_file(document: Document, candidate: Document) -> bool:
    return document.has_real_pdf and document.file_sha256 == candidate.file_sha256


def _is_same_identified_paper(document: Document, candidate: Document) -> bool:
    if not get_identifiers(document).overlaps(get_identifiers(candidate)):
        return False
    if not (document.has_real_pdf and candidate.has_real_pdf):
        return True
    # A comment or a correction prints the DOI of the paper that it discusses.
    return is_same_title(get_printed_title(document), get_printed_title(candidate))


def _can_attach(document: Document, entry: Document) -> bool:
    is_other_paper = get_identifiers(document).conflicts_with(get_identifiers(entry))
    return entry.file_origin is not FileOrigin.UPLOAD and not is_other_paper


def _match_single_entry(entries: list[Document], keys: list[str]) -> list[Document]:
    """A key that several entries share, such as the file name "fulltext", identifies none."""
    matches = [entry for entry in entries if not set(keys).isdisjoint(entry.match_keys)]
    return matches if len(matches) == 1 else []
