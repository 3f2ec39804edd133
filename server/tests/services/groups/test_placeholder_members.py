from datetime import date, timedelta

import pytest

from regulars.domain.enums import Answer, Role
from regulars.models import Group, Rsvp, User, db
from tests.support.attendance import put_attendance
from tests.support.clients import get_error_code, put_rsvp
from tests.support.concurrency import run_until_blocked
from tests.support.member_imports import (
    create_claim_path,
    find_member,
    get_member_list,
    post_import,
)
from tests.support.standing_answers import post_member_period

NAME = "Ola Reed"
CLAIM_BUTTON = "Yes, that’s me"


@pytest.fixture
def placeholder(admin_client, group, load_rows):
    post_import(admin_client, group, NAME)
    return load_rows(User, User.display_name == NAME)[0]


@pytest.fixture
def member_path(group, placeholder):
    return f"/groups/{group.id}/members/{placeholder.id}"


@pytest.fixture
def answer_for_placeholder(admin_client, placeholder):
    return lambda occurrence, answer="in": admin_client.put(
        f"/occurrences/{occurrence.id}/rsvps/{placeholder.id}", json={"answer": answer}
    )


@pytest.fixture
def record_attendance(builder, group, admin_client, clock):
    """Return a function that lets an occurrence pass at which `users` were In."""

    def complete_occurrence(*users, attended=True):
        occurrence = builder.create_occurrence(group)
        for user in users:
            builder.create_rsvp(occurrence, user)
        clock.now += timedelta(days=3)
        records = [{"userId": str(user.id), "attended": attended} for user in users]
        admin_client.put(f"/occurrences/{occurrence.id}/attendance", json={"records": records})
        return occurrence

    return complete_occurrence


@pytest.fixture
def claim_as(admin_client, group, placeholder, create_browser):
    def press_claim_button(user):
        path = create_claim_path(admin_client, group, placeholder.id)
        return create_browser(user).visit(path).press(CLAIM_BUTTON)

    return press_claim_button


def get_occurrence(client, occurrence):
    return client.get(f"/occurrences/{occurrence.id}").json


def test_admins_answer_counts_towards_the_threshold(builder, group, answer_for_placeholder):
    occurrence = answer_for_placeholder(builder.create_occurrence(group, threshold=1)).json

    assert (occurrence["rosterCount"], occurrence["status"]) == (1, "confirmed")


def test_roster_marks_who_has_no_account(admin_client, placeholder, open_occurrence):
    roster = get_occurrence(admin_client, open_occurrence)["roster"]

    assert [entry["displayName"] for entry in roster if entry["isPlaceholder"]] == [NAME]


def test_attendance_is_recorded(admin_client, group, placeholder, record_attendance):
    record_attendance(placeholder)

    rate = find_member(admin_client, group, NAME)["attendanceRate"]

    assert rate == {"attendedCount": 1, "occurrenceCount": 1}


def test_placeholder_is_listed_as_unreachable(admin_client, group, placeholder):
    assert find_member(admin_client, group, NAME)["isUnreachable"]


def test_placeholder_cannot_be_promoted(admin_client, member_path):
    assert get_error_code(admin_client.patch(member_path, json={"role": "admin"})) == "no_account"


def test_placeholder_is_no_successor(admin_client, group, placeholder, builder, create_client):
    later_member = builder.create_member(group, is_email_verified=False)

    admin_client.delete("/me")

    assert create_client(later_member).get(f"/groups/{group.id}").json["role"] == "admin"


def test_read_only_admin_can_delete_a_group_of_placeholders(builder, create_client, clock):
    user = builder.create_member(
        builder.create_group(), premium=True, premium_until=clock.now + timedelta(days=1)
    )
    group, client = builder.create_group(), create_client(user)
    builder.create_membership(group, user, role=Role.ADMIN)
    post_import(client, group, NAME)
    clock.now += timedelta(days=2)

    assert client.get(f"/groups/{group.id}").json["isOnlyAccount"]
    assert client.delete(f"/groups/{group.id}").status_code == 204


