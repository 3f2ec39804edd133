"""A read loads its session and its access in one statement."""

import pytest
from sqlalchemy import update

from regulars.models import User, db
from tests.support.clients import get_error_code


@pytest.fixture(params=["occurrence", "group"])
def path(request, group, open_occurrence):
    return {
        "occurrence": f"/occurrences/{open_occurrence.id}",
        "group": f"/groups/{group.id}/occurrences",
    }[request.param]


def test_read_takes_two_statements(member_client, path, record_queries):
    with record_queries() as statements:
        response = member_client.get(path)

    assert (response.status_code, len(statements)) == (200, 2)


def test_expired_session_is_refused(member_client, path, clock):
    clock.advance(days=366)

    assert member_client.get(path).status_code == 401


def test_suspended_member_is_refused(builder, group, create_client, path, call_service):
    member = builder.create_member(group)
    client = create_client(member)
    suspension = update(User).filter_by(id=member.id).values(is_suspended=True)
    call_service(lambda: db.session.execute(suspension))

    assert get_error_code(client.get(path)) == "account_suspended"


def test_non_member_gets_a_404(builder, create_client, path):
    assert create_client(builder.create_user()).get(path).status_code == 404
