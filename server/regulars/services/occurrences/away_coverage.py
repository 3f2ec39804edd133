"""Which occurrences that have not opened are covered by away periods."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select

from regulars.context import get_now
from regulars.domain.local_time import convert_to_local
from regulars.models import AwayPeriod, Membership, Occurrence, User, db
from regulars.models.standing_answers import build_coverage_condition
from regulars.schemas.occurrences import AwayScope
from regulars.services.authorization import GroupAccess
from regulars.services.occurrences.automatic_answers import compute_local_date


def compute_earliest_today(accesses: Sequence[GroupAccess]) -> date:
    """Return today's date in the westernmost of the groups, or without one in any time zone."""
    time_zones = [access.group.time_zone for access in accesses] or ["Etc/GMT+12"]
    return min(convert_to_local(get_now(), time_zone).date() for time_zone in time_zones)


def load_user_periods(user: User) -> Sequence[AwayPeriod]:
    """Runs no query for a user without away periods."""
    if user.away_until is None:
        return []
    return db.session.scalars(
        select(AwayPeriod)
        .filter_by(user_id=user.id)
        .order_by(AwayPeriod.start_date, AwayPeriod.end_date, AwayPeriod.id)
    ).all()


def compute_away_scope(
    periods: Sequence[AwayPeriod], occurrence: Occurrence, time_zone: str
) -> AwayScope | None:
    covering = [period for period in periods if period.covers_occurrence(occurrence, time_zone)]
    if not covering:
        return None
    return "occurrence" if all(period.occurrence_id for period in covering) else "period"


def list_away_user_ids(occurrence: Occurrence) -> list[UUID]:
    local_date = compute_local_date(occurrence)
    statement = (
        select(AwayPeriod.user_id)
        .join(Membership, Membership.user_id == AwayPeriod.user_id)
        .where(Membership.group_id == occurrence.group_id)
        .where(build_coverage_condition(occurrence.group_id, occurrence.id, local_date))
    )
    return list(db.session.scalars(statement.distinct()))
