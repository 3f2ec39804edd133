from functools import partial

import pytest

from regulars.domain.enums import Role
from tests.support.clients import get_error_code
from tests.support.concurrency import run_simultaneously
from tests.support.costs import (
    decide_claim,
    get_balance_path,
    get_balances,
    put_claim,
    record_payment,
)


@pytest.fixture
def second_admin_client(builder, group, create_client):
    return create_client(builder.create_member(group, Role.ADMIN))


@pytest.fixture
def claim(group, member, member_client, charge):
    """`member` owes 1000, and says that they have paid it."""
    charge([member], 1000)
    return put_claim(member_client, group, 1000).json["claim"]


def correct_payment(admin_client, group, user, payment, amount_minor):
    path = f"{get_balance_path(group, user)}/payments/{payment['id']}/corrections"
    return admin_client.post(path, json={"amountMinor": amount_minor})


def test_claim_changes_no_balance(claim, member, get_owed_amounts):
    assert get_owed_amounts(member) == [1000]


def test_claim_is_on_the_admins_todo_list(claim, admin_client):
    items = admin_client.get("/groups").json["todoItems"]

    assert [(item["kind"], item["count"]) for item in items] == [("payment_claims", 1)]


def test_claim_is_refused_in_a_group_without_costs(group, member_client):
    assert get_error_code(put_claim(member_client, group, 1000)) == "no_costs"


def test_repeated_claim_keeps_its_id(claim, group, member_client):
    assert put_claim(member_client, group, 1000).json["claim"] == claim


@pytest.mark.parametrize(("body", "expected"), [({}, 0), ({"amountMinor": 800}, 200)])
def test_confirmation_records_a_payment(claim, group, admin_client, member, body, expected):
    balance = decide_claim(admin_client, group, member, claim, "confirm", **body).json

    assert (balance["owedMinor"], balance["claim"]) == (expected, None)


def test_simultaneous_confirmations_record_one_payment(
    claim, group, admin_client, second_admin_client, member, get_owed_amounts
):
    responses = run_simultaneously(
        [
            partial(decide_claim, client, group, member, claim, "confirm")
            for client in (admin_client, second_admin_client)
        ]
    )

    assert [response.status_code for response in responses] == [200, 200]
    assert get_owed_amounts(member) == [0]


def test_recording_the_claimed_amount_confirms_the_claim(
    claim, group, admin_client, second_admin_client, member, get_owed_amounts
):
    record_payment(admin_client, group, member, 1000)

    decide_claim(second_admin_client, group, member, claim, "confirm")

    assert get_owed_amounts(member) == [0]


def test_replaced_claim_cannot_be_confirmed(claim, group, admin_client, member, member_client):
    put_claim(member_client, group, 5000)

    response = decide_claim(admin_client, group, member, claim, "confirm")

    assert get_error_code(response) == "claim_closed"


@pytest.mark.parametrize("decisions", [("confirm", "reject"), ("reject", "confirm")])
def test_opposite_decision_is_refused(claim, group, admin_client, member, decisions):
    decide_claim(admin_client, group, member, claim, decisions[0])

    response = decide_claim(admin_client, group, member, claim, decisions[1])

    assert get_error_code(response) == "claim_closed"


def test_member_sees_a_rejection(claim, group, admin_client, member, member_client):
    decide_claim(admin_client, group, member, claim, "reject")

    balance = member_client.get(f"/groups/{group.id}/balance").json

    assert (balance["owedMinor"], balance["claim"]["isRejected"]) == (1000, True)


def test_retried_payment_is_recorded_once(group, admin_client, member, get_owed_amounts):
    headers = {"Idempotency-Key": "0123456789abcdef"}
    record_payment(admin_client, group, member, 500, headers, baseOwedMinor=0)

    response = record_payment(admin_client, group, member, 500, headers, baseOwedMinor=0)

    assert (response.status_code, get_owed_amounts(member)) == (201, [-500])


