"""Add a group's emoji and photo, and give each group the emoji that suits its name."""

import sqlalchemy as sa
from alembic import op

from regulars.domain.group_emojis import select_group_emoji

revision = "0034"
down_revision = "0033"


def upgrade() -> None:
    op.add_column("groups", sa.Column("emoji", sa.Text(), server_default="🌟", nullable=False))
    op.add_column("groups", sa.Column("photo_id", sa.Text()))
    connection = op.get_bind()
    groups = connection.execute(sa.text("SELECT id, name FROM groups")).all()
    if groups:
        connection.execute(
            sa.text("UPDATE groups SET emoji = :emoji WHERE id = :id"),
            [{"id": group.id, "emoji": select_group_emoji(group.name)} for group in groups],
        )


def downgrade() -> None:
    op.drop_column("groups", "photo_id")
    op.drop_column("groups", "emoji")
