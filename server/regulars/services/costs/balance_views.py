"""One person's balance with its lines, and the admins' list of all balances."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, func, select, tuple_
from sqlalchemy.orm import aliased

from regulars.domain.enums import LedgerEntryKind
from regulars.domain.local_time import convert_to_local
from regulars.models import Group, LedgerEntry, Membership, Occurrence, PaymentClaim, User, db
from regulars.models.conditions import build_id_condition
from regulars.models.member_names import build_member_name_column
from regulars.schemas.balances import (
    BalanceListItem,
    BalanceListView,
    BalanceSummary,
    BalanceView,
    LedgerEntryView,
    LedgerView,
    PaymentClaimView,
)
from regulars.schemas.money import build_currency_view
from regulars.services.accounts.member_names import MemberNames, load_member_names
from regulars.services.accounts.user_views import build_avatar_url
from regulars.services.authorization import GroupAccess
from regulars.services.costs.ledger import (
    NEWEST_FIRST,
    find_claim,
    has_costs,
    load_owed_by_user_id,
    load_owed_minor,
    load_pending_claims,
)
from regulars.services.costs.reminders import (
    compute_due_by_user_id,
    compute_next_reminder_at,
    find_reachable_ids,
)
from regulars.services.costs.unpaid_charges import load_unpaid_counts
from regulars.services.pagination import decode_cursor, encode_cursor

PAGE_SIZE = 50


def build_balance(access: GroupAccess, user: User, cursor: str = "") -> BalanceView:
    group = access.group
    rows = db.session.execute(select_entry_page(group.id, user.id, cursor)).all()
    items = [build_entry_view(row, group) for row in rows[:PAGE_SIZE]]
    summary = build_summary(
        user,
        load_member_names(group.id),
        owed_minor=load_owed_minor(group.id, user.id),
        is_member=db.session.get(Membership, (group.id, user.id)) is not None,
        claim=find_claim(group.id, user.id),
    )
    has_more = len(rows) > PAGE_SIZE
    return BalanceView(
        **dict(build_ledger_view(access)),
        **dict(summary),
        can_manage=access.is_admin and not access.is_read_only,
        can_claim=user.id == access.user.id and has_costs(group),
        items=items,
        next_cursor=encode_cursor(items[-1].occurred_at, items[-1].id) if has_more else None,
    )


def select_entry_page(group_id: UUID, user_id: UUID, cursor: str) -> Select[*tuple[Any, ...]]:
    other_entry = aliased(LedgerEntry)
    corrections_minor = select(func.coalesce(func.sum(other_entry.amount_minor), 0)).where(
        other_entry.payment_id == LedgerEntry.id
    )
    statement = (
        select(
            LedgerEntry,
            Occurrence.title,
            build_member_name_column(group_id),
            corrections_minor.scalar_subquery(),
        )
        .select_from(LedgerEntry)
        .outerjoin(Occurrence, Occurrence.id == LedgerEntry.occurrence_id)
        .outerjoin(User, User.id == LedgerEntry.recorded_by_id)
        .where(LedgerEntry.group_id == group_id, LedgerEntry.user_id == user_id)
        .where(LedgerEntry.amount_minor != 0)
        .order_by(*NEWEST_FIRST)
        .limit(PAGE_SIZE + 1)
    )
    if not cursor:
        return statement
    occurred_at, entry_id = decode_cursor(cursor)
    sequence = select(other_entry.sequence).where(other_entry.id == entry_id).scalar_subquery()
    return statement.where(
        tuple_(LedgerEntry.occurred_at, LedgerEntry.sequence) < tuple_(occurred_at, sequence)
    )


def build_entry_view(row: Row[*tuple[Any, ...]], group: Group) -> LedgerEntryView:
    entry, title, recorded_by_name, corrections_minor = row
    is_payment = entry.kind is LedgerEntryKind.PAYMENT
    return LedgerEntryView(
        id=entry.id,
        kind=entry.kind,
        amount_minor=entry.amount_minor,
        occurred_at=entry.occurred_at,
        local_occurred_at=convert_to_local(entry.occurred_at, group.time_zone),
        note=entry.note,
        recorded_by_name=recorded_by_name,
        paid_minor=-(entry.amount_minor + corrections_minor) if is_payment else None,
        occurrence_id=entry.occurrence_id,
        title=title,
        guests=entry.guests,
        is_no_show=entry.is_no_show,
    )


def build_balance_list(access: GroupAccess) -> BalanceListView:
    group = access.group
    owed_by_user_id, claims = load_owed_by_user_id(group.id), load_pending_claims(group.id)
    unsettled_ids = {user_id for user_id, owed in owed_by_user_id.items() if user_id and owed}
    member_ids = select(Membership.user_id).where(Membership.group_id == group.id)
    is_unsettled = build_id_condition(User.id, unsettled_ids | claims.keys())
    holder_ids = member_ids.union(select(User.id).where(is_unsettled))
    holders = db.session.execute(
        select(User, User.id.in_(member_ids)).where(User.id.in_(holder_ids))
    )
    names = load_member_names(group.id)
    unpaid_counts = load_unpaid_counts(group.id, owed_by_user_id)
    debtor_ids = compute_due_by_user_id(owed_by_user_id, claims).keys() - {access.user.id}
    reachable_ids = find_reachable_ids(group.id, debtor_ids)
    items = []
    for user, is_member in holders:
        summary = build_summary(
            user,
            names,
            owed_minor=owed_by_user_id.get(user.id, 0),
            is_member=is_member,
            claim=claims.get(user.id),
        )
        event_count, guest_count = unpaid_counts.get(user.id, (0, 0))
        items.append(
            BalanceListItem(
                **dict(summary),
                unpaid_event_count=event_count,
                unpaid_guest_count=guest_count,
                is_unreachable=user.id in debtor_ids and user.id not in reachable_ids,
            )
        )
    return BalanceListView(
        **dict(build_ledger_view(access)),
        items=sorted(items, key=lambda item: (-item.owed_minor, item.display_name.casefold())),
        next_cursor=None,
        has_entries=len(owed_by_user_id) > 0,
        deleted_accounts_owed_minor=owed_by_user_id.get(None, 0),
        remindable_count=len(reachable_ids),
        next_reminder_at=compute_next_reminder_at(group),
    )


def build_ledger_view(access: GroupAccess) -> LedgerView:
    group = access.group
    return LedgerView(
        group_id=group.id,
        group_name=group.name,
        currency=build_currency_view(group.currency),
        payment_instructions=group.payment_instructions,
        is_read_only=access.is_read_only,
    )


def build_summary(
    user: User,
    names: MemberNames,
    *,
    owed_minor: int,
    is_member: bool,
    claim: PaymentClaim | None,
) -> BalanceSummary:
    return BalanceSummary(
        user_id=user.id,
        display_name=names.get_name(user),
        avatar_url=build_avatar_url(user.avatar_key),
        owed_minor=owed_minor,
        is_former_member=not is_member,
        claim=PaymentClaimView.model_validate(claim) if claim else None,
    )
