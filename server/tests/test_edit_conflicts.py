"""An edit with `baseValues` never undoes a change that was saved while its form was open."""

from datetime import timedelta

import pytest

from tests.support.builders import build_occurrence_body, build_series_body
from tests.support.clients import get_error_code, put_rsvp


class Form:
    """Edits the resource at `path`. Each `save` starts from the same loaded `values`."""

    def __init__(self, client, path, values):
        self.client, self.path, self.values = client, path, values

    def build_body(self, **changes):
        return self.values | {"baseValues": self.values} | changes

    def save(self, **changes):
        return self.client.put(self.path, json=self.build_body(**changes))


@pytest.fixture
def group_form(admin_client, group):
    values = {"name": "Football", "timeZone": "Europe/London", "defaultThreshold": 0}
    return Form(admin_client, f"/groups/{group.id}", values)


@pytest.fixture
def series_form(admin_client, group):
    values = build_series_body(capacity=None)
    series = admin_client.post(f"/groups/{group.id}/series", json=values).json
    return Form(admin_client, f"/series/{series['id']}", values)


@pytest.fixture
def occurrence_form(admin_client, open_occurrence):
    values = build_occurrence_body(lat=None, lng=None, capacity=None)
    return Form(admin_client, f"/occurrences/{open_occurrence.id}", values)


@pytest.mark.parametrize(
    ("form_name", "text_field", "number_field"),
    [
        ("group_form", "name", "defaultThreshold"),
        ("series_form", "title", "threshold"),
        ("occurrence_form", "title", "threshold"),
    ],
)
class TestEveryForm:
    @pytest.fixture
    def form(self, request, form_name, text_field, number_field):
        return request.getfixturevalue(form_name)

    def test_changes_of_different_fields_are_merged(self, form, text_field, number_field):
        form.save(**{number_field: 8})

        saved = form.save(**{text_field: "Padel"}).json

        assert (saved[text_field], saved[number_field]) == ("Padel", 8)

    def test_changes_of_one_field_conflict(self, form, text_field):
        form.save(**{text_field: "Tennis"})

        response = form.save(**{text_field: "Padel"})

        assert (response.status_code, get_error_code(response)) == (409, "edit_conflict")
        assert response.json["conflictingFields"] == [text_field]
        assert response.json["currentValues"][text_field] == "Tennis"

    def test_current_values_as_the_base_overwrite(self, form, text_field):
        form.save(**{text_field: "Tennis"})
        current_values = form.save(**{text_field: "Padel"}).json["currentValues"]

        response = form.save(baseValues=current_values, **{text_field: "Padel"})

        assert response.json[text_field] == "Padel"

    def test_repeated_save_succeeds(self, form, text_field):
        form.save(**{text_field: "Padel"})

        assert form.save(**{text_field: "Padel"}).status_code == 200

    def test_request_without_base_values_overwrites(self, form, number_field):
        form.save(**{number_field: 8})

        assert form.client.put(form.path, json=form.values).json[number_field] == 0


def test_answer_does_not_conflict_with_an_edit(occurrence_form, member_client, open_occurrence):
    put_rsvp(member_client, open_occurrence, answer="in")

    saved = occurrence_form.save(title="Cup final").json

    assert (saved["title"], saved["rosterCount"]) == ("Cup final", 1)


def test_stale_form_keeps_a_newer_start(occurrence_form):
    occurrence_form.save(localDate="2027-01-14", startLocal="20:00")

    assert occurrence_form.save(title="Cup final").json["localStartsAt"] == "2027-01-14T20:00:00"


@pytest.mark.parametrize(
    ("newer_changes", "changes", "expected_fields"),
    [
        ({"lat": 51.5, "lng": -0.1}, {"venueName": "Astro"}, ["lat", "lng", "venueName"]),
        ({"localDate": "2027-01-14"}, {"startLocal": "20:00"}, ["localDate", "startLocal"]),
        ({"threshold": 12}, {"capacity": 10}, ["threshold"]),
    ],
)
def test_dependent_fields_conflict(occurrence_form, newer_changes, changes, expected_fields):
    occurrence_form.save(**newer_changes)

    assert occurrence_form.save(**changes).json["conflictingFields"] == expected_fields


