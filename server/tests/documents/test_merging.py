"""One document per paper."""

import io
from dataclasses import replace

import pikepdf
import pytest

from pincite.highlights.tasks import relocate_highlights
from pincite.sources.lookups import run_due_lookups
from tests.support.api import add_document, get_json, save_record, wait_until_processed
from tests.support.pdfs import build_pdf, save_pdf
from tests.support.sources import (
    DOI,
    TITLE,
    ScriptedFetcher,
    add_link,
    build_paper_pdf,
    finish_import,
    list_live_documents,
)

PDF_URL = "https://example.org/preprint.pdf"
FINDING = "Spindle density during slow sleep predicted retention one week later in young adults."
QUAD = [0.1, 0.1, 0.2, 0.1, 0.2, 0.2, 0.1, 0.2]

pytestmark = pytest.mark.usefixtures("workers")


@pytest.fixture
def services(services):
    fetcher = ScriptedFetcher()
    fetcher.bodies[PDF_URL] = build_paper_pdf(text=f"{FINDING} This is a preprint.")
    return replace(services, sources=replace(services.sources, url_fetcher=fetcher))


def resave_pdf(content, *annotations):
    """Returns the same pages in other bytes."""
    pdf = pikepdf.open(io.BytesIO(content))
    pdf.pages[0].Annots = pikepdf.Array(annotations)
    return save_pdf(pdf)


async def add_highlight(client, document):
    fields = {"page": 1, "quads": [QUAD], "text": "Naps improve recall", "color": "yellow"}
    await save_record(client, "/highlights", documentId=document["id"], **fields)


async def import_entry(client, fields):
    await finish_import(client, f"@article{{okafor2024, {fields}}}")
    [entry] = await list_live_documents(client)
    return entry


async def test_second_copy_is_merged_into_the_first(client):
    first = await add_document(client, build_paper_pdf())

    second = await add_document(client, resave_pdf(build_paper_pdf()))

    assert second["mergedIntoId"] == first["id"]
    assert (await get_json(client, "/account"))["storageBytes"] == first["fileSizeBytes"]


async def test_merge_keeps_the_collection_of_the_duplicate(client):
    await add_document(client, build_paper_pdf())
    collection = await save_record(client, "/collections", name="Thesis")

    await add_document(client, resave_pdf(build_paper_pdf()), collectionId=collection["id"])

    [document] = await list_live_documents(client)
    assert document["collectionIds"] == [collection["id"]]


async def test_other_title_under_the_same_doi_stays_separate(client):
    await add_document(client, build_paper_pdf())

    supplement = await add_document(client, build_paper_pdf(title="Supplementary tables and code"))

    assert supplement["mergedIntoId"] is None


async def test_upload_with_other_text_under_the_same_title_is_kept(client):
    await add_document(client, build_paper_pdf())
    revision = await add_document(client, build_paper_pdf(text="Naps improve recall by 12%."))
    assert revision["deletedAt"] is None


async def test_annotated_copy_is_kept(client):
    await add_document(client, build_paper_pdf())
    note = pikepdf.Dictionary(Subtype=pikepdf.Name.Text, Rect=[9, 9, 20, 20], Contents="Mine")
    assert (await add_document(client, resave_pdf(build_paper_pdf(), note)))["deletedAt"] is None


async def test_upload_replaces_a_download_of_the_same_paper(client):
    download = await add_link(client, PDF_URL)
    upload = await add_document(client, build_paper_pdf(text=FINDING))
    assert upload["mergedIntoId"] == download["id"]


async def test_upload_does_not_replace_a_highlighted_download(client):
    await add_highlight(client, await add_link(client, PDF_URL))
    assert (await add_document(client, build_paper_pdf(text=FINDING)))["mergedIntoId"] is None


async def test_supplement_does_not_replace_the_downloaded_paper(client):
    await add_link(client, PDF_URL)
    text = f"https://doi.org/{DOI}\n\nThe electrodes were placed as the following table lists."
    assert (await add_document(client, build_pdf([text], title=TITLE)))["mergedIntoId"] is None


async def test_highlight_on_the_kept_file_stays_in_place(client, context):
    await add_highlight(client, await add_document(client, build_paper_pdf()))
    duplicate = await add_document(client, build_paper_pdf(doi=None))
    await save_record(client, "/documents", id=duplicate["id"], doi=DOI)
    await run_due_lookups(context)
    await relocate_highlights(context)
    assert (await get_json(client, "/highlights"))["items"][0]["quads"] == [QUAD]


async def test_copy_of_another_user_is_not_merged(client, other_client):
    await add_document(other_client, build_paper_pdf())

    assert (await add_document(client, build_paper_pdf()))["mergedIntoId"] is None


async def test_merge_after_a_doi_edit_moves_the_highlights(client, context):
    original = await add_document(client, build_paper_pdf())
    duplicate = await add_document(client, build_paper_pdf(doi=None))
    await add_highlight(client, duplicate)
    await save_record(client, "/documents", id=duplicate["id"], doi=DOI)

    await run_due_lookups(context)

    [highlight] = (await get_json(client, "/highlights"))["items"]
    assert highlight["documentId"] == original["id"]


@pytest.mark.parametrize(
    "fields",
    [
        f"title = {{As Zotero has it}}, doi = {{{DOI}}}",
        f"title = {{{TITLE.upper()}.}}",
        "title = {As Zotero has it}, file = {PDF:files/12/Okafor - 2024.pdf:application/pdf}",
    ],
    ids=["identifier", "title", "file name"],
)
async def test_uploaded_pdf_attaches_to_its_imported_entry(client, fields):
    entry = await import_entry(client, fields)
    pdf = build_paper_pdf()

    await add_document(client, pdf, file_name="Okafor - 2024.pdf")
    document = await wait_until_processed(client, entry["id"])

    assert (document["title"], document["isAbstractOnly"]) == (entry["title"], False)
    assert (await client.get(f"/documents/{entry['id']}/file")).content == pdf
    assert (await get_json(client, "/account"))["storageBytes"] == len(pdf)


async def test_paper_is_kept_after_its_supplement_attached_to_the_entry(client):
    await import_entry(client, f"title = {{{TITLE}}}, doi = {{{DOI}}}")
    await add_document(client, build_paper_pdf(title="Supplementary tables and code"))

    assert (await add_document(client, build_paper_pdf()))["deletedAt"] is None


async def test_file_name_of_two_entries_attaches_to_neither(client):
    await finish_import(
        client, "@misc{a, title={A}, file={a/main.pdf}}\n@misc{b, title={B}, file={b/main.pdf}}"
    )

    upload = await add_document(client, build_paper_pdf(), file_name="main.pdf")

    assert upload["mergedIntoId"] is None


async def test_pdf_with_another_doi_does_not_attach_by_title(client):
    await import_entry(client, f"title = {{{TITLE}}}, doi = {{10.5555/other}}")

    assert (await add_document(client, build_paper_pdf()))["mergedIntoId"] is None
