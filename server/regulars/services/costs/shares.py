"""Turns an occurrence's cost and attendance into shares.

The caller locks the group and the occurrence.
"""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from uuid import uuid5

from sqlalchemy import select

from regulars.context import get_now
from regulars.domain.costs import split_cost
from regulars.domain.enums import LedgerEntryKind, Status
from regulars.domain.errors import RefusalError
from regulars.domain.overrides import COST_FIELDS
from regulars.domain.roster import compute_party_size
from regulars.models import Group, LedgerEntry, Occurrence, db
from regulars.schemas.cost_settings import OccurrenceCostInput
from regulars.services.edit_conflicts import keep_omitted_fields, merge_edit
from regulars.services.occurrences.attendance_history import build_sheet_entries
from regulars.services.realtime import emit_group_changed


def recalculate_shares(occurrence: Occurrence) -> None:
    """Make the stored shares sum to the cost, or to 0 if nobody is charged."""
    group = db.session.get_one(Group, occurrence.group_id)
    stored_shares = db.session.scalars(
        select(LedgerEntry).filter_by(occurrence_id=occurrence.id)
    ).all()
    has_shares = occurrence.cost_minor is not None and occurrence.attendance_saved_at is not None
    occurrence.charges_no_shows = get_no_show_rule(group, occurrence) if has_shares else None
    shares: list[LedgerEntry] = []
    if occurrence.cost_minor is not None and not occurrence.is_not_held:
        shares = list_chargeable_shares(group, occurrence, stored_shares)
    party_sizes = [compute_party_size(share.guests) for share in shares]
    amounts = split_cost(occurrence.cost_minor or 0, occurrence.cost_mode, party_sizes)
    for share, amount_minor in zip(shares, amounts, strict=True):
        share.amount_minor = amount_minor
        db.session.add(share)
    for share in set(stored_shares).difference(shares):
        if is_reproducible(share, occurrence):
            db.session.delete(share)
        else:
            share.amount_minor = 0
    is_fixed = occurrence.attendance_saved_at is not None or occurrence.is_not_held
    occurrence.charged_count = sum(party_sizes) if is_fixed else None
    if shares:
        group.has_ledger = True


def get_no_show_rule(group: Group, occurrence: Occurrence) -> bool:
    """Return whether no-shows pay: the group's rule, until the occurrence's shares are fixed."""
    if occurrence.charges_no_shows is None:
        return group.charges_no_shows
    return occurrence.charges_no_shows


def list_chargeable_shares(
    group: Group, occurrence: Occurrence, stored_shares: Sequence[LedgerEntry]
) -> list[LedgerEntry]:
    """Return stored and new shares by id, so that the same people always get the remainder."""
    charges_no_shows = get_no_show_rule(group, occurrence)
    stored_by_user_id = {share.user_id: share for share in stored_shares}
    shares = [
        share
        for share in stored_shares
        if share.user_id is None and (charges_no_shows or not share.is_no_show)
    ]
    entries = build_sheet_entries(occurrence.id)
    records = db.session.execute(
        select(entries.c.user_id, entries.c.guests, entries.c.rsvp_guests, entries.c.attended)
    )
    for user_id, guests, rsvp_guests, attended in records.all():
        if attended is None or not (attended or charges_no_shows):
            continue
        share = stored_by_user_id.get(user_id) or LedgerEntry(
            # Differs between occurrences, so that the remainder rotates among the members.
            id=uuid5(occurrence.id, str(user_id)),
            group_id=group.id,
            user_id=user_id,
            kind=LedgerEntryKind.SHARE,
            occurrence_id=occurrence.id,
            occurred_at=occurrence.starts_at,
        )
        if share.is_merged:
            shares += [item for item in stored_shares if item.user_id == user_id]
        else:
            share.guests = max(guests, rsvp_guests) if charges_no_shows else guests
            share.is_no_show = not attended
            shares.append(share)
    return sorted(shares, key=lambda share: share.id)


def is_reproducible(share: LedgerEntry, occurrence: Occurrence) -> bool:
    """Return whether the attendance records alone would yield this share, with its id, again."""
    return not share.is_merged and share.id == uuid5(occurrence.id, str(share.user_id))


@contextmanager
def recalculate_on_cost_change(occurrence: Occurrence) -> Iterator[None]:
    """Attendance can be saved from the start, while the occurrence can still be edited."""
    previous_cost = (occurrence.cost_minor, occurrence.cost_mode)
    yield
    if (occurrence.cost_minor, occurrence.cost_mode) != previous_cost:
        recalculate_shares(occurrence)


def edit_past_cost(occurrence: Occurrence, edit: OccurrenceCostInput) -> None:
    """An occurrence that has not ended is edited as a whole, which notifies its members."""
    if occurrence.status is Status.CANCELLED:
        raise RefusalError("event_cancelled", "This event was cancelled, so it costs nothing")
    if get_now() < occurrence.ends_at:
        raise RefusalError("event_not_ended", "Until the event has ended, edit it to set its cost")
    stored_values = {name: getattr(occurrence, name) for name in COST_FIELDS}
    edit = merge_edit(keep_omitted_fields(edit, stored_values), stored_values)
    with recalculate_on_cost_change(occurrence):
        occurrence.cost_minor, occurrence.cost_mode = edit.cost_minor, edit.cost_mode
    emit_group_changed(occurrence.group_id)
