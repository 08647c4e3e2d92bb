"""File storage on a local disk or an S3-compatible server."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory

from obstore.store import LocalStore, S3Store

from pincite.settings import Settings

STREAM_CHUNK_BYTES = 256 * 1024
# Ranges this close are read together. The default of 1 MB would read most of a large file.
MAX_COALESCED_GAP_BYTES = 16 * 1024
# S3's minimum part size. Two parts in flight bound an upload's memory.
UPLOAD_PART_BYTES = 5 * 1024 * 1024
UPLOAD_CONCURRENCY = 2


class FileStorage:
    def __init__(self, store: LocalStore | S3Store) -> None:
        self._store = store

    async def put_file(self, key: str, path: Path) -> None:
        await self._store.put_async(
            key, path, chunk_size=UPLOAD_PART_BYTES, max_concurrency=UPLOAD_CONCURRENCY
        )

    async def open_stream(
        self, key: str, byte_range: tuple[int, int] | None = None
    ) -> AsyncIterator[bytes]:
        """Starts reading the file, or its bytes `[start, end)`."""
        result = await self._store.get_async(
            key, options={"range": byte_range} if byte_range else None
        )
        return (bytes(chunk) async for chunk in result.stream(STREAM_CHUNK_BYTES))

    async def read_ranges(self, key: str, byte_ranges: list[tuple[int, int]]) -> bytes:
        """Returns the bytes `[start, end)` of each range, concatenated."""
        starts, ends = zip(*byte_ranges, strict=True)
        parts = await self._store.get_ranges_async(
            key, starts=starts, ends=ends, coalesce=MAX_COALESCED_GAP_BYTES
        )
        return b"".join(parts)

    @asynccontextmanager
    async def download_file(self, key: str) -> AsyncIterator[Path]:
        """Yields a local copy, in a temporary directory that is removed afterwards."""
        with TemporaryDirectory(prefix="pincite-") as directory:
            path = Path(directory) / "stored.pdf"
            with path.open("wb") as file:
                async for chunk in await self.open_stream(key):
                    await asyncio.to_thread(file.write, chunk)
            yield path

    async def list_files(self, prefix: str | None = None) -> AsyncIterator[dict[str, datetime]]:
        """Yields batches of modification times by key."""
        async for batch in self._store.list(prefix, chunk_size=500):
            yield {item["path"]: item["last_modified"] for item in batch}

    async def delete_files(self, *keys: str | None) -> None:
        for key in set(filter(None, keys)):
            with suppress(FileNotFoundError):
                await self._store.delete_async(key)


def create_storage(settings: Settings) -> FileStorage:
    url = settings.storage_url
    if url.scheme == "file":
        return FileStorage(LocalStore.from_url(str(url), automatic_cleanup=True, mkdir=True))
    assert settings.s3_endpoint
    assert settings.s3_access_key_id
    assert settings.s3_secret_access_key
    return FileStorage(
        S3Store.from_url(
            str(url),
            endpoint=str(settings.s3_endpoint).rstrip("/"),
            region=settings.s3_region,
            access_key_id=settings.s3_access_key_id,
            secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            # The timeout covers a whole response, and a phone may download 100 MB slowly.
            client_options={"allow_http": settings.s3_endpoint.scheme == "http", "timeout": "30m"},
        )
    )
