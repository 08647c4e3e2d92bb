"""The two worker roles. Answers have a process of their own, so indexing cannot delay them."""

import asyncio
import gc
import signal
from contextlib import suppress
from typing import Any

import structlog
from arq import Worker, cron, func
from arq.cron import CronJob
from arq.typing import WorkerCoroutine
from redis import RedisError

from pincite.accounts.tasks import JOBS as ACCOUNT_JOBS
from pincite.auth.tasks import JOBS as AUTH_JOBS
from pincite.context import Context, open_context
from pincite.documents.tasks import JOBS as DOCUMENT_JOBS
from pincite.highlights.tasks import JOBS as HIGHLIGHT_JOBS
from pincite.jobs import Job, Queue
from pincite.retrieval.tasks import JOBS as RETRIEVAL_JOBS
from pincite.services import Services
from pincite.settings import Settings
from pincite.sources.tasks import JOBS as SOURCE_JOBS
from pincite.threads.tasks import JOBS as THREAD_JOBS

JOBS: list[Job] = [
    *ACCOUNT_JOBS,
    *AUTH_JOBS,
    *DOCUMENT_JOBS,
    *HIGHLIGHT_JOBS,
    *RETRIEVAL_JOBS,
    *SOURCE_JOBS,
    *THREAD_JOBS,
]
QUEUES_BY_ROLE = {
    "answers": [Queue.ANSWERS],
    "indexing": [Queue.INDEXING, Queue.OCR, Queue.GENERAL],
}
# A user waits for the first two queues, so their polling interval adds to the latency.
POLL_SECONDS = {Queue.ANSWERS: 0.015, Queue.INDEXING: 0.02, Queue.OCR: 0.2, Queue.GENERAL: 0.1}
HEALTH_INTERVAL_SECONDS = 5
RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


class QueueWorker(Worker):
    async def start_jobs(self, job_ids: list[bytes]) -> None:
        """Skips this worker's running jobs, which arq would look up in Redis on every poll."""
        await super().start_jobs([id_ for id_ in job_ids if id_.decode() not in self.tasks])


def get_concurrency(settings: Settings, queue: Queue) -> int:
    # OCR jobs share one process pool; several slots keep a short scan from waiting for long ones.
    return {
        Queue.ANSWERS: 200,
        Queue.INDEXING: settings.pdf_process_count,
        Queue.OCR: 6,
        Queue.GENERAL: 30,
    }[queue]


def bind_context(context: Context, job: Job) -> WorkerCoroutine:
    async def run_job(ctx: dict[Any, Any], *args: Any, **kwargs: Any) -> None:
        with structlog.contextvars.bound_contextvars(job=job.function.__name__):
            await job.function(context, *args, **kwargs)
            if job.interval_seconds is None:
                logger.info("job_finished")

    return run_job


def create_cron_job(context: Context, job: Job, interval_seconds: int) -> CronJob:
    return cron(
        bind_context(context, job),
        # arq deduplicates periodic jobs by name across all queues.
        name=context.build_redis_key("cron", job.function.__name__),
        second=set(range(0, 60, interval_seconds)),
        minute=set(range(0, 60, max(1, interval_seconds // 60))),
        hour=set(range(0, 24, max(1, interval_seconds // 3600))),
        timeout=job.timeout_seconds,
    )


def create_worker(context: Context, queue: Queue, *, is_periodic: bool = True) -> Worker:
    jobs = [job for job in JOBS if job.queue is queue]
    return QueueWorker(
        functions=[
            func(
                bind_context(context, job), name=job.function.__name__, timeout=job.timeout_seconds
            )
            for job in jobs
        ],
        cron_jobs=[
            create_cron_job(context, job, job.interval_seconds)
            for job in jobs
            if job.interval_seconds and is_periodic
        ],
        queue_name=context.jobs.get_queue_name(queue),
        redis_pool=context.redis,
        max_jobs=get_concurrency(context.settings, queue),
        poll_delay=POLL_SECONDS[queue],
        keep_result=0,
        handle_signals=False,
        health_check_key=context.jobs.get_health_key(queue),
        health_check_interval=HEALTH_INTERVAL_SECONDS,
    )


async def wait_for_redis(context: Context) -> None:
    while True:
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
        with suppress(RedisError):
            await context.redis.ping()
            return


async def serve_queue(context: Context, queue: Queue, *, is_periodic: bool = True) -> None:
    """Runs jobs until cancelled. Running jobs continue while Redis is unreachable."""
    workers: list[Worker] = []
    try:
        while True:
            # A Redis error can leave arq's job counter wrong, so each connection gets a new Worker.
            workers.append(create_worker(context, queue, is_periodic=is_periodic))
            try:
                await workers[-1].main()
            except RedisError:
                logger.warning("redis_unavailable", queue=queue)
                await wait_for_redis(context)
    finally:
        # PostgreSQL holds each job's state, so another worker continues an interrupted job.
        tasks = [task for worker in workers for task in worker.tasks.values()]
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)


async def run_worker(settings: Settings, services: Services, role: str) -> None:
    """Serves the role's queues until SIGINT or SIGTERM."""
    # Full collections would otherwise traverse every imported module, and stall all answers.
    gc.freeze()
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)
    async with open_context(settings, services) as context, asyncio.TaskGroup() as group:
        tasks = [group.create_task(serve_queue(context, queue)) for queue in QUEUES_BY_ROLE[role]]
        await stop_event.wait()
        for task in tasks:
            task.cancel()
