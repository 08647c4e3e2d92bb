import pytest

from tests.support.api import add_document, wait_until_processed
from tests.support.pdfs import build_pdf, build_scanned_pdf, concatenate_pdfs

TEXT = "Participants who napped recalled more word pairs than those who stayed awake."

pytestmark = pytest.mark.usefixtures("workers")


@pytest.fixture
def setting_overrides():
    """No such language is installed, so OCR fails on every page."""
    return {"ocr_languages": ["zzz"]}


@pytest.fixture
async def partly_scanned_document(client):
    pdf = concatenate_pdfs(build_pdf([TEXT]), build_scanned_pdf([TEXT]))
    return await add_document(client, pdf)


async def test_scan_without_any_text_fails(client):
    assert (await add_document(client, build_scanned_pdf([TEXT])))["failureCode"] == "ocr_failed"


async def test_paper_with_text_is_ready_and_names_the_failed_page(partly_scanned_document):
    document = partly_scanned_document
    assert (document["processing"], document["unrecognizedPages"]) == ("ready", [2])


async def test_retry_recognizes_the_failed_page(client, settings, partly_scanned_document):
    settings.ocr_languages = ["eng"]
    await client.post(f"/documents/{partly_scanned_document['id']}/retry")
    document = await wait_until_processed(client, partly_scanned_document["id"])
    assert (document["fileVersion"], document["unrecognizedPages"]) == (2, [])
