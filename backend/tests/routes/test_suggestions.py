from datetime import UTC, datetime, timedelta

from afterlisten.services.moderation import set_suspension
from afterlisten.services.suggestions import MAX_SUGGESTIONS
from tests.pagination import fetch_all_items


async def fetch_suggestions(client, viewer):
    items = await fetch_all_items(client, "/discover/people", viewer)
    return [(item["handle"], item["reason"], item["reason_subject"]) for item in items]


async def test_new_user_gets_the_most_recently_active_users_first(client, factory, viewer):
    await factory.create_log(await factory.create_user(handle="earlier"))
    await factory.create_log(await factory.create_user(handle="later"))

    assert await fetch_suggestions(client, viewer) == [
        ("later", "active", None),
        ("earlier", "active", None),
    ]


async def test_user_without_a_posted_log_is_not_suggested_as_active(client, factory, viewer):
    await factory.create_log(await factory.create_user(), posted_at=None)

    assert await fetch_suggestions(client, viewer) == []


async def test_active_user_has_posted_within_90_days(client, factory, viewer):
    for handle, age_days in [("recent", 89), ("inactive", 91)]:
        posted_at = datetime.now(UTC) - timedelta(days=age_days)
        await factory.create_log(await factory.create_user(handle=handle), posted_at=posted_at)

    assert await fetch_suggestions(client, viewer) == [("recent", "active", None)]


async def test_follower_is_suggested(client, factory, viewer):
    await factory.create_follow(await factory.create_user(handle="follower"), viewer)

    assert await fetch_suggestions(client, viewer) == [("follower", "follows_you", None)]


async def test_followee_of_a_followee_is_suggested(client, factory, viewer):
    followee = await factory.create_user(handle="followee")
    await factory.create_follow(viewer, followee)
    await factory.create_follow(followee, await factory.create_user(handle="candidate"))

    assert await fetch_suggestions(client, viewer) == [("candidate", "followed_by", "followee")]


async def test_followee_of_a_suspended_user_is_not_suggested(
    client, owner_connection, factory, viewer
):
    followee = await factory.create_user()
    await factory.create_follow(viewer, followee)
    await factory.create_follow(followee, await factory.create_user())

    await set_suspension(owner_connection, followee.id, is_suspended=True)

    assert await fetch_suggestions(client, viewer) == []


async def test_reviewer_of_a_logged_episode_is_suggested(client, factory, viewer):
    episode = await factory.create_episode(await factory.create_podcast(title="Tides"))
    reviewer = await factory.create_user(handle="reviewer")
    await factory.create_log(viewer, episode)
    await factory.create_log(reviewer, episode, review="Superb")
    await factory.create_log(reviewer)

    assert await fetch_suggestions(client, viewer) == [("reviewer", "shared_podcast", "Tides")]


async def test_listener_of_a_logged_podcast_is_suggested(client, factory, viewer):
    podcast = await factory.create_podcast(title="Tides")
    listener = await factory.create_user(handle="listener")
    await factory.create_log(viewer, await factory.create_episode(podcast))
    await factory.create_log(listener, await factory.create_episode(podcast))

    assert await fetch_suggestions(client, viewer) == [("listener", "shared_podcast", "Tides")]


async def test_user_is_listed_once_under_the_reason_of_highest_priority(client, factory, viewer):
    follower = await factory.create_user(handle="follower")
    await factory.create_follow(follower, viewer)
    await factory.create_log(follower)
    await factory.create_log(await factory.create_user(handle="other"))

    assert await fetch_suggestions(client, viewer) == [
        ("follower", "follows_you", None),
        ("other", "active", None),
    ]


async def test_viewer_and_followees_are_not_suggested(client, factory, viewer):
    followee = await factory.create_user()
    await factory.create_follow(viewer, followee)
    await factory.create_follow(followee, viewer)
    await factory.create_log(followee)

    assert await fetch_suggestions(client, viewer) == []


async def test_suggestions_are_limited(client, factory, viewer):
    for _ in range(MAX_SUGGESTIONS + 1):
        await factory.create_log(await factory.create_user())

    assert len(await fetch_suggestions(client, viewer)) == MAX_SUGGESTIONS
