"""The upcoming list of the account page, in which a break replaces the dates that it cancels."""

from collections.abc import Sequence
from datetime import datetime, time

from regulars.domain.local_time import convert_to_instant
from regulars.schemas.breaks import BreakView
from regulars.schemas.occurrences import OccurrenceView
from regulars.services.authorization import GroupAccess
from regulars.services.occurrences.occurrence_views import list_upcoming_occurrences
from regulars.services.series.break_views import list_break_views


def list_upcoming_items(accesses: Sequence[GroupAccess]) -> list[OccurrenceView | BreakView]:
    occurrences = list_upcoming_occurrences(accesses).items
    items: list[OccurrenceView | BreakView] = [
        *list_break_views([access.group for access in accesses]),
        *(occurrence for occurrence in occurrences if occurrence.break_id is None),
    ]
    return sorted(items, key=get_start_time)


def get_start_time(item: OccurrenceView | BreakView) -> datetime:
    if isinstance(item, BreakView):
        return convert_to_instant(item.start_date, time.min, item.time_zone)
    return item.starts_at
