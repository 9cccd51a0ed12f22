"""Add the table that detects a log write that arrives after a newer one."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_table(
        "log_write_sequences",
        sa.Column("session_id", sa.Uuid(), primary_key=True),
        sa.Column("episode_id", sa.BigInteger(), primary_key=True),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column(
            "received_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
        sa.ForeignKeyConstraint(["session_id"], ["device_sessions.id"], ondelete="CASCADE"),
    )
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON log_write_sequences TO afterlisten_app")
    op.execute("ALTER TABLE log_write_sequences ENABLE ROW LEVEL SECURITY")
    op.execute("""
        CREATE POLICY owner_all ON log_write_sequences
        USING (session_id IN (SELECT id FROM device_sessions WHERE user_id = current_user_id()))
    """)
