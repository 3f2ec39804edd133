from email.message import EmailMessage

import pytest
from aiosmtpd.handlers import Mailbox
from flask import Flask

from dev.mail_catcher import create_mail_blueprint

JSON_HEADERS = {"Accept": "application/json"}


@pytest.fixture
def mailbox(tmp_path):
    return Mailbox(tmp_path / "mail")


@pytest.fixture
def client(mailbox):
    app = Flask(__name__)
    app.register_blueprint(create_mail_blueprint(mailbox.mail_dir))
    return app.test_client()


def store_message(mailbox, recipient, subject="Hello"):
    message = EmailMessage()
    message["X-RcptTo"] = recipient
    message["Subject"] = subject
    message.set_content("Café")
    message.add_alternative("<p>Café</p>", subtype="html")
    mailbox.handle_message(message)


def test_json_has_the_decoded_parts(mailbox, client):
    store_message(mailbox, "pat@example.com", subject="Zoë is in")

    response = client.get("/dev/mail", headers=JSON_HEADERS)

    assert response.json["items"] == [
        {"to": "pat@example.com", "subject": "Zoë is in", "text": "Café\n", "html": "<p>Café</p>\n"}
    ]


def test_to_parameter_selects_one_recipient(mailbox, client):
    store_message(mailbox, "pat@example.com")
    store_message(mailbox, "ex-pat@example.com")

    response = client.get("/dev/mail?to=Pat@example.com", headers=JSON_HEADERS)

    assert [item["to"] for item in response.json["items"]] == ["pat@example.com"]


def test_page_escapes_the_subject(mailbox, client):
    store_message(mailbox, "pat@example.com", subject="<b>Hello</b>")

    response = client.get("/dev/mail")

    assert "<b>Hello</b>" not in response.text
    assert "&lt;b&gt;Hello&lt;/b&gt;" in response.text
