from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from regulars.domain.enums import LedgerEntryKind
from regulars.domain.limits import MAX_AMOUNT_MINOR
from regulars.schemas.base import InputSchema, Schema
from regulars.schemas.fields import Line
from regulars.schemas.local_time import WallClockDateTime
from regulars.schemas.members import UserSummary
from regulars.schemas.money import AmountMinor, CurrencyView, PositiveAmountMinor

EntryNote = Annotated[Line, Field(max_length=140)]


class PaymentClaimInput(InputSchema):
    amount_minor: PositiveAmountMinor


class ClaimConfirmationInput(InputSchema):
    amount_minor: PositiveAmountMinor | None = Field(
        default=None, description="The amount received. By default, the claimed one."
    )


class EntryInput(InputSchema):
    note: EntryNote = ""
    base_owed_minor: int | None = Field(
        default=None,
        description="The balance that the form showed. If it has changed since, the request is "
        "refused with `balance_changed`.",
    )


class PaymentInput(EntryInput):
    amount_minor: PositiveAmountMinor


class CorrectionInput(EntryInput):
    amount_minor: AmountMinor = Field(description="What was really paid. 0 voids the payment.")


class AdjustmentInput(EntryInput):
    amount_minor: int = Field(
        ge=-MAX_AMOUNT_MINOR,
        le=MAX_AMOUNT_MINOR,
        strict=True,
        description="Positive to raise what the member owes.",
    )
    note: Annotated[EntryNote, Field(min_length=1)]

    @field_validator("amount_minor")
    @classmethod
    def check_not_zero(cls, amount_minor: int) -> int:
        if amount_minor == 0:
            raise ValueError("Enter an amount above zero")
        return amount_minor


class PaymentClaimView(Schema):
    id: UUID
    amount_minor: int
    created_at: datetime
    is_rejected: bool


class LedgerEntryView(Schema):
    id: UUID
    kind: LedgerEntryKind
    amount_minor: int = Field(description="Positive if it raises what the member owes.")
    occurred_at: datetime
    local_occurred_at: WallClockDateTime
    note: str
    recorded_by_name: str | None
    paid_minor: int | None = Field(description="A payment's amount after its corrections.")
    occurrence_id: UUID | None = Field(description="Set for a share, like `title`.")
    title: str | None
    guests: int
    is_no_show: bool


class BalanceSummary(UserSummary):
    owed_minor: int = Field(description="Negative for a credit.")
    is_former_member: bool
    claim: PaymentClaimView | None


class LedgerView(Schema):
    group_id: UUID
    group_name: str
    currency: CurrencyView
    payment_instructions: str
    is_read_only: bool


class BalanceView(LedgerView, BalanceSummary):
    can_manage: bool = Field(description="The reader is an admin with write access.")
    can_claim: bool = Field(description="The reader can say that they have paid this balance.")
    items: list[LedgerEntryView] = Field(description="Newest first.")
    next_cursor: str | None


class BalanceListItem(BalanceSummary):
    unpaid_event_count: int = Field(description="Payments count towards the oldest charges first.")
    unpaid_guest_count: int
    is_unreachable: bool = Field(description="An amount is due, and no reminder would arrive.")


class BalanceListView(LedgerView):
    items: list[BalanceListItem] = Field(
        description="Every member, and former members who are not settled. Highest debt first."
    )
    next_cursor: None
    has_entries: bool
    deleted_accounts_owed_minor: int = Field(description="The net balance of deleted accounts.")
    remindable_count: int = Field(description="The other members whom a reminder would reach.")
    next_reminder_at: datetime | None = Field(description="Set while a reminder is too recent.")
