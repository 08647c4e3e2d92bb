import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from pincite.pdf.sentences import MAX_SENTENCE_LENGTH, split_sentences

SEED = 1
WORDS = st.text("aB1.,;?[]", min_size=1, max_size=8) | st.integers(1, 900).map(lambda n: "x" * n)
TEXTS = st.lists(WORDS, min_size=1, max_size=60).map(" ".join)


def split_text(text):
    return [text[start:end] for start, end in split_sentences(text)]


@pytest.mark.parametrize(
    "sentences",
    [
        ["Sleep helps.", "Does it last?", "It does."],
        ["Okafor et al. (2024) found it.", "See Fig. 2 and Eq. 3."],
        ["It was shown by Okafor et al.", "We repeat it."],
        ["J. R. Smith studied E. coli.", "It grew by 2.5 mm."],
        ["Naps help, e.g. Spanish siestas.", "Others do not."],
        ["Recall rose.12,13", "Speed did not."],
        ["Recall rose. [4]", "Speed did not."],
        ["He said “stop.”", "They stopped."],
        ["We sequenced it.", "mRNA levels rose."],
        ["1. Learn the list.", "Then sleep."],
        ["睡眠很重要。", "记忆也是。"],
    ],
)
def test_split_sentences(sentences):
    assert split_text(" ".join(sentences)) == sentences


def test_overlong_sentence_is_cut_after_a_clause():
    clause = "word " * 50 + "end"

    assert split_text(f"{clause}; {clause}.") == [f"{clause};", f"{clause}."]


@seed(SEED)
@settings(deadline=None)
@given(TEXTS)
def test_every_sentence_fits_a_quote(text):
    assert all(0 < len(sentence) <= MAX_SENTENCE_LENGTH for sentence in split_text(text))


@seed(SEED)
@settings(deadline=None)
@given(TEXTS)
def test_splitting_loses_only_spaces(text):
    assert "".join(split_text(text)).replace(" ", "") == text.replace(" ", "")
