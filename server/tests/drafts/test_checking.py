import pytest

from pincite.clock import get_current_time
from pincite.models.document import ProcessingStatus
from tests.support.drafts import QUOTE, build_citation, build_content, post_json, update_document


async def check_draft(client, body, *citations):
    return (await post_json(client, "/drafts/check", build_content(body, *citations)))["issues"]


@pytest.mark.parametrize(
    ("body", "expected_kinds"),
    [
        ("Recall rose by 21% [^1].", []),
        ("Recall rose by 21%.[^1]", []),
        ("We ran 3 studies. Recall rose by 21% [^1], as chapter 2 shows.", []),
        ("3. Okafor (2024, p. 2) found a gain of 21% [^1].", []),
        ("| 84 students | 21% [^1] |", []),
        (f"> “{QUOTE}” (Okafor 2024) [^1]", []),
        ("“Participants who napped recalled … word pairs the next morning” [^1]", []),
        ("`[^2]` and \\[^2\\] are not markers. Naps help [^1].", []),
        ("Recall rose by 2% [^1].", ["number_mismatch"]),
        ("“Participants who napped recalled far fewer word pairs” [^1]", ["misquoted"]),
        (f"{QUOTE} [^1]", ["unquoted_copy"]),
        ("Naps help [^?] and last [^7].", ["unverified", "unverified"]),
    ],
)
async def test_claim_is_compared_with_its_quote(client, paper_id, body, expected_kinds):
    issues = await check_draft(client, body, build_citation(paper_id))

    assert [issue["kind"] for issue in issues] == expected_kinds


async def test_number_mismatch_names_the_claim_and_number(client, paper_id):
    [issue] = await check_draft(client, "Naps help. It rose 31% [^1].", build_citation(paper_id))

    assert (issue["n"], issue["claim"], issue["numbers"]) == (1, "It rose 31%", ["31"])


@pytest.mark.parametrize(
    ("values", "expected_kind"),
    [
        ({"deleted_at": get_current_time()}, "source_removed"),
        ({"is_retracted": True}, "retracted"),
        ({"processing": ProcessingStatus.INDEXING}, "source_not_ready"),
    ],
)
async def test_state_of_the_paper_is_reported(context, client, paper_id, values, expected_kind):
    await update_document(context, paper_id, **values)

    [issue] = await check_draft(client, "Naps help [^1].", build_citation(paper_id))

    assert issue["kind"] == expected_kind


async def test_quote_from_the_client_is_not_evidence(client, paper_id):
    citation = build_citation(paper_id, quote="Recall rose by 99%.")

    [issue] = await check_draft(client, "Recall rose by 99% [^1].", citation)

    assert issue["kind"] == "quote_not_found"
