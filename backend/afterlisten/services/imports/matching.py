"""Matches the rows of a file to catalog podcasts and episodes. An ambiguous row has no match."""

from collections import defaultdict
from collections.abc import Hashable, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from afterlisten.schemas.imports import UnmatchedReason
from afterlisten.services.imports.history import Listen, PodcastReference
from afterlisten.services.imports.normalization import hash_url, normalize_title

MIN_PLAYBACK_MS_WITHOUT_DURATION = 10 * 60 * 1000
# Allows for time zones, early access and a corrected publication date.
PUBLICATION_TOLERANCE = timedelta(days=3)

# The id of the episode to log, or the reason that there is none.
Outcome = int | UnmatchedReason


@dataclass(frozen=True, slots=True)
class PodcastCandidate:
    catalog_id: int
    title: str
    feed_url: str | None


@dataclass(frozen=True, slots=True, eq=False)
class EpisodeCandidate:
    catalog_id: int
    title: str
    guid: str | None
    enclosure_url_hash: str | None
    published_at: datetime | None
    duration_sec: int | None


@dataclass(frozen=True, slots=True)
class EpisodeMatch:
    episode: EpisodeCandidate
    # The index in list_match_keys of the deciding key. A lower one is stronger evidence.
    key_index: int


def match_podcast(
    podcast: PodcastReference, candidates: Sequence[PodcastCandidate]
) -> int | UnmatchedReason:
    title = normalize_title(podcast.title)
    ids_by_feed_url = {
        candidate.catalog_id
        for candidate in candidates
        if podcast.feed_url_hash and hash_url(candidate.feed_url) == podcast.feed_url_hash
    }
    ids_by_title = {
        candidate.catalog_id
        for candidate in candidates
        if title and normalize_title(candidate.title) == title
    }
    podcast_ids = ids_by_feed_url or ids_by_title
    if len(podcast_ids) == 1:
        return podcast_ids.pop()
    return "podcast_ambiguous" if podcast_ids else "podcast_not_found"


def list_match_keys(episode: Listen | EpisodeCandidate) -> list[Hashable | None]:
    """List what identifies `episode`, strongest first, with None for what is unknown."""
    title = normalize_title(episode.title)
    published_at = episode.published_at
    return [
        episode.catalog_id,
        episode.guid,
        episode.enclosure_url_hash,
        (title, published_at) if title and published_at else None,
        (title, published_at.date()) if title and published_at else None,
        title or None,
    ]


def has_date_mismatch(listen: Listen, episode: EpisodeCandidate) -> bool:
    published_at = episode.published_at
    if published_at is None:
        return False
    if listen.published_at and abs(published_at - listen.published_at) > PUBLICATION_TOLERANCE:
        return True
    return (
        listen.listened_on is not None
        and published_at.date() - listen.listened_on > PUBLICATION_TOLERANCE
    )


class EpisodeIndex:
    def __init__(self, episodes: Iterable[EpisodeCandidate]) -> None:
        self._episodes_by_key: dict[Hashable, set[EpisodeCandidate]] = defaultdict(set)
        for episode in episodes:
            for key_index, key in enumerate(list_match_keys(episode)):
                if key is not None:
                    self._episodes_by_key[key_index, key].add(episode)

    def match_episode(self, listen: Listen) -> EpisodeMatch | UnmatchedReason:
        """When several episodes share a key, weaker keys choose among those alone."""
        tied_episodes: set[EpisodeCandidate] = set()
        keys = list_match_keys(listen)
        for key_index, key in enumerate(keys):
            episodes = self._episodes_by_key.get((key_index, key), set())
            if tied_episodes:
                episodes = episodes & tied_episodes
            if len(episodes) == 1:
                [episode] = episodes
                is_title_only = key_index == len(keys) - 1 and not tied_episodes
                if is_title_only and has_date_mismatch(listen, episode):
                    return "episode_date_mismatch"
                return EpisodeMatch(episode, key_index)
            tied_episodes = episodes or tied_episodes
        return "episode_ambiguous" if tied_episodes else "episode_not_found"


def is_played_long_enough(listen: Listen, episode: EpisodeCandidate) -> bool:
    if listen.partial_playback_ms is None:
        return True
    if episode.duration_sec is None:
        return listen.partial_playback_ms >= MIN_PLAYBACK_MS_WITHOUT_DURATION
    return listen.partial_playback_ms >= episode.duration_sec * 1000 / 2


def match_listens(listens: Sequence[Listen], episodes: Iterable[EpisodeCandidate]) -> list[Outcome]:
    """Return one outcome per listen. An episode goes to its strongest match, then to the first."""
    index = EpisodeIndex(episodes)
    outcomes: list[Outcome] = []
    ranks_by_episode_id: dict[int, list[tuple[int, int]]] = defaultdict(list)
    for listen_index, listen in enumerate(listens):
        match = index.match_episode(listen)
        if not isinstance(match, EpisodeMatch):
            outcomes.append(match)
        elif listen.listened_on is None:
            outcomes.append("invalid_date")
        elif not is_played_long_enough(listen, match.episode):
            outcomes.append("played_too_briefly")
        else:
            outcomes.append(match.episode.catalog_id)
            ranks_by_episode_id[match.episode.catalog_id].append((match.key_index, listen_index))
    for ranks in ranks_by_episode_id.values():
        for _, listen_index in sorted(ranks)[1:]:
            outcomes[listen_index] = "duplicate_row"
    return outcomes
