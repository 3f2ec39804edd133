"""A game that a dropout has left one short, with substitutes and a decision time."""

from datetime import time, timedelta

from dev.seed.accounts import Accounts
from dev.seed.builders import add_group, add_rsvps, add_series, add_user, get_local_now
from regulars.context import get_now
from regulars.domain.enums import Answer, Frequency, StandingChoice
from regulars.models import Rsvp, StandingAnswer, db

REGULAR_NAMES = ["Hana Sato", "Ravi Menon", "Cleo Barnes"]
SUBSTITUTE_NAMES = ["Ivo Petrov", "Maya Stern", "Noor Aziz"]
START_LOCAL = time(19, 0)
# Seeding at a later time of day puts the game on the next day, so that its decision is to come.
LATEST_SEEDING_TIME = time(15, 0)


def seed_badminton(accounts: Accounts) -> None:
    *regulars, dropout = (add_user(name) for name in REGULAR_NAMES)
    substitutes = [add_user(name) for name in SUBSTITUTE_NAMES]
    members = [accounts.admin, *regulars, dropout, *substitutes]
    group = add_group("Court 4 Badminton", members, age=timedelta(days=10), default_threshold=4)
    local_now = get_local_now()
    days_ahead = 0 if local_now.time() < LATEST_SEEDING_TIME else 1
    _, (occurrence, *_) = add_series(
        group,
        title="Doubles",
        venue_name="Latchmere Leisure Centre",
        anchor_date=local_now.date() + timedelta(days=days_ahead),
        start_local=START_LOCAL,
        duration_min=60,
        frequency=Frequency.WEEKLY,
        rsvp_lead_days=5,
        reminder_lead_hours=30,
        decision_lead_hours=3,
        threshold=4,
        capacity=4,
    )
    db.session.add_all(
        StandingAnswer(
            series_id=occurrence.series_id,
            group_id=group.id,
            user_id=user.id,
            answer=StandingChoice.IF_NEEDED,
            updated_at=get_now(),
        )
        for user in substitutes
    )
    add_rsvps(occurrence, [accounts.admin, *regulars], Answer.IN)
    add_rsvps(occurrence, [dropout], Answer.OUT)
    db.session.get_one(Rsvp, (occurrence.id, dropout.id)).dropout_version = occurrence.version
    # Otherwise the worker would email the substitutes as soon as it starts.
    occurrence.substitutes_due_at = None
