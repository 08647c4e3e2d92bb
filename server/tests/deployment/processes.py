"""Servers that a test starts on loopback, and may kill and restart."""

import os
import socket
import subprocess
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path

import psutil

SERVER_DIRECTORY = Path(__file__).parents[2]
# PostgreSQL refuses to run as root.
POSTGRES_USER = "postgres" if os.geteuid() == 0 else None


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def find_postgres_program(name):
    directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    return Path(directory) / name


@dataclass
class ServerProcess:
    command: list
    log_path: Path
    environment: dict = field(default_factory=dict)
    working_directory: Path = SERVER_DIRECTORY
    user: str | None = None
    process: psutil.Popen | None = None

    def start(self):
        with self.log_path.open("a") as log:
            self.process = psutil.Popen(
                [str(part) for part in self.command],
                cwd=self.working_directory,
                env={"PATH": os.environ["PATH"]} | self.environment,
                user=self.user,
                stdout=log,
                stderr=log,
            )
        return self

    def kill(self):
        """Sends SIGKILL to the process and its descendants, like a power cut."""
        if self.process.poll() is not None:
            return
        processes = [self.process, *self.process.children(recursive=True)]
        for process in processes:
            with suppress(psutil.NoSuchProcess):
                process.kill()
        self.process.wait()
        psutil.wait_procs(processes[1:], timeout=2)

    def read_log(self):
        return self.log_path.read_text()
