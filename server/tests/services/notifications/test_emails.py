"""An email's content and headers, and unsubscribing."""

import pytest

from tests.support.smtp_server import find_path, get_body


@pytest.fixture
def receive_invitation(member, open_rsvp, run_worker, smtp_server):
    def receive_email(**fields):
        open_rsvp(**fields)
        run_worker()
        return smtp_server.list_messages(member)[-1]

    return receive_email


@pytest.fixture
def group(builder):
    return builder.create_group(time_zone="America/New_York")


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_email_shows_the_groups_local_time_and_the_count(receive_invitation, subtype):
    body = get_body(receive_invitation(threshold=10), subtype)

    assert "2:00 PM–3:30 PM EST" in body
    assert "0/10" in body


def test_in_and_out_share_one_token(receive_invitation):
    message = receive_invitation()

    in_path, out_path = (find_path(message, rf"/rsvp/\S+/{answer}") for answer in ("in", "out"))

    assert in_path.removesuffix("in") == out_path.removesuffix("out")


@pytest.mark.parametrize(
    ("title", "expected_text"),
    [
        ("<b>Final</b>", "<b>Final</b>"),
        ("Final\r\nBcc: eve@example.com", "Final Bcc: eve@example.com"),
        ("=1+1; 2", "=1+1; 2"),
        ("=?utf-8?q?x?=", "=?utf-8?q?x?="),
        ("Fußball ⚽" * 8, "Fußball ⚽" * 8),
    ],
)
def test_title_is_literal_text_in_the_subject(receive_invitation, title, expected_text):
    message = receive_invitation(title=title)

    assert message["Subject"] == f"Are you in? {expected_text}, Tue, Jan 12"
    assert message["Bcc"] is None


def test_title_is_escaped_only_in_html(receive_invitation):
    message = receive_invitation(title="<b>Final</b>")

    assert "<b>Final</b>" in get_body(message)
    assert "<b>" not in get_body(message, "html")


def test_long_note_stays_within_the_smtp_line_limit(receive_invitation, smtp_server):
    receive_invitation(note="⚽" * 500)

    assert max(len(line) for line in smtp_server.envelopes[0].content.splitlines()) <= 998


def test_unsubscribe_header_is_one_intact_line(receive_invitation, smtp_server):
    path = find_path(receive_invitation(), r"/unsubscribe/\S+")

    lines = smtp_server.envelopes[0].content.decode().split("\r\n")

    assert f"List-Unsubscribe: <https://regulars.example{path}>" in lines
    assert "List-Unsubscribe-Post: List-Unsubscribe=One-Click" in lines


@pytest.mark.parametrize(("method", "expected_count"), [("POST", 1), ("GET", 2)])
def test_only_a_post_unsubscribes(receive_invitation, browser, smtp_server, method, expected_count):
    path = find_path(receive_invitation(), r"/unsubscribe/\S+")
    browser.open(path, method=method, data={"List-Unsubscribe": "One-Click"})

    receive_invitation()

    assert len(smtp_server.list_messages()) == expected_count


def test_altered_unsubscribe_link_is_not_found(receive_invitation, browser):
    path = find_path(receive_invitation(), r"/unsubscribe/\S+")

    assert browser.post(path.replace("/unsubscribe/", "/unsubscribe/x")).status_code == 404
