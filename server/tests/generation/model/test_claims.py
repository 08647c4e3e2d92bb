import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st
from markdown_it import MarkdownIt

from pincite.generation.engine import Text
from pincite.generation.model.claims import ClaimChecker
from pincite.generation.model.segments import split_segments
from pincite.retrieval.types import NumberedSentence, Passage, Source

RESULT = "Participants who napped recalled 21% more word pairs the next morning."
SENTENCES = (NumberedSentence(1, RESULT), NumberedSentence(2, "We enrolled 84 students."))
CHECKER = ClaimChecker([Passage(Source("Naps", "Okafor 2024", url="u"), None, SENTENCES, 1)])
MARKDOWN_TOKENS = [
    *["[", "]", "(", ")", "!", ":", "<", ">", " ", "\n", "\\", "。", "`", "a", "A", ". ", "|"],
    *["[S1]", "[S9]", "[^1]", "[^", "img", "//e.org", "https://e.org", "a@e.org", "```", "\0"],
]


def check_text(text):
    """Returns the checked text, with each Reference written as a marker of its sentence ids."""
    parts = [
        part for segment in split_segments(text) for part in CHECKER.check_segment(segment).parts
    ]
    return "".join(
        part.markdown
        if isinstance(part, Text)
        else "".join(f"[^{id_}]" for id_ in part.sentence_ids or "?")
        for part in parts
    )


def test_cites_known_sentence():
    assert check_text("Recall rose by 21% [S1].") == "Recall rose by 21% [^1]."


def test_drops_invented_id_beside_known_one():
    assert check_text("Recall rose [S9][S1].") == "Recall rose [^1]."


def test_flags_claim_with_only_invented_id():
    assert check_text("Recall rose [S9].") == "Recall rose [^?]."


def test_flags_marker_in_final_form():
    assert check_text("Recall rose [^1].") == "Recall rose [^?]."


def test_flags_number_from_uncited_sentence():
    assert check_text("It had 84 students [S1].") == "It had 84 students [^?]."


def test_checks_each_claim_of_sentence_against_its_own_evidence():
    actual = check_text("Of 84 students [S2], 12% improved [S1].")

    assert actual == "Of 84 students [^2], 12% improved [^?]."


def test_flags_unsupported_number_after_last_marker():
    assert check_text("Recall rose [S1] by 30%. Yes.") == "Recall rose [^1] by 30%. [^?] Yes."


def test_flags_uncited_claim():
    claim = "Napping is better than coffee for every kind of memory."

    assert check_text(claim) == f"{claim} [^?]"


@pytest.mark.parametrize(
    "text",
    [
        "Yes, in both trials.",
        "The papers in your library report the following three effects:",
        "## What the papers say about naps and recall",
        "Okafor et al. (2024) agree.",
        "1. Naps",
    ],
)
def test_leaves_text_without_claim_unflagged(text):
    assert check_text(text) == text


def test_checks_table_cells_separately():
    actual = check_text("| Okafor 2024 | 84 | 21% [S1] |")

    assert actual == "| Okafor 2024 | 84 [^?] | 21% [^1] |"


def test_keeps_bracketed_reference_number_as_text():
    assert check_text("See [21] on recall [S1].") == "See [21] on recall [^1]."


def test_keeps_maths():
    assert check_text(r"So $x \in [a, b]$ [S1].") == r"So $x \in [a, b]$ [^1]."


def test_quotes_and_attributes_copied_wording():
    actual = check_text("Those who napped recalled 21% more word pairs the next morning [S1].")

    expected = (
        "Those “who napped recalled 21% more word pairs the next morning” (Okafor 2024) [^1]."
    )
    assert actual == expected


def test_attributes_wording_that_is_already_quoted():
    assert check_text(f"“{RESULT}” [S1]") == f"“{RESULT}” (Okafor 2024) [^1]"


def test_leaves_attributed_quotation_unchanged():
    assert check_text(f"Okafor wrote “{RESULT}” [S1]") == f"Okafor wrote “{RESULT}” [^1]"


def test_removes_image_and_link_targets():
    actual = check_text("![x](https://e.org/x.png)See [this](https://e.org) or www.e.org/a [S1].")

    assert actual == "See this or (link removed) [^1]."


@seed(1)
@settings(max_examples=1000, deadline=None)
@given(st.lists(st.sampled_from(MARKDOWN_TOKENS), max_size=20).map("".join))
def test_output_has_no_link_image_or_html(text):
    environment = {}

    blocks = MarkdownIt().parse(check_text(text), environment)

    token_types = {token.type for block in blocks for token in [block, *(block.children or [])]}
    assert token_types.isdisjoint({"link_open", "image", "html_inline", "html_block"})
    assert not environment.get("references")
