"""The server of the app's acceptance tests: `python -m tests.acceptance_server`.

It prints the address of a WebSocket. Each connection to it receives the addresses of a new
instance, which runs until the connection closes.
"""

import asyncio
import io
import logging
from contextlib import redirect_stdout

from fastapi import FastAPI, WebSocket
from pydantic import AwareDatetime

from dev.databases import create_temporary_database
from dev.serving import create_listener, create_shutdown_event, get_listener_url, serve_app
from namiar.logging_config import configure_logging
from tests.acceptance_server.instance import run_instance


def create_launcher_app(database_url):
    app = FastAPI(openapi_url=None)
    # Instances share the database and the process's clock, so only one runs at a time.
    instance_lock = asyncio.Lock()

    @app.websocket("/")
    async def launch_instance(websocket: WebSocket, start_time: AwareDatetime):
        await websocket.accept()
        async with instance_lock, run_instance(database_url, start_time=start_time) as addresses:
            await websocket.send_json(addresses)
            await websocket.receive()

    return app


async def run_launcher():
    shutdown_event = create_shutdown_event()
    with create_temporary_database("namiar_acceptance") as url, create_listener() as listener:
        async with serve_app(create_launcher_app(url), listener):
            print(get_listener_url(listener).replace("http", "ws"), flush=True)
            # The stand-ins print each e-mail and push.
            with redirect_stdout(io.StringIO()):
                await shutdown_event.wait()


configure_logging(logging.ERROR)
asyncio.run(run_launcher())
