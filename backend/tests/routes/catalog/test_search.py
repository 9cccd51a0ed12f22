import pytest

SEARCH_PATHS = ["/catalog/search", "/catalog/search/episodes"]


async def test_podcast_search_returns_only_public_fields(fetch_catalog_json, podcast_index):
    feed = podcast_index.add_feed(title="History", author="Ada", image="http://a.test/b.png")

    page = await fetch_catalog_json("/catalog/search", q="history")

    assert page["items"] == [
        {"id": feed["id"], "title": "History", "author": "Ada", "image_url": "https://a.test/b.png"}
    ]


@pytest.mark.parametrize("path", SEARCH_PATHS)
async def test_search_without_matches_is_empty(fetch_catalog_json, path):
    page = await fetch_catalog_json(path, q="history")

    assert page == {"items": [], "next_cursor": None, "catalog_unavailable": False}


@pytest.mark.parametrize("path", SEARCH_PATHS)
async def test_repeated_search_is_served_from_the_cache(fetch_catalog_json, podcast_index, path):
    await fetch_catalog_json(path, q="deep water")
    await fetch_catalog_json(path, q=" Deep  Water")

    assert len(podcast_index.requests) == 1


@pytest.mark.parametrize("path", SEARCH_PATHS)
@pytest.mark.parametrize("fault", ["delay", "error", "rate_limit"])
async def test_failed_search_returns_cached_matches(
    fetch_catalog_json, configure_catalog, podcast_index, factory, path, fault
):
    await factory.create_episode(await factory.create_podcast(title="José"), title="José")
    await factory.create_episode()
    configure_catalog(timeout_seconds=0.01)
    podcast_index.fault = fault

    page = await fetch_catalog_json(path, q="jose")

    assert [item["title"] for item in page["items"]] == ["José"]
    assert page["catalog_unavailable"]


@pytest.mark.parametrize("path", SEARCH_PATHS)
async def test_cached_only_search_sends_no_provider_request(
    fetch_catalog_json, podcast_index, factory, path
):
    await factory.create_episode(await factory.create_podcast(title="José"), title="José")

    page = await fetch_catalog_json(path, q="jose", cached_only=True)

    assert [item["title"] for item in page["items"]] == ["José"]
    assert podcast_index.requests == []


@pytest.mark.parametrize("path", SEARCH_PATHS)
async def test_cached_only_search_without_matches_is_empty(fetch_catalog_json, path):
    page = await fetch_catalog_json(path, q="history", cached_only=True)

    assert page["items"] == []


async def test_episode_search_keeps_the_order_of_the_provider(fetch_catalog_json, podcast_index):
    for episode_id in [2, 3, 1]:
        podcast_index.add_episode(id=episode_id, description="With Ada Quist")

    page = await fetch_catalog_json("/catalog/search/episodes", q="ada quist")

    assert [item["id"] for item in page["items"]] == [2, 3, 1]


async def test_found_episode_can_be_added_to_listen_later(
    fetch_catalog_json, podcast_index, client, viewer
):
    episode = podcast_index.add_episode(title="Static")
    await fetch_catalog_json("/catalog/search/episodes", q="static")

    response = await client.put(f"/listen-later/{episode['id']}", headers=viewer.headers)

    assert response.status_code == 204


async def test_podcast_of_a_found_episode_lists_all_episodes(fetch_catalog_json, podcast_index):
    feed = podcast_index.add_feed()
    podcast_index.add_episode(feed, title="Static")
    podcast_index.add_episode(feed, title="Numbers stations")
    await fetch_catalog_json("/catalog/search/episodes", q="static")

    page = await fetch_catalog_json(f"/catalog/podcasts/{feed['id']}/episodes")

    assert len(page["items"]) == 2


@pytest.mark.parametrize("path", [*SEARCH_PATHS, "/catalog/trending"])
async def test_listed_podcast_opens_with_its_full_description(
    fetch_catalog_json, podcast_index, path
):
    description = " ".join(["word"] * 150)
    feed = podcast_index.add_feed(title="Static", description=description, trendScore=1)
    podcast_index.add_episode(feed, title="Static")
    await fetch_catalog_json(path, q="static")

    podcast = await fetch_catalog_json(f"/catalog/podcasts/{feed['id']}")

    assert podcast["description"] == description


async def test_trending_podcasts_are_fetched_once(fetch_catalog_json, podcast_index):
    await fetch_catalog_json("/catalog/trending")
    await fetch_catalog_json("/catalog/trending")

    assert podcast_index.list_request_paths() == ["/podcasts/trending"]


async def test_expired_trending_list_is_served_during_an_outage(
    fetch_catalog_json, configure_catalog, podcast_index
):
    configure_catalog(trending_ttl_seconds=0)
    podcast_index.add_feed(title="Deep Water", trendScore=9)
    await fetch_catalog_json("/catalog/trending")
    podcast_index.fault = "error"

    page = await fetch_catalog_json("/catalog/trending")

    assert [item["title"] for item in page["items"]] == ["Deep Water"]
    assert page["catalog_unavailable"]
