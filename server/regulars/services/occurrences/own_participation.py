"""The fields of an occurrence's detail that concern the user before it opens or after it ends."""

from sqlalchemy import func, select

from regulars.domain.enums import StandingChoice
from regulars.models import Attendance, LedgerEntry, StandingAnswer, db
from regulars.schemas.occurrences import OwnAttendanceView
from regulars.services.authorization import OccurrenceAccess


def find_own_attendance(access: OccurrenceAccess) -> OwnAttendanceView | None:
    occurrence = access.occurrence
    if occurrence.attendance_saved_at is None or occurrence.is_not_held:
        return None
    key = {"occurrence_id": occurrence.id, "user_id": access.user.id}
    # A merged member can have several shares of one occurrence.
    share_total = select(func.sum(LedgerEntry.amount_minor)).filter_by(**key).scalar_subquery()
    row = db.session.execute(select(Attendance.attended, share_total).filter_by(**key)).first()
    if row is None:
        return None
    attended, share_minor = row
    return OwnAttendanceView(attended=attended, share_minor=int(share_minor or 0))


def has_applicable_standing_in(access: OccurrenceAccess) -> bool:
    """Return whether Always in answers for the user at the opening, unless they are away."""
    series_id = access.occurrence.series_id
    if series_id is None or access.rsvp is not None or access.is_read_only:
        return False
    answer = db.session.scalar(
        select(StandingAnswer.answer).filter_by(series_id=series_id, user_id=access.user.id)
    )
    return answer is StandingChoice.IN
