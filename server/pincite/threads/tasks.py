from pincite.jobs import Job

JOBS: list[Job] = []
