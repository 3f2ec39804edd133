"""The SMTP connection, and the contract of every PushSender."""

import socket
import ssl
import subprocess
from contextlib import closing

import pytest

from dev.fake_push import FakePushSender, RecordedPush, relay_push
from regulars.adapters.mail import Email, Mailer, MailUnavailableError
from regulars.adapters.push import PushAction, PushPayload, PushRefusedError, PushToken
from regulars.domain.enums import Platform

EMAIL = Email("pat@example.com", "Subject", "Text", "<p>Text</p>")
ACTIONS = [PushAction("in", "I’m in")]


@pytest.fixture
def send_email(app, settings):
    def send_with_settings(**changes):
        with app.app_context(), closing(Mailer(settings.model_copy(update=changes))) as mailer:
            mailer.send(EMAIL)

    return send_with_settings


@pytest.fixture
def certificate_path(smtp_server, tmp_path):
    """Restart the SMTP server with STARTTLS and a self-signed certificate."""
    path = tmp_path / "certificate.pem"
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=test "
        "-addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem"
    )
    subprocess.run(command.split(), cwd=tmp_path, check=True, capture_output=True)
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(path, tmp_path / "key.pem")
    smtp_server.stop()
    smtp_server.start(tls_context=context, require_starttls=True)
    return path


def test_untrusted_certificate_is_refused(smtp_server, certificate_path, send_email):
    with pytest.raises(MailUnavailableError, match="CERTIFICATE_VERIFY_FAILED"):
        send_email(mail_port=smtp_server.port, mail_use_tls=True)


def test_trusted_certificate_is_accepted(smtp_server, certificate_path, send_email, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    send_email(mail_port=smtp_server.port, mail_use_tls=True)

    assert smtp_server.list_subjects() == ["Subject"]


def test_unresponsive_server_times_out(send_email):
    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        pytest.raises(MailUnavailableError, match="timed out"),
    ):
        send_email(mail_port=listener.getsockname()[1], mail_timeout_seconds=0.05)


def build_payload(**data):
    return PushPayload("Title", "Body", collapse_key="key", category_id="rsvp", data=data)


@pytest.fixture(params=[(FakePushSender, "valid-token", "refused-token")], ids=["fake"])
def push_case(request):
    """A PushSender with a valid and a revoked token. Add a deployment's implementation here."""
    create_sender, valid_token, revoked_token = request.param
    return create_sender(), valid_token, revoked_token


@pytest.mark.parametrize("platform", Platform)
@pytest.mark.parametrize("actions", [[], ACTIONS])
def test_push_sender_accepts_a_valid_token(push_case, platform, actions):
    sender, valid_token, _ = push_case

    assert sender.send(PushToken(valid_token, platform), build_payload(), actions) is None


def test_push_sender_refuses_a_revoked_token(push_case):
    sender, _, revoked_token = push_case

    with pytest.raises(PushRefusedError):
        sender.send(PushToken(revoked_token, Platform.IOS), build_payload(), ACTIONS)


def test_relay_reaches_the_recipients_socket(app, member, member_client, connect_socket):
    member_socket = connect_socket(member_client)
    payload = build_payload(userId=str(member.id))

    with app.app_context():
        relay_push(RecordedPush(PushToken("phone", Platform.IOS), payload, ACTIONS))

    assert member_socket.wait_for_event("dev.push") == {
        "token": "phone",
        "payload": {
            "title": "Title",
            "body": "Body",
            "collapseKey": "key",
            "categoryId": "rsvp",
            "data": {"userId": str(member.id)},
        },
        "actions": [{"id": "in", "title": "I’m in"}],
    }
