"""Reads a PDF's text, geometry and metadata."""

import io
import re
from pathlib import Path

from pincite.pdf.files import open_pdf
from pincite.pdf.types import ChunkKind, ExtractedChunk, ExtractedDocument, PaperMetadata, Sentence


def extract_document(path: Path) -> ExtractedDocument:
    chunks, ocr_pages = [], []
    with open_pdf(path) as pdf:
        for number, page in enumerate(pdf, start=1):
            width, height = page.get_size()
            text_page = page.get_textpage()
            text = re.sub(r"[\s\x00-\x1f\ufffe]", " ", text_page.get_text_range())
            sentences = []
            for match in re.finditer(r"\S.{0,398}?(?:[.?!](?= )|$)|\S.{0,399}", text):
                count = text_page.count_rects(match.start(), len(match[0]))
                boxes = [
                    (left / width, 1 - top / height, right / width, 1 - bottom / height)
                    for left, bottom, right, top in map(text_page.get_rect, range(count))
                ]
                sentences.append(Sentence(match.start(), match.end(), boxes))
            if sentences:
                chunks.append(ExtractedChunk(number, text, ChunkKind.BODY, sentences, [], False))
            else:
                ocr_pages.append(number)
        thumbnail = io.BytesIO()
        pdf[0].render(scale=320 / max(pdf[0].get_size())).to_pil().save(thumbnail, "JPEG")
        metadata = PaperMetadata(title=pdf.get_metadata_value("Title") or None)
        return ExtractedDocument(len(pdf), None, chunks, metadata, thumbnail.getvalue(), ocr_pages)
