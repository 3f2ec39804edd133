"""A group of 300 with a waitlist, and a one-off occurrence that is in progress."""

from datetime import time, timedelta
from itertools import product
from random import Random

from dateutil.rrule import SA

from dev.seed.accounts import Accounts
from dev.seed.builders import (
    add_attendance,
    add_group,
    add_rsvps,
    add_series,
    add_user,
    find_next_date,
)
from regulars.context import get_now
from regulars.domain.enums import Answer, Frequency
from regulars.models import Group, LocationShare, User, db
from regulars.services.accounts.sessions import create_session
from regulars.services.occurrences.occurrences import add_occurrence

MEMBER_COUNT = 300
CAPACITY = 120
WAITLIST_COUNT = 7
UNLISTED_COUNT = 2
START_LOCAL = time(9, 0)
VENUE = {"venue_name": "Victoria Park, canal gate", "lat": 51.5329, "lng": -0.0468}
# Degrees of latitude and longitude from the venue.
SHARE_OFFSETS = [(0.0003, 0.0004), (0.0012, -0.0031), (-0.0016, 0.0022)]

FIRST_NAMES = [
    *("Aisha", "Arjun", "Beth", "Callum", "Dara", "Emeka", "Freya", "Gabriel", "Hana", "Iván"),
    *("Jess", "Kofi", "Lena", "Marco", "Niamh", "Oscar", "Paula", "Rhys", "Sofia", "Wei"),
]
LAST_NAMES = [
    *("Ahmed", "Brooks", "Chen", "Dubois", "Evans", "Ferreira", "Gupta", "Hughes"),
    *("Iqbal", "Jensen", "Murphy", "Nowak", "Osei", "Patel", "Featherstone-Wright"),
]


def seed_run_club(accounts: Accounts) -> Group:
    logins = [accounts.admin, accounts.premium]
    names = [" ".join(parts) for parts in product(FIRST_NAMES, LAST_NAMES)]
    runners = [add_user(name) for name in Random(0).sample(names, MEMBER_COUNT - len(logins))]
    group = add_group(
        "Canal Run Club",
        [*logins, *runners],
        age=timedelta(weeks=6),
        description="Five pace groups along the towpath, then coffee.",
        invite_code="RUN5KCAN",
    )
    past, (upcoming, *_) = add_series(
        group,
        title="Saturday long run",
        **VENUE,
        anchor_date=find_next_date(SA, START_LOCAL) - timedelta(weeks=3),
        start_local=START_LOCAL,
        duration_min=120,
        frequency=Frequency.WEEKLY,
        rsvp_lead_days=8,
        reminder_lead_hours=14,
        threshold=20,
        capacity=CAPACITY,
    )
    for week_index, occurrence in enumerate(past):
        attendees = [*logins, *Random(week_index).sample(runners, 80 + 12 * week_index)]
        add_rsvps(occurrence, attendees[:-UNLISTED_COUNT], Answer.IN)
        add_attendance(occurrence, dict.fromkeys(attendees, True))
    past[0].is_not_held = True

    # The Premium login answers last, and so is on the waitlist.
    in_count = CAPACITY + WAITLIST_COUNT - len(logins)
    add_rsvps(upcoming, [accounts.admin, *runners[:in_count], accounts.premium], Answer.IN)
    add_rsvps(upcoming, runners[-40:], Answer.OUT)

    add_live_occurrence(group, [*runners[:16], *logins])
    return group


def add_live_occurrence(group: Group, attendees: list[User]) -> None:
    now = get_now()
    occurrence = add_occurrence(
        group_id=group.id,
        title="Social 5K",
        **VENUE,
        starts_at=now.replace(minute=now.minute // 15 * 15, second=0, microsecond=0),
        duration_min=120,
        rsvp_lead_days=7,
        reminder_lead_hours=0,
        threshold=6,
    )
    db.session.flush()
    add_rsvps(occurrence, attendees, Answer.IN)
    db.session.add_all(
        [
            LocationShare(
                occurrence_id=occurrence.id,
                user_id=user.id,
                session_id=create_session(user).id,
                lat=occurrence.lat + lat_offset,
                lng=occurrence.lng + lng_offset,
                updated_at=now,
            )
            for user, (lat_offset, lng_offset) in zip(attendees, SHARE_OFFSETS, strict=False)
        ]
    )
