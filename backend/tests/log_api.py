"""Requests to the routes that write and read logs."""

from tests.pagination import fetch_all_items


async def put_log(client, user, episode_id, **fields):
    body = {"listened_on": "2026-06-01"} | fields
    return await client.put(f"/logs/{episode_id}", json=body, headers=user.headers)


async def save_log(client, user, episode_id, **fields):
    response = await put_log(client, user, episode_id, **fields)
    return response.raise_for_status().json()


async def delete_log(client, user, episode_id):
    response = await client.delete(f"/logs/{episode_id}", headers=user.headers)
    return response.raise_for_status()


async def fetch_json(client, path, user, **params):
    response = await client.get(path, params=params, headers=user.headers)
    return response.raise_for_status().json()


async def fetch_history(client, user, **params):
    return await fetch_all_items(client, f"/users/{user.id}/logs", user, **params)


async def fetch_stats(client, user, today="2026-06-15"):
    return await fetch_json(client, f"/users/{user.id}/stats", user, today=today)


async def fetch_summary(client, user, episode_id):
    return await fetch_json(client, f"/episodes/{episode_id}/summary", user)


def get_item_ids(items):
    return [item["id"] for item in items]


def get_log_ids(*logs):
    return [str(log.id) for log in logs]


def count_buckets(ratings):
    return [ratings.count(1 + bucket_index / 2) for bucket_index in range(19)]
