import struct
from datetime import date
from zipfile import ZIP_BZIP2

import pytest

from afterlisten.errors import InvalidFileError, PayloadTooLargeError
from afterlisten.services.imports.limits import MAX_ZIP_MEMBER_BYTES, MAX_ZIP_MEMBER_COUNT
from tests.import_files import (
    MINUTE_MS,
    build_basic_playback,
    build_extended_playback,
    build_json,
    build_zip,
    parse_content,
    parse_listens,
)

BASIC_NAME = "Spotify Account Data/StreamingHistory_podcast_0.json"
AUDIO_NAME = "Spotify Extended Streaming History/Streaming_History_Audio_2024_0.json"
VIDEO_NAME = "Spotify Extended Streaming History/Streaming_History_Video_2024.json"
BASIC_JSON = build_json(build_basic_playback())
EXTENDED_JSON = build_json(build_extended_playback())
MUSIC_PLAYBACK = build_extended_playback(episode_name=None, episode_show_name=None)


def set_declared_sizes(archive, size):
    """Overwrite the uncompressed size in each entry of the ZIP's central directory."""
    data, *entries = archive.split(b"PK\x01\x02")
    new_entries = [entry[:20] + struct.pack("<I", size) + entry[24:] for entry in entries]
    return b"PK\x01\x02".join([data, *new_entries])


@pytest.mark.parametrize("content", [BASIC_JSON, EXTENDED_JSON], ids=["basic", "extended"])
def test_utc_time_becomes_a_date_in_the_user_time_zone(content):
    [listen] = parse_listens(content)

    assert listen.listened_on == date(2024, 1, 5)


def test_playbacks_of_one_episode_are_summed_across_files():
    video_json = build_json(build_extended_playback(episode_name=" Pilot  ", ms_played=MINUTE_MS))

    [listen] = parse_listens(build_zip({AUDIO_NAME: EXTENDED_JSON, VIDEO_NAME: video_json}))

    assert listen.partial_playback_ms == 21 * MINUTE_MS


def test_playback_in_both_exports_is_counted_once():
    [listen] = parse_listens(build_zip({BASIC_NAME: BASIC_JSON, AUDIO_NAME: EXTENDED_JSON}))

    assert listen.partial_playback_ms == 20 * MINUTE_MS


def test_later_partial_playback_does_not_move_the_date_of_a_finished_episode():
    content = build_json(
        build_extended_playback(reason_end="trackdone"),
        build_extended_playback(ts="2024-03-01T12:00:00Z", ms_played=900),
    )

    assert [listen.listened_on for listen in parse_listens(content)] == [date(2024, 1, 5)]


@pytest.mark.parametrize("reason_end", ["endplay", "trackdone"])
def test_playback_under_a_minute_does_not_move_the_date(reason_end):
    content = build_json(
        build_extended_playback(ts="2024-01-06T12:00:00Z", ms_played=60 * MINUTE_MS),
        build_extended_playback(ts="2024-11-06T12:00:00Z", ms_played=0, reason_end=reason_end),
    )

    assert [listen.listened_on for listen in parse_listens(content)] == [date(2024, 1, 6)]


def test_playback_under_a_minute_gives_the_date_when_there_is_no_other():
    [listen] = parse_listens(build_json(build_extended_playback(ms_played=900)))

    assert listen.listened_on == date(2024, 1, 5)


def test_music_and_incognito_rows_are_counted_as_skipped():
    incognito_playback = build_extended_playback(episode_name="Secret", incognito_mode=True)
    content = build_json(build_extended_playback(), MUSIC_PLAYBACK, incognito_playback)

    history = parse_content(content)

    assert (history.listen_count, history.skipped_count) == (1, 2)


def test_other_zip_members_are_ignored():
    archive = build_zip(
        {
            BASIC_NAME: BASIC_JSON,
            "__MACOSX/._StreamingHistory_podcast_0.json": b"\x00\x05",
            "Read_Me_First.pdf": b"%PDF",
        }
    )

    assert parse_content(archive).listen_count == 1


INVALID_FILES = {
    "music only": (build_json(MUSIC_PLAYBACK), "no podcast episodes"),
    "other object": (b'{"playlists": []}', "no listening history"),
    "other array": (b'[{"searchQuery": "jazz"}]', "Entry 1 of this file"),
    "truncated JSON": (BASIC_JSON[:-5], "damaged or incomplete"),
    "deep nesting": (b"[" * 100_000, "damaged or incomplete"),
    "damaged member": (
        build_zip({BASIC_NAME: b"[{"}),
        "StreamingHistory_podcast_0.json is damaged",
    ),
    "spreadsheet": (build_zip({"xl/workbook.xml": b""}), "save it as CSV"),
    "truncated ZIP": (build_zip({BASIC_NAME: BASIC_JSON})[:-30], "can’t be opened"),
    "bzip2": (build_zip({BASIC_NAME: BASIC_JSON}, ZIP_BZIP2), "can’t be opened"),
    "understated size": (
        set_declared_sizes(build_zip({BASIC_NAME: BASIC_JSON}), 10),
        "can’t be opened",
    ),
}


@pytest.mark.parametrize(("content", "message"), INVALID_FILES.values(), ids=INVALID_FILES)
def test_invalid_file_is_refused_with_its_cause(content, message):
    with pytest.raises(InvalidFileError, match=message):
        parse_content(content)


@pytest.mark.parametrize(
    ("member_count", "member_size", "message"),
    [
        (1, MAX_ZIP_MEMBER_BYTES + 1, "larger than 50 MB"),
        (21, MAX_ZIP_MEMBER_BYTES, "more than 1 GB"),
        (MAX_ZIP_MEMBER_COUNT + 10, 0, "more than 10,000 files"),
    ],
)
def test_zip_past_a_limit_is_refused_before_decompression(member_count, member_size, message):
    names = [f"StreamingHistory_podcast_{index}.json" for index in range(member_count)]
    archive = set_declared_sizes(build_zip(dict.fromkeys(names, b"")), member_size)

    with pytest.raises(PayloadTooLargeError, match=message):
        parse_content(archive)


def test_json_of_millions_of_values_is_refused():
    with pytest.raises(PayloadTooLargeError, match="too many entries"):
        parse_content(b"[" + b"{}," * 3_000_000 + b"{}]")
