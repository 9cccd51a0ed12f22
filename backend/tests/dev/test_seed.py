from datetime import UTC, datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import func, select

from afterlisten.db.models.accounts import Profile
from afterlisten.db.models.catalog import Podcast
from afterlisten.db.models.logs import Log
from dev.app import create_catalog_transport
from dev.fictional_catalog import PODCASTS
from dev.seed import seed_empty_database
from dev.seed_rows import ACCOUNTS, REVIEWS, SeedEpisode, build_log_rows


async def test_logs_span_18_months_up_to_minutes_ago(dev_settings, owner_connection):
    await seed_empty_database(dev_settings, create_catalog_transport(dev_settings))

    log_ages = (await owner_connection.scalars(select(func.now() - Log.posted_at))).all()

    assert timedelta(0) < min(log_ages) < timedelta(minutes=10)
    assert timedelta(days=520) < max(log_ages) < timedelta(days=550)


async def test_database_with_an_account_is_not_seeded(dev_settings, owner_connection, viewer):
    await seed_empty_database(dev_settings, create_catalog_transport(dev_settings))

    assert (await owner_connection.scalars(select(Profile.id))).all() == [viewer.id]


async def test_real_catalog_gets_no_fictional_podcasts(
    dev_settings, owner_connection, podcast_index_transport
):
    dev_settings.podcast_index_api_key = SecretStr("real-api-key")

    await seed_empty_database(dev_settings, podcast_index_transport)

    assert (await owner_connection.scalars(select(Podcast.id))).all() == []


def test_log_rows_are_deterministic():
    now = datetime(2027, 1, 1, tzinfo=UTC)
    episodes = [SeedEpisode(1, "The whale fall", "Deep Water", now - timedelta(days=3))]

    assert build_log_rows(episodes, now) == build_log_rows(episodes, now) != []


def test_reviews_name_fictional_episodes():
    assert REVIEWS.keys() <= {title for podcast in PODCASTS for title in podcast.episodes}


def test_reviews_name_seed_accounts():
    assert {handle for reviews in REVIEWS.values() for handle in reviews} <= ACCOUNTS.keys()


def test_accounts_name_fictional_podcasts():
    titles = {title for account in ACCOUNTS.values() for title in account.podcasts}

    assert titles <= {podcast.title for podcast in PODCASTS}
