import math
import time

from limits import parse
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from redis.asyncio import ConnectionPool

from pincite.errors import RateLimitedError
from pincite.settings import Settings


class RateLimiter:
    """Request limits that all API processes share through Redis."""

    def __init__(self, redis_pool: ConnectionPool, settings: Settings) -> None:
        self._multiplier = settings.rate_limit_multiplier
        self._limiter = MovingWindowRateLimiter(
            RedisStorage(
                f"async+{settings.redis_url}",
                implementation="redispy",
                key_prefix=f"{settings.redis_namespace}:limit",
                connection_pool=redis_pool,  # type: ignore[arg-type]
            )
        )

    async def enforce_limit(self, limit: str, action: str, subject: object) -> None:
        """Counts one `action` by `subject`, or raises RateLimitedError past `limit` ("5/hour")."""
        item = parse(limit)
        item.amount *= self._multiplier
        if not await self._limiter.hit(item, action, str(subject)):
            window = await self._limiter.get_window_stats(item, action, str(subject))
            retry_seconds = max(1, math.ceil(window.reset_time - time.time()))
            raise RateLimitedError(
                "rate_limited",
                f"{action} is limited to {item}; retry in {retry_seconds} s.",
                {"Retry-After": str(retry_seconds)},
            )
