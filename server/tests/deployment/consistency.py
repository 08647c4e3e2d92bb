"""The conditions that must hold once a deployment has recovered."""

import os
from datetime import timedelta
from unittest.mock import patch

from pincite.context import open_context
from pincite.documents.cleanup import delete_orphaned_files
from pincite.services import create_services
from pincite.settings import Settings

VIOLATION_QUERIES = {
    "stuck documents": "SELECT count(*) FROM documents WHERE processing <> 'ready'",
    "stuck messages": "SELECT count(*) FROM messages WHERE status = 'streaming'",
    "balances that differ from the ledger": """
        SELECT count(*) FROM users WHERE (monthly_credits, pack_credits) <> (
            SELECT sum(monthly_delta), sum(pack_delta) FROM credit_entries WHERE user_id = users.id
        )""",
    "charges that differ from the ledger": """
        SELECT count(*) FROM messages WHERE credits_used <> (
            SELECT coalesce(-sum(monthly_delta + pack_delta), 0) FROM credit_entries
            WHERE message_id = messages.id
        )""",
    "storage totals that differ from the documents": """
        SELECT count(*) FROM users WHERE storage_bytes <> (
            SELECT coalesce(sum(file_size_bytes), 0) FROM documents
            WHERE user_id = users.id AND deleted_at IS NULL
        )""",
}


async def find_violations(cluster):
    """Runs the daily orphan sweep, then returns the names of the conditions that fail."""
    with patch.dict(os.environ, cluster.environment):
        settings = Settings()
    async with open_context(settings, create_services(settings)) as context:
        await delete_orphaned_files(context, min_age=timedelta(0))

    violations = [
        name for name, query in VIOLATION_QUERIES.items() if await cluster.query_value(query)
    ]
    file_keys = await cluster.query_value("SELECT array_agg(file_key) FROM documents") or []
    stored_paths = {path for path in cluster.storage_directory.rglob("*") if path.is_file()}
    if stored_paths != {cluster.storage_directory / key for key in file_keys}:
        violations.append("missing or orphaned files")
    return violations
