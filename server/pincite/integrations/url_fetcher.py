"""The one fetcher for URLs that come from a user, a web page or a search result."""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

import httpx2

from pincite.integrations.public_transport import BlockedUrlError, PublicAddressTransport

USER_AGENT = "Mozilla/5.0 (compatible; Pincite/1.0)"
MAX_REDIRECTS = 10
MAX_PAGE_BYTES = 5 * 1024 * 1024
DEFAULT_MAX_PDF_BYTES = 20 * 1024 * 1024
DEFAULT_TIMEOUT_SECONDS = 10.0
# PDF readers accept a signature anywhere in the first kilobyte.
PDF_SIGNATURE_RANGE_BYTES = 1024


class FetchErrorCode(StrEnum):
    BLOCKED = "link_blocked"
    UNREACHABLE = "link_unreachable"
    NOT_FOUND = "link_not_found"
    ACCESS_DENIED = "link_access_denied"
    NO_CONTENT = "link_no_content"
    TOO_LARGE = "file_too_large"


class FetchError(Exception):
    """A failed fetch. The message omits the URL, so that it can be logged."""

    def __init__(self, code: FetchErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code


@dataclass(frozen=True, slots=True)
class FetchedResource:
    # The URL after redirects.
    url: str
    body: bytes
    # Lower case and without parameters, such as "text/html".
    media_type: str

    @property
    def is_pdf(self) -> bool:
        """Decided by content, because publishers serve HTML challenges as application/pdf."""
        return _has_pdf_signature(self.body)


class UrlFetcher(Protocol):
    async def fetch_url(
        self,
        url: str,
        *,
        max_pdf_bytes: int = DEFAULT_MAX_PDF_BYTES,
        timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
    ) -> FetchedResource:
        """Returns the decompressed body of `url`, or raises FetchError.

        A body that is not a PDF is limited to MAX_PAGE_BYTES. `timeout_seconds` covers
        name resolution, every redirect and the download.
        """


class HttpUrlFetcher:
    def __init__(
        self, create_transport: Callable[[], httpx2.AsyncBaseTransport] = PublicAddressTransport
    ) -> None:
        self._create_transport = create_transport

    async def fetch_url(
        self,
        url: str,
        *,
        max_pdf_bytes: int = DEFAULT_MAX_PDF_BYTES,
        timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
    ) -> FetchedResource:
        try:
            async with asyncio.timeout(timeout_seconds), self._create_client() as client:
                return await _follow_redirects(client, url, max_pdf_bytes)
        except (BlockedUrlError, httpx2.InvalidURL, UnicodeError) as error:
            raise FetchError(FetchErrorCode.BLOCKED, "url is not a public http(s) URL") from error
        except (httpx2.HTTPError, OSError) as error:
            raise FetchError(FetchErrorCode.UNREACHABLE, type(error).__name__) from error

    def _create_client(self) -> httpx2.AsyncClient:
        # One client per fetch: cookies last through a redirect chain and reach no other user.
        return httpx2.AsyncClient(
            transport=self._create_transport(),
            headers={"User-Agent": USER_AGENT},
            timeout=None,
            trust_env=False,
        )


async def _follow_redirects(
    client: httpx2.AsyncClient, url: str, max_pdf_bytes: int
) -> FetchedResource:
    """Follows redirects without reading their bodies, which httpx2 would buffer unbounded."""
    request = client.build_request("GET", url)
    for _ in range(MAX_REDIRECTS + 1):
        response = await client.send(request, stream=True)
        try:
            if response.next_request is None:
                _check_status(response)
                return await _read_resource(response, max_pdf_bytes)
        finally:
            await response.aclose()
        request = response.next_request
    raise FetchError(FetchErrorCode.UNREACHABLE, f"more than {MAX_REDIRECTS} redirects")


def _check_status(response: httpx2.Response) -> None:
    if response.is_success:
        return
    message = f"HTTP status {response.status_code}"
    if response.status_code in (404, 410):
        raise FetchError(FetchErrorCode.NOT_FOUND, message)
    if response.status_code in (401, 402, 403, 451):
        raise FetchError(FetchErrorCode.ACCESS_DENIED, message)
    raise FetchError(FetchErrorCode.UNREACHABLE, message)


async def _read_resource(response: httpx2.Response, max_pdf_bytes: int) -> FetchedResource:
    body = bytearray()
    # httpx2 decompresses at most 1 MiB per chunk, so the limit also stops a compression bomb.
    async for chunk in response.aiter_bytes():
        body += chunk
        max_bytes = max_pdf_bytes if _has_pdf_signature(body) else MAX_PAGE_BYTES
        if len(body) > max_bytes:
            raise FetchError(FetchErrorCode.TOO_LARGE, f"body exceeds {max_bytes} bytes")
    return FetchedResource(
        url=str(response.url),
        body=bytes(body),
        media_type=response.headers.get("Content-Type", "").partition(";")[0].strip().lower(),
    )


def _has_pdf_signature(body: bytes | bytearray) -> bool:
    return b"%PDF-" in body[:PDF_SIGNATURE_RANGE_BYTES]
