"""Move the state that was read from processed outbox events into columns of its own."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    add_announced_status()
    add_rsvp_changed_at()
    add_digest_events()
    # These rows had their payload erased, and no delivery needs them any more.
    op.execute(
        """
        DELETE FROM outbox_events
        WHERE payload = '{}'
          AND kind IN ('sign_in_link', 'verification_code', 'account_deletion', 'rsvp_changed')
        """
    )
    for table_name in ("outbox_events", "deliveries"):
        op.add_column(table_name, sa.Column("last_failure", sa.Text()))


def add_announced_status() -> None:
    op.add_column("occurrences", sa.Column("announced_status", sa.String(32)))
    op.execute(
        """
        UPDATE occurrences SET announced_status = known.status
        FROM (
            SELECT occurrence_id, coalesce(
                (array_agg(payload ->> 'status' ORDER BY id DESC) FILTER (WHERE is_announced))[1],
                (array_agg(payload ->> 'previous_status' ORDER BY id))[1]
            ) AS status
            FROM outbox_events
            WHERE kind IN ('status_changed', 'occurrence_cancelled', 'occurrence_restored')
            GROUP BY occurrence_id
        ) AS known
        WHERE occurrences.id = known.occurrence_id
        """
    )
    # An unsent status that a later announcement replaced was previously skipped at send time.
    op.execute(
        """
        UPDATE deliveries SET processed_at = later.created_at
        FROM outbox_events AS event JOIN outbox_events AS later USING (occurrence_id, kind)
        WHERE deliveries.event_id = event.id AND deliveries.processed_at IS NULL
          AND kind IN ('status_changed', 'occurrence_cancelled', 'occurrence_restored')
          AND later.id > event.id AND later.is_announced
        """
    )
    op.drop_column("outbox_events", "is_announced")


def add_rsvp_changed_at() -> None:
    op.add_column("rsvps", sa.Column("changed_at", sa.DateTime(timezone=True)))
    op.execute(
        """
        UPDATE rsvps SET changed_at = latest.created_at
        FROM (
            SELECT occurrence_id, subject::uuid AS user_id, max(created_at) AS created_at
            FROM outbox_events WHERE kind = 'rsvp_changed' GROUP BY occurrence_id, subject
        ) AS latest
        WHERE rsvps.occurrence_id = latest.occurrence_id AND rsvps.user_id = latest.user_id
        """
    )


def add_digest_events() -> None:
    """Give each digest an event. The key of its deliveries is TYPE:GROUP_ID:ISO_HOUR."""
    op.execute(
        """
        CREATE TEMPORARY TABLE digests ON COMMIT DROP AS
        SELECT deduplication_key AS delivery_key,
               CASE parts[1] WHEN 'chat' THEN 'chat_digest' ELSE 'rsvp_digest' END AS kind,
               parts[2] AS group_id, parts[3] AS start, min(due_at) AS due_at,
               CASE WHEN every(processed_at IS NOT NULL) THEN max(processed_at) END AS processed_at
        FROM deliveries,
             regexp_match(deduplication_key, '^(chat|someone_rsvped):([^:]+):(.+)$') AS parts
        WHERE parts IS NOT NULL
        GROUP BY deduplication_key, parts
        """
    )
    op.execute(
        """
        INSERT INTO outbox_events (deduplication_key, kind, payload, created_at, due_at,
                                   attempt_count, processed_at)
        SELECT concat_ws(':', kind, 'None', group_id, start), kind,
               jsonb_build_object('group_id', group_id, 'start', start),
               CAST(start AS timestamptz), due_at, 0, processed_at
        FROM digests
        """
    )
    op.execute(
        """
        UPDATE deliveries SET event_id = outbox_events.id
        FROM digests JOIN outbox_events ON outbox_events.deduplication_key
             = concat_ws(':', digests.kind, 'None', digests.group_id, digests.start)
        WHERE deliveries.deduplication_key = digests.delivery_key
        """
    )
    op.drop_column("deliveries", "deduplication_key")
    op.create_unique_constraint(
        "uq_deliveries_user_id_event_id_channel", "deliveries", ["user_id", "event_id", "channel"]
    )


def downgrade() -> None:
    """Unsent digests are deleted, because the previous schema has no event for them."""
    op.execute("DELETE FROM outbox_events WHERE kind IN ('rsvp_digest', 'chat_digest')")
    op.drop_constraint("uq_deliveries_user_id_event_id_channel", "deliveries")
    op.add_column("deliveries", sa.Column("deduplication_key", sa.Text()))
    op.execute("UPDATE deliveries SET deduplication_key = event_id")
    op.alter_column("deliveries", "deduplication_key", nullable=False)
    op.create_unique_constraint(
        "uq_deliveries_user_id_channel_deduplication_key",
        "deliveries",
        ["user_id", "channel", "deduplication_key"],
    )
    op.add_column("outbox_events", sa.Column("is_announced", sa.Boolean()))
    op.execute("UPDATE outbox_events SET is_announced = id IN (SELECT event_id FROM deliveries)")
    op.alter_column("outbox_events", "is_announced", nullable=False)
    for table_name in ("outbox_events", "deliveries"):
        op.drop_column(table_name, "last_failure")
    op.drop_column("rsvps", "changed_at")
    op.drop_column("occurrences", "announced_status")
