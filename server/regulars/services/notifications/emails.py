"""Renders an email as plain text and HTML, and sends it."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from flask import current_app, render_template

from regulars.adapters.mail import Email, Mailer, MailRejectedError
from regulars.context import build_public_url
from regulars.schemas.media import GroupPictureView
from regulars.services.media.group_pictures import build_group_picture
from regulars.services.notifications.notices import AddressedNotice, EmailButton, EmailRow
from regulars.services.notifications.unsubscribe import LABEL_BY_TYPE, build_unsubscribe_url
from regulars.services.occurrences.occurrence_cards import OccurrenceCard


@dataclass(frozen=True)
class EmailContent:
    """Every value is plain text. The parts appear in this order, and empty ones are omitted."""

    subject: str
    heading: str
    introduction: str
    # That of the group that the email is about. It stands beside `heading`.
    picture: GroupPictureView | None = None
    card: OccurrenceCard | None = None
    code: str = ""
    rows: Sequence[EmailRow] = ()
    # The links of the rows that have an `out_occurrence`.
    out_url_by_occurrence_id: Mapping[UUID, str] = field(default_factory=dict)
    buttons: Sequence[EmailButton] = ()
    link: EmailButton | None = None
    footer: str = ""
    unsubscribe_url: str = ""


def render_notice_email(addressed_notice: AddressedNotice) -> Email:
    context, recipient, notice, rsvp_token, row_token_by_occurrence_id = addressed_notice
    if recipient.email is None:
        raise ValueError(f"Recipient {recipient.user_id} has no email")
    open_buttons = (
        [EmailButton("Open in Regulars", build_public_url(notice.path))] if notice.path else []
    )
    if notice.button:
        open_buttons = [notice.button]
    content = EmailContent(
        subject=notice.title,
        heading=notice.heading,
        introduction=notice.body,
        picture=build_group_picture(context.group),
        card=notice.card,
        rows=notice.rows,
        out_url_by_occurrence_id={
            occurrence_id: build_public_url(f"/rsvp/{token}/out")
            for occurrence_id, token in row_token_by_occurrence_id.items()
        },
        buttons=build_answer_buttons(addressed_notice) if rsvp_token else open_buttons,
        link=open_buttons[0] if rsvp_token else None,
        footer=f"You get {LABEL_BY_TYPE[context.type]} by email as a member of "
        f"{context.group.name} on Regulars.",
        unsubscribe_url=build_unsubscribe_url(recipient.user_id, context.type),
    )
    return render_email(recipient.email, content)


def build_answer_buttons(addressed_notice: AddressedNotice) -> list[EmailButton]:
    url = build_public_url(f"/rsvp/{addressed_notice.rsvp_token}")
    if addressed_notice.recipient.is_read_only or addressed_notice.notice.offers_out:
        # A single "Out" button would read as the recipient's current answer.
        return [EmailButton("I’m out", f"{url}/out", is_primary=False)]
    card = addressed_notice.context.build_card(addressed_notice.recipient)
    in_label = "Join the waitlist" if card.is_full else "I’m in"
    return [EmailButton("Out", f"{url}/out", is_primary=False), EmailButton(in_label, f"{url}/in")]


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


def send_email(mailer: Mailer, email: Email) -> None:
    """Log a permanent rejection, and raise `MailUnavailableError` for any other failure."""
    try:
        mailer.send(email)
    except MailRejectedError as error:
        current_app.logger.warning("Email rejected: %s", error)
