"""The fields of `GET /me` that describe the deployment."""

import pytest

from dev.fake_push import FakePushSender
from regulars.adapters import Adapters
from tests.support.fake_receipts import FakeReceiptVerifier


@pytest.mark.parametrize(
    ("optional_adapters", "expected_flags"),
    [
        ({}, (False, False)),
        ({"push_sender": FakePushSender()}, (True, False)),
        ({"receipt_verifier": FakeReceiptVerifier()}, (False, True)),
    ],
)
def test_availability_follows_the_adapters(
    app, clock, member_client, optional_adapters, expected_flags
):
    app.extensions["adapters"] = Adapters(clock=clock, **optional_adapters)

    user = member_client.get("/me").json

    assert (user["isPushAvailable"], user["isPurchaseAvailable"]) == expected_flags


def test_user_view_has_the_operator_email(app, settings, member_client):
    app.extensions["settings"] = settings.model_copy(update={"operator_email": "op@example.com"})

    assert member_client.get("/me").json["operatorEmail"] == "op@example.com"
