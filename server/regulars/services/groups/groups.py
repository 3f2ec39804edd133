"""Creating and editing a group."""

from uuid import UUID

from sqlalchemy import select

from regulars.context import get_now
from regulars.domain.enums import Role, Status
from regulars.domain.group_emojis import select_group_emoji
from regulars.domain.money import get_default_currency
from regulars.models import Group, Series, User, db
from regulars.schemas.groups import GroupEditInput, GroupInput
from regulars.services.accounts.sessions import lock_user
from regulars.services.authorization import GroupAccess
from regulars.services.edit_conflicts import keep_omitted_fields, merge_edit
from regulars.services.groups.memberships import add_membership, check_group_limit
from regulars.services.groups.setup_guide import start_setup_guide
from regulars.services.media.group_pictures import set_group_photo
from regulars.services.occurrences.occurrence_locks import lock_upcoming_occurrences
from regulars.services.occurrences.revisions import build_snapshot, record_revision
from regulars.services.realtime import emit_group_changed
from regulars.services.series.breaks import update_break_ends
from regulars.services.series.editing import change_time_zone


def create_group(user: User, group_input: GroupInput) -> Group:
    lock_user(user)
    check_group_limit(user)
    group = Group(created_by=user.id, created_at=get_now())
    apply_group_input(group, group_input)
    group.set_currency(get_default_currency(group.time_zone))
    start_setup_guide(group)
    db.session.add(group)
    db.session.flush()
    add_membership(user, group, Role.ADMIN)
    return group


def edit_group(access: GroupAccess, edit: GroupEditInput) -> None:
    """A new time zone counts as an edit of every active series."""
    group = access.group
    edit = keep_omitted_fields(edit, {"emoji": group.emoji, "photo_id": group.photo_id})
    edit = merge_edit(edit, {name: getattr(group, name) for name in GroupInput.model_fields})
    if edit.time_zone != group.time_zone:
        set_time_zone(group, edit.time_zone, access.user.id)
    apply_group_input(group, edit)
    emit_group_changed(group.id)


def set_time_zone(group: Group, time_zone: str, actor_id: UUID) -> None:
    """An occurrence that keeps its instant gets a revision too, for its new wall-clock time."""
    snapshot_by_occurrence = {
        occurrence: build_snapshot(occurrence)
        for occurrence in lock_upcoming_occurrences(group.id)
        if occurrence.status is not Status.CANCELLED
    }
    previous_zone, group.time_zone = group.time_zone, time_zone
    for occurrence, previous in snapshot_by_occurrence.items():
        record_revision(occurrence, previous, actor_id)
    update_break_ends(group)
    active_series = select(Series).where(Series.group_id == group.id, Series.active)
    for series in db.session.scalars(active_series).all():
        change_time_zone(series, previous_zone, time_zone, actor_id)


def apply_group_input(group: Group, group_input: GroupInput) -> None:
    set_group_photo(group, group_input.photo_id)
    group.emoji = group_input.emoji or select_group_emoji(group_input.name)
    for name, value in group_input.model_dump(exclude={"emoji", "photo_id"}).items():
        setattr(group, name, value)
