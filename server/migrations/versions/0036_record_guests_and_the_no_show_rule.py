"""Record the guests who attended, and the no-show rule under which shares were fixed."""

import sqlalchemy as sa
from alembic import op

revision = "0036"
down_revision = "0035"


def upgrade() -> None:
    op.add_column("attendances", sa.Column("guests", sa.Integer()))
    op.add_column("occurrences", sa.Column("charges_no_shows", sa.Boolean()))
    # The shares reveal the rule only if there was a no-show. Otherwise the group's rule applies.
    op.execute(
        """
        UPDATE occurrences SET charges_no_shows = CASE
            WHEN EXISTS (
                SELECT FROM ledger_entries
                WHERE occurrence_id = occurrences.id AND is_no_show AND amount_minor <> 0
            ) THEN true
            WHEN NOT is_not_held AND EXISTS (
                SELECT FROM attendances WHERE occurrence_id = occurrences.id AND NOT attended
            ) THEN false
            ELSE groups.charges_no_shows
        END
        FROM groups
        WHERE groups.id = group_id AND cost_minor IS NOT NULL AND attendance_saved_at IS NOT NULL
        """
    )


def downgrade() -> None:
    op.drop_column("occurrences", "charges_no_shows")
    op.drop_column("attendances", "guests")
