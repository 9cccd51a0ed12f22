async def test_episode_description_is_plain_paragraphs(fetch_catalog_json, podcast_index):
    episode = podcast_index.add_episode(description="<p>Q&amp;A</p><p>Part two</p>")

    detail = await fetch_catalog_json(f"/catalog/episodes/{episode['id']}")

    assert detail["description"] == "Q&A\n\nPart two"


async def test_list_refresh_keeps_the_full_description(fetch_catalog_json, podcast_index):
    episode = podcast_index.add_episode(description=" ".join(["word"] * 150))
    await fetch_catalog_json(f"/catalog/episodes/{episode['id']}")
    await fetch_catalog_json(f"/catalog/podcasts/{episode['feedId']}/episodes")

    detail = await fetch_catalog_json(f"/catalog/episodes/{episode['id']}")

    assert detail["description"] == episode["description"]


async def test_episode_has_the_itunes_id_of_its_podcast(fetch_catalog_json, podcast_index):
    episode = podcast_index.add_episode(podcast_index.add_feed(itunesId=123))

    detail = await fetch_catalog_json(f"/catalog/episodes/{episode['id']}")

    assert detail["podcast_itunes_id"] == 123


async def test_unstorable_characters_are_removed(fetch_catalog_json, podcast_index):
    text = "a\x00\ud800b"
    feed = podcast_index.add_feed(title=text, author=text, description=text, url=text)
    episode = podcast_index.add_episode(feed, title=text, description=text, guid=text)

    detail = await fetch_catalog_json(f"/catalog/episodes/{episode['id']}")

    assert detail["title"] == detail["description"] == detail["podcast_title"] == "ab"


async def test_podcast_has_only_public_fields(fetch_catalog_json, podcast_index):
    feed = podcast_index.add_feed(title="Static", description="<b>Radio</b>", itunesId=123)

    assert await fetch_catalog_json(f"/catalog/podcasts/{feed['id']}") == {
        "id": feed["id"],
        "title": "Static",
        "author": feed["author"],
        "image_url": None,
        "description": "Radio",
        "catalog_unavailable": False,
        "is_refreshing": False,
    }


async def test_summary_separates_community_and_viewer_totals(fetch_catalog_json, factory, viewer):
    podcast, other_user = await factory.create_podcast(), await factory.create_user()
    first, second, _ = [await factory.create_episode(podcast) for _ in range(3)]
    await factory.create_log(viewer, first, rating=8)
    await factory.create_log(viewer, second)
    await factory.create_log(other_user, second, rating=8.5)
    await factory.create_log(viewer, rating=1)

    assert await fetch_catalog_json(f"/podcasts/{podcast.id}/summary") == {
        "avg_rating": 8.3,
        "rating_count": 2,
        "episode_count": 3,
        "viewer_log_count": 2,
        "viewer_avg_rating": 8.0,
    }


async def test_summary_of_an_uncached_podcast_counts_episodes(fetch_catalog_json, podcast_index):
    episode = podcast_index.add_episode()

    assert await fetch_catalog_json(f"/podcasts/{episode['feedId']}/summary") == {
        "avg_rating": None,
        "rating_count": 0,
        "episode_count": 1,
        "viewer_log_count": 0,
        "viewer_avg_rating": None,
    }
