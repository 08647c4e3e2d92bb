import subprocess

import pytest

from pincite.drafts.csl import parse_name
from pincite.integrations import pandoc
from tests.support.answer_library import NAPS, add_paper
from tests.support.drafts import build_citation, build_content, post_json, update_document

SPECIAL_TITLE = "R&D of 50% of a_b in {DNA at #1 for $5"


@pytest.fixture
async def second_paper_id(context, client, paper_id):
    """Has the author and year of `paper_id`."""
    return await add_paper(context, client, NAPS._replace(title="Naps revisited"))


async def format_references(client, *document_ids, web_sources=()):
    body = {"documentIds": document_ids, "webSources": web_sources}
    return await post_json(client, "/drafts/references", body)


async def export_draft(client, body, *citations):
    return await post_json(client, "/drafts/markdown", build_content(body, *citations))


def get_text(entry):
    return "".join(run["text"] for run in entry["runs"])


def run_citeproc(exported, directory):
    """Fails on any warning, which includes a key that the bibliography lacks."""
    bibliography_path = directory / "references.bib"
    bibliography_path.write_text(exported["bibtex"])
    options = ["--citeproc", "--fail-if-warnings", "--to=plain", "--wrap=none"]
    command = ["pandoc", *options, f"--bibliography={bibliography_path}"]
    output = subprocess.check_output(command, input=exported["markdown"], text=True)
    return output.replace("\xa0", " ")


async def test_pandoc_resolves_every_key_and_keeps_papers_distinct(
    client, paper_id, second_paper_id, tmp_path
):
    citations = [build_citation(paper_id), build_citation(second_paper_id, n=2)]
    exported = await export_draft(client, "Ask @ada. Naps help [^1], twice [^2].", *citations)

    output = run_citeproc(exported, tmp_path)

    assert "Ask @ada. Naps help (Okafor 2024a, 2), twice (Okafor 2024b, 2)." in output


async def test_special_characters_survive_bibtex(context, client, paper_id, tmp_path):
    authors = [{"family": "Müller", "given": "Zoë"}, {"literal": "Food and Drug Office"}]
    values = {"title": SPECIAL_TITLE.replace("{", ""), "doi": "10.1/a_b", "year": None}
    await update_document(context, paper_id, structured_authors=authors, **values)

    output = run_citeproc(await export_draft(client, "[^1]", build_citation(paper_id)), tmp_path)

    assert f"Müller, Zoë, and Food and Drug Office. n.d. “{values['title']}.”" in output
    assert "https://doi.org/10.1/a_b" in output


@pytest.mark.parametrize("key", ["Okafor:2024nap", "okafor-&-liu."])
async def test_imported_key_is_kept(context, client, paper_id, tmp_path, key):
    await update_document(context, paper_id, citation_key=key, title=SPECIAL_TITLE)

    exported = await export_draft(client, "Naps help [^1].", build_citation(paper_id))

    assert f"@misc{{{key}," in exported["bibtex"]
    assert "(Okafor 2024, 2)" in run_citeproc(exported, tmp_path)


async def test_unverified_citation_is_exported_as_such(client, paper_id):
    exported = await export_draft(client, "Naps [^1].", build_citation(paper_id, quote="Invented"))

    assert exported["markdown"].endswith("Naps \\[unverified\\].\n")


async def test_each_style_is_formatted(context, client, paper_id):
    values = {"venue": "Sleep & Memory", "volume": "12", "pages": "101-109", "title": "50% of a_b"}
    await update_document(context, paper_id, authors=["Zoë van der Berg"], **values)

    lists = await format_references(client, paper_id)

    assert [get_text(entry) for [entry] in lists.values()] == [
        "van der Berg, Z. (2024). 50% of a_b. Sleep & Memory, 12, 101–109.",
        "Z. van der Berg, “50% of a_b,” Sleep & Memory, vol. 12, pp. 101–109, 2024.",
        "van der Berg Z. 50% of a_b. Sleep & Memory. 2024;12:101–9.",
    ]


async def test_apa_labels_distinguish_one_author_and_year(client, paper_id, second_paper_id):
    lists = await format_references(client, second_paper_id, paper_id, paper_id)

    assert [entry["label"] for entry in lists["apa"]] == ["Okafor, 2024a", "Okafor, 2024b"]


async def test_source_without_author_or_year_is_named_by_title(client):
    web_sources = [{"url": "https://example.org/naps", "title": "Naps"}]

    [entry] = (await format_references(client, web_sources=web_sources))["apa"]

    assert entry["label"] == "Naps, n.d."


async def test_another_users_paper_is_left_out(other_client, paper_id):
    assert (await format_references(other_client, paper_id))["apa"] == []


async def test_pandoc_timeout_is_reported(client, paper_id, monkeypatch):
    monkeypatch.setattr(pandoc, "TIMEOUT_SECONDS", 0.001)

    body = {"documentIds": [paper_id], "webSources": []}
    response = await client.post("/drafts/references", json=body)

    assert (response.status_code, response.json()["code"]) == (503, "references_unavailable")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Okafor, Nneka", {"family": "Okafor", "given": "Nneka"}),
        ("Martin L. King, Jr.", {"family": "King", "given": "Martin L.", "suffix": "Jr."}),
        ("UNESCO", {"literal": "UNESCO"}),
    ],
)
def test_name_is_split_into_parts(text, expected):
    assert parse_name(text) == expected
