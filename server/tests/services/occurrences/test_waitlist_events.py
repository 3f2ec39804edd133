import json
from uuid import UUID

import pytest
from hypothesis import given
from hypothesis import strategies as st

from regulars.domain.enums import Answer
from regulars.schemas.rsvps import RosterEntry
from regulars.services.occurrences.waitlist_moves import MovedEntry, compact_entries
from tests.support.clients import put_rsvp

WAITLIST_LENGTH = 20
MAX_DROPOUT_EVENT_BYTES = 2000


@pytest.fixture
def occurrence(builder, group):
    return builder.create_occurrence(group, capacity=1)


@pytest.fixture
def clients(builder, group, create_client, occurrence):
    """The index of each client is its waitlist position, and the first is on the roster."""
    member_clients = [
        create_client(builder.create_member(group)) for _ in range(1 + WAITLIST_LENGTH)
    ]
    for client in member_clients:
        put_rsvp(client, occurrence, answer="in")
    return member_clients


@pytest.fixture
def submit_dropout(admin_client, connect_socket, occurrence):
    """Return a function that answers Out for a client, and returns the event of that change."""

    def send_out_answer(client):
        socket = connect_socket(admin_client)
        version = put_rsvp(client, occurrence, answer="out").json["version"]
        while (event := socket.wait_for_event("rsvp.changed"))["version"] != version:
            pass
        return event | {"earlierEvents": []}

    return send_out_answer


def test_dropout_sends_only_its_row_and_the_promoted_row(clients, submit_dropout):
    event = submit_dropout(clients[0])

    assert [(entry["answer"], entry["waitlistPosition"]) for entry in event["entries"]] == [
        ("out", None),
        ("in", None),
    ]
    assert event["vacatedWaitlistPositions"] == [1]
    assert len(json.dumps(event)) <= MAX_DROPOUT_EVENT_BYTES


def test_leaving_the_waitlist_vacates_that_position(clients, submit_dropout):
    assert submit_dropout(clients[5])["vacatedWaitlistPositions"] == [5]


def test_renumbering_skips_a_version_for_apps_that_cannot_apply_it(clients, submit_dropout):
    event = submit_dropout(clients[5])

    assert event["version"] == event["previousVersion"] + 2


def test_leaving_the_last_position_skips_no_version(clients, submit_dropout):
    event = submit_dropout(clients[-1])

    assert event["version"] == event["previousVersion"] + 1


def build_entry(entry_class, index, position, **fields):
    return entry_class(
        user_id=UUID(int=index),
        display_name=f"Member {index}",
        avatar_url=None,
        is_placeholder=False,
        answer=Answer.IN,
        guests=0,
        note="",
        waitlist_position=position,
        is_answered_by_admin=False,
        updated_at=None,
        **fields,
    )


INDEXES = st.sets(st.integers(1, 12))


@given(removals=st.lists(INDEXES, max_size=3), annotated=INDEXES)
def test_compacted_entries_reproduce_every_position(removals, annotated):
    """Each user's index is their initial position. `annotated` rows change but stay waitlisted."""
    initial_waitlist = waitlist = list(range(1, 13))
    entries = [build_entry(RosterEntry, index, index) for index in annotated]
    for removed in removals:
        remaining = [index for index in waitlist if index not in removed]
        entries += [build_entry(RosterEntry, index, None) for index in removed & set(waitlist)]
        entries += [
            build_entry(MovedEntry, index, position, offset=offset)
            for position, index in enumerate(remaining, 1)
            if (offset := waitlist.index(index) + 1 - position)
        ]
        waitlist = remaining

    sent_entries, vacated_positions = compact_entries(entries)

    positions = {
        index: index - sum(vacated < index for vacated in vacated_positions)
        for index in initial_waitlist
    } | {entry.user_id.int: entry.waitlist_position for entry in sent_entries}
    assert [positions[index] for index in waitlist] == list(range(1, len(waitlist) + 1))
