"""SMTP through Flask-Mail, with the timeout, TLS verification and header safety it lacks."""

import smtplib
import ssl
from contextlib import suppress
from dataclasses import dataclass, field
from email import policy
from email.charset import QP, Charset
from email.header import Header
from email.mime.multipart import MIMEMultipart
from email.mime.nonmultipart import MIMENonMultipart
from email.utils import formatdate, make_msgid, parseaddr

from flask import current_app
from flask_mail import Connection, Message, sanitize_address

from regulars.domain.smtp_replies import SmtpReply
from regulars.settings import Settings

# Folding at the default 78 characters would corrupt the URL in List-Unsubscribe.
SMTP_POLICY = policy.compat32.clone(linesep="\r\n", max_line_length=998)
# Quoted-printable keeps a user's long line within SMTP's limit.
BODY_CHARSET = Charset("utf-8")
BODY_CHARSET.body_encoding = QP


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str
    html: str
    headers: dict[str, str] = field(default_factory=dict)


class MailRejectedError(Exception):
    """The server reported a permanent fault of the recipient's address."""


class MailUnavailableError(Exception):
    """The email was not sent, and may succeed later."""


class SafeMessage(Message):
    def as_bytes(self) -> bytes:
        sender = sanitize_address(self.sender)
        message = MIMEMultipart("alternative", policy=SMTP_POLICY)
        message["Subject"] = encode_subject(self.subject)
        message["From"] = sender
        message["To"] = sanitize_address(self.recipients[0])
        message["Date"] = formatdate(self.date)
        message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        for name, value in (self.extra_headers or {}).items():
            message[name] = collapse_whitespace(value)
        for subtype, content in [("plain", self.body), ("html", self.html)]:
            part = MIMENonMultipart("text", subtype)
            part.set_payload(content or "", BODY_CHARSET)
            message.attach(part)
        return message.as_bytes()


class VerifiedConnection(Connection):
    def __init__(self, settings: Settings) -> None:
        super().__init__(current_app.extensions["mail"])
        self.settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self.settings
        address = (settings.mail_server, settings.mail_port)
        timeout = settings.mail_timeout_seconds
        host: smtplib.SMTP
        if settings.mail_use_ssl:
            host = smtplib.SMTP_SSL(*address, timeout=timeout, context=ssl.create_default_context())
        else:
            host = smtplib.SMTP(*address, timeout=timeout)
        # Assigned before the steps that can fail, so that `close` releases the socket.
        self.host = host
        if settings.mail_use_tls and not settings.mail_use_ssl:
            host.starttls(context=ssl.create_default_context())
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password)
        return host

    def close(self) -> None:
        if self.host is not None:
            with suppress(OSError):
                self.host.quit()
            self.host.close()
            self.host = None


class Mailer:
    """Sends over one connection, opened on first use. Close it at the end of a task.

    Once the connection has failed, every send raises immediately, so that a task waits for
    at most one timeout during an outage.
    """

    def __init__(self, settings: Settings) -> None:
        self.sender = settings.mail_default_sender
        self.connection = VerifiedConnection(settings)
        self.connection_error: OSError | None = None

    @property
    def is_available(self) -> bool:
        return self.connection_error is None

    def connect(self) -> None:
        """Open the connection if necessary. Raise `MailUnavailableError` if it is unusable."""
        if self.connection.host is None and self.connection_error is None:
            try:
                self.connection.configure_host()
            except OSError as error:
                self.connection_error = error
        if self.connection_error is not None:
            raise MailUnavailableError(describe_error(self.connection_error))

    def send(self, email: Email) -> None:
        self.connect()
        message = SafeMessage(
            subject=collapse_whitespace(email.subject),
            sender=self.sender,
            recipients=[email.recipient],
            body=email.text,
            html=email.html,
            extra_headers=email.headers,
        )
        try:
            self.connection.send(message)
        except smtplib.SMTPRecipientsRefused as error:
            [(code, text)] = error.recipients.values()
            reply = decode_reply(code, text)
            if reply.is_recipient_rejection:
                raise MailRejectedError(str(reply)) from error
            raise MailUnavailableError(str(reply)) from error
        except smtplib.SMTPDataError as error:
            raise MailUnavailableError(describe_error(error)) from error
        except OSError as error:
            # Includes a refused sender, which applies to every email of this connection.
            self.connection_error = error
            raise MailUnavailableError(describe_error(error)) from error

    def close(self) -> None:
        self.connection.close()


def decode_reply(code: int, text: bytes | str) -> SmtpReply:
    return SmtpReply(code, text.decode(errors="replace") if isinstance(text, bytes) else text)


def describe_error(error: OSError) -> str:
    if isinstance(error, smtplib.SMTPResponseException):
        return str(decode_reply(error.smtp_code, error.smtp_error))
    return f"SMTP connection: {error!r}"


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def encode_subject(subject: str) -> str:
    """ASCII text that resembles an RFC 2047 encoded word is encoded too, so it stays literal."""
    if subject.isascii() and subject.isprintable() and "=?" not in subject:
        return subject
    return Header(subject, "utf-8", header_name="Subject").encode()
