"""The part of the account export that concerns money."""

from datetime import datetime

from pydantic import Field

from regulars.domain.enums import LedgerEntryKind
from regulars.schemas.base import Schema


class ExportedAmount(Schema):
    group_name: str
    currency_code: str
    amount_minor: int


class ExportedLedgerEntry(ExportedAmount):
    kind: LedgerEntryKind
    occurred_at: datetime
    note: str
    title: str | None
    guests: int
    is_no_show: bool


class ExportedRecordedEntry(Schema):
    group_name: str
    kind: LedgerEntryKind
    occurred_at: datetime


class ExportedPaymentClaim(ExportedAmount):
    created_at: datetime
    is_rejected: bool


class LedgerExport(Schema):
    entries: list[ExportedLedgerEntry]
    recorded_entries: list[ExportedRecordedEntry] = Field(
        description="Those recorded as an admin. The member and the amount are that member's data."
    )
    payment_claims: list[ExportedPaymentClaim]
