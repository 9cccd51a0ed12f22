from afterlisten.db.database import Database
from dev.databases import replace_database_name


async def test_server_with_a_database_is_healthy(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_server_without_a_database_is_unavailable(app, client, database_url, monkeypatch):
    missing_database = Database(replace_database_name(database_url, "afterlisten_test_missing"))

    with monkeypatch.context() as patch:
        patch.setattr(app.state, "database", missing_database)
        response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
