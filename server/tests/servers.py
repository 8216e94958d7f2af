"""Serves ASGI apps through Uvicorn, for tests that need real sockets."""

import asyncio
from contextlib import asynccontextmanager

from dev import serving

POLL_INTERVAL_SECONDS = 0.01


@asynccontextmanager
async def serve_app(app):
    """Serve `app`, without its lifespan, on a free loopback port, and yield its base URL."""
    with serving.create_listener() as listener:
        async with serving.serve_app(app, listener):
            yield serving.get_listener_url(listener)


async def wait_until(predicate, *, timeout_seconds=20):
    async with asyncio.timeout(timeout_seconds):
        while not predicate():  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
