from datetime import UTC, date, datetime, timedelta

import pytest

from afterlisten.services.imports.history import Listen, PodcastReference
from afterlisten.services.imports.matching import (
    EpisodeCandidate,
    PodcastCandidate,
    match_listens,
    match_podcast,
)
from afterlisten.services.imports.normalization import hash_url
from tests.import_files import MINUTE_MS

MONDAY = datetime(2024, 1, 1, 9, tzinfo=UTC)
TUESDAY = MONDAY + timedelta(days=1)
SAME_TITLE_PODCASTS = [
    PodcastCandidate(1, "Night Shift", "https://one.test/feed"),
    PodcastCandidate(2, "Night Shift", "https://two.test/feed"),
]


def build_episode(catalog_id, title="Mailbag", **fields):
    defaults = dict.fromkeys(["guid", "enclosure_url_hash", "published_at", "duration_sec"])
    return EpisodeCandidate(catalog_id, title, **defaults | fields)


def build_listen(title="Mailbag", listened_on=date(2024, 1, 5), **fields):
    return Listen(title, listened_on, **fields)


SAME_TITLE_EPISODES = [
    build_episode(1, guid="one", enclosure_url_hash="hash-1", published_at=MONDAY),
    build_episode(2, guid="two", enclosure_url_hash="hash-2", published_at=TUESDAY),
]


def test_feed_url_chooses_between_equal_titles_whatever_its_scheme():
    podcast = PodcastReference("Night Shift", feed_url_hash=hash_url("http://TWO.test/feed/"))

    assert match_podcast(podcast, SAME_TITLE_PODCASTS) == 2


def test_podcast_title_that_repeats_is_ambiguous():
    assert (
        match_podcast(PodcastReference("Night Shift"), SAME_TITLE_PODCASTS) == "podcast_ambiguous"
    )


def test_part_of_a_podcast_title_does_not_match():
    assert match_podcast(PodcastReference("Night"), SAME_TITLE_PODCASTS[:1]) == "podcast_not_found"


@pytest.mark.parametrize(
    "fields",
    [
        {"catalog_id": 2, "guid": "one"},
        {"catalog_id": 404, "guid": "two", "enclosure_url_hash": "hash-1"},
        {"enclosure_url_hash": "hash-2", "published_at": MONDAY},
        {"enclosure_url_hash": "moved", "published_at": TUESDAY + timedelta(hours=3)},
    ],
    ids=["catalog id", "guid", "enclosure URL", "title and date"],
)
def test_strongest_known_key_chooses_the_episode(fields):
    assert match_listens([build_listen(**fields)], SAME_TITLE_EPISODES) == [2]


def test_episode_title_that_repeats_is_ambiguous():
    assert match_listens([build_listen()], SAME_TITLE_EPISODES) == ["episode_ambiguous"]


def test_title_chooses_between_episodes_that_share_a_guid():
    episodes = [build_episode(1, "Pilot", guid="same"), build_episode(2, guid="same")]

    assert match_listens([build_listen(guid="same")], episodes) == [2]


def test_title_matches_despite_case_accents_punctuation_and_spacing():
    episode = build_episode(1, "José’s Q&A – Part 1")

    assert match_listens([build_listen(" jose's q&amp;a:\xa0part  1")], [episode]) == [1]


@pytest.mark.parametrize(("title", "other_title"), [("1.5", "15"), ("パン", "バン"), ("?", "!")])
def test_distinct_titles_do_not_match(title, other_title):
    outcomes = match_listens([build_listen(title)], [build_episode(1, other_title)])

    assert outcomes == ["episode_not_found"]


def test_weaker_of_two_rows_for_one_episode_is_the_duplicate():
    listens = [build_listen(), build_listen(guid="one")]

    assert match_listens(listens, SAME_TITLE_EPISODES[:1]) == ["duplicate_row", 1]


def test_row_without_a_date_is_reported():
    assert match_listens([build_listen(listened_on=None)], [build_episode(1)]) == ["invalid_date"]


@pytest.mark.parametrize(
    ("duration_sec", "played_ms", "expected_outcome"),
    [
        (3600, 30 * MINUTE_MS, 1),
        (3600, 30 * MINUTE_MS - 1, "played_too_briefly"),
        (None, 10 * MINUTE_MS, 1),
        (None, 10 * MINUTE_MS - 1, "played_too_briefly"),
    ],
)
def test_partial_playback_counts_from_its_threshold(duration_sec, played_ms, expected_outcome):
    episode = build_episode(1, duration_sec=duration_sec)

    outcomes = match_listens([build_listen(partial_playback_ms=played_ms)], [episode])

    assert outcomes == [expected_outcome]


@pytest.mark.parametrize(
    ("fields", "expected_outcome"),
    [
        ({"listened_on": date(2019, 6, 1)}, "episode_date_mismatch"),
        ({"listened_on": MONDAY.date() - timedelta(days=4)}, "episode_date_mismatch"),
        ({"listened_on": MONDAY.date() - timedelta(days=3)}, 1),
        ({"published_at": MONDAY - timedelta(days=4)}, "episode_date_mismatch"),
        ({"published_at": MONDAY + timedelta(days=4)}, "episode_date_mismatch"),
        ({"published_at": TUESDAY}, 1),
    ],
)
def test_title_only_match_needs_consistent_dates(fields, expected_outcome):
    assert match_listens([build_listen(**fields)], SAME_TITLE_EPISODES[:1]) == [expected_outcome]


def test_guid_matches_an_episode_republished_after_the_listen():
    listen = build_listen(listened_on=date(2019, 6, 1), guid="one")

    assert match_listens([listen], SAME_TITLE_EPISODES) == [1]