def preview_edit(form, **changes):
    return form.client.post(f"{form.path}/preview", json=form.build_body(**changes))


def test_review_of_a_stale_form_shows_only_its_own_change(series_form):
    series_form.save(startLocal="20:00")

    plan = preview_edit(series_form, title="Padel").json

    assert {name for item in plan["occurrences"] for name in item["changedFields"]} == {"title"}


def test_review_reports_a_conflict(series_form):
    series_form.save(title="Tennis")

    assert get_error_code(preview_edit(series_form, title="Padel")) == "edit_conflict"


def test_reviewed_edit_keeps_a_change_made_during_the_review(series_form):
    plan = preview_edit(series_form, title="Padel").json
    series_form.save(threshold=8)

    saved = series_form.save(title="Padel", planDigest=plan["planDigest"]).json

    assert (saved["title"], saved["threshold"]) == ("Padel", 8)


class TestAnswerForMember:
    @pytest.fixture
    def form(self, admin_client, member_client, member, open_occurrence):
        put_rsvp(member_client, open_occurrence, answer="in")
        path = f"/occurrences/{open_occurrence.id}/rsvps/{member.id}"
        return Form(admin_client, path, {"answer": "in", "guests": 0})

    @pytest.mark.parametrize("answer", ["in", "out"])
    def test_newer_guest_conflicts(self, form, member_client, open_occurrence, answer):
        put_rsvp(member_client, open_occurrence, answer="in", guests=1)

        response = form.save(answer=answer)

        assert response.json["currentValues"] == {
            "answer": "in",
            "guests": 1,
            "waitlistPosition": None,
        }

    def test_same_newer_answer_does_not_conflict(self, form, member_client, open_occurrence):
        put_rsvp(member_client, open_occurrence, answer="out")

        assert form.save(answer="out", guests=2).status_code == 200

    def test_answer_of_another_member_does_not_conflict(self, form, admin_client, open_occurrence):
        put_rsvp(admin_client, open_occurrence, answer="in")

        assert form.save(guests=2).json["rosterCount"] == 4

    def test_request_without_base_values_overwrites(self, form, member_client, open_occurrence):
        put_rsvp(member_client, open_occurrence, answer="in", guests=1)

        assert form.client.put(form.path, json=form.values).json["rosterCount"] == 1


class TestAttendance:
    @pytest.fixture
    def save_sheet(self, builder, group, admin, member, admin_client):
        """Return a function of the admin's and the member's values, and of their base values."""
        occurrence = builder.create_occurrence(group, timedelta(days=-1))
        for user in (admin, member):
            builder.create_rsvp(occurrence, user)
        user_ids = [str(admin.id), str(member.id)]

        def put_sheet(values, base_values):
            body = {
                "records": [
                    {"userId": user_id, "attended": attended}
                    for user_id, attended in zip(user_ids, values, strict=True)
                ],
                "baseValues": dict(zip(user_ids, base_values, strict=True)),
            }
            return admin_client.put(f"/occurrences/{occurrence.id}/attendance", json=body)

        return put_sheet

    def test_unsaved_sheet_conflicts_with_a_newer_no_show(self, save_sheet, member):
        save_sheet([True, False], [None, None])

        response = save_sheet([True, True], [None, None])

        assert response.json["conflictingFields"] == [str(member.id)]

    def test_corrections_of_different_members_are_merged(self, save_sheet):
        save_sheet([True, True], [None, None])
        save_sheet([False, True], [True, True])

        sheet = save_sheet([True, False], [True, True]).json

        assert [entry["attended"] for entry in sheet["entries"]] == [False, False]


def test_group_notification_switch_leaves_the_others_alone(admin_client, group):
    path = f"/groups/{group.id}/notification-settings"
    admin_client.put(f"{path}/chat", json={"isEnabled": False})

    items = admin_client.put(f"{path}/reminder", json={"isEnabled": False}).json["items"]

    assert {item["type"] for item in items if not item["isEnabled"]} == {"chat", "reminder"}
