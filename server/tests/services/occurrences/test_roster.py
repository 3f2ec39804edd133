"""The roster module, called without a request."""

from datetime import timedelta

from regulars.domain.enums import Answer, RsvpSource, Status
from regulars.models import Occurrence, Rsvp, db
from regulars.services.occurrences.roster import set_answer
from regulars.services.transaction import commit
from tests.support.clients import put_rsvp


def test_answer_needs_no_request_or_actor(app, builder, group, member, load_rows):
    occurrence_id = builder.create_occurrence(group, threshold=1).id

    with app.app_context():
        occurrence = db.session.get_one(Occurrence, occurrence_id)
        set_answer(occurrence, member, None, Answer.IN, source=RsvpSource.MEMBER)
        commit()

    [stored] = load_rows(Occurrence)
    assert (stored.roster_count, stored.status) == (1, Status.CONFIRMED)


def test_answer_stores_the_admin_who_gave_it(
    admin, admin_client, member, open_occurrence, load_rows
):
    admin_client.put(f"/occurrences/{open_occurrence.id}/rsvps/{member.id}", json={"answer": "in"})

    [rsvp] = load_rows(Rsvp)
    assert (rsvp.source, rsvp.answered_by_id) == (RsvpSource.ADMIN, admin.id)


def test_answer_outlives_the_account_of_the_admin_who_gave_it(
    admin_client, member, open_occurrence, load_rows
):
    admin_client.put(f"/occurrences/{open_occurrence.id}/rsvps/{member.id}", json={"answer": "in"})

    admin_client.delete("/me")

    [rsvp] = load_rows(Rsvp)
    assert (rsvp.source, rsvp.answered_by_id) == (RsvpSource.ADMIN, None)


def test_account_deletion_publishes_the_roster_of_a_started_occurrence(
    admin_client, member_client, open_occurrence, clock, connect_socket
):
    put_rsvp(member_client, open_occurrence, answer="in")
    clock.now = open_occurrence.starts_at + timedelta(minutes=1)
    socket = connect_socket(admin_client)

    member_client.delete("/me")

    assert socket.wait_for_event("rsvp.changed")["rosterCount"] == 0
