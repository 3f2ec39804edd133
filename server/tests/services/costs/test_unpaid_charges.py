import pytest

from tests.support.costs import get_balance_path, get_balances, record_payment


def get_unpaid_event_count(admin_client, group, user):
    items = get_balances(admin_client, group)["items"]
    return next(item["unpaidEventCount"] for item in items if item["userId"] == str(user.id))


@pytest.mark.parametrize(
    ("paid_minor", "expected"), [(1, 3), (100, 2), (101, 2), (300, 1), (600, 0), (700, 0)]
)
def test_payment_settles_the_oldest_occurrences_first(
    group, admin_client, member, charge, paid_minor, expected
):
    for days_ago, cost_minor in [(3, 100), (2, 200), (1, 300)]:
        charge([member], cost_minor, days_ago=days_ago)

    record_payment(admin_client, group, member, paid_minor)

    assert get_unpaid_event_count(admin_client, group, member) == expected


def test_each_debt_is_counted_from_its_own_charges(
    group, admin_client, member, other_member, charge
):
    for days_ago in (3, 2, 1):
        charge([member, other_member], 1000, days_ago=days_ago)

    record_payment(admin_client, group, member, 1000)

    counts = [get_unpaid_event_count(admin_client, group, user) for user in (member, other_member)]
    assert counts == [1, 3]


def test_a_correction_is_not_a_charge(group, admin_client, member, charge):
    for days_ago in (2, 1):
        charge([member], 500, days_ago=days_ago)
    payment = record_payment(admin_client, group, member, 1000).json["items"][0]

    path = f"{get_balance_path(group, member)}/payments/{payment['id']}/corrections"
    admin_client.post(path, json={"amountMinor": 0})

    assert get_unpaid_event_count(admin_client, group, member) == 2
