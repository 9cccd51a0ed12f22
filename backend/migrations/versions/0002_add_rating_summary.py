"""Add the rating summary view and the triggers that maintain its bucket counts."""

from alembic import op

revision = "0002"
down_revision = "0001"

ADDED_RATINGS = "SELECT episode_id, rating, 1 AS delta FROM new_logs"
REMOVED_RATINGS = "SELECT episode_id, rating, -1 AS delta FROM old_logs"


def create_bucket_trigger(operation: str, transition_tables: str, changes_query: str) -> None:
    # One upsert per statement, ordered by key, takes its row locks in the same order in every
    # transaction. A decrement followed by an increment would deadlock.
    op.execute(f"""
        CREATE FUNCTION count_ratings_after_{operation}() RETURNS trigger
        LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
        BEGIN
            INSERT INTO episode_rating_buckets AS bucket (episode_id, rating, rating_count)
            SELECT episode_id, rating, sum(delta)
            FROM ({changes_query}) AS changes
            WHERE rating IS NOT NULL
            GROUP BY episode_id, rating
            HAVING sum(delta) <> 0
            ORDER BY episode_id, rating
            ON CONFLICT (episode_id, rating)
            DO UPDATE SET rating_count = bucket.rating_count + excluded.rating_count;
            RETURN NULL;
        END $$
    """)
    op.execute(f"""
        CREATE TRIGGER count_ratings_after_{operation} AFTER {operation} ON logs
        REFERENCING {transition_tables}
        FOR EACH STATEMENT EXECUTE FUNCTION count_ratings_after_{operation}()
    """)


def upgrade() -> None:
    create_bucket_trigger("insert", "NEW TABLE AS new_logs", ADDED_RATINGS)
    create_bucket_trigger("delete", "OLD TABLE AS old_logs", REMOVED_RATINGS)
    create_bucket_trigger(
        "update",
        "OLD TABLE AS old_logs NEW TABLE AS new_logs",
        f"{ADDED_RATINGS} UNION ALL {REMOVED_RATINGS}",
    )
    bucket_counts = ", ".join(
        f"coalesce(sum(rating_count) FILTER (WHERE rating = {1 + bucket_index / 2}), 0)"
        for bucket_index in range(19)
    )
    op.execute(f"""
        CREATE VIEW episode_rating_summary AS
        SELECT episodes.id AS episode_id, summary.*
        FROM episodes, LATERAL (
            SELECT sum(rating * rating_count) / nullif(sum(rating_count), 0) AS avg_rating,
                   coalesce(sum(rating_count), 0)::integer AS rating_count,
                   ARRAY[{bucket_counts}]::integer[] AS buckets
            FROM episode_rating_buckets
            WHERE episode_id = episodes.id
        ) AS summary
    """)
