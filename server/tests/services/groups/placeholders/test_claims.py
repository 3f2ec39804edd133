from datetime import date, timedelta

import pytest

from regulars.domain.enums import Answer
from regulars.models import Rsvp, User, db
from tests.support.attendance import put_attendance
from tests.support.clients import get_error_code, get_occurrence, put_rsvp
from tests.support.concurrency import run_until_blocked
from tests.support.member_imports import (
    PLACEHOLDER_NAME,
    create_claim_path,
    find_member,
    get_member_list,
)
from tests.support.standing_answers import post_member_period

CLAIM_BUTTON = "Yes, that’s me"


@pytest.fixture
def claim_as(admin_client, group, placeholder, create_browser):
    def press_claim_button(user):
        path = create_claim_path(admin_client, group, placeholder.id)
        return create_browser(user).visit(path).press(CLAIM_BUTTON)

    return press_claim_button


def test_member_with_an_account_has_no_claim_link(admin_client, group, member):
    response = admin_client.post(f"/groups/{group.id}/members/{member.id}/claim-link")

    assert get_error_code(response) == "has_account"


def test_claim_replaces_the_placeholder_and_keeps_its_history(
    admin_client, group, builder, placeholder, record_attendance, claim_as
):
    record_attendance(placeholder)
    for _ in range(3):
        record_attendance(placeholder, attended=False)
    before = find_member(admin_client, group, PLACEHOLDER_NAME)
    user = builder.create_user(display_name=PLACEHOLDER_NAME)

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
        return builder.create_member(group, display_name=PLACEHOLDER_NAME)

    @pytest.fixture
    def merge_into(self, admin_client, member_path):
        return lambda user: admin_client.post(f"{member_path}/merge", json={"userId": str(user.id)})

    def test_member_gets_the_history_and_the_name_without_a_suffix(
        self, admin_client, group, placeholder, namesake, record_attendance, merge_into
    ):
        record_attendance(placeholder)

        merge_into(namesake)

        [member] = get_member_list(admin_client, group)["items"][1:]
        assert (member["userId"], member["displayName"]) == (str(namesake.id), PLACEHOLDER_NAME)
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
