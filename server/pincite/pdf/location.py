"""Finds a quote or a highlight again after the file was replaced."""

from collections.abc import Sequence
from pathlib import Path

from pincite.pdf.extraction import extract_document
from pincite.pdf.types import TextLocation


def locate_texts(path: Path, queries: Sequence[tuple[str, int]]) -> list[TextLocation | None]:
    chunks = extract_document(path).chunks
    locations: list[TextLocation | None] = []
    for text, page_hint in queries:
        matches = [
            TextLocation(chunk.page, [box for item in chunk.sentences for box in item.boxes])
            for chunk in chunks
            if text in chunk.text
        ]
        locations.append(min(matches, key=lambda match: abs(match.page - page_hint), default=None))
    return locations
