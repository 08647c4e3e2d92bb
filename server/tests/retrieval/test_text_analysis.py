from dataclasses import replace

import pytest

from pincite.retrieval.abbreviations import find_abbreviations
from pincite.retrieval.labels import find_family_name, format_source_label
from pincite.retrieval.paragraphs import build_paragraphs, build_web_paragraphs
from pincite.retrieval.sentence_registry import SentenceRegistry
from pincite.retrieval.terms import extract_terms
from pincite.retrieval.types import SentenceRange, Source, WebPage
from tests.support.answer_library import build_chunk


def cite_sentences(chunks, positions):
    """Returns the page and quote of each claim for `positions` of the first paragraph."""
    paragraph = build_paragraphs(Source("Title", "Ng 2020"), chunks)[0]
    registry = SentenceRegistry()
    passage = registry.build_passage(SentenceRange(paragraph, 0, len(paragraph.sentences), 1))
    claims = registry.build_claims(passage.sentence_ids[position] for position in positions)
    return [(claim.page, claim.quote) for claim in claims]


def test_terms_fold_case_accents_ligatures_and_inflection():
    assert extract_terms("The naïve ﬁndings") == extract_terms("NAIVE finding")


def test_text_without_spaces_is_split_into_bigrams():
    assert extract_terms("日本語") == ["日本", "本語"]


def test_abbreviation_maps_to_its_long_form():
    assert find_abbreviations(["We scored slow-wave sleep (SWS)."]) == {
        "sws": ["slow", "wave", "sleep"]
    }


def test_parenthesis_that_abbreviates_nothing_is_ignored():
    assert find_abbreviations(["We bought the kit from a vendor (USA)."]) == {}


@pytest.mark.parametrize(
    ("author", "expected"),
    [("Ada Okafor", "Okafor"), ("Anna van der Berg", "van der Berg"), ("Tom Ng, Jr.", "Ng")],
)
def test_family_name(author, expected):
    assert find_family_name([author]) == expected


def test_source_without_an_author_is_labelled_by_its_title():
    assert format_source_label(None, 2024, "Lecture notes") == "Lecture notes"


def test_web_sentence_does_not_end_at_an_abbreviation():
    page = WebPage("https://example.org", "Naps", "Ng et al. Found a gain. It was small.")
    assert len(build_web_paragraphs(page)[0].sentences) == 2


def test_adjacent_sentences_form_one_claim():
    chunk = build_chunk(1, "Results", "One fell. Two rose. Three held.")
    assert cite_sentences([chunk], [0, 1]) == [(1, "One fell. Two rose.")]


def test_separate_sentences_form_separate_claims():
    chunk = build_chunk(1, "Results", "One fell. Two rose. Three held.")
    assert cite_sentences([chunk], [0, 2]) == [(1, "One fell."), (1, "Three held.")]


def test_claim_has_at_most_three_sentences():
    chunk = build_chunk(1, "Results", "One fell. Two rose. Three held. Four left.")
    assert cite_sentences([chunk], range(4))[1] == (1, "Four left.")


def test_sentence_across_a_page_break_forms_two_claims():
    first = build_chunk(1, "Results", "Recall rose after")
    first.sentences[0] = replace(first.sentences[0], continues_on_next_page=True)
    chunks = [first, build_chunk(2, "Results", "the nap.")]
    assert cite_sentences(chunks, [0]) == [(1, "Recall rose after"), (2, "the nap.")]


def test_unknown_sentence_id_forms_no_claim():
    assert SentenceRegistry().build_claims([7]) == []
