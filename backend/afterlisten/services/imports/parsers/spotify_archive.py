"""Reads the streaming history files of Spotify's ZIP, one at a time."""

import re
import zlib
from collections.abc import Iterator
from pathlib import PurePosixPath
from typing import BinaryIO
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from afterlisten.errors import InvalidFileError, PayloadTooLargeError
from afterlisten.services.imports.limits import (
    GIGABYTE,
    MAX_ZIP_MEMBER_BYTES,
    MAX_ZIP_MEMBER_COUNT,
    MAX_ZIP_TOTAL_BYTES,
    MEGABYTE,
)

HISTORY_FILE_NAME = re.compile(
    r"(StreamingHistory_podcast|Streaming_History_(Audio|Video)).*\.json", re.IGNORECASE
)
DIRECTORY_ENTRY_SIGNATURE = b"PK\x01\x02"
# What zipfile raises for damaged data. RuntimeError covers encryption and unsupported features.
ZIP_ERRORS = (BadZipFile, zlib.error, EOFError, OSError, OverflowError, RuntimeError, ValueError)


def get_file_name(member: ZipInfo) -> str:
    return PurePosixPath(member.filename).name


def check_member_count(file: BinaryIO) -> None:
    # ZipFile loads its whole directory on opening, and an upload can hold two million entries.
    member_count = 0
    while chunk := file.read(MEGABYTE):
        member_count += chunk.count(DIRECTORY_ENTRY_SIGNATURE)
    if member_count > MAX_ZIP_MEMBER_COUNT:
        raise PayloadTooLargeError(
            f"This ZIP holds more than {MAX_ZIP_MEMBER_COUNT:,} files. "
            "Choose the ZIP that Spotify sent you."
        )


def check_members(members: list[ZipInfo]) -> None:
    if not members:
        raise InvalidFileError(
            "This file holds no Spotify listening history. We expected a ZIP with "
            "StreamingHistory_podcast or Streaming_History_Audio files. "
            "If this is a spreadsheet, save it as CSV first."
        )
    for member in members:
        if member.file_size > MAX_ZIP_MEMBER_BYTES:
            raise PayloadTooLargeError(
                f"{get_file_name(member)} is larger than {MAX_ZIP_MEMBER_BYTES // MEGABYTE} MB, "
                "which is the limit for each file in a ZIP."
            )
        # zipfile cannot bound the output of its other decompressors.
        if member.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
            raise BadZipFile(f"compress_type {member.compress_type} is not supported")
    if sum(member.file_size for member in members) > MAX_ZIP_TOTAL_BYTES:
        raise PayloadTooLargeError(
            f"This ZIP unpacks to more than {MAX_ZIP_TOTAL_BYTES // GIGABYTE} GB. "
            "Unzip it and import its JSON files one at a time."
        )


def read_history_members(file: BinaryIO) -> Iterator[tuple[str, bytes]]:
    """Yield the name and content of each streaming history file."""
    check_member_count(file)
    try:
        with ZipFile(file) as archive:
            members = [
                member
                for member in archive.infolist()
                if HISTORY_FILE_NAME.fullmatch(get_file_name(member))
            ]
            check_members(members)
            for member in members:
                with archive.open(member) as member_file:
                    # The size argument bounds decompression when the header understates the size.
                    yield get_file_name(member), member_file.read(member.file_size)
    except ZIP_ERRORS as error:
        raise InvalidFileError(
            "This ZIP can’t be opened. It may be damaged, incomplete or password-protected. "
            "Download it from Spotify again."
        ) from error
