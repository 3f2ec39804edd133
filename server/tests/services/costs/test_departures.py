"""Nobody else's balance changes when someone leaves, is deleted or is merged."""

import pytest

from regulars.models import Group, LedgerEntry, PaymentClaim, User, db
from regulars.services.groups.placeholder_claims import merge_placeholder_member
from tests.support.attendance import put_attendance
from tests.support.costs import get_balances, put_claim, record_payment


@pytest.fixture
def placeholder(builder, group):
    return builder.create_member(
        group, email=None, is_email_verified=False, placeholder_group_id=group.id
    )


@pytest.fixture
def merge_placeholder_into(call_service, group, placeholder):
    def merge_users(user_id):
        users = [db.session.get_one(User, item) for item in (placeholder.id, user_id)]
        merge_placeholder_member(db.session.get_one(Group, group.id), *users)

    return lambda user: call_service(merge_users, user.id)


def test_former_member_stays_listed_while_in_debt(
    group, admin_client, member, member_client, charge
):
    charge([member], 500)

    member_client.post(f"/groups/{group.id}/leave")

    item = get_balances(admin_client, group)["items"][0]
    assert (item["userId"], item["owedMinor"], item["isFormerMember"]) == (
        str(member.id),
        500,
        True,
    )


def test_former_member_is_unlisted_once_settled(
    group, admin, admin_client, member, member_client, charge
):
    charge([member], 500)
    member_client.post(f"/groups/{group.id}/leave")

    record_payment(admin_client, group, member, 500)

    assert [item["userId"] for item in get_balances(admin_client, group)["items"]] == [
        str(admin.id)
    ]


def test_removed_placeholder_keeps_its_balance(group, admin_client, placeholder, get_owed_amounts):
    record_payment(admin_client, group, placeholder, 500)

    admin_client.delete(f"/groups/{group.id}/members/{placeholder.id}")

    assert get_owed_amounts(placeholder) == [-500]


def test_deleted_account_still_counts_in_a_recalculation(
    admin, admin_client, member, member_client, other_member, charge, get_owed_amounts
):
    occurrence = charge([admin, member, other_member], 1001)
    expected = get_owed_amounts(admin, other_member)
    member_client.delete("/me")

    put_attendance(admin_client, occurrence, {admin: True, other_member: True})

    assert get_owed_amounts(admin, other_member) == expected


def test_deleted_account_still_counts_after_undoing_not_held(
    admin, admin_client, member, member_client, charge, get_owed_amounts
):
    occurrence = charge([admin, member], 1000)
    member_client.delete("/me")
    admin_client.put(f"/occurrences/{occurrence.id}/not-held")

    admin_client.delete(f"/occurrences/{occurrence.id}/not-held")

    assert get_owed_amounts(admin) == [500]


def test_debt_of_a_deleted_account_is_listed_without_a_name(
    group, admin_client, member, member_client, charge
):
    charge([member], 1000)
    record_payment(admin_client, group, member, 300)

    member_client.delete("/me")

    balances = get_balances(admin_client, group)
    assert (balances["deletedAccountsOwedMinor"], len(balances["items"])) == (700, 1)


def test_merge_moves_the_balance(
    group, admin_client, member, placeholder, charge, merge_placeholder_into, get_owed_amounts
):
    charge([placeholder], 1000)
    record_payment(admin_client, group, placeholder, 300)

    merge_placeholder_into(member)

    assert get_owed_amounts(member) == [700]


@pytest.mark.parametrize("has_own_record", [False, True])
def test_recalculation_after_a_merge_changes_no_balance(
    admin,
    admin_client,
    member,
    placeholder,
    charge,
    merge_placeholder_into,
    get_owed_amounts,
    has_own_record,
):
    occurrence = charge([admin, placeholder, *([member] if has_own_record else [])], 1001)
    admin_owed, *merged_owed = get_owed_amounts(admin, member, placeholder)
    merge_placeholder_into(member)

    put_attendance(admin_client, occurrence, {admin: True, member: True})

    assert get_owed_amounts(admin, member) == [admin_owed, sum(merged_owed)]


def test_deleting_the_group_deletes_its_ledger(
    group, admin_client, member, member_client, placeholder, charge, load_rows
):
    charge([member, placeholder], 1000)
    put_claim(member_client, group, 500)

    admin_client.delete(f"/groups/{group.id}")

    assert load_rows(LedgerEntry) + load_rows(PaymentClaim) == []


def test_member_who_rejoins_has_their_balance(group, member, member_client, charge):
    charge([member], 500)
    member_client.post(f"/groups/{group.id}/leave")

    member_client.post("/groups/join", json={"inviteCode": group.invite_code})

    assert member_client.get(f"/groups/{group.id}/balance").json["owedMinor"] == 500
