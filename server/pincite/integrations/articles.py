"""Extracts the main text of a web page."""

import re
from collections.abc import Iterator
from typing import Literal

import trafilatura
from lxml.etree import _Element
from trafilatura.settings import Document

from pincite.integrations.plain_text import format_script, normalize_text, parse_year
from pincite.integrations.url_fetcher import FetchedResource
from pincite.pdf.types import Article, ArticleBlock

BlockKind = Literal["heading", "paragraph", "list_item", "quote"]

HTML_MEDIA_TYPES = ("text/html", "application/xhtml+xml")
# Less text than this is a login form, an error page or a list of links.
MIN_ARTICLE_LENGTH = 400
# Bot challenges are short; a longer text that matches the pattern merely discusses them.
MAX_CHALLENGE_LENGTH = 1500

_CHALLENGE = re.compile(
    r"enable (?:javascript|cookies)|javascript is (?:disabled|required)|captcha"
    r"|checking your browser|(?:verify|confirm) (?:that )?you are (?:a )?human",
    re.IGNORECASE,
)
_BLOCK_KINDS: dict[object, BlockKind] = {"head": "heading", "item": "list_item", "quote": "quote"}
_BLOCK_TAGS = ("head", "item", "list", "p", "quote", "row", "table", "div")


def extract_article(resource: FetchedResource) -> Article | None:
    """Returns the page's main text, or None if it has none. Call it in a child process."""
    if resource.media_type not in HTML_MEDIA_TYPES:
        return None
    document = trafilatura.bare_extraction(
        resource.body,
        url=resource.url,
        with_metadata=True,
        include_comments=False,
        include_formatting=True,
        # Without these options a copyright year becomes the date.
        date_extraction_params={"extensive_search": False, "original_date": True},
    )
    if not isinstance(document, Document):
        return None
    title = normalize_text(document.title or resource.url)
    blocks = [block for block in _collect_blocks(document.body) if block.text not in ("", title)]
    if not _is_article_text(" ".join(block.text for block in blocks)):
        return None
    return Article(
        title=title,
        blocks=blocks,
        authors=[normalize_text(name) for name in (document.author or "").split(";") if name],
        year=parse_year(document.date or ""),
        venue=normalize_text(document.sitename or "") or None,
        url=resource.url,
    )


def _is_article_text(text: str) -> bool:
    is_challenge = len(text) <= MAX_CHALLENGE_LENGTH and _CHALLENGE.search(text) is not None
    return len(text) >= MIN_ARTICLE_LENGTH and not is_challenge


def _collect_blocks(
    element: _Element, parent_kind: BlockKind = "paragraph"
) -> Iterator[ArticleBlock]:
    """Yields the blocks of trafilatura's XML tree in reading order. A table row is one block."""
    kind = _BLOCK_KINDS.get(element.tag, parent_kind)
    if element.tag == "row":
        cell_texts = (normalize_text(_get_inline_text(cell)) for cell in element)
        yield ArticleBlock(kind, " | ".join(filter(None, cell_texts)))
        return
    text = element.text or ""
    for child in element:
        if child.tag in _BLOCK_TAGS:
            yield ArticleBlock(kind, normalize_text(text))
            yield from _collect_blocks(child, kind)
            text = ""
        else:
            text += _get_inline_text(child)
        text += child.tail or ""
    yield ArticleBlock(kind, normalize_text(text))


def _get_inline_text(element: _Element) -> str:
    text = (element.text or "") + "".join(
        _get_inline_text(child) + (child.tail or "") for child in element
    )
    if element.get("rend") in ("#sup", "#sub"):
        return format_script(text, is_superscript=element.get("rend") == "#sup")
    return f" {text} " if element.tag in ("lb", *_BLOCK_TAGS) else text
