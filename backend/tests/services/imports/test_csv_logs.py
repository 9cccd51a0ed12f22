from dataclasses import replace
from datetime import date

import pytest

from afterlisten.errors import InvalidFileError, PayloadTooLargeError
from afterlisten.schemas.imports import MAX_LISTEN_COUNT, MAX_PODCAST_COUNT
from afterlisten.services.csv_format import COLUMNS
from afterlisten.services.exports import encode_csv_rows
from afterlisten.services.imports.history import Listen
from afterlisten.services.imports.parsers import csv_dates
from tests.import_files import build_csv, parse_content, parse_listens

HEADER = "podcast_title,episode_title,listened_on,rating"
ROW = "Night Shift,Café,2024-01-25,8.5"
CLEAN_CSV = f"{HEADER}\n{ROW}\n"
VARIANTS = {
    "clean": CLEAN_CSV,
    "byte order mark": f"\ufeff{CLEAN_CSV}",
    "CRLF": CLEAN_CSV.replace("\n", "\r\n"),
    "CR": CLEAN_CSV.replace("\n", "\r"),
    "semicolons and decimal commas": CLEAN_CSV.replace(",", ";").replace(".", ","),
    "tabs": CLEAN_CSV.replace(",", "\t"),
    "spaces around cells": CLEAN_CSV.replace(",", " , "),
    "empty rows": f"\n{HEADER}\n,,,\n\n{ROW}\n,,,\n",
    "title above the header": f"[2024] My podcasts, so far\n\n{CLEAN_CSV}",
    "title that names columns": f"My podcasts: episode, rating, review\n{CLEAN_CSV}",
    "title with an angle bracket": f"<3 my podcasts\n{CLEAN_CSV}",
    "trailing empty headings": f"{HEADER},,\n{ROW},,",
    "heading with the scale": CLEAN_CSV.replace("rating", "Rating /10"),
    "heading with a possessive": CLEAN_CSV.replace("rating", "My rating"),
    "repeated header": f"{CLEAN_CSV}{HEADER}\n",
    "case and order": "RATING,Listened On,Episode Title,Podcast\n8.5,2024-01-25,Café,Night Shift",
    "unknown column": f"{HEADER},mood\n{ROW},calm",
    "rating with its scale": f"{HEADER}\n{ROW}/10",
}


def build_date_csv(*cells):
    return build_csv(*(f'Night Shift,Pilot,"{cell}"' for cell in cells))


def parse_extra_cell(column, cell):
    [listen] = parse_listens(build_csv(f'{ROW},"{cell}"', header=f"{HEADER},{column}"))
    return listen


@pytest.mark.parametrize("text", VARIANTS.values(), ids=VARIANTS)
def test_variant_gives_the_result_of_the_clean_file(text):
    [listen] = parse_listens(text.encode())

    assert replace(listen, row_number=None) == Listen("Café", date(2024, 1, 25), rating=8.5)


@pytest.mark.parametrize(
    "cell",
    [
        *["2024/1/25", "20240125", "25/01/2024", "1/25/24", "25.1.2024", "25.01.24", "45316"],
        *["25 Jan 2024", "25-Jan-24", "January 25th, 2024", "Thursday, 25 January 2024"],
        *["2024-01-25 00:30:00", "1/25/2024 11:30 PM", "2024-01-26T01:07Z"],
    ],
)
def test_date_spelling_is_read(cell):
    [listen] = parse_listens(build_date_csv(cell))

    assert listen.listened_on == date(2024, 1, 25)


@pytest.mark.parametrize(
    ("later_cell", "expected_date"),
    [("25/01/2024", date(2024, 2, 1)), ("01/25/2024", date(2024, 1, 2))],
)
def test_later_row_determines_the_order_of_day_and_month(later_cell, expected_date):
    listens = parse_listens(build_date_csv("01/02/2024", later_cell))

    assert listens[0].listened_on == expected_date


@pytest.mark.parametrize(
    ("cell", "expected_id"),
    [
        ("16795090123", 16795090123),
        ("16795090123.0", 16795090123),
        ("16,795,090,000", 16795090000),
        ("1.68E+10", None),
        ("9" * 19, None),
    ],
)
def test_id_is_used_only_when_it_is_exact(cell, expected_id):
    assert parse_extra_cell("episode_id", cell).catalog_id == expected_id


@pytest.mark.parametrize(
    ("cell", "expected_review"), [("'=1+1", "=1+1"), ("''Tis", "'Tis"), ("'Tis", "'Tis")]
)
def test_only_an_escaping_apostrophe_is_removed(cell, expected_review):
    assert parse_extra_cell("review", cell).review == expected_review


@pytest.mark.parametrize("cell", ["true", "TRUE", "Yes", "1", "x", "WAHR"])
def test_flag_spelling_is_read(cell):
    assert parse_extra_cell("favorite", cell).favorite


def test_spoiler_without_a_review_is_cleared():
    assert not parse_extra_cell("spoiler", "true").spoiler


@pytest.mark.parametrize("heading", ["Reviews", "Notes"])
def test_review_alias_is_read(heading):
    assert parse_extra_cell(heading, "Great").review == "Great"


def test_review_column_takes_precedence_over_notes():
    [listen] = parse_listens(build_csv(f"{ROW},Private,Great", header=f"{HEADER},Notes,Review"))

    assert listen.review == "Great"


