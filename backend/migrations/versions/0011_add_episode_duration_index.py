"""Add the covering index that statistics read an episode's podcast and duration from."""

from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_index(
        "ix_episodes_durations",
        "episodes",
        ["id"],
        postgresql_include=["podcast_id", "duration_sec"],
    )
