"""Renders an email's content as plain text and as HTML."""

from collections.abc import Sequence
from dataclasses import dataclass

from flask import render_template

from regulars.adapters.mail import Email
from regulars.services.occurrences.occurrence_cards import OccurrenceCard


@dataclass(frozen=True)
class EmailButton:
    label: str
    url: str
    is_primary: bool = True


@dataclass(frozen=True)
class EmailRow:
    label: str
    text: str


@dataclass(frozen=True)
class EmailContent:
    """Every value is plain text. The parts appear in this order, and empty ones are omitted."""

    subject: str
    heading: str
    introduction: str
    card: OccurrenceCard | None = None
    code: str = ""
    rows: Sequence[EmailRow] = ()
    buttons: Sequence[EmailButton] = ()
    link: EmailButton | None = None
    footer: str = ""
    unsubscribe_url: str = ""


def render_email(recipient: str, content: EmailContent) -> Email:
    unsubscribe_headers = {
        "List-Unsubscribe": f"<{content.unsubscribe_url}>",
        "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    }
    return Email(
        recipient=recipient,
        subject=content.subject,
        text=render_template("email/message.txt", content=content),
        html=render_template("email/message.html", content=content),
        headers=unsubscribe_headers if content.unsubscribe_url else {},
    )
