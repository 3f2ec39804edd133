"""Store an occurrence's teams, each player's position, and each member's skill rating."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0031"
down_revision = "0030"


def upgrade() -> None:
    op.add_column("occurrences", sa.Column("lineup", postgresql.JSONB()))
    op.add_column(
        "occurrences", sa.Column("lineup_version", sa.Integer(), nullable=False, server_default="0")
    )
    op.add_column("rsvps", sa.Column("team_positions", postgresql.ARRAY(sa.Integer())))
    op.add_column("rsvps", sa.Column("announced_lineup_version", sa.Integer()))
    op.add_column("memberships", sa.Column("skill_rating", sa.Integer()))


def downgrade() -> None:
    op.execute("DELETE FROM outbox_events WHERE kind = 'teams_changed'")
    op.drop_column("memberships", "skill_rating")
    op.drop_column("rsvps", "announced_lineup_version")
    op.drop_column("rsvps", "team_positions")
    op.drop_column("occurrences", "lineup_version")
    op.drop_column("occurrences", "lineup")
