"""The notifications that a mute and the group's Event status switch suppress."""

import pytest

from regulars.domain.enums import Answer
from tests.support.chat import send_message
from tests.support.clients import put_rsvp


@pytest.fixture
def set_muted(member_client, group):
    return lambda is_muted: member_client.put(
        f"/groups/{group.id}/mute", json={"isMuted": is_muted}
    )


@pytest.fixture
def muted_member(member, set_muted):
    set_muted(True)
    return member


@pytest.fixture
def switched_off(admin_client, group):
    path = f"/groups/{group.id}/notification-settings/event_status"
    admin_client.put(path, json={"isEnabled": False})


def test_mute_is_shown_to_its_member_only(muted_member, member_client, admin_client, group):
    assert member_client.get("/groups").json["items"][0]["isMuted"] is True
    assert member_client.get(f"/groups/{group.id}").json["isMuted"] is True
    assert admin_client.get(f"/groups/{group.id}").json["isMuted"] is False


def test_muted_member_gets_no_invitation(muted_member, open_rsvp, flush_headings):
    open_rsvp()

    assert flush_headings(muted_member) == []


def test_unmuted_member_gets_invitations_again(muted_member, set_muted, open_rsvp, flush_emails):
    set_muted(False)

    open_rsvp()

    assert len(flush_emails(muted_member)) == 1


def test_muted_member_gets_no_chat_push(
    muted_member, admin_client, group, register_device, run_worker, push_sender
):
    register_device(muted_member)
    send_message(admin_client, group)

    run_worker()

    assert len(push_sender.pushes) == 0


def test_muted_admin_is_notified_of_a_report(
    builder, group, admin, admin_client, member_client, create_client, flush_headings
):
    admin_client.put(f"/groups/{group.id}/mute", json={"isMuted": True})
    message = send_message(member_client, group)

    create_client(builder.create_member(group)).post(f"/messages/{message['id']}/reports")

    assert flush_headings(admin) == ["A message was reported in Football"]


@pytest.mark.parametrize(("answer", "expected_count"), [(Answer.IN, 1), (Answer.OUT, 0), (None, 0)])
@pytest.mark.parametrize("change", ["move", "cancellation", "confirmation", "group deletion"])
def test_muted_member_is_notified_only_of_occurrences_that_they_are_in(
    builder,
    group,
    muted_member,
    admin_client,
    edit_occurrence,
    flush_emails,
    change,
    answer,
    expected_count,
):
    occurrence = builder.create_occurrence(group, threshold=2)
    if answer is not None:
        builder.create_rsvp(occurrence, muted_member, answer)

    {
        "move": lambda: edit_occurrence(occurrence, startLocal="20:00", threshold=2),
        "cancellation": lambda: admin_client.post(f"/occurrences/{occurrence.id}/cancel"),
        "confirmation": lambda: put_rsvp(admin_client, occurrence, answer="in", guests=1),
        "group deletion": lambda: admin_client.delete(f"/groups/{group.id}"),
    }[change]()

    assert len(flush_emails(muted_member)) == expected_count


def test_cancellation_and_restoration_ignore_the_switch(
    switched_off, member, post_action, flush_headings
):
    post_action("cancel")
    flush_headings(member)
    post_action("restore")

    assert flush_headings(member) == ["Cancelled", "Back on"]


def test_move_ignores_the_switch(switched_off, member, edit_occurrence, flush_headings):
    edit_occurrence(startLocal="20:00")

    assert flush_headings(member) == ["Moved"]


def test_promotion_ignores_the_switch(
    switched_off, builder, group, member, member_client, admin_client, flush_headings
):
    occurrence = builder.create_occurrence(group, capacity=1)
    put_rsvp(admin_client, occurrence, answer="in")
    put_rsvp(member_client, occurrence, answer="in")

    put_rsvp(admin_client, occurrence, answer="out")

    assert flush_headings(member) == ["You got a spot"]


def test_switch_stops_a_new_note_and_a_confirmation(
    switched_off, builder, member, open_occurrence, edit_occurrence, flush_headings
):
    builder.create_rsvp(open_occurrence, member)

    edit_occurrence(note="Side gate", threshold=1)

    assert flush_headings(member) == []
