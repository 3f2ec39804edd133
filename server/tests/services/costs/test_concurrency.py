"""Simultaneous requests leave the shares equal to the stored cost and attendance."""

from datetime import timedelta

import pytest

from regulars.domain.enums import Role
from regulars.models import LedgerEntry, Occurrence
from tests.support.attendance import create_past_occurrence, put_attendance
from tests.support.concurrency import run_simultaneously
from tests.support.costs import decide_claim, put_claim, put_cost_settings, record_payment


@pytest.fixture
def other_admin_client(builder, group, create_client):
    return create_client(builder.create_member(group, role=Role.ADMIN))


@pytest.fixture
def sum_entries(load_rows):
    return lambda: sum(entry.amount_minor for entry in load_rows(LedgerEntry))


@pytest.mark.parametrize("action", ["attendance", "cost", "not_held", "currency", "deletion"])
def test_shares_sum_to_the_cost_after_a_simultaneous_change(
    builder,
    group,
    admin_client,
    other_admin_client,
    member,
    member_client,
    other_member,
    load_rows,
    sum_entries,
    action,
):
    occurrence = create_past_occurrence(builder, group, [member, other_member], cost_minor=1001)
    path, records = f"/occurrences/{occurrence.id}", {member: True, other_member: True}
    send_change = {
        "attendance": lambda: put_attendance(other_admin_client, occurrence, records),
        "cost": lambda: other_admin_client.put(f"{path}/cost", json={"costMinor": 2001}),
        "not_held": lambda: other_admin_client.put(f"{path}/not-held"),
        "currency": lambda: put_cost_settings(other_admin_client, group, currencyCode="JPY"),
        "deletion": lambda: member_client.delete("/me"),
    }[action]

    responses = run_simultaneously(
        [lambda: put_attendance(admin_client, occurrence, records), send_change]
    )

    [stored] = load_rows(Occurrence)
    is_charged = stored.attendance_saved_at is not None and not stored.is_not_held
    assert max(response.status_code for response in responses) < 500
    assert sum_entries() == (stored.cost_minor if is_charged else 0)


def test_occurrence_is_either_cancelled_or_charged(
    builder, group, admin_client, other_admin_client, member, sum_entries
):
    occurrence = builder.create_occurrence(group, -timedelta(minutes=5), cost_minor=1000)
    builder.create_rsvp(occurrence, member)

    _, cancellation = run_simultaneously(
        [
            lambda: put_attendance(admin_client, occurrence, {member: True}),
            lambda: other_admin_client.post(f"/occurrences/{occurrence.id}/cancel", json={}),
        ]
    )

    assert (cancellation.status_code, sum_entries()) in [(200, 0), (409, 1000)]


def test_claim_is_either_confirmed_or_rejected(
    group, admin_client, other_admin_client, member, member_client, charge, get_owed_amounts
):
    charge([member], 1000)
    claim = put_claim(member_client, group, 1000).json["claim"]

    _, rejection = run_simultaneously(
        [
            lambda: decide_claim(admin_client, group, member, claim, "confirm"),
            lambda: decide_claim(other_admin_client, group, member, claim, "reject"),
        ]
    )

    assert (rejection.status_code, *get_owed_amounts(member)) in [(200, 1000), (409, 0)]


def test_claim_that_is_confirmed_and_recorded_counts_once(
    group, admin_client, other_admin_client, member, member_client, charge, get_owed_amounts
):
    charge([member], 1000)
    claim = put_claim(member_client, group, 1000).json["claim"]

    run_simultaneously(
        [
            lambda: decide_claim(admin_client, group, member, claim, "confirm"),
            lambda: record_payment(other_admin_client, group, member, 1000, baseOwedMinor=1000),
        ]
    )

    assert get_owed_amounts(member) == [0]
