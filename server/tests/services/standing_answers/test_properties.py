"""Seeded random settings, answers, breaks, edits and clock changes, checked after every step."""

from datetime import timedelta

from hypothesis import settings, strategies
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule, run_state_machine_as_test
from sqlalchemy import delete, select

from regulars.domain.enums import Answer, Role, RsvpSource
from regulars.domain.status import is_accepting_rsvps
from regulars.models import AwayPeriod, Group, Occurrence, Rsvp, db
from regulars.tasks import schedules
from tests.support.breaks import BreakClient
from tests.support.fake_clock import START_TIME
from tests.support.series import SeriesClient
from tests.support.standing_answers import post_away_period, put_standing_answer

MEMBER_COUNT = 5
CAPACITY = 3
MEMBER_INDEXES = strategies.integers(0, MEMBER_COUNT - 1)
# An index into the upcoming occurrences, of which the first two are usually open.
DATE_INDEXES = strategies.integers(0, 2)
DAY_OFFSETS = strategies.integers(1, 16)


class SeasonMachine(RuleBasedStateMachine):
    """The group's time zone is UTC. Each request may be refused, but none may fail."""

    def __init__(self, builder, create_client, run_task):
        super().__init__()
        self.app, self.clock, self.run_task = builder.app, builder.clock, run_task
        self.clock.now = START_TIME
        self.group = builder.create_group(time_zone="UTC")
        self.admin_client = create_client(builder.create_member(self.group, Role.ADMIN))
        self.members = [builder.create_member(self.group) for _ in range(MEMBER_COUNT)]
        self.clients = [create_client(member) for member in self.members]
        fields = {"threshold": 2, "capacity": CAPACITY, "decisionLeadHours": 3}
        self.series = SeriesClient(self.admin_client, None, self.group, **fields)
        self.breaks = BreakClient(self.admin_client, self.group)
        self.always_in_ids, self.own_answers = set(), {}
        for index in range(CAPACITY + 1):
            self.set_standing_answer(index, "in")

    def teardown(self):
        """The next example's queries and periodic tasks must not see this one's rows."""
        with self.app.app_context():
            db.session.execute(delete(AwayPeriod))
            db.session.execute(delete(Group))
            db.session.commit()

    def load_upcoming(self):
        """Return each upcoming occurrence with its RSVPs by user id."""
        with self.app.app_context():
            statement = select(Occurrence).where(Occurrence.starts_at > self.clock.now)
            occurrences = db.session.scalars(statement.order_by(Occurrence.starts_at)).all()
            rsvps = db.session.scalars(select(Rsvp)).all()
        return [
            (item, {rsvp.user_id: rsvp for rsvp in rsvps if rsvp.occurrence_id == item.id})
            for item in occurrences
        ]

    def load_away_user_ids(self, day):
        is_covering = (AwayPeriod.start_date <= day) & (AwayPeriod.end_date >= day)
        with self.app.app_context():
            return set(db.session.scalars(select(AwayPeriod.user_id).where(is_covering)))

    def select_occurrence(self, date_index):
        return self.load_upcoming()[date_index][0]

    def format_day(self, day_offset):
        return f"{self.clock.now + timedelta(days=day_offset):%m-%d}"

    @rule(index=MEMBER_INDEXES, answer=strategies.sampled_from(["ask", "in", "if_needed"]))
    def set_standing_answer(self, index, answer):
        assert put_standing_answer(self.clients[index], self.series, answer).status_code == 200
        update = self.always_in_ids.add if answer == "in" else self.always_in_ids.discard
        update(self.members[index].id)

    @rule(index=MEMBER_INDEXES, date_index=DATE_INDEXES, answer=strategies.sampled_from(Answer))
    def record_answer(self, index, date_index, answer):
        occurrence_id = self.select_occurrence(date_index).id
        path = f"/occurrences/{occurrence_id}/rsvp"
        if is_accepted(self.clients[index].put(path, json={"answer": answer})):
            self.own_answers[occurrence_id, self.members[index].id] = answer

    @rule(index=MEMBER_INDEXES, offset=DAY_OFFSETS, length=strategies.integers(0, 8))
    def add_away_period(self, index, offset, length):
        days = self.format_day(offset), self.format_day(offset + length)
        assert is_accepted(post_away_period(self.clients[index], *days))

    @rule(index=MEMBER_INDEXES)
    def remove_away_period(self, index):
        for period in self.clients[index].get("/me/away-periods").json["items"][:1]:
            assert is_accepted(self.clients[index].delete(f"/me/away-periods/{period['id']}"))

    @rule(offset=DAY_OFFSETS, length=strategies.integers(0, 8))
    def toggle_break(self, offset, length):
        if breaks := self.breaks.list_breaks():
            self.breaks.undo_break(breaks[0])
        else:
            self.breaks.create_break(self.format_day(offset), self.format_day(offset + length))

    @rule(date_index=DATE_INDEXES, action=strategies.sampled_from(["cancel", "restore"]))
    def post_action(self, date_index, action):
        path = f"/occurrences/{self.select_occurrence(date_index).id}/{action}"
        assert is_accepted(self.admin_client.post(path))

    @rule(offset=DAY_OFFSETS, lead_days=strategies.sampled_from([3, 14]))
    def move_series(self, offset, lead_days):
        self.series.save_edit(
            anchorDate=f"2027-{self.format_day(offset)}",
            rsvpLeadDays=lead_days,
            updatedOccurrenceIds=[str(item.id) for item, _ in self.load_upcoming()],
        )

    @rule(index=MEMBER_INDEXES)
    def leave_and_rejoin(self, index):
        client, user_id = self.clients[index], self.members[index].id
        assert is_accepted(client.post(f"/groups/{self.group.id}/leave"))
        assert is_accepted(client.post("/groups/join", json={"inviteCode": self.group.invite_code}))
        self.always_in_ids.discard(user_id)
        self.own_answers = {
            key: item for key, item in self.own_answers.items() if user_id not in key
        }

    @rule(hours=strategies.sampled_from([5, 24, 72]))
    def advance_clock(self, hours):
        self.clock.advance(hours=hours)

    @invariant()
    def check_rosters(self):
        self.run_task(schedules.generate_due_occurrences)
        self.run_task(schedules.process_due_occurrences)
        for occurrence, rsvps in self.load_upcoming():
            check_totals(occurrence, rsvps.values())
            self.check_own_answers(occurrence, rsvps)
            if is_accepting_rsvps(occurrence, self.clock.now):
                away_user_ids = self.load_away_user_ids(occurrence.starts_at.date())
                assert self.always_in_ids | away_user_ids <= rsvps.keys()
                assert select_user_ids(rsvps, RsvpSource.AWAY) <= away_user_ids
                assert occurrence.waitlist_count == 0 or occurrence.roster_count == CAPACITY

    def check_own_answers(self, occurrence, rsvps):
        assert {
            user_id: rsvps[user_id].answer for user_id in select_user_ids(rsvps, RsvpSource.MEMBER)
        } == {key[1]: answer for key, answer in self.own_answers.items() if key[0] == occurrence.id}


def is_accepted(response):
    assert response.status_code < 500
    return response.status_code < 300


def select_user_ids(rsvps, source):
    return {user_id for user_id, rsvp in rsvps.items() if rsvp.source is source}


def check_totals(occurrence, rsvps):
    positions = sorted(rsvp.waitlist_position for rsvp in rsvps if rsvp.waitlist_position)
    assert positions == list(range(1, occurrence.waitlist_count + 1))
    assert occurrence.roster_count == sum(rsvp.roster_size for rsvp in rsvps) <= CAPACITY


def test_automatic_answer_invariants_hold(builder, create_client, run_task):
    run_state_machine_as_test(
        lambda: SeasonMachine(builder, create_client, run_task),
        settings=settings(max_examples=10, stateful_step_count=30),
    )
