"""Socket events and room subscriptions. Everything is sent after the commit."""

from collections.abc import Sequence
from functools import partial
from typing import Any
from uuid import UUID

from flask import current_app
from sqlalchemy import ARRAY, ColumnElement, Text, any_, delete, exists, func, literal, select

from regulars.context import get_now
from regulars.domain.enums import Role
from regulars.models import Membership, Session, SocketConnection, db
from regulars.schemas.base import Schema
from regulars.schemas.events import GroupEvent
from regulars.services.transaction import run_after_commit

NAMESPACE = "/"
MAX_SOCKETS_PER_USER = 10


def get_socket_server() -> Any:
    return current_app.extensions["socketio"].server


def emit_event(
    room_id: UUID, event_name: str, payload: Schema, *, skipped_socket_ids: Sequence[str] = ()
) -> None:
    """Send an event to the sockets of a group or of a user, by the id of either."""
    data = payload.model_dump(mode="json")
    emit = get_socket_server().emit
    run_after_commit(
        partial(emit, event_name, data, to=str(room_id), skip_sid=list(skipped_socket_ids))
    )


def emit_group_changed(group_id: UUID) -> None:
    """Make clients refetch the group, after a change that has no event of its own."""
    emit_event(group_id, "group.changed", GroupEvent(group_id=group_id))


def emit_private_change(group_id: UUID, user_id: UUID) -> None:
    """Send `group.changed` to `user_id` and the admins only, so that others learn of no change."""
    reader_ids = db.session.scalars(
        select(Membership.user_id).where(
            Membership.group_id == group_id,
            (Membership.role == Role.ADMIN) | (Membership.user_id == user_id),
        )
    )
    for reader_id in reader_ids:
        emit_event(reader_id, "group.changed", GroupEvent(group_id=group_id))


def register_socket(socket_id: str, session: Session) -> None:
    """Record a new socket, and subscribe it to its user and their groups.

    The user must be locked. Past the limit, the oldest socket is revoked: refusing the new one
    would let the rows of a killed worker lock the user out.
    """
    excess_socket_ids = (
        select(SocketConnection.socket_id)
        .where(SocketConnection.user_id == session.user_id)
        .order_by(SocketConnection.connected_at.desc())
        .offset(MAX_SOCKETS_PER_USER - 1)
    )
    revoke_sockets(SocketConnection.socket_id.in_(excess_socket_ids))
    db.session.add(
        SocketConnection(
            socket_id=socket_id,
            user_id=session.user_id,
            session_id=session.id,
            connected_at=get_now(),
        )
    )
    # The lock makes a concurrent removal wait, so that it finds this socket.
    group_ids = db.session.scalars(
        select(Membership.group_id)
        .where(Membership.user_id == session.user_id)
        .with_for_update(read=True, key_share=True)
    )
    for room_id in [session.user_id, *group_ids]:
        get_socket_server().enter_room(socket_id, str(room_id), NAMESPACE)


def unregister_sockets(socket_ids: list[str]) -> None:
    """A locked row is being revoked, and waiting for it could deadlock."""
    unlocked_ids = (
        select(SocketConnection.socket_id)
        .where(SocketConnection.socket_id == any_(literal(socket_ids, ARRAY(Text))))
        .with_for_update(skip_locked=True)
    )
    db.session.execute(delete(SocketConnection).where(SocketConnection.socket_id.in_(unlocked_ids)))


def subscribe_user(user_id: UUID, group_id: UUID) -> None:
    """Add the user's open sockets to the room of a group that they just joined."""
    socket_ids = db.session.scalars(
        select(SocketConnection.socket_id).where(SocketConnection.user_id == user_id)
    )
    for socket_id in socket_ids:
        run_after_commit(
            partial(get_socket_server().enter_room, socket_id, str(group_id), NAMESPACE)
        )


def revoke_sockets(condition: ColumnElement[bool]) -> None:
    """Disconnect the matching sockets. The app reconnects with the access that remains.

    If the disconnect does not reach a socket's worker, that worker finds the row missing.
    """
    socket_ids = db.session.scalars(
        delete(SocketConnection).where(condition).returning(SocketConnection.socket_id)
    )
    for socket_id in socket_ids:
        run_after_commit(partial(get_socket_server().disconnect, socket_id, NAMESPACE))


def list_revoked_socket_ids(socket_ids: list[str]) -> Sequence[str]:
    """Return those of `socket_ids` that have no row."""
    socket_id = func.unnest(literal(socket_ids, ARRAY(Text))).column_valued()
    has_row = exists().where(SocketConnection.socket_id == socket_id)
    return db.session.scalars(select(socket_id).where(~has_row)).all()
