"""Add the text normalization that every search uses."""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    # Declared IMMUTABLE so that indexes and generated columns can use it.
    op.execute("""
        CREATE FUNCTION normalize_search_text(input text) RETURNS text
        LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
        RETURN lower(unaccent('unaccent'::regdictionary, normalize(input, NFKC)))
    """)
    # Escapes after normalizing, because normalization turns a full-width percent sign into "%".
    op.execute(r"""
        CREATE FUNCTION escape_search_query(query text) RETURNS text
        LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
        RETURN regexp_replace(normalize_search_text(query), '([\\%_])', '\\\1', 'g')
    """)
