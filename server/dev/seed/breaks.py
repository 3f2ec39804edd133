"""A series on two weekdays, and a break of the whole group."""

from datetime import time, timedelta

from dateutil.rrule import TH, TU
from sqlalchemy import select

from dev.seed.builders import add_series, find_next_date, get_local_now
from regulars.domain.enums import Frequency
from regulars.models import Group, Occurrence, db
from regulars.schemas.breaks import BreakInput
from regulars.services.series.break_coverage import build_break_values
from regulars.services.series.breaks import add_break, select_covered_occurrences

START_LOCAL = time(18, 30)


def seed_breaks(group: Group) -> None:
    for weekday in (TU, TH):
        add_series(
            group,
            title="Track session",
            venue_name="Mile End Stadium",
            anchor_date=find_next_date(weekday, START_LOCAL) + timedelta(weeks=2),
            start_local=START_LOCAL,
            duration_min=60,
            frequency=Frequency.WEEKLY,
            rsvp_lead_days=5,
            reminder_lead_hours=6,
            threshold=0,
            guest_limit=0,
        )
    today = get_local_now().date()
    start_date = today + timedelta(weeks=4, days=-today.weekday())
    break_ = add_break(
        group,
        BreakInput(
            start_date=start_date, end_date=start_date + timedelta(days=13), reason="Recovery weeks"
        ),
    )
    occurrences = db.session.scalars(select(Occurrence).filter_by(group_id=group.id)).all()
    for occurrence in select_covered_occurrences(break_, occurrences, group.time_zone):
        for name, value in build_break_values(break_).items():
            setattr(occurrence, name, value)
