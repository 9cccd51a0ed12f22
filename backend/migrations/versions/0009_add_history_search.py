"""Store the normalized text that history search reads.

Normalizing the reviews and titles of 10,000 logs during a request takes up to a second.
"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def build_upsert(episodes_table: str = "episodes", condition: str = "true") -> str:
    return rf"""
        INSERT INTO episode_search_texts (episode_id, search_text)
        SELECT episode.id, normalize_search_text(episode.title || E'\n' || podcast.title)
        FROM {episodes_table} AS episode JOIN podcasts AS podcast ON podcast.id = episode.podcast_id
        WHERE {condition}
        ON CONFLICT (episode_id) DO UPDATE SET search_text = excluded.search_text
    """


def create_trigger(name: str, definition: str, statement: str) -> None:
    op.execute(f"""
        CREATE FUNCTION {name}() RETURNS trigger
        LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp
        AS $$ BEGIN {statement}; RETURN NULL; END $$
    """)
    op.execute(f"REVOKE EXECUTE ON FUNCTION {name} FROM PUBLIC")
    op.execute(f"CREATE TRIGGER {name} {definition} EXECUTE FUNCTION {name}()")


def upgrade() -> None:
    op.add_column(
        "logs",
        sa.Column(
            "search_review", sa.Text(), sa.Computed("normalize_search_text(review)", persisted=True)
        ),
    )
    op.create_table(
        "episode_search_texts",
        sa.Column(
            "episode_id",
            sa.BigInteger(),
            sa.ForeignKey("episodes.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("search_text", sa.Text(), nullable=False),
    )
    op.execute("GRANT SELECT ON episode_search_texts TO afterlisten_app")
    op.execute("ALTER TABLE episode_search_texts ENABLE ROW LEVEL SECURITY")
    op.execute("CREATE POLICY member_select ON episode_search_texts FOR SELECT USING (true)")
    create_trigger(
        "store_search_texts_after_episode_insert",
        "AFTER INSERT ON episodes REFERENCING NEW TABLE AS new_episodes FOR EACH STATEMENT",
        build_upsert(episodes_table="new_episodes"),
    )
    create_trigger(
        "store_search_texts_after_episode_update",
        "AFTER UPDATE ON episodes FOR EACH ROW "
        "WHEN (OLD.title <> NEW.title OR OLD.podcast_id <> NEW.podcast_id)",
        build_upsert(condition="episode.id = NEW.id"),
    )
    create_trigger(
        "store_search_texts_after_podcast_update",
        "AFTER UPDATE ON podcasts FOR EACH ROW WHEN (OLD.title <> NEW.title)",
        build_upsert(condition="podcast.id = NEW.id"),
    )
    op.execute(build_upsert())
