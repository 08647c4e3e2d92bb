"""The identifiers of a paper, in the one spelling that is stored and compared."""

import re
from dataclasses import dataclass
from urllib.parse import quote, unquote

# An arXiv id without its version: 2401.01234, 0706.0001, quant-ph/0201082 or math.GT/0309136.
ARXIV_ID_PATTERN = r"\d\d(?:0[1-9]|1[0-2])\.\d{4,5}|[a-z-]{2,20}(?:\.[A-Za-z]{2})?/\d{7}"
MAX_DOI_LENGTH = 255

_DOI = re.compile(r"(?<![\d.])10\.\d{4,9}(?:\.\d+)*/[!-~]+", re.ASCII)
_ARXIV_ID = re.compile(rf"(?<![\w.-])({ARXIV_ID_PATTERN})(?!\d)", re.ASCII | re.IGNORECASE)
_ARXIV_DOI_PREFIX = "10.48550/arxiv."
_OPENING_BRACKETS = {")": "(", "]": "[", "}": "{", ">": "<"}
_SENTENCE_PUNCTUATION = ".,;:!?'\"”’»…。，*"


@dataclass(frozen=True, slots=True)
class PaperIdentifiers:
    doi: str | None = None
    arxiv_id: str | None = None
    pmid: str | None = None
    pmcid: str | None = None

    @classmethod
    def from_doi(cls, text: str | None) -> "PaperIdentifiers":
        """Reads the DOI in `text`. arXiv's own DOIs, which Crossref lacks, become arXiv ids."""
        doi = parse_doi(text or "")
        if doi and doi.startswith(_ARXIV_DOI_PREFIX):
            return cls(arxiv_id=parse_arxiv_id(doi.removeprefix(_ARXIV_DOI_PREFIX)))
        return cls(doi=doi)

    @classmethod
    def from_external_id(cls, external_id: str | None) -> "PaperIdentifiers":
        """Reads one item of `list_external_ids`, such as "arxiv:2401.01234"."""
        scheme, _, value = (external_id or "").partition(":")
        get_value = {scheme: value}.get
        return cls(get_value("doi"), get_value("arxiv"), get_value("pmid"), get_value("pmcid"))

    def __bool__(self) -> bool:
        return bool(self.list_external_ids())

    def merge(self, other: "PaperIdentifiers") -> "PaperIdentifiers":
        """Returns these identifiers, with the missing ones taken from `other`."""
        return PaperIdentifiers(
            doi=self.doi or other.doi,
            arxiv_id=self.arxiv_id or other.arxiv_id,
            pmid=self.pmid or other.pmid,
            pmcid=self.pmcid or other.pmcid,
        )

    def overlaps(self, other: "PaperIdentifiers") -> bool:
        return not set(self.list_external_ids()).isdisjoint(other.list_external_ids())

    def conflicts_with(self, other: "PaperIdentifiers") -> bool:
        """Two DOIs are two papers, even under one title, unless another identifier is shared."""
        return bool(self.doi and other.doi) and not self.overlaps(other)

    def list_external_ids(self) -> list[str]:
        values = {"arxiv": self.arxiv_id, "doi": self.doi, "pmid": self.pmid, "pmcid": self.pmcid}
        return [f"{scheme}:{value}" for scheme, value in values.items() if value]

    def build_url(self) -> str | None:
        """Returns the paper's permanent address."""
        if self.arxiv_id:
            return f"https://arxiv.org/abs/{self.arxiv_id}"
        if self.doi:
            return f"https://doi.org/{quote(self.doi, safe='/():;')}"
        if self.pmid:
            return f"https://pubmed.ncbi.nlm.nih.gov/{self.pmid}/"
        if self.pmcid:
            return f"https://pmc.ncbi.nlm.nih.gov/articles/{self.pmcid}/"
        return None


def parse_doi(text: str) -> str | None:
    """Returns the first DOI in `text`, in lower case."""
    match = _DOI.search(unquote(text))
    if match is None or len(match[0]) > MAX_DOI_LENGTH:
        return None
    doi = strip_trailing_punctuation(match[0]).lower()
    return doi if doi.partition("/")[2] else None


def parse_arxiv_id(text: str) -> str | None:
    """Returns the first arXiv id in `text`, without its version or subject class."""
    match = _ARXIV_ID.search(text)
    return re.sub(r"\.[a-z]{2}/", "/", match[1].lower()) if match else None


def strip_trailing_punctuation(text: str) -> str:
    """Removes the punctuation of a surrounding sentence, keeping balanced brackets."""
    while text:
        last_character = text[-1]
        opening_bracket = _OPENING_BRACKETS.get(last_character)
        is_unbalanced = opening_bracket and text.count(last_character) > text.count(opening_bracket)
        if last_character not in _SENTENCE_PUNCTUATION and not is_unbalanced:
            break
        text = text[:-1]
    return text
