"""Describes papers and web pages as CSL-JSON items."""

from dataclasses import dataclass, field
from typing import Literal
from urllib.parse import urlsplit

from pincite.integrations.paper_indexes.names import CslName, build_name, parse_inverted_name
from pincite.models.document import Document, FileOrigin
from pincite.retrieval.labels import NAME_SUFFIXES, find_family_name


@dataclass(frozen=True, slots=True)
class CslItem:
    id: str
    type: Literal["article", "article-journal", "webpage"]
    title: str
    author: list[CslName] = field(default_factory=list)
    year: int | None = None
    container_title: str | None = None
    volume: str | None = None
    page: str | None = None
    doi: str | None = None
    url: str | None = None

    def to_json(self) -> dict[str, object]:
        fields = {
            "id": self.id,
            "type": self.type,
            "title": self.title,
            "author": self.author,
            "issued": self.year and {"date-parts": [[self.year]]},
            "container-title": self.container_title,
            "volume": self.volume,
            "page": self.page,
            "DOI": self.doi,
            "URL": self.url,
        }
        return {name: value for name, value in fields.items() if value}


def parse_name(text: str) -> CslName:
    """Reads "Given Family", with an optional suffix, or "Family, Given"."""
    name, _, last_word = text.strip().rpartition(" ")
    has_suffix = last_word.lower() in NAME_SUFFIXES and " " in name
    name, suffix = (name.rstrip(","), last_word) if has_suffix else (text.strip(), "")
    if "," in name:
        return parse_inverted_name(text)
    family_name = find_family_name([name]) or name
    return build_name(family_name, name.removesuffix(family_name), suffix)


def get_names(document: Document) -> list[CslName]:
    return document.structured_authors or [
        parse_name(author) for author in document.authors if author.strip()
    ]


def build_document_item(document: Document, item_id: str) -> CslItem:
    is_web_page = document.file_origin is FileOrigin.ARTICLE and not document.doi
    return CslItem(
        id=item_id,
        type="webpage" if is_web_page else "article-journal" if document.venue else "article",
        title=document.title,
        author=get_names(document),
        year=document.year,
        container_title=document.venue,
        volume=document.volume,
        page=document.pages,
        doi=document.doi,
        url=None if document.doi else document.url,
    )


def build_web_item(url: str, title: str, item_id: str) -> CslItem:
    return CslItem(id=item_id, type="webpage", title=title or url, url=url)


def get_site_name(url: str) -> str:
    return (urlsplit(url).hostname or "").removeprefix("www.")
