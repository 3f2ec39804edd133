"""A weekly game with a threshold, a capacity and ten weeks of attendance."""

from datetime import time, timedelta
from random import Random

from dateutil.rrule import TU

from dev.seed.accounts import Accounts
from dev.seed.builders import (
    add_attendance,
    add_group,
    add_rsvp,
    add_rsvps,
    add_series,
    add_user,
    find_next_date,
    get_membership,
)
from dev.seed.pitch_picture import draw_pitch_picture
from dev.seed.teams import add_teams
from regulars.context import get_now
from regulars.domain.enums import Answer, Frequency, Role, Status
from regulars.models import Group, Occurrence, User
from regulars.services.media.group_pictures import set_group_photo, store_group_photo
from regulars.services.media.images import process_group_photo

START_LOCAL = time(19, 0)
ATTENDEE_COUNTS = [8, 10, 9, 11, 7, 10, 9, 10, 9, 11]

# One character a week, oldest first: attended (A), no-show (N) or Out (-).
HISTORY_BY_NAME = {
    "Sam Okafor": "AAAAAAAAAA",
    "Ana Ruiz": "AAAAAAAAAA",
    "Priya Nair": "AAAA-AAAAA",
    "Leo Kim": "AA-AANAAAA",
    "Mia Lund": "-AA-A-AA-A",
    "Omar Said": "A-NA-AN-AN",
}

OCCASIONAL_PLAYER_NAMES = [
    "Ben Adeyemi",
    "Chloé Martin",
    "Dan Whitfield",
    "Elif Demir",
    "Finn Gallagher",
    "Grace Mensah",
    "Hugo Almeida",
    "Isla Campbell",
    "Jonas Weber",
    "Kemi Balogun",
    "Luca Moretti",
    "Nadia Haddad",
    "Owen Price",
    "Rosa Jiménez",
    "Theo Novak",
    "Yuki Tanaka",
    "Zoë Fletcher",
]


def seed_football(accounts: Accounts) -> Group:
    ana, omar, tom = (add_user(name) for name in ("Ana Ruiz", "Omar Said", "Tom Berger"))
    core_players = [accounts.admin, ana, accounts.premium, accounts.free, accounts.lapsed, omar]
    others = [add_user(name) for name in OCCASIONAL_PLAYER_NAMES]
    group = add_group(
        "Tuesday Football",
        [*core_players, tom, *others],
        age=timedelta(weeks=14),
        description="Friendly five-a-side, all levels. Bring a dark and a light shirt.",
        default_threshold=10,
        invite_code="K7MQ4TXD",
    )
    set_group_photo(group, store_group_photo(process_group_photo(draw_pitch_picture())).id)
    get_membership(group, ana).role = Role.ADMIN
    get_membership(group, omar).flaky = True
    get_membership(group, tom).joined_at = get_now() - timedelta(hours=3)

    past, (this_week, next_week, cancelled, *_) = add_football_series(group)
    for week_index, occurrence in enumerate(past):
        add_past_game(occurrence, week_index, core_players, others)

    add_rsvp(this_week, ana, Answer.IN, note="Bringing the bibs")
    add_rsvps(this_week, [tom, accounts.premium], Answer.IN)
    add_rsvp(this_week, accounts.free, Answer.IN, guests=1, note="With my brother")
    add_rsvps(this_week, others[:3], Answer.IN)
    add_rsvp(this_week, accounts.lapsed, Answer.OUT, note="Working late")
    add_rsvps(this_week, [omar, *others[3:6]], Answer.OUT)
    add_teams(this_week)
    add_rsvps(next_week, [ana, *others[:2]], Answer.IN)
    cancelled.status = Status.CANCELLED
    cancelled.cancel_reason = "The pitch is being resurfaced"
    return group


def add_football_series(group: Group) -> tuple[list[Occurrence], list[Occurrence]]:
    return add_series(
        group,
        title="Five-a-side",
        venue_name="Riverside Park, pitch 2",
        venue_address="Albert Bridge Road, London SW11 4NJ",
        arrival_notes="Use the gate by the boating lake. Parking is free after 17:00.",
        lat=51.4791,
        lng=-0.1566,
        anchor_date=find_next_date(TU, START_LOCAL) - timedelta(weeks=len(ATTENDEE_COUNTS)),
        start_local=START_LOCAL,
        duration_min=90,
        frequency=Frequency.WEEKLY,
        rsvp_lead_days=14,
        reminder_lead_hours=24,
        threshold=10,
        capacity=14,
    )


def add_past_game(
    occurrence: Occurrence, week_index: int, core_players: list[User], others: list[User]
) -> None:
    marks = {user: HISTORY_BY_NAME[user.display_name][week_index] for user in core_players}
    shortfall = ATTENDEE_COUNTS[week_index] - list(marks.values()).count("A")
    marks |= dict.fromkeys(Random(week_index).sample(others, shortfall), "A")

    attended_by_user = {user: mark == "A" for user, mark in marks.items() if mark != "-"}
    *players, last_player = attended_by_user
    add_rsvps(occurrence, players, Answer.IN)
    # Guests cover the shortfall in a week whose members alone are below the threshold.
    guests = max(0, occurrence.threshold - len(attended_by_user))
    add_rsvp(occurrence, last_player, Answer.IN, guests=guests)
    add_rsvps(occurrence, [user for user, mark in marks.items() if mark == "-"], Answer.OUT)
    add_attendance(occurrence, attended_by_user)
