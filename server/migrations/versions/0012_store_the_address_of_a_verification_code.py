"""Store the address of a verification code."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.add_column("verification_codes", sa.Column("email", sa.Text()))
    op.execute("UPDATE verification_codes SET email = users.email FROM users WHERE id = user_id")
    op.alter_column("verification_codes", "email", nullable=False)


def downgrade() -> None:
    op.execute(
        "DELETE FROM verification_codes USING users "
        "WHERE id = user_id AND verification_codes.email <> users.email"
    )
    op.drop_column("verification_codes", "email")
