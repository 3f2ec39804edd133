"""Twelve weeks of a group that needs 10 of its 26 members, and has room for 14.

It meets on Tuesdays at 19:00 in London. RSVP opens six days before, the reminder is on Monday at
19:00, and the decision on Tuesday at 16:00. At first A to L are on Always in, V to X on Only if
needed, and the others on Ask me. Y and Z receive no email.
"""

from collections.abc import Callable, Mapping
from datetime import date
from operator import methodcaller
from typing import NamedTuple

from tests.season import emails
from tests.season.driver import Roster


class Step(NamedTuple):
    """At `time`, `action` calls the driver, and then exactly `expected_emails` are sent."""

    time: str
    expected_emails: Mapping[emails.Email, str] = {}
    action: Callable[[object], None] | None = None


class Week(NamedTuple):
    date: date
    # The roster one minute before the start.
    expected_roster: Roster
    steps: list[Step]
    steps_after_start: tuple[Step, ...] = ()


def build_action(time, method_name, *arguments, **options):
    """Return a step that calls a method of the driver, and after which no email is due."""
    return Step(time, action=methodcaller(method_name, *arguments, **options))


def build_opening(invited, other_emails=None, time="Wed 19:00"):
    return Step(time, {emails.INVITATION: invited} | (other_emails or {}))


def build_reminder(automatic_in, no_reply, other_emails=None):
    reminders = {emails.AUTOMATIC_IN_REMINDER: automatic_in, emails.NO_REPLY_REMINDER: no_reply}
    return Step("Mon 19:00", reminders | (other_emails or {}))


