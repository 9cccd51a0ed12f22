from datetime import date
from decimal import Decimal
from uuid import uuid4

import pytest
from sqlalchemy import delete, func, select
from sqlalchemy.exc import IntegrityError

from afterlisten.db.models.accounts import Account, DeviceSession, Profile
from afterlisten.db.models.catalog import Episode, Podcast
from afterlisten.db.models.logs import EpisodeRatingBucket, ListenLaterItem, Log
from afterlisten.db.models.social import Block, Follow, Like

UNKNOWN_UUID = uuid4()
UNKNOWN_ID = 404


@pytest.fixture
async def valid_rows(factory, viewer):
    """The values of one insertable row per model."""
    account, other_user = await factory.create_account(), await factory.create_user()
    episode = await factory.create_episode()
    log = await factory.create_log(other_user, episode, review="Good.")
    return {
        Account: {"google_subject": "subject"},
        DeviceSession: {"user_id": viewer.id},
        Profile: {"id": account.id, "handle": "ada", "display_name": "Ada"},
        Podcast: {"id": 1000, "title": "Title", "author": "Author"},
        Episode: {"id": 1000, "podcast_id": episode.podcast_id, "title": "Title"},
        Log: {"user_id": viewer.id, "episode_id": episode.id, "listened_on": date(2026, 6, 1)},
        EpisodeRatingBucket: {"episode_id": episode.id, "rating": 8, "rating_count": 1},
        ListenLaterItem: {"user_id": viewer.id, "episode_id": episode.id},
        Follow: {"follower_id": viewer.id, "followee_id": other_user.id},
        Block: {"blocker_id": viewer.id, "blocked_id": other_user.id},
        Like: {"user_id": viewer.id, "log_id": log.id},
    }


@pytest.fixture
def insert_row(factory, valid_rows):
    async def insert_row(model, **values):
        return await factory.insert_row(model, **valid_rows[model] | values)

    return insert_row


def shorten_parameter_id(value):
    return f"{len(value)} characters" if isinstance(value, str) and len(value) > 39 else None


@pytest.mark.parametrize(
    ("model", "column", "value"),
    [
        (Profile, "handle", "a_1"),
        (Profile, "handle", "a" * 20),
        (Profile, "display_name", "🎧" * 40),
        (Profile, "bio", "🎧" * 160),
        (Episode, "id", 2**63 - 1),
        (Log, "rating", Decimal("1")),
        (Log, "rating", Decimal("7.5")),
        (Log, "rating", Decimal("10")),
        (Log, "review", "a" * 499 + "🎧"),
    ],
    ids=shorten_parameter_id,
)
async def test_boundary_value_is_stored(insert_row, model, column, value):
    assert getattr(await insert_row(model, **{column: value}), column) == value


@pytest.mark.parametrize(
    ("model", "column", "value", "constraint"),
    [
        (Profile, "handle", "ab", "handle_format"),
        (Profile, "handle", "a" * 21, "handle_format"),
        (Profile, "handle", "Ada", "handle_format"),
        (Profile, "handle", "josé", "handle_format"),
        (Profile, "handle", "ada\n", "handle_format"),
        (Profile, "display_name", "", "display_name_length"),
        (Profile, "display_name", "a" * 41, "display_name_length"),
        (Profile, "bio", "", "bio_length"),
        (Profile, "bio", "a" * 161, "bio_length"),
        (Episode, "duration_sec", 0, "duration_positive"),
        (Log, "rating", 0.5, "rating_step"),
        (Log, "rating", 7.3, "rating_step"),
        (Log, "rating", 10.5, "rating_step"),
        (Log, "rating", float("nan"), "rating_step"),
        (Log, "review", "a" * 501, "review_length"),
        (Log, "review", " \t\n", "review_length"),
        (Log, "spoiler", True, "spoiler_needs_review"),
    ],
    ids=shorten_parameter_id,
)
async def test_invalid_value_is_refused(insert_row, model, column, value, constraint):
    with pytest.raises(IntegrityError, match=f"ck_{model.__tablename__}_{constraint}"):
        await insert_row(model, **{column: value})


@pytest.mark.parametrize(("model", "column"), [(Follow, "followee_id"), (Block, "blocked_id")])
async def test_relation_to_oneself_is_refused(insert_row, viewer, model, column):
    with pytest.raises(IntegrityError, match=f"ck_{model.__tablename__}_not_self"):
        await insert_row(model, **{column: viewer.id})


@pytest.mark.parametrize(
    "model",
    [
        Account,
        Profile,
        Podcast,
        Episode,
        Log,
        EpisodeRatingBucket,
        ListenLaterItem,
        Follow,
        Block,
        Like,
    ],
)
async def test_duplicate_row_is_refused(insert_row, model):
    await insert_row(model)

    with pytest.raises(IntegrityError, match="duplicate key"):
        await insert_row(model)


async def test_taken_handle_is_refused(factory):
    await factory.create_user(handle="ada")

    with pytest.raises(IntegrityError, match="uq_profiles_handle"):
        await factory.create_user(handle="ada")


@pytest.mark.parametrize(
    ("model", "column", "value"),
    [
        (DeviceSession, "user_id", UNKNOWN_UUID),
        (Profile, "id", UNKNOWN_UUID),
        (Episode, "podcast_id", UNKNOWN_ID),
        (Log, "user_id", UNKNOWN_UUID),
        (Log, "episode_id", UNKNOWN_ID),
        (EpisodeRatingBucket, "episode_id", UNKNOWN_ID),
        (ListenLaterItem, "user_id", UNKNOWN_UUID),
        (ListenLaterItem, "episode_id", UNKNOWN_ID),
        (Follow, "follower_id", UNKNOWN_UUID),
        (Follow, "followee_id", UNKNOWN_UUID),
        (Block, "blocker_id", UNKNOWN_UUID),
        (Block, "blocked_id", UNKNOWN_UUID),
        (Like, "user_id", UNKNOWN_UUID),
        (Like, "log_id", UNKNOWN_UUID),
    ],
)
async def test_reference_to_a_missing_row_is_refused(insert_row, model, column, value):
    with pytest.raises(IntegrityError, match=f"fk_{model.__tablename__}_{column}"):
        await insert_row(model, **{column: value})


@pytest.mark.parametrize(
    "column",
    [
        DeviceSession.user_id,
        Profile.id,
        Log.user_id,
        ListenLaterItem.user_id,
        Follow.follower_id,
        Follow.followee_id,
        Block.blocker_id,
        Block.blocked_id,
        Like.user_id,
    ],
    ids=str,
)
async def test_deleting_an_account_deletes_its_rows(insert_row, owner_connection, column):
    user_id = getattr(await insert_row(column.class_), column.key)

    await owner_connection.execute(delete(Account).where(Account.id == user_id))

    assert await owner_connection.scalar(select(func.count()).where(column == user_id)) == 0


async def test_deleting_a_log_deletes_its_likes(insert_row, owner_connection):
    await insert_row(Like)

    await owner_connection.execute(delete(Log))

    assert await owner_connection.scalar(select(func.count()).select_from(Like)) == 0


async def test_logged_episode_cannot_be_deleted(factory, owner_connection, viewer):
    await factory.create_log(viewer)

    with pytest.raises(IntegrityError, match="fk_logs_episode_id"):
        await owner_connection.execute(delete(Episode))
