"""Revoke a socket by deleting its row."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.execute("DELETE FROM socket_connections WHERE is_revoked")
    op.drop_index("ix_socket_connections_revoked", table_name="socket_connections")
    op.drop_column("socket_connections", "is_revoked")
    op.drop_column("socket_connections", "disconnect_attempt_count")


def downgrade() -> None:
    op.add_column(
        "socket_connections",
        sa.Column("is_revoked", sa.Boolean(), nullable=False, server_default="false"),
    )
    op.add_column(
        "socket_connections",
        sa.Column("disconnect_attempt_count", sa.Integer(), nullable=False, server_default="0"),
    )
    op.create_index(
        "ix_socket_connections_revoked",
        "socket_connections",
        ["socket_id"],
        postgresql_where=sa.text("is_revoked"),
    )
