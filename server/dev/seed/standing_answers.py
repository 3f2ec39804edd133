"""Standing answers and away periods for a weekly series whose first two dates are open."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dev.seed.accounts import Accounts
from dev.seed.builders import derive_id
from regulars.context import get_now
from regulars.domain.enums import RsvpSource, StandingChoice
from regulars.models import AwayPeriod, Group, Occurrence, Rsvp, StandingAnswer, User, db
from regulars.services.occurrences.automatic_answers import compute_local_date
from regulars.services.occurrences.away_periods import extend_away_until

ALWAYS_IN_NAMES = ["Ana Ruiz", "Ben Adeyemi", "Chloé Martin"]
IF_NEEDED_NAMES = ["Rosa Jiménez", "Theo Novak", "Yuki Tanaka", "Zoë Fletcher"]


def seed_standing_answers(group: Group, accounts: Accounts) -> None:
    _, second, _, fourth, *_ = db.session.scalars(
        select(Occurrence)
        .where(Occurrence.group_id == group.id, Occurrence.starts_at > get_now())
        .where(Occurrence.series_id.is_not(None))
        .order_by(Occurrence.starts_at)
    )
    for name in ALWAYS_IN_NAMES:
        add_standing_answer(second, name, StandingChoice.IN)
        rsvp = db.session.get_one(Rsvp, (second.id, derive_id(name)))
        rsvp.source, rsvp.answered_by_id = RsvpSource.STANDING, None
    for name in IF_NEEDED_NAMES:
        add_standing_answer(second, name, StandingChoice.IF_NEEDED)

    admin, omar = accounts.admin, db.session.get_one(User, derive_id("Omar Said"))
    add_away_period(admin, fourth, range(-2, 4), created_by_id=admin.id)
    add_away_period(admin, fourth, range(150, 165), created_by_id=admin.id)
    add_away_period(accounts.free, fourth, range(9), created_by_id=accounts.free.id)
    add_away_period(omar, fourth, range(-1, 16), created_by_id=admin.id, group_id=group.id)


def add_standing_answer(occurrence: Occurrence, name: str, answer: StandingChoice) -> None:
    db.session.add(
        StandingAnswer(
            series_id=occurrence.series_id,
            group_id=occurrence.group_id,
            user_id=derive_id(name),
            answer=answer,
            updated_at=get_now() - timedelta(days=10),
        )
    )


def add_away_period(user: User, occurrence: Occurrence, day_offsets: range, **fields: UUID) -> None:
    """`day_offsets` are relative to the date of `occurrence`."""
    local_date = compute_local_date(occurrence)
    start_date, end_date = (local_date + timedelta(days=day_offsets[index]) for index in (0, -1))
    db.session.add(AwayPeriod(user_id=user.id, start_date=start_date, end_date=end_date, **fields))
    extend_away_until(user, end_date)
