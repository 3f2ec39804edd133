"""Add polls and announcements."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0030"
down_revision = "0029"


def create_reference(name: str, target: str, *, primary_key: bool = False) -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey(target, ondelete="CASCADE")
    return sa.Column(name, sa.Uuid(), foreign_key, primary_key=primary_key, nullable=False)


def upgrade() -> None:
    op.create_table(
        "polls",
        create_reference("id", "messages.id", primary_key=True),
        create_reference("group_id", "groups.id"),
        sa.Column("question", sa.Text(), nullable=False),
        sa.Column("option_texts", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("option_dates", sa.ARRAY(sa.DateTime()), nullable=False),
        sa.Column("is_multiple_choice", sa.Boolean(), nullable=False),
        sa.Column("closes_at", sa.DateTime(timezone=True)),
    )
    op.create_index(None, "polls", ["group_id"])
    op.create_table(
        "poll_votes",
        create_reference("poll_id", "polls.id", primary_key=True),
        create_reference("user_id", "users.id", primary_key=True),
        sa.Column("option_indexes", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("client_id", sa.Text()),
        sa.Column("client_sequence", sa.BigInteger(), nullable=False),
    )
    op.create_index(None, "poll_votes", ["user_id"])
    op.add_column(
        "messages",
        sa.Column("is_announcement", sa.Boolean(), nullable=False, server_default="false"),
    )
    op.add_column("groups", sa.Column("announcement_sequence", sa.BigInteger()))
    op.add_column("groups", sa.Column("announcement_resent_at", sa.DateTime(timezone=True)))
    op.add_column("memberships", sa.Column("seen_announcement_sequence", sa.BigInteger()))


def downgrade() -> None:
    op.drop_column("memberships", "seen_announcement_sequence")
    op.drop_column("groups", "announcement_resent_at")
    op.drop_column("groups", "announcement_sequence")
    op.drop_column("messages", "is_announcement")
    op.drop_table("poll_votes")
    op.drop_table("polls")
