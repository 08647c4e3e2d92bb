from io import BytesIO
from zipfile import ZipFile

from tests.support.answer_library import NAPS, SPINDLES, add_paper
from tests.support.answers import create_thread
from tests.support.api import create_id, save_record, upload_document
from tests.support.drafts import QUOTE, build_citation, save_draft


async def export_library(client):
    """Returns the files by directory, or by name for those at the top."""
    response = (await client.get("/account/export")).raise_for_status()
    with ZipFile(BytesIO(response.content)) as archive:
        return {name.split("/")[0]: archive.read(name) for name in archive.namelist()}


async def test_archive_contains_each_pdf(client):
    await upload_document(client)

    assert (await export_library(client))["papers"].startswith(b"%PDF")


async def test_bibliography_has_uncited_papers_and_the_keys_of_drafts(context, client):
    await add_paper(context, client, SPINDLES)
    await save_draft(client, "Naps [^1].", build_citation(await add_paper(context, client, NAPS)))

    files = await export_library(client)

    assert b"Naps [@okafor2024, p. 2]." in files["drafts"]
    assert b"{okafor2024," in files["references.bib"]
    assert b"{lindqvist2022," in files["references.bib"]


async def test_highlights_are_readable(context, client):
    fields = {"page": 2, "quads": [], "text": QUOTE, "color": "pink", "note": "Check this"}
    paper_id = await add_paper(context, client, NAPS)
    await save_record(client, "/highlights", documentId=paper_id, **fields)

    text = (await export_library(client))["highlights"].decode()

    assert text == f"# {NAPS.title}\n\n> “{QUOTE}” (p. 2)\n\nNote: Check this\n"


async def test_thread_is_readable_with_its_sources(context, client, workers):
    await add_paper(context, client, NAPS)
    question = {"id": create_id(), "content": "How many word pairs were recalled after a nap?"}
    await client.post(f"/threads/{await create_thread(client)}/messages", json=question)

    text = (await export_library(client))["threads"].decode()

    assert f"## {question['content']}" in text
    assert rf"\[1\] Okafor 2024, {NAPS.title}, p. 2: “{QUOTE}”" in text


async def test_archive_omits_other_users_records(context, client, other_client):
    await add_paper(context, client, NAPS)
    await save_draft(client)

    files = await export_library(other_client)

    assert ("drafts" in files, files["references.bib"]) == (False, b"")
