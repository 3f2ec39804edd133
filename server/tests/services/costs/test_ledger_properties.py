"""Shares and payments always sum. Hypothesis runs with the seeded profile of conftest.py."""

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from regulars.domain.costs import split_cost
from regulars.domain.enums import CostMode, Role
from regulars.domain.limits import MAX_AMOUNT_MINOR, MAX_GUESTS
from tests.support.attendance import create_past_occurrence, put_attendance
from tests.support.costs import (
    decide_claim,
    get_balance_path,
    get_balances,
    list_owed_amounts,
    put_claim,
    record_payment,
)

MEMBER_COUNT = 4
OCCURRENCE_COUNT = 2
ACTIONS = [
    "save_attendance",
    "set_cost",
    "toggle_not_held",
    "record_payment",
    "confirm_claim",
    "correct_payment",
    "leave_group",
    "delete_account",
]
STEPS = st.tuples(
    st.sampled_from(ACTIONS), st.integers(0, MEMBER_COUNT - 1), st.integers(1, 100_000)
)
PARTY_SIZES = st.lists(st.integers(1, 1 + MAX_GUESTS), min_size=1, max_size=50)


@given(st.integers(1, MAX_AMOUNT_MINOR), PARTY_SIZES)
def test_shares_sum_to_the_total(cost_minor, party_sizes):
    assert sum(split_cost(cost_minor, CostMode.TOTAL, party_sizes)) == cost_minor


@given(st.integers(1, MAX_AMOUNT_MINOR), PARTY_SIZES)
def test_no_person_pays_over_one_unit_more_than_another(cost_minor, party_sizes):
    price = cost_minor // sum(party_sizes)

    shares = split_cost(cost_minor, CostMode.TOTAL, party_sizes)

    for share, size in zip(shares, party_sizes, strict=True):
        assert price * size <= share <= (price + 1) * size


class LedgerModel:
    """Applies each action through the API, and keeps the total that the ledger must have."""

    def __init__(self, builder, create_client):
        self.group = builder.create_group()
        self.admin_client = create_client(builder.create_member(self.group, Role.ADMIN))
        self.users = [builder.create_member(self.group) for _ in range(MEMBER_COUNT)]
        self.client_by_member = {user: create_client(user) for user in self.users}
        self.deleted_users, self.not_held, self.paid_by_payment = set(), set(), {}
        self.cost_by_occurrence, self.attendees_by_occurrence = {}, {}
        self.occurrences = [self.add_occurrence(builder) for _ in range(OCCURRENCE_COUNT)]

    def add_occurrence(self, builder):
        occurrence = create_past_occurrence(builder, self.group, cost_minor=6001)
        for guests, user in enumerate(self.users):
            builder.create_rsvp(occurrence, user, guests=guests)
        self.cost_by_occurrence[occurrence] = 6001
        self.attendees_by_occurrence[occurrence] = set(self.users)
        put_attendance(self.admin_client, occurrence, dict.fromkeys(self.users, True))
        return occurrence

    def apply_step(self, action, index, number):
        user, occurrence = self.users[index], self.occurrences[index % OCCURRENCE_COUNT]
        getattr(self, action)(user=user, occurrence=occurrence, number=number)

    def save_attendance(self, occurrence, number, **_):
        records = {
            user: bool(number >> index & 1)
            for index, user in enumerate(self.users)
            if user not in self.deleted_users
        }
        if put_attendance(self.admin_client, occurrence, records).status_code == 200:
            self.attendees_by_occurrence[occurrence] &= self.deleted_users
            self.attendees_by_occurrence[occurrence] |= {user for user in records if records[user]}

    def set_cost(self, occurrence, number, **_):
        self.admin_client.put(f"/occurrences/{occurrence.id}/cost", json={"costMinor": number})
        self.cost_by_occurrence[occurrence] = number

    def toggle_not_held(self, occurrence, **_):
        self.not_held ^= {occurrence}
        method = "PUT" if occurrence in self.not_held else "DELETE"
        self.admin_client.open(f"/occurrences/{occurrence.id}/not-held", method=method)

    def record_payment(self, user, number, **_):
        if user in self.client_by_member:
            balance = record_payment(self.admin_client, self.group, user, number).json
            self.paid_by_payment[user, balance["items"][0]["id"]] = number

    def confirm_claim(self, user, number, **_):
        if user in self.client_by_member:
            claim = put_claim(self.client_by_member[user], self.group, number).json["claim"]
            decide_claim(self.admin_client, self.group, user, claim, "confirm")
            self.paid_by_payment[user, claim["id"]] = number

    def correct_payment(self, number, **_):
        for user, payment_id in [*self.paid_by_payment][-1:]:
            if user not in self.deleted_users:
                path = f"{get_balance_path(self.group, user)}/payments/{payment_id}/corrections"
                self.admin_client.post(path, json={"amountMinor": number})
                self.paid_by_payment[user, payment_id] = number

    def leave_group(self, user, **_):
        if user in self.client_by_member:
            self.client_by_member.pop(user).post(f"/groups/{self.group.id}/leave")

    def delete_account(self, user, **_):
        if user in self.client_by_member:
            others = [item for item in self.users if item is not user]
            expected = list_owed_amounts(self.admin_client, self.group, *others)
            self.client_by_member.pop(user).delete("/me")
            self.deleted_users.add(user)
            assert list_owed_amounts(self.admin_client, self.group, *others) == expected

    def compute_expected_total(self):
        charged_minor = sum(
            cost_minor
            for occurrence, cost_minor in self.cost_by_occurrence.items()
            if self.attendees_by_occurrence[occurrence] and occurrence not in self.not_held
        )
        return charged_minor - sum(self.paid_by_payment.values())

    def load_total(self):
        balances = get_balances(self.admin_client, self.group)
        owed_amounts = [item["owedMinor"] for item in balances["items"]]
        return sum(owed_amounts) + balances["deletedAccountsOwedMinor"]


# Each example has a group of its own, so the fixtures can be shared.
@settings(max_examples=25, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(st.lists(STEPS, min_size=8, max_size=16))
def test_balances_sum_to_costs_minus_payments(builder, create_client, steps):
    model = LedgerModel(builder, create_client)

    for step in steps:
        model.apply_step(*step)

        assert model.load_total() == model.compute_expected_total()
