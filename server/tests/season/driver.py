"""Drives a group through the API, the email links and the periodic tasks.

A member is identified by the initial of their name, and several members by a string of initials.
"""

from collections import defaultdict
from datetime import UTC, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import select, text

from regulars.domain.enums import Role
from regulars.models import Occurrence, db
from regulars.tasks import cleanup, schedules
from tests.season.emails import parse_email
from tests.support.attendance import put_attendance
from tests.support.breaks import BreakClient
from tests.support.database import APPLICATION_TABLES
from tests.support.series import SeriesClient
from tests.support.smtp_server import find_path, parse_message
from tests.support.standing_answers import (
    post_away_period,
    post_member_period,
    put_standing_answer,
)

MEMBER_NAMES = (
    "Ben Cara Dev Eli Fay Gus Hana Ivo Jo Kit Leo Mia Ned Oli Pia Quinn Rosa Sam Tess Uma Vic "
    "Wes Xan"
)
# A week of the season ends on the day of its occurrence.
WEEKDAYS = ["Wed", "Thu", "Fri", "Sat", "Sun", "Mon", "Tue"]
PERIODIC_TASKS = [
    schedules.generate_due_occurrences,
    schedules.process_due_occurrences,
    schedules.apply_skipped_standing_answers,
    schedules.advance_blocked_waitlists,
    cleanup.delete_expired_data,
]
SELECT_TABLE_DIGESTS = text(
    " UNION ALL ".join(
        f"SELECT '{table.name}', sum(hashtext(item::text)) FROM \"{table.name}\" item"
        for table in APPLICATION_TABLES
    )
)


class Roster(NamedTuple):
    """The members who are in none of the fields have no reply."""

    status: str = "confirmed"
    automatic_in: str = ""
    answered_in: str = ""
    waitlist: str = ""
    away: str = ""
    answered_out: str = ""


class SeasonDriver:
    """Ada is the admin, Yan has no account, and Zoe has not verified her address."""

    def __init__(self, builder, group, create_client, create_browser, smtp_server, run_task):
        self.app, self.clock, self.group = builder.app, builder.clock, group
        self.create_browser, self.smtp_server, self.run_task = create_browser, smtp_server, run_task
        placeholder_fields = {"email": None, "placeholder_group_id": group.id}
        users = [
            builder.create_member(group, Role.ADMIN, display_name="Ada"),
            *(builder.create_member(group, display_name=name) for name in MEMBER_NAMES.split()),
            builder.create_member(
                group, display_name="Yan", is_email_verified=False, **placeholder_fields
            ),
            builder.create_member(group, display_name="Zoe", is_email_verified=False),
        ]
        self.users = {user.display_name[0]: user for user in users}
        self.clients = {
            initial: create_client(user) for initial, user in self.users.items() if user.email
        }
        self.admin_client = self.clients["A"]
        self.series = None
        self.week_date = None
        self.read_email_count = 0

    def create_series(self, **fields):
        self.series = SeriesClient(self.admin_client, None, self.group, **fields)

    def set_clock(self, weekday_and_time, minutes_before=0):
        """`weekday_and_time`, such as "Mon 19:00", is local time in the week of `week_date`."""
        weekday, local_time = weekday_and_time.split()
        day = self.week_date - timedelta(days=len(WEEKDAYS) - 1 - WEEKDAYS.index(weekday))
        zone = ZoneInfo(self.group.time_zone)
        instant = datetime.combine(day, time.fromisoformat(local_time), zone).astimezone(UTC)
        self.clock.now = instant - timedelta(minutes=minutes_before)

    def run_periodic_tasks(self):
        for task in PERIODIC_TASKS:
            self.run_task(task)

    def compute_table_digests(self):
        with self.app.app_context():
            return dict(db.session.execute(SELECT_TABLE_DIGESTS).all())

    def read_new_emails(self):
        """Map each email since the previous call to its recipients."""
        initial_by_address = {user.email: initial for initial, user in self.users.items()}
        initials_by_email = defaultdict(list)
        for envelope in self.smtp_server.envelopes[self.read_email_count :]:
            initials_by_email[parse_email(parse_message(envelope))] += [
                initial_by_address[address] for address in envelope.rcpt_tos
            ]
            self.read_email_count += 1
        return {email: "".join(sorted(initials)) for email, initials in initials_by_email.items()}

    def load_occurrence(self):
        with self.app.app_context():
            statement = select(Occurrence).filter_by(recurrence_date=self.week_date)
            return db.session.scalars(statement).one()

    def get_occurrence_path(self):
        return f"/occurrences/{self.load_occurrence().id}"

    def get_detail(self):
        return self.admin_client.get(self.get_occurrence_path()).json

    def get_roster(self):
        detail, initials_by_field = self.get_detail(), defaultdict(str)
        entries = [entry for entry in detail["roster"] if entry["answer"]]
        entries.sort(key=lambda entry: (entry["waitlistPosition"] or 0, entry["displayName"]))
        for entry in entries:
            initials_by_field[get_roster_field(entry)] += entry["displayName"][0]
        roster = Roster(detail["status"], **initials_by_field)
        assert detail["rosterCount"] == len(roster.automatic_in + roster.answered_in)
        return roster

    def put_standing_answers(self, initials, answer):
        for initial in initials:
            check_success(put_standing_answer(self.clients[initial], self.series, answer))

    def put_answers(self, initials, answer):
        path = f"{self.get_occurrence_path()}/rsvp"
        for initial in initials:
            check_success(self.clients[initial].put(path, json={"answer": answer}))

    def put_answer_as_admin(self, initial, answer):
        path = f"{self.get_occurrence_path()}/rsvps/{self.users[initial].id}"
        check_success(self.admin_client.put(path, json={"answer": answer}))

    def press_email_button(self, initial, answer):
        """Answer with the button of the member's latest email."""
        message = self.smtp_server.list_messages(self.users[initial])[-1]
        path = find_path(message, rf"/rsvp/\S+/{answer}")
        check_success(self.create_browser().post(path))

    def add_away_periods(self, initials, start_day, end_day, *, accepts_offer=False):
        for initial in initials:
            client = self.clients[initial]
            period = check_success(post_away_period(client, start_day, end_day))
            if accepts_offer:
                check_success(client.post(f"/me/away-periods/{period['id']}/out-answers"))

    def add_away_period_as_admin(self, initial, day):
        check_success(
            post_member_period(self.admin_client, self.group, self.users[initial].id, day)
        )

    def put_away_for_occurrence(self, initial):
        check_success(self.clients[initial].put(f"{self.get_occurrence_path()}/away"))

    def create_break(self, start_day, end_day, reason):
        BreakClient(self.admin_client, self.group).create_break(start_day, end_day, reason=reason)

    def post_admin_action(self, action):
        check_success(self.admin_client.post(f"{self.get_occurrence_path()}/{action}"))

    def save_attendance(self, no_shows):
        roster = self.get_roster()
        attended_by_user = {
            self.users[initial]: initial not in no_shows
            for initial in roster.automatic_in + roster.answered_in
        }
        check_success(put_attendance(self.admin_client, self.load_occurrence(), attended_by_user))


def get_roster_field(entry):
    if entry["waitlistPosition"]:
        return "waitlist"
    if entry["isAutomatic"]:
        return "automatic_in" if entry["answer"] == "in" else "away"
    return f"answered_{entry['answer']}"


def check_success(response):
    assert response.status_code < 300, response.text
    return response.json
