"""Runs functions in child processes, so that a crash, a hang or an allocation fails one call."""

import asyncio
import multiprocessing
import resource
import sys
from collections.abc import Awaitable, Callable, Iterable
from functools import partial
from pathlib import Path
from typing import ParamSpec, TypeVar

from pebble import ProcessExpired, ProcessPool

from pincite.pdf.errors import PdfError, PdfErrorCode

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

STATM_DATA_INDEX = 5
# Children are forked from a server that has imported these, so they start at once and share
# memory. Forking the caller itself could deadlock, because it has threads.
PRELOADED_MODULES = ["pincite.pdf.extraction"]


def limit_memory(limit_bytes: int) -> None:
    """Allows the process to grow by `limit_bytes`."""
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    # Other kernels do not count anonymous mappings against RLIMIT_DATA.
    if sys.platform == "linux":
        # NumPy has already reserved an amount that depends on the number of cores.
        data_page_count = int(Path("/proc/self/statm").read_text().split()[STATM_DATA_INDEX])
        total_bytes = data_page_count * resource.getpagesize() + limit_bytes
        resource.setrlimit(resource.RLIMIT_DATA, (total_bytes, total_bytes))


class IsolatedPool:
    """A process pool that starts on first use and replaces a process that dies."""

    def __init__(
        self,
        process_count: int,
        *,
        timeout_seconds: float,
        memory_limit_bytes: int,
        crash_code: PdfErrorCode,
    ) -> None:
        self._timeout_seconds = timeout_seconds
        self._crash_code = crash_code
        context = multiprocessing.get_context("forkserver")
        context.set_forkserver_preload(PRELOADED_MODULES)
        self._create_pool = partial(
            ProcessPool,
            max_workers=process_count,
            initializer=limit_memory,
            initargs=[memory_limit_bytes],
            context=context,
        )
        self._pool = self._create_pool()

    async def run_function(
        self,
        function: Callable[Parameters, Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        """Calls `function` in a child. The timeout excludes time spent in the queue."""
        # Pebble gives up on a pool whose processes were all killed from outside.
        if not self._pool.active:
            self._pool = self._create_pool()
        future = self._pool.schedule(function, list(args), kwargs, self._timeout_seconds)
        try:
            result: Result = await asyncio.wrap_future(future)
        except TimeoutError as error:
            message = f"{function.__name__} exceeded {self._timeout_seconds} s"
            raise PdfError(PdfErrorCode.PROCESSING_TIMEOUT, message) from error
        except (ProcessExpired, MemoryError) as error:
            message = f"{function.__name__} crashed or exceeded the memory limit: {error!r}"
            raise PdfError(self._crash_code, message) from error
        return result

    def close(self) -> None:
        self._pool.stop()  # type: ignore[no-untyped-call]
        self._pool.join()


async def map_concurrently(
    function: Callable[[int], Awaitable[Result]], indexes: Iterable[int], concurrency: int
) -> list[Result]:
    """Returns the results in order. The first failure cancels the remaining calls.

    Limiting `concurrency` keeps the pool's queue short, so other documents are not starved.
    """
    semaphore = asyncio.Semaphore(concurrency)

    async def call_function(index: int) -> Result:
        async with semaphore:
            return await function(index)

    tasks = [asyncio.create_task(call_function(index)) for index in indexes]
    try:
        return await asyncio.gather(*tasks)
    finally:
        for task in tasks:
            task.cancel()