def test_two_admins_cannot_record_the_same_payment(
    group, admin_client, second_admin_client, member, charge, get_owed_amounts
):
    charge([member], 1000)

    responses = run_simultaneously(
        [
            partial(record_payment, client, group, member, 1000, baseOwedMinor=1000)
            for client in (admin_client, second_admin_client)
        ]
    )

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert get_owed_amounts(member) == [0]


@pytest.mark.parametrize("amount_minor", [0, -5, 5.5, "5", True, 10**10])
def test_invalid_amount_is_refused(group, admin_client, member, amount_minor):
    assert record_payment(admin_client, group, member, amount_minor).status_code == 422


def test_payment_of_a_non_member_is_refused(builder, group, admin_client):
    assert record_payment(admin_client, group, builder.create_user(), 500).status_code == 404


def test_credit_pays_for_a_later_share(group, admin_client, member, charge, get_owed_amounts):
    record_payment(admin_client, group, member, 2000)

    charge([member], 500)

    assert get_owed_amounts(member) == [-1500]


def test_correction_is_a_visible_entry(group, admin_client, member, member_client):
    [payment] = record_payment(admin_client, group, member, 5000).json["items"]

    correct_payment(admin_client, group, member, payment, 500)

    items = member_client.get(f"/groups/{group.id}/balance").json["items"]
    assert [(item["kind"], item["amountMinor"], item["paidMinor"]) for item in items] == [
        ("correction", 4500, None),
        ("payment", -5000, 500),
    ]


def test_repeated_correction_adds_no_entry(group, admin_client, member):
    [payment] = record_payment(admin_client, group, member, 5000).json["items"]
    correct_payment(admin_client, group, member, payment, 0)

    balance = correct_payment(admin_client, group, member, payment, 0).json

    assert (balance["owedMinor"], len(balance["items"])) == (0, 2)


def test_adjustment_needs_a_note(group, admin_client, member):
    path = f"{get_balance_path(group, member)}/adjustments"

    response = admin_client.post(path, json={"amountMinor": 500, "note": " "})

    assert list(response.json["error"]["fieldErrors"]) == ["note"]


def test_pages_hold_every_entry_once(group, admin_client, member, member_client):
    amounts = list(range(1, 53))
    for amount_minor in amounts:
        record_payment(admin_client, group, member, amount_minor)
    path = f"/groups/{group.id}/balance"

    first_page = member_client.get(path).json
    last_page = member_client.get(path, query_string={"cursor": first_page["nextCursor"]}).json

    items = first_page["items"] + last_page["items"]
    assert [item["paidMinor"] for item in items] == amounts[::-1]


def test_only_the_holder_and_admins_get_a_socket_event(
    group, admin_client, member, member_client, other_member, create_client, connect_socket
):
    clients = [admin_client, member_client, create_client(other_member)]
    sockets = [connect_socket(client) for client in clients]

    record_payment(admin_client, group, member, 500)

    admin_client.post(f"/groups/{group.id}/messages", json={"clientId": "x", "text": "Hello"})
    event_names = [socket.list_events_before("message") for socket in sockets]
    assert event_names == [["group.changed"], ["group.changed"], []]


def test_list_needs_no_query_per_member(
    builder, group, admin_client, member, charge, record_queries
):
    charge([member], 500)
    with record_queries() as statements_for_one:
        get_balances(admin_client, group)
    charge([builder.create_member(group) for _ in range(5)], 500)

    with record_queries() as statements_for_six:
        get_balances(admin_client, group)

    assert len(statements_for_six) == len(statements_for_one)


def test_group_without_a_ledger_reads_none(group, admin_client, record_queries):
    with record_queries() as statements:
        admin_client.get("/groups")
        admin_client.get(f"/groups/{group.id}")

    assert [sql for sql in statements if "ledger_entries" in sql or "payment_claims" in sql] == []


def test_read_only_member_can_claim(builder, group, create_client, charge):
    lapsed_member = builder.create_lapsed_member(group)
    charge([lapsed_member], 550)

    balance = put_claim(create_client(lapsed_member), group, 550).json

    assert (balance["canClaim"], balance["claim"]["amountMinor"]) == (True, 550)
