"""End location shares with their session."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column("location_shares", sa.Column("session_id", sa.Uuid()))
    # The sending session was not stored, so a share goes to its user's newest one.
    op.execute(
        """
        UPDATE location_shares
        SET session_id = (
            SELECT id FROM sessions
            WHERE sessions.user_id = location_shares.user_id
            ORDER BY expires_at DESC
            LIMIT 1
        )
        """
    )
    # These users have signed out everywhere.
    op.execute("DELETE FROM location_shares WHERE session_id IS NULL")
    op.alter_column("location_shares", "session_id", nullable=False)
    op.create_index("ix_location_shares_session_id", "location_shares", ["session_id"])
    op.create_foreign_key(
        "fk_location_shares_session_id",
        "location_shares",
        "sessions",
        ["session_id"],
        ["id"],
        ondelete="CASCADE",
    )


def downgrade() -> None:
    op.drop_column("location_shares", "session_id")
