import pytest

from regulars.models import db
from regulars.services.accounts.email_verification import create_verification_code
from tests.support.clients import get_error_code


@pytest.fixture
def user(builder):
    return builder.create_user(is_email_verified=False)


@pytest.fixture
def client(create_client, user):
    return create_client(user)


@pytest.fixture
def code(app, user):
    with app.app_context():
        created_code = create_verification_code(user, user.email)
        db.session.commit()
    return created_code


def verify_email(client, code):
    return client.post("/auth/verify-email", json={"verificationCode": code})


def test_code_verifies_the_address(client, code):
    assert verify_email(client, code).json["isEmailVerified"] is True


def test_code_may_be_typed_with_a_space(client, code):
    assert verify_email(client, f"{code[:3]} {code[3:]}").status_code == 200


def test_wrong_code_is_refused(client, code):
    assert get_error_code(verify_email(client, f"{code}0")) == "wrong_code"


def test_code_expires_after_15_minutes(client, code, clock):
    clock.advance(minutes=15)

    assert get_error_code(verify_email(client, code)) == "code_expired"


def test_code_allows_five_attempts(client, code):
    for _ in range(5):
        verify_email(client, f"{code}0")

    assert get_error_code(verify_email(client, code)) == "code_expired"
