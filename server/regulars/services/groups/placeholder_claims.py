"""Taking over a placeholder member, with its answers and attendance, by link or by an admin."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert

from regulars.context import build_public_url, get_now
from regulars.domain.attendance import is_flaky
from regulars.domain.enums import Answer
from regulars.domain.errors import RefusalError
from regulars.domain.limits import INVITATION_LIFETIME_DAYS
from regulars.models import (
    Attendance,
    ClaimLink,
    Group,
    Membership,
    Occurrence,
    Rsvp,
    StandingAnswer,
    User,
    db,
)
from regulars.schemas.member_imports import ClaimLinkView
from regulars.services.accounts.member_names import release_name_suffix
from regulars.services.accounts.sessions import lock_user
from regulars.services.authorization import (
    LOCK_GROUP,
    GroupAccess,
    Permission,
    authorize_group,
    load_member,
)
from regulars.services.costs.transfers import transfer_ledger_entries
from regulars.services.groups.invitations import PersonalLinkExpiredError, admit_user, is_member
from regulars.services.groups.memberships import check_group_limit
from regulars.services.groups.placeholder_members import load_placeholder
from regulars.services.occurrences.attendance_history import load_latest_records
from regulars.services.occurrences.away_coverage import load_user_periods
from regulars.services.occurrences.away_periods import copy_periods
from regulars.services.occurrences.occurrence_changes import publish_change
from regulars.services.occurrences.roster import delete_rsvp
from regulars.services.realtime import emit_group_changed
from regulars.services.tokens import generate_token, hash_token


def create_claim_link(access: GroupAccess, user_id: UUID) -> ClaimLinkView:
    """Replace the member's link, so that one which reached the wrong person can be revoked."""
    placeholder = load_placeholder(access, user_id)
    token = generate_token()
    expires_at = get_now() + timedelta(days=INVITATION_LIFETIME_DAYS)
    db.session.merge(
        ClaimLink(user_id=placeholder.id, token_hash=hash_token(token), expires_at=expires_at)
    )
    return ClaimLinkView(url=build_public_url(f"/claim/{token}"), expires_at=expires_at)


def load_claimable_member(token: str) -> tuple[User, Group]:
    row = db.session.execute(
        select(User, Group)
        .join(ClaimLink, ClaimLink.user_id == User.id)
        .join(Group, Group.id == User.placeholder_group_id)
        .where(ClaimLink.token_hash == hash_token(token), ClaimLink.expires_at > get_now())
    ).first()
    if row is None:
        raise PersonalLinkExpiredError
    placeholder, group = row
    return placeholder, group


def claim_placeholder_member(user: User, token: str) -> Group:
    lock_user(user)
    db.session.execute(LOCK_GROUP, {"group_id": load_claimable_member(token)[1].id})
    # Loaded again, because another request may have used the link before the lock was granted.
    placeholder, group = load_claimable_member(token)
    merge_placeholder_member(group, placeholder, user)
    return group


def merge_into_member(admin: User, group_id: UUID, placeholder_id: UUID, user_id: UUID) -> None:
    """Merge a placeholder member into a member who has joined with an account of their own."""
    user = load_member(authorize_group(admin, group_id, Permission.ADMIN_WRITE), user_id)[0]
    if user.is_placeholder:
        raise RefusalError("no_account", "Choose a member who has an account")
    # The user is locked before the group, so both members are loaded again afterwards.
    db.session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    access = authorize_group(admin, group_id, Permission.ADMIN_WRITE, lock=True)
    user, _ = load_member(access, user_id)
    merge_placeholder_member(access.group, load_placeholder(access, placeholder_id), user)


