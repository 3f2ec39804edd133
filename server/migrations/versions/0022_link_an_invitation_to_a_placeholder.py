"""Link an invitation to the placeholder member that it takes over."""

import sqlalchemy as sa
from alembic import op

revision = "0022"
down_revision = "0021"


def upgrade() -> None:
    op.add_column(
        "email_invitations",
        sa.Column("placeholder_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL")),
    )
    op.create_index(None, "email_invitations", ["placeholder_id"])


def downgrade() -> None:
    op.drop_column("email_invitations", "placeholder_id")
