"""Deleting a group with its rows and media."""

from functools import partial

from regulars.models import Group, db
from regulars.schemas.events import GroupEvent
from regulars.services.authorization import GroupAccess, Permission, check_permission
from regulars.services.chat.channels import lock_channel
from regulars.services.chat.photo_cleanup import delete_group_media
from regulars.services.groups.memberships import count_members
from regulars.services.occurrences.occurrence_locks import lock_upcoming_occurrences
from regulars.services.realtime import NAMESPACE, emit_event, get_socket_server
from regulars.services.transaction import run_after_commit


def check_can_delete_group(access: GroupAccess) -> None:
    """The only member may delete a read-only group, because the last admin cannot leave."""
    is_only_member = count_members(access.group.id) == 1
    check_permission(access, Permission.ADMIN_READ if is_only_member else Permission.ADMIN_WRITE)


def delete_group(group: Group) -> None:
    """The caller holds the lock on `group`. The foreign keys cascade to all of its rows."""
    lock_upcoming_occurrences(group.id)
    # The cascade would lock it after the group row, and deadlock with a message being sent.
    lock_channel(group.id)
    delete_group_media(group.id)
    db.session.delete(group)
    emit_event(group.id, "membership.ended", GroupEvent(group_id=group.id))
    run_after_commit(partial(get_socket_server().close_room, str(group.id), NAMESPACE))
