"""Activity is read from `follows` and `likes`, so undoing either one removes its entry."""

from datetime import UTC, datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    Select,
    SQLColumnExpression,
    bindparam,
    case,
    exists,
    func,
    literal,
    select,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from afterlisten.db.database import UserTransaction
from afterlisten.db.functions import VIEWER_ID, is_visible_to_viewer
from afterlisten.db.models.community import ActivityReadMarker
from afterlisten.db.models.logs import Log
from afterlisten.db.models.social import Follow, Like
from afterlisten.schemas.activity import ActivityItem, ActivityStatus
from afterlisten.schemas.common import Page
from afterlisten.schemas.live import ActivityEvent
from afterlisten.services.notifications import UserNotification, publish_notification
from afterlisten.services.pagination import (
    MAX_TIMESTAMP,
    MAX_UUID,
    MIN_TIMESTAMP,
    CursorTimestamp,
    build_page,
    decode_cursor,
)
from afterlisten.services.projections import (
    Expression,
    build_json_object,
    select_episode_list_item,
    select_user_list_item,
)

PAGE_SIZE = 30
SORT_KEY = TypeAdapter(tuple[CursorTimestamp, UUID, UUID])
CURSOR = tuple_(bindparam("created_at"), bindparam("actor_id"), bindparam("target_id"))

READ_UNTIL = func.coalesce(
    select(ActivityReadMarker.read_until)
    .where(ActivityReadMarker.user_id == VIEWER_ID)
    .scalar_subquery(),
    MIN_TIMESTAMP,
)


def select_entries(
    kind: str,
    recipient_id: Expression,
    created_at: Expression,
    actor_id: SQLColumnExpression[UUID],
    target_id: Expression,
) -> Select[str, datetime, UUID, UUID]:
    """Select the viewer's entries of one kind before the cursor, newest first."""
    return (
        select(
            literal(kind).label("kind"),
            created_at.label("created_at"),
            actor_id.label("actor_id"),
            target_id.label("target_id"),
        )
        .where(
            recipient_id == VIEWER_ID,
            is_visible_to_viewer(actor_id),
            tuple_(created_at, actor_id, target_id) < CURSOR,
        )
        .order_by(created_at.desc(), actor_id.desc(), target_id.desc())
        .limit(PAGE_SIZE + 1)
    )


ENTRIES = union_all(
    select_entries(
        "follow",
        recipient_id=Follow.followee_id,
        created_at=Follow.created_at,
        actor_id=Follow.follower_id,
        target_id=Follow.followee_id,
    ),
    select_entries(
        "like",
        recipient_id=Like.author_id,
        created_at=Like.created_at,
        actor_id=Like.user_id,
        target_id=Like.log_id,
    ),
).subquery("entries")
SORT_COLUMNS = (ENTRIES.c.created_at, ENTRIES.c.actor_id, ENTRIES.c.target_id)
IS_UNREAD = ENTRIES.c.created_at > READ_UNTIL

LIKED_LOG = aliased(Log)
LIKED_EPISODE = select(select_episode_list_item(LIKED_LOG.episode_id)).where(
    LIKED_LOG.id == ENTRIES.c.target_id
)

ITEM = build_json_object(
    id=func.concat_ws(":", ENTRIES.c.actor_id, ENTRIES.c.target_id),
    kind=ENTRIES.c.kind,
    created_at=ENTRIES.c.created_at,
    is_unread=IS_UNREAD,
    actor=select_user_list_item(ENTRIES.c.actor_id),
    episode=case((ENTRIES.c.kind == "like", LIKED_EPISODE.scalar_subquery())),
)

SELECT_PAGE = (
    select(ITEM, *SORT_COLUMNS)
    .order_by(*(column.desc() for column in SORT_COLUMNS))
    .limit(PAGE_SIZE + 1)
)

SELECT_HAS_UNREAD = select(exists().where(IS_UNREAD))


def decode_cursor_parameters(cursor: str | None) -> dict[str, object]:
    created_at, actor_id, target_id = (
        (MAX_TIMESTAMP, MAX_UUID, MAX_UUID) if cursor is None else decode_cursor(cursor, SORT_KEY)
    )
    return {"created_at": created_at, "actor_id": actor_id, "target_id": target_id}


async def list_entries(transaction: UserTransaction, cursor: str | None) -> Page[ActivityItem]:
    result = await transaction.execute(SELECT_PAGE, **decode_cursor_parameters(cursor))
    return build_page(ActivityItem, result.all(), PAGE_SIZE)


async def get_status(transaction: UserTransaction) -> ActivityStatus:
    result = await transaction.execute(SELECT_HAS_UNREAD, **decode_cursor_parameters(None))
    return ActivityStatus(has_unread=result.scalar_one())


async def mark_read(transaction: UserTransaction, until: datetime) -> None:
    # A future timestamp would mark entries as read before they exist.
    read_until = max(MIN_TIMESTAMP, min(until, datetime.now(UTC)))
    await transaction.execute(
        insert(ActivityReadMarker)
        .values(user_id=transaction.user_id, read_until=read_until)
        .on_conflict_do_update(
            index_elements=[ActivityReadMarker.user_id],
            set_={"read_until": func.greatest(ActivityReadMarker.read_until, read_until)},
        )
    )


async def publish_activity_change(transaction: UserTransaction, recipient_id: UUID) -> None:
    await publish_notification(
        transaction.connection, UserNotification(user_ids=[recipient_id], event=ActivityEvent())
    )
