"""Store which fields an occurrence overrides, and how far a series has been generated."""

from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"

FIELD_GROUPS = [
    ["title"],
    ["venue_name", "lat", "lng"],
    ["duration_min"],
    ["threshold"],
    ["capacity"],
]


def upgrade() -> None:
    op.add_column(
        "occurrences",
        sa.Column("overridden_fields", sa.ARRAY(sa.Text()), nullable=False, server_default="{}"),
    )
    op.add_column("series", sa.Column("generated_through", sa.Date()))
    fill_overridden_fields()
    fill_generated_through()
    op.drop_column("occurrences", "is_edited_singly")


def fill_overridden_fields() -> None:
    """is_edited_singly names no fields, so every field that differs from the series counts."""
    connection = op.get_bind()
    rows = connection.execute(
        sa.text(
            """
            SELECT o.id, o.starts_at, o.recurrence_date, s.start_local, g.time_zone,
                   to_jsonb(o) AS occurrence, to_jsonb(s) AS series
            FROM occurrences o
            JOIN series s ON s.id = o.series_id
            JOIN groups g ON g.id = o.group_id
            WHERE o.is_edited_singly
            """
        )
    )
    for row in rows.all():
        connection.execute(
            sa.text("UPDATE occurrences SET overridden_fields = :names WHERE id = :id"),
            {"id": row.id, "names": list_differing_fields(row)},
        )


def list_differing_fields(row: Any) -> list[str]:
    names = ["note"] if row.occurrence["note"] else []
    for field_group in FIELD_GROUPS:
        if any(row.occurrence[name] != row.series[name] for name in field_group):
            names += field_group
    series_start = datetime.combine(row.recurrence_date, row.start_local, ZoneInfo(row.time_zone))
    if row.starts_at.timestamp() != series_start.timestamp():
        names.append("starts_at")
    return sorted(names)


def fill_generated_through() -> None:
    """Until this revision an occurrence occupied its ISO week, or its month in a monthly series.

    One beyond the 56-day window remains from an earlier schedule, and says nothing of this one.
    """
    op.execute(
        """
        UPDATE series s SET generated_through = (
            SELECT least(s.end_date, CASE s.frequency
                WHEN 'monthly' THEN date_trunc('month', last_date) + interval '1 month - 1 day'
                ELSE date_trunc('week', last_date) + interval '6 days'
            END::date)
            FROM (
                SELECT max(recurrence_date)::timestamp AS last_date FROM occurrences
                WHERE series_id = s.id AND recurrence_date <= 56 + greatest(
                    s.anchor_date, coalesce(s.generation_due_at::date, s.end_date)
                )
            ) AS latest
            WHERE last_date IS NOT NULL
        )
        """
    )


def downgrade() -> None:
    op.add_column("occurrences", sa.Column("is_edited_singly", sa.Boolean()))
    op.execute("UPDATE occurrences SET is_edited_singly = overridden_fields <> '{}'")
    op.alter_column("occurrences", "is_edited_singly", nullable=False)
    op.drop_column("occurrences", "overridden_fields")
    op.drop_column("series", "generated_through")
