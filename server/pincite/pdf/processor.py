"""The asynchronous entry point to everything that parses or writes a PDF."""

import asyncio
import math
import tempfile
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import replace
from pathlib import Path

from pincite.pdf import extraction, files, location, ocr, typesetting
from pincite.pdf.errors import PdfError, PdfErrorCode
from pincite.pdf.pages import render_thumbnail
from pincite.pdf.pool import IsolatedPool, map_concurrently
from pincite.pdf.types import Article, ExtractedDocument, TextLocation

PARSER_TIMEOUT_SECONDS = 60
PARSER_MEMORY_LIMIT_BYTES = 1024**3
# Each batch loads the fonts again; a long batch would delay other documents.
MIN_BATCH_PAGE_COUNT = 2
MAX_BATCH_PAGE_COUNT = 25
# Of all serialized pages, which the calling process holds. 1,000 journal pages take about 35 MB.
MAX_LAYOUT_BYTES = 120_000_000
OCR_TIMEOUT_SECONDS = 300
OCR_MEMORY_LIMIT_BYTES = 2 * 1024**3

# Receives the number of finished pages and the total.
ProgressCallback = Callable[[int, int], Awaitable[None]]


class PdfProcessor:
    """Every method runs in child processes and raises `PdfError` for a file that it cannot read."""

    def __init__(self, process_count: int) -> None:
        self._process_count = process_count
        # Also runs the parsers of other untrusted input: web pages and imported libraries.
        self.parser_pool = IsolatedPool(
            process_count,
            timeout_seconds=PARSER_TIMEOUT_SECONDS,
            memory_limit_bytes=PARSER_MEMORY_LIMIT_BYTES,
            crash_code=PdfErrorCode.DAMAGED_PDF,
        )
        # OCR takes seconds per page, so it must not occupy the parser's processes.
        self._ocr_pool = IsolatedPool(
            process_count,
            timeout_seconds=OCR_TIMEOUT_SECONDS,
            memory_limit_bytes=OCR_MEMORY_LIMIT_BYTES,
            crash_code=PdfErrorCode.OCR_FAILED,
        )

    def close(self) -> None:
        self.parser_pool.close()
        self._ocr_pool.close()

    async def count_pages(self, path: Path) -> int:
        """Validates the file type, the encryption and the page limit."""
        return await self.parser_pool.run_function(files.count_pages, path)

    async def extract_document(self, path: Path) -> ExtractedDocument:
        """Reads ranges of pages in parallel, then combines them."""
        run_function = self.parser_pool.run_function
        indexes = range(await self.count_pages(path))
        batch_size = math.ceil(len(indexes) / self._process_count)
        batch_size = min(max(batch_size, MIN_BATCH_PAGE_COUNT), MAX_BATCH_PAGE_COUNT)
        layout_bytes = 0

        async def read_batch(start: int) -> bytes:
            nonlocal layout_bytes
            batch_indexes = indexes[start : start + batch_size]
            batch = await run_function(extraction.read_batch, path, batch_indexes)
            layout_bytes += len(batch)
            if layout_bytes > MAX_LAYOUT_BYTES:
                message = f"layout size {layout_bytes} exceeds {MAX_LAYOUT_BYTES} bytes"
                raise PdfError(PdfErrorCode.TOO_MANY_PAGES, message)
            return batch

        batches = await map_concurrently(read_batch, indexes[::batch_size], self._process_count)
        document, thumbnail_jpeg = await asyncio.gather(
            run_function(extraction.assemble_batches, path, batches),
            run_function(render_thumbnail, path),
        )
        return replace(document, thumbnail_jpeg=thumbnail_jpeg)

    async def add_text_layer(
        self,
        source_path: Path,
        output_path: Path,
        pages: Sequence[int],
        languages: Sequence[str],
        on_progress: ProgressCallback,
    ) -> list[int]:
        """Writes a copy in which the 1-based `pages` are upright and have recognized text.

        Returns the pages that failed, which are copied unchanged. Raises if every page failed.
        """
        path_by_page: dict[int, Path] = {}
        error_by_page: dict[int, PdfError] = {}
        with tempfile.TemporaryDirectory(
            prefix="pincite-", ignore_cleanup_errors=True
        ) as work_directory:

            async def recognize_page(page: int) -> None:
                try:
                    path_by_page[page] = await self._ocr_pool.run_function(
                        ocr.recognize_page, source_path, page, languages, Path(work_directory)
                    )
                except PdfError as error:
                    error_by_page[page] = error
                await on_progress(len(path_by_page) + len(error_by_page), len(pages))

            await map_concurrently(recognize_page, pages, self._process_count)
            if not path_by_page:
                raise error_by_page[pages[0]]
            await self._ocr_pool.run_function(
                ocr.replace_pages, source_path, output_path, path_by_page
            )
        return sorted(error_by_page)

    async def locate_texts(
        self, path: Path, queries: Sequence[tuple[str, int]]
    ) -> list[TextLocation | None]:
        """Finds each `(text, page_hint)` on the matching page nearest to its 1-based hint."""
        return await self.parser_pool.run_function(location.locate_texts, path, queries)

    async def typeset_article(self, article: Article) -> bytes:
        return await self.parser_pool.run_function(typesetting.typeset_article, article)
