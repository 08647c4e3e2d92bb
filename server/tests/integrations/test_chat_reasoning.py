from itertools import pairwise

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from pincite.integrations.chat_reasoning import ReasoningFilter


def filter_chunks(chunks, **options):
    reasoning_filter = ReasoningFilter(**options)
    return "".join(map(reasoning_filter.filter_chunk, chunks)) + reasoning_filter.flush_text()


@seed(1)
@given(st.sets(st.integers(0, 40)))
def test_removes_block_wherever_chunks_are_cut(cut_indexes):
    text = "<think>Is a < b?</think>Yes, a <t b <"
    bounds = [0, *sorted(cut_indexes), len(text)]

    chunks = [text[start:end] for start, end in pairwise(bounds)]

    assert filter_chunks(chunks) == "Yes, a <t b <"


def test_removes_block_that_never_closes():
    assert filter_chunks(["<think>Let me", " see</thi"]) == ""


@pytest.mark.parametrize("chunks", [["Let me", " see</think>", "Yes"], ["Y", "es"]])
def test_withholds_text_when_opening_tag_may_be_missing(chunks):
    assert filter_chunks(chunks, expects_unopened_block=True) == "Yes"
