"""Seeded random answers, capacity edits and removals, checked after every step."""

from hypothesis import settings, strategies
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from regulars.domain.enums import Role
from tests.support.builders import build_occurrence_body
from tests.support.clients import get_error_code, put_rsvp

MEMBER_COUNT = 7


class WaitlistMachine(RuleBasedStateMachine):
    def __init__(self, builder, create_client):
        super().__init__()
        self.group = builder.create_group()
        self.occurrence = builder.create_occurrence(self.group, capacity=4)
        self.admin_client = create_client(builder.create_member(self.group, Role.ADMIN))
        members = [builder.create_member(self.group) for _ in range(MEMBER_COUNT)]
        self.clients = {str(member.id): create_client(member) for member in members}
        self.expected_answers = {}
        self.detail = self.previous_detail = self.load_detail()

    def load_detail(self):
        return self.admin_client.get(f"/occurrences/{self.occurrence.id}").json

    def reload_detail(self):
        self.previous_detail, self.detail = self.detail, self.load_detail()

    def select_user_id(self, index):
        return list(self.clients)[index % len(self.clients)]

    @rule(
        index=strategies.integers(0, MEMBER_COUNT),
        answer=strategies.sampled_from(["in", "in", "out"]),
        guests=strategies.integers(0, 3),
    )
    def record_answer(self, index, answer, guests):
        user_id = self.select_user_id(index)
        response = put_rsvp(self.clients[user_id], self.occurrence, answer=answer, guests=guests)
        if response.status_code == 200:
            self.expected_answers[user_id] = (answer, guests if answer == "in" else 0)
        else:
            assert get_error_code(response) == "capacity_reached"
        self.reload_detail()

    @rule(capacity=strategies.integers(1, 8))
    def edit_capacity(self, capacity):
        body = build_occurrence_body(capacity=capacity)
        response = self.admin_client.put(f"/occurrences/{self.occurrence.id}", json=body)
        assert response.status_code == 200
        self.reload_detail()

    @precondition(lambda self: len(self.clients) > 4 and self.expected_answers)
    @rule(index=strategies.integers(0, MEMBER_COUNT))
    def remove_member(self, index):
        user_id = self.select_user_id(index)
        response = self.admin_client.delete(f"/groups/{self.group.id}/members/{user_id}")
        assert response.status_code < 300
        del self.clients[user_id]
        self.expected_answers.pop(user_id, None)
        self.reload_detail()

    @invariant()
    def check_roster_never_grows_past_capacity(self):
        allowed_count = max(self.detail["capacity"], self.previous_detail["rosterCount"])
        assert self.detail["rosterCount"] <= allowed_count

    @invariant()
    def check_no_waitlist_entry_fits(self):
        party_sizes = [1 + entry["guests"] for entry in select_waitlist_entries(self.detail)]
        assert all(size > self.detail["remainingCapacity"] for size in party_sizes)

    @invariant()
    def check_no_answer_is_lost(self):
        stored_answers = {
            entry["userId"]: (entry["answer"], entry["guests"])
            for entry in self.detail["roster"]
            if entry["answer"]
        }
        assert stored_answers == self.expected_answers

    @invariant()
    def check_no_roster_entry_is_waitlisted(self):
        earlier_ids = {entry["userId"] for entry in select_roster_entries(self.previous_detail)}
        assert earlier_ids.isdisjoint(
            entry["userId"] for entry in select_waitlist_entries(self.detail)
        )

    @invariant()
    def check_totals_match_the_lists(self):
        positions = sorted(
            entry["waitlistPosition"] for entry in select_waitlist_entries(self.detail)
        )
        assert positions == list(range(1, self.detail["waitlistCount"] + 1))
        assert self.detail["rosterCount"] == sum(
            1 + entry["guests"] for entry in select_roster_entries(self.detail)
        )


def select_waitlist_entries(detail):
    return [entry for entry in detail["roster"] if entry["waitlistPosition"]]


def select_roster_entries(detail):
    return [
        entry
        for entry in detail["roster"]
        if entry["answer"] == "in" and not entry["waitlistPosition"]
    ]


def test_waitlist_invariants_hold(builder, create_client):
    run_state_machine_as_test(
        lambda: WaitlistMachine(builder, create_client),
        settings=settings(max_examples=25, stateful_step_count=40),
    )
