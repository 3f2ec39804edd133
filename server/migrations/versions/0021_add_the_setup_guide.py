"""Store until when a new group's setup guide is shown. Existing groups have none."""

import sqlalchemy as sa
from alembic import op

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.add_column("groups", sa.Column("setup_guide_expires_at", sa.DateTime(timezone=True)))


def downgrade() -> None:
    op.drop_column("groups", "setup_guide_expires_at")
