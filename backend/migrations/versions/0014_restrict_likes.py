"""Limit a like to its liker and its author, and add the lock that a new like takes on its log."""

from alembic import op

revision = "0014"
down_revision = "0013"

ROLE = "afterlisten_app"


def upgrade() -> None:
    # The policy owner_all already covers the liker.
    op.execute("DROP POLICY member_select ON likes")
    op.execute("""
        CREATE POLICY author_select ON likes FOR SELECT USING (author_id = current_user_id())
    """)
    # A view reads as its owner, so it counts every like. Unlike a function, the planner inlines it.
    op.execute("""
        CREATE VIEW like_counts AS SELECT log_id, count(*) AS like_count FROM likes GROUP BY log_id
    """)
    op.execute(f"GRANT SELECT ON like_counts TO {ROLE}")
    # Row-level security lets a user lock only their own logs.
    op.execute("""
        CREATE FUNCTION lock_log_for_share(log_id uuid) RETURNS void
        LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
        BEGIN
            PERFORM FROM logs WHERE id = log_id FOR SHARE;
        END $$
    """)
    op.execute("REVOKE EXECUTE ON FUNCTION lock_log_for_share FROM PUBLIC")
    op.execute(f"GRANT EXECUTE ON FUNCTION lock_log_for_share TO {ROLE}")
