import pytest
from sqlalchemy import update
from sqlalchemy.exc import DBAPIError

from afterlisten.db.models.catalog import Episode, Podcast
from afterlisten.db.models.logs import EpisodeSearchText
from tests.log_api import fetch_history, get_item_ids, get_log_ids, save_log


async def search_log_ids(client, user, query):
    return get_item_ids(await fetch_history(client, user, q=query))


@pytest.mark.parametrize(
    ("text", "query"),
    [
        ("An hour with José", "JOSE"),
        ("An hour with Jose", "josé"),
        ("東京の歴史", "歴史"),
        ("It's over", "it’s"),
        ("It’s over", "it's"),
    ],
)
async def test_search_finds_titles_and_reviews(client, factory, viewer, text, query):
    podcast = await factory.create_podcast(title=text)
    by_podcast = await factory.create_log(viewer, await factory.create_episode(podcast))
    by_episode = await factory.create_log(viewer, await factory.create_episode(title=text))
    by_review = await factory.create_log(viewer, review=text)
    await factory.create_log(viewer, review="Unrelated.")

    log_ids = await search_log_ids(client, viewer, query)

    assert log_ids == get_log_ids(by_review, by_episode, by_podcast)


@pytest.mark.parametrize("query", ["100%", "100_", "100\\"])
async def test_like_metacharacters_are_literal(client, factory, viewer, query):
    match = await factory.create_log(viewer, review=f"Exactly {query} true.")
    await factory.create_log(viewer, review="Exactly 1000 times.")

    assert await search_log_ids(client, viewer, query) == get_log_ids(match)


async def test_search_ignores_reviews_of_other_users(client, factory, viewer):
    episode = await factory.create_episode()
    await factory.create_log(viewer, episode)
    await factory.create_log(await factory.create_user(), episode, review="Moving.")

    assert await search_log_ids(client, viewer, "moving") == []


async def test_search_finds_an_edited_review(client, factory, viewer):
    log = await factory.create_log(viewer, review="Dull.")

    await save_log(client, viewer, log.episode_id, review="Moving.")

    assert await search_log_ids(client, viewer, "moving") == get_log_ids(log)


@pytest.mark.parametrize("model", [Episode, Podcast])
async def test_search_finds_a_changed_title(client, database, factory, viewer, model):
    log = await factory.create_log(viewer)

    async with database.begin_anonymous_transaction() as connection:
        await connection.execute(update(model).values(title="Renamed"))

    assert await search_log_ids(client, viewer, "renamed") == get_log_ids(log)


async def test_api_role_cannot_write_search_texts(database, viewer):
    with pytest.raises(DBAPIError, match="permission denied"):
        async with database.begin_user_transaction(viewer.id) as transaction:
            await transaction.execute(update(EpisodeSearchText).values(search_text=""))
