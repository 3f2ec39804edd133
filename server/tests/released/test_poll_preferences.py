"""A poll is a chat message, so a stored opt-out of the chat also applies to polls."""

from regulars.models import DisabledNotificationType, NotificationPref


def test_group_without_chat_notifications_has_none_for_polls(load_rows):
    assert {row.type for row in load_rows(DisabledNotificationType)} == {"chat", "poll"}


def test_only_the_user_without_chat_emails_has_none_for_polls(load_rows):
    rows = load_rows(NotificationPref)
    [chat_opt_out] = [row for row in rows if row.type == "chat" and row.email is False]

    poll_preferences = [(row.user_id, row.push, row.email) for row in rows if row.type == "poll"]

    assert poll_preferences == [(chat_opt_out.user_id, None, False)]
