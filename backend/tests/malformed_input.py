"""Hypothesis strategies for input that a correct client never sends."""

import json
from base64 import urlsafe_b64encode

from hypothesis import strategies as st

NUMBERS = [0, -1, 1, 9999, 7.46, 1e308, 2**15, 2**31, 2**63 - 1, 2**63, -(2**63) - 1, 10**400]
NON_FINITE_NUMBERS = [float("nan"), float("inf"), "NaN", "-Infinity", "1e999999"]
DATES = ["0001-01-01", "9999-12-31", "2026-02-30", "2026-06-01"]
TIMESTAMPS = [
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-12:00",
    "2026-06-01T00:00:00",
    "2026-06-01T00:00:00Z",
]
TEXTS = [
    *["", " ", "\x00", "a\x00b", "\ud800", "\u0301", "\u202e", "\r\n", "%", "_", "\\", "'", '"'],
    *["../..", "²", "\ufdfa" * 200, "😀" * 500, "x" * 5000, "9" * 5000, "e30.e30.e30"],
]
NIL_UUID = "00000000-0000-0000-0000-000000000000"


def encode_cursor(sort_key):
    return urlsafe_b64encode(json.dumps(sort_key).encode()).decode()


numbers = st.sampled_from(NUMBERS + NON_FINITE_NUMBERS)
dates = st.sampled_from(DATES)
timestamps = st.sampled_from(TIMESTAMPS)
uuids = st.just(NIL_UUID)
scalars = st.one_of(
    st.sampled_from([*TEXTS, None, True, NIL_UUID]), numbers, dates, timestamps, st.text()
)
values = st.one_of(
    scalars,
    st.lists(scalars, max_size=3),
    st.dictionaries(st.sampled_from(TEXTS), scalars, max_size=3),
)
# The shapes of real sort keys, so that the values pass decoding and can reach the query.
cursors = st.one_of(
    st.tuples(timestamps, uuids | numbers),
    st.tuples(timestamps, uuids, uuids),
    st.tuples(numbers | st.booleans() | dates, timestamps, uuids | numbers),
    st.tuples(numbers, dates | numbers, timestamps, uuids | numbers),
    st.lists(numbers, max_size=4),
).map(encode_cursor)
raw_bodies = st.one_of(
    st.binary(),
    values.map(lambda value: json.dumps(value).encode()),
    st.sampled_from([b"{", b"[" * 5000, b"9" * 5000, b"PK\x03\x04", b"<opml", b"--x\r\n\r\n--x"]),
)
headers = st.sampled_from(
    [
        {"Authorization": b"Bearer \xff"},
        {"Authorization": "Bearer e30.e30.e30"},
        {"Authorization": f"Bearer {urlsafe_b64encode(b'[' * 6000).decode()}.e30.e30"},
        {"Content-Type": b"\xff"},
        {"Content-Type": "application/x-www-form-urlencoded"},
        {"Content-Type": "multipart/form-data"},
        {"Content-Type": "multipart/form-data; boundary=x; charset=unknown"},
    ]
)
