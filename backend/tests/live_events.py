from uuid import uuid4

from afterlisten.schemas.live import LogEvent, PongEvent
from afterlisten.services.notifications import (
    FollowersNotification,
    UserNotification,
    publish_notification,
)
from tests.sockets import receive_event


async def publish_log_event(connection, author):
    """Notify the followers of `author`, and return the message that they should receive."""
    event = LogEvent(type="log.created", log_id=uuid4(), user_id=author.id, episode_id=1)
    notification = FollowersNotification(followee_id=author.id, event=event)
    await publish_notification(connection, notification)
    return event.model_dump(mode="json")


async def receive_pending_events(connection, websocket, user):
    """Return the events committed so far. They arrive in order, so a sentinel marks their end."""
    sentinel = PongEvent()
    await publish_notification(connection, UserNotification(user_ids=[user.id], event=sentinel))
    events = []
    while (event := await receive_event(websocket)) != sentinel.model_dump():
        events.append(event)
    return events
