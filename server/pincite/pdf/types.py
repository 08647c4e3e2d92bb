"""The results of reading a PDF."""

from dataclasses import dataclass, field
from enum import StrEnum
from typing import Literal

# Left, top, right and bottom, as fractions of the displayed page with the origin at top left.
Box = tuple[float, float, float, float]


class ChunkKind(StrEnum):
    BODY = "body"
    ABSTRACT = "abstract"
    CAPTION = "caption"
    TABLE = "table"
    FRONT_MATTER = "front_matter"
    REFERENCE = "reference"


@dataclass(frozen=True, slots=True)
class Sentence:
    """The range `[start, end)` of its chunk's text, with one box per line."""

    start: int
    end: int
    boxes: list[Box]
    continues_on_next_page: bool = False


@dataclass(frozen=True, slots=True)
class ExtractedChunk:
    """The part of one paragraph, caption or table that lies on one page."""

    page: int
    text: str
    kind: ChunkKind
    sentences: list[Sentence]
    # The enclosing headings without their numbers, outermost first.
    headings: list[str]
    is_section_start: bool


@dataclass(frozen=True, slots=True)
class PaperMetadata:
    title: str | None = None
    # Each name is written "Given Family".
    authors: list[str] = field(default_factory=list)
    year: int | None = None
    venue: str | None = None
    volume: str | None = None
    pages: str | None = None
    doi: str | None = None
    arxiv_id: str | None = None


@dataclass(frozen=True, slots=True)
class ExtractedDocument:
    page_count: int
    # The number printed on each page; None if every label equals its physical page number.
    page_labels: list[str] | None
    # In reading order, without running headers, footers and line numbers.
    chunks: list[ExtractedChunk]
    metadata: PaperMetadata
    thumbnail_jpeg: bytes
    # The 1-based pages whose text is missing or unreadable.
    ocr_pages: list[int]
    # Equal for copies that differ only in stamps and margins. None if the text does not cover
    # the file's content: it has no text, a page that needs OCR, or a reader's annotations.
    text_sha256: str | None


@dataclass(frozen=True, slots=True)
class TextLocation:
    """The 1-based page on which a text was found, with one box per line."""

    page: int
    boxes: list[Box]


@dataclass(frozen=True, slots=True)
class ArticleBlock:
    """Plain text: markup in it is printed literally."""

    kind: Literal["heading", "paragraph", "list_item", "quote"]
    text: str


@dataclass(frozen=True, slots=True)
class Article:
    """A web article or an abstract, to be typeset as a PDF."""

    title: str
    blocks: list[ArticleBlock]
    authors: list[str] = field(default_factory=list)
    year: int | None = None
    venue: str | None = None
    url: str | None = None