WEEK_WITHOUT_OWN_ANSWERS = Week(
    date(2027, 2, 2),
    Roster(automatic_in="ABCDEFGHIJKL"),
    [build_opening("MNOPQRSTU"), build_reminder("ABCDEFGHIJKL", "MNOPQRSTU")],
)
WEEK_WITH_OWN_ANSWERS = Week(
    date(2027, 2, 9),
    Roster(automatic_in="ABCEFGHIJKL", answered_in="MYZ", answered_out="DN"),
    [
        build_opening("MNOPQRSTU"),
        build_action("Wed 20:00", "press_email_button", "M", "in"),
        build_action("Wed 21:00", "put_answers", "DN", "out"),
        build_action("Thu 09:00", "put_answers", "Z", "in"),
        build_action("Thu 10:00", "put_answer_as_admin", "Y", "in"),
        # The dates of the break have not been generated yet.
        build_action("Fri 09:00", "create_break", "04-05", "04-18", "Easter"),
        Step("Fri 09:02", {emails.BREAK: "BCDEFGHIJKLMNOPQRSTUVWX"}),
        build_reminder("ABCEFGHIJKL", "OPQRSTU", {emails.IN_REMINDER: "M"}),
    ],
    (build_action("Tue 21:00", "save_attendance", no_shows="L"),),
)
WEEK_WITH_AWAY_PERIODS = Week(
    date(2027, 2, 16),
    Roster(automatic_in="ADEFGHIJKL", away="BCMV"),
    [
        build_action("Wed 09:00", "add_away_periods", "B", "02-13", "02-23"),
        build_action("Wed 10:00", "add_away_periods", "MV", "02-16", "02-22"),
        build_action("Wed 11:00", "put_away_for_occurrence", "C"),
        build_opening("NOPQRSTU"),
        build_reminder("ADEFGHIJKL", "NOPQRSTU"),
    ],
    (
        Step(
            "Tue 21:00",
            {emails.ALWAYS_IN_RESET: "L"},
            methodcaller("save_attendance", no_shows="L"),
        ),
    ),
)
WEEK_WITH_LATE_AWAY_PERIOD = Week(
    date(2027, 2, 23),
    Roster(automatic_in="ACDFGHIJK", answered_in="L", away="B", answered_out="E"),
    [
        build_opening("LMNOPQRSTU"),
        build_action("Thu 09:00", "put_answers", "L", "in"),
        build_action("Fri 09:00", "add_away_periods", "E", "02-22", "02-26", accepts_offer=True),
        build_reminder("ACDFGHIJK", "MNOPQRSTU", {emails.IN_REMINDER: "L"}),
    ],
)
FULL_WEEK = Week(
    date(2027, 3, 2),
    Roster(automatic_in="ABCDEGHIJKNOPQ", waitlist="R", answered_out="F"),
    [
        build_action("Wed 09:00", "put_standing_answers", "NOPQR", "in"),
        build_opening(
            "LMSTU", {emails.build_waitlist_email(1): "Q", emails.build_waitlist_email(2): "R"}
        ),
        Step("Sat 09:00", {emails.PROMOTION: "Q"}, methodcaller("put_answers", "F", "out")),
        build_reminder("ABCDEGHIJKNOPQ", "LMSTU", {emails.build_waitlist_reminder(1): "R"}),
    ],
)
WEEK_AFTER_WAITLIST = Week(
    date(2027, 3, 9),
    Roster(automatic_in="ABCDEFGHIJKNOR", waitlist="PQ"),
    [
        build_opening(
            "LMSTU", {emails.build_waitlist_email(1): "P", emails.build_waitlist_email(2): "Q"}
        ),
        build_reminder(
            "ABCDEFGHIJKNOR",
            "LMSTU",
            {emails.build_waitlist_reminder(1): "P", emails.build_waitlist_reminder(2): "Q"},
        ),
    ],
)
WEEK_CONFIRMED_BY_SUBSTITUTE = Week(
    date(2027, 3, 16),
    Roster(automatic_in="ABCDEFIJK", answered_in="V", away="G", answered_out="H"),
    [
        build_action("Wed 09:00", "put_standing_answers", "NOPQR", "ask"),
        Step(
            "Wed 10:00",
            {emails.AWAY_BY_ADMIN: "G"},
            methodcaller("add_away_period_as_admin", "G", "03-16"),
        ),
        build_opening("LMNOPQRSTU"),
        build_reminder("ABCDEFHIJK", "LMNOPQRSTU"),
        build_action("Tue 09:00", "press_email_button", "H", "out"),
        Step(
            "Tue 09:02",
            {
                emails.DROPOUT_ALERT: "A",
                emails.build_substitute_request(1): "VWX",
                emails.LOST_CONFIRMATION: "BCDEFIJK",
                emails.LOST_CONFIRMATION.add_buttons(): "LMNOPQRSTU",
            },
        ),
        build_action("Tue 11:00", "press_email_button", "V", "in"),
        Step(
            "Tue 11:02",
            {emails.CONFIRMATION: "ABCDEFHIJKVWX", emails.CONFIRMATION.add_buttons(): "LMNOPQRSTU"},
        ),
        Step("Tue 16:00"),
    ],
)
WEEK_CANCELLED_AND_RESTORED = Week(
    date(2027, 3, 23),
    Roster("open", automatic_in="ABCDEFGH", answered_in="W", away="IJKX"),
    [
        build_action("Wed 09:00", "add_away_periods", "IJKX", "03-20", "03-29"),
        build_opening("LMNOPQRSTU"),
        Step(
            "Mon 19:00",
            {
                emails.SHORTFALL_WARNING: "A",
                emails.AUTOMATIC_IN_REMINDER: "BCDEFGH",
                emails.SHORTFALL_REMINDER: "LMNOPQRSTU",
                emails.build_substitute_request(2): "VW",
            },
        ),
        build_action("Mon 20:00", "press_email_button", "W", "in"),
        Step(
            "Tue 09:00",
            {emails.build_substitute_request(1): "LMNOPQRSTUV"},
            methodcaller("post_admin_action", "substitute-requests"),
        ),
        Step(
            "Tue 16:00",
            {emails.ADMIN_CANCELLATION: "A", emails.CANCELLATION: "BCDEFGHIJKLMNOPQRSTUVWX"},
        ),
        build_action("Tue 16:30", "post_admin_action", "restore"),
        Step(
            "Tue 16:32",
            {
                emails.build_restoration_email(
                    "We answered In for you automatically.", emails.OUT_ONLY
                ): "BCDEFGH",
                emails.build_restoration_email(emails.AWAY_ANSWER): "IJKX",
                emails.build_restoration_email("You’re still in.", emails.OUT_ONLY): "W",
                emails.build_restoration_email("Can you make it?").add_buttons(): "LMNOPQRSTUV",
            },
        ),
    ],
)
# The clocks go forward on Sunday. Six days before the start is therefore 18:00 on Wednesday.
CLOCK_CHANGE_WEEK = Week(
    date(2027, 3, 30),
    Roster(automatic_in="ABCDEFGHIJK"),
    [build_opening("LMNOPQRSTU", time="Wed 18:00"), build_reminder("ABCDEFGHIJK", "LMNOPQRSTU")],
)
BREAK_WEEKS = [
    Week(day, Roster("cancelled"), [Step("Wed 19:00"), Step("Mon 19:00"), Step("Tue 16:00")])
    for day in (date(2027, 4, 6), date(2027, 4, 13))
]
# It opens during the break.
WEEK_AFTER_BREAK = Week(
    date(2027, 4, 20),
    Roster(automatic_in="ABCDEFGHIJK"),
    [build_opening("LMNOPQRSTU"), build_reminder("ABCDEFGHIJK", "LMNOPQRSTU")],
)

WEEKS = [
    WEEK_WITHOUT_OWN_ANSWERS,
    WEEK_WITH_OWN_ANSWERS,
    WEEK_WITH_AWAY_PERIODS,
    WEEK_WITH_LATE_AWAY_PERIOD,
    FULL_WEEK,
    WEEK_AFTER_WAITLIST,
    WEEK_CONFIRMED_BY_SUBSTITUTE,
    WEEK_CANCELLED_AND_RESTORED,
    CLOCK_CHANGE_WEEK,
    *BREAK_WEEKS,
    WEEK_AFTER_BREAK,
]
