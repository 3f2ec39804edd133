"""Apply the stored opt-outs of chat notifications to the notifications of polls."""

from alembic import op

revision = "0032"
down_revision = "0031"


def upgrade() -> None:
    op.execute(
        """
        INSERT INTO notification_prefs (user_id, type, push, email)
        SELECT user_id, 'poll', push, email FROM notification_prefs
        WHERE type = 'chat' AND (push IS FALSE OR email IS FALSE)
        ON CONFLICT DO NOTHING
        """
    )
    op.execute(
        """
        INSERT INTO disabled_notification_types (group_id, type)
        SELECT group_id, 'poll' FROM disabled_notification_types WHERE type = 'chat'
        ON CONFLICT DO NOTHING
        """
    )


def downgrade() -> None:
    """Version 1.0.0 cannot load a row of the type `poll`."""
    op.execute("DELETE FROM notification_prefs WHERE type = 'poll'")
    op.execute("DELETE FROM disabled_notification_types WHERE type = 'poll'")
