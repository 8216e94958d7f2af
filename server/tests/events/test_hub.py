from uuid import uuid4

from namiar.events.hub import Subscription
from namiar.events.schemas import EventType


async def test_buffer_holds_each_event_type_once():
    subscription = Subscription(uuid4())
    for _ in range(1000):
        subscription.add_event(EventType.MATCHES_CHANGED)
    subscription.add_event(EventType.PLAN_CHANGED)

    events = subscription.iterate_events()

    assert [await anext(events), await anext(events)] == ["matches_changed", "plan_changed"]


async def test_event_is_buffered_again_after_its_delivery():
    subscription = Subscription(uuid4())
    events = subscription.iterate_events()
    subscription.add_event(EventType.MATCHES_CHANGED)
    await anext(events)

    subscription.add_event(EventType.MATCHES_CHANGED)
    subscription.add_event(EventType.PLAN_CHANGED)

    assert await anext(events) == "matches_changed"


async def test_revocation_discards_buffered_events():
    subscription = Subscription(uuid4())
    subscription.add_event(EventType.MATCHES_CHANGED)

    subscription.mark_revoked()

    assert [event async for event in subscription.iterate_events()] == []
