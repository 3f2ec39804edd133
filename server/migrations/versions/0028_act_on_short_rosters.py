"""Store decision times, substitute requests and late dropouts.

Upcoming occurrences of a series get their request time. No existing row has a decision time.
"""

import sqlalchemy as sa
from alembic import op

revision = "0028"
down_revision = "0027"

TEMPLATE_TABLES = ("series", "occurrences")
INSTANT_COLUMNS = ("decision_due_at", "substitutes_due_at", "substitutes_requested_at")
CONDITION_BY_INDEXED_COLUMN = {
    "decision_due_at": "decision_due_at IS NOT NULL",
    "substitutes_due_at": "status = 'open' AND threshold > 0",
}


def upgrade() -> None:
    for table in TEMPLATE_TABLES:
        op.add_column(
            table,
            sa.Column("decision_lead_hours", sa.Integer(), server_default="0", nullable=False),
        )
    for name in INSTANT_COLUMNS:
        op.add_column("occurrences", sa.Column(name, sa.DateTime(timezone=True)))
    for name, condition in CONDITION_BY_INDEXED_COLUMN.items():
        op.create_index(
            f"ix_occurrences_{name}", "occurrences", [name], postgresql_where=sa.text(condition)
        )
    op.add_column("rsvps", sa.Column("dropout_version", sa.Integer()))
    op.execute(
        """
        UPDATE occurrences
        SET substitutes_due_at = starts_at - CASE
            WHEN reminder_lead_hours > 0
                AND make_interval(hours => reminder_lead_hours) < starts_at - rsvp_opens_at
            THEN make_interval(hours => reminder_lead_hours)
            ELSE LEAST(interval '24 hours', (starts_at - rsvp_opens_at) / 2)
        END
        WHERE series_id IS NOT NULL AND status <> 'completed'
        """
    )


def downgrade() -> None:
    op.drop_column("rsvps", "dropout_version")
    for name in INSTANT_COLUMNS:
        op.drop_column("occurrences", name)
    for table in TEMPLATE_TABLES:
        op.drop_column(table, "decision_lead_hours")
