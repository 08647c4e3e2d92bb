import pytest

from tests.support.api import upload_document
from tests.support.pdfs import build_pdf

PDF = build_pdf(["The only page."])


@pytest.fixture
async def file_path(client):
    return f"/documents/{(await upload_document(client, PDF))['id']}/file"


async def test_download_returns_the_uploaded_bytes(client, file_path):
    assert (await client.get(file_path)).content == PDF


@pytest.mark.parametrize(
    ("byte_range", "expected"),
    [("0-4", PDF[:5]), ("100-", PDF[100:]), ("-10", PDF[-10:]), ("10-99999999", PDF[10:])],
    ids=["closed", "open", "suffix", "past_the_end"],
)
async def test_range_returns_those_bytes(client, file_path, byte_range, expected):
    response = await client.get(file_path, headers={"Range": f"bytes={byte_range}"})

    assert (response.status_code, response.content) == (206, expected)


async def test_range_outside_the_file_is_not_satisfiable(client, file_path):
    assert (await client.get(file_path, headers={"Range": "bytes=99999999-"})).status_code == 416


async def test_range_of_an_earlier_version_returns_the_whole_file(client, file_path):
    response = await client.get(file_path, headers={"Range": "bytes=0-4", "If-Range": '"0"'})

    assert (response.status_code, response.content) == (200, PDF)


async def test_current_version_is_not_sent_again(client, file_path):
    assert (await client.get(file_path, headers={"If-None-Match": '"1"'})).status_code == 304
