"""Shows the messages that aiosmtpd stored. Every web worker reads the same Maildir."""

from dataclasses import asdict, dataclass
from email import policy
from email.message import EmailMessage
from email.parser import BytesHeaderParser, BytesParser
from itertools import islice
from pathlib import Path

from flask import Blueprint, render_template, request
from flask.typing import ResponseReturnValue

MAX_MESSAGE_COUNT = 100


@dataclass(frozen=True)
class CaughtMessage:
    to: str
    subject: str
    text: str
    html: str


def read_body(message: EmailMessage, subtype: str) -> str:
    part = message.get_body(preferencelist=(subtype,))
    return part.get_content() if part else ""


def read_message(path: Path) -> CaughtMessage:
    message = BytesParser(policy=policy.default).parsebytes(path.read_bytes())
    return CaughtMessage(
        to=message["X-RcptTo"],
        subject=message.get("Subject", ""),
        text=read_body(message, "plain"),
        html=read_body(message, "html"),
    )


def is_addressed_to(path: Path, recipient: str) -> bool:
    headers = BytesHeaderParser().parsebytes(path.read_bytes())
    return recipient.lower() in str(headers["X-RcptTo"]).lower().split(", ")


def list_messages(mailbox_directory: Path, recipient: str) -> list[CaughtMessage]:
    """Return the newest messages, restricted to `recipient` unless that is empty."""
    paths = sorted(mailbox_directory.glob("new/*"), key=lambda p: p.stat().st_mtime, reverse=True)
    matching_paths = (path for path in paths if not recipient or is_addressed_to(path, recipient))
    return [read_message(path) for path in islice(matching_paths, MAX_MESSAGE_COUNT)]


def create_mail_blueprint(mailbox_directory: Path) -> Blueprint:
    blueprint = Blueprint("dev_mail", __name__, template_folder="templates")

    @blueprint.get("/dev/mail")
    def show_messages() -> ResponseReturnValue:
        recipient = request.args.get("to", "").strip()
        messages = list_messages(mailbox_directory, recipient)
        if request.accept_mimetypes.best == "application/json":
            return {"items": [asdict(message) for message in messages]}
        return render_template("caught_mail.html", messages=messages, recipient=recipient)

    return blueprint
