from datetime import timedelta

import pytest

from regulars.domain.enums import Role
from regulars.models import Membership, OutboxEvent, SignInLink, User
from regulars.services.accounts.email_limits import BURST_SIZE
from regulars.services.accounts.sign_in_links import LINK_LIFETIME
from tests.support.builders import PASSWORD, build_series_body

EMAIL = "noor@example.com"


@pytest.fixture
def invitation_path(group):
    return f"/join/{group.invite_code}"


@pytest.fixture
def submit_form(browser, invitation_path):
    def submit_name_and_email(email=EMAIL, name="Noor Haddad"):
        return browser.visit(invitation_path).press("Join the group", displayName=name, email=email)

    return submit_name_and_email


@pytest.fixture
def join(browser, submit_form, receive_link):
    def submit_and_confirm(email=EMAIL):
        submit_form(email)
        return browser.visit(receive_link()).press("Confirm and join")

    return submit_and_confirm


@pytest.fixture
def list_member_ids(group, load_rows):
    return lambda: [row.user_id for row in load_rows(Membership, Membership.group_id == group.id)]


def test_invitation_names_the_first_admin_and_the_group(builder, group, browser, invitation_path):
    builder.create_member(group, Role.ADMIN, display_name="Sam")
    builder.create_member(group, Role.ADMIN, display_name="Leo")

    assert "Sam invites you to Football 2 members" in browser.visit(invitation_path).text


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"frequency": "weekly"}, "Tuesdays"),
        ({"frequency": "biweekly"}, "Every 2 weeks on Tuesday"),
        ({"frequency": "monthly"}, "Monthly on the 12th"),
        ({"frequency": "monthly", "monthlyMode": "nth_weekday"}, "Second Tuesday of the month"),
    ],
)
def test_invitation_says_when_the_group_meets(
    group, admin_client, browser, invitation_path, fields, expected
):
    admin_client.post(f"/groups/{group.id}/series", json=build_series_body(**fields))

    assert f"{expected} · 19:00\N{EN DASH}20:30" in browser.visit(invitation_path).text


def test_invitation_gives_the_date_of_a_one_off_but_not_its_venue(
    open_occurrence, browser, invitation_path
):
    text = browser.visit(invitation_path).text

    assert "Next: Tue 12 Jan" in text
    assert open_occurrence.venue_name not in text


def test_confirming_creates_a_verified_member_without_a_password(join, load_rows, list_member_ids):
    join()

    [user] = load_rows(User)
    assert (user.email, user.display_name) == (EMAIL, "Noor Haddad")
    assert (user.is_email_verified, user.password_hash) == (True, None)
    assert list_member_ids() == [user.id]


def test_confirming_lands_on_the_next_occurrence(builder, group, open_occurrence, join):
    builder.create_occurrence(group, timedelta(days=3))

    assert join().path == f"/events/{open_occurrence.id}"


def test_confirming_lands_on_the_account_page_without_an_occurrence(join):
    browser = join()

    assert browser.path == "/account"
    assert "Welcome to Football" in browser.text


def test_opening_the_link_creates_nothing(browser, submit_form, receive_link, load_rows):
    submit_form()

    browser.visit(receive_link())

    assert load_rows(User) == []


def test_link_works_in_another_browser(create_browser, submit_form, receive_link, list_member_ids):
    submit_form()

    create_browser().visit(receive_link()).press("Confirm and join")

    assert len(list_member_ids()) == 1


def test_link_works_once(create_browser, join, receive_link):
    join()

    assert create_browser().visit(receive_link()).heading == "Link expired"


def test_link_expires(browser, clock, submit_form, receive_link):
    submit_form()
    browser.visit(receive_link())
    clock.now += LINK_LIFETIME

    assert browser.press("Confirm and join").heading == "Link expired"


def test_existing_account_keeps_its_name(builder, join, load_rows):
    builder.create_user(email=EMAIL, display_name="Noor")

    join()

    assert [user.display_name for user in load_rows(User)] == ["Noor"]


def test_joining_evicts_whoever_registered_the_address(builder, create_client, join):
    client = create_client(builder.create_user(PASSWORD, email=EMAIL, is_email_verified=False))

    join()

    assert client.get("/me").status_code == 401