def test_placeholders_are_deleted_with_the_last_account(admin_client, placeholder, load_rows):
    admin_client.delete("/me")

    assert load_rows(Group) + load_rows(User) == []


def test_placeholders_are_deleted_with_their_group(admin_client, group, placeholder, load_rows):
    admin_client.delete(f"/groups/{group.id}")

    assert load_rows(User, User.id == placeholder.id) == []


def test_removal_deletes_the_name_and_keeps_the_code(admin_client, group, member_path, load_rows):
    admin_client.delete(member_path)

    assert load_rows(User, User.display_name == NAME) == []
    assert load_rows(Group)[0].invite_code == group.invite_code


def test_removal_keeps_past_rosters(admin_client, placeholder, member_path, record_attendance):
    occurrence = record_attendance(placeholder)

    admin_client.delete(member_path)

    assert get_occurrence(admin_client, occurrence)["rosterCount"] == 1


def test_name_of_a_removed_member_can_be_added_again(
    admin_client, group, placeholder, member_path, record_attendance
):
    record_attendance(placeholder)
    admin_client.delete(member_path)

    post_import(admin_client, group, NAME)

    assert find_member(admin_client, group, f"{NAME} #2")["isPlaceholder"]


def test_member_with_an_account_has_no_claim_link(admin_client, group, member):
    response = admin_client.post(f"/groups/{group.id}/members/{member.id}/claim-link")

    assert get_error_code(response) == "has_account"


def test_claim_replaces_the_placeholder_and_keeps_its_history(
    admin_client, group, builder, placeholder, record_attendance, claim_as
):
    record_attendance(placeholder)
    for _ in range(3):
        record_attendance(placeholder, attended=False)
    before = find_member(admin_client, group, NAME)
    user = builder.create_user(display_name=NAME)

    claim_as(user)

    changes = {"userId": str(user.id), "isPlaceholder": False, "isUnreachable": False}
    assert get_member_list(admin_client, group)["items"][1:] == [before | changes]


def test_claim_keeps_the_spot_and_lands_on_the_occurrence(
    admin_client, builder, group, answer_for_placeholder, claim_as, load_rows
):
    occurrence = builder.create_occurrence(group, capacity=1)
    answer_for_placeholder(occurrence)
    put_rsvp(admin_client, occurrence, answer="in")
    user = builder.create_user()

    browser = claim_as(user)

    assert browser.path == f"/events/{occurrence.id}"
    assert [rsvp.user_id for rsvp in load_rows(Rsvp, Rsvp.is_on_roster)] == [user.id]


@pytest.mark.parametrize(
    ("placeholder_answer", "own_answer", "expected_answer"),
    [("in", "in", Answer.IN), ("in", "out", Answer.OUT), ("out", "in", Answer.IN)],
)
@pytest.mark.parametrize("capacity", [1, None])
def test_claim_by_a_member_leaves_one_answer(
    builder,
    group,
    member,
    member_client,
    answer_for_placeholder,
    claim_as,
    load_rows,
    capacity,
    placeholder_answer,
    own_answer,
    expected_answer,
):
    occurrence = builder.create_occurrence(group, capacity=capacity)
    answer_for_placeholder(occurrence, placeholder_answer)
    put_rsvp(member_client, occurrence, answer=own_answer)

    claim_as(member)

    [rsvp] = load_rows(Rsvp)
    view = get_occurrence(member_client, occurrence)
    assert (rsvp.user_id, rsvp.answer) == (member.id, expected_answer)
    assert (view["rosterCount"], view["waitlistCount"]) == (expected_answer is Answer.IN, 0)


def test_claim_by_a_member_counts_a_shared_occurrence_once(
    admin_client, group, member, placeholder, record_attendance, claim_as
):
    record_attendance(placeholder, member)
    record_attendance(placeholder)

    claim_as(member)

    rate = find_member(admin_client, group, member.display_name)["attendanceRate"]
    assert rate == {"attendedCount": 2, "occurrenceCount": 2}


