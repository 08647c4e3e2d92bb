"""Combines the metadata of a paper, and tells which blocks are front matter."""

import re
from collections.abc import Mapping
from itertools import takewhile

from pincite.pdf.blocks import ABSTRACT_LABEL_PATTERN
from pincite.pdf.headings import REFERENCE_NAMES, BodyStyle, is_standard_heading, parse_heading
from pincite.pdf.layout import Block, Page, ends_sentence
from pincite.pdf.margins import find_margin_blocks
from pincite.pdf.metadata.authors import AFFILIATION_PATTERN, choose_authors, find_authors
from pincite.pdf.metadata.identifiers import find_arxiv_stamp, find_doi
from pincite.pdf.metadata.publication import find_publication, find_year
from pincite.pdf.metadata.title import (
    MAX_TITLE_LENGTH,
    TitleCandidate,
    choose_title,
    find_repeated_title,
    find_title,
    measure_style_below_title,
)
from pincite.pdf.normalization import fold_text, normalize_word
from pincite.pdf.types import PaperMetadata

# A cover page and the paper's own first page.
FRONT_PAGE_COUNT = 2
MAX_NOTE_LENGTH = 600
MIN_ABSTRACT_LENGTH = 200
NOTICE_PATTERN = re.compile(
    r"^\W{0,3}(?:index terms|ccs concepts|acm reference|citation|editor|e-?mail|correspond\w+"
    r"|received|accepted|published|submitted|copyright|doi|author affiliations)\b ?[:\d—]"
    r"|^key ?words\b|^permission to make|^https?://\S+$|(?:cite|link to) this article|©"
    r"|creative commons|all rights reserved|corresponding author|contributed equally"
    r"|equal contribution",
    re.IGNORECASE,
)
# These also occur within real paragraphs.
ADDRESS_PATTERN = re.compile(r"\w@\w+\.\w|\bdoi(?::|\.org)", re.IGNORECASE)


def clean_info_value(value: str) -> str:
    text = re.sub(r"</?\w{1,10}>", "", value[: 10 * MAX_TITLE_LENGTH])
    return " ".join(filter(None, map(normalize_word, text.split())))


def list_blocks_before_references(pages: list[Page]) -> list[Block]:
    blocks = (block for page in pages for block in page.blocks)
    return list(
        takewhile(lambda block: not REFERENCE_NAMES.fullmatch(fold_text(block.text[:40])), blocks)
    )


def list_header_blocks(
    title: TitleCandidate, author_blocks: list[Block], body: BodyStyle
) -> list[Block]:
    """Returns the title, the authors and the short blocks around them, up to the first text."""
    text_tops = [
        block.top
        for block in title.page.blocks
        if block.top > title.blocks[0].top
        and block not in author_blocks
        and (is_standard_heading(block.text) or is_paragraph(block))
    ]
    # Without authors this may not be a paper, and what follows the title is content.
    bottom = min(text_tops, default=0.0) if author_blocks else 0.0
    others = [
        block
        for block in title.page.blocks
        if block.bottom < bottom
        and (AFFILIATION_PATTERN.search(block.text) or not ends_sentence(block.text))
    ]
    last = max(others, key=lambda block: block.bottom, default=None)
    if last and parse_heading(last, body) and not AFFILIATION_PATTERN.search(last.text):
        is_close_to_text = bottom - last.bottom < last.font_size
        others = [block for block in others if block is not last or not is_close_to_text]
    return [*title.blocks, *(block for block in author_blocks if not is_paragraph(block)), *others]


def is_paragraph(block: Block) -> bool:
    lowercase_count = sum(word.islower() for word in block.text.split())
    is_mostly_lowercase = lowercase_count > 0.6 * block.text.count(" ")
    return is_mostly_lowercase and (
        len(block.text) >= MIN_ABSTRACT_LENGTH or ends_sentence(block.text)
    )


def is_notice(block: Block) -> bool:
    has_address = ADDRESS_PATTERN.search(block.text) is not None
    return bool(NOTICE_PATTERN.search(block.text)) or (has_address and not is_paragraph(block))


def list_cover_blocks(page: Page) -> list[Block]:
    """A title page with an abstract is content, unlike a repository's cover page."""
    has_abstract = any(
        is_standard_heading(block.text) or ABSTRACT_LABEL_PATTERN.match(block.text)
        for block in page.blocks
    )
    return [] if has_abstract else page.blocks


def get_creation_year(info: Mapping[str, str], first_page: Page) -> int | None:
    """The date of a scan's file says nothing about the paper."""
    match = re.match(r"(?:D:)?(199\d|20\d\d)", info["CreationDate"])
    is_scan = first_page.needs_ocr or first_page.has_ocr_text
    return int(match[1]) if match and not is_scan else None


def read_front_matter(
    pages: list[Page], body: BodyStyle, raw_info: Mapping[str, str]
) -> tuple[PaperMetadata, list[Block]]:
    """Returns the metadata, and the blocks that describe the paper instead of belonging to it."""
    info = {key: clean_info_value(value) for key, value in raw_info.items()}
    front_pages = [page for page in pages[:FRONT_PAGE_COUNT] if not page.needs_ocr]
    body = measure_style_below_title(pages, body)
    title = find_title(front_pages, body, info["Title"])
    cover_blocks = []
    if title and (repeated_title := find_repeated_title(title, front_pages, body)):
        cover_blocks = list_cover_blocks(title.page)
        title = repeated_title if find_authors(repeated_title)[0] else title
    printed_names, author_blocks = find_authors(title) if title else ([], [])

    blocks = list_blocks_before_references(front_pages)
    margin_blocks = [
        block for page in front_pages for block in find_margin_blocks(page) if block in blocks
    ]
    notes = [block for block in blocks if len(block.text) <= MAX_NOTE_LENGTH]
    header_blocks = list_header_blocks(title, author_blocks, body) if title else []
    notices = [block for block in notes if is_notice(block)]
    margin_texts = [block.text for block in margin_blocks if not is_paragraph(block)]
    note_texts = [block.text for block in notes if block in notices or not is_paragraph(block)]
    publication = find_publication([*margin_texts, info["Subject"]])
    stamp = find_arxiv_stamp(blocks)
    metadata = PaperMetadata(
        title=choose_title(
            title.text if title else "", info["Title"][:MAX_TITLE_LENGTH], front_pages
        ),
        authors=choose_authors(
            printed_names, info["Author"], " ".join(block.text for block in blocks)
        ),
        year=publication.year
        or (int(stamp["year"]) if stamp else find_year(margin_texts, note_texts))
        or get_creation_year(info, pages[0]),
        venue=publication.venue,
        volume=publication.volume,
        pages=publication.pages,
        doi=find_doi(f"{info['Subject']} {info['Title']}", margin_blocks, notes),
        arxiv_id=stamp["id"] if stamp else None,
    )
    return metadata, cover_blocks + header_blocks + notices
