"""Runs `namiar` commands that continue until they receive a signal."""

import asyncio
import re
from contextlib import asynccontextmanager

LOG_TIMEOUT_SECONDS = 120
EXIT_TIMEOUT_SECONDS = 60


@asynccontextmanager
async def open_process(*command, **options):
    """Yield the process, then send it SIGTERM and wait for its exit."""
    process = await asyncio.create_subprocess_exec(
        *command, stderr=asyncio.subprocess.PIPE, **options
    )
    try:
        yield process
    finally:
        if process.returncode is None:
            process.terminate()
        await asyncio.wait_for(process.communicate(), EXIT_TIMEOUT_SECONDS)


async def wait_for_log_line(process, pattern):
    """Return the first match of `pattern` in the standard error of `process`."""
    lines = []
    async with asyncio.timeout(LOG_TIMEOUT_SECONDS):
        async for line in process.stderr:
            lines.append(line.decode())
            if match := re.search(pattern, lines[-1]):
                return match
    raise RuntimeError(f"process exited without logging pattern={pattern!r}:\n{''.join(lines)}")


async def wait_for_base_url(process):
    """Return the address that `namiar serve --port 0` listens on."""
    return (await wait_for_log_line(process, r"Uvicorn running on (\S+)"))[1]
