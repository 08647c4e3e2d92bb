from contextlib import asynccontextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from tests.deployment.cluster import Cluster
from tests.support.mail import serve_smtp


@asynccontextmanager
async def open_cluster():
    # Not pytest's `tmp_path`, which PostgreSQL's own user cannot enter.
    with TemporaryDirectory(prefix="pincite-cluster-") as directory:
        Path(directory).chmod(0o755)  # noqa: ASYNC240
        async with serve_smtp() as inbox:
            cluster = Cluster(Path(directory), inbox)
            try:
                yield cluster
            finally:
                await cluster.stop()


@pytest.fixture
async def cluster():
    """Not started yet, so that the test can change its environment first."""
    async with open_cluster() as cluster:
        yield cluster


@pytest.fixture(scope="module")
async def production_cluster():
    """Two API processes and two of each worker."""
    async with open_cluster() as cluster:
        await cluster.start(replica_count=2)
        yield cluster
