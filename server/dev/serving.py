"""Runs HTTP servers and the worker in the current event loop."""

import asyncio
import signal
import socket
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager

import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.environment import DevEnvironment
from namiar.app import create_app
from namiar.jobs.worker import run_worker

LOOPBACK_HOST = "127.0.0.1"
SHUTDOWN_TIMEOUT_SECONDS = 2


class _EmbeddedServer(uvicorn.Server):
    @contextmanager
    def capture_signals(self) -> Iterator[None]:
        """Install no handlers: Uvicorn's raise the signal again before the caller's cleanup."""
        yield


def create_listener(*, host: str = LOOPBACK_HOST, port: int = 0) -> socket.socket:
    """Return a listening socket. Port 0 selects a free port."""
    listener = socket.create_server((host, port))
    # asyncio sets this option only on the connections of sockets that it created itself.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listener


def get_listener_url(listener: socket.socket) -> str:
    host, port = listener.getsockname()
    return f"http://{'localhost' if host == '0.0.0.0' else host}:{port}"


def create_shutdown_event() -> asyncio.Event:
    """Return an event that termination signals set, in place of ending the process."""
    event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        asyncio.get_running_loop().add_signal_handler(signal_number, event.set)
    return event


@asynccontextmanager
async def serve_app(app: ASGIApp, listener: socket.socket) -> AsyncIterator[None]:
    """Serve `app` without its lifespan. `listener` queues connections until Uvicorn starts."""
    config = uvicorn.Config(
        app,
        lifespan="off",
        log_config=None,
        access_log=False,
        proxy_headers=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
    server = _EmbeddedServer(config)
    task = asyncio.create_task(server.serve(sockets=[listener]))
    try:
        yield
    finally:
        server.should_exit = True
        await task


@asynccontextmanager
async def serve_api_with_worker(
    environment: DevEnvironment, listener: socket.socket
) -> AsyncIterator[None]:
    settings, services = environment.settings, environment.services
    app = create_app(settings, services)
    # Only the browser preview needs CORS; a phone sends no Origin header.
    cors_app = CORSMiddleware(app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
    async with (
        app.router.lifespan_context(app),
        serve_app(cors_app, listener),
        asyncio.TaskGroup() as tasks,
    ):
        worker_task = tasks.create_task(
            run_worker(
                session_factory=environment.session_factory, services=services, settings=settings
            )
        )
        yield
        worker_task.cancel()
