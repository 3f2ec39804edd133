from datetime import timedelta
from functools import partial

import pytest

from regulars.domain.enums import CostMode
from tests.support.attendance import create_past_occurrence, put_attendance
from tests.support.builders import build_occurrence_body
from tests.support.clients import get_error_code
from tests.support.costs import get_balances, put_cost_settings, record_payment


def put_cost(admin_client, occurrence, **body):
    return admin_client.put(f"/occurrences/{occurrence.id}/cost", json=body)


def test_nobody_owes_before_attendance_is_saved(builder, group, member, get_owed_amounts):
    create_past_occurrence(builder, group, [member], cost_minor=6000)

    assert get_owed_amounts(member) == [0]


@pytest.mark.parametrize(("cost_minor", "expected"), [(6000, True), (None, False)])
def test_sheet_says_whether_saving_charges(builder, group, admin_client, cost_minor, expected):
    occurrence = create_past_occurrence(builder, group, cost_minor=cost_minor)

    assert admin_client.get(f"/occurrences/{occurrence.id}/attendance").json["hasCost"] is expected


def test_shares_sum_to_an_indivisible_total(admin, member, other_member, charge, get_owed_amounts):
    charge([admin, member, other_member], 1000)

    assert sorted(get_owed_amounts(admin, member, other_member)) == [333, 333, 334]


@pytest.mark.parametrize(
    ("cost_mode", "expected"), [(CostMode.TOTAL, [450, 150]), (CostMode.PER_PERSON, [1800, 600])]
)
def test_guests_are_charged_to_their_host(
    builder, group, admin_client, member, other_member, get_owed_amounts, cost_mode, expected
):
    occurrence = create_past_occurrence(
        builder, group, [other_member], cost_minor=600, cost_mode=cost_mode
    )
    builder.create_rsvp(occurrence, member, guests=2)

    put_attendance(admin_client, occurrence, {member: True, other_member: True})

    assert get_owed_amounts(member, other_member) == expected


@pytest.mark.parametrize(("charges_no_shows", "expected"), [(False, [600, 0]), (True, [300, 300])])
def test_no_show_pays_only_if_the_group_says_so(
    group, admin_client, member, other_member, charge, get_owed_amounts, charges_no_shows, expected
):
    put_cost_settings(admin_client, group, chargesNoShows=charges_no_shows)
    occurrence = charge([member, other_member], 600)

    put_attendance(admin_client, occurrence, {member: True, other_member: False})

    assert get_owed_amounts(member, other_member) == expected


def test_unlisted_attendee_pays_a_share(
    admin_client, member, other_member, charge, get_owed_amounts
):
    occurrence = charge([member], 600)

    put_attendance(admin_client, occurrence, {member: True, other_member: True})

    assert get_owed_amounts(member, other_member) == [300, 300]


def test_nobody_is_charged_if_nobody_attended(admin_client, member, charge, get_owed_amounts):
    occurrence = charge([member], 600)

    put_attendance(admin_client, occurrence, {member: False})

    assert get_owed_amounts(member) == [0]
    assert admin_client.get(f"/occurrences/{occurrence.id}").json["chargedCount"] == 0


def test_not_held_occurrence_costs_nothing(admin_client, member, charge, get_owed_amounts):
    occurrence = charge([member], 600)

    admin_client.put(f"/occurrences/{occurrence.id}/not-held")

    assert get_owed_amounts(member) == [0]


def test_undoing_not_held_restores_the_same_shares(
    admin_client, admin, member, other_member, charge, get_owed_amounts
):
    occurrence = charge([admin, member, other_member], 1000)
    expected = get_owed_amounts(admin, member, other_member)
    admin_client.put(f"/occurrences/{occurrence.id}/not-held")

    admin_client.delete(f"/occurrences/{occurrence.id}/not-held")

    assert get_owed_amounts(admin, member, other_member) == expected


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ({"costMinor": 900}, [450, 450]),
        ({"costMode": "per_person"}, [600, 600]),
        ({"costMinor": None}, [0, 0]),
        ({"costMinor": 0}, [0, 0]),
    ],
)
def test_editing_a_past_cost_recalculates(
    admin_client, member, other_member, charge, get_owed_amounts, body, expected
):
    occurrence = charge([member, other_member], 600)

    put_cost(admin_client, occurrence, **body)

    assert get_owed_amounts(member, other_member) == expected


def test_stale_cost_edit_is_refused(admin_client, member, charge):
    occurrence = charge([member], 600)
    put_cost(admin_client, occurrence, costMinor=700)

    response = put_cost(admin_client, occurrence, costMinor=800, baseValues={"costMinor": 600})

    assert get_error_code(response) == "edit_conflict"


def test_editing_an_occurrence_in_progress_recalculates(
    builder, group, admin_client, member, get_owed_amounts
):
    occurrence = builder.create_occurrence(group, starts_in=timedelta(minutes=-10))
    builder.create_rsvp(occurrence, member)
    put_attendance(admin_client, occurrence, {member: True})
    body = build_occurrence_body(localDate="2027-01-10", startLocal="11:50", costMinor=600)

    admin_client.put(f"/occurrences/{occurrence.id}", json=body)

    assert get_owed_amounts(member) == [600]


