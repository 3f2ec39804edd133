"""Add the log of revisions, muting, and what a reminder and an RSVP link were sent for."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0013"
down_revision = "0012"

TIME_AND_VENUE = """
    jsonb_build_object('starts_at', starts_at, 'ends_at', ends_at, 'venue_name', venue_name)
"""
IS_REPLACED_KIND = "kind IN ('occurrence_cancelled', 'occurrence_restored', 'occurrence_edited')"
TOKEN_FOREIGN_KEY = "fk_rsvp_link_tokens_occurrence_id"


def upgrade() -> None:
    op.add_column(
        "memberships", sa.Column("is_muted", sa.Boolean(), nullable=False, server_default="false")
    )
    add_reminder_sent_at()
    extend_rsvp_link_tokens()
    create_revision_tables()
    convert_outbox_events()


def add_reminder_sent_at() -> None:
    op.add_column("occurrences", sa.Column("reminder_sent_at", sa.DateTime(timezone=True)))
    op.execute(
        """
        UPDATE occurrences SET reminder_sent_at = reminders.created_at
        FROM (
            SELECT occurrence_id, max(created_at) AS created_at FROM outbox_events
            WHERE kind = 'reminder' GROUP BY occurrence_id
        ) AS reminders
        WHERE reminders.occurrence_id = occurrences.id
        """
    )


def extend_rsvp_link_tokens() -> None:
    op.add_column("rsvp_link_tokens", sa.Column("time_and_venue", JSONB()))
    op.execute(
        f"""
        UPDATE rsvp_link_tokens SET time_and_venue = {TIME_AND_VENUE}
        FROM occurrences WHERE occurrences.id = occurrence_id
        """
    )
    op.alter_column("rsvp_link_tokens", "time_and_venue", nullable=False)
    op.alter_column("rsvp_link_tokens", "occurrence_id", nullable=True)
    replace_token_foreign_key("SET NULL")


def replace_token_foreign_key(ondelete: str) -> None:
    op.drop_constraint(TOKEN_FOREIGN_KEY, "rsvp_link_tokens")
    op.create_foreign_key(
        TOKEN_FOREIGN_KEY,
        "rsvp_link_tokens",
        "occurrences",
        ["occurrence_id"],
        ["id"],
        ondelete=ondelete,
    )


def create_revision_tables() -> None:
    op.create_table(
        "occurrence_revisions",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("group_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("occurrence_id", sa.Uuid(), nullable=False),
        sa.Column(
            "actor_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("previous", JSONB(), nullable=False),
        sa.Column("current", JSONB(), nullable=False),
        sa.Column("event_id", sa.BigInteger()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_table(
        "seen_revisions",
        sa.Column(
            "revision_id",
            sa.BigInteger(),
            sa.ForeignKey("occurrence_revisions.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
    )


def convert_outbox_events() -> None:
    """Give each unsent event that still applies a revision, the latest one per occurrence.

    An edit's previous values were not stored. Its revision differs in `note` only, which keeps
    its recipients (those who answered In) and shows them the current details.
    """
    op.execute(
        f"""
        INSERT INTO occurrence_revisions (
            group_id, occurrence_id, actor_id, previous, current, event_id, created_at, expires_at
        )
        SELECT DISTINCT ON (occurrence_id)
            group_id,
            occurrence_id,
            (SELECT id FROM users WHERE id = actor_id),
            snapshot || CASE kind
                WHEN 'occurrence_edited' THEN jsonb_build_object('note', note || ' ')
                ELSE jsonb_build_object('is_cancelled', status <> 'cancelled')
            END,
            snapshot,
            events.id,
            created_at,
            ends_at
        FROM outbox_events AS events
        JOIN occurrences ON occurrences.id = occurrence_id,
        jsonb_build_object(
            'title', title,
            'time_and_venue', {TIME_AND_VENUE},
            'pin', jsonb_build_array(lat, lng),
            'threshold', threshold,
            'roster_count', roster_count,
            'note', note,
            'has_opened', rsvp_opens_at <= created_at,
            'is_cancelled', status = 'cancelled',
            'cancel_reason', cancel_reason
        ) AS snapshot
        WHERE {IS_REPLACED_KIND}
          AND (kind = 'occurrence_cancelled') = (status = 'cancelled')
          AND (
            EXISTS (SELECT FROM deliveries WHERE event_id = events.id AND processed_at IS NULL)
            OR processed_at IS NULL AND (
                kind = 'occurrence_edited'
                OR (announced_status IS NOT DISTINCT FROM 'cancelled') <> (status = 'cancelled')
            )
          )
        ORDER BY occurrence_id, kind = 'occurrence_edited', events.id DESC
        """
    )
    op.execute(
        f"""
        UPDATE outbox_events
        SET kind = 'occurrences_revised',
            payload = jsonb_build_object('group_id', group_id),
            occurrence_id = NULL
        FROM occurrences WHERE occurrences.id = occurrence_id AND {IS_REPLACED_KIND}
        """
    )
    op.execute(
        "UPDATE occurrences SET announced_status = NULL WHERE announced_status = 'cancelled'"
    )


def downgrade() -> None:
    op.execute(
        """
        DELETE FROM outbox_events
        WHERE kind IN ('occurrences_revised', 'late_invitation', 'answered_by_admin',
                       'group_deleted')
        """
    )
    op.execute("UPDATE occurrences SET announced_status = status WHERE status = 'cancelled'")
    op.drop_table("seen_revisions")
    op.drop_table("occurrence_revisions")
    op.execute("DELETE FROM rsvp_link_tokens WHERE occurrence_id IS NULL")
    replace_token_foreign_key("CASCADE")
    op.alter_column("rsvp_link_tokens", "occurrence_id", nullable=False)
    op.drop_column("rsvp_link_tokens", "time_and_venue")
    op.drop_column("occurrences", "reminder_sent_at")
    op.drop_column("memberships", "is_muted")
