import pytest

from regulars.domain.enums import Role
from tests.support.clients import put_rsvp
from tests.support.smtp_server import get_body


@pytest.fixture
def admin(builder, group):
    return builder.create_member(group, Role.ADMIN, display_name="Ana Ruiz")


@pytest.fixture
def answer_for(admin_client, open_occurrence):
    def put_member_rsvp(user, **body):
        return admin_client.put(f"/occurrences/{open_occurrence.id}/rsvps/{user.id}", json=body)

    return put_member_rsvp


@pytest.mark.parametrize(
    ("body", "expected_text"),
    [
        ({"answer": "in", "guests": 2}, "Ana Ruiz put you down as in with 2 guests for Tue 12 Jan"),
        ({"answer": "out"}, "Ana Ruiz put you down as out for Tue 12 Jan"),
    ],
)
def test_member_is_notified_with_the_admins_name(
    member, answer_for, flush_emails, body, expected_text
):
    answer_for(member, **body)

    [message] = flush_emails()
    assert message["To"] == member.email
    assert expected_text in get_body(message)


def test_answer_that_the_member_replaced_is_not_announced(
    member, member_client, open_occurrence, answer_for, flush_emails
):
    answer_for(member, answer="in")

    put_rsvp(member_client, open_occurrence, answer="out")

    assert flush_emails() == []


def test_admins_own_answer_is_not_announced(admin, answer_for, flush_emails):
    answer_for(admin, answer="in")

    assert flush_emails() == []


def test_views_name_the_admin(member, member_client, open_occurrence, answer_for):
    answer_for(member, answer="in")

    view = member_client.get(f"/occurrences/{open_occurrence.id}").json

    assert (view["myRsvp"]["adminName"], view["roster"][0]["adminName"]) == ("Ana Ruiz", "Ana Ruiz")


def test_own_answer_names_no_admin(member, member_client, open_occurrence, answer_for):
    answer_for(member, answer="in")

    response = put_rsvp(member_client, open_occurrence, answer="out")

    assert response.json["myRsvp"]["adminName"] is None
