"""A POST or PUT with an `Idempotency-Key` takes effect once."""

from datetime import timedelta
from io import BytesIO

import pytest

from regulars.api import idempotency
from regulars.models import Group, MessageReport, Occurrence, Photo, Series, StoredResponse, User
from regulars.services.groups import groups
from regulars.tasks.cleanup import delete_expired_data
from tests.support.builders import PASSWORD, build_occurrence_body, build_series_body
from tests.support.chat import build_image_file, send_message
from tests.support.clients import get_error_code
from tests.support.series import SeriesClient

HEADERS = {"Idempotency-Key": "0b9f6a3e-5c1d-4e7a-9f20-6d8c4b2a1e57"}
GROUP_BODY = {"name": "Padel", "timeZone": "Europe/London"}
REGISTRATION_BODY = {"email": "pat@example.com", "password": PASSWORD, "displayName": "Pat"}
ONE_OFF_BODY = build_occurrence_body(rsvpLeadDays=7, reminderLeadHours=24)


@pytest.fixture
def free_client(builder, create_client):
    return create_client(builder.create_user())


def post_group(client, **fields):
    return client.post("/groups", json=GROUP_BODY | fields, headers=HEADERS)


def post_registration(client, **fields):
    return client.post("/auth/register", json=REGISTRATION_BODY | fields, headers=HEADERS)


def test_retry_of_a_free_users_group_returns_the_first_response(free_client):
    first = post_group(free_client)

    retry = post_group(free_client)

    assert (retry.status_code, retry.json) == (201, first.json)


@pytest.mark.parametrize(
    ("path", "body", "model"),
    [("series", build_series_body(), Series), ("occurrences", ONE_OFF_BODY, Occurrence)],
)
def test_retry_creates_no_second_row(admin_client, group, load_rows, path, body, model):
    for _ in range(2):
        response = admin_client.post(f"/groups/{group.id}/{path}", json=body, headers=HEADERS)

    assert [str(row.id) for row in load_rows(model)] == [response.json["id"]]


def test_retry_of_an_upload_creates_no_second_photo(member_client, group, load_rows):
    for _ in range(2):
        form = {"file": (BytesIO(build_image_file()), "a.jpg")}
        response = member_client.post(f"/groups/{group.id}/photos", data=form, headers=HEADERS)

    assert [str(photo.id) for photo in load_rows(Photo)] == [response.json["id"]]


def test_retry_of_a_registration_returns_a_working_session(anonymous_client):
    post_registration(anonymous_client)

    anonymous_client.token = post_registration(anonymous_client).json["token"]

    assert anonymous_client.get("/me").json["email"] == REGISTRATION_BODY["email"]


def test_registration_with_another_password_gets_no_session(anonymous_client):
    post_registration(anonymous_client)

    retry = post_registration(anonymous_client, password="another password")

    assert (get_error_code(retry), list(retry.json)) == ("email_taken", ["error"])


def test_stored_response_is_encrypted(anonymous_client, load_rows):
    token = post_registration(anonymous_client).json["token"]

    [stored] = load_rows(StoredResponse)

    assert token.encode() not in stored.encrypted_content


@pytest.mark.parametrize("headers", [HEADERS, {}])
def test_repeated_join_of_a_free_user_succeeds(free_client, group, headers):
    for _ in range(2):
        body = {"inviteCode": group.invite_code}
        response = free_client.post("/groups/join", json=body, headers=headers)

    assert (response.status_code, response.json["memberCount"]) == (200, 1)


@pytest.mark.parametrize("headers", [HEADERS, {}])
def test_repeated_report_is_stored_once(admin_client, member_client, group, load_rows, headers):
    message = send_message(admin_client, group)

    for _ in range(2):
        response = member_client.post(f"/messages/{message['id']}/reports", headers=headers)

    assert (response.status_code, len(load_rows(MessageReport))) == (204, 1)


def test_concurrent_retry_is_not_refused_for_the_free_limit(free_client, insert_request):
    retries = insert_request(groups, "add_membership", lambda: post_group(free_client))

    first = post_group(free_client)

    assert (retries[0].result().status_code, retries[0].result().json) == (201, first.json)


def test_concurrent_retry_that_succeeds_is_rolled_back(
    builder, create_client, insert_request, load_rows
):
    client = create_client(builder.create_user(premium=True))
    retries = insert_request(idempotency, "store_response", lambda: post_group(client))

    first = post_group(client)

    assert retries[0].result().json == first.json
    assert len(load_rows(Group)) == 1


def test_concurrent_registration_returns_the_first_session(
    anonymous_client, insert_request, load_rows
):
    retries = insert_request(
        idempotency, "store_response", lambda: post_registration(anonymous_client)
    )

    first = post_registration(anonymous_client)

    assert retries[0].result().json == first.json
    assert len(load_rows(User)) == 1


def test_edited_retry_is_refused_with_the_first_result(free_client):
    first = post_group(free_client)

    retry = post_group(free_client, name="Tennis")

    assert (get_error_code(retry), retry.json["firstResult"]) == ("already_saved", first.json)


def test_edit_of_a_one_off_applies_its_lead_time(admin_client, group):
    one_off = admin_client.post(f"/groups/{group.id}/occurrences", json=ONE_OFF_BODY).json

    edited = admin_client.put(
        f"/occurrences/{one_off['id']}",
        json=ONE_OFF_BODY | {"localDate": "2027-01-20", "rsvpLeadDays": 14},
    )

    assert edited.json["status"] == "open"


def test_refusal_leaves_the_key_unused(free_client):
    post_group(free_client, name="")

    assert post_group(free_client).status_code == 201


def test_key_is_scoped_to_its_user(free_client, builder, create_client):
    first = post_group(free_client)

    other = post_group(create_client(builder.create_user()))

    assert other.json["id"] != first.json["id"]


def test_requests_without_a_key_each_create_a_row(admin_client, group, load_rows):
    for _ in range(2):
        admin_client.post(f"/groups/{group.id}/series", json=build_series_body())

    assert len(load_rows(Series)) == 2


def test_short_key_is_refused(free_client):
    response = free_client.post("/groups", json=GROUP_BODY, headers={"Idempotency-Key": "1"})

    assert response.status_code == 422


@pytest.mark.parametrize(("age_hours", "row_count"), [(23, 1), (24, 0)])
def test_response_is_kept_for_a_day(free_client, clock, run_task, load_rows, age_hours, row_count):
    post_group(free_client)
    clock.now += timedelta(hours=age_hours)

    run_task(delete_expired_data)

    assert len(load_rows(StoredResponse)) == row_count


def test_retry_of_a_reviewed_series_edit_returns_the_first_response(
    admin_client, member_client, group
):
    series = SeriesClient(admin_client, member_client, group)
    fields = {"endDate": "2027-01-13", "fromOccurrenceId": series.get_id("01-19")}
    body = series.body | fields | {"planDigest": series.preview_edit(**fields)["planDigest"]}
    first = admin_client.put(series.path, json=body, headers=HEADERS)

    retry = admin_client.put(series.path, json=body, headers=HEADERS)

    assert (retry.status_code, retry.json) == (200, first.json)
