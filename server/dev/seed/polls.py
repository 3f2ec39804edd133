"""The football group's pinned announcement and its poll."""

from datetime import datetime, time, timedelta

from sqlalchemy import select

from dev.seed.chat import DAY_MINUTES, add_message
from regulars.context import get_now
from regulars.domain.date_styles import LocalePreference, build_date_style
from regulars.models import Group, Membership, Poll, PollVote, db
from regulars.services.chat.poll_views import format_poll_text

# The votes of the members, in the order of joining. The others have not voted.
VOTES = [[0, 2], [0], [0, 1], [2], [0, 1, 2], [0], [1], [0, 2]]
UNSEEN_COUNT = 3


def list_memberships(group: Group) -> list[Membership]:
    statement = select(Membership).filter_by(group_id=group.id).order_by(Membership.join_sequence)
    return list(db.session.scalars(statement))


def seed_announcement(group: Group) -> None:
    text = "The gate code changes this week. Ask me at the pitch if you arrive first."
    message = add_message(group, "Sam Okafor", 2 * DAY_MINUTES, text, is_announcement=True)
    group.announcement_sequence = message.sequence
    for membership in list_memberships(group)[:-UNSEEN_COUNT]:
        membership.seen_announcement_sequence = message.sequence


def seed_poll(group: Group) -> None:
    now = get_now()
    poll = Poll(
        group_id=group.id,
        question="Team dinner",
        option_texts=[],
        option_dates=[
            datetime.combine(now.date() + timedelta(days=days), time(19, 30))
            for days in (11, 12, 18)
        ],
        is_multiple_choice=True,
        closes_at=now.replace(hour=18, minute=0, second=0, microsecond=0) + timedelta(days=4),
    )
    text = format_poll_text(poll, build_date_style(LocalePreference(), group.time_zone))
    message = add_message(group, "Ana Ruiz", 2 * DAY_MINUTES - 30, text, poll=poll)
    db.session.add_all(
        PollVote(
            poll_id=poll.id,
            user_id=membership.user_id,
            option_indexes=option_indexes,
            version=message.version,
            client_sequence=0,
        )
        for membership, option_indexes in zip(list_memberships(group), VOTES, strict=False)
    )
