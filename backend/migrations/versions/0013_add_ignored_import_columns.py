"""Add the headings of the CSV columns that an import ignores."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.add_column(
        "imports", sa.Column("ignored_columns", ARRAY(sa.Text), server_default="{}", nullable=False)
    )
