"""Record whether a device's app has the push category for a full occurrence."""

import sqlalchemy as sa
from alembic import op

revision = "0035"
down_revision = "0034"


def upgrade() -> None:
    op.add_column(
        "device_tokens",
        sa.Column("has_waitlist_category", sa.Boolean(), nullable=False, server_default="false"),
    )


def downgrade() -> None:
    op.drop_column("device_tokens", "has_waitlist_category")
