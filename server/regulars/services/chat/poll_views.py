"""The views of polls. Their size does not depend on the number of voters."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from regulars.context import get_now
from regulars.domain.date_labels import format_date, format_time
from regulars.domain.date_styles import DateStyle
from regulars.domain.local_time import compute_utc_offset_min, convert_to_instant, convert_to_local
from regulars.models import Group, Poll, PollVote, db
from regulars.schemas.polls import PollOptionView, PollResultView, PollView, VoteView


def load_poll_views(
    polls: Sequence[Poll], group: Group, viewer_id: UUID | None
) -> dict[UUID, PollView]:
    """Return the views by poll id. Costs one query, or none if `polls` is empty."""
    views = {poll.id: build_empty_view(poll, group.time_zone) for poll in polls}
    if not views:
        return views
    own_version = func.max(PollVote.version).filter(PollVote.user_id == viewer_id)
    rows = db.session.execute(
        select(PollVote.poll_id, PollVote.option_indexes, func.count(), own_version)
        .where(PollVote.poll_id.in_(views))
        .group_by(PollVote.poll_id, PollVote.option_indexes)
    )
    for poll_id, option_indexes, vote_count, version in rows:
        view = views[poll_id]
        view.result.voter_count += vote_count if option_indexes else 0
        for index in option_indexes:
            view.result.vote_counts[index] += vote_count
        if viewer_id is not None and version is not None:
            view.my_vote = VoteView(
                user_id=viewer_id, option_indexes=option_indexes, version=version
            )
    return views


def build_empty_view(poll: Poll, time_zone: str) -> PollView:
    return PollView(
        question=poll.question,
        options=build_option_views(poll, time_zone),
        is_multiple_choice=poll.is_multiple_choice,
        utc_offset_min=compute_utc_offset_min(get_now(), time_zone),
        result=PollResultView(
            vote_counts=[0] * poll.option_count,
            voter_count=0,
            closes_at=poll.closes_at,
            local_closes_at=convert_to_local(poll.closes_at, time_zone) if poll.closes_at else None,
            is_closed=poll.is_closed(get_now()),
            is_date_chosen=poll.is_date_chosen,
        ),
        my_vote=None,
    )


def build_option_views(poll: Poll, time_zone: str) -> list[PollOptionView]:
    return [PollOptionView(text=text) for text in poll.option_texts] + [
        PollOptionView(
            starts_at=convert_to_instant(value.date(), value.time(), time_zone),
            local_starts_at=value,
        )
        for value in poll.option_dates
    ]


def list_option_labels(poll: Poll, style: DateStyle) -> list[str]:
    return poll.option_texts or [
        f"{format_date(option.starts_at, style)} · {format_time(option.starts_at, style)}"
        for option in build_option_views(poll, style.time_zone)
        if option.starts_at
    ]


def format_poll_text(poll: Poll, style: DateStyle) -> str:
    """Return the message's text, which quotes, reports and clients without polls show."""
    return "\n• ".join([f"Poll: {poll.question}", *list_option_labels(poll, style)])
