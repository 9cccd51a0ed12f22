"""The invented podcasts that the dev server's fake Podcast Index serves."""

import tomllib
from datetime import UTC, date, datetime, time, timedelta
from html import escape
from pathlib import Path
from random import Random
from typing import NamedTuple

from pydantic import BaseModel

from dev.fake_podcast_index import FakePodcastIndex

DATA_PATH = Path(__file__).parent / "data" / "podcasts.toml"
COVER_BASE_URL = "https://covers.afterlisten.test"
# Real podcast ids are below 10**8 and real episode ids below 10**12.
FIRST_PODCAST_ID = 2_000_000_001
EPISODE_IDS_PER_PODCAST = 100_000
ITUNES_ID_OFFSET = 9 * 10**10
PUBLICATION_HOUR = 5


class CoverStyle(BaseModel):
    motif: str
    background: str
    accent: str
    highlight: str
    text: str


class DailySchedule(BaseModel):
    first_date: date
    subjects: list[str]
    titles: list[str]


class FictionalPodcast(BaseModel):
    id: int
    title: str
    author: str
    description: str
    minutes: int
    cover: CoverStyle
    episodes: dict[str, str] = {}
    daily: DailySchedule | None = None


class FictionalEpisode(NamedTuple):
    title: str
    summary: str
    published_on: date


PODCASTS = [
    FictionalPodcast(id=podcast_id, **fields)
    for podcast_id, fields in enumerate(
        tomllib.loads(DATA_PATH.read_text(encoding="utf-8"))["podcasts"], FIRST_PODCAST_ID
    )
]


def add_fictional_catalog(podcast_index: FakePodcastIndex, now: datetime | None = None) -> None:
    """Add every podcast with its episodes up to `now`. Ids do not depend on `now`."""
    last_date = ((now or datetime.now(UTC)) - timedelta(hours=PUBLICATION_HOUR)).date()
    for index, podcast in enumerate(PODCASTS):
        feed = podcast_index.add_feed(
            id=podcast.id,
            title=podcast.title,
            author=podcast.author,
            description=f"<p>{escape(podcast.description)}</p>{build_credits(podcast)}",
            image=f"{COVER_BASE_URL}/{podcast.id}.png",
            itunesId=ITUNES_ID_OFFSET + podcast.id,
            trendScore=len(PODCASTS) - index,
        )
        episodes = (
            list_daily_episodes(podcast.daily, last_date)
            if podcast.daily
            else list_written_episodes(podcast, last_date)
        )
        for number, episode in enumerate(episodes, 1):
            episode_id = podcast.id * EPISODE_IDS_PER_PODCAST + number
            published_at = datetime.combine(episode.published_on, time(PUBLICATION_HOUR), UTC)
            podcast_index.add_episode(
                feed,
                id=episode_id,
                title=episode.title,
                description=f"<p>{escape(episode.summary)}</p>{build_credits(podcast)}",
                datePublished=int(published_at.timestamp()),
                duration=round(podcast.minutes * 60 * Random(episode_id).uniform(0.75, 1.25)),
            )


def build_credits(podcast: FictionalPodcast) -> str:
    return (
        f"<p><em>{escape(podcast.title)}</em> is made by {escape(podcast.author)}. Sources and "
        'transcripts are on <a href="https://example.com/notes">our website</a>.</p>'
    )


def list_written_episodes(podcast: FictionalPodcast, last_date: date) -> list[FictionalEpisode]:
    """Return the episodes oldest first. The newest is from the week that ends on `last_date`."""
    episodes = []
    for index, (title, summary) in enumerate(podcast.episodes.items()):
        # Intervals start at a week and lengthen with age, so that 14 episodes span 18 months.
        age_days = podcast.id % 7 + 7 * index + 3 * index * (index - 1)
        episodes.append(FictionalEpisode(title, summary, last_date - timedelta(days=age_days)))
    return episodes[::-1]


def list_daily_episodes(schedule: DailySchedule, last_date: date) -> list[FictionalEpisode]:
    episodes = []
    for index in range((last_date - schedule.first_date).days + 1):
        subject = schedule.subjects[index % len(schedule.subjects)]
        title = schedule.titles[index % len(schedule.titles)].format(subject)
        summary = (
            f"This morning we take a detour into {subject}, with the people who know them best."
        )
        published_on = schedule.first_date + timedelta(days=index)
        episodes.append(FictionalEpisode(title, summary, published_on))
    return episodes
