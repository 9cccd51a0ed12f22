from uuid import uuid4

import pytest


@pytest.fixture
def compare_ratings(client, factory, viewer):
    """Log one episode per (viewer rating, user rating) pair, then fetch the taste match."""

    async def log_and_fetch(rating_pairs):
        user = await factory.create_user()
        for viewer_rating, user_rating in rating_pairs:
            episode = await factory.create_episode()
            await factory.create_log(viewer, episode, rating=viewer_rating)
            await factory.create_log(user, episode, rating=user_rating)
        response = await client.get(f"/users/{user.id}/taste-match", headers=viewer.headers)
        return response.raise_for_status().json()

    return log_and_fetch


def get_rating_pairs(comparisons):
    return [(item["viewer_rating"], item["user_rating"]) for item in comparisons]


@pytest.mark.parametrize(
    ("rating_pairs", "expected_percent"),
    [
        ([(7.5, 7.5)] * 5, 100),
        ([(8, 7)] * 5, 80),
        ([(1, 10)] * 5, 0),
        ([(9, 9), (8, 7.5), (6, 7), (9, 7), (2, 10)], 66),
        ([(8, 8)] * 2 + [(8, 8.5)] * 6, 93),
    ],
)
async def test_percent_follows_the_formula(compare_ratings, rating_pairs, expected_percent):
    match = await compare_ratings(rating_pairs)

    assert match["percent"] == expected_percent


async def test_percent_is_null_under_five_shared_ratings(compare_ratings):
    match = await compare_ratings([(8, 8)] * 4)

    assert (match["percent"], match["shared_count"]) == (None, 4)


async def test_unrated_logs_are_not_compared(compare_ratings):
    match = await compare_ratings([(None, 8), (8, None)])

    assert match == {"percent": None, "shared_count": 0, "agreements": [], "disagreements": []}


async def test_agreements_list_the_closest_then_highest_ratings_first(compare_ratings):
    match = await compare_ratings([(7, 8), (5, 5), (9, 9), (6, 7.5), (2, 9)])

    assert get_rating_pairs(match["agreements"]) == [(9, 9), (5, 5), (7, 8)]


async def test_disagreements_list_the_five_largest_differences(compare_ratings):
    match = await compare_ratings([(10, user_rating) for user_rating in range(10, 0, -1)])

    assert get_rating_pairs(match["disagreements"]) == [(10, 1), (10, 2), (10, 3), (10, 4), (10, 5)]


async def test_match_with_the_viewer_is_refused(client, viewer):
    response = await client.get(f"/users/{viewer.id}/taste-match", headers=viewer.headers)

    assert (response.status_code, response.json()["field"]) == (422, "user_id")


async def test_unknown_user_is_not_found(client, viewer):
    response = await client.get(f"/users/{uuid4()}/taste-match", headers=viewer.headers)

    assert response.status_code == 404
