"""The emails that another person can cause are limited by recipient."""

import pytest

from regulars.domain.mailboxes import compute_mailbox
from regulars.services.accounts.email_limits import BURST_SIZE, REFILL_INTERVAL
from tests.support.builders import PASSWORD
from tests.support.chat import send_message
from tests.support.smtp_server import find_path

EMAIL = "pat@example.com"


def register(client, email):
    body = {"email": email, "displayName": "Pat", "password": PASSWORD}
    return client.post("/auth/register", json=body)


def request_link(client, email=EMAIL):
    return client.post("/auth/sign-in-links", json={"email": email})


@pytest.mark.parametrize(
    ("email", "expected_mailbox"),
    [
        ("pat+1+2@example.com", "pat@example.com"),
        ("pat.quinn@example.com", "pat.quinn@example.com"),
        ("pat.quinn+1@googlemail.com", "patquinn@gmail.com"),
    ],
)
def test_spellings_map_to_their_mailbox(email, expected_mailbox):
    assert compute_mailbox(email) == expected_mailbox


def test_limit_survives_account_deletion(create_client, run_worker, smtp_server):
    for _ in range(BURST_SIZE):
        client = create_client()
        client.token = register(client, EMAIL).json.get("token")
        client.post("/auth/verification-codes")
        run_worker()
        client.delete("/me")

    assert len(smtp_server.envelopes) == BURST_SIZE


def test_tagged_addresses_share_one_limit_across_kinds(anonymous_client, browser):
    for number in range(2):
        register(anonymous_client, f"pat+{number}@example.com")
        browser.post("/delete-account", data={"email": f"pat+{number}@example.com"})

    responses = [request_link(anonymous_client, f"pat+{tag}@example.com") for tag in "ab"]

    assert [response.status_code for response in responses] == [204, 429]


def test_registration_over_the_limit_succeeds_without_an_email(
    anonymous_client, run_worker, smtp_server
):
    for number in range(BURST_SIZE):
        request_link(anonymous_client, f"pat+{number}@example.com")

    response = register(anonymous_client, "pat+own@example.com")
    run_worker()

    assert (response.status_code, len(smtp_server.envelopes)) == (201, BURST_SIZE)


def test_other_requests_do_not_block_the_owners_verification_code(
    anonymous_client, browser, run_worker, smtp_server
):
    for number in range(BURST_SIZE):
        request_link(anonymous_client, f"pat+{number}@example.com")
        browser.post("/delete-account", data={"email": EMAIL})

    register(anonymous_client, EMAIL)
    run_worker()

    assert "verification code" in smtp_server.list_messages()[-1]["Subject"]


def test_code_request_over_the_limit_says_that_no_email_was_sent(builder, create_client):
    client = create_client(builder.create_user(email=EMAIL, is_email_verified=False))

    responses = [client.post("/auth/verification-codes") for _ in range(BURST_SIZE + 1)]

    assert "can’t send another email" in responses[-1].json["error"]["message"]


def test_deletion_page_says_that_no_email_was_sent(browser):
    responses = [
        browser.post("/delete-account", data={"email": EMAIL}) for _ in range(BURST_SIZE + 1)
    ]

    assert responses[-1].mimetype == "text/html"
    assert "can’t send another email" in responses[-1].text


def test_one_email_is_allowed_per_refill_interval(anonymous_client, clock):
    for _ in range(2 * BURST_SIZE):
        request_link(anonymous_client)

    clock.now += REFILL_INTERVAL

    assert [request_link(anonymous_client).status_code for _ in range(2)] == [204, 429]


@pytest.mark.parametrize(
    ("email", "is_email_verified"), [(EMAIL, False), (EMAIL, True), ("pat+own@example.com", True)]
)
def test_other_requests_do_not_block_the_owners_sign_in_link(
    builder, anonymous_client, browser, email, is_email_verified
):
    builder.create_user(email=email, is_email_verified=is_email_verified)
    for number in range(BURST_SIZE):
        request_link(anonymous_client, f"pat+{number}@example.com")
        browser.post("/delete-account", data={"email": email})

    assert request_link(anonymous_client, email).status_code == 204


def test_latest_link_signs_in_while_requests_are_refused(
    builder, anonymous_client, clock, run_worker, smtp_server
):
    builder.create_user(email=EMAIL)
    for _ in range(BURST_SIZE):
        request_link(anonymous_client)
    run_worker()
    clock.advance(seconds=REFILL_INTERVAL.seconds - 1)
    token = find_path(smtp_server.list_messages()[-1], r"/sign-in-link/\S+").rpartition("/")[2]

    refusal = request_link(anonymous_client)
    redemption = anonymous_client.post("/auth/sign-in-links/redeem", json={"token": token})

    assert (refusal.status_code, redemption.status_code) == (429, 200)


def test_report_emails_are_limited_per_admin(
    builder, group, admin, member_client, create_client, run_worker, smtp_server
):
    reporter_client = create_client(builder.create_member(group))
    for _ in range(BURST_SIZE + 2):
        reporter_client.post(f"/messages/{send_message(member_client, group)['id']}/reports")

    run_worker()

    assert len(smtp_server.list_messages(admin)) == BURST_SIZE
