import pytest

from pincite.documents.ranges import MAX_RANGE_COUNT, MAX_TOTAL_BYTES
from tests.support.api import upload_document
from tests.support.pdfs import build_pdf

PDF = build_pdf(["The only page."])


@pytest.fixture
async def read_ranges(client):
    document = await upload_document(client, PDF)

    async def post_ranges(ranges, file_version=1):
        body = {
            "fileVersion": file_version,
            "ranges": [{"begin": begin, "end": end} for begin, end in ranges],
        }
        return await client.post(f"/documents/{document['id']}/file/ranges", json=body)

    return post_ranges


async def test_ranges_are_concatenated_in_request_order(read_ranges):
    response = await read_ranges([(100, len(PDF)), (0, 5), (3, 8)])

    assert response.content == PDF[100:] + PDF[:5] + PDF[3:8]


async def test_ranges_of_another_file_version_are_refused(read_ranges):
    response = await read_ranges([(0, 5)], file_version=2)

    assert (response.status_code, response.json()["code"]) == (409, "file_replaced")


async def test_range_past_the_end_is_not_satisfiable(read_ranges):
    assert (await read_ranges([(0, len(PDF) + 1)])).status_code == 416


@pytest.mark.parametrize(
    "ranges",
    [[], [(5, 5)], [(0, 1)] * (MAX_RANGE_COUNT + 1), [(0, MAX_TOTAL_BYTES + 1)]],
    ids=["none", "empty", "too_many", "too_long"],
)
async def test_ranges_outside_the_limits_are_invalid(read_ranges, ranges):
    assert (await read_ranges(ranges)).status_code == 422
