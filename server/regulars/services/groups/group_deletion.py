"""Deleting a group with its rows and media."""

from collections.abc import Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import delete, select

from regulars.domain.enums import Answer, OutboxKind, Status
from regulars.models import Group, Membership, Occurrence, OccurrenceRevision, Rsvp, db
from regulars.schemas.events import GroupEvent
from regulars.services.authorization import GroupAccess, Permission, check_permission
from regulars.services.chat.channels import lock_channel
from regulars.services.chat.photo_cleanup import delete_group_media
from regulars.services.groups.members import is_only_account
from regulars.services.media.group_pictures import set_group_photo
from regulars.services.occurrences.occurrence_locks import lock_upcoming_occurrences
from regulars.services.outbox import enqueue_events
from regulars.services.realtime import NAMESPACE, emit_event, get_socket_server
from regulars.services.transaction import run_after_commit

MAX_LISTED_OCCURRENCES = 5


def check_can_delete_group(access: GroupAccess) -> None:
    """The only account may delete a read-only group, because the last admin cannot leave."""
    check_permission(
        access, Permission.ADMIN_READ if is_only_account(access) else Permission.ADMIN_WRITE
    )


def delete_group(group: Group, actor_id: UUID) -> None:
    """The caller holds the lock on `group`. The foreign keys cascade to most of its rows."""
    announce_deletion(group, lock_upcoming_occurrences(group.id), actor_id)
    # The cascade would lock it after the group row, and deadlock with a message being sent.
    lock_channel(group.id)
    delete_group_media(group.id)
    set_group_photo(group, None)
    db.session.execute(delete(OccurrenceRevision).filter_by(group_id=group.id))
    db.session.delete(group)
    emit_event(group.id, "membership.ended", GroupEvent(group_id=group.id))
    run_after_commit(partial(get_socket_server().close_room, str(group.id), NAMESPACE))


def announce_deletion(group: Group, occurrences: Sequence[Occurrence], actor_id: UUID) -> None:
    """Notify the other members. One who muted the group is notified only if they answered In."""
    attendee_ids = select(Rsvp.user_id).where(
        Rsvp.occurrence_id.in_([occurrence.id for occurrence in occurrences]),
        Rsvp.answer == Answer.IN,
    )
    user_ids = db.session.scalars(
        select(Membership.user_id)
        .where(Membership.group_id == group.id, Membership.user_id != actor_id)
        .where(~Membership.is_muted | Membership.user_id.in_(attendee_ids))
    ).all()
    listed_occurrences = sorted(
        (occurrence for occurrence in occurrences if occurrence.status is not Status.CANCELLED),
        key=lambda occurrence: occurrence.starts_at,
    )[:MAX_LISTED_OCCURRENCES]
    payload = {
        "group": {
            "id": str(group.id),
            "name": group.name,
            "emoji": group.emoji,
            "time_zone": group.time_zone,
        },
        "occurrences": [
            {"title": item.title, "time_and_venue": item.time_and_venue.model_dump(mode="json")}
            for item in listed_occurrences
        ],
    }
    enqueue_events(
        OutboxKind.GROUP_DELETED,
        {f"{group.id}:{user_id}": payload | {"user_id": str(user_id)} for user_id in user_ids},
    )
