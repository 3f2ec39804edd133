import pytest

from regulars.tasks.schedules import process_due_occurrences
from tests.support.series import SeriesClient
from tests.support.smtp_server import find_path
from tests.support.standing_answers import get_answer, post_away_period, put_standing_answer

ALWAYS_IN = "Always in You can still drop out of any date"
SETTINGS_LINK = "Away or always in? Answer once, not every time"


@pytest.fixture
def series(admin_client, member_client, group):
    return SeriesClient(admin_client, member_client, group, rsvpLeadDays=7)


@pytest.fixture
def settings_page(series, create_browser, member):
    return create_browser(member).visit(f"/events/{series.get_id('01-12')}").press(SETTINGS_LINK)


def add_away_dates(browser, start_date, end_date):
    return browser.press("Add away dates", startDate=start_date, endDate=end_date)


def test_always_in_is_shown_on_the_event_page(series, settings_page):
    settings_page.press(ALWAYS_IN)

    assert settings_page.list_controls()[ALWAYS_IN]["aria-pressed"] == "true"
    page = settings_page.visit(f"/events/{series.get_id('01-12')}")
    assert "You’re in automatically" in page.text


@pytest.mark.parametrize(
    ("answer", "expected"), [("in", True), ("if_needed", False), ("ask", False)]
)
def test_unopened_event_announces_only_always_in(
    series, settings_page, member_client, answer, expected
):
    put_standing_answer(member_client, series, answer)

    page = settings_page.visit(f"/events/{series.get_id('01-26')}")

    assert ("We’ll answer In for you" in page.text) is expected


def test_unopened_event_announces_no_in_while_away(series, settings_page, member_client):
    put_standing_answer(member_client, series, "in")
    post_away_period(member_client, "01-26")

    page = settings_page.visit(f"/events/{series.get_id('01-26')}")

    assert "We’ll answer In for you" not in page.text


def test_away_dates_are_listed_with_their_effect(settings_page):
    page = add_away_dates(settings_page, "2027-01-23", "2027-01-31")

    assert "Sat 23 Jan – Sun 31 Jan Out for 1 event" in page.text


def test_reversed_dates_keep_the_form_with_an_error(settings_page):
    page = add_away_dates(settings_page, "2027-01-31", "2027-01-23")

    assert "The last day can’t be before the first" in page.text
    assert page.page.select_one("[name=startDate]")["value"] == "2027-01-31"


def test_offers_to_change_a_covered_in(series, settings_page, member_client):
    series.record_answer("01-12")

    add_away_dates(settings_page, "2027-01-12", "2027-01-13").press("Change to Out")

    assert get_answer(member_client, series, "01-12") == "out"


def test_away_dates_can_be_removed(series, settings_page, member_client):
    add_away_dates(settings_page, "2027-01-12", "2027-01-12").press("Remove Tue 12 Jan")

    assert get_answer(member_client, series, "01-12") is None


def test_cannot_make_it_and_its_undo(series, create_browser, member):
    page = create_browser(member).visit(f"/events/{series.get_id('01-19')}")

    assert "You’re away." in page.press("Can’t make it").text
    assert "You’re away." not in page.press("I can make it after all").text


def test_third_in_offers_always_in(series, create_browser, member, member_client, clock):
    for day in ("01-12", "01-19"):
        series.record_answer(day)
        clock.advance(days=7)
    page = create_browser(member).visit(f"/events/{series.get_id('01-26')}")

    page.press("I’m in").press("Always in")

    assert page.list_controls()[ALWAYS_IN]["aria-pressed"] == "true"


def test_third_in_by_email_leads_through_sign_in_to_always_in(
    series, browser, member, clock, run_task, run_worker, smtp_server, receive_link
):
    for day in ("01-12", "01-19"):
        series.record_answer(day)
        clock.advance(days=7)
    run_task(process_due_occurrences)
    run_worker()
    in_path = find_path(smtp_server.list_messages(member)[-1], r"/rsvp/\S+/in")

    browser.visit(in_path, method="POST").press("Choose my usual answer")
    browser.press("Email me a link", email=member.email)
    browser.visit(receive_link()).press("Continue").press(ALWAYS_IN)

    assert browser.list_controls()[ALWAYS_IN]["aria-pressed"] == "true"


def test_signed_out_visitor_can_request_a_link_back_to_the_page(group, create_browser, member):
    path = f"/groups/{group.id}/usual-answer"
    browser = create_browser().visit(path)
    form = {"csrf_token": browser.fetch_csrf_token(), "email": member.email, "nextPath": path}

    assert browser.visit("/sign-in", method="POST", data=form).response.status_code == 200
