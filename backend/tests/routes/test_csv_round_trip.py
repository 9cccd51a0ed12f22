from datetime import date

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from tests.import_client import ImportClient

LOG_FIELDS = ["episode_id", "listened_on", "rating", "review", "favorite", "spoiler"]

CSV_SYNTAX = st.text(st.sampled_from("=+-@'\",;\t\r\n \ufeffa"), max_size=8)
TEXT = CSV_SYNTAX | st.text(st.characters(codec="utf-8", exclude_characters="\x00"), max_size=500)
EPISODE_VALUES = st.fixed_dictionaries({"title": TEXT, "guid": st.none() | TEXT})


@st.composite
def draw_log_values(draw):
    review = draw(TEXT).strip() or None
    return {
        "listened_on": draw(st.dates(date(2000, 1, 1), date(2025, 12, 31))),
        "rating": draw(st.none() | st.integers(2, 20).map(lambda half_points: half_points / 2)),
        "review": review,
        "favorite": draw(st.booleans()),
        "spoiler": review is not None and draw(st.booleans()),
    }


@seed(20240105)
@settings(
    max_examples=40,
    deadline=None,
    database=None,
    # Each example creates its own users and episodes, so examples can share the fixtures.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(
    podcast_title=TEXT,
    rows=st.lists(st.tuples(EPISODE_VALUES, draw_log_values()), min_size=1, max_size=20),
)
async def test_exported_csv_gives_identical_logs_in_a_new_account(
    client, factory, catalog, podcast_title, rows
):
    # The episodes are only in the cache, like ones that have left the catalog.
    podcast = await factory.create_podcast(title=podcast_title, episodes_checked_at=None)
    author = await factory.create_user()
    expected_logs = []
    for episode_values, log_values in rows:
        episode = await factory.create_episode(podcast, **episode_values)
        await factory.create_log(author, episode, **log_values)
        listened_on = log_values["listened_on"].isoformat()
        expected_logs.append(log_values | {"episode_id": episode.id, "listened_on": listened_on})
    export = await ImportClient(client, author).export_data("csv")
    importer = ImportClient(client, await factory.create_user())

    await importer.import_file(export.content)

    logs = sorted(await importer.list_logs(), key=lambda log: log["episode_id"])
    assert [{field: log[field] for field in LOG_FIELDS} for log in logs] == expected_logs
