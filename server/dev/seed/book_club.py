"""A small monthly group without a threshold, whose last meeting has no attendance yet."""

from datetime import time, timedelta

from dateutil.relativedelta import relativedelta

from dev.seed.accounts import Accounts
from dev.seed.builders import (
    add_attendance,
    add_group,
    add_invitation,
    add_placeholder_member,
    add_rsvp,
    add_rsvps,
    add_series,
    add_user,
    get_local_now,
)
from regulars.domain.enums import Answer, Frequency
from regulars.models import Group

READER_NAMES = ["Harriet Boyle", "Idris Cole", "Marta Kowalska", "Noor Rahman", "Ruth Levy"]


def seed_book_club(accounts: Accounts) -> Group:
    readers = [add_user(name) for name in READER_NAMES]
    members = [accounts.admin, accounts.premium, *readers]
    # Younger than the football group, which therefore stays the lapsed member's writable one.
    group = add_group(
        "Chapter One Book Club",
        [*members, accounts.lapsed],
        age=timedelta(weeks=13),
        description="One novel a month. Finishing it is optional.",
        invite_code="BK8R3ADS",
    )
    placeholder = add_placeholder_member(group, "Walter Finch")
    add_invitation(group, accounts.admin, "Elena Voss", "elena.voss@example.com")
    add_invitation(group, accounts.admin, "", "j.adeyemi@example.com")
    (*earlier, latest), (upcoming, *_) = add_series(
        group,
        title="Book night",
        venue_name="The Lamb, upstairs room",
        lat=51.5231,
        lng=-0.1191,
        anchor_date=get_local_now().date() + timedelta(days=9) - relativedelta(months=3),
        start_local=time(19, 30),
        duration_min=120,
        frequency=Frequency.MONTHLY,
        rsvp_lead_days=14,
        reminder_lead_hours=48,
        threshold=0,
        guest_limit=1,
    )
    for occurrence in earlier:
        add_rsvps(occurrence, [*members, placeholder], Answer.IN)
        add_attendance(occurrence, dict.fromkeys([*members, placeholder], True))
    add_rsvps(latest, members[:-1], Answer.IN)

    upcoming.note = "This month: Middlemarch, books one to four."
    upcoming.overridden_fields = ["note"]
    add_rsvps(upcoming, members[:4], Answer.IN)
    add_rsvp(upcoming, members[4], Answer.IN, guests=1, note="My sister is visiting")
    add_rsvp(upcoming, members[5], Answer.OUT)
    return group
