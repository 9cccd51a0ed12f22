import httpx
import pytest

from afterlisten.clients.podcast_index import PodcastIndexClient
from afterlisten.errors import CatalogUnavailableError
from dev.fake_podcast_index import FakePodcastIndex


def create_client(settings, response, **options):
    return PodcastIndexClient(settings, httpx.MockTransport(lambda request: response), **options)


@pytest.mark.parametrize(
    ("fields", "attribute", "expected"),
    [
        ({"title": " Q&amp;A\n live "}, "title", "Q&A live"),
        ({"title": ""}, "title", "Untitled episode"),
        ({"image": "http://a.test/b.png"}, "image_url", "https://a.test/b.png"),
        ({"image": "/b.png"}, "image_url", None),
        ({"image": ""}, "image_url", None),
        ({"duration": -1}, "duration_sec", None),
        ({"duration": 2**31}, "duration_sec", None),
        ({"duration": float("nan")}, "duration_sec", None),
        ({"datePublished": 10**18}, "published_at", None),
    ],
)
async def test_publisher_value_is_normalized(settings, podcast_index, fields, attribute, expected):
    episode = podcast_index.add_episode(**fields)

    record = await PodcastIndexClient(settings, podcast_index).fetch_episode(episode["id"])

    assert getattr(record, attribute) == expected


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(500),
        httpx.Response(302, headers={"Location": "/elsewhere"}),
        httpx.Response(200, html="<h1>Maintenance</h1>"),
        httpx.Response(200, json=[]),
        httpx.Response(200, json={"status": "false", "description": "Failed."}),
        httpx.Response(200, json={"status": "false", "feed": {"id": 1, "title": "Title"}}),
    ],
)
async def test_unusable_response_raises_catalog_unavailable(settings, response):
    with pytest.raises(CatalogUnavailableError):
        await create_client(settings, response).fetch_podcast(1)


@pytest.mark.parametrize("status", ["true", "false"])
async def test_empty_list_means_not_found(settings, status):
    response = httpx.Response(200, json={"status": status, "feed": []})

    assert await create_client(settings, response).fetch_podcast(1) is None


async def test_slow_response_times_out(settings, podcast_index):
    podcast_index.fault = "delay"

    with pytest.raises(CatalogUnavailableError, match="TimeoutError"):
        await PodcastIndexClient(settings, podcast_index, timeout_seconds=0.01).fetch_podcast(1)


async def test_refused_api_key_is_neither_logged_nor_forwarded(settings, caplog):
    client = PodcastIndexClient(settings, FakePodcastIndex("other-key", "other-secret"))

    with pytest.raises(CatalogUnavailableError, match="401") as error:
        await client.fetch_podcast(1)

    assert settings.podcast_index_api_key.get_secret_value() not in caplog.text + str(error.value)


@pytest.mark.parametrize(("backoff_seconds", "expected_request_count"), [(60, 1), (0, 2)])
async def test_requests_are_suspended_for_the_backoff_after_a_429(
    settings, podcast_index, backoff_seconds, expected_request_count
):
    client = PodcastIndexClient(settings, podcast_index, backoff_seconds=backoff_seconds)
    podcast_index.fault = "rate_limit"

    for _ in range(2):
        with pytest.raises(CatalogUnavailableError):
            await client.fetch_podcast(1)

    assert len(podcast_index.requests) == expected_request_count


async def test_retry_after_header_sets_the_backoff(settings):
    response = httpx.Response(429, headers={"Retry-After": "60"})
    client = create_client(settings, response, backoff_seconds=0)
    with pytest.raises(CatalogUnavailableError):
        await client.fetch_podcast(1)

    with pytest.raises(CatalogUnavailableError, match="suspended"):
        await client.fetch_podcast(1)
