from pincite.context import Context
from pincite.documents.cleanup import delete_orphaned_files, purge_deleted_documents
from pincite.documents.indexing import index_document, recognize_document_text
from pincite.documents.steps import run_next_step, wake_workers_for_pending_steps
from pincite.jobs import Job, Queue
from pincite.models.document import ProcessingStep


async def run_index_step(context: Context) -> None:
    await run_next_step(context, ProcessingStep.INDEX, index_document)


async def run_ocr_step(context: Context) -> None:
    await run_next_step(context, ProcessingStep.OCR, recognize_document_text)


JOBS = [
    Job(run_index_step, Queue.INDEXING, timeout_seconds=600),
    Job(run_ocr_step, Queue.OCR, timeout_seconds=4 * 3600),
    Job(wake_workers_for_pending_steps, Queue.GENERAL, interval_seconds=5),
    Job(purge_deleted_documents, Queue.GENERAL, timeout_seconds=1800, interval_seconds=3600),
    Job(delete_orphaned_files, Queue.GENERAL, timeout_seconds=1800, interval_seconds=86_400),
]
