"""Add the columns and indexes of people search."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"

SEARCH_COLUMNS = {
    "search_text": "handle || ' ' || normalize_search_text(display_name)",
    "search_name": "normalize_search_text(display_name)",
}


def upgrade() -> None:
    for name, expression in SEARCH_COLUMNS.items():
        computed = sa.Computed(expression, persisted=True)
        op.add_column("profiles", sa.Column(name, sa.Text(collation="C"), computed, nullable=False))
        op.create_index(f"ix_profiles_{name}", "profiles", [name])
    op.create_index(
        "ix_profiles_search_trigrams",
        "profiles",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.execute("""
        CREATE FUNCTION list_bigrams(input text) RETURNS text[]
        LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
        RETURN ARRAY(
            SELECT substr(input, start_index, 2)
            FROM generate_series(1, char_length(input) - 1) AS start_index
        )
    """)
    op.create_index(
        "ix_profiles_search_bigrams",
        "profiles",
        [sa.text("list_bigrams(search_text)")],
        postgresql_using="gin",
    )
