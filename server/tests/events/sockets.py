"""A client of the `/events` WebSocket."""

import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

RECEIVE_TIMEOUT_SECONDS = 20


def open_socket(base_url):
    return connect(f"{base_url.replace('http://', 'ws://')}/events", proxy=None)


async def send_token(socket, headers):
    await socket.send(json.dumps({"token": headers["Authorization"].removeprefix("Bearer ")}))


@asynccontextmanager
async def open_authenticated_socket(base_url, headers):
    async with open_socket(base_url) as socket:
        await send_token(socket, headers)
        assert await receive_event(socket) == "ready"
        yield socket


async def receive_event(socket):
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        return json.loads(await socket.recv())["type"]


async def receive_close_code(socket):
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        await socket.wait_closed()
    return socket.close_code
