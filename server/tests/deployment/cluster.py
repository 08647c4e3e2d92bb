"""A complete deployment: its own PostgreSQL and Redis, and the production commands."""

import asyncio
import re
import secrets
import shutil
import subprocess
import sys
from contextlib import suppress

import httpx2
import psycopg

from tests.deployment.processes import (
    POSTGRES_USER,
    SERVER_DIRECTORY,
    ServerProcess,
    find_free_port,
    find_postgres_program,
)
from tests.support.api import wait_until

PRODUCTION_API = ["-m", "pincite", "api", "--port"]
API_WITH_PURCHASES = ["-m", "tests.deployment.api_with_purchases"]


class Cluster:
    def __init__(self, directory, inbox):
        self.directory, self.inbox = directory, inbox
        self.servers, self.api_urls, self.clients = {}, [], []
        self.postgres_port, self.redis_port = find_free_port(), find_free_port()
        self.database_url = f"postgresql://postgres@127.0.0.1:{self.postgres_port}/postgres"
        self.storage_directory = directory / "files"
        self.environment = {
            "DATABASE_URL": self.database_url,
            "REDIS_URL": f"redis://127.0.0.1:{self.redis_port}",
            "SESSION_SECRET": secrets.token_hex(32),
            "STORAGE_URL": self.storage_directory.as_uri(),
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(inbox.port),
            "SMTP_SECURITY": "none",
            "MAIL_FROM": "sign-in@example.org",
            # No test may reach a public paper index.
            "PAPER_INDEXES": "none",
            "PDF_PROCESS_COUNT": "1",
            "TMPDIR": str(directory),
        }

    def start_server(self, name, command, **options):
        log_path = self.directory / f"{name}.log"
        self.servers[name] = ServerProcess(command, log_path, **options).start()

    def start_python(self, name, *arguments):
        self.start_server(name, [sys.executable, *arguments], environment=self.environment)

    def start_model_server(self, delay_ms):
        port = find_free_port()
        self.start_python("model", "-m", "dev.model_server", "--port", port, "--delay-ms", delay_ms)
        self.environment["CHAT_MODEL_URL"] = f"http://127.0.0.1:{port}/v1"
        self.environment["CHAT_MODEL_NAME"] = "dev"
        return f"http://127.0.0.1:{port}/v1/models"

    async def start_databases(self):
        data_directory = self.directory / "postgres"
        data_directory.mkdir()
        if POSTGRES_USER:
            shutil.chown(data_directory, POSTGRES_USER)
        initdb_options = ["--no-sync", "--username=postgres", "--auth=trust", "--encoding=UTF8"]
        await self.run_program(
            [find_postgres_program("initdb"), *initdb_options, data_directory],
            user=POSTGRES_USER,
            cwd=data_directory,
        )
        postgres_options = ["-h", "127.0.0.1", "-p", self.postgres_port, "-k", data_directory]
        self.start_server(
            "postgres",
            [find_postgres_program("postgres"), "-D", data_directory, *postgres_options],
            user=POSTGRES_USER,
            working_directory=data_directory,
        )
        redis_options = ["--bind", "127.0.0.1", "--port", self.redis_port, "--save", ""]
        self.start_server("redis", ["redis-server", *redis_options])
        await wait_until(self.is_database_ready)

    async def start(self, api_command=PRODUCTION_API, replica_count=1):
        await self.start_databases()
        await self.run_command("migrate")
        for index in range(replica_count):
            port = find_free_port()
            self.start_python(f"api-{index}", *api_command, port)
            self.api_urls.append(f"http://127.0.0.1:{port}")
            for role in ("answers", "indexing"):
                self.start_python(f"{role}-{index}", "-m", "pincite", "worker", role)
        await self.wait_until_ready()

    async def stop(self):
        for client in self.clients:
            await client.aclose()
        for server in reversed(self.servers.values()):
            server.kill()

    async def run_program(self, command, **options):
        return await asyncio.to_thread(subprocess.check_output, command, text=True, **options)

    async def run_command(self, *arguments):
        command = [sys.executable, "-m", "pincite", *arguments]
        return await self.run_program(command, env=self.environment, cwd=SERVER_DIRECTORY)

    async def wait_until_ready(self):
        for url in self.api_urls:
            await wait_for_url(f"{url}/health")

    async def is_database_ready(self):
        with suppress(psycopg.OperationalError):
            return await self.query_value("SELECT true")

    async def query_value(self, query):
        async with await psycopg.AsyncConnection.connect(self.database_url) as connection:
            return (await (await connection.execute(query)).fetchone())[0]

    def create_client(self, replica_index=0, **options):
        client = httpx2.AsyncClient(base_url=self.api_urls[replica_index], timeout=60, **options)
        self.clients.append(client)
        return client

    async def sign_in(self, email="ada@example.org"):
        client = self.create_client()
        (await client.post("/auth/code", json={"email": email})).raise_for_status()
        [code] = re.findall(r"\d{6}", self.inbox.messages[-1]["Subject"])
        response = await client.post("/auth/verify", json={"email": email, "code": code})
        client.headers["Authorization"] = f"Bearer {response.raise_for_status().json()['token']}"
        return client


async def wait_for_url(url):
    async with httpx2.AsyncClient() as client:

        async def is_ready():
            await asyncio.sleep(0.2)
            with suppress(httpx2.TransportError):
                return (await client.get(url)).is_success

        await wait_until(is_ready)
