import pytest
from sqlalchemy import delete, insert, select
from sqlalchemy.exc import DBAPIError

from afterlisten.db.models.imports import HistoryImport, UploadedPodcast, UploadedRow
from tests.import_files import build_csv

pytestmark = pytest.mark.parametrize("model", [HistoryImport, UploadedPodcast, UploadedRow])


@pytest.fixture
async def other_user(importer, factory):
    await importer.create_preview(build_csv("Night Shift,Pilot,2024-01-05"))
    return await factory.create_user()


async def test_other_user_cannot_read_import_rows(database, other_user, model):
    async with database.begin_user_transaction(other_user.id) as transaction:
        assert (await transaction.execute(select(model))).all() == []


async def test_other_user_cannot_delete_import_rows(database, other_user, model):
    async with database.begin_user_transaction(other_user.id) as transaction:
        assert (await transaction.execute(delete(model))).rowcount == 0


async def test_other_user_cannot_insert_import_rows(database, owner_connection, other_user, model):
    row = (await owner_connection.execute(select(model))).mappings().one()
    values = {name: value for name, value in row.items() if name != "id"}

    with pytest.raises(DBAPIError, match="row-level security"):
        async with database.begin_user_transaction(other_user.id) as transaction:
            await transaction.execute(insert(model).values(values))
