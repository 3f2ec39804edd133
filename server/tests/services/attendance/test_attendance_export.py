import csv
import io
import json
from datetime import UTC, datetime
from itertools import islice
from unittest.mock import Mock

import pytest

from regulars.domain import spreadsheets
from regulars.domain.enums import Answer, Role, Status
from regulars.models import db
from regulars.services.attendance import attendance_export
from tests.support.attendance import create_past_occurrence, put_attendance
from tests.support.clients import get_error_code


def get_export(client, group, **query):
    return client.get(f"/groups/{group.id}/attendance-export", query_string=query)


def read_rows(client, group, delimiter=","):
    content = get_export(client, group, delimiter=delimiter).json["content"]
    file = io.TextIOWrapper(io.BytesIO(content.encode()), encoding="utf-8-sig", newline="")
    return list(csv.DictReader(file, delimiter=delimiter))


def test_content_starts_with_the_utf8_byte_order_mark(group, admin_client):
    assert get_export(admin_client, group).json["content"].encode().startswith(b"\xef\xbb\xbf")


@pytest.mark.parametrize("delimiter", [",", ";"])
def test_row_has_the_local_time_and_unmodified_text(builder, group, admin_client, delimiter):
    user = builder.create_member(group, display_name="Zoë Łęcka 李")
    occurrence = builder.create_occurrence(
        group, starts_at=datetime(2026, 7, 1, 23, 30, tzinfo=UTC), title='<b>"A"; b,\nc'
    )
    builder.create_rsvp(occurrence, user, guests=2)
    put_attendance(admin_client, occurrence, {user: True})

    assert read_rows(admin_client, group, delimiter) == [
        {
            "Date": "2026-07-02",
            "Time": "00:30",
            "Event": '<b>"A"; b,\nc',
            "Venue": "Riverside Park",
            "Member": "Zoë Łęcka 李",
            "Guests": "2",
            "Attendance": "Attended",
        }
    ]


def test_no_cell_starts_a_formula(builder, group, admin_client):
    user = builder.create_member(group, display_name="@me")
    create_past_occurrence(builder, group, [user], title="=1+1", venue_name="-2")

    (row,) = read_rows(admin_client, group)

    assert (row["Event"], row["Venue"], row["Member"]) == ("'=1+1", "'-2", "'@me")


def test_no_show_differs_from_unmarked(builder, group, admin_client, member):
    create_past_occurrence(builder, group, [member], days_ago=1)
    occurrence = create_past_occurrence(builder, group, [member], days_ago=2)
    put_attendance(admin_client, occurrence, {member: False})

    rows = read_rows(admin_client, group)

    assert [row["Attendance"] for row in rows] == ["No-show", "Not marked"]


def test_only_in_answers_of_the_groups_completed_occurrences_are_exported(
    builder, group, admin_client, member, open_occurrence
):
    builder.create_rsvp(open_occurrence, member)
    builder.create_rsvp(create_past_occurrence(builder, group), member, Answer.OUT)
    create_past_occurrence(builder, group, [member], status=Status.CANCELLED)
    create_past_occurrence(builder, builder.create_group(), [member])

    assert read_rows(admin_client, group) == []


@pytest.mark.parametrize(
    ("group_name", "expected"),
    [
        ("Café Club", "Cafe_Club_attendance_2027-01-10.csv"),
        ("../5/a: side?", "5_a_side_attendance_2027-01-10.csv"),
        ("読書会", "attendance_2027-01-10.csv"),
    ],
)
def test_file_name_is_sanitized(builder, create_client, group_name, expected):
    group = builder.create_group(name=group_name)
    client = create_client(builder.create_member(group, Role.ADMIN))

    assert get_export(client, group).json["fileName"] == expected


def test_member_cannot_export(group, member_client):
    assert get_error_code(get_export(member_client, group)) == "admin_required"


def test_unlisted_attendance_is_exported(builder, group, admin_client, member):
    put_attendance(admin_client, create_past_occurrence(builder, group), {member: True})

    (row,) = read_rows(admin_client, group)

    assert (row["Member"], row["Attendance"]) == (member.display_name, "Attended")


def test_occurrence_that_was_not_held_is_omitted(builder, group, admin_client, member):
    create_past_occurrence(builder, group, [member], is_not_held=True)

    assert read_rows(admin_client, group) == []


@pytest.fixture
def batched_history(builder, group, monkeypatch):
    """Three occurrences of two entries each, exported in batches of two and chunks of one row."""
    monkeypatch.setattr(attendance_export, "BATCH_ENTRY_COUNT", 4)
    monkeypatch.setattr(spreadsheets, "CHUNK_ROW_COUNT", 1)
    users = [builder.create_member(group, display_name=name) for name in ("Bo", "Al")]
    for days_ago in (1, 2, 3):
        create_past_occurrence(builder, group, users, days_ago, title=str(days_ago))


@pytest.mark.usefixtures("batched_history")
def test_rows_are_ordered_across_batches(group, admin_client):
    rows = read_rows(admin_client, group)

    assert [row["Event"] + row["Member"] for row in rows] == [
        f"{title}{name}" for title in "321" for name in ("Al", "Bo")
    ]


@pytest.mark.usefixtures("batched_history")
def test_no_connection_is_held_between_chunks(app, group, admin_client):
    with app.app_context():
        pool = db.engine.pool
    initial_count = pool.checkedout()

    counts = [pool.checkedout() for _ in get_export(admin_client, group).response]

    assert len(counts) > 6
    assert set(counts) == {initial_count}


@pytest.mark.usefixtures("batched_history")
def test_failure_mid_stream_leaves_invalid_json(group, admin_client, monkeypatch):
    chunks = iter(get_export(admin_client, group).response)
    received_chunks = list(islice(chunks, 3))
    monkeypatch.setattr(attendance_export, "load_entry_cells", Mock(side_effect=ConnectionError))

    with pytest.raises(ConnectionError):
        received_chunks.extend(chunks)

    with pytest.raises(json.JSONDecodeError):
        json.loads(b"".join(received_chunks))
