from pincite.integrations.url_fetcher import FetchedResource
from pincite.sources.landing_pages import parse_landing_page


def parse_tags(*tags):
    head = "".join(f'<meta name="{name}" content="{content}">' for name, content in tags)
    html = f"<!doctype html><html><head>{head}</head><body><p>Text</p></body></html>"
    return parse_landing_page(
        FetchedResource("https://example.org/a/1", html.encode(), "text/html")
    )


def test_citation_tags_give_the_metadata():
    paper = parse_tags(
        ("citation_title", "Sleep &amp; memory"),
        ("citation_author", "Okafor, Ada"),
        ("citation_author", "Bo Chen"),
        ("citation_date", "Apr 22, 2019"),
    )

    assert paper.title == "Sleep & memory"
    assert (paper.authors, paper.year) == (["Ada Okafor", "Bo Chen"], 2019)


def test_relative_pdf_url_is_resolved():
    paper = parse_tags(("citation_title", "Sleep"), ("citation_pdf_url", "../1.pdf"))

    assert paper.pdf_urls == ["https://example.org/1.pdf"]


def test_doi_is_found_among_dublin_core_identifiers():
    paper = parse_tags(
        ("DC.Title", "Sleep"), ("DC.Identifier", "10274"), ("DC.Identifier", "doi:10.5555/Sleep")
    )

    assert paper.identifiers.doi == "10.5555/sleep"


def test_ordinary_page_is_not_a_paper():
    assert parse_tags(("og:title", "Ten tips for sleep")) is None
