"""Add activity, reports and the clean-up that follows a block or the removal of a review."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"

ROLE = "afterlisten_app"
DEFINER = "SECURITY DEFINER SET search_path = public, pg_temp"


def create_tables() -> None:
    op.create_table(
        "activity_read_markers",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("read_until", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), server_default=sa.func.gen_random_uuid(), primary_key=True),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("log_id", sa.Uuid()),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("details", sa.Text()),
        sa.Column("reported_text", sa.Text(), nullable=False),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["profiles.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["profiles.id"], ondelete="CASCADE"),
        sa.CheckConstraint("reporter_id <> user_id", name="not_self"),
        sa.CheckConstraint("char_length(details) BETWEEN 1 AND 500", name="details_length"),
    )
    op.create_index(
        "uq_reports_reporter_target_text",
        "reports",
        ["reporter_id", sa.text("coalesce(log_id, user_id)"), "reported_text"],
        unique=True,
    )
    op.execute(f"GRANT SELECT, INSERT, UPDATE (read_until) ON activity_read_markers TO {ROLE}")
    op.execute(f"GRANT SELECT, INSERT, UPDATE (reason, details) ON reports TO {ROLE}")
    for table, owner_column in [("activity_read_markers", "user_id"), ("reports", "reporter_id")]:
        op.execute(f"ALTER TABLE {table} ENABLE ROW LEVEL SECURITY")
        op.execute(f"CREATE POLICY owner_all ON {table} USING ({owner_column} = current_user_id())")


def add_like_author() -> None:
    op.add_column("likes", sa.Column("author_id", sa.Uuid()))
    op.execute("UPDATE likes SET author_id = logs.user_id FROM logs WHERE logs.id = likes.log_id")
    op.alter_column("likes", "author_id", nullable=False)
    op.create_index("ix_likes_received", "likes", ["author_id", "created_at", "user_id", "log_id"])
    # The fallback lets the foreign key on log_id, not the NOT NULL above, report a missing log.
    op.execute("""
        CREATE FUNCTION set_like_author() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            NEW.author_id :=
                coalesce((SELECT user_id FROM logs WHERE id = NEW.log_id), NEW.user_id);
            RETURN NEW;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER set_like_author BEFORE INSERT ON likes
        FOR EACH ROW EXECUTE FUNCTION set_like_author()
    """)


def create_cleanup_functions() -> None:
    # Both delete rows of other users, which row-level security forbids to the caller.
    op.execute(f"""
        CREATE FUNCTION delete_review_likes() RETURNS trigger LANGUAGE plpgsql {DEFINER} AS $$
        BEGIN
            DELETE FROM likes WHERE log_id = NEW.id;
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER delete_review_likes AFTER UPDATE OF review ON logs
        FOR EACH ROW WHEN (OLD.review IS NOT NULL AND NEW.review IS NULL)
        EXECUTE FUNCTION delete_review_likes()
    """)
    op.execute(f"""
        CREATE FUNCTION delete_blocked_interactions(other_id uuid) RETURNS void
        LANGUAGE plpgsql {DEFINER} AS $$
        DECLARE viewer_id uuid := current_user_id();
        BEGIN
            PERFORM FROM blocks WHERE blocker_id = viewer_id AND blocked_id = other_id;
            IF NOT FOUND THEN RETURN; END IF;
            DELETE FROM follows
            WHERE (follower_id, followee_id) IN ((viewer_id, other_id), (other_id, viewer_id));
            DELETE FROM likes
            WHERE (user_id, author_id) IN ((viewer_id, other_id), (other_id, viewer_id));
        END $$
    """)
    for function in ["delete_review_likes", "delete_blocked_interactions"]:
        op.execute(f"REVOKE EXECUTE ON FUNCTION {function} FROM PUBLIC")
    op.execute(f"GRANT EXECUTE ON FUNCTION delete_blocked_interactions TO {ROLE}")


def upgrade() -> None:
    create_tables()
    add_like_author()
    create_cleanup_functions()
    op.create_index("ix_blocks_by_blocker", "blocks", ["blocker_id", "created_at", "blocked_id"])
