from datetime import timedelta

import pytest

from regulars.models import LocationShare
from regulars.tasks import schedules
from tests.services.occurrences.test_location_shares import list_shares, start_share, update_share
from tests.support.clients import get_error_code


@pytest.fixture
def occurrence(builder, group, member_client):
    """A live occurrence for which `member_client` has started a share."""
    occurrence = builder.create_occurrence(group, starts_in=timedelta(0))
    start_share(member_client, occurrence)
    return occurrence


def test_sign_out_deletes_the_share(occurrence, member_client, load_rows):
    member_client.post("/auth/sign-out")

    assert load_rows(LocationShare) == []


def test_sign_out_is_announced(occurrence, member, member_client, admin_client, connect_socket):
    socket = connect_socket(admin_client)

    member_client.post("/auth/sign-out")

    assert socket.wait_for_event("location.changed")["removedUserIds"] == [str(member.id)]


def test_sign_out_of_another_session_keeps_the_share(occurrence, member, create_client, load_rows):
    create_client(member).post("/auth/sign-out")

    assert len(load_rows(LocationShare)) == 1


def test_share_belongs_to_the_session_that_last_updated_it(
    occurrence, member, create_client, clock, load_rows
):
    other_client = create_client(member)
    clock.advance(seconds=30)
    update_share(other_client, occurrence)

    other_client.post("/auth/sign-out")

    assert load_rows(LocationShare) == []


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(14, 1), (15, 0)])
def test_stale_share_is_not_listed(occurrence, admin_client, clock, age_minutes, expected_count):
    clock.advance(minutes=age_minutes)

    assert len(list_shares(admin_client, occurrence).json["items"]) == expected_count


def test_stale_share_cannot_be_updated(occurrence, member_client, clock):
    clock.advance(minutes=15)

    assert get_error_code(update_share(member_client, occurrence)) == "location_share_ended"


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(14, 1), (15, 0)])
def test_task_deletes_stale_shares(
    occurrence, clock, run_task, load_rows, age_minutes, expected_count
):
    clock.advance(minutes=age_minutes)

    run_task(schedules.delete_stale_location_shares)

    assert len(load_rows(LocationShare)) == expected_count
