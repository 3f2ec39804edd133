"""Votes in polls. The channel's lock orders a vote with the closing and with a departure."""

from uuid import UUID

from sqlalchemy import delete, exists, select

from regulars.context import get_now
from regulars.domain.errors import InvalidFieldError, RefusalError
from regulars.models import Message, Poll, PollVote, User, db
from regulars.models.polls import build_open_poll_condition
from regulars.schemas.chat import ChatUserPageView, VoterQuery
from regulars.schemas.polls import PollEvent, VoteInput
from regulars.services.authorization import MessageAccess, Permission, authorize_group
from regulars.services.chat.channels import lock_channel, lock_message
from regulars.services.chat.polls import build_poll_event, load_poll, publish_poll_change
from regulars.services.chat.user_pages import build_user_page


def set_vote(access: MessageAccess, data: VoteInput) -> PollEvent:
    """Replace the user's vote. Repeating the stored vote succeeds even after the poll closes."""
    message, option_indexes = access.message, sorted(set(data.option_indexes))
    channel = lock_message(message)
    # The membership may have ended while this request waited for the lock.
    authorize_group(access.user, message.group_id, Permission.WRITE)
    poll = load_poll(message)
    check_options(poll, option_indexes)
    vote = db.session.get(PollVote, (poll.id, access.user.id))
    if vote is not None and is_superseded(data, vote):
        return build_poll_event(message, vote)
    if poll.is_closed(get_now()):
        if vote is not None and vote.option_indexes == option_indexes:
            return build_poll_event(message, vote)
        raise RefusalError("poll_closed", "This poll is closed")

    vote = vote or PollVote(poll_id=poll.id, user_id=access.user.id)
    vote.option_indexes = option_indexes
    vote.client_id, vote.client_sequence = data.client_id, data.client_sequence
    return publish_poll_change(channel, message, vote)


def check_options(poll: Poll, option_indexes: list[int]) -> None:
    if any(index >= poll.option_count for index in option_indexes):
        raise InvalidFieldError("optionIndexes", "This poll has no such option")
    if len(option_indexes) > 1 and not poll.is_multiple_choice:
        raise InvalidFieldError("optionIndexes", "Pick only one option")


def is_superseded(data: VoteInput, vote: PollVote) -> bool:
    is_same_client = data.client_id is not None and data.client_id == vote.client_id
    return is_same_client and data.client_sequence < vote.client_sequence


def delete_open_votes(group_id: UUID, user_id: UUID) -> None:
    """Delete a former member's votes in open polls. A closed poll keeps its result."""
    open_poll_ids = select(Poll.id).where(
        Poll.group_id == group_id, build_open_poll_condition(get_now())
    )
    if not db.session.scalar(select(open_poll_ids.exists())):
        return
    channel = lock_channel(group_id)
    poll_ids = db.session.scalars(
        delete(PollVote)
        .where(PollVote.user_id == user_id, PollVote.poll_id.in_(open_poll_ids))
        .returning(PollVote.poll_id)
    ).all()
    for poll_id in poll_ids:
        publish_poll_change(channel, db.session.get_one(Message, poll_id))


def build_voter_page(message: Message, query: VoterQuery) -> ChatUserPageView:
    has_voted = exists().where(
        PollVote.poll_id == load_poll(message).id,
        PollVote.user_id == User.id,
        PollVote.option_indexes.contains([query.option_index]),
    )
    return build_user_page(message.group_id, has_voted, query.cursor)
