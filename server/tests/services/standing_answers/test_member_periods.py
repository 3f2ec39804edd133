"""Away periods as admins enter and see them."""

from regulars.domain.enums import Role
from tests.support.clients import get_error_code
from tests.support.member_imports import create_claim_path, find_member, post_import
from tests.support.standing_answers import (
    get_answer,
    get_detail,
    post_away_period,
    post_member_period,
)


def test_admins_period_applies_to_their_group_only(
    builder, group, open_occurrence, admin_client, member, member_client
):
    other_group = builder.create_group(name="Chess")
    builder.create_membership(other_group, member)
    builder.create_occurrence(other_group)

    post_member_period(admin_client, group, member.id, "01-12")

    items = member_client.get("/agenda").json["items"]
    assert [item["groupName"] for item in items if item["myRsvp"]] == ["Football"]


def test_only_admins_see_who_is_away_on_an_unopened_date(
    series, admin_client, member, member_client
):
    post_away_period(member_client, "01-19")

    assert get_detail(admin_client, series, "01-19")["awayUserIds"] == [str(member.id)]
    assert get_detail(member_client, series, "01-19")["awayUserIds"] == []


def test_list_has_nothing_of_other_groups(
    builder, create_client, group, admin_client, member, member_client
):
    other_group = builder.create_group(name="Chess")
    other_admin = builder.create_member(other_group, Role.ADMIN)
    builder.create_membership(other_group, member)
    builder.create_rsvp(builder.create_occurrence(other_group), member)
    post_member_period(create_client(other_admin), other_group, member.id, "02-01")
    post_away_period(member_client, "01-12")

    [period] = admin_client.get(f"/groups/{group.id}/away-periods").json["items"]

    assert (period["startDate"], period["inOccurrences"]) == ("2027-01-12", [])


def test_admin_cannot_remove_what_the_member_entered(series, group, admin_client, member_client):
    member_client.put(f"/occurrences/{series.get_id('01-19')}/away")
    [period] = admin_client.get(f"/groups/{group.id}/away-periods").json["items"]

    response = admin_client.delete(f"/groups/{group.id}/away-periods/{period['id']}")

    assert (period["canDelete"], get_error_code(response)) == (False, "entered_by_member")


def test_member_can_remove_what_an_admin_entered(
    series, group, admin_client, member, member_client
):
    period = post_member_period(admin_client, group, member.id, "01-12").json

    member_client.delete(f"/me/away-periods/{period['id']}")

    assert get_answer(member_client, series, "01-12") is None


def test_admin_changes_a_covered_in_to_out(series, group, admin_client, member, member_client):
    series.record_answer("01-12")
    period = post_member_period(admin_client, group, member.id, "01-12").json

    admin_client.post(f"/groups/{group.id}/away-periods/{period['id']}/out-answers")

    rsvp = get_detail(member_client, series, "01-12")["myRsvp"]
    assert (rsvp["answer"], rsvp["isAnsweredByAdmin"]) == ("out", True)


def test_leaving_deletes_the_groups_periods(group, admin_client, member, member_client):
    post_member_period(admin_client, group, member.id, "01-12")

    member_client.post(f"/groups/{group.id}/leave")

    assert member_client.get("/me/away-periods").json["items"] == []


def test_placeholders_period_moves_to_the_claiming_user(
    series, builder, group, admin_client, create_browser, create_client
):
    post_import(admin_client, group, "Pat")
    placeholder_id = find_member(admin_client, group, "Pat")["userId"]
    post_member_period(admin_client, group, placeholder_id, "01-12", "01-19")
    user = builder.create_user()
    browser, claim_path = (
        create_browser(user),
        create_claim_path(admin_client, group, placeholder_id),
    )

    browser.post(claim_path, data={"csrf_token": browser.fetch_csrf_token()})

    client = create_client(user)
    assert get_answer(client, series, "01-12") == "automatic out"
    assert get_detail(client, series, "01-19")["awayScope"] == "period"
