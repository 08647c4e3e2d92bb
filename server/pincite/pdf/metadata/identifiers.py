"""Finds the paper's own DOI and arXiv id, as opposed to those that it cites."""

import re
from collections import Counter

from pincite.pdf.layout import Block

DOI_PATTERN = re.compile(r"\b10\.\d{4,9}/[^\s\"<>|]{3,150}")
# How publishers introduce a paper's own DOI. A footnote or a reference starts differently.
DOI_CUE_PATTERN = re.compile(
    r"^(?:doi\b|https?://(?:dx\.)?doi\.org|digital object identifier|citation\b|©|copyright\b)"
    r"|(?:cite|link to) this (?:article|paper)|how to cite|cite as\b|acm isbn|acm reference"
    r"|^[^\W\d][\w .]{2,40} \d{4};\d+\S+ doi:",
    re.IGNORECASE,
)
# Templates ship with these, so unrelated manuscripts share them.
PLACEHOLDER_DOI_PATTERN = re.compile(r"x{4}|n{5}|0{7}|1122445\.1122456|/123[_4]4?|\.doi$")
DOWNLOAD_SUFFIX_PATTERN = re.compile(r"(?:/\d+/[^/]+)?\.pdf$|/(?:full|abstract|epdf|pdf)$")
ARXIV_STAMP_PATTERN = re.compile(
    r"arXiv: ?(?P<id>\d{4}\.\d{4,5}|[a-z-]+(?:\.[A-Z]{2})?/\d{7})v\d+"
    r"(?: \[[\w.-]+\])? \d{1,2} [A-Z][a-z]{2} (?P<year>\d{4})"
)


def find_arxiv_stamp(blocks: list[Block]) -> re.Match[str] | None:
    """Matches the stamp that arXiv prints in the margin, with the groups `id` and `year`."""
    return next(filter(None, (ARXIV_STAMP_PATTERN.search(block.text) for block in blocks)), None)


def list_dois(text: str) -> list[str]:
    """Returns lowercase DOIs. One that a newline splits after punctuation is joined again."""
    text = re.sub(r"(?:(?<=/)|(?<=\b10\.))\n|(?<=[.-])\n(?=[a-z\d]\S*\d\S*\s*$)", "", text)
    dois = []
    for match in DOI_PATTERN.finditer(text):
        doi = DOWNLOAD_SUFFIX_PATTERN.sub("", match[0].lower()).rstrip(".,;:]")
        doi = doi.rstrip(").") if doi.count(")") > doi.count("(") else doi
        # Without a digit, it is the start of a DOI whose underscores TeX drew as rules.
        if re.search(r"/.*\d", doi) and not PLACEHOLDER_DOI_PATTERN.search(doi):
            dois.append(doi)
    return dois


def get_multiline_text(block: Block) -> str:
    return "\n".join(line.text for line in block.lines)


def is_own_doi_block(block: Block) -> bool:
    return DOI_CUE_PATTERN.search(block.text) is not None or any(
        line.text.startswith(("DOI", "doi:")) for line in block.lines
    )


def find_doi(info_text: str, margin_blocks: list[Block], front_blocks: list[Block]) -> str | None:
    """`front_blocks` must end before the reference list."""
    # A footnote, which starts with its number, can be the last row of a page.
    blocks = [block for block in margin_blocks if not re.match(r"[\d*∗†]{1,2} ?\D", block.text)]
    blocks += filter(is_own_doi_block, front_blocks)
    texts = [info_text, *map(get_multiline_text, blocks)]
    counts = Counter(doi for text in texts for doi in list_dois(text))
    # The DOI of a figure, or a download address, extends that of the paper.
    for doi in list(counts):
        counts[doi] += sum(other.startswith((f"{doi}.", f"{doi}/")) for other in counts) * 2
    return max(counts, key=lambda doi: counts[doi], default=None)
