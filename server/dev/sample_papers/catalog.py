"""Loads the sample papers' metadata and typesets their PDFs."""

import json
import tomllib
from dataclasses import asdict, dataclass
from functools import cache
from pathlib import Path

import typst

ROOT_DIRECTORY = Path(__file__).parent


@dataclass(frozen=True, slots=True)
class SamplePaper:
    # The stem of the paper's file in `papers/`.
    name: str
    title: str
    authors: list[str]
    affiliation: str
    year: int
    venue: str
    volume: str
    doi: str
    abstract: str


SAMPLE_PAPERS = [
    SamplePaper(**entry)
    for entry in tomllib.loads((ROOT_DIRECTORY / "catalog.toml").read_text("utf-8"))["papers"]
]


@cache
def build_sample_pdf(name: str) -> bytes:
    """Returns the same bytes on every run. Raises `KeyError` for an unknown `name`."""
    paper = {paper.name: paper for paper in SAMPLE_PAPERS}[name]
    return typst.compile(
        ROOT_DIRECTORY / "journal.typ",
        sys_inputs={"paper": json.dumps(asdict(paper))},
        ignore_system_fonts=True,
    )
