from collections import Counter
from datetime import UTC, datetime, timedelta

from dev.covers import render_cover
from dev.fake_podcast_index import FakePodcastIndex
from dev.fictional_catalog import PODCASTS, add_fictional_catalog

NOW = datetime(2027, 1, 9, 12, tzinfo=UTC)


def list_episodes(now):
    podcast_index = FakePodcastIndex("key", "secret")
    add_fictional_catalog(podcast_index, now)
    return list(podcast_index.episodes.values())


def test_episodes_keep_their_ids_on_later_days():
    titles = {(episode["id"], episode["title"]) for episode in list_episodes(NOW)}
    later_episodes = list_episodes(NOW + timedelta(days=10))

    assert titles <= {(episode["id"], episode["title"]) for episode in later_episodes}


def test_newest_episode_is_from_the_last_day():
    newest_time = max(episode["datePublished"] for episode in list_episodes(NOW))

    assert NOW - timedelta(days=1) < datetime.fromtimestamp(newest_time, UTC) <= NOW


def test_episode_titles_are_distinct():
    titles = [episode["title"] for episode in list_episodes(NOW)]

    assert len(set(titles)) == len(titles)


def test_one_podcast_exceeds_the_episode_limit_of_the_provider():
    episode_counts = Counter(episode["feedId"] for episode in list_episodes(NOW))

    assert max(episode_counts.values()) > 1000


def test_every_podcast_has_a_distinct_cover():
    assert len({render_cover(podcast.id) for podcast in PODCASTS}) == len(PODCASTS)
