from datetime import timedelta

import pytest

from regulars.services.accounts.email_verification import create_verification_code
from regulars.services.accounts.sign_in_links import create_sign_in_url

INVITATION = "Are you in? Five-a-side, Tue 12 Jan"


@pytest.fixture
def join_group(group, create_client):
    return lambda user: create_client(user).post(
        "/groups/join", json={"inviteCode": group.invite_code}
    )


@pytest.fixture
def verify_by_code(call_service, create_client):
    def post_code(user):
        body = {"verificationCode": call_service(create_verification_code, user, user.email)}
        create_client(user).post("/auth/verify-email", json=body)

    return post_code


@pytest.fixture
def flush_subjects(flush_emails):
    return lambda user=None: [message["Subject"] for message in flush_emails(user)]


def test_joiner_alone_is_invited_to_the_open_occurrence(
    builder, group, member, open_occurrence, join_group, flush_emails
):
    builder.create_occurrence(group, starts_in=timedelta(days=9))
    user = builder.create_user()

    join_group(user)

    assert [(email["To"], email["Subject"]) for email in flush_emails()] == [
        (user.email, INVITATION)
    ]


def test_member_is_invited_on_verifying_by_code(
    builder, group, open_rsvp, verify_by_code, flush_subjects
):
    user = builder.create_member(group, is_email_verified=False)
    open_rsvp()
    flush_subjects()

    verify_by_code(user)

    assert flush_subjects(user) == [INVITATION]


def test_member_is_invited_on_verifying_by_sign_in_link(
    builder, group, open_occurrence, call_service, anonymous_client, flush_subjects
):
    user = builder.create_member(group, is_email_verified=False)
    token = call_service(create_sign_in_url, user.email).rpartition("/")[2]

    anonymous_client.post("/auth/sign-in-links/redeem", json={"token": token})

    assert flush_subjects(user) == [INVITATION]


def test_joining_and_then_verifying_sends_one_invitation(
    builder, open_occurrence, join_group, verify_by_code, flush_subjects
):
    user = builder.create_user(is_email_verified=False)

    join_group(user)
    verify_by_code(user)

    assert flush_subjects(user) == [INVITATION]


def test_joining_before_the_groups_invitation_is_sent_does_not_repeat_it(
    builder, open_rsvp, join_group, flush_subjects
):
    user = builder.create_user()
    open_rsvp()

    join_group(user)

    assert flush_subjects(user) == [INVITATION]


def test_member_who_has_answered_is_not_invited(
    builder, group, open_occurrence, verify_by_code, flush_subjects
):
    user = builder.create_member(group, is_email_verified=False)
    builder.create_rsvp(open_occurrence, user)

    verify_by_code(user)

    assert flush_subjects(user) == []
