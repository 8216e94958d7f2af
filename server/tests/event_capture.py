from contextlib import aclosing, asynccontextmanager

import psycopg

from namiar.events.publisher import EVENT_CHANNEL, EventNotification

END_CHANNEL = "end_of_capture"


@asynccontextmanager
async def capture_events(database_url):
    """Yield a list that holds, after the block, the `(type, user_ids)` of each published event."""
    events = []
    async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as connection:
        await connection.execute(f"LISTEN {EVENT_CHANNEL}; LISTEN {END_CHANNEL}")
        yield events
        # PostgreSQL delivers notifications in commit order, so this one arrives last.
        await connection.execute(f"NOTIFY {END_CHANNEL}")
        async with aclosing(connection.notifies()) as notifications:
            async for notification in notifications:
                if notification.channel == END_CHANNEL:
                    break
                event = EventNotification.model_validate_json(notification.payload)
                events.append((event.type, event.user_ids))
