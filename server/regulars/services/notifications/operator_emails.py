"""Emails to OPERATOR_EMAIL."""

from typing import Any

from regulars.adapters.mail import Email
from regulars.context import get_settings
from regulars.domain.limits import REPORT_RETENTION_DAYS
from regulars.services.chat.reported_messages import list_reported_messages
from regulars.services.notifications.emails import EmailContent, render_email
from regulars.services.notifications.notices import EmailRow
from regulars.services.occurrences.occurrence_cards import format_count

MAX_ROW_COUNT = 10


def compose_open_reports_email(_payload: dict[str, Any]) -> Email | None:
    """The email omits the messages' content, because a mailbox has no retention period."""
    operator_email = get_settings().operator_email
    open_reports = list_reported_messages(include_closed=False)
    if operator_email is None or not open_reports:
        return None
    content = EmailContent(
        subject=f"{format_count(len(open_reports), 'reported message')} to review on Regulars",
        heading="Reports to review",
        introduction="To read and close them, run “flask --app regulars.wsgi reports list” on the "
        "server. These are the latest.",
        rows=[
            EmailRow(reported.group_name, f"Message {reported.message_id}")
            for reported, *_ in open_reports[-MAX_ROW_COUNT:]
        ],
        footer=f"A report is deleted after {REPORT_RETENTION_DAYS} days. You get this email "
        "because your address is this server’s OPERATOR_EMAIL.",
    )
    return render_email(operator_email, content)
