"""Add a venue's street address and arrival notes."""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"

TABLE_NAMES = ("series", "occurrences")
COLUMN_NAMES = ("venue_address", "arrival_notes")


def upgrade() -> None:
    for table_name in TABLE_NAMES:
        for column_name in COLUMN_NAMES:
            column = sa.Column(column_name, sa.Text(), nullable=False, server_default="")
            op.add_column(table_name, column)
    # A venue is overridden as a whole, so another venue must not receive the series' address.
    op.execute(
        "UPDATE occurrences SET overridden_fields ="
        " ARRAY(SELECT unnest(overridden_fields || '{arrival_notes,venue_address}') ORDER BY 1)"
        " WHERE 'venue_name' = ANY(overridden_fields)"
    )


def downgrade() -> None:
    for column_name in COLUMN_NAMES:
        op.execute(
            "UPDATE occurrences"
            f" SET overridden_fields = array_remove(overridden_fields, '{column_name}')"
        )
        for table_name in TABLE_NAMES:
            op.drop_column(table_name, column_name)
