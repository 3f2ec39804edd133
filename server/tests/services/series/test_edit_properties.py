"""Seeded random edits, answers, generation and clock advances, checked after every step."""

from datetime import date, timedelta

from hypothesis import settings, strategies
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)

from regulars.domain.enums import Role
from regulars.models import Rsvp
from regulars.tasks.schedules import generate_due_occurrences
from tests.support.fake_clock import START_TIME
from tests.support.series import SeriesClient, format_start

frequencies = strategies.sampled_from(["weekly", "biweekly", "monthly"])
indexes = strategies.integers(0, 11)
changes = strategies.fixed_dictionaries(
    {},
    optional={
        "anchorDate": strategies.integers(-10, 30),
        "endDate": strategies.none() | strategies.integers(0, 50),
        "frequency": frequencies,
        "monthlyMode": strategies.sampled_from(["day_of_month", "nth_weekday"]),
        "startLocal": strategies.sampled_from(["00:30", "10:00", "19:00", "23:30"]),
        "threshold": strategies.integers(0, 3),
    },
)


def select_item(items, index):
    return items[index % len(items)] if items else None


def get_day(occurrence):
    return format_start(occurrence)[:5]


def list_reviewed_dates(plan):
    """Return the start and cancellation of each upcoming date that `plan` promises."""
    dates = [(start["startsAt"], False) for start in plan["newStarts"]]
    for item in plan["occurrences"]:
        start = (item["action"] == "update" and item["newStart"]) or item["start"]
        if item["action"] != "remove":
            dates.append((start["startsAt"], item["isCancelled"] or item["action"] == "cancel"))
    return sorted(dates)


class SeriesMachine(RuleBasedStateMachine):
    def __init__(self, builder, create_client, clock, run_task, load_rows):
        super().__init__()
        clock.now = START_TIME
        self.clock, self.run_task, self.load_rows = clock, run_task, load_rows
        self.group = builder.create_group()
        self.member = builder.create_member(self.group)
        self.member_client = create_client(self.member)
        self.admin_client = create_client(builder.create_member(self.group, Role.ADMIN))
        self.answered_ids = set()

    def list_upcoming(self):
        now = f"{self.clock.now:%FT%TZ}"
        return [item for item in self.series.list_occurrences() if item["startsAt"] > now]

    def select_unique_day(self, index, is_eligible):
        """`SeriesClient` addresses an occurrence by day, which a cancelled one may share."""
        days = self.series.list_dates()
        items = [item for item in self.list_upcoming() if days.count(get_day(item)) == 1]
        return select_item([get_day(item) for item in items if is_eligible(item)], index)

    def format_date(self, day_offset):
        return f"{self.clock.now + timedelta(days=day_offset):%F}"

    @initialize(frequency=frequencies)
    def create_series(self, frequency):
        self.series = SeriesClient(
            self.admin_client, self.member_client, self.group, frequency=frequency
        )

    @rule(index=indexes)
    def record_answer(self, index):
        if day := self.select_unique_day(index, lambda item: item["canRsvp"]):
            self.answered_ids.add(self.series.record_answer(day))

    @rule(index=indexes)
    def cancel_occurrence(self, index):
        if day := self.select_unique_day(index, lambda item: True):
            self.series.post_action(day, "cancel")

    @rule(index=indexes, day_offset=strategies.integers(2, 70))
    def move_occurrence(self, index, day_offset):
        day = self.select_unique_day(index, lambda item: item["status"] != "cancelled")
        local_date = self.format_date(day_offset)
        if day and local_date[5:] not in self.series.list_dates():
            self.series.edit_occurrence(day, localDate=local_date)

    @rule(fields=changes, from_index=strategies.none() | indexes, switched=strategies.sets(indexes))
    def edit_series(self, fields, from_index, switched):
        fields = dict(fields)
        if "anchorDate" in fields:
            fields["anchorDate"] = self.format_date(fields["anchorDate"])
        body = self.series.body | fields
        if isinstance(body["endDate"], int):
            first_date = max(body["anchorDate"], self.format_date(0))
            fields["endDate"] = f"{date.fromisoformat(first_date) + timedelta(body['endDate'])}"
        elif body["endDate"] is not None:
            fields["endDate"] = max(body["endDate"], body["anchorDate"])
        ids = [item["id"] for item in self.list_upcoming()]
        fields["fromOccurrenceId"] = None if from_index is None else select_item(ids, from_index)
        fields["updatedOccurrenceIds"] = [ids[index] for index in switched if index < len(ids)]

        plan = self.series.preview_edit(**fields)
        self.series.save_edit(**fields, planDigest=plan["planDigest"])

        saved = [(item["startsAt"], item["status"] == "cancelled") for item in self.list_upcoming()]
        assert sorted(saved) == list_reviewed_dates(plan)

    @rule(time_zone=strategies.sampled_from(["Europe/London", "Europe/Lisbon", "Europe/Berlin"]))
    def change_time_zone(self, time_zone):
        self.series.set_time_zone(time_zone)

    @rule(hours=strategies.sampled_from([7, 24, 24 * 3, 24 * 9]))
    def advance_clock_and_generate(self, hours):
        previous = self.series.list_occurrences()
        self.clock.advance(hours=hours)

        self.run_task(generate_due_occurrences)

        previous_ids = {item["id"] for item in previous}
        added = [item for item in self.series.list_occurrences() if item["id"] not in previous_ids]
        # Only the far end of the 56-day window may gain dates.
        assert all(item["startsAt"] > self.format_date(56 - 12) for item in added)

    @invariant()
    def check_no_answer_is_lost(self):
        rsvps = self.load_rows(Rsvp, Rsvp.user_id == self.member.id)
        assert {str(rsvp.occurrence_id) for rsvp in rsvps} == self.answered_ids

    @invariant()
    def check_no_date_is_doubled(self):
        items = self.series.list_occurrences()
        days = [get_day(item) for item in items if item["status"] != "cancelled"]
        assert len(days) == len(set(days))


def test_edit_invariants_hold(builder, create_client, clock, run_task, load_rows):
    run_state_machine_as_test(
        lambda: SeriesMachine(builder, create_client, clock, run_task, load_rows),
        settings=settings(max_examples=30, stateful_step_count=20),
    )
