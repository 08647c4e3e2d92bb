"""Citation keys for a user's sources."""

import re
import unicodedata
from collections.abc import Sequence
from itertools import chain, count
from string import ascii_lowercase
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pincite.citations import Citation
from pincite.drafts.csl import CslItem, build_document_item, build_web_item, get_site_name
from pincite.models.document import Document
from pincite.retrieval.labels import format_document_label

MAX_KEY_LENGTH = 30
VALID_IMPORTED_KEY = re.compile(r"[\w:.+/&?-]+")


class Bibliography:
    """Gives each source a key that is the same in every export of the library."""

    def __init__(self, documents: Sequence[Document]) -> None:
        """`documents` are oldest first and include deleted ones, which keep their keys reserved."""
        self._documents = {document.id: document for document in documents}
        self._folded_keys: set[str] = set()
        self._items: dict[UUID | str, CslItem] = {}
        originals = [document for document in documents if not document.merged_into_id]
        for document in sorted(originals, key=_get_key_priority):
            key = _get_imported_key(document) or _build_key(format_document_label(document))
            self._items[document.id] = build_document_item(document, self._reserve_key(key))

    def get_document_item(self, document_id: UUID) -> CslItem | None:
        document = self._documents.get(document_id)
        if document and document.merged_into_id:
            return self.get_document_item(document.merged_into_id)
        return self._items.get(document_id)

    def get_cited_item(self, citation: Citation) -> CslItem | None:
        if citation.document_id:
            return self.get_document_item(citation.document_id)
        if citation.url and citation.url not in self._items:
            key = self._reserve_key(_build_key(get_site_name(citation.url)))
            self._items[citation.url] = build_web_item(citation.url, citation.title, key)
        return self._items.get(citation.url or "")

    def _reserve_key(self, base_key: str) -> str:
        """BibTeX compares keys without case."""
        suffixes = chain([""], ascii_lowercase[1:], (f"-{index}" for index in count(2)))
        keys = (base_key + suffix for suffix in suffixes)
        key = next(key for key in keys if key.lower() not in self._folded_keys)
        self._folded_keys.add(key.lower())
        return key


async def load_bibliography(session: AsyncSession, user_id: UUID) -> Bibliography:
    query = select(Document).filter_by(user_id=user_id).order_by(Document.added_at, Document.id)
    return Bibliography((await session.scalars(query)).all())


def _get_imported_key(document: Document) -> str | None:
    key = document.citation_key
    return key if key and VALID_IMPORTED_KEY.fullmatch(key) else None


def _get_key_priority(document: Document) -> int:
    """Imported keys are reserved first, by live documents before deleted ones."""
    if _get_imported_key(document):
        return 1 if document.deleted_at else 0
    return 2


def _build_key(label: str) -> str:
    letters = re.sub(r"[^a-z0-9]", "", unicodedata.normalize("NFKD", label).lower())
    return (letters if letters[:1].isalpha() else f"source{letters}")[:MAX_KEY_LENGTH]
