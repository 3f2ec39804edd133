"""A notice as an email, and as a push."""

from regulars.adapters.mail import Email
from regulars.adapters.push import PushAction, PushPayload
from regulars.context import build_public_url
from regulars.domain.enums import Answer
from regulars.services.accounts.recipients import Recipient
from regulars.services.notifications.emails import EmailButton, EmailContent, render_email
from regulars.services.notifications.notices import Notice, NoticeScope
from regulars.services.notifications.unsubscribe import LABEL_BY_TYPE, build_unsubscribe_url

RSVP_CATEGORY_ID = "rsvp"
RSVP_ACTIONS = (PushAction(Answer.IN, "I’m in"), PushAction(Answer.OUT, "Out"))


def render_notice_email(
    scope: NoticeScope, recipient: Recipient, notice: Notice, rsvp_token: str | None
) -> Email:
    app_button = EmailButton("Open in the app", build_public_url(notice.path))
    answer_buttons = [
        EmailButton("Out", build_public_url(f"/rsvp/{rsvp_token}/out"), is_primary=False),
        EmailButton("I’m in", build_public_url(f"/rsvp/{rsvp_token}/in")),
    ]
    content = EmailContent(
        subject=notice.title,
        heading=notice.heading,
        introduction=notice.body,
        card=notice.card,
        rows=notice.rows,
        buttons=answer_buttons if rsvp_token else [app_button],
        link=app_button if rsvp_token else None,
        footer=f"You get {LABEL_BY_TYPE[scope.type]} by email because you’re in "
        f"{scope.group.name} on Regulars.",
        unsubscribe_url=build_unsubscribe_url(recipient.user_id, scope.type),
    )
    return render_email(recipient.email, content)


def render_notice_push(
    scope: NoticeScope, recipient: Recipient, notice: Notice, rsvp_token: str | None
) -> PushPayload:
    occurrence_id = scope.event.occurrence_id
    data = {
        "type": scope.type,
        "userId": recipient.user_id,
        "groupId": scope.group.id,
        "occurrenceId": occurrence_id,
        "path": notice.path,
        "rsvpToken": rsvp_token,
    }
    return PushPayload(
        title=notice.title,
        body=notice.body,
        collapse_key=f"{occurrence_id or scope.group.id}:{scope.type}",
        category_id=RSVP_CATEGORY_ID if rsvp_token else None,
        data={name: str(value) for name, value in data.items() if value is not None},
    )
