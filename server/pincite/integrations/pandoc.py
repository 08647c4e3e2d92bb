"""The system's Pandoc, run without access to the network or to files that are not arguments."""

import asyncio
import json
from collections.abc import Mapping, Sequence
from pathlib import Path
from subprocess import DEVNULL, PIPE
from tempfile import TemporaryDirectory
from weakref import WeakKeyDictionary

from pincite.errors import UnavailableError

TIMEOUT_SECONDS = 40
MAX_PROCESS_COUNT = 3
SAFETY_ARGUMENTS = ("--sandbox", "+RTS", "-M1024m", "-RTS")

_semaphores: WeakKeyDictionary[asyncio.AbstractEventLoop, asyncio.Semaphore] = WeakKeyDictionary()


async def run_pandoc(arguments: Sequence[str], input_text: str) -> str:
    """Raises UnavailableError if Pandoc is missing, fails or exceeds TIMEOUT_SECONDS."""
    loop = asyncio.get_running_loop()
    semaphore = _semaphores.setdefault(loop, asyncio.Semaphore(MAX_PROCESS_COUNT))
    try:
        async with asyncio.timeout(TIMEOUT_SECONDS), semaphore:
            return await _run_process(arguments, input_text)
    except OSError as error:
        raise _create_error(f"Pandoc did not finish: {type(error).__name__}.") from error


async def render_citations(
    markdown: str, items: Sequence[Mapping[str, object]], style: bytes
) -> str:
    """Returns `markdown` and its list of CSL-JSON `items` as HTML, in the CSL `style`."""
    with TemporaryDirectory() as directory:
        bibliography_path = Path(directory) / "items.json"
        bibliography_path.write_text(json.dumps(items))
        style_path = Path(directory) / "style.csl"
        style_path.write_bytes(style)
        arguments = ["--from=markdown", "--to=html", "--wrap=none", "--citeproc"]
        return await run_pandoc(
            [*arguments, f"--csl={style_path}", f"--bibliography={bibliography_path}"], markdown
        )


async def _run_process(arguments: Sequence[str], input_text: str) -> str:
    # Pandoc's warnings quote its input, so they must not reach the logs.
    process = await asyncio.create_subprocess_exec(
        "pandoc", *SAFETY_ARGUMENTS, *arguments, stdin=PIPE, stdout=PIPE, stderr=DEVNULL
    )
    try:
        output, _ = await process.communicate(input_text.encode())
    finally:
        if process.returncode is None:
            process.kill()
            await process.wait()
    if process.returncode != 0:
        raise _create_error(f"Pandoc exited with status {process.returncode}.")
    return output.decode()


def _create_error(message: str) -> UnavailableError:
    return UnavailableError("references_unavailable", message)
