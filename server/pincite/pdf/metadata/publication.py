"""Reads where and when a paper was published from its headers, footers and notices."""

import re
from dataclasses import dataclass

YEAR = r"(?<![\d./-])(?P<year>1[89]\d\d|20\d\d)(?![\d/]|[.-]\d)"
MONTH = (
    r"(?:jan|ene|feb|mar|apr|abr|ma[iy]|jun|jul|aug|ago|sep|o[ck]t|nov|de[cz]|dic)[a-zé]{0,7}\.?"
)
VENUE = r"(?:^|et al\.,? |from )(?P<venue>[A-Z][^\d:|©@]{2,90}?)[,.]? "
VOLUME = r"(?P<volume>\d{1,4})(?: ?\(\d{1,3}\))?"
PAGES = r"(?P<pages>e?\d+(?: ?[–-] ?\d+)?)"
# Most specific first.
CITATION_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        rf"{VENUE}\(?{YEAR}\)?[,;]? ?{VOLUME}[,:] ?{PAGES}",
        rf"{VENUE}{VOLUME}[,:] ?{PAGES},? \(?{YEAR}",
        rf"{VENUE}{VOLUME} \({YEAR}\)(?:,? {PAGES})?",
        rf"(?P<venue>(?:Proceedings|Findings) of .{{5,160}}?), pages {PAGES}",
        rf"{VENUE}(?i:vol(?:\.|ume)) ?{VOLUME}(?:.{{0,50}}?(?i:pp\.|pages) {PAGES})?",
    )
]
# In order of reliability.
YEAR_PATTERNS = [
    re.compile(pattern, re.IGNORECASE)
    for pattern in (
        rf"\b(?:published|posted|publication date|publicado)\b.{{0,45}}?{YEAR}",
        rf"(?:©|copyright\b|^c (?=\d)).{{0,30}}?{YEAR}",
        rf"\b(?:accepted|aceptado)\b.{{0,30}}?{YEAR}",
        rf"\b{MONTH},? ?(?:\d\d?(?:st|nd|rd|th)?(?:[–-]\d\d?)?[,.]? )?{YEAR}",
    )
]
BRACKETED_YEAR_PATTERN = re.compile(rf"\({YEAR}\)")
ANY_YEAR_PATTERN = re.compile(YEAR)
DOWNLOAD_NOTICE_PATTERN = re.compile(r"download|retrieved|accessed|licensed use", re.IGNORECASE)


@dataclass(frozen=True, slots=True)
class Publication:
    venue: str | None = None
    volume: str | None = None
    pages: str | None = None
    year: int | None = None


def find_publication(texts: list[str]) -> Publication:
    """Parses the first citation line, such as "Metabolites 2014, 4, 932-945"."""
    for pattern in CITATION_PATTERNS:
        for match in filter(None, map(pattern.search, texts)):
            fields = match.groupdict()
            pages, year = fields.get("pages"), fields.get("year")
            return Publication(
                venue=re.split(r"et al\.,? (?:/ )?| from ", match["venue"])[-1].strip(" /,"),
                volume=fields.get("volume"),
                pages=re.sub(" ?[–-] ?", "-", pages) if pages else None,
                year=int(year) if year else None,
            )
    return Publication()


def find_year(margin_texts: list[str], note_texts: list[str]) -> int | None:
    """Searches running headers and footers, and the short notes of the first pages."""
    published, *others = YEAR_PATTERNS
    searches = [
        (published, note_texts + margin_texts),
        (others[-1], margin_texts),
        (others[0], note_texts + margin_texts),
        (ANY_YEAR_PATTERN, margin_texts),
        *((pattern, note_texts) for pattern in [*others[1:], BRACKETED_YEAR_PATTERN]),
    ]
    for pattern, texts in searches:
        for text in texts:
            if (match := pattern.search(text)) and not DOWNLOAD_NOTICE_PATTERN.search(text):
                return int(match["year"])
    return None
