"""Limit the guests per member. Existing rows get the maximum, which applied to all of them."""

import sqlalchemy as sa
from alembic import op

revision = "0024"
down_revision = "0023"

TABLES = ("series", "occurrences")


def upgrade() -> None:
    for table in TABLES:
        op.add_column(
            table, sa.Column("guest_limit", sa.Integer(), server_default="5", nullable=False)
        )


def downgrade() -> None:
    for table in TABLES:
        op.drop_column(table, "guest_limit")
