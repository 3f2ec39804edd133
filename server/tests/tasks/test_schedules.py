from datetime import timedelta
from functools import partial

import pytest

from regulars.domain.enums import OutboxKind, Role, Status
from regulars.models import Group, Occurrence, OutboxEvent, db
from regulars.services.occurrences import occurrence_changes
from regulars.tasks.schedules import (
    generate_due_occurrences,
    process_due_occurrences,
)
from tests.support.builders import build_series_body
from tests.support.concurrency import run_simultaneously


@pytest.fixture
def run_on_two_workers(run_task):
    return lambda task: run_simultaneously([partial(run_task, task)] * 2)


def test_generation_on_two_workers_adds_the_new_week_once(
    admin_client, group, clock, run_on_two_workers, load_rows
):
    admin_client.post(f"/groups/{group.id}/series", json=build_series_body())
    clock.advance(days=7)

    run_on_two_workers(generate_due_occurrences)

    assert len(load_rows(Occurrence)) == 9


def test_opening_is_announced_once(builder, group, clock, run_on_two_workers, load_rows):
    builder.create_occurrence(group, timedelta(days=8))
    clock.advance(days=1)

    run_on_two_workers(process_due_occurrences)

    assert [event.kind for event in load_rows(OutboxEvent)] == [OutboxKind.RSVP_OPENED]


def test_opening_reaches_open_sockets(
    builder, group, clock, run_task, member_client, connect_socket
):
    builder.create_occurrence(group, timedelta(days=8))
    socket = connect_socket(member_client)
    clock.advance(days=1)

    run_task(process_due_occurrences)

    assert socket.wait_for_event("occurrence.status")["status"] == "open"


def test_reminder_is_enqueued_once(open_occurrence, clock, run_on_two_workers, load_rows):
    clock.advance(days=1)

    run_on_two_workers(process_due_occurrences)

    assert [event.kind for event in load_rows(OutboxEvent)] == [OutboxKind.REMINDER]


def test_cancelled_occurrence_gets_no_reminder(builder, group, clock, run_task, load_rows):
    builder.create_occurrence(group, status=Status.CANCELLED)
    clock.advance(days=1)

    run_task(process_due_occurrences)

    assert load_rows(OutboxEvent) == []


def test_occurrence_completes_at_its_end(open_occurrence, clock, run_task, load_rows):
    clock.now = open_occurrence.ends_at

    run_task(process_due_occurrences)

    assert load_rows(Occurrence)[0].status is Status.COMPLETED


def test_failing_occurrence_does_not_block_the_others(
    builder, group, clock, run_task, load_rows, monkeypatch
):
    def fail_for_title(occurrence):
        if occurrence.title == "Failing":
            raise RuntimeError("Injected failure")

    monkeypatch.setattr(occurrence_changes, "update_status_message", fail_for_title)
    for title in ("Failing", "Valid", "Failing"):
        builder.create_occurrence(group, title=title)
    clock.advance(days=3)

    run_task(process_due_occurrences)

    completed = load_rows(Occurrence, Occurrence.status == Status.COMPLETED)
    assert [occurrence.title for occurrence in completed] == ["Valid"]


def test_failing_series_does_not_block_the_others(
    app, builder, create_client, clock, run_task, load_rows
):
    failing_group, valid_group = builder.create_group(), builder.create_group()
    for group in (failing_group, valid_group):
        client = create_client(builder.create_member(group, Role.ADMIN))
        client.post(f"/groups/{group.id}/series", json=build_series_body())
    with app.app_context():
        db.session.get_one(Group, failing_group.id).time_zone = "Removed/Zone"
        db.session.commit()
    clock.advance(days=7)

    run_task(generate_due_occurrences)

    assert len(load_rows(Occurrence, Occurrence.group_id == valid_group.id)) == 9
