"""Add costs and the ledger, and give each group the currency of its country."""

import sqlalchemy as sa
from alembic import op

from regulars.domain.money import get_default_currency

revision = "0027"
down_revision = "0026"

GROUP_COLUMNS = [
    ("currency_code", sa.Text(), "USD"),
    ("currency_digits", sa.Integer(), "2"),
    ("payment_instructions", sa.Text(), ""),
    ("charges_no_shows", sa.Boolean(), "false"),
    ("has_ledger", sa.Boolean(), "false"),
]


def upgrade() -> None:
    for name, column_type, default in GROUP_COLUMNS:
        op.add_column(
            "groups", sa.Column(name, column_type, server_default=default, nullable=False)
        )
    op.add_column("groups", sa.Column("payment_reminder_sent_at", sa.DateTime(timezone=True)))
    set_default_currencies()
    for table in ("series", "occurrences"):
        op.add_column(table, sa.Column("cost_minor", sa.BigInteger()))
        op.add_column(
            table, sa.Column("cost_mode", sa.String(32), server_default="total", nullable=False)
        )
    op.add_column("occurrences", sa.Column("charged_count", sa.Integer()))
    create_ledger_entries()
    create_payment_claims()


def set_default_currencies() -> None:
    connection = op.get_bind()
    for time_zone in connection.scalars(sa.text("SELECT DISTINCT time_zone FROM groups")).all():
        currency = get_default_currency(time_zone)
        connection.execute(
            sa.text(
                "UPDATE groups SET currency_code = :code, currency_digits = :digits "
                "WHERE time_zone = :time_zone"
            ),
            {"code": currency.code, "digits": currency.digits, "time_zone": time_zone},
        )


def build_reference(name: str, table: str, ondelete: str, *, nullable: bool = True) -> sa.Column:
    foreign_key = sa.ForeignKey(f"{table}.id", ondelete=ondelete)
    return sa.Column(name, sa.Uuid(), foreign_key, nullable=nullable)


def create_ledger_entries() -> None:
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_reference("group_id", "groups", "CASCADE", nullable=False),
        build_reference("user_id", "users", "SET NULL"),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        build_reference("recorded_by_id", "users", "SET NULL"),
        build_reference("payment_id", "ledger_entries", "CASCADE"),
        build_reference("occurrence_id", "occurrences", "CASCADE"),
        sa.Column("guests", sa.Integer(), nullable=False),
        sa.Column("is_no_show", sa.Boolean(), nullable=False),
        sa.Column("is_merged", sa.Boolean(), nullable=False),
    )
    for name in ("user_id", "recorded_by_id", "occurrence_id"):
        op.create_index(None, "ledger_entries", [name])
    op.create_index(
        None, "ledger_entries", ["group_id", "user_id"], postgresql_include=["amount_minor"]
    )
    op.create_index(
        None, "ledger_entries", ["payment_id"], postgresql_where=sa.text("payment_id IS NOT NULL")
    )


def create_payment_claims() -> None:
    op.create_table(
        "payment_claims",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_reference("group_id", "groups", "CASCADE", nullable=False),
        build_reference("user_id", "users", "CASCADE", nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_rejected", sa.Boolean(), nullable=False),
        sa.UniqueConstraint("group_id", "user_id"),
    )
    op.create_index(None, "payment_claims", ["user_id"])


def downgrade() -> None:
    op.drop_table("payment_claims")
    op.drop_table("ledger_entries")
    op.drop_column("occurrences", "charged_count")
    for table in ("series", "occurrences"):
        op.drop_column(table, "cost_mode")
        op.drop_column(table, "cost_minor")
    op.drop_column("groups", "payment_reminder_sent_at")
    for name, _, _ in GROUP_COLUMNS:
        op.drop_column("groups", name)
