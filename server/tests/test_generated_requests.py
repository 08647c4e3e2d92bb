"""Schemathesis sends seeded valid and invalid requests to a server on loopback."""

import asyncio
import sys

import pytest

from tests.support.accounts import fill_account
from tests.support.openapi import OPENAPI_PATH

# These would end the session that the other requests use.
EXCLUDED_OPERATION_NAMES = ["sign_out", "delete_account", "check_readiness"]


@pytest.mark.usefixtures("workers")
async def test_no_generated_request_causes_a_server_error(client, server_url, tmp_path):
    ids = await fill_account(client, "trombone")
    parameters = "".join(f'"path.{name}" = "{value}"\n' for name, value in ids.items())
    (tmp_path / "schemathesis.toml").write_text(f"[parameters]\n{parameters}")

    process = await asyncio.create_subprocess_exec(
        *[sys.executable, "-m", "schemathesis.cli", "run", OPENAPI_PATH, f"--url={server_url}"],
        *["--seed=1", "--max-examples=15", "--phases=fuzzing", "--max-redirects=0"],
        *["--checks=not_a_server_error", "--suppress-health-check=all", "--no-color"],
        *[f"--exclude-operation-id={name}" for name in EXCLUDED_OPERATION_NAMES],
        f"--header=Authorization: {client.headers['Authorization']}",
        cwd=tmp_path,
        stdout=asyncio.subprocess.PIPE,
    )
    report, _ = await process.communicate()

    assert process.returncode == 0, report.decode()