def test_cancelled_occurrence_takes_no_cost(admin_client, open_occurrence, clock):
    admin_client.post(f"/occurrences/{open_occurrence.id}/cancel")
    clock.advance(days=3)

    response = put_cost(admin_client, open_occurrence, costMinor=600)

    assert get_error_code(response) == "event_cancelled"


def test_list_counts_the_newest_unpaid_occurrences_and_guests(
    builder, group, admin_client, member, charge
):
    charge([member], 500, days_ago=3)
    charge([member], 500, days_ago=2)
    latest = create_past_occurrence(builder, group, cost_minor=1000)
    builder.create_rsvp(latest, member, guests=1)
    put_attendance(admin_client, latest, {member: True})
    record_payment(admin_client, group, member, 500)

    item = get_balances(admin_client, group)["items"][0]

    assert (item["owedMinor"], item["unpaidEventCount"], item["unpaidGuestCount"]) == (1500, 2, 1)


class TestRecordedGuests:
    @pytest.fixture
    def occurrence(self, builder, group, member, other_member):
        """`member` answered In with two guests, and `other_member` with none."""
        occurrence = create_past_occurrence(builder, group, [other_member], cost_minor=1200)
        builder.create_rsvp(occurrence, member, guests=2)
        return occurrence

    @pytest.fixture
    def save_sheet(self, admin_client, occurrence, member, other_member):
        return partial(put_attendance, admin_client, occurrence, {member: True, other_member: True})

    @pytest.mark.parametrize(
        ("charges_no_shows", "guests", "expected"),
        [
            (False, 0, [600, 600]),
            (False, 1, [800, 400]),
            (False, 3, [960, 240]),
            (True, 0, [900, 300]),
            (True, 3, [960, 240]),
        ],
    )
    def test_shares_follow_the_guests_who_attended(
        self,
        group,
        admin_client,
        member,
        other_member,
        save_sheet,
        get_owed_amounts,
        charges_no_shows,
        guests,
        expected,
    ):
        put_cost_settings(admin_client, group, chargesNoShows=charges_no_shows)

        save_sheet({member: guests})

        assert get_owed_amounts(member, other_member) == expected

    def test_omitted_guests_are_kept(self, member, other_member, save_sheet, get_owed_amounts):
        save_sheet({member: 0})

        save_sheet()

        assert get_owed_amounts(member, other_member) == [600, 600]

    def test_sheet_has_the_recorded_and_the_answered_guests(self, member, save_sheet):
        entries = save_sheet({member: 1}).json["entries"]

        [entry] = [entry for entry in entries if entry["userId"] == str(member.id)]
        assert (entry["guests"], entry["rsvpGuests"]) == (1, 2)

    @pytest.mark.parametrize("guests", [-1, 6])
    def test_guests_outside_the_limit_are_refused(self, member, save_sheet, guests):
        assert save_sheet({member: guests}).status_code == 422


@pytest.mark.parametrize(("fixed_rule", "expected"), [(False, [600, 0]), (True, [300, 300])])
def test_correction_keeps_the_no_show_rule_of_the_first_save(
    group, admin_client, member, other_member, charge, get_owed_amounts, fixed_rule, expected
):
    put_cost_settings(admin_client, group, chargesNoShows=fixed_rule)
    occurrence = charge([member, other_member], 600)
    put_cost_settings(admin_client, group, chargesNoShows=not fixed_rule)

    sheet = put_attendance(admin_client, occurrence, {member: True, other_member: False}).json

    assert get_owed_amounts(member, other_member) == expected
    assert sheet["chargesNoShows"] is fixed_rule


class TestChangedNoShowRule:
    @pytest.fixture
    def occurrence(self, group, admin_client, member, other_member, charge):
        """`other_member` was a no-show before the group began to charge no-shows."""
        occurrence = charge([member, other_member], 600)
        put_attendance(admin_client, occurrence, {member: True, other_member: False})
        put_cost_settings(admin_client, group, chargesNoShows=True)
        return occurrence

    def test_cost_edit_keeps_the_rule(
        self, admin_client, occurrence, member, other_member, get_owed_amounts
    ):
        put_cost(admin_client, occurrence, costMinor=800)

        assert get_owed_amounts(member, other_member) == [800, 0]

    def test_undoing_not_held_keeps_the_rule(
        self, admin_client, occurrence, member, other_member, get_owed_amounts
    ):
        admin_client.put(f"/occurrences/{occurrence.id}/not-held")

        admin_client.delete(f"/occurrences/{occurrence.id}/not-held")

        assert get_owed_amounts(member, other_member) == [600, 0]

    def test_cost_that_is_removed_and_set_again_takes_the_current_rule(
        self, admin_client, occurrence, member, other_member, get_owed_amounts
    ):
        put_cost(admin_client, occurrence, costMinor=None)

        put_cost(admin_client, occurrence, costMinor=600)

        assert get_owed_amounts(member, other_member) == [300, 300]
