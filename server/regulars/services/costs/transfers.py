"""Moves a placeholder member's entries to the account that takes it over."""

from sqlalchemy import select, update

from regulars.models import Attendance, LedgerEntry, User, db


def transfer_ledger_entries(placeholder: User, user: User) -> None:
    """Call before the attendance records are merged. No amount changes."""
    placeholder_occurrence_ids, own_occurrence_ids = (
        select(Attendance.occurrence_id).filter_by(user_id=item.id) for item in (placeholder, user)
    )
    db.session.execute(
        update(LedgerEntry)
        .where(
            LedgerEntry.user_id.in_([placeholder.id, user.id]),
            LedgerEntry.occurrence_id.in_(placeholder_occurrence_ids.intersect(own_occurrence_ids)),
        )
        .values(is_merged=True)
    )
    db.session.execute(
        update(LedgerEntry).filter_by(user_id=placeholder.id).values(user_id=user.id)
    )
