"""The lists that make up the export of an account."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, select

from afterlisten.db.functions import VIEWER_ID, is_visible_to_viewer
from afterlisten.db.models.accounts import Account, DeviceSession, Profile
from afterlisten.db.models.base import Base
from afterlisten.db.models.catalog import Episode, Podcast
from afterlisten.db.models.community import ActivityReadMarker, Report
from afterlisten.db.models.imports import HistoryImport, UploadedPodcast, UploadedRow
from afterlisten.db.models.logs import ListenLaterItem, Log, LogWriteSequence
from afterlisten.db.models.social import Block, Follow, Like
from afterlisten.services.projections import (
    Expression,
    JsonExpression,
    build_json_object,
    select_user_summary,
)


@dataclass(frozen=True)
class Section:
    name: str
    item: JsonExpression
    condition: ColumnElement[bool]
    # Unique among the rows that meet `condition`.
    sort_key: Sequence[Expression]


def build_row_object(model: type[Base], **extra_fields: Expression) -> JsonExpression:
    """Include every column of `model` but the generated ones, so that a new one is exported."""
    columns = {column.name: column for column in model.__table__.c if column.computed is None}
    return build_json_object(**columns, **extra_fields)


def select_episode(episode_id: Expression) -> JsonExpression:
    episode = build_json_object(
        title=Episode.title, guid=Episode.guid, podcast_id=Podcast.id, podcast_title=Podcast.title
    )
    return (
        select(episode)
        .where(Episode.id == episode_id, Podcast.id == Episode.podcast_id)
        .scalar_subquery()
    )


SELECT_ACCOUNT = select(
    build_json_object(account=build_row_object(Account), profile=build_row_object(Profile))
).where(Account.id == VIEWER_ID, Profile.id == Account.id)

VIEWER_IMPORT_IDS = select(HistoryImport.id).where(HistoryImport.user_id == VIEWER_ID)

LOGS_SECTION = Section(
    "logs",
    build_row_object(Log, episode=select_episode(Log.episode_id)),
    Log.user_id == VIEWER_ID,
    [Log.listened_on, Log.created_at, Log.id],
)
SECTIONS = [
    LOGS_SECTION,
    Section(
        "listen_later",
        build_row_object(ListenLaterItem, episode=select_episode(ListenLaterItem.episode_id)),
        ListenLaterItem.user_id == VIEWER_ID,
        [ListenLaterItem.created_at, ListenLaterItem.episode_id],
    ),
    Section(
        "following",
        build_row_object(Follow, user=select_user_summary(Follow.followee_id)),
        (Follow.follower_id == VIEWER_ID) & is_visible_to_viewer(Follow.followee_id),
        [Follow.created_at, Follow.followee_id],
    ),
    Section(
        "followers",
        build_row_object(Follow, user=select_user_summary(Follow.follower_id)),
        (Follow.followee_id == VIEWER_ID) & is_visible_to_viewer(Follow.follower_id),
        [Follow.created_at, Follow.follower_id],
    ),
    Section(
        "blocks",
        build_row_object(Block, user=select_user_summary(Block.blocked_id)),
        Block.blocker_id == VIEWER_ID,
        [Block.blocked_id],
    ),
    Section(
        "log_write_sequences",
        build_row_object(LogWriteSequence),
        LogWriteSequence.session_id.in_(
            select(DeviceSession.id).where(DeviceSession.user_id == VIEWER_ID)
        ),
        [LogWriteSequence.session_id, LogWriteSequence.episode_id],
    ),
    Section("likes", build_row_object(Like), Like.user_id == VIEWER_ID, [Like.log_id]),
    Section(
        "received_likes",
        build_row_object(Like, user=select_user_summary(Like.user_id)),
        (Like.author_id == VIEWER_ID) & is_visible_to_viewer(Like.user_id),
        [Like.created_at, Like.user_id, Like.log_id],
    ),
    Section(
        "activity_read_markers",
        build_row_object(ActivityReadMarker),
        ActivityReadMarker.user_id == VIEWER_ID,
        [ActivityReadMarker.user_id],
    ),
    Section(
        "reports",
        # Omits reported_text, which is the data of the reported user.
        build_json_object(
            user_id=Report.user_id,
            log_id=Report.log_id,
            reason=Report.reason,
            details=Report.details,
            created_at=Report.created_at,
        ),
        Report.reporter_id == VIEWER_ID,
        [Report.created_at, Report.id],
    ),
    Section(
        "device_sessions",
        build_json_object(
            created_at=DeviceSession.created_at, last_used_at=DeviceSession.last_used_at
        ),
        DeviceSession.user_id == VIEWER_ID,
        [DeviceSession.created_at, DeviceSession.id],
    ),
    Section(
        "imports",
        build_row_object(HistoryImport),
        HistoryImport.user_id == VIEWER_ID,
        [HistoryImport.created_at, HistoryImport.id],
    ),
    Section(
        "import_podcasts",
        build_row_object(UploadedPodcast),
        UploadedPodcast.import_id.in_(VIEWER_IMPORT_IDS),
        [UploadedPodcast.import_id, UploadedPodcast.id],
    ),
    Section(
        "import_rows",
        build_row_object(UploadedRow),
        UploadedRow.import_id.in_(VIEWER_IMPORT_IDS),
        [UploadedRow.import_id, UploadedRow.position],
    ),
]
