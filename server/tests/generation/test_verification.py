from uuid import UUID

import pytest

from pincite.generation.quote_matching import clip_boxes, find_quote
from pincite.generation.verification import verify_citation
from pincite.models.document import Document
from pincite.pdf.types import Sentence
from pincite.retrieval.index import replace_index
from pincite.retrieval.types import CitationClaim, WebPage
from pincite.scope import Scope
from tests.support.answer_library import NAPS, add_paper, build_chunk

QUOTE = "Each took 5 µg of melatonin."
PAGE = WebPage("https://example.org/tea", "Tea", "Tea is brewed.\nIt contains theanine.")


@pytest.fixture
async def document_id(context, client):
    return UUID(await add_paper(context, client, NAPS))


async def verify(context, client, claim, **options):
    async with context.sessions() as session:
        return await verify_citation(session, claim, user_id=client.user_id, **options)


@pytest.mark.parametrize(
    "quote", ["The ﬁnal  effect\nwas", "fi-\nnal effect", "ef\ufffefect was 15%", "well known"]
)
def test_matching_folds_whitespace_ligatures_and_hyphens(quote):
    assert find_quote("The final effect was 15%, as is well\u00a0known.", quote)


@pytest.mark.parametrize(
    ("text", "quote"),
    [
        ("rose by 15%", "rose by 16%"),
        ("rose by 15%", "5%"),
        ("rose by 0.5%", "5%"),
        ("rose by 15%", "rose by 1"),
        ("was -5 points", "was 5 points"),
        ("was -5 points", "5 points"),
        ("in 10-20 cases", "in 1020 cases"),
        ("in 1 2 cases", "in 12 cases"),
        ("about 10⁶ cells", "about 106 cells"),
        ("did not rise", "did rise"),
        ("any text", " "),
    ],
)
def test_matching_keeps_digits_signs_and_words(text, quote):
    assert find_quote(text, quote) is None


def test_part_of_a_sentence_gets_part_of_its_boxes():
    sentence = Sentence(0, 200, [(0.0, 0.1, 1.0, 0.2), (0.0, 0.2, 1.0, 0.3)])
    assert clip_boxes(sentence, 150, 200) == [pytest.approx((0.5, 0.2, 1.0, 0.3), abs=0.05)]


async def test_citation_is_rebuilt_from_the_chunk(context, client, document_id):
    citation = await verify(context, client, CitationClaim(QUOTE, document_id, 1))
    assert (citation.title, citation.source_label, citation.section) == (
        NAPS.title,
        "Okafor 2024",
        "Methods",
    )
    assert citation.context_before == "We enrolled 84 students in a randomized trial."
    assert citation.bbox == [[0.1, 0.1, 0.9, 0.12]]


async def test_citation_has_the_printed_page_number(context, client, document_id):
    async with context.sessions.begin() as session:
        (await session.get(Document, document_id)).page_labels = ["101", "102"]
    citation = await verify(context, client, CitationClaim(QUOTE, document_id, 1))
    assert citation.page_label == "101"


async def test_quote_can_span_neighbouring_chunks(context, client, document_id):
    chunks = [build_chunk(1, "Results", "Recall rose."), build_chunk(1, "Results", "Mood fell.")]
    async with context.sessions.begin() as session:
        await replace_index(session, await session.get(Document, document_id), chunks)
    citation = await verify(context, client, CitationClaim("rose.\nMood", document_id, 1))
    assert (citation.quote, len(citation.bbox)) == ("rose. Mood", 2)


@pytest.mark.parametrize("page", [2, 9, None])
async def test_quote_on_another_page_is_dropped(context, client, document_id, page):
    assert await verify(context, client, CitationClaim(QUOTE, document_id, page)) is None


async def test_another_users_document_is_dropped(context, other_client, document_id):
    assert await verify(context, other_client, CitationClaim(QUOTE, document_id, 1)) is None


async def test_document_outside_of_the_scope_is_dropped(context, client, document_id):
    scope = Scope(document_ids=[], whole_library=False, web=True)
    assert await verify(context, client, CitationClaim(QUOTE, document_id, 1), scope=scope) is None


async def test_web_quote_is_verified_against_the_fetched_text(context, client):
    claim = CitationClaim("It contains theanine.", url=PAGE.url)
    citation = await verify(context, client, claim, web_pages={PAGE.url: PAGE})
    assert (citation.kind, citation.context_before) == ("web", "Tea is brewed.")


@pytest.mark.parametrize(
    "claim",
    [
        CitationClaim("It contains caffeine.", url=PAGE.url),
        CitationClaim("It contains theanine.", url="https://example.org/other"),
    ],
)
async def test_web_quote_that_was_not_fetched_is_dropped(context, client, claim):
    assert await verify(context, client, claim, web_pages={PAGE.url: PAGE}) is None