def test_chat_emails_are_off_for_an_account_created_in_a_browser(join):
    switches = join().page.select("[name=type][checked]")

    assert {switch["value"] for switch in switches} == {
        "rsvp_opened",
        "reminder",
        "event_status",
        "announcement",
        "poll",
    }


def test_unverified_account_is_not_warned_in_its_own_session(
    builder, browser, submit_form, receive_link
):
    user = builder.create_user(PASSWORD, email=EMAIL, is_email_verified=False)
    submit_form()
    browser.sign_in(user)

    assert "removes its password" not in browser.visit(receive_link()).text


def test_invalid_form_keeps_its_text_and_sends_nothing(submit_form, load_rows):
    browser = submit_form(email="noor@", name="Noor")

    assert browser.response.status_code == 422
    assert browser.page.select_one("[name=displayName]")["value"] == "Noor"
    assert browser.page.select_one("#email-error") is not None
    assert load_rows(OutboxEvent) == []


def test_emails_are_limited_by_mailbox(submit_form, run_worker, smtp_server):
    for index in range(BURST_SIZE + 2):
        submit_form(f"noor+{index}@example.com")

    run_worker()

    assert len(smtp_server.list_messages()) == BURST_SIZE


def test_join_requests_do_not_block_a_plain_sign_in_link(member, anonymous_client, submit_form):
    for _ in range(BURST_SIZE):
        submit_form(member.email)

    response = anonymous_client.post("/auth/sign-in-links", json={"email": member.email})

    assert response.status_code == 204


@pytest.mark.parametrize("earlier_request_count", [0, BURST_SIZE])
def test_page_is_the_same_with_and_without_an_account(builder, submit_form, earlier_request_count):
    builder.create_user(email="noor+known@example.com")
    for _ in range(earlier_request_count):
        submit_form()

    known, unknown = (
        submit_form(f"noor+{tag}@example.com").response.text.replace(f"+{tag}@", "@")
        for tag in ("known", "unknown")
    )

    assert known == unknown


def test_tier_limit_refuses_and_is_explained(builder, join, list_member_ids):
    builder.create_member(builder.create_group(name="Book Club"), email=EMAIL)

    text = join().text

    assert "The free plan includes one group" in text
    assert "you’re already in Book Club" in text
    assert list_member_ids() == []


def test_removed_member_cannot_rejoin(admin, admin_client, group, member, join, list_member_ids):
    admin_client.delete(f"/groups/{group.id}/members/{member.id}?keepInviteCode=true")

    assert "You were removed from this group" in join(member.email).text
    assert list_member_ids() == [admin.id]


def test_code_replaced_before_the_confirmation_creates_no_account(
    admin_client, group, member, browser, submit_form, receive_link, load_rows
):
    submit_form()
    browser.visit(receive_link())
    admin_client.delete(f"/groups/{group.id}/members/{member.id}")

    assert browser.press("Confirm and join").heading == "This invitation doesn’t work"
    assert load_rows(User, User.email == EMAIL) == []


def test_signed_in_visitor_joins_with_one_button(
    builder, create_browser, invitation_path, list_member_ids
):
    user = builder.create_user()

    create_browser(user).visit(invitation_path).press("Join the group")

    assert list_member_ids() == [user.id]


def test_member_goes_straight_to_the_next_occurrence(
    open_occurrence, member_browser, invitation_path
):
    assert member_browser.visit(invitation_path).path == f"/events/{open_occurrence.id}"


def test_app_signs_in_to_the_same_account(group, join, anonymous_client, receive_link):
    join()
    anonymous_client.post("/auth/sign-in-links", json={"email": EMAIL})
    body = {"token": receive_link().rpartition("/")[2]}

    redemption = anonymous_client.post("/auth/sign-in-links/redeem", json=body).json

    anonymous_client.token = redemption["session"]["token"]
    assert anonymous_client.get(f"/groups/{group.id}").status_code == 200


def test_export_has_the_name_typed_for_a_pending_link(
    member, member_client, submit_form, receive_link
):
    submit_form(member.email, name="Typed name")
    receive_link()

    [link] = member_client.get("/me/export").json["signInLinks"]

    assert link["displayName"] == "Typed name"


def test_deletion_erases_pending_requests(
    member, member_client, submit_form, receive_link, load_rows
):
    submit_form(member.email)
    receive_link()
    submit_form(member.email)

    member_client.delete("/me")

    assert (load_rows(SignInLink), load_rows(OutboxEvent)) == ([], [])
