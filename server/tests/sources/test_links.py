import httpx2
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from pincite.sources.links import parse_link

seeded = settings(derandomize=True, deadline=None, database=None)
dois = st.from_regex(r"10\.[1-3][0-9]{3}/[a-z0-9]([a-z0-9._-]{0,20}[a-z0-9])?", fullmatch=True)
arxiv_ids = st.from_regex(r"[0-2][0-9]0[1-9]\.[0-9]{5}", fullmatch=True)
wrappers = st.sampled_from(["{}", "  {}\n", "{}.", "({})", "<{}>", "“{}”,"])
url_fragments = st.sampled_from(["https://", "doi.org/", "10.1234/", "[", "%", ":", "xn--", "@"])


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("DOI: 10.1016/S0140-6736(97)11096-0.", "doi:10.1016/s0140-6736(97)11096-0"),
        ("http://dx.doi.org/10.5555%2Fabc?via=mail", "doi:10.5555/abc"),
        ("Okafor A. Sleep. J Sleep 2024;3:1. doi:10.5555/abc", "doi:10.5555/abc"),
        ("https://journals.example.org/doi/full/10.5555/abc", "doi:10.5555/abc"),
        ("10.48550/arXiv.2401.01234", "arxiv:2401.01234"),
        ("arXiv: 2401.01234v2 [cs.CL]", "arxiv:2401.01234"),
        ("arxiv.org/abs/math.GT/0309136", "arxiv:math/0309136"),
        ("quant-ph/0201082v1", "arxiv:quant-ph/0201082"),
        ("https://pubmed.ncbi.nlm.nih.gov/21645374/?from=search", "pmid:21645374"),
        ("https://www.ncbi.nlm.nih.gov/pubmed/21645374", "pmid:21645374"),
        ("https://europepmc.org/article/MED/21645374", "pmid:21645374"),
        ("PMID: 21645374", "pmid:21645374"),
        ("https://pmc.ncbi.nlm.nih.gov/articles/PMC3118178/pdf/a.pdf", "pmcid:PMC3118178"),
        ("pmc3118178", "pmcid:PMC3118178"),
    ],
)
def test_identifier_is_recognized(text, expected_id):
    assert parse_link(text).identifiers.list_external_ids() == [expected_id]


@pytest.mark.parametrize(
    ("text", "expected_url"),
    [
        ("example.org/sleep", "https://example.org/sleep"),
        ("HTTPS://Example.org/Sleep#methods", "https://example.org/Sleep"),
        ("Read this (https://example.org/Sleep_(book)).", "https://example.org/Sleep_(book)"),
        ("https://example.org/my final paper.pdf", "https://example.org/my%20final%20paper.pdf"),
        ("https://example.org/a\u200bb", "https://example.org/ab"),
        ("https://ada:secret@example.org/a", "https://example.org/a"),
    ],
)
def test_url_is_normalized(text, expected_url):
    assert parse_link(text).url == expected_url


@pytest.mark.parametrize(
    "text",
    ["", "sleep and memory", "ftp://example.org/a", "javascript:alert(1)", "ada@example.org"],
)
def test_text_without_a_link_is_rejected(text):
    assert parse_link(text) is None


def test_host_that_only_ends_like_arxiv_has_no_identifier():
    assert not parse_link("https://notarxiv.org/abs/2401.01234").identifiers


@seeded
@given(dois, st.sampled_from(["", "doi:", "doi.org/", "https://doi.org/"]), wrappers)
def test_every_spelling_of_a_doi_gives_that_doi(doi, prefix, wrapper):
    assert parse_link(wrapper.format(prefix + doi.upper())).identifiers.doi == doi


@seeded
@given(
    arxiv_ids,
    st.sampled_from(["{}", "arXiv:{}v3", "arxiv.org/html/{}v1", "https://arxiv.org/pdf/{}.pdf"]),
    wrappers,
)
def test_every_spelling_of_an_arxiv_id_gives_that_id(arxiv_id, spelling, wrapper):
    assert parse_link(wrapper.format(spelling.format(arxiv_id))).identifiers.arxiv_id == arxiv_id


@seeded
@given(st.lists(st.text(max_size=8) | url_fragments).map("".join))
def test_any_text_gives_an_http_url_or_nothing(text):
    link = parse_link(text)

    assert link is None or httpx2.URL(link.url).scheme in ("http", "https")
