from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

from arq import ArqRedis
from redis.asyncio import ConnectionPool
from sqlalchemy.ext.asyncio import async_sessionmaker

from pincite.database import SessionFactory, create_engine
from pincite.integrations.rate_limiter import RateLimiter
from pincite.integrations.storage import FileStorage, create_storage
from pincite.jobs import JobQueue
from pincite.pdf.processor import PdfProcessor
from pincite.services import Services
from pincite.settings import Settings


@dataclass(frozen=True)
class Context:
    """The resources of one API or worker process."""

    settings: Settings
    services: Services
    sessions: SessionFactory
    # For reads only. Without a transaction, each session saves two round trips.
    read_sessions: SessionFactory
    redis: ArqRedis
    jobs: JobQueue
    rate_limiter: RateLimiter
    storage: FileStorage
    pdf: PdfProcessor

    def build_redis_key(self, *parts: object) -> str:
        return ":".join([self.settings.redis_namespace, *map(str, parts)])

    def build_user_key(self, user_id: UUID, *parts: object) -> str:
        """Returns a Redis key that is erased with the user's account."""
        return self.build_redis_key("user", user_id, *parts)


@asynccontextmanager
async def open_context(settings: Settings, services: Services) -> AsyncIterator[Context]:
    async with AsyncExitStack() as stack:
        engine = create_engine(str(settings.database_url), settings.database_pool_size)
        stack.push_async_callback(engine.dispose)
        redis_pool = ConnectionPool.from_url(str(settings.redis_url), socket_connect_timeout=5)
        stack.push_async_callback(redis_pool.disconnect)
        redis = ArqRedis(redis_pool)
        pdf = PdfProcessor(settings.pdf_process_count)
        stack.callback(pdf.close)
        yield Context(
            settings=settings,
            services=services,
            sessions=async_sessionmaker(engine, expire_on_commit=False),
            read_sessions=async_sessionmaker(
                engine.execution_options(isolation_level="AUTOCOMMIT")
            ),
            redis=redis,
            jobs=JobQueue(redis, settings.redis_namespace),
            rate_limiter=RateLimiter(redis_pool, settings),
            storage=create_storage(settings),
            pdf=pdf,
        )
