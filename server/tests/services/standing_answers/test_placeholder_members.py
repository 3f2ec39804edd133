import pytest

from regulars.models import User
from tests.support.clients import get_error_code
from tests.support.member_imports import post_import
from tests.support.standing_answers import get_detail, put_standing_answer


@pytest.fixture
def placeholder(admin_client, group, load_rows):
    post_import(admin_client, group, "Ola Reed")
    return load_rows(User, User.placeholder_group_id == group.id)[0]


def put_always_in(client, series, user):
    return client.put(f"{series.path}/standing-answer?userId={user.id}", json={"answer": "in"})


def get_choice(client, group, **query):
    response = client.get(f"/groups/{group.id}/standing-answers", query_string=query)
    return response.json["items"][0]["answer"]


def test_always_in_answers_open_and_later_dates(
    admin_client, series, placeholder, advance_clock_to
):
    put_always_in(admin_client, series, placeholder)

    advance_clock_to("01-12 19:30")

    counts = [get_detail(admin_client, series, day)["rosterCount"] for day in ("01-12", "01-19")]
    assert counts == [1, 1]


def test_admins_own_choice_is_unchanged(admin_client, group, series, placeholder):
    put_always_in(admin_client, series, placeholder)

    assert get_choice(admin_client, group, userId=placeholder.id) == "in"
    assert get_choice(admin_client, group) == "ask"


def test_member_can_neither_read_nor_set_it(member_client, group, series, placeholder):
    responses = [
        member_client.get(f"/groups/{group.id}/standing-answers?userId={placeholder.id}"),
        put_always_in(member_client, series, placeholder),
    ]

    assert list(map(get_error_code, responses)) == ["admin_required"] * 2


def test_member_with_an_account_chooses_for_themselves(admin_client, series, member):
    assert get_error_code(put_always_in(admin_client, series, member)) == "has_account"


def test_two_no_shows_reset_it(
    admin_client, group, series, placeholder, advance_clock_to, run_worker
):
    put_always_in(admin_client, series, placeholder)

    for day in ("01-12", "01-19"):
        path = f"/occurrences/{series.get_id(day)}/attendance"
        advance_clock_to(f"{day} 23:00")
        body = {"records": [{"userId": str(placeholder.id), "attended": False}]}
        admin_client.put(path, json=body)
    run_worker()

    assert get_choice(admin_client, group, userId=placeholder.id) == "ask"


@pytest.mark.parametrize(("own_choice", "expected"), [(None, "in"), ("if_needed", "if_needed")])
def test_merge_passes_it_to_a_member_without_a_choice(
    admin_client, member_client, member, group, series, placeholder, own_choice, expected
):
    put_always_in(admin_client, series, placeholder)
    if own_choice:
        put_standing_answer(member_client, series, own_choice)

    admin_client.post(
        f"/groups/{group.id}/members/{placeholder.id}/merge", json={"userId": str(member.id)}
    )

    assert get_choice(member_client, group) == expected
