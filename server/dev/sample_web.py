"""The pages and index records behind the dev entry's source stand-ins. All are invented."""

from dataclasses import dataclass
from html import escape

from pincite.integrations.paper_indexes.identifiers import PaperIdentifiers
from pincite.integrations.paper_indexes.types import PaperRecord


@dataclass(frozen=True, slots=True)
class SampleArticle:
    url: str
    title: str
    author: str
    date: str
    paragraphs: list[str]


ARTICLE = SampleArticle(
    url="https://example.org/articles/afternoon-naps",
    title="What an afternoon nap does for memory",
    author="Maren Lindqvist",
    date="2025-03-14",
    paragraphs=[
        "A short afternoon nap improves memory for material that was learned in the morning."
        " In laboratory studies, people who nap recall about a fifth more word pairs than"
        " people who rest quietly for the same time.",
        "The benefit depends on slow-wave sleep, which usually begins some twenty minutes after"
        " sleep onset. During that stage the hippocampus replays recent experience, and the"
        " cortex stores a more stable copy of it.",
        "Naps longer than an hour bring a cost. Sleep inertia slows reaction times for up to"
        " thirty minutes after waking, and a late nap delays sleep on the following night.",
        "Most of the evidence comes from students in their twenties. Whether older adults gain"
        " as much from a nap is still an open question.",
    ],
)

PAYWALLED_PAPER = PaperRecord(
    title="Caffeine timing and sleep quality in hospital shift workers",
    identifiers=PaperIdentifiers(doi="10.5555/example.paywalled"),
    authors=["Priya Raman", "Tomás Ferreira"],
    year=2022,
    venue="Journal of Occupational Sleep Research",
    volume="14",
    pages="211-224",
    abstract=(
        "We followed 312 nurses for twelve weeks with caffeine diaries and wrist actigraphy."
        " Caffeine taken in the last four hours of a night shift shortened daytime sleep by"
        " 38 minutes. Caffeine taken early in the shift had no measurable effect on sleep."
    ),
    landing_url="https://journals.example.com/articles/caffeine-timing",
    # Serves the sign-in page, as publishers do.
    pdf_urls=["https://journals.example.com/articles/caffeine-timing.pdf"],
)

RETRACTED_PAPER = PaperRecord(
    title="Background music during sleep doubles vocabulary learning",
    identifiers=PaperIdentifiers(doi="10.5555/example.retracted"),
    authors=["Conrad Vale", "Ilse Marchetti"],
    year=2019,
    venue="Reports in Applied Memory",
    volume="7",
    pages="45-52",
    abstract=(
        "Twenty-four students heard either music or silence during sleep after a vocabulary"
        " lesson. The music group recalled twice as many words on the following morning."
    ),
    landing_url="https://journals.example.com/articles/music-during-sleep",
    is_retracted=True,
)


def render_article(article: SampleArticle) -> str:
    tags = [("author", article.author), ("article:published_time", article.date)]
    return _render_page(article.title, tags, article.paragraphs)


def render_landing_page(paper: PaperRecord) -> str:
    tags = [
        ("citation_title", paper.title),
        *(("citation_author", name) for name in paper.authors),
        ("citation_date", str(paper.year)),
        ("citation_journal_title", paper.venue or ""),
        ("citation_doi", paper.identifiers.doi or ""),
        ("citation_abstract", paper.abstract or ""),
        *(("citation_pdf_url", url) for url in paper.pdf_urls),
    ]
    return _render_page(paper.title, tags, [paper.abstract or "", "Sign in to read more."])


def _render_page(title: str, tags: list[tuple[str, str]], paragraphs: list[str]) -> str:
    head = "".join(f'<meta name="{name}" content="{escape(value)}">' for name, value in tags)
    body = "".join(f"<p>{escape(paragraph)}</p>" for paragraph in paragraphs)
    return (
        f'<!doctype html><html><head><meta charset="utf-8"><title>{escape(title)}</title>{head}'
        f"</head><body><article><h1>{escape(title)}</h1>{body}</article></body></html>"
    )
