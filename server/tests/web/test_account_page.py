from datetime import timedelta

from regulars.models import Membership, NotificationPref, User


def test_lists_upcoming_occurrences_with_the_own_answer(
    builder, group, member, open_occurrence, member_browser
):
    builder.create_rsvp(open_occurrence, member)
    builder.create_occurrence(group, timedelta(days=3), title="Training")
    builder.create_occurrence(group, timedelta(days=-3), title="Past match")

    text = member_browser.visit("/account").text

    assert "Upcoming Five-a-side Tue 12 Jan · 12:00 In Training Wed 13 Jan · 12:00 Answer" in text
    assert "Past match" not in text


def test_email_settings_store_only_the_changed_switches(member_browser, load_rows):
    enabled_types = ["rsvp_opened", "event_status", "chat", "announcement", "poll"]
    member_browser.visit("/account").press("Save email settings", type=enabled_types)

    assert [(row.type, row.email) for row in load_rows(NotificationPref)] == [("reminder", False)]


def test_email_settings_show_the_stored_values(member_client, member_browser):
    member_browser.visit("/account").press("Save email settings", type="reminder")

    assert [box["value"] for box in member_browser.page.select("[checked]")] == ["reminder"]


def test_name_can_be_corrected(member_client, member_browser):
    member_browser.visit("/account").press("Save name", displayName="Noor")

    assert member_client.get("/me").json["displayName"] == "Noor"


def test_leaving_ends_the_membership(admin, member, member_browser, load_rows):
    member_browser.visit("/account").press("Leave Football").press("Leave the group")

    assert "You left Football" in member_browser.text
    assert [row.user_id for row in load_rows(Membership)] == [admin.id]


def test_leave_page_shows_the_last_admin_refusal(admin, member, create_browser):
    browser = create_browser(admin).visit("/account").press("Leave Football")

    assert browser.heading == "You can’t leave yet"


def test_export_equals_that_of_the_api(member_client, member_browser):
    response = member_browser.get("/account/export")

    assert response.json == member_client.get("/me/export").json
    assert response.headers["Content-Disposition"].startswith("attachment")


def test_deletion_erases_the_account(member_browser, load_rows):
    member_browser.visit("/account").press("Delete my account Asks you first")

    assert member_browser.press("Delete my account").heading == "Your account was deleted"
    assert load_rows(User) == []
