"""Store when an answer was first given, so that an edit of its note or guests keeps its order."""

import sqlalchemy as sa
from alembic import op

revision = "0025"
down_revision = "0024"


def upgrade() -> None:
    op.add_column("rsvps", sa.Column("first_answered_at", sa.DateTime(timezone=True)))


def downgrade() -> None:
    op.drop_column("rsvps", "first_answered_at")
