from pincite.context import Context
from pincite.documents.steps import run_next_step
from pincite.jobs import Job, Queue
from pincite.models.document import ProcessingStep
from pincite.sources.fetching import fetch_document
from pincite.sources.lookups import RUN_INTERVAL_SECONDS, run_due_lookups


async def run_fetch_step(context: Context) -> None:
    await run_next_step(context, ProcessingStep.FETCH, fetch_document)


JOBS = [
    Job(run_fetch_step, Queue.GENERAL, timeout_seconds=600),
    Job(run_due_lookups, Queue.GENERAL, interval_seconds=RUN_INTERVAL_SECONDS),
]
