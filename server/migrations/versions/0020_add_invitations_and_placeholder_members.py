"""Add email invitations and placeholder members."""

import sqlalchemy as sa
from alembic import op

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    op.alter_column("users", "email", nullable=True)
    op.add_column("users", sa.Column("placeholder_group_id", sa.Uuid()))
    op.create_foreign_key(
        None, "users", "groups", ["placeholder_group_id"], ["id"], ondelete="CASCADE"
    )
    op.create_index(None, "users", ["placeholder_group_id"])
    op.create_check_constraint(
        "placeholder_has_no_email", "users", "(email IS NULL) = (placeholder_group_id IS NOT NULL)"
    )
    op.create_table(
        "claim_links",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("token_hash", sa.Text(), nullable=False, unique=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "email_invitations",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "group_id", sa.Uuid(), sa.ForeignKey("groups.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("email", sa.Text(), index=True),
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("email_count", sa.Integer(), nullable=False),
        sa.Column(
            "invited_by_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("invited_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.UniqueConstraint("group_id", "email_hash"),
    )
    op.create_table(
        "invitation_quotas",
        sa.Column("mailbox_hash", sa.Text(), primary_key=True),
        sa.Column("email_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table("invitation_opt_outs", sa.Column("mailbox_hash", sa.Text(), primary_key=True))


def downgrade() -> None:
    for table_name in (
        "invitation_opt_outs",
        "invitation_quotas",
        "email_invitations",
        "claim_links",
    ):
        op.drop_table(table_name)
    op.execute("DELETE FROM outbox_events WHERE kind = 'email_invitation'")
    op.execute("DELETE FROM users WHERE placeholder_group_id IS NOT NULL")
    op.drop_column("users", "placeholder_group_id")
    op.alter_column("users", "email", nullable=False)
