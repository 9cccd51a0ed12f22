"""Add the indexes for history, favorites and the reviews of an episode."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

HISTORY_SORT_COLUMNS = ["listened_on", "created_at", "id"]


def upgrade() -> None:
    op.create_index(
        "ix_logs_history_by_date",
        "logs",
        ["user_id", *HISTORY_SORT_COLUMNS],
        postgresql_include=["episode_id", "rating"],
    )
    op.create_index(
        "ix_logs_history_by_rating",
        "logs",
        ["user_id", sa.text("coalesce(rating, 0.0)"), *HISTORY_SORT_COLUMNS],
    )
    op.create_index(
        "ix_logs_favorites",
        "logs",
        ["user_id", *HISTORY_SORT_COLUMNS],
        postgresql_where=sa.text("favorite"),
    )
    op.create_index(
        "ix_logs_reviews",
        "logs",
        ["episode_id", sa.text("coalesce(posted_at, created_at)"), "id"],
        postgresql_where=sa.text("review IS NOT NULL"),
    )
