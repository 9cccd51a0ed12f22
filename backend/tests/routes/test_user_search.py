import pytest

from afterlisten.services.user_search import MAX_RESULTS, MAX_SUBSTRING_CANDIDATES
from tests.pagination import fetch_all_items


async def search_handles(client, viewer, query):
    return [item["handle"] for item in await fetch_all_items(client, "/users", viewer, q=query)]


@pytest.mark.parametrize(
    ("display_name", "query"),
    [
        ("José Álvarez", "jose"),
        ("Jose Alvarez", "ÁLVAREZ"),
        ("山田太郎丸", "太郎"),
        ("김민수", "민수"),
        ("Mei Li", "li"),
        ("Niamh O'Brien", "o’brien"),
        ("Niamh O’Brien", "o'brien"),
        ("Anne-Marie", "anne–marie"),
        ("Any Name", "@pod_fan"),
        ("Any Name", "d_fa"),
    ],
)
async def test_query_finds_the_user(client, factory, viewer, display_name, query):
    await factory.create_user(handle="pod_fan", display_name=display_name)

    assert await search_handles(client, viewer, query) == ["pod_fan"]


@pytest.mark.parametrize("query", ["pod_", "100%", "100％", "o\\s"])
async def test_like_metacharacters_are_literal(client, factory, viewer, query):
    await factory.create_user(handle="pod_fan", display_name="100% audio\\sound")
    await factory.create_user(handle="podcaster", display_name="1000 studios")

    assert await search_handles(client, viewer, query) == ["pod_fan"]


async def test_exact_and_prefix_matches_are_listed_first(client, factory, viewer):
    display_names = {
        "ann": "Exact handle",
        "z_exact_name": "Ann",
        "annie": "Handle prefix",
        "y_name_prefix": "Anna Lee",
        "x_word_prefix": "Mary Anne",
        "a_substring": "Joanna",
    }
    for handle in sorted(display_names):
        await factory.create_user(handle=handle, display_name=display_names[handle])

    assert await search_handles(client, viewer, "ann") == list(display_names)


async def test_exact_match_is_found_among_more_matches_than_the_limit(client, factory, viewer):
    for index in range(MAX_SUBSTRING_CANDIDATES):
        await factory.create_user(handle=f"sam{index}")
    await factory.create_user(handle="sam")

    handles = await search_handles(client, viewer, "sam")

    assert (handles[0], len(handles)) == ("sam", MAX_RESULTS)


async def test_at_sign_alone_matches_no_user(client, viewer):
    assert await search_handles(client, viewer, "@") == []


@pytest.mark.parametrize("encoded_query", ["", "%20", "a%00b", "a%ED%A0%80", "a" * 201])
async def test_invalid_query_is_refused(client, viewer, encoded_query):
    response = await client.get(f"/users?q={encoded_query}", headers=viewer.headers)

    assert (response.status_code, response.json()["field"]) == (422, "q")
