"""Recognizes a cached episode that the catalog lists under a new id."""

from collections.abc import Iterable
from itertools import combinations

from sqlalchemy import ARRAY, BigInteger, Integer, Row, Text, any_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncConnection

from afterlisten.clients.podcast_index_records import UNTITLED_EPISODE, EpisodeRecord
from afterlisten.db.models.catalog import Episode

IdentityKey = tuple[object, ...]
# A row of SELECT_CANDIDATES.
CandidateRow = Row[int, int, str | None, str | None, str]

SELECT_CACHED_IDS = select(Episode.id).where(
    Episode.id == any_(bindparam("episode_ids", type_=ARRAY(BigInteger)))
)

# A match on two of the three fields always includes the GUID or the enclosure URL.
SELECT_CANDIDATES = (
    select(Episode.id, Episode.podcast_id, Episode.guid, Episode.enclosure_url, Episode.title)
    .where(
        Episode.podcast_id == any_(bindparam("podcast_ids", type_=ARRAY(Integer))),
        or_(
            Episode.guid == any_(bindparam("guids", type_=ARRAY(Text))),
            Episode.enclosure_url == any_(bindparam("enclosure_urls", type_=ARRAY(Text))),
        ),
    )
    .order_by(Episode.id)
)


def list_identity_keys(episode: EpisodeRecord | CandidateRow) -> list[IdentityKey]:
    """Episodes of one podcast share a key if two of GUID, enclosure URL and title are equal."""
    title = None if episode.title == UNTITLED_EPISODE else episode.title
    fields = {"guid": episode.guid, "enclosure_url": episode.enclosure_url, "title": title}
    known_fields = [(name, value) for name, value in fields.items() if value]
    return [(episode.podcast_id, *pair) for pair in combinations(known_fields, 2)]


async def resolve_canonical_ids(
    connection: AsyncConnection, records: Iterable[EpisodeRecord]
) -> dict[int, int]:
    """Map the catalog id of each record to the id that its episode was first cached under."""
    records_by_id = {record.id: record for record in records}
    cached_ids = await connection.scalars(SELECT_CACHED_IDS, {"episode_ids": list(records_by_id)})
    canonical_ids = {episode_id: episode_id for episode_id in cached_ids}
    new_records = [records_by_id[new_id] for new_id in sorted(records_by_id.keys() - canonical_ids)]
    if not new_records:
        return canonical_ids

    candidates = await connection.execute(
        SELECT_CANDIDATES,
        {
            "podcast_ids": list({record.podcast_id for record in new_records}),
            "guids": [record.guid for record in new_records],
            "enclosure_urls": [record.enclosure_url for record in new_records],
        },
    )
    ids_by_key = {key: row.id for row in candidates for key in list_identity_keys(row)}
    for record in new_records:
        keys = list_identity_keys(record)
        canonical_id = next((ids_by_key[key] for key in keys if key in ids_by_key), record.id)
        canonical_ids[record.id] = canonical_id
        # One response can list an episode twice, so later records are matched against this one.
        ids_by_key.update(dict.fromkeys(keys, canonical_id))
    return canonical_ids
