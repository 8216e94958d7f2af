"""Serves ASGI apps through Uvicorn, for tests that need real sockets."""

import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn

POLL_INTERVAL_SECONDS = 0.01


@asynccontextmanager
async def serve_app(app, *, lifespan="off"):
    """Serve `app` on a free loopback port in the running event loop, and yield its base URL.

    The `app` fixture has already entered its lifespan. Pass `lifespan="on"` for a new app.
    """
    config = uvicorn.Config(
        app,
        lifespan=lifespan,
        log_config=None,
        access_log=False,
        proxy_headers=False,
        timeout_graceful_shutdown=1,
    )
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
        task = asyncio.create_task(server.serve(sockets=[listener]))
        try:
            await wait_until(lambda: server.started)
            yield f"http://127.0.0.1:{port}"
        finally:
            server.should_exit = True
            await task


async def wait_until(predicate, *, timeout_seconds=20):
    async with asyncio.timeout(timeout_seconds):
        while not predicate():  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
