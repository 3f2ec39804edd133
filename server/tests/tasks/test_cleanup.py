from datetime import timedelta

import pytest

from regulars.models import (
    AccountDeletionLink,
    EmailAllowance,
    RsvpLinkToken,
    Session,
    SignInLink,
    SocketConnection,
    VerificationCode,
)
from regulars.tasks.cleanup import delete_expired_data

EXPIRING_MODELS = [
    Session,
    SignInLink,
    VerificationCode,
    RsvpLinkToken,
    AccountDeletionLink,
    EmailAllowance,
]


@pytest.fixture(autouse=True)
def expiring_rows(builder, member, open_occurrence, clock):
    expires_at = clock.now + timedelta(minutes=15)
    builder.save(Session(user_id=member.id, expires_at=expires_at))
    builder.save(SignInLink(token_hash="hash", email=member.email, expires_at=expires_at))
    builder.save(
        VerificationCode(
            user_id=member.id, email=member.email, code_hash="hash", expires_at=expires_at
        )
    )
    builder.save(AccountDeletionLink(user_id=member.id, token_hash="hash", expires_at=expires_at))
    builder.save(EmailAllowance(key_hash="hash", expires_at=expires_at))
    builder.save(
        RsvpLinkToken(
            token_hash="hash",
            time_and_venue={},
            occurrence_id=open_occurrence.id,
            user_id=member.id,
            expires_at=expires_at,
        )
    )


@pytest.mark.parametrize("model", EXPIRING_MODELS)
def test_expired_row_is_deleted(model, clock, run_task, load_rows):
    clock.advance(minutes=15)

    run_task(delete_expired_data)

    assert load_rows(model) == []


@pytest.mark.parametrize("model", EXPIRING_MODELS)
def test_valid_row_is_kept(model, run_task, load_rows):
    run_task(delete_expired_data)

    assert len(load_rows(model)) == 1


def test_record_of_a_day_old_socket_is_revoked(builder, member, clock, run_task, load_rows):
    builder.save(
        SocketConnection(
            socket_id="stale",
            user_id=member.id,
            session_id=member.id,
            connected_at=clock.now - timedelta(days=1),
        )
    )

    run_task(delete_expired_data)

    assert load_rows(SocketConnection) == []
