import pytest

from tests.support.answer_library import NAPS, add_paper


@pytest.fixture
async def paper_id(context, client):
    return await add_paper(context, client, NAPS)
