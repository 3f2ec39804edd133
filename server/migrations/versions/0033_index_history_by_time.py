"""Index a group's occurrences and a member's ledger entries in chronological order."""

from alembic import op

revision = "0033"
down_revision = "0032"


def upgrade() -> None:
    op.create_index(
        "ix_occurrences_group_id_starts_at_id", "occurrences", ["group_id", "starts_at", "id"]
    )
    op.create_index(
        "ix_ledger_entries_group_id_user_id_occurred_at_sequence",
        "ledger_entries",
        ["group_id", "user_id", "occurred_at", "sequence"],
        postgresql_include=["amount_minor"],
    )
    op.drop_index("ix_ledger_entries_group_id_user_id")


def downgrade() -> None:
    op.create_index(
        "ix_ledger_entries_group_id_user_id",
        "ledger_entries",
        ["group_id", "user_id"],
        postgresql_include=["amount_minor"],
    )
    op.drop_index("ix_ledger_entries_group_id_user_id_occurred_at_sequence")
    op.drop_index("ix_occurrences_group_id_starts_at_id")