def test_review_can_have_several_lines_with_commas():
    review = "Great.\nFunny, sad, the best of 2024, really"

    assert parse_extra_cell("review", review).review == review


def test_exported_review_can_contain_a_row():
    cells = ["7", "Night Shift", "70", "Pilot", "guid", "2024-01-25", "8", "false", "false"]
    review = f"great\r\n{','.join(cells)},12"

    [listen] = parse_listens(encode_csv_rows([COLUMNS, [*cells, review]]))

    assert listen.review == review


@pytest.mark.parametrize("later_cell", ["5/02/24", "13/02/2024"])
def test_later_row_determines_the_position_of_a_two_digit_year(later_cell):
    listens = parse_listens(build_date_csv("24/01/25", later_cell))

    assert listens[0].listened_on == date(2025, 1, 24)


def test_future_year_rules_out_a_field_order(monkeypatch):
    monkeypatch.setattr(csv_dates, "is_in_log_range", lambda day: day <= date(2026, 1, 1))

    [listen] = parse_listens(build_date_csv("31/12/24"))

    assert listen.listened_on == date(2024, 12, 31)


INVALID_FILES = {
    "ambiguous year with slashes": (
        build_date_csv("24/01/25", "24/02/13"),
        "Row 2: “24/01/25” could be January 25, 2024 or January 24, 2025, .* two-digit year",
    ),
    "unquoted commas under empty headings": (
        build_csv(f"{ROW},Great, loved it, really", header=f"{HEADER},review,,"),
        "Row 2 has more cells than the header",
    ),
    "quote closed in a later row": (
        build_csv(f'{ROW},"great', f"{ROW},fine", f'{ROW},12"'),
        "Row 2 has a double quote that isn’t closed until a later row",
    ),
    "quote before the date closed in the next row": (
        build_csv('A,B,"great,1/25/24', 'A,C,12",1/26/24', header="podcast,episode,review,date"),
        "Row 2 has a double quote that isn’t closed until a later row",
    ),
    "missing column below a title": (
        build_csv("podcast,episode", "A,B", header="My podcasts: episode, rating, review"),
        "row 2 needs a column named listened_on",
    ),
    "ambiguous date": (
        build_date_csv("2024-01-25", "01/02/2024"),
        "Row 3: “01/02/2024” could be January 2, 2024 or February 1, 2024",
    ),
    "ambiguous year": (build_date_csv("24-01-05"), "Row 2: “24-01-05” could be"),
    "mixed date orders": (
        build_date_csv("25/01/2024", "01/25/2024"),
        "Row 3: .* different order than “25/01/2024” in row 2",
    ),
    "missing date": (build_date_csv(""), "Row 2: the date is missing"),
    "impossible date": (build_date_csv("2024-02-30"), "Row 2: “2024-02-30” isn’t a date"),
    "date without a day": (build_date_csv("Jan 2024"), "Row 2: “Jan 2024” isn’t a date"),
    "future date": (build_date_csv("2999-01-01"), "Row 2: .* between 2000 and today"),
    "rating step": (build_csv("A,B,2024-01-25,7.46"), "Row 2: the rating “7.46”"),
    "NaN rating": (build_csv("A,B,2024-01-25,NaN"), "Row 2: the rating “NaN”"),
    "long review": (build_csv(f"{ROW},{'a' * 501}"), "Row 2: the review has 501 characters"),
    "NUL": (build_csv(f"{ROW},a\x00b"), "Row 2: the review contains an invisible character"),
    "flag": (build_csv(f"{ROW},maybe", header=f"{HEADER},favorite"), "Row 2: favorite must be"),
    "missing podcast": (build_csv(",B,2024-01-25"), "Row 2: the podcast’s title is missing"),
    "missing episode": (build_csv("A,,2024-01-25"), "Row 2: the episode’s title is missing"),
    "unquoted comma": (build_csv(f"{ROW},Good, long"), "Row 2 has more cells than the header"),
    "unclosed quote": (build_csv(ROW, f'{ROW},"Good', ROW), "Row 3 has a double quote"),
    "missing column": (build_csv("A,B", header="podcast,episode"), "column named listened_on"),
    "repeated column": (build_csv(ROW, header=f"{HEADER},Date"), "more than one column"),
    "no rows": (build_csv(), "no rows"),
    "no header": (ROW.encode(), "needs a header row"),
    "legacy encoding": (CLEAN_CSV.encode("cp1252"), "CSV UTF-8"),
    "long line": (b"," * 200_000, "line too long"),
    "empty": (b"", "is empty"),
}


@pytest.mark.parametrize(("content", "message"), INVALID_FILES.values(), ids=INVALID_FILES)
def test_invalid_file_is_refused_with_its_cause(content, message):
    with pytest.raises(InvalidFileError, match=message):
        parse_content(content)


def test_file_past_the_episode_limit_is_refused():
    with pytest.raises(PayloadTooLargeError, match="more than 100,000 played episodes"):
        parse_content(build_csv(*[ROW] * (MAX_LISTEN_COUNT + 1)))


def test_file_past_the_podcast_limit_is_refused():
    with pytest.raises(PayloadTooLargeError, match="more than 5,000 podcasts"):
        parse_content(build_csv(*(f"{index} {ROW}" for index in range(MAX_PODCAST_COUNT + 1))))
