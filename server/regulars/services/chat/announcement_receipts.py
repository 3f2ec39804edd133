"""Who has seen a group's pinned announcement. A receipt is a column of the membership."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, update

from regulars.domain.enums import NotificationType, Role
from regulars.domain.errors import RefusalError
from regulars.models import Group, Membership, Message, User, db
from regulars.models.member_names import build_member_name_column
from regulars.schemas.announcements import (
    PinnedAnnouncementView,
    ReceiptPageView,
    ReceiptQuery,
    ReceiptView,
)
from regulars.schemas.events import GroupEvent
from regulars.services.accounts.recipients import load_recipients
from regulars.services.authorization import GroupAccess, MessageAccess
from regulars.services.chat.user_pages import build_user_page
from regulars.services.realtime import emit_event

# True for a Membership whose user sent, or has seen, a Message that is the pinned announcement.
HAS_SEEN = (Membership.user_id == Message.sender_id) | (
    Membership.seen_announcement_sequence.is_not_distinct_from(Message.sequence)
)


def is_pinned(group: Group, message: Message) -> bool:
    return group.announcement_sequence == message.sequence and not message.is_deleted


def require_pinned(access: MessageAccess) -> None:
    if not is_pinned(access.group, access.message):
        raise RefusalError("not_pinned", "This announcement has been replaced or removed")


def find_pinned_announcement(access: GroupAccess) -> PinnedAnnouncementView | None:
    """Costs one query, or none if the group has no announcement."""
    group = access.group
    if group.announcement_sequence is None:
        return None
    is_own = Membership.user_id == access.user.id
    receipts = select(func.count()).where(Membership.group_id == group.id, HAS_SEEN)
    own_count = receipts.where(is_own).correlate(Message).scalar_subquery()
    seen_count = receipts.correlate(Message).scalar_subquery() if access.is_admin else own_count
    row = db.session.execute(
        select(Message, build_member_name_column(group.id), own_count, seen_count.label("seen"))
        .join(User, User.id == Message.sender_id)
        .where(Message.group_id == group.id, Message.sequence == group.announcement_sequence)
        .where(~Message.is_deleted)
    ).first()
    if row is None:
        return None
    message, sender_name, own_receipt_count, receipt_count = row
    return PinnedAnnouncementView(
        id=message.id,
        text=message.text,
        sender_name=sender_name,
        created_at=message.created_at,
        is_seen=own_receipt_count > 0,
        seen_count=receipt_count if access.is_admin else None,
        is_resent=group.announcement_resent_at is not None,
    )


def mark_seen(access: MessageAccess) -> None:
    """Does nothing for an announcement that is no longer pinned."""
    if is_pinned(access.group, access.message):
        store_receipt(access, access.message.sequence)


def mark_seen_by_read_marker(access: GroupAccess, read_sequence: int) -> None:
    """Store a receipt if moving the marker to `read_sequence` passes the pinned announcement.

    A member who joined later starts beyond it, and has not seen it for that.
    """
    sequence = access.group.announcement_sequence
    if sequence is not None and sequence <= read_sequence:
        store_receipt(access, sequence, Membership.last_read_sequence < sequence)


def store_receipt(access: GroupAccess, sequence: int, *conditions: ColumnElement[bool]) -> None:
    group_id, user_id = access.group.id, access.user.id
    is_stored = db.session.scalar(
        update(Membership)
        .filter_by(group_id=group_id, user_id=user_id)
        .where(func.coalesce(Membership.seen_announcement_sequence, 0) < sequence, *conditions)
        .values(seen_announcement_sequence=sequence)
        .returning(Membership.user_id)
    )
    if is_stored:
        admin_ids = db.session.scalars(
            select(Membership.user_id).filter_by(group_id=group_id, role=Role.ADMIN)
        )
        for room_id in {user_id, *admin_ids}:
            emit_event(room_id, "announcement.seen", GroupEvent(group_id=group_id))


def build_receipt_condition(message: Message, *, is_seen: bool) -> ColumnElement[bool]:
    return and_(
        Message.id == message.id,
        Membership.group_id == Message.group_id,
        HAS_SEEN if is_seen else ~HAS_SEEN,
    )


def list_unseen_user_ids(message: Message) -> set[UUID]:
    condition = build_receipt_condition(message, is_seen=False)
    return set(db.session.scalars(select(Membership.user_id).where(condition)))


def list_reachable_user_ids(group: Group) -> set[UUID]:
    members = load_recipients(group.id, NotificationType.ANNOUNCEMENT, None)
    return {member.user_id for member in members if member.is_reachable}


def list_resend_user_ids(access: MessageAccess, reachable_user_ids: set[UUID]) -> set[UUID]:
    return (list_unseen_user_ids(access.message) & reachable_user_ids) - {access.user.id}


def build_receipt_page(access: MessageAccess, query: ReceiptQuery) -> ReceiptPageView:
    require_pinned(access)
    condition = build_receipt_condition(access.message, is_seen=query.is_seen)
    is_listed = User.id.in_(select(Membership.user_id).where(condition))
    page = build_user_page(access.group.id, is_listed, query.cursor)
    reachable_user_ids = list_reachable_user_ids(access.group)
    return ReceiptPageView(
        items=[
            ReceiptView(**dict(user), is_reachable=user.id in reachable_user_ids)
            for user in page.items
        ],
        next_cursor=page.next_cursor,
        resend_recipient_count=len(list_resend_user_ids(access, reachable_user_ids)),
    )
