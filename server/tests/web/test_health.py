import pytest

from tests.support.api import wait_until


async def test_server_without_workers_is_not_ready(anonymous_client):
    assert (await anonymous_client.get("/health")).status_code == 503


async def test_server_without_workers_is_live(anonymous_client):
    assert (await anonymous_client.get("/health/live")).status_code == 200


@pytest.mark.usefixtures("workers")
async def test_server_with_workers_becomes_ready(anonymous_client):
    async def is_ready():
        return (await anonymous_client.get("/health")).is_success

    assert await wait_until(is_ready)
