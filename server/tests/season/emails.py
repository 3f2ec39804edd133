"""The emails of the season, as their recipients read them. `{date}` is the week's date."""

import re
from typing import NamedTuple

from tests.support.smtp_server import get_body

IN_AND_OUT = ("out", "in")
OUT_ONLY = ("out",)
TIME_AND_VENUE = "{date} at 19:00, Riverside Park"
DECISION = "If it’s still short at 16:00, it’s cancelled."
ADMIN_OPTIONS = "In the app you can ask for players, or cancel."
AUTOMATIC_ANSWER = "We answered for you automatically. If you can’t make it, choose Out."
AWAY_ANSWER = "You’re down as out, because you’re away then."


class Email(NamedTuple):
    subject: str
    introduction: str
    buttons: tuple[str, ...] = ()

    def add_buttons(self, buttons=IN_AND_OUT):
        return self._replace(buttons=buttons)

    def insert_date(self, date_label):
        subject, introduction = (text.format(date=date_label) for text in self[:2])
        return Email(subject, introduction, self.buttons)


def parse_email(message):
    body = get_body(message).replace("\r\n", "\n")
    _, introduction, *_ = body.split("\n\n")
    buttons = re.findall(r"/rsvp/\S+/(in|out)\s", body)
    return Email(message["Subject"], introduction, tuple(buttons))


def build_email(heading, introduction, buttons=()):
    return Email(f"{heading} Five-a-side, {{date}}", introduction, buttons)


INVITATION = build_email("Are you in?", f"RSVP is open for {TIME_AND_VENUE}.", IN_AND_OUT)
IN_REMINDER = build_email("Coming up:", f"You’re in for {TIME_AND_VENUE}.", OUT_ONLY)
AUTOMATIC_IN_REMINDER = build_email(
    "Coming up:", f"You’re in for {TIME_AND_VENUE}. {AUTOMATIC_ANSWER}", OUT_ONLY
)
NO_REPLY_REMINDER = build_email(
    "Can you make it?", f"You haven’t answered for {TIME_AND_VENUE}.", IN_AND_OUT
)
PROMOTION = build_email(
    "You got a spot:", f"You’re off the waitlist and in for {TIME_AND_VENUE}.", OUT_ONLY
)
CONFIRMATION = build_email("It’s on:", f"Enough people are in for {TIME_AND_VENUE}.")
LOST_CONFIRMATION = build_email(
    "No longer confirmed:", f"It now needs 1 more for {TIME_AND_VENUE}. {DECISION}"
)
DROPOUT_ALERT = build_email(
    "Hana dropped out:",
    f"Hana is now out for {TIME_AND_VENUE}. You need 1 more. {DECISION} {ADMIN_OPTIONS}",
)
SHORTFALL_WARNING = build_email(
    "Still short:",
    f"You need 2 more for {TIME_AND_VENUE}. {DECISION} {ADMIN_OPTIONS} {AUTOMATIC_ANSWER}",
    OUT_ONLY,
)
SHORTFALL_REMINDER = NO_REPLY_REMINDER._replace(
    introduction=f"{NO_REPLY_REMINDER.introduction} It needs 2 more to go ahead. {DECISION}"
)
CANCELLATION = build_email("Cancelled:", "Reason: Not enough people by the decision time (9 of 10)")
ADMIN_CANCELLATION = CANCELLATION._replace(
    introduction=f"{CANCELLATION.introduction}\n"
    "To go ahead anyway, undo the cancellation in the app."
)
BREAK = Email(
    "Break: Football, Mon 5 Apr – Sun 18 Apr",
    "Football takes a break: Mon 5 Apr – Sun 18 Apr.\nReason: Easter\nBack on Tue 20 Apr.",
)
ALWAYS_IN_RESET = Email(
    "Always in is off: Five-a-side",
    "You were marked as a no-show at Five-a-side twice in a row, so your usual answer is back to "
    "Ask me. You can choose Always in again at any time.",
)
AWAY_BY_ADMIN = Email(
    "Ada marked you as away: Tue 16 Mar",
    "Away from Football: Tue 16 Mar. We answer Out for you as those dates open. "
    "If that’s wrong, you can remove the dates.",
)


def build_waitlist_email(position):
    return build_email(
        "On the waitlist:",
        f"It’s full, so you’re number {position} on the waitlist for {TIME_AND_VENUE}. "
        "If you don’t get a spot, you go first next time.",
        OUT_ONLY,
    )


def build_waitlist_reminder(position):
    state = f"You’re number {position} on the waitlist for {TIME_AND_VENUE}."
    return build_email("Coming up:", f"{state} {AUTOMATIC_ANSWER}", OUT_ONLY)


def build_substitute_request(shortfall):
    introduction = f"It needs {shortfall} more for {TIME_AND_VENUE}. {DECISION}"
    return build_email("Can you step in?", introduction, IN_AND_OUT)


def build_restoration_email(last_line, buttons=()):
    introduction = f"No longer cancelled.\nIt’s {{date}}, 19:00–20:30, Riverside Park.\n{last_line}"
    return build_email("Back on:", introduction, buttons)
