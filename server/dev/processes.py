"""The bodies of the development server's three processes."""

import asyncio
import logging

import structlog
import uvicorn

from dev.endpoints import router as dev_router
from dev.services import create_dev_services
from pincite.app import create_app
from pincite.settings import Settings
from pincite.worker import run_worker


def configure_dev_logging() -> None:
    structlog.configure(
        [structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)],
        wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING),
    )


def run_dev_api(settings: Settings, host: str, port: int) -> None:
    configure_dev_logging()
    app = create_app(settings, create_dev_services(settings))
    app.include_router(dev_router)
    uvicorn.run(
        app,
        host=host,
        port=port,
        log_level="warning",
        timeout_keep_alive=75,
        timeout_graceful_shutdown=2,
    )


def run_dev_worker(settings: Settings, role: str) -> None:
    configure_dev_logging()
    asyncio.run(run_worker(settings, create_dev_services(settings), role))
