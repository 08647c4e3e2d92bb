import pytest

from dev.source_services import OPEN_PAPERS
from pincite.documents.steps import MAX_RUNNING_IMPORT_STEPS, claim_next_document
from pincite.models.document import ProcessingStep
from tests.support.api import create_id, get_json, save_record
from tests.support.sources import finish_import, list_live_documents, post_import, post_link

ENTRY = "@article{okafor2024, title = {Sleep}, author = {Okafor, Ada}, doi = {10.5555/sleep}}\n"


def build_entries(count):
    return "".join(f"@misc{{key{index}, title = {{Paper {index}}}}}\n" for index in range(count))


async def list_skipped_entries(client, text):
    import_id = (await post_import(client, text)).json()["id"]
    return (await get_json(client, f"/imports/{import_id}/skipped-entries"))["items"]


async def test_entry_keeps_its_key_and_joins_the_collection(client):
    collection = await save_record(client, "/collections", name="Thesis")

    await post_import(client, ENTRY, collectionId=collection["id"])

    [document] = await list_live_documents(client)
    assert (document["citationKey"], document["collectionIds"]) == (
        "okafor2024",
        [collection["id"]],
    )


async def test_skipped_entries_have_a_line_and_a_reason(client):
    text = f"{ENTRY}{ENTRY}@misc{{untitled, year = 2020}}\n@misc{{broken, title = {{Naps"

    skipped_entries = await list_skipped_entries(client, text)

    assert [(entry["line"], entry["reason"]) for entry in skipped_entries] == [
        (2, "duplicate_in_file"),
        (3, "missing_title"),
        (4, "unreadable"),
    ]


async def test_importing_a_file_again_adds_nothing(client):
    await post_import(client, build_entries(2))

    skipped_entries = await list_skipped_entries(client, build_entries(2))

    assert [entry["reason"] for entry in skipped_entries] == ["already_in_library"] * 2


async def test_same_title_with_another_doi_is_imported(client):
    assert await list_skipped_entries(client, ENTRY + ENTRY.replace("5/sleep", "5/other")) == []


async def test_known_paper_gains_the_citation_key(client):
    await post_link(client, "10.5555/sleep")

    await post_import(client, ENTRY)

    assert [document["citationKey"] for document in await list_live_documents(client)] == [
        "okafor2024"
    ]


async def test_repeated_id_returns_the_first_import(client):
    import_id = create_id()
    first_response = await post_import(client, ENTRY, id=import_id)

    response = await post_import(client, ENTRY, id=import_id)

    assert (response.status_code, response.json()) == (200, first_response.json())


async def test_imports_are_listed_newest_first(client):
    import_ids = [(await post_import(client, ENTRY)).json()["id"] for _ in range(2)]

    assert [item["id"] for item in (await get_json(client, "/imports"))["items"]] == import_ids[
        ::-1
    ]


@pytest.mark.parametrize("suffix", ["", "/skipped-entries"])
async def test_import_of_another_user_is_not_found(client, other_client, suffix):
    import_id = (await post_import(other_client, ENTRY)).json()["id"]

    assert (await client.get(f"/imports/{import_id}{suffix}")).status_code == 404


async def test_progress_counts_open_pdfs_and_abstracts(client, workers):
    paper = OPEN_PAPERS[0]
    open_entry = f"@article{{open, title = {{{paper.title}}}, doi = {{{paper.identifiers.doi}}}}}"

    progress = await finish_import(client, ENTRY + open_entry)

    assert (progress["fullTextCount"], progress["abstractOnlyCount"]) == (1, 1)


async def test_entry_with_a_wrong_doi_does_not_get_the_other_papers_pdf(client, workers):
    text = ENTRY.replace("10.5555/sleep", OPEN_PAPERS[0].identifiers.doi)

    assert (await finish_import(client, text))["abstractOnlyCount"] == 1


async def test_later_link_is_fetched_before_an_import(client, context):
    await post_import(client, build_entries(1))
    link = (await post_link(client, "example.org/sleep")).json()

    assert str((await claim_next_document(context, ProcessingStep.FETCH)).id) == link["id"]


async def test_import_occupies_a_limited_number_of_workers(client, context):
    entry_count = MAX_RUNNING_IMPORT_STEPS + 1
    await post_import(client, build_entries(entry_count))

    claims = [await claim_next_document(context, ProcessingStep.FETCH) for _ in range(entry_count)]

    assert len(list(filter(None, claims))) == MAX_RUNNING_IMPORT_STEPS
