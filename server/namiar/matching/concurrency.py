import asyncio
from collections.abc import Awaitable, Iterable
from typing import TypeVar

ResultT = TypeVar("ResultT")


async def gather_to_completion(awaitables: Iterable[Awaitable[ResultT]]) -> list[ResultT]:
    """Like `asyncio.gather`, but raise the first exception only after every task has ended."""
    tasks = [asyncio.ensure_future(awaitable) for awaitable in awaitables]
    await asyncio.gather(*tasks, return_exceptions=True)
    return [task.result() for task in tasks]


def raise_if_cancelled() -> None:
    """Restore a cancellation that a database error replaced, in a loop that catches that error."""
    task = asyncio.current_task()
    if task is not None and task.cancelling():
        raise asyncio.CancelledError
