import pytest

from tests.support.clients import get_error_code, put_rsvp
from tests.support.costs import (
    charge_members,
    decide_claim,
    get_balances,
    put_claim,
    put_cost_settings,
    record_payment,
)


@pytest.fixture
def debtor(builder, group, admin_client, member):
    charge_members(builder, group, admin_client, [member], 1000)
    return member


@pytest.fixture
def remind(admin_client, group):
    return lambda: admin_client.post(f"/groups/{group.id}/payment-reminders")


@pytest.fixture
def flush_subjects(flush_emails):
    return lambda user: [email["Subject"] for email in flush_emails(user)]


def get_text(email):
    return email.get_body(("plain",)).get_content()


def test_reminder_has_the_instructions_and_the_link(
    group, admin_client, debtor, remind, flush_emails
):
    put_cost_settings(admin_client, group, paymentInstructions="Cash on the night")

    remind()

    [email] = flush_emails(debtor)
    assert "How to pay: Cash on the night" in get_text(email)
    assert f"/groups/{group.id}/balance" in get_text(email)


@pytest.mark.parametrize(
    ("paid_minor", "expected"), [(400, ["£6.00 to pay: Football"]), (1000, [])]
)
def test_reminder_has_the_amount_at_sending(
    group, admin_client, debtor, remind, flush_subjects, paid_minor, expected
):
    remind()

    record_payment(admin_client, group, debtor, paid_minor)

    assert flush_subjects(debtor) == expected


def test_reminder_deducts_a_pending_claim(group, member_client, debtor, remind, flush_subjects):
    put_claim(member_client, group, 400)

    remind()

    assert flush_subjects(debtor) == ["£6.00 to pay: Football"]


def test_reminder_without_recipients_is_refused(group, member_client, debtor, remind):
    put_claim(member_client, group, 1000)

    assert get_error_code(remind()) == "no_recipients"


@pytest.mark.parametrize(("hours", "expected"), [(71, 409), (72, 200)])
def test_reminder_can_be_repeated_after_three_days(debtor, remind, clock, hours, expected):
    remind()
    clock.advance(hours=hours)

    assert remind().status_code == expected


def test_unverified_debtor_counts_as_unreachable(builder, group, admin_client, debtor):
    unverified = builder.create_member(group, is_email_verified=False)
    charge_members(builder, group, admin_client, [unverified], 1000)

    balances = get_balances(admin_client, group)

    unreachable_ids = [item["userId"] for item in balances["items"] if item["isUnreachable"]]
    assert (balances["remindableCount"], unreachable_ids) == (1, [str(unverified.id)])


def test_rejection_is_sent_once(group, admin_client, member_client, debtor, flush_subjects):
    claim = put_claim(member_client, group, 1000).json["claim"]

    for _ in range(2):
        decide_claim(admin_client, group, debtor, claim, "reject")

    assert flush_subjects(debtor) == ["Payment not received: Football"]


def test_rejection_reaches_a_member_who_switched_reminders_off(
    group, admin_client, member_client, debtor, flush_subjects
):
    response = member_client.patch("/me/notification-preferences/reminder", json={"email": False})
    claim = put_claim(member_client, group, 1000).json["claim"]

    decide_claim(admin_client, group, debtor, claim, "reject")

    assert response.status_code == 200
    assert flush_subjects(debtor) == ["Payment not received: Football"]


def test_rejection_is_dropped_once_the_payment_is_recorded(
    group, admin_client, member_client, debtor, flush_subjects
):
    claim = put_claim(member_client, group, 1000).json["claim"]
    decide_claim(admin_client, group, debtor, claim, "reject")

    record_payment(admin_client, group, debtor, 1000)

    assert flush_subjects(debtor) == []


def test_invitation_shows_the_price(member, open_rsvp, flush_emails):
    open_rsvp(cost_minor=6000)

    [email] = flush_emails(member)

    assert "Price: £60.00 in total (Shared by those who come)" in get_text(email)


def test_new_cost_is_announced_to_those_who_are_in(
    member, member_client, open_occurrence, edit_occurrence, flush_emails
):
    put_rsvp(member_client, open_occurrence, answer="in")

    edit_occurrence(costMinor=500, costMode="per_person")

    [email] = flush_emails(member)
    assert "Cost: £5.00 each (was free)" in get_text(email)
