"""The Podcast Index API: https://podcastindex-org.github.io/docs-api/"""

import asyncio
import hashlib
import logging
import time
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar

import httpx
from pydantic import ValidationError

from afterlisten.clients.podcast_index_records import (
    CatalogRecord,
    EpisodeRecord,
    EpisodeSearchRecord,
    PodcastRecord,
)
from afterlisten.errors import CatalogUnavailableError
from afterlisten.settings import Settings

logger = logging.getLogger(__name__)

RecordT = TypeVar("RecordT", bound=CatalogRecord)

# The provider refuses the default User-Agent of an HTTP library.
USER_AGENT = "Afterlisten/0.1"
# Limits of /episodes/byfeedid, which has no pagination.
MAX_EPISODE_COUNT = 1000
MAX_PODCASTS_PER_REQUEST = 200
MAX_BACKOFF_SECONDS = 300
TIMEOUT_SECONDS = 8


@dataclass(frozen=True)
class RecordList(Generic[RecordT]):
    records: list[RecordT]
    # Includes the invalid records, which `records` omits.
    received_count: int


class PodcastIndexClient:
    """Every method raises CatalogUnavailableError when the provider fails or times out."""

    def __init__(
        self,
        settings: Settings,
        transport: httpx.AsyncBaseTransport,
        *,
        timeout_seconds: float = TIMEOUT_SECONDS,
        backoff_seconds: float = 5,
    ) -> None:
        self._settings = settings
        self._timeout_seconds = timeout_seconds
        self._backoff_seconds = backoff_seconds
        self._backoff_deadline = 0.0
        self._http_client = httpx.AsyncClient(
            base_url=settings.podcast_index_base_url,
            transport=transport,
            headers={"User-Agent": USER_AGENT},
            # httpx times each phase separately, so _send_request sets the deadline.
            timeout=None,
        )

    async def close(self) -> None:
        await self._http_client.aclose()

    async def search_podcasts(self, query: str, limit: int) -> list[PodcastRecord]:
        result = await self._fetch_records(
            PodcastRecord, "/search/byterm", "feeds", q=query, max=limit
        )
        return result.records

    async def search_episodes(self, query: str, limit: int) -> list[EpisodeSearchRecord]:
        result = await self._fetch_records(
            EpisodeSearchRecord, "/search/byperson", "items", q=query, max=limit
        )
        return result.records

    async def fetch_trending_podcasts(self, limit: int) -> list[PodcastRecord]:
        result = await self._fetch_records(PodcastRecord, "/podcasts/trending", "feeds", max=limit)
        return result.records

    async def fetch_podcast(self, podcast_id: int) -> PodcastRecord | None:
        result = await self._fetch_records(
            PodcastRecord, "/podcasts/byfeedid", "feed", id=podcast_id
        )
        return next((record for record in result.records if record.id == podcast_id), None)

    async def fetch_episode(self, episode_id: int) -> EpisodeRecord | None:
        result = await self._fetch_records(
            EpisodeRecord, "/episodes/byid", "episode", id=episode_id
        )
        return next((record for record in result.records if record.id == episode_id), None)

    async def fetch_episodes(
        self, podcast_ids: Sequence[int], since: datetime | None = None
    ) -> RecordList[EpisodeRecord]:
        """Fetch the newest MAX_EPISODE_COUNT episodes of `podcast_ids` in one request."""
        params: dict[str, str | int] = {
            "id": ",".join(map(str, podcast_ids)),
            "max": MAX_EPISODE_COUNT,
        }
        if since is not None:
            params["since"] = int(since.timestamp())
        result = await self._fetch_records(EpisodeRecord, "/episodes/byfeedid", "items", **params)
        records = [record for record in result.records if record.podcast_id in podcast_ids]
        return RecordList(records, result.received_count)

    async def _fetch_records(
        self, record_type: type[RecordT], path: str, field_name: str, **params: str | int
    ) -> RecordList[RecordT]:
        if time.monotonic() < self._backoff_deadline:
            raise CatalogUnavailableError("Podcast Index requests are suspended after status 429.")
        try:
            # Without the fulltext flag, the provider truncates descriptions to 100 words.
            response = await self._send_request(path, params | {"fulltext": ""})
            # An episode list is several megabytes of JSON.
            return await asyncio.to_thread(parse_response, response, record_type, field_name)
        except httpx.HTTPStatusError as error:
            reason = f"status {error.response.status_code}"
        except (httpx.HTTPError, TimeoutError, ValueError) as error:
            reason = type(error).__name__
        # A response body can repeat the API key, so it is neither logged nor forwarded.
        message = f"Podcast Index request {path} failed with {reason}."
        logger.warning(message)
        raise CatalogUnavailableError(message)

    async def _send_request(self, path: str, params: dict[str, str | int]) -> httpx.Response:
        async with asyncio.timeout(self._timeout_seconds):
            response = await self._http_client.get(
                path, params=params, headers=self._build_auth_headers()
            )
        if response.status_code == httpx.codes.TOO_MANY_REQUESTS:
            retry_after = response.headers.get("Retry-After", "")
            seconds = int(retry_after) if retry_after.isdecimal() else self._backoff_seconds
            self._backoff_deadline = time.monotonic() + min(seconds, MAX_BACKOFF_SECONDS)
        return response.raise_for_status()

    def _build_auth_headers(self) -> dict[str, str]:
        api_key = self._settings.podcast_index_api_key.get_secret_value()
        api_secret = self._settings.podcast_index_api_secret.get_secret_value()
        auth_date = str(int(time.time()))
        signature = hashlib.sha1(f"{api_key}{api_secret}{auth_date}".encode()).hexdigest()
        return {"X-Auth-Key": api_key, "X-Auth-Date": auth_date, "Authorization": signature}


def parse_response(
    response: httpx.Response, record_type: type[RecordT], field_name: str
) -> RecordList[RecordT]:
    """Parse the record or the list of records in `field_name`, and skip invalid ones."""
    body = response.json()
    content = body.get(field_name) if isinstance(body, dict) else None
    if not isinstance(content, dict | list):
        raise ValueError(f"The response has no {field_name} field.")
    # An empty list means "not found", whichever status accompanies it.
    if content and body.get("status") == "false":
        raise ValueError('The response has status "false".')
    items = content if isinstance(content, list) else [content]
    records = []
    for item in items:
        try:
            records.append(record_type.model_validate(item))
        except ValidationError:
            continue
    return RecordList(records, len(items))
