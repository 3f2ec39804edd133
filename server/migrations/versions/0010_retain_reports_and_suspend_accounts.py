"""Retain reported messages, and let the operator suspend accounts"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    create_reported_messages()
    detach_message_reports()
    op.add_column(
        "users", sa.Column("is_suspended", sa.Boolean(), nullable=False, server_default=sa.false())
    )
    op.create_table("suspended_addresses", sa.Column("email_hash", sa.Text(), primary_key=True))


def create_reported_messages() -> None:
    op.create_table(
        "reported_messages",
        sa.Column("message_id", sa.Uuid(), primary_key=True),
        sa.Column(
            "group_id", sa.Uuid(), sa.ForeignKey("groups.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("group_name", sa.Text(), nullable=False),
        sa.Column(
            "sender_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("sender_name", sa.Text(), nullable=False),
        sa.Column("sender_email", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), unique=True),
        sa.Column("gif_title", sa.Text()),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_closed", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    # The retention period starts at the upgrade, so that no existing report expires unread.
    op.execute("""
        INSERT INTO reported_messages (
            message_id, group_id, group_name, sender_id, sender_name, sender_email,
            text, photo_id, gif_title, sent_at, is_closed, expires_at
        )
        SELECT
            messages.id, groups.id, groups.name, users.id, users.display_name, users.email,
            messages.text, messages.photo_id, messages.gif ->> 'title', messages.created_at,
            false, now() + interval '90 days'
        FROM messages
        JOIN groups ON groups.id = messages.group_id
        JOIN users ON users.id = messages.sender_id
        WHERE messages.id IN (SELECT message_id FROM message_reports)
    """)


def detach_message_reports() -> None:
    """Stop the deletion of a message or of a reporter from cascading to the reports."""
    op.execute("""
        ALTER TABLE message_reports
            DROP CONSTRAINT pk_message_reports,
            DROP CONSTRAINT fk_message_reports_message_id,
            DROP CONSTRAINT fk_message_reports_reporter_id,
            ADD COLUMN id uuid NOT NULL DEFAULT gen_random_uuid()
    """)
    op.execute("""
        ALTER TABLE message_reports
            ALTER COLUMN id DROP DEFAULT,
            ALTER COLUMN reporter_id DROP NOT NULL,
            ADD CONSTRAINT pk_message_reports PRIMARY KEY (id),
            ADD CONSTRAINT uq_message_reports_message_id_reporter_id
                UNIQUE (message_id, reporter_id),
            ADD CONSTRAINT fk_message_reports_message_id
                FOREIGN KEY (message_id) REFERENCES reported_messages ON DELETE CASCADE,
            ADD CONSTRAINT fk_message_reports_reporter_id
                FOREIGN KEY (reporter_id) REFERENCES users ON DELETE SET NULL
    """)


def downgrade() -> None:
    op.execute("""
        DELETE FROM message_reports
        WHERE reporter_id IS NULL
            OR message_id NOT IN (SELECT id FROM messages WHERE NOT is_deleted)
    """)
    op.execute("""
        ALTER TABLE message_reports
            DROP COLUMN id,
            DROP CONSTRAINT uq_message_reports_message_id_reporter_id,
            DROP CONSTRAINT fk_message_reports_message_id,
            DROP CONSTRAINT fk_message_reports_reporter_id,
            ADD CONSTRAINT pk_message_reports PRIMARY KEY (message_id, reporter_id),
            ADD CONSTRAINT fk_message_reports_message_id
                FOREIGN KEY (message_id) REFERENCES messages ON DELETE CASCADE,
            ADD CONSTRAINT fk_message_reports_reporter_id
                FOREIGN KEY (reporter_id) REFERENCES users ON DELETE CASCADE
    """)
    op.drop_table("reported_messages")
    op.drop_table("suspended_addresses")
    op.drop_column("users", "is_suspended")
