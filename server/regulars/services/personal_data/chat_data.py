"""Export and erasure of a user's chat data."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select, union, update
from sqlalchemy.orm import joinedload

from regulars.domain.date_styles import build_date_style
from regulars.models import (
    Group,
    JoinAnnouncement,
    Message,
    MessageReport,
    Photo,
    Poll,
    PollVote,
    Reaction,
    ReportedMessage,
    User,
    db,
)
from regulars.schemas.chat_export import (
    ChatExport,
    ExportedMessage,
    ExportedReaction,
    ExportedReport,
    ExportedVote,
)
from regulars.services.accounts.avatars import delete_avatar
from regulars.services.chat.blocks import list_blocked_users
from regulars.services.chat.channels import lock_channel
from regulars.services.chat.messages import erase_messages
from regulars.services.chat.photos import build_photo_view, delete_photos
from regulars.services.chat.poll_views import list_option_labels
from regulars.services.chat.reported_messages import build_reported_photo_url
from regulars.services.realtime import emit_group_changed


def export_user_chat_data(user: User) -> ChatExport:
    message_rows = db.session.execute(
        select(Message, Group.name)
        .join(Group, Group.id == Message.group_id)
        .where(Message.sender_id == user.id, ~Message.is_deleted)
        .options(joinedload(Message.photo))
        .order_by(Message.created_at, Message.sequence)
    )
    reactions = db.session.scalars(select(Reaction).filter_by(user_id=user.id))
    reports = db.session.scalars(select(MessageReport).filter_by(reporter_id=user.id))
    joined_group_names = db.session.scalars(
        select(Group.name).join(Message).join(JoinAnnouncement).filter_by(user_id=user.id)
    ).all()
    return ChatExport(
        messages=[
            ExportedMessage(
                id=message.id,
                group_name=group_name,
                text=message.text,
                photo_url=build_photo_view(message.photo).url if message.photo else None,
                gif_title=message.gif["title"] if message.gif else None,
                created_at=message.created_at,
            )
            for message, group_name in message_rows
        ],
        retained_messages=list_retained_messages(user),
        reactions=[ExportedReaction.model_validate(reaction) for reaction in reactions],
        votes=list_votes(user),
        reports=[ExportedReport.model_validate(report) for report in reports],
        blocked_names=[blocked.display_name for blocked in list_blocked_users(user)],
        joined_group_names=joined_group_names,
    )


def list_votes(user: User) -> list[ExportedVote]:
    rows = db.session.execute(
        select(PollVote.option_indexes, Poll, Group)
        .join(Poll, Poll.id == PollVote.poll_id)
        .join(Group, Group.id == Poll.group_id)
        .where(PollVote.user_id == user.id)
        .order_by(Group.name, PollVote.version)
    )
    votes = []
    for option_indexes, poll, group in rows:
        labels = list_option_labels(poll, build_date_style(user.locale_preference, group.time_zone))
        options = [labels[index] for index in option_indexes]
        votes.append(ExportedVote(group_name=group.name, question=poll.question, options=options))
    return votes


def list_retained_messages(user: User) -> list[ExportedMessage]:
    """A copy of an undeleted message adds no content, and would only reveal the report."""
    is_original_stored = exists().where(
        Message.id == ReportedMessage.message_id, ~Message.is_deleted
    )
    copies = db.session.scalars(
        select(ReportedMessage)
        .where(ReportedMessage.sender_id == user.id, ~is_original_stored)
        .order_by(ReportedMessage.sent_at)
    )
    return [
        ExportedMessage(
            id=reported.message_id,
            group_name=reported.group_name,
            text=reported.text,
            photo_url=build_reported_photo_url(reported),
            gif_title=reported.gif_title,
            created_at=reported.sent_at,
        )
        for reported in copies
    ]


def build_reference_condition(user: User) -> ColumnElement[bool]:
    """Return a condition for the messages that have a reaction, a vote or the join of `user`."""
    return Message.id.in_(
        union(
            select(Reaction.message_id).filter_by(user_id=user.id),
            select(PollVote.poll_id).filter_by(user_id=user.id),
            select(JoinAnnouncement.message_id).filter_by(user_id=user.id),
        )
    )


def list_chat_group_ids(user: User) -> set[UUID]:
    """Return the groups whose chat has data of `user`, also those that they have left."""
    statement = union(
        select(Message.group_id).where(Message.sender_id == user.id),
        select(Message.group_id).where(build_reference_condition(user)),
    )
    return set(db.session.scalars(statement))


def erase_user_chat_data(user: User) -> None:
    """Keep the messages as anonymous tombstones, so that clients delete their cached copies."""
    is_sent = Message.sender_id == user.id
    for group_id in sorted(list_chat_group_ids(user)):
        channel = lock_channel(group_id)
        erase_messages(channel, is_sent)
        db.session.execute(
            update(Message)
            .where(Message.group_id == group_id, build_reference_condition(user))
            .values(version=channel.version)
        )
        emit_group_changed(group_id)
    db.session.execute(update(Message).where(is_sent).values(sender_id=None, client_id=None))
    db.session.execute(delete(Reaction).filter_by(user_id=user.id))
    delete_photos(Photo.uploader_id == user.id)
    delete_avatar(user)
