"""Limits on an uploaded ZIP. Each is several times what a heavy listener's export needs."""

MEGABYTE = 1024**2
GIGABYTE = 1024**3

MAX_ZIP_MEMBER_BYTES = 50 * MEGABYTE
MAX_ZIP_TOTAL_BYTES = GIGABYTE
MAX_ZIP_MEMBER_COUNT = 10_000
