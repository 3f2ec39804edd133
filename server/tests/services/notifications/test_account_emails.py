import re

import pytest

from regulars.domain.enums import OutboxKind
from regulars.models import OutboxEvent, SignInLink, db
from regulars.services.outbox import enqueue_event
from tests.support.smtp_server import find_path, get_body


def request_sign_in_link(client):
    client.post("/auth/sign-in-links", json={"email": "pat@example.com"})


def test_emailed_code_verifies_the_address(builder, create_client, run_worker, smtp_server):
    client = create_client(builder.create_user(is_email_verified=False))
    client.post("/auth/verification-codes")
    run_worker()
    [message] = smtp_server.list_messages()

    code = re.search(r"\d{6}", get_body(message))[0]
    response = client.post("/auth/verify-email", json={"verificationCode": code})

    assert response.json["isEmailVerified"] is True


def test_emailed_link_signs_in(builder, anonymous_client, run_worker, smtp_server):
    builder.create_user(email="pat@example.com")
    request_sign_in_link(anonymous_client)
    run_worker()
    [message] = smtp_server.list_messages()

    token = find_path(message, r"/sign-in-link/\S+").rpartition("/")[2]
    response = anonymous_client.post("/auth/sign-in-links/redeem", json={"token": token})

    assert response.json["session"]["user"]["email"] == "pat@example.com"


def test_link_is_committed_before_the_email_arrives(
    anonymous_client, load_rows, run_worker, smtp_server
):
    link_counts = []
    smtp_server.on_message = lambda envelope: link_counts.append(len(load_rows(SignInLink)))
    request_sign_in_link(anonymous_client)

    run_worker()

    assert link_counts == [1]


def test_outage_delays_the_email(anonymous_client, clock, run_worker, smtp_server):
    request_sign_in_link(anonymous_client)
    smtp_server.stop()
    run_worker()
    smtp_server.start()

    clock.advance(seconds=5)
    run_worker()

    assert smtp_server.list_subjects() == ["Your sign-in link for Regulars"]


def test_sent_event_is_deleted_with_its_address(anonymous_client, load_rows, run_worker):
    request_sign_in_link(anonymous_client)

    run_worker()

    assert load_rows(OutboxEvent) == []


@pytest.mark.parametrize(
    ("kind", "delay_minutes", "expected_count"),
    [
        (OutboxKind.SIGN_IN_LINK, 14, 1),
        (OutboxKind.SIGN_IN_LINK, 15, 0),
        (OutboxKind.VERIFICATION_CODE, 14, 1),
        (OutboxKind.VERIFICATION_CODE, 15, 0),
        (OutboxKind.ACCOUNT_DELETION, 29, 1),
        (OutboxKind.ACCOUNT_DELETION, 30, 0),
    ],
)
def test_email_is_sent_only_within_the_lifetime_of_its_link(
    app, builder, clock, run_worker, smtp_server, load_rows, kind, delay_minutes, expected_count
):
    user = builder.create_user(is_email_verified=False)
    with app.app_context():
        enqueue_event(kind, "key", payload={"email": user.email, "user_id": str(user.id)})
        db.session.commit()

    clock.advance(minutes=delay_minutes)
    run_worker()

    assert (len(smtp_server.envelopes), load_rows(OutboxEvent)) == (expected_count, [])
