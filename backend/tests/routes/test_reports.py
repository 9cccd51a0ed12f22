import pytest

from afterlisten.services import moderation

UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"


@pytest.fixture
async def author(factory):
    return await factory.create_user(display_name="Coin Seller", bio="Cheap coins")


@pytest.fixture
async def log(factory, author):
    return await factory.create_log(author, review="Buy coins")


async def post_report(client, reporter, log, **values):
    body = {"user_id": str(log.user_id), "log_id": str(log.id), "reason": "spam"} | values
    return await client.post("/reports", json=body, headers=reporter.headers)


async def list_reported_texts(owner_connection):
    return [report.reported_text for report in await moderation.list_reports(owner_connection, 10)]


async def test_review_report_keeps_the_text_of_a_deleted_log(
    client, owner_connection, viewer, author, log
):
    await post_report(client, viewer, log)

    response = await client.delete(f"/logs/{log.episode_id}", headers=author.headers)

    assert response.status_code == 204
    assert await list_reported_texts(owner_connection) == ["Buy coins"]


async def test_user_report_copies_the_name_and_bio(client, owner_connection, viewer, log):
    await post_report(client, viewer, log, log_id=None)

    assert await list_reported_texts(owner_connection) == ["Coin Seller\nCheap coins"]


@pytest.mark.parametrize("target", [{}, {"log_id": None}], ids=["review", "user"])
async def test_repeated_report_updates_the_first(client, owner_connection, viewer, log, target):
    await post_report(client, viewer, log, details="On every episode", **target)

    await post_report(client, viewer, log, reason="harassment", **target)

    [report] = await moderation.list_reports(owner_connection, 10)
    assert (report.reason, report.details) == ("harassment", "On every episode")


async def test_report_of_changed_text_keeps_both_copies(
    client, owner_connection, viewer, author, log
):
    await post_report(client, viewer, log, log_id=None)
    await client.patch("/me", json={"bio": None}, headers=author.headers)

    await post_report(client, viewer, log, log_id=None)

    assert await list_reported_texts(owner_connection) == [
        "Coin Seller\nCheap coins",
        "Coin Seller",
    ]


async def test_each_reporter_has_a_separate_report(client, owner_connection, factory, viewer, log):
    await post_report(client, viewer, log)
    await post_report(client, await factory.create_user(), log)

    assert await list_reported_texts(owner_connection) == ["Buy coins", "Buy coins"]


async def test_blocked_user_can_report_the_blocker(client, factory, viewer, author, log):
    await factory.create_block(author, viewer)

    response = await post_report(client, viewer, log)

    assert response.status_code == 204


async def test_review_of_500_four_byte_characters_can_be_reported(client, factory, viewer, author):
    review = "".join(chr(0x20000 + 83 * index) for index in range(500))

    response = await post_report(client, viewer, await factory.create_log(author, review=review))

    assert response.status_code == 204


async def test_self_report_is_refused(client, author, log):
    response = await post_report(client, author, log)

    assert (response.status_code, response.json()["field"]) == (422, "user_id")


async def test_log_of_a_different_user_is_not_found(client, factory, viewer, log):
    other_user = await factory.create_user()

    response = await post_report(client, viewer, log, user_id=str(other_user.id))

    assert (response.status_code, response.json()["field"]) == (404, "log_id")


@pytest.mark.parametrize(
    ("values", "expected_error"),
    [
        ({"reason": "boring"}, (422, "reason")),
        ({"details": "a" * 501}, (422, "details")),
        ({"details": "a\x00"}, (422, "details")),
        ({"log_id": UNKNOWN_ID}, (404, "log_id")),
        ({"log_id": None, "user_id": UNKNOWN_ID}, (404, "user_id")),
    ],
)
async def test_invalid_report_is_refused(
    client, owner_connection, viewer, log, values, expected_error
):
    response = await post_report(client, viewer, log, **values)

    assert (response.status_code, response.json()["field"]) == expected_error
    assert await list_reported_texts(owner_connection) == []
