"""Store each episode's normalized title, and move the title's search index to it.

Normalizing the titles of a podcast with 3,000 episodes triples the time of a search in it.
"""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.drop_index("ix_episodes_title_search")
    op.add_column(
        "episodes",
        sa.Column(
            "search_title",
            sa.Text(),
            sa.Computed("normalize_search_text(title)", persisted=True),
            nullable=False,
        ),
    )
    op.create_index(
        "ix_episodes_search_title",
        "episodes",
        ["search_title"],
        postgresql_using="gin",
        postgresql_ops={"search_title": "gin_trgm_ops"},
    )
