"""Short papers that are indexed directly, without a PDF."""

import re
from typing import NamedTuple
from uuid import uuid4

from pincite.models.document import Document, DocumentSource, ProcessingStatus
from pincite.pdf.types import ChunkKind, ExtractedChunk, Sentence
from pincite.retrieval.index import replace_index


class Paper(NamedTuple):
    title: str
    family_name: str
    year: int
    # One page for each section.
    text_by_heading: dict[str, str]


NAPS = Paper(
    "A short nap improves recall",
    "Okafor",
    2024,
    {
        "Methods": "We enrolled 84 students in a randomized trial. Each took 5 µg of melatonin.",
        "Results": "Participants who napped recalled 21% more word pairs the next morning.",
    },
)
SPINDLES = Paper(
    "Sleep spindles in older adults",
    "Lindqvist",
    2022,
    {
        "Methods": "We recruited 61 adults from two clinics and recorded their sleep.",
        "Results": "We found that spindle density predicted a gain of 9% in older adults.",
    },
)
CAFFEINE = Paper(
    "Caffeine does not replace rest",
    "Tanaka",
    2021,
    {"Results": "We found that caffeine raised alertness but left memory unchanged."},
)


def build_chunk(page, heading, text):
    sentences = [
        Sentence(*match.span(), [(0.1, 0.1, 0.9, 0.12)])
        for match in re.finditer(r"\S.*?(?:\.(?= )|$)", text)
    ]
    return ExtractedChunk(page, text, ChunkKind.BODY, sentences, [heading], is_section_start=True)


async def add_paper(context, client, paper, processing=ProcessingStatus.READY):
    document = Document(
        id=uuid4(),
        user_id=client.user_id,
        sync_cursor=0,
        title=paper.title,
        authors=[f"Alex {paper.family_name}"],
        year=paper.year,
        source=DocumentSource.UPLOAD,
        processing=processing,
        file_version=1,
        page_count=len(paper.text_by_heading),
    )
    sections = enumerate(paper.text_by_heading.items(), start=1)
    async with context.sessions.begin() as session:
        session.add(document)
        await session.flush()
        await replace_index(session, document, [build_chunk(page, *one) for page, one in sections])
    return str(document.id)
