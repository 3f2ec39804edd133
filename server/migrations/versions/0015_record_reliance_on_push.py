"""Record which Premium members switched an email off while they received its push."""

from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.execute(
        "UPDATE notification_prefs SET push = true FROM users "
        "WHERE users.id = notification_prefs.user_id "
        "AND type IN ('rsvp_opened', 'reminder') AND push IS NULL AND NOT notification_prefs.email "
        "AND premium AND (premium_until IS NULL OR premium_until > now()) "
        "AND EXISTS (SELECT FROM device_tokens WHERE device_tokens.user_id = users.id)"
    )


def downgrade() -> None:
    """The previous revision treats a `push` of true and of null alike."""
