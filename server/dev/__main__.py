"""Runs the API and both workers for development, until SIGINT or SIGTERM."""

import argparse
import multiprocessing
import os
import signal
import sys
from contextlib import ExitStack, suppress
from multiprocessing.connection import wait
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.database import open_temporary_database, prepare_database
from dev.prerequisites import find_missing_prerequisite
from dev.processes import run_dev_api, run_dev_worker
from dev.services import list_stand_ins
from dev.settings import load_dev_settings
from pincite.settings import Settings
from pincite.worker import QUEUES_BY_ROLE


def run_processes(settings: Settings) -> None:
    host, port = os.getenv("API_HOST", "127.0.0.1"), int(os.getenv("API_PORT", "8000"))
    spawn = multiprocessing.get_context("spawn")
    processes = [spawn.Process(target=run_dev_api, args=(settings, host, port))] + [
        spawn.Process(target=run_dev_worker, args=(settings, role)) for role in QUEUES_BY_ROLE
    ]
    for process in processes:
        process.start()
    print(
        f"API: http://{host}:{port}\nStand-ins: {', '.join(list_stand_ins(settings))}", flush=True
    )
    try:
        wait([process.sentinel for process in processes])
        sys.exit("A server process exited, so the others are stopping.")
    finally:
        # A second signal must not interrupt the clean-up.
        signal.signal(signal.SIGINT, signal.SIG_IGN)
        signal.signal(signal.SIGTERM, signal.SIG_IGN)
        for process in processes:
            process.terminate()
        for process in processes:
            process.join()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--temporary", action="store_true", help="use a database and files that are deleted on exit"
    )
    arguments = parser.parse_args()
    settings = load_dev_settings()
    if instruction := find_missing_prerequisite(settings):
        sys.exit(instruction)

    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt), ExitStack() as stack:
        if arguments.temporary:
            database = open_temporary_database(str(settings.database_url), str(settings.redis_url))
            settings = load_dev_settings(
                database_url=stack.enter_context(database),
                storage_url=Path(stack.enter_context(TemporaryDirectory())).as_uri(),
            )
        else:
            prepare_database(str(settings.database_url))
        run_processes(settings)


if __name__ == "__main__":
    main()
