"""The storage-dependent features against SeaweedFS, a real S3-compatible server."""

import asyncio
import random
from contextlib import suppress

import pytest
from obstore.exceptions import BaseError as StorageError

from dev.settings import load_dev_settings
from pincite.accounts.deletion import erase_deleted_accounts
from pincite.integrations.storage import create_storage
from tests.deployment.processes import ServerProcess, find_free_port
from tests.support.api import add_document, upload_document, wait_until
from tests.support.pdfs import build_pdf
from tests.support.storage import list_stored_keys

ACCESS_KEY_ID, SECRET_ACCESS_KEY = "test-access-key", "test-secret-key"


@pytest.fixture(scope="module")
async def s3_settings(tmp_path_factory):
    directory = tmp_path_factory.mktemp("seaweedfs")
    services = ("master", "volume", "filer", "s3")
    ports = {
        f"{name}.{key}": find_free_port() for name in services for key in ("port", "port.grpc")
    }
    command = [
        *["weed", "server", f"-dir={directory}", "-ip=127.0.0.1", "-ip.bind=127.0.0.1", "-s3"],
        *["-master.telemetry=false", "-master.volumeSizeLimitMB=64", "-volume.max=0"],
        *["-s3.port.iceberg=0", "-disableHttp"],
        *[f"-{name}={port}" for name, port in ports.items()],
    ]
    environment = {"AWS_ACCESS_KEY_ID": ACCESS_KEY_ID, "AWS_SECRET_ACCESS_KEY": SECRET_ACCESS_KEY}
    server = ServerProcess(command, directory / "log", environment, directory).start()
    overrides = {
        "storage_url": "s3://pincite",
        "s3_endpoint": f"http://127.0.0.1:{ports['s3.port']}",
        "s3_access_key_id": ACCESS_KEY_ID,
        "s3_secret_access_key": SECRET_ACCESS_KEY,
    }
    try:
        await wait_until_writable(create_storage(load_dev_settings(**overrides)), directory / "log")
        yield overrides
    finally:
        server.kill()


async def wait_until_writable(storage, path):
    async def try_write():
        with suppress(StorageError, TimeoutError):
            await asyncio.wait_for(storage.put_file("probe", path), 3)
            return True

    await wait_until(try_write)
    await storage.delete_files("probe")


@pytest.fixture
def setting_overrides(s3_settings):
    return s3_settings


@pytest.mark.usefixtures("workers")
async def test_uploaded_document_is_indexed(client):
    assert (await add_document(client))["processing"] == "ready"


async def test_byte_range_is_served(client):
    pdf = build_pdf(["The only page."])
    document = await upload_document(client, pdf)

    response = await client.get(
        f"/documents/{document['id']}/file", headers={"Range": "bytes=5-99"}
    )

    assert response.content == pdf[5:100]


async def test_multipart_upload_reads_back_unchanged(context, tmp_path):
    content = random.Random(0).randbytes(12 * 1024**2)
    (tmp_path / "large").write_bytes(content)

    await context.storage.put_file("large", tmp_path / "large")

    async with context.storage.download_file("large") as path:
        assert path.read_bytes() == content


async def test_account_deletion_erases_its_files(context, client):
    document = await upload_document(client)

    await client.delete("/account")
    await erase_deleted_accounts(context)

    assert document["fileKey"] not in await list_stored_keys(context)
