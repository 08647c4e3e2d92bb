from pincite.citations import Citation
from pincite.generation.engine import Reference, Text
from pincite.generation.rendering import AnswerRenderer
from pincite.retrieval.types import CitationClaim

REJECTED_ID = 13


def create_citation(quote, n=1):
    return Citation.model_construct(n=n, quote=quote, document_id=None, url="u", page=None)


def create_renderer(*citations):
    async def verify_claim(claim):
        return None if claim.quote == str(REJECTED_ID) else create_citation(claim.quote)

    return AnswerRenderer(citations, lambda ids: [CitationClaim(str(n)) for n in ids], verify_claim)


async def test_numbers_citations_in_order_of_first_use():
    text = await create_renderer().render_parts([Reference((7,)), Text(", "), Reference((2, 7))])

    assert text.markdown == "[^1], [^2][^1]"


async def test_keeps_numbers_of_earlier_run():
    text = await create_renderer(create_citation("7")).render_parts([Reference((2, 7))])

    assert (text.markdown, [citation.n for citation in text.new_citations]) == ("[^2][^1]", [2])


async def test_marks_claim_whose_quote_fails_verification():
    text = await create_renderer().render_parts([Reference((REJECTED_ID,))])

    assert (text.markdown, text.new_citations) == ("[^?]", [])
