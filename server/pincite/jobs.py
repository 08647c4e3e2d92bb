"""Job definitions and their arq queues."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from enum import StrEnum
from uuid import uuid4

import structlog
from arq import ArqRedis
from redis import RedisError

logger = structlog.get_logger()


class Queue(StrEnum):
    ANSWERS = "answers"
    INDEXING = "indexing"
    OCR = "ocr"
    # Jobs that wait on the network or the database more than on a processor.
    GENERAL = "general"


@dataclass(frozen=True)
class Job:
    """`function` takes a Context and then the enqueued arguments. It must be safe to rerun."""

    function: Callable[..., Awaitable[object]]
    queue: Queue
    timeout_seconds: int = 300
    # Makes the job periodic. The value must divide a minute, an hour or a day.
    interval_seconds: int | None = None


@dataclass(frozen=True)
class JobQueue:
    redis: ArqRedis
    namespace: str

    def get_queue_name(self, queue: Queue) -> str:
        return f"{self.namespace}:queue:{queue}"

    def get_health_key(self, queue: Queue) -> str:
        return f"{self.namespace}:health:{queue}"

    async def enqueue(
        self, queue: Queue, function_name: str, *arguments: object, job_id: str | None = None
    ) -> None:
        """Call after the commit that records the work in PostgreSQL.

        A Redis failure is logged and not raised: a periodic job finds the work in PostgreSQL.
        """
        try:
            await self.redis.enqueue_job(
                function_name,
                *arguments,
                _job_id=f"{self.namespace}:{job_id or uuid4()}",
                _queue_name=self.get_queue_name(queue),
            )
        except RedisError:
            logger.warning("enqueue_failed", function_name=function_name)
