import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from pincite.generation.model.markers import parse_sentence_ids
from pincite.generation.model.segments import SegmentSplitter, split_segments

TOKENS = ["Naps", "help", " ", ". ", ".", "\n", "[S1]", "[S2, S3]", "[", "|", "$$", "。", "語", "3"]


@pytest.mark.parametrize(
    "segments",
    [
        ["Naps help [S1]. ", "Coffee does not [S2]."],
        ["Naps help. [S1][S2] ", "Coffee does not."],
        ["Okafor et al. Found it in Fig. A and J. Smith agreed."],
        ["1. Naps help.\n", "2. Coffee does not."],
        ["| Naps. Yes | 3 |\n", "| Coffee | 4 |"],
        ["$$\nx = 1\n$$\n\n", "So it holds."],
        ["昼寝は有効。[S1]", "次の文。"],
    ],
)
def test_splits_at_sentence_and_line_ends(segments):
    assert split_segments("".join(segments)) == segments


@seed(1)
@given(st.lists(st.sampled_from(TOKENS), max_size=30).map("".join))
def test_segments_do_not_depend_on_chunking(text):
    splitter = SegmentSplitter()

    segments = [segment for character in text for segment in splitter.split_chunk(character)]

    assert [*filter(None, [*segments, splitter.remainder])] == split_segments(text)


@seed(1)
@given(st.lists(st.sampled_from(TOKENS), max_size=30).map("".join))
def test_segments_add_up_to_text(text):
    assert "".join(split_segments(text)) == text.lstrip()


@pytest.mark.parametrize(
    ("markers", "expected_ids"),
    [
        ("[S3]", [3]),
        ("[S3][S1][S3]", [3, 1]),
        ("[S3, S7; 9]", [3, 7, 9]),
        ("[S3-S5]", [3, 4, 5]),
        ("【S4】 [^S5]", [4, 5]),
        ("[S1-S999999999]", list(range(1, 11))),
        ("[^3][^?]", []),
    ],
)
def test_parses_sentence_ids(markers, expected_ids):
    assert parse_sentence_ids(markers) == expected_ids
