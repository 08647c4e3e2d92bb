import asyncio
import socket
from contextlib import asynccontextmanager, nullcontext

import uvicorn

from pincite.jobs import Queue
from pincite.worker import serve_queue


class EmbeddedServer(uvicorn.Server):
    def capture_signals(self):
        return nullcontext()


@asynccontextmanager
async def serve_app(app):
    """Serves an ASGI app on a free loopback port and yields its URL."""
    config = uvicorn.Config(app, lifespan="off", log_config=None, timeout_graceful_shutdown=1)
    server = EmbeddedServer(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task


@asynccontextmanager
async def run_workers(context):
    tasks = [asyncio.create_task(serve_queue(context, queue, is_periodic=False)) for queue in Queue]
    try:
        yield
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)
