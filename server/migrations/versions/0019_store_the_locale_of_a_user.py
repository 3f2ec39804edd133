"""Store the locale and clock that a user's phone reports."""

import sqlalchemy as sa
from alembic import op

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.add_column("users", sa.Column("language_tag", sa.Text()))
    op.add_column("users", sa.Column("uses_24_hour_clock", sa.Boolean()))


def downgrade() -> None:
    op.drop_column("users", "uses_24_hour_clock")
    op.drop_column("users", "language_tag")
