"""Imports each format against the fake catalog."""

import time

import pytest

from afterlisten.services.imports.normalization import hash_url
from tests.import_files import (
    PILOT_PUBLISHED_AT,
    build_basic_playback,
    build_csv,
    build_extended_playback,
    build_feed,
    build_json,
    build_opml,
    build_outline,
    build_zip,
)

FINISHED_PLAYBACK = build_extended_playback(reason_end="trackdone", ms_played=900)
FILES = {
    "Overcast": build_opml(build_feed(build_outline(userUpdatedDate="2024-01-05T20:25:56-05:00"))),
    "Spotify JSON": build_json(build_basic_playback()),
    "Spotify ZIP": build_zip({"Streaming_History_Audio_2024.json": build_json(FINISHED_PLAYBACK)}),
    "CSV": build_csv("night shift,PILOT,5 Jan 2024"),
}
PRIVATE_URL = "https://members.afterlisten.test/feed?token=secret-token"
PRIVATE_OPML = build_opml(
    build_feed(build_outline(enclosureUrl=PRIVATE_URL), xmlUrl=PRIVATE_URL),
    build_feed(build_outline(), title=PRIVATE_URL, xmlUrl=PRIVATE_URL),
)
ID_HEADER = "podcast_id,podcast_title,episode_id,episode_title,listened_on"


@pytest.mark.parametrize("content", FILES.values(), ids=FILES)
async def test_file_becomes_a_log(importer, pilot_episode, content):
    await importer.import_file(content)

    [log] = await importer.list_logs()
    assert (log["episode_id"], log["listened_on"]) == (pilot_episode["id"], "2024-01-05")


async def test_urls_choose_between_equal_titles(importer, podcast_index, pilot_episode):
    feed = podcast_index.add_feed(title="Night Shift")
    _, episode = [podcast_index.add_episode(feed, title="Pilot") for _ in range(2)]
    outline = build_outline(enclosureUrl=episode["enclosureUrl"])

    await importer.import_file(build_opml(build_feed(outline, xmlUrl=feed["url"])))

    assert await importer.list_logged_episode_ids() == [episode["id"]]


async def test_publication_date_chooses_between_equal_titles(
    importer, podcast_index, night_shift_feed, pilot_episode
):
    episode = podcast_index.add_episode(night_shift_feed, title="Pilot", datePublished=1560157200)
    outline = build_outline(pubDate="2019-06-10T05:00:00-04:00")

    await importer.import_file(build_opml(build_feed(outline)))

    assert await importer.list_logged_episode_ids() == [episode["id"]]


async def test_playback_of_zero_milliseconds_is_reported(importer, pilot_episode):
    summary = await importer.import_file(build_json(build_basic_playback(msPlayed=0)))

    [row] = await importer.list_unmatched_rows(summary["id"])
    assert row["reason"] == "played_too_briefly"


async def test_unknown_ids_fall_back_to_titles(importer, pilot_episode):
    await importer.import_file(build_csv("404,Night Shift,404,Pilot,2024-01-05", header=ID_HEADER))

    assert await importer.list_logged_episode_ids() == [pilot_episode["id"]]


async def test_podcast_that_left_the_catalog_is_matched_from_the_cache(importer, factory):
    podcast = await factory.create_podcast(title="Night Shift", episodes_checked_at=None)
    episode = await factory.create_episode(podcast, title="Pilot", published_at=PILOT_PUBLISHED_AT)

    await importer.import_file(FILES["CSV"])

    assert await importer.list_logged_episode_ids() == [episode.id]


async def test_episode_missing_from_a_truncated_list_has_its_own_reason(importer, factory):
    await factory.create_podcast(title="Night Shift", is_truncated=True)

    summary = await importer.import_file(FILES["CSV"])

    [row] = await importer.list_unmatched_rows(summary["id"])
    assert row["reason"] == "episode_list_truncated"


async def test_catalog_requests_are_per_podcast(importer, podcast_index, night_shift_feed):
    episodes = [podcast_index.add_episode(night_shift_feed) for _ in range(20)]
    lines = [f"{episode['feedId']},,{episode['id']},,2024-01-05" for episode in episodes]

    await importer.import_file(build_csv(*lines, header=ID_HEADER))

    assert podcast_index.list_request_paths() == ["/podcasts/byfeedid", "/episodes/byfeedid"]


async def test_catalog_requests_are_paced(importer, configure_catalog, pilot_episode):
    configure_catalog(pacing_interval_seconds=0.5)
    import_id = await importer.start_import(FILES["CSV"])
    start_time = time.monotonic()

    await importer.advance_import(import_id)

    assert time.monotonic() - start_time >= 0.5


async def test_private_url_is_not_sent_to_the_catalog(importer, podcast_index, pilot_episode):
    await importer.import_file(PRIVATE_OPML)

    assert not any("secret-token" in str(request.url) for request in podcast_index.requests)


@pytest.mark.parametrize(
    ("content", "private_value"),
    [(PRIVATE_OPML, "secret-token"), (FILES["Spotify ZIP"], FINISHED_PLAYBACK["ip_addr"])],
    ids=["URL", "IP address"],
)
async def test_private_value_is_not_stored(importer, content, private_value):
    await importer.create_preview(content)

    assert private_value not in (await importer.export_data("json")).text


async def test_url_hashes_are_erased_after_matching(importer, pilot_episode):
    await importer.import_file(PRIVATE_OPML)

    assert hash_url(PRIVATE_URL) not in (await importer.export_data("json")).text
