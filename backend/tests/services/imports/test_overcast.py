from datetime import date

import pytest

from afterlisten.errors import InvalidFileError
from tests.import_files import build_feed, build_opml, build_outline, parse_content, parse_listens

PILOT_OPML = build_opml(build_feed(build_outline()))


def parse_outline(**attributes):
    [listen] = parse_listens(build_opml(build_feed(build_outline(**attributes))))
    return listen


def test_unplayed_episode_is_counted_as_skipped():
    feed = build_feed(build_outline(), build_outline("Later", played=None, progress="90"))

    history = parse_content(build_opml(feed))

    assert (history.listen_count, history.skipped_count) == (1, 1)


def test_deleted_episode_of_an_unsubscribed_feed_counts():
    feed = build_feed(build_outline(userDeleted="1"), subscribed="0")

    assert parse_content(build_opml(feed)).listen_count == 1


def test_starred_episode_is_a_favorite():
    assert parse_outline(userRecommendedDate="2019-06-16T08:00:00-04:00").favorite


def test_timestamp_becomes_a_date_in_the_user_time_zone():
    assert parse_outline(userUpdatedDate="2024-01-06T01:07Z").listened_on == date(2024, 1, 5)


@pytest.mark.parametrize("timestamp", [None, "soon", "1970-01-01T00:00Z", "0001-01-01T00:00+14:00"])
def test_episode_with_an_unusable_timestamp_is_kept_without_a_date(timestamp):
    assert parse_outline(userUpdatedDate=timestamp).listened_on is None


def test_subscription_list_is_refused_with_the_export_to_choose():
    with pytest.raises(InvalidFileError, match=r"no episodes.*“All data”"):
        parse_content(build_opml(build_feed()))


def test_truncated_file_is_refused_with_its_line():
    with pytest.raises(InvalidFileError, match="damaged or incomplete at line 2"):
        parse_content(PILOT_OPML[:-20])


@pytest.mark.parametrize(
    "content",
    [
        b"<html><body>Sign in</body></html>",
        b'<!DOCTYPE opml [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;">]><opml>&b;</opml>',
        b'<?xml version="1.0" encoding="unknown"?><opml/>',
        b"<opml>" + b"<outline>" * 100,
        b'<opml version="' + b"1" * 2_000_000 + b'"/>',
    ],
    ids=["html", "entities", "unknown encoding", "deep nesting", "huge tag"],
)
def test_other_xml_is_refused(content):
    with pytest.raises(InvalidFileError, match="isn’t an OPML export"):
        parse_content(content)
