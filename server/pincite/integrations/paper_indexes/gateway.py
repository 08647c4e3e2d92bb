"""Sends index requests through a cache and rate limits that all server processes share."""

import asyncio
import hashlib
import time
from collections.abc import AsyncIterator, Callable, Mapping
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass, field

import httpx2
from limits import RateLimitItem
from limits.aio.strategies import RateLimiter
from pydantic import TypeAdapter
from redis.asyncio import Redis
from redis.exceptions import LockError, RedisError

from pincite.integrations.paper_indexes.types import PaperIndexError, PaperRecord

REQUEST_TIMEOUT_SECONDS = 10
CACHE_TTL_SECONDS = 6 * 60 * 60
# Short, because an index under load sometimes answers with an empty page.
EMPTY_CACHE_TTL_SECONDS = 5 * 60
DEFAULT_BACKOFF_SECONDS = 30
MAX_BACKOFF_SECONDS = 24 * 60 * 60
MIN_POLL_SECONDS = 0.05

_RECORD_LIST = TypeAdapter(list[PaperRecord])


class IncompleteReplyError(PaperIndexError):
    """A reply with status 200 that lacks its results. The request is sent once more."""


@dataclass(frozen=True, slots=True)
class IndexRequest:
    url: str
    params: Mapping[str, str | int]
    # Raises ValueError or PaperIndexError for a body that it cannot read.
    parse_body: Callable[[bytes], list[PaperRecord]]
    # Requests with the same quota name share `rate_limit` and the backoff after a 429.
    quota_name: str
    rate_limit: RateLimitItem
    # Requests with the same lock name are sent one at a time.
    lock_name: str | None = None
    headers: Mapping[str, str] = field(default_factory=dict)


class IndexGateway:
    def __init__(
        self,
        http_client: httpx2.AsyncClient,
        redis: Redis,
        rate_limiter: RateLimiter,
        key_prefix: str,
    ) -> None:
        self._http_client = http_client
        self._redis = redis
        self._rate_limiter = rate_limiter
        self._key_prefix = f"{key_prefix}:paper-index"

    async def fetch_records(self, request: IndexRequest) -> list[PaperRecord]:
        """Returns the parsed reply. Waits for the rate limit, so the caller sets a timeout."""
        url = httpx2.URL(request.url, params=request.params)
        cache_key = f"{self._key_prefix}:cache:{hashlib.sha256(str(url).encode()).hexdigest()}"
        try:
            if cached_json := await self._redis.get(cache_key):
                return _RECORD_LIST.validate_json(cached_json)
            try:
                records = await self._send_request(url, request)
            except IncompleteReplyError:
                records = await self._send_request(url, request)
            ttl_seconds = CACHE_TTL_SECONDS if records else EMPTY_CACHE_TTL_SECONDS
            await self._redis.set(cache_key, _RECORD_LIST.dump_json(records), ex=ttl_seconds)
        except (httpx2.HTTPError, RedisError, TimeoutError, ValueError) as error:
            raise PaperIndexError(f"{request.quota_name}: {type(error).__name__}") from error
        return records

    async def _send_request(self, url: httpx2.URL, request: IndexRequest) -> list[PaperRecord]:
        backoff_key = f"{self._key_prefix}:backoff:{request.quota_name}"
        if await self._redis.exists(backoff_key):
            raise PaperIndexError(f"{request.quota_name}: backing off after HTTP status 429")
        async with self._hold_lock(request.lock_name):
            await self._wait_for_quota(request)
            async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
                response = await self._http_client.get(
                    url, headers=request.headers, follow_redirects=True, timeout=None
                )
        if response.status_code == 404:
            return []
        if response.status_code == 429:
            await self._redis.set(backoff_key, 1, ex=_get_backoff_seconds(response))
        if not response.is_success:
            raise PaperIndexError(f"{request.quota_name}: HTTP status {response.status_code}")
        return [record for record in request.parse_body(response.content) if record.title]

    async def _wait_for_quota(self, request: IndexRequest) -> None:
        key = (self._key_prefix, request.quota_name)
        while not await self._rate_limiter.hit(request.rate_limit, *key):
            window = await self._rate_limiter.get_window_stats(request.rate_limit, *key)
            await asyncio.sleep(max(window.reset_time - time.time(), MIN_POLL_SECONDS))

    @asynccontextmanager
    async def _hold_lock(self, lock_name: str | None) -> AsyncIterator[None]:
        if lock_name is None:
            yield
            return
        # The expiry releases the lock of a process that was killed.
        lock = self._redis.lock(
            f"{self._key_prefix}:lock:{lock_name}",
            timeout=2 * REQUEST_TIMEOUT_SECONDS,
            sleep=MIN_POLL_SECONDS,
        )
        await lock.acquire()
        try:
            yield
        finally:
            with suppress(LockError):
                await lock.release()


def _get_backoff_seconds(response: httpx2.Response) -> int:
    retry_after = response.headers.get("Retry-After", "")
    seconds = int(retry_after) if retry_after.isdecimal() else DEFAULT_BACKOFF_SECONDS
    return min(max(seconds, 1), MAX_BACKOFF_SECONDS)
