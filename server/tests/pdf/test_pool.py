import asyncio
import os
import signal
import sys

import pytest

from pincite.pdf.errors import PdfError, PdfErrorCode
from pincite.pdf.extraction import extract_document
from pincite.pdf.pool import IsolatedPool, map_concurrently
from tests.pdf.helpers import build_stream_pdf

MEMORY_LIMIT_BYTES = 100 * 1024**2
requires_linux = pytest.mark.skipif(sys.platform != "linux", reason="RLIMIT_DATA needs Linux")


@pytest.fixture
def create_pool():
    pools = []

    def create_pool(timeout_seconds=60):
        pool = IsolatedPool(
            1,
            timeout_seconds=timeout_seconds,
            memory_limit_bytes=MEMORY_LIMIT_BYTES,
            crash_code=PdfErrorCode.DAMAGED_PDF,
        )
        pools.append(pool)
        return pool

    yield create_pool
    for pool in pools:
        pool.close()


async def test_crash_fails_only_its_own_call(create_pool):
    pool = create_pool()

    error, result = await asyncio.gather(
        pool.run_function(os.abort), pool.run_function(abs, -1), return_exceptions=True
    )

    assert (error.code, result) == ("damaged_pdf", 1)


async def test_pool_recovers_after_its_idle_process_is_killed(create_pool):
    pool = create_pool()
    os.kill(await pool.run_function(os.getpid), signal.SIGKILL)

    # The call that meets the dead process may fail.
    await asyncio.gather(pool.run_function(abs, -1), return_exceptions=True)

    assert await pool.run_function(abs, -2) == 2


async def test_hang_fails_only_its_own_call(create_pool):
    pool = create_pool(timeout_seconds=1)

    error, result = await asyncio.gather(
        pool.run_function(signal.pause), pool.run_function(abs, -1), return_exceptions=True
    )

    assert (error.code, result) == ("processing_timeout", 1)


@requires_linux
async def test_allocation_beyond_the_limit_fails(create_pool):
    with pytest.raises(PdfError, match="damaged_pdf"):
        await create_pool().run_function(bytearray, 2 * MEMORY_LIMIT_BYTES)


@requires_linux
async def test_highly_compressed_stream_fails_at_the_memory_limit(create_pool, write_pdf):
    path = write_pdf(build_stream_pdf(b"BT /F1 9 Tf (a) Tj ET\n" * 2_000_000))

    with pytest.raises(PdfError, match="damaged_pdf"):
        await create_pool().run_function(extract_document, path)


async def test_first_failure_cancels_the_remaining_calls():
    blocked_tasks = []

    async def fail_or_block(index):
        if index == 1:
            raise ValueError("expected failure")
        blocked_tasks.append(asyncio.current_task())
        await asyncio.Event().wait()

    with pytest.raises(ValueError, match="expected failure"):
        await map_concurrently(fail_or_block, range(2), concurrency=2)

    assert blocked_tasks[0].cancelling()
