"""Add the import tables, which only their owner can read, and their purge function."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"


def create_tables() -> None:
    op.create_table(
        "imports",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), server_default="preview", nullable=False),
        sa.Column("skipped_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "source IN ('overcast', 'spotify', 'csv')", name=op.f("ck_imports_source_known")
        ),
        sa.CheckConstraint(
            "status IN ('preview', 'running', 'completed')", name=op.f("ck_imports_status_known")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_imports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_imports")),
    )
    op.create_index(
        op.f("ix_imports_updated_at"),
        "imports",
        ["updated_at"],
        unique=False,
        postgresql_where=sa.text("status <> 'completed'"),
    )
    op.create_index(
        op.f("ix_imports_user_id_created_at_id"),
        "imports",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "import_podcasts",
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("catalog_id", sa.Integer(), nullable=True),
        sa.Column("feed_url_hash", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), server_default="pending", nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("imported_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("already_logged_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("unmatched_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint(
            "status IN ('pending', 'completed')", name=op.f("ck_import_podcasts_status_known")
        ),
        sa.ForeignKeyConstraint(
            ["import_id"],
            ["imports.id"],
            name=op.f("fk_import_podcasts_import_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("import_id", "id", name=op.f("pk_import_podcasts")),
    )
    op.create_table(
        "import_rows",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("import_podcast_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("row_number", sa.Integer(), nullable=True),
        sa.Column("episode_title", sa.Text(), nullable=False),
        sa.Column(
            "listen", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("log_id", sa.Uuid(), nullable=True),
        sa.Column("unmatched_reason", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(listen, log_id, unmatched_reason) = 1",
            name=op.f("ck_import_rows_one_state"),
        ),
        sa.ForeignKeyConstraint(
            ["import_id", "import_podcast_id"],
            ["import_podcasts.import_id", "import_podcasts.id"],
            name=op.f("fk_import_rows_import_id_import_podcast_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["log_id"], ["logs.id"], name=op.f("fk_import_rows_log_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_rows")),
    )
    op.create_index(
        op.f("ix_import_rows_import_id_import_podcast_id"),
        "import_rows",
        ["import_id", "import_podcast_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_import_rows_import_id_position"),
        "import_rows",
        ["import_id", "position"],
        unique=False,
    )
    op.create_index(
        op.f("ix_import_rows_log_id"),
        "import_rows",
        ["log_id"],
        unique=False,
        postgresql_where=sa.text("log_id IS NOT NULL"),
    )
    op.create_index(
        "ix_import_rows_unmatched",
        "import_rows",
        ["import_id", "position"],
        unique=False,
        postgresql_where=sa.text("unmatched_reason IS NOT NULL"),
    )


def restrict_to_owner(table: str, condition: str) -> None:
    op.execute(f"GRANT SELECT, INSERT, UPDATE, DELETE ON {table} TO afterlisten_app")
    op.execute(f"ALTER TABLE {table} ENABLE ROW LEVEL SECURITY")
    op.execute(f"CREATE POLICY owner_all ON {table} USING ({condition})")


def create_purge_function() -> None:
    op.execute("""
        CREATE FUNCTION purge_abandoned_imports() RETURNS void
        LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
            DELETE FROM imports WHERE id IN (
                SELECT id FROM imports
                WHERE status <> 'completed' AND updated_at < now() - interval '7 days'
                FOR UPDATE SKIP LOCKED
            )
        $$
    """)
    op.execute("REVOKE EXECUTE ON FUNCTION purge_abandoned_imports FROM PUBLIC")
    op.execute("GRANT EXECUTE ON FUNCTION purge_abandoned_imports TO afterlisten_app")


def upgrade() -> None:
    create_tables()
    restrict_to_owner("imports", "user_id = current_user_id()")
    for table in ["import_podcasts", "import_rows"]:
        restrict_to_owner(
            table, "import_id IN (SELECT id FROM imports WHERE user_id = current_user_id())"
        )
    create_purge_function()
