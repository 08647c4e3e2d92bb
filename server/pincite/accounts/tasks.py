from pincite.accounts.deletion import erase_deleted_accounts
from pincite.jobs import Job, Queue

JOBS = [Job(erase_deleted_accounts, Queue.GENERAL, timeout_seconds=1800, interval_seconds=600)]
