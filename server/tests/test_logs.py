import json
import logging

import pytest
import structlog

from pincite.logs import configure_logging


@pytest.fixture(autouse=True)
def restore_logging(monkeypatch):
    monkeypatch.setattr(logging.root, "handlers", [])
    yield
    structlog.reset_defaults()


def test_exception_is_logged_by_type_without_its_message(capsys):
    configure_logging()

    structlog.get_logger().error("failed", exc_info=ValueError("unpublished sentence"))

    output = capsys.readouterr().out
    assert json.loads(output)["exception"] == "ValueError"
    assert "unpublished" not in output


@pytest.mark.parametrize("logger_name", ["arq.worker", "trafilatura.core"])
def test_library_message_is_logged_without_its_values(capsys, logger_name):
    configure_logging()

    logging.getLogger(logger_name).error("failed on %s", "unpublished sentence")

    output = capsys.readouterr().out
    assert json.loads(output)["level"] == "error"
    assert "unpublished" not in output


async def test_request_is_logged_by_route_with_its_id(client, capsys):
    configure_logging()

    response = await client.get("/documents/private-title")

    line = json.loads(capsys.readouterr().out)
    assert line["route"] == "/documents/{document_id}"
    assert line["request_id"] == response.headers["X-Request-ID"]