def merge_placeholder_member(group: Group, placeholder: User, user: User) -> None:
    """Move the records of `placeholder` to `user`, who joins `group` unless they are in it.

    The caller has locked `user` and `group`. A refusal precedes every write.
    """
    has_joined = is_member(user, group)
    if not has_joined:
        check_group_limit(user)
    placeholder_membership = db.session.get_one(Membership, (group.id, placeholder.id))
    transfer_rsvps(group, placeholder, user)
    transfer_ledger_entries(placeholder, user)
    transfer_attendance(placeholder, user)
    away_periods = load_user_periods(placeholder)
    standing_answers = db.session.execute(
        select(StandingAnswer.__table__).filter_by(user_id=placeholder.id)
    ).all()
    # Deleted before `user` joins, which frees its name, and capacity in a full group.
    db.session.execute(delete(User).where(User.id == placeholder.id))
    if has_joined:
        release_name_suffix(group.id, user)
    else:
        admit_user(user, group)
    membership = db.session.get_one(Membership, (group.id, user.id))
    backdate_membership(membership, placeholder_membership.joined_at)
    membership.skill_rating = membership.skill_rating or placeholder_membership.skill_rating
    copy_periods(away_periods, user, group.id)
    for row in standing_answers:
        values = row._asdict() | {"user_id": user.id}
        db.session.execute(insert(StandingAnswer).values(values).on_conflict_do_nothing())
    membership.flaky = is_flaky(load_latest_records(group.id, [user.id])[user.id])
    emit_group_changed(group.id)


def transfer_rsvps(group: Group, placeholder: User, user: User) -> None:
    """Upcoming occurrences are locked too, so that no admin answers for `placeholder` meanwhile."""
    answered_ids = select(Rsvp.occurrence_id).filter_by(user_id=placeholder.id)
    occurrences = db.session.scalars(
        select(Occurrence)
        .where(Occurrence.group_id == group.id)
        .where(Occurrence.id.in_(answered_ids) | (Occurrence.ends_at > get_now()))
        .order_by(Occurrence.id)
        .with_for_update(key_share=True)
    ).all()
    for occurrence in occurrences:
        rsvp = db.session.get(Rsvp, (occurrence.id, placeholder.id))
        if rsvp is None:
            continue
        own_rsvp = db.session.get(Rsvp, (occurrence.id, user.id))
        if own_rsvp is not None and is_own_rsvp_kept(occurrence, own_rsvp, rsvp):
            delete_rsvp(occurrence, rsvp, user.id)
            continue
        if own_rsvp is not None:
            delete_rsvp(occurrence, own_rsvp, user.id)
            db.session.flush()
        rsvp.user_id = user.id
        publish_change(occurrence, actor_id=user.id)


def is_own_rsvp_kept(occurrence: Occurrence, own_rsvp: Rsvp, placeholder_rsvp: Rsvp) -> bool:
    """The user's own answer wins, except over a roster spot that they wait for or that is past."""
    if own_rsvp.is_automatic and not own_rsvp.is_on_roster and not placeholder_rsvp.is_automatic:
        return False
    if own_rsvp.is_on_roster or not placeholder_rsvp.is_on_roster:
        return True
    return own_rsvp.answer is Answer.OUT and occurrence.starts_at > get_now()


def transfer_attendance(placeholder: User, user: User) -> None:
    """Two records of one occurrence merge to attended if either is attended."""
    statement = insert(Attendance).from_select(
        ["occurrence_id", "user_id", "attended", "guests"],
        select(
            Attendance.occurrence_id, literal(user.id), Attendance.attended, Attendance.guests
        ).where(Attendance.user_id == placeholder.id),
    )
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[Attendance.occurrence_id, Attendance.user_id],
            set_={
                "attended": Attendance.attended | statement.excluded.attended,
                "guests": func.greatest(Attendance.guests, statement.excluded.guests),
            },
        )
    )


def backdate_membership(membership: Membership, joined_at: datetime) -> None:
    """Never move it before the user's first group, which stays writable without Premium."""
    first_other_joined_at = db.session.scalar(
        select(func.min(Membership.joined_at)).where(
            Membership.user_id == membership.user_id,
            Membership.group_id != membership.group_id,
            Membership.joined_at <= membership.joined_at,
        )
    )
    earliest_joined_at = max(joined_at, first_other_joined_at or joined_at)
    membership.joined_at = min(membership.joined_at, earliest_joined_at)
