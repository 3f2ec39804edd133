"""Add standing answers and away periods."""

import sqlalchemy as sa
from alembic import op

revision = "0023"
down_revision = "0022"


def build_membership_key() -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        ["group_id", "user_id"], ["memberships.group_id", "memberships.user_id"], ondelete="CASCADE"
    )


def upgrade() -> None:
    op.add_column("users", sa.Column("away_until", sa.Date()))
    op.create_table(
        "standing_answers",
        sa.Column(
            "series_id", sa.Uuid(), sa.ForeignKey("series.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("answer", sa.String(32), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        build_membership_key(),
    )
    op.create_index(None, "standing_answers", ["user_id", "group_id"])
    op.create_table(
        "away_periods",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("group_id", sa.Uuid()),
        sa.Column("occurrence_id", sa.Uuid(), sa.ForeignKey("occurrences.id", ondelete="CASCADE")),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL")),
        sa.CheckConstraint("start_date <= end_date", name="dates"),
        build_membership_key(),
    )
    op.create_index(None, "away_periods", ["user_id", "end_date"])
    op.create_index(None, "away_periods", ["occurrence_id"])
    op.create_index(None, "away_periods", ["created_by_id"])


def downgrade() -> None:
    op.execute("UPDATE rsvps SET source = 'member' WHERE source IN ('standing', 'away')")
    op.drop_table("away_periods")
    op.drop_table("standing_answers")
    op.drop_column("users", "away_until")
