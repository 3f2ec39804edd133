from datetime import timedelta

import pytest

from regulars.domain.enums import Plan
from regulars.models import Purchase


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["premium", *arguments])


def test_grant_for_days_sets_the_expiry(run_command, member, member_client):
    run_command("grant", member.email, "--days", "30")

    assert member_client.get("/me").json["premiumUntil"] == "2027-02-09T12:00:00Z"


def test_lifetime_grant_has_no_expiry(run_command, member, member_client):
    run_command("grant", member.email, "--lifetime")

    user = member_client.get("/me").json
    assert (user["premium"], user["premiumUntil"]) == (True, None)


def test_grant_keeps_a_longer_entitlement(run_command, builder, clock):
    user = builder.create_user(premium=True, premium_until=clock.now + timedelta(days=365))

    result = run_command("grant", user.email, "--days", "30")

    assert "until 2028-01-10" in result.output


def test_email_is_case_insensitive(run_command, member):
    assert run_command("grant", member.email.upper(), "--lifetime").exit_code == 0


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["pat@example.com"], "exactly one of --days and --lifetime"),
        (["pat@example.com", "--days", "1", "--lifetime"], "exactly one of --days and --lifetime"),
        (["pat@example.com", "--lifetime"], "No user has the email pat@example.com"),
        (["pat", "--lifetime"], "EMAIL is not an email address"),
    ],
)
def test_invalid_grant_names_the_cause(run_command, arguments, expected_message):
    result = run_command("grant", *arguments)

    assert result.exit_code != 0
    assert expected_message in result.output


def test_revoke_ends_a_lifetime_entitlement(run_command, builder, create_client):
    user = builder.create_user(premium=True)

    run_command("revoke", user.email)

    assert create_client(user).get("/me").json["premium"] is False


def test_revoke_warns_of_a_store_purchase(run_command, builder, member, clock):
    builder.save(
        Purchase(
            id="1", user_id=member.id, plan=Plan.YEARLY, receipt="receipt", created_at=clock.now
        )
    )

    result = run_command("revoke", member.email)

    assert "has a purchase" in result.output
