"""Add the catalog's refresh state, and the indexes of its lists and searches."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

SEARCH_COLUMNS = [("podcasts", "title"), ("podcasts", "author"), ("episodes", "title")]


def upgrade() -> None:
    op.add_column("podcasts", sa.Column("recent_episodes_checked_at", sa.DateTime(timezone=True)))
    op.add_column(
        "podcasts",
        sa.Column("is_truncated", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.create_index(
        "ix_episodes_podcast_id_published_at_id", "episodes", ["podcast_id", "published_at", "id"]
    )
    for table_name, column_name in SEARCH_COLUMNS:
        op.execute(f"""
            CREATE INDEX ix_{table_name}_{column_name}_search ON {table_name}
            USING gin (normalize_search_text({column_name}) gin_trgm_ops)
        """)
    op.create_index(
        "ix_logs_recent_ratings",
        "logs",
        ["posted_at"],
        postgresql_include=["episode_id", "rating"],
        postgresql_where=sa.text("posted_at IS NOT NULL AND rating IS NOT NULL"),
    )
