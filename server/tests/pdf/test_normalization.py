import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from pincite.pdf.normalization import build_vocabulary, is_syllable_break, normalize_word

SEED = 1
WORDS = st.text(
    st.characters(exclude_categories=()) | st.sampled_from("\x00\x02\ufffe\ud835\udc65ﬁ¨´ıae- ")
)


@pytest.mark.parametrize(
    ("word", "expected"),
    [
        ("eﬃcient", "efficient"),
        ("M¨uller", "Müller"),
        ("na¨ıve", "naïve"),
        ("infor\ufffe", "infor-"),
        ("co\xadoperate", "cooperate"),
        ("nul\x00", "nul"),
        ("\ud835\udc65", "x"),
        ("lone\ud835", "lone"),
        ("ＣＮＮ", "CNN"),
        ("10⁶", "10⁶"),
        ("−0.5", "−0.5"),
    ],
)
def test_normalize_word(word, expected):
    assert normalize_word(word) == expected


@seed(SEED)
@settings(deadline=None)
@given(WORDS)
def test_normalized_word_is_printable(word):
    assert normalize_word(word).isprintable()


@seed(SEED)
@settings(deadline=None)
@given(WORDS)
def test_normalized_word_has_no_whitespace(word):
    assert not any(character.isspace() for character in normalize_word(word))


@seed(SEED)
@settings(deadline=None)
@given(st.text("0123456789.,+-−±<=>%⁻¹²³"))
def test_normalization_keeps_numbers_and_signs(word):
    assert normalize_word(word) == word


@pytest.mark.parametrize(
    ("first_part", "second_part", "other_text", "expected"),
    [
        ("infor", "mation", "", True),
        ("slow", "wave", "in slow-wave sleep", False),
        ("long", "term", "a long wait for the term", False),
        ("with", "out", "with, out and without", True),
        ("COVID", "19", "", False),
        ("non", "REM", "", False),
    ],
)
def test_is_syllable_break(first_part, second_part, other_text, expected):
    vocabulary = build_vocabulary([other_text, f"{first_part}-", second_part])

    assert is_syllable_break(first_part, second_part, vocabulary) is expected
