"""Add breaks, and the references to them. Existing groups have none."""

import sqlalchemy as sa
from alembic import op

revision = "0029"
down_revision = "0028"


def upgrade() -> None:
    op.create_table(
        "breaks",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "group_id",
            sa.Uuid(),
            sa.ForeignKey("groups.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column(
            "series_id", sa.Uuid(), sa.ForeignKey("series.id", ondelete="CASCADE"), index=True
        ),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("keeps_one_offs", sa.Boolean(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(), nullable=False),
    )
    op.add_column("groups", sa.Column("breaks_end_at", sa.DateTime(timezone=True)))
    op.add_column(
        "occurrences",
        sa.Column("break_id", sa.Uuid(), sa.ForeignKey("breaks.id", ondelete="SET NULL")),
    )
    op.create_index(
        "ix_occurrences_break_id",
        "occurrences",
        ["break_id"],
        postgresql_where=sa.text("break_id IS NOT NULL"),
    )
    op.add_column(
        "occurrence_revisions",
        sa.Column("is_break_change", sa.Boolean(), server_default="false", nullable=False),
    )


def downgrade() -> None:
    op.drop_column("occurrence_revisions", "is_break_change")
    op.drop_column("occurrences", "break_id")
    op.drop_column("groups", "breaks_end_at")
    op.drop_table("breaks")
