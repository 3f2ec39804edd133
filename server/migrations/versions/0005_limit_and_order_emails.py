"""Add the limits by recipient, and the columns that order the delivery queue."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "email_allowances",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name="pk_email_allowances"),
    )
    op.add_column("deliveries", sa.Column("group_id", sa.Uuid()))
    op.add_column("deliveries", sa.Column("is_urgent", sa.Boolean()))
    op.execute(
        """
        UPDATE deliveries
        SET group_id = coalesce(occurrences.group_id, CAST(payload ->> 'group_id' AS uuid)),
            is_urgent = kind IN ('status_changed', 'occurrence_cancelled', 'occurrence_restored',
                                 'occurrence_edited', 'waitlist_promoted')
        FROM outbox_events LEFT JOIN occurrences ON occurrences.id = occurrence_id
        WHERE outbox_events.id = event_id
        """
    )
    op.alter_column("deliveries", "group_id", nullable=False)
    op.alter_column("deliveries", "is_urgent", nullable=False)


def downgrade() -> None:
    op.drop_column("deliveries", "is_urgent")
    op.drop_column("deliveries", "group_id")
    op.drop_table("email_allowances")
