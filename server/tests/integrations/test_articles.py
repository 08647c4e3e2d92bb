from pincite.integrations.articles import extract_article
from pincite.integrations.url_fetcher import FetchedResource
from pincite.pdf.types import ArticleBlock

PARAGRAPHS = "".join(
    f"<p>Paragraph {number} explains how a night of sleep changes what people recall later.</p>"
    for number in range(8)
)


def extract_body(body):
    html = (
        "<html><head><title>Sleep</title></head><body><nav><a href='/'>Home page</a></nav>"
        f"<article>{body}</article><footer>© 2019 Example</footer></body></html>"
    )
    return extract_article(FetchedResource("https://example.org/a", html.encode(), "text/html"))


def test_blocks_keep_their_kind_and_order():
    article = extract_body(f"{PARAGRAPHS}<h2>Advice</h2><ul><li>Sleep <b>early</b> today</li></ul>")

    assert article.blocks[-2:] == [
        ArticleBlock("heading", "Advice"),
        ArticleBlock("list_item", "Sleep early today"),
    ]


def test_superscript_stays_a_superscript():
    article = extract_body(f"<p>Each of the wells held 10<sup>6</sup> cells.</p>{PARAGRAPHS}")

    assert article.blocks[0].text == "Each of the wells held 10⁶ cells."


def test_copyright_year_is_not_the_year():
    assert extract_body(PARAGRAPHS).year is None


def test_bot_challenge_is_not_an_article():
    assert extract_body(f"<p>Please enable JavaScript to continue.</p>{PARAGRAPHS}") is None


def test_short_page_is_not_an_article():
    assert extract_body("<p>Sign in to read this.</p>") is None
