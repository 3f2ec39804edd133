"""The type "someone RSVPed"."""

import pytest

from regulars.models import Delivery, OutboxEvent
from tests.support.clients import put_rsvp
from tests.support.smtp_server import get_body


@pytest.fixture
def digest_recipient(admin, admin_client):
    admin_client.patch("/me/notification-preferences/someone_rsvped", json={"email": True})
    return admin


def test_premium_member_is_pushed_each_answer(
    builder, group, member, member_client, register_device, open_occurrence, run_worker, push_sender
):
    register_device(builder.create_member(group, premium=True))
    put_rsvp(member_client, open_occurrence, answer="in", guests=1)

    run_worker()

    [push] = push_sender.pushes
    assert push.payload.title == f"{member.display_name} (+1) is in"
    assert push.payload.body == "Five-a-side, Tue 12 Jan · 2 in"


def test_answer_stores_nothing_for_members_who_receive_nothing(
    admin, member_client, open_occurrence, run_worker, load_rows
):
    put_rsvp(member_client, open_occurrence, answer="in")

    run_worker()

    assert load_rows(Delivery) == []


def test_answers_of_one_hour_share_a_digest(
    builder, group, digest_recipient, create_client, open_occurrence, clock, run_worker, smtp_server
):
    for name, answer in [("Ana", "in"), ("Leo", "out"), ("Mia", "in")]:
        client = create_client(builder.create_member(group, display_name=name))
        put_rsvp(client, open_occurrence, answer=answer)
        clock.advance(minutes=21)
        run_worker()

    [message] = smtp_server.list_messages()
    assert message["Subject"] == "3 new answers in Football"
    assert "In: Ana, Mia\nOut: Leo" in get_body(message).replace("\r", "")


def test_digest_puts_a_single_list_of_names_on_its_own_line(
    digest_recipient, member_client, open_occurrence, clock, run_worker, smtp_server
):
    put_rsvp(member_client, open_occurrence, answer="out")

    clock.advance(minutes=61)
    run_worker()

    [message] = smtp_server.list_messages()
    assert "\nOut: " in get_body(message)


def test_digest_omits_the_recipients_own_answer(
    digest_recipient, admin_client, member_client, open_occurrence, clock, run_worker, smtp_server
):
    put_rsvp(member_client, open_occurrence, answer="in")
    put_rsvp(admin_client, open_occurrence, answer="in")

    clock.advance(minutes=61)
    run_worker()

    assert smtp_server.list_subjects() == ["1 new answer in Football"]


def test_digest_omits_an_answer_that_the_recipient_gave_for_a_member(
    digest_recipient, admin_client, member, open_occurrence, clock, run_worker, smtp_server
):
    response = admin_client.put(
        f"/occurrences/{open_occurrence.id}/rsvps/{member.id}", json={"answer": "in"}
    )

    clock.advance(minutes=61)
    run_worker()

    assert (response.status_code, smtp_server.list_messages(digest_recipient)) == (200, [])


def test_queued_answer_is_in_the_digest_of_the_hour_it_was_stored(
    digest_recipient, member_client, open_occurrence, clock, run_worker, smtp_server
):
    put_rsvp(member_client, open_occurrence, answer="in", queueAgeMs=2 * 3600 * 1000)

    clock.advance(minutes=61)
    run_worker()

    assert smtp_server.list_subjects() == ["1 new answer in Football"]


def test_next_hour_has_its_own_digest(
    digest_recipient, member_client, open_occurrence, clock, run_worker, smtp_server
):
    for answer in ("in", "out"):
        put_rsvp(member_client, open_occurrence, answer=answer)
        clock.advance(minutes=61)
        run_worker()

    assert smtp_server.list_subjects() == ["1 new answer in Football"] * 2


def test_digest_survives_the_account_deletion_of_its_first_answer(
    builder, group, digest_recipient, create_client, open_occurrence, clock, run_worker, smtp_server
):
    clients = [create_client(builder.create_member(group)) for _ in range(2)]
    for client in clients:
        put_rsvp(client, open_occurrence, answer="in")
    run_worker()

    clients[0].delete("/me")
    clock.advance(minutes=61)
    run_worker()

    assert smtp_server.list_subjects() == ["1 new answer in Football"]


def test_answer_of_a_deleted_account_is_not_announced(
    digest_recipient, member_client, open_occurrence, run_worker, load_rows
):
    put_rsvp(member_client, open_occurrence, answer="in")
    member_client.delete("/me")

    run_worker()

    assert load_rows(Delivery) == load_rows(OutboxEvent, OutboxEvent.processed_at.is_(None)) == []


def test_answers_of_one_poll_are_each_pushed_to_the_other_member(
    builder, group, create_client, register_device, open_occurrence, run_worker, push_sender
):
    ana, leo = [
        builder.create_member(group, display_name=name, premium=True) for name in ("Ana", "Leo")
    ]
    for user in (ana, leo):
        register_device(user, token=user.display_name)
        put_rsvp(create_client(user), open_occurrence, answer="in")

    run_worker()

    pushes = [(push.payload.data["userId"], push.payload.title) for push in push_sender.pushes]
    assert pushes == [(str(leo.id), "Ana is in"), (str(ana.id), "Leo is in")]


def test_query_count_of_a_poll_does_not_grow_with_the_answers(
    builder, group, digest_recipient, create_client, open_occurrence, run_worker, record_queries
):
    def count_queries(answer_count):
        for _ in range(answer_count):
            put_rsvp(create_client(builder.create_member(group)), open_occurrence, answer="in")
        with record_queries() as statements:
            run_worker()
        return len(statements)

    assert count_queries(5) == count_queries(1)
