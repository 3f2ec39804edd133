import pytest

from tests.support.attendance import create_past_occurrence, put_attendance
from tests.support.costs import (
    charge_members,
    get_balance_path,
    get_balances,
    put_cost_settings,
    record_payment,
)


@pytest.fixture
def balance_path(builder, group, admin, admin_client, member):
    """`member` and `admin` each owe £5.50."""
    charge_members(builder, group, admin_client, [admin, member], 1100)
    return f"/groups/{group.id}/balance"


@pytest.fixture
def member_browser(create_browser, member):
    return create_browser(member)


def list_claimed_amounts(admin_client, group):
    items = get_balances(admin_client, group)["items"]
    return [item["claim"]["amountMinor"] for item in items if item["claim"]]


def test_page_shows_the_balance_and_its_lines(member_browser, balance_path):
    member_browser.visit(balance_path)

    assert member_browser.heading == "You owe £5.50"
    assert "Five-a-side Sat 9 Jan £5.50" in member_browser.text


def test_corrected_payment_states_its_real_amount(
    group, admin_client, member, member_browser, balance_path
):
    payment = record_payment(admin_client, group, member, 550).json["items"][0]
    path = f"{get_balance_path(group, member)}/payments/{payment['id']}/corrections"
    admin_client.post(path, json={"amountMinor": 500})

    assert "corrected to £5.00" in member_browser.visit(balance_path).text


def test_instructions_stay_text(group, admin_client, member_browser, balance_path):
    put_cost_settings(admin_client, group, paymentInstructions="<b>Cash</b>")

    assert "<b>Cash</b>" in member_browser.visit(balance_path).text


def test_claim_is_for_the_amount_that_the_page_showed(
    builder, group, admin_client, member, member_browser, balance_path
):
    member_browser.visit(balance_path)
    charge_members(builder, group, admin_client, [member], 900)

    member_browser.press("I’ve paid")

    assert list_claimed_amounts(admin_client, group) == [550]


def test_claim_can_be_undone(group, admin_client, member_browser, balance_path):
    member_browser.visit(balance_path).press("I’ve paid")

    member_browser.press("Undo")

    assert list_claimed_amounts(admin_client, group) == []


def test_visitor_can_sign_in_to_the_page(create_browser, member, balance_path):
    browser = create_browser().visit(balance_path)

    browser.press("Email me a link", email=member.email)

    assert browser.heading == "Check your email"


def test_event_page_shows_the_price(builder, group, member, member_browser):
    occurrence = builder.create_occurrence(group, cost_minor=6000)
    builder.create_rsvp(occurrence, member, guests=2)

    member_browser.visit(f"/events/{occurrence.id}")

    assert "£20.00 each £60.00 between 3 so far" in member_browser.text


def test_short_event_page_adds_the_price_at_the_threshold(builder, group, member, member_browser):
    occurrence = builder.create_occurrence(group, cost_minor=6000, threshold=10)
    builder.create_rsvp(occurrence, member)

    member_browser.visit(f"/events/{occurrence.id}")

    assert "£60.00 for 1 person so far. £6.00 each with 10" in member_browser.text


def test_account_page_links_to_the_balance(member_browser, balance_path):
    member_browser.visit("/account").press("You owe £5.50 Football")

    assert member_browser.path == balance_path


def test_account_page_has_no_balances_without_a_ledger(member_browser):
    assert "Balances" not in member_browser.visit("/account").text


def test_outdated_page_does_not_claim_a_recorded_payment(
    group, admin_client, member, member_browser, balance_path
):
    member_browser.visit(balance_path)
    record_payment(admin_client, group, member, 550)

    member_browser.press("I’ve paid")

    assert list_claimed_amounts(admin_client, group) == []


@pytest.mark.parametrize(("text", "expected"), [("3", 300), ("£2,50", 250), ("20.00", 2000)])
def test_claim_is_for_the_typed_amount(
    group, admin_client, member_browser, balance_path, text, expected
):
    member_browser.visit(balance_path).press("I’ve paid", amount=text)

    assert list_claimed_amounts(admin_client, group) == [expected]


@pytest.mark.parametrize("text", ["", "0", "€5", "5.555", "9" * 5000])
def test_unreadable_amount_stays_in_the_field_with_an_error(member_browser, balance_path, text):
    member_browser.visit(balance_path).press("I’ve paid", amount=text)

    assert member_browser.page.select_one("[name=amount]")["value"] == text
    assert "Enter the amount in GBP, like 5.50" in member_browser.text


def test_settled_member_can_report_a_payment_in_advance(
    group, admin_client, member, member_browser, balance_path
):
    record_payment(admin_client, group, member, 550)

    member_browser.visit(balance_path).press("I’ve paid", amount="20")

    assert list_claimed_amounts(admin_client, group) == [2000]


def test_read_only_member_can_report_a_payment(builder, group, admin_client, create_browser):
    lapsed_member = builder.create_lapsed_member(group)
    charge_members(builder, group, admin_client, [lapsed_member], 550)

    create_browser(lapsed_member).visit(f"/groups/{group.id}/balance").press("I’ve paid")

    assert list_claimed_amounts(admin_client, group) == [550]


def test_leave_page_names_the_debt_that_stays(group, member_browser, balance_path):
    member_browser.visit(f"/account/groups/{group.id}/leave")

    assert "You owe £5.50. That stays in the group’s book" in member_browser.text


def test_entry_of_another_year_names_the_year(builder, group, admin_client, member, member_browser):
    charge_members(builder, group, admin_client, [member], 900, days_ago=365)

    assert "Sat 10 Jan 2026 £9.00" in member_browser.visit(f"/groups/{group.id}/balance").text


def test_payment_link_can_be_followed(group, admin_client, member_browser, balance_path):
    put_cost_settings(admin_client, group, paymentInstructions="Pay at https://pay.example/sam.")

    link = member_browser.visit(balance_path).list_controls()["https://pay.example/sam"]

    assert link["href"] == "https://pay.example/sam"


@pytest.mark.parametrize(
    ("attended", "expected"),
    [
        (True, "You were marked as there Your share is £5.50"),
        (False, "You were marked as a no-show You weren’t charged"),
    ],
)
def test_event_page_shows_the_own_share(
    builder, group, admin, admin_client, member, member_browser, attended, expected
):
    occurrence = create_past_occurrence(builder, group, [admin, member], cost_minor=1100)

    put_attendance(admin_client, occurrence, {admin: True, member: attended})

    assert expected in member_browser.visit(f"/events/{occurrence.id}").text
