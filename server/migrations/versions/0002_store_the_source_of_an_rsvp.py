"""Store the source of an RSVP and the id of who answered."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("rsvps", sa.Column("source", sa.String(32)))
    op.add_column("rsvps", sa.Column("answered_by_id", sa.Uuid()))
    # is_answered_by_admin does not identify the admin, so answered_by_id stays null there.
    op.execute(
        """
        UPDATE rsvps
        SET source = CASE WHEN is_answered_by_admin THEN 'admin' ELSE 'member' END,
            answered_by_id = CASE WHEN NOT is_answered_by_admin THEN user_id END
        """
    )
    op.alter_column("rsvps", "source", nullable=False)
    op.drop_column("rsvps", "is_answered_by_admin")
    op.create_index("ix_rsvps_answered_by_id", "rsvps", ["answered_by_id"])
    op.create_foreign_key(
        "fk_rsvps_answered_by_id", "rsvps", "users", ["answered_by_id"], ["id"], ondelete="SET NULL"
    )


def downgrade() -> None:
    op.add_column("rsvps", sa.Column("is_answered_by_admin", sa.Boolean()))
    op.execute("UPDATE rsvps SET is_answered_by_admin = source = 'admin'")
    op.alter_column("rsvps", "is_answered_by_admin", nullable=False)
    op.drop_column("rsvps", "answered_by_id")
    op.drop_column("rsvps", "source")
