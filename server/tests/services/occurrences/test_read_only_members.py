"""A member whose Premium lapsed after they had answered."""

import pytest

from regulars.models import User, db
from regulars.services.premium.entitlements import extend_entitlement
from regulars.tasks.schedules import advance_blocked_waitlists
from tests.support.clients import get_error_code, put_rsvp


@pytest.fixture
def occurrence(builder, group):
    return builder.create_occurrence(group, capacity=1)


@pytest.fixture
def answer_and_lapse(builder, group, occurrence, clock, create_client):
    """Return a function that answers In for a new member before their lapse, and returns them."""

    def create_lapsed_member_with_rsvp():
        now = clock.now
        member = builder.create_lapsed_member(group)
        clock.advance(days=-2)
        put_rsvp(create_client(member), occurrence, answer="in")
        clock.now = now
        return member

    return create_lapsed_member_with_rsvp


def get_rsvp(client, occurrence):
    return client.get(f"/occurrences/{occurrence.id}").json["myRsvp"]


def test_out_gives_the_spot_to_the_waitlist(
    occurrence, answer_and_lapse, create_client, member_client
):
    client = create_client(answer_and_lapse())
    put_rsvp(member_client, occurrence, answer="in")

    response = put_rsvp(client, occurrence, answer="out")

    assert response.json["myRsvp"]["answer"] == "out"
    assert get_rsvp(member_client, occurrence)["waitlistPosition"] is None


def test_out_stores_no_note(occurrence, answer_and_lapse, create_client):
    response = put_rsvp(create_client(answer_and_lapse()), occurrence, answer="out", note="Hello")

    assert response.json["myRsvp"]["note"] == ""


def test_replayed_out_succeeds(occurrence, answer_and_lapse, create_client):
    client = create_client(answer_and_lapse())
    put_rsvp(client, occurrence, answer="out", clientMutationId="tap")

    assert put_rsvp(client, occurrence, answer="out", clientMutationId="tap").status_code == 200


def test_in_is_refused(occurrence, answer_and_lapse, create_client):
    response = put_rsvp(create_client(answer_and_lapse()), occurrence, answer="in", note="Hello")

    assert get_error_code(response) == "read_only"


def test_waitlist_skips_them_and_keeps_their_position(
    occurrence, answer_and_lapse, create_client, admin_client, member_client
):
    put_rsvp(admin_client, occurrence, answer="in")
    lapsed_client = create_client(answer_and_lapse())
    put_rsvp(member_client, occurrence, answer="in")

    put_rsvp(admin_client, occurrence, answer="out")

    assert get_rsvp(lapsed_client, occurrence)["waitlistPosition"] == 1
    assert get_rsvp(member_client, occurrence)["waitlistPosition"] is None


def test_renewal_promotes_them_to_a_free_spot(
    app, occurrence, answer_and_lapse, create_client, admin_client
):
    put_rsvp(admin_client, occurrence, answer="in")
    member = answer_and_lapse()
    put_rsvp(admin_client, occurrence, answer="out")
    assert get_rsvp(create_client(member), occurrence)["waitlistPosition"] == 1

    with app.app_context():
        extend_entitlement(db.session.get_one(User, member.id), None)
        db.session.commit()

    assert get_rsvp(create_client(member), occurrence)["waitlistPosition"] is None


def test_leaving_the_earlier_group_promotes_them_to_a_free_spot(
    occurrence, answer_and_lapse, create_client, admin_client, run_task
):
    put_rsvp(admin_client, occurrence, answer="in")
    client = create_client(answer_and_lapse())
    put_rsvp(admin_client, occurrence, answer="out")
    groups = client.get("/groups").json["items"]
    [earlier_group] = [group for group in groups if not group["isReadOnly"]]
    client.post(f"/groups/{earlier_group['id']}/leave")

    run_task(advance_blocked_waitlists)

    assert get_rsvp(client, occurrence)["waitlistPosition"] is None


def test_periodic_task_leaves_a_skipped_member_unchanged(
    occurrence, answer_and_lapse, admin_client, run_task
):
    put_rsvp(admin_client, occurrence, answer="in")
    answer_and_lapse()
    version = put_rsvp(admin_client, occurrence, answer="out").json["version"]

    run_task(advance_blocked_waitlists)

    detail = admin_client.get(f"/occurrences/{occurrence.id}").json
    assert (detail["version"], detail["waitlistCount"]) == (version, 1)


def test_waitlist_skips_a_suspended_member(app, occurrence, member, member_client, admin_client):
    put_rsvp(admin_client, occurrence, answer="in")
    put_rsvp(member_client, occurrence, answer="in")
    with app.app_context():
        db.session.get_one(User, member.id).is_suspended = True
        db.session.commit()

    response = put_rsvp(admin_client, occurrence, answer="out")

    assert (response.json["rosterCount"], response.json["waitlistCount"]) == (0, 1)
