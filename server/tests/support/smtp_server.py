"""A real SMTP server that keeps what it receives."""

import re
import socket
from email import policy
from email.parser import BytesParser

from aiosmtpd.controller import Controller


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class SmtpServer:
    def __init__(self):
        self.port = find_free_port()
        self.controller = None
        self.envelopes = []
        self.connection_count = 0
        self.reply_by_recipient = {}
        self.reply_by_command = {}
        self.on_message = lambda message: None

    def start(self, **options):
        self.controller = Controller(self, hostname="127.0.0.1", port=self.port, **options)
        self.controller.start()

    def stop(self):
        if self.controller is not None:
            self.controller.stop()
            self.controller = None

    def list_messages(self, user=None):
        return [
            parse_message(envelope)
            for envelope in self.envelopes
            if user is None or envelope.rcpt_tos == [user.email]
        ]

    def list_subjects(self, user=None):
        return [message["Subject"] for message in self.list_messages(user)]

    async def handle_EHLO(self, server, session, envelope, hostname, responses):  # noqa: N802
        session.host_name = hostname
        self.connection_count += 1
        return responses

    async def handle_MAIL(self, server, session, envelope, address, options):  # noqa: N802
        envelope.mail_from = address
        return self.reply_by_command.get("MAIL", "250 OK")

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if "RCPT" in self.reply_by_command:
            return self.reply_by_command["RCPT"]
        if address in self.reply_by_recipient:
            return self.reply_by_recipient[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if "DATA" in self.reply_by_command:
            return self.reply_by_command["DATA"]
        self.envelopes.append(envelope)
        self.on_message(envelope)
        return "250 OK"


def parse_message(envelope):
    return BytesParser(policy=policy.default).parsebytes(envelope.content)


def get_body(message, subtype="plain"):
    return message.get_body((subtype,)).get_content()


def find_path(message, pattern):
    """Return the path of the first link in the text part that matches `pattern`, or None."""
    match = re.search(rf"https://regulars\.example({pattern})\s", get_body(message))
    return match[1] if match else None