def test_claim_keeps_the_recorded_guests(
    admin_client, member, placeholder, record_attendance, claim_as
):
    occurrence = record_attendance(placeholder)
    put_attendance(admin_client, occurrence, {placeholder: True}, {placeholder: 2})

    claim_as(member)

    [entry] = admin_client.get(f"/occurrences/{occurrence.id}/attendance").json["entries"]
    assert (entry["userId"], entry["guests"]) == (str(member.id), 2)


def test_claim_does_not_change_which_group_stays_writable(
    builder, create_client, placeholder, clock, claim_as
):
    clock.now += timedelta(days=1)
    first_group = builder.create_group()
    user = builder.create_member(
        first_group, premium=True, premium_until=clock.now + timedelta(days=1)
    )

    claim_as(user)

    clock.now += timedelta(days=2)
    assert not create_client(user).get(f"/groups/{first_group.id}").json["isReadOnly"]


def test_claim_page_explains_the_tier_limit(
    admin_client, builder, group, placeholder, create_browser
):
    browser = create_browser(builder.create_member(builder.create_group()))

    browser.visit(create_claim_path(admin_client, group, placeholder.id))

    assert "The free plan includes one group" in browser.text
    assert CLAIM_BUTTON not in browser.list_controls()


@pytest.mark.parametrize("cause", ["used", "replaced", "removed", "expired"])
def test_claim_link_ends(
    admin_client, group, member, placeholder, member_path, create_browser, clock, cause
):
    path = create_claim_path(admin_client, group, placeholder.id)
    end_link_by_cause = {
        "used": lambda: create_browser(member).visit(path).press(CLAIM_BUTTON),
        "replaced": lambda: create_claim_path(admin_client, group, placeholder.id),
        "removed": lambda: admin_client.delete(member_path),
        "expired": lambda: setattr(clock, "now", clock.now + timedelta(days=30)),
    }

    end_link_by_cause[cause]()

    assert create_browser().visit(path).response.status_code == 410


class TestMergeByAdmin:
    @pytest.fixture
    def namesake(self, builder, group, placeholder):
        return builder.create_member(group, display_name=NAME)

    @pytest.fixture
    def merge_into(self, admin_client, member_path):
        return lambda user: admin_client.post(f"{member_path}/merge", json={"userId": str(user.id)})

    def test_member_gets_the_history_and_the_name_without_a_suffix(
        self, admin_client, group, placeholder, namesake, record_attendance, merge_into
    ):
        record_attendance(placeholder)

        merge_into(namesake)

        [member] = get_member_list(admin_client, group)["items"][1:]
        assert (member["userId"], member["displayName"]) == (str(namesake.id), NAME)
        assert member["attendanceRate"] == {"attendedCount": 1, "occurrenceCount": 1}

    def test_roster_counts_the_person_once(
        self, builder, admin_client, open_occurrence, namesake, answer_for_placeholder, merge_into
    ):
        answer_for_placeholder(open_occurrence)
        builder.create_rsvp(open_occurrence, namesake)

        merge_into(namesake)

        assert get_occurrence(admin_client, open_occurrence)["rosterCount"] == 1

    def test_suffix_stays_while_another_member_has_the_name(
        self, builder, admin_client, group, member, merge_into
    ):
        user = builder.create_member(group, display_name=member.display_name)

        merge_into(user)

        assert find_member(admin_client, group, f"{member.display_name} #2") is not None

    def test_concurrent_later_away_period_of_the_member_still_applies(
        self, app, admin_client, group, placeholder, namesake, merge_into, load_rows
    ):
        post_member_period(admin_client, group, placeholder.id, "01-20")
        with app.app_context():
            db.session.get_one(User, namesake.id).away_until = date(2027, 3, 1)
            db.session.flush()
            merge = run_until_blocked(app, lambda: merge_into(namesake))
            db.session.commit()

        assert merge.result().status_code == 204
        assert load_rows(User, User.id == namesake.id)[0].away_until == date(2027, 3, 1)

    def test_placeholder_is_no_target(self, placeholder, merge_into):
        assert get_error_code(merge_into(placeholder)) == "no_account"

    def test_non_member_is_no_target(self, builder, merge_into):
        assert get_error_code(merge_into(builder.create_user())) == "not_found"
