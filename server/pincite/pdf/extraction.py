"""Combines the pages of a PDF into its chunks, page labels and metadata."""

import hashlib
import pickle
from dataclasses import replace
from pathlib import Path

from pincite.pdf.chunks import build_chunk
from pincite.pdf.files import count_pages, open_pdf, read_info
from pincite.pdf.headings import measure_body_style
from pincite.pdf.layout import Page
from pincite.pdf.margins import find_content_blocks, find_page_labels
from pincite.pdf.metadata.front_matter import read_front_matter
from pincite.pdf.normalization import build_vocabulary
from pincite.pdf.pages import read_pages, render_thumbnail
from pincite.pdf.paragraphs import classify_blocks, join_paragraphs
from pincite.pdf.reading_order import order_blocks
from pincite.pdf.types import ChunkKind, ExtractedChunk, ExtractedDocument


def hash_text(pages: list[Page], chunks: list[ExtractedChunk]) -> str | None:
    text = " ".join(chunk.text for chunk in chunks if chunk.kind is not ChunkKind.FRONT_MATTER)
    if not text or any(page.needs_ocr or page.has_annotations for page in pages):
        return None
    return hashlib.sha256(text.encode()).hexdigest()


def assemble_document(path: Path, pages: list[Page]) -> ExtractedDocument:
    """Leaves the thumbnail empty, so that another process can render it meanwhile."""
    items = [
        (page, block)
        for page, blocks in zip(pages, find_content_blocks(pages), strict=True)
        for block in order_blocks(blocks)
    ]
    body = measure_body_style([block for _, block in items])
    vocabulary = build_vocabulary(line.text for _, block in items for line in block.lines)
    with open_pdf(path) as pdf:
        metadata, front_matter = read_front_matter(pages, body, read_info(pdf))
    paragraphs = join_paragraphs(classify_blocks(items, body, set(front_matter)))
    chunks = [build_chunk(paragraph, vocabulary) for paragraph in paragraphs]
    return ExtractedDocument(
        page_count=len(pages),
        page_labels=find_page_labels(pages),
        chunks=chunks,
        metadata=metadata,
        thumbnail_jpeg=b"",
        ocr_pages=[page.number for page in pages if page.needs_ocr],
        text_sha256=hash_text(pages, chunks),
    )


def read_batch(path: Path, indexes: range) -> bytes:
    """Returns serialized pages, which the parent process passes on without decoding them."""
    return pickle.dumps(read_pages(path, indexes))


def assemble_batches(path: Path, batches: list[bytes]) -> ExtractedDocument:
    return assemble_document(path, [page for batch in batches for page in pickle.loads(batch)])


def extract_document(path: Path) -> ExtractedDocument:
    """Extracts in the calling process. `PdfProcessor` does the same in child processes."""
    pages = read_pages(path, range(count_pages(path)))
    return replace(assemble_document(path, pages), thumbnail_jpeg=render_thumbnail(path))
