"""The ratings by which teams are balanced. They belong to a membership, and are for admins."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from regulars.domain.enums import Role
from regulars.models import Membership, Occurrence, Rsvp, User, db
from regulars.models.member_names import build_member_name_column
from regulars.schemas.events import GroupEvent
from regulars.schemas.lineups import SkillRatingListView, SkillRatingView
from regulars.services.accounts.user_views import build_avatar_url
from regulars.services.authorization import GroupAccess, load_member
from regulars.services.realtime import emit_event


def load_skill_ratings(group_id: UUID) -> dict[UUID, int]:
    rows = db.session.execute(
        select(Membership.user_id, Membership.skill_rating).where(
            Membership.group_id == group_id, Membership.skill_rating.is_not(None)
        )
    )
    return {user_id: rating for user_id, rating in rows if rating is not None}


def build_skill_rating_list(occurrence: Occurrence) -> SkillRatingListView:
    name_column = build_member_name_column(occurrence.group_id)
    rows = db.session.execute(
        select(User.id, name_column, User.avatar_key, Membership.skill_rating)
        .join(Membership, Membership.user_id == User.id)
        .join(Rsvp, Rsvp.user_id == User.id)
        .where(Membership.group_id == occurrence.group_id)
        .where(Rsvp.occurrence_id == occurrence.id, Rsvp.is_on_roster)
        .order_by(func.lower(name_column), User.id)
    )
    items = [
        SkillRatingView(
            user_id=user_id,
            display_name=display_name,
            avatar_url=build_avatar_url(avatar_key),
            skill_rating=rating,
        )
        for user_id, display_name, avatar_key, rating in rows
    ]
    return SkillRatingListView(group_id=occurrence.group_id, items=items)


def set_skill_rating(access: GroupAccess, user_id: UUID, rating: int | None) -> None:
    """`access` holds the lock on the group."""
    _, membership = load_member(access, user_id)
    membership.skill_rating = rating
    for admin_id in set(list_admin_ids(access.group.id)) - {access.user.id}:
        emit_event(admin_id, "group.changed", GroupEvent(group_id=access.group.id))


def list_admin_ids(group_id: UUID) -> Sequence[UUID]:
    return db.session.scalars(
        select(Membership.user_id).filter_by(group_id=group_id, role=Role.ADMIN)
    ).all()
