"""Store the purpose of a sign-in link."""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"

COLUMN_NAMES = ("next_path", "display_name", "invite_code")


def upgrade() -> None:
    for name in COLUMN_NAMES:
        op.add_column("sign_in_links", sa.Column(name, sa.Text(), nullable=True))


def downgrade() -> None:
    op.execute("DELETE FROM outbox_events WHERE kind = 'join_link'")
    for name in COLUMN_NAMES:
        op.drop_column("sign_in_links", name)
