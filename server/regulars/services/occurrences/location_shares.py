"""Location sharing during an occurrence. Callers that write hold the lock on the occurrence."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from regulars.context import get_now
from regulars.domain.errors import RefusalError
from regulars.domain.status import is_in_location_window
from regulars.models import LocationShare, Occurrence, User, db
from regulars.schemas.location_shares import (
    LocationEvent,
    LocationInput,
    LocationShareListView,
    LocationShareView,
)
from regulars.services.accounts.location_share_deletion import delete_matching_shares
from regulars.services.accounts.member_names import MemberNames, load_member_names
from regulars.services.accounts.user_views import build_avatar_url
from regulars.services.authorization import OccurrenceAccess
from regulars.services.realtime import emit_event

MIN_UPDATE_INTERVAL = timedelta(seconds=30)
MAX_SHARE_AGE = timedelta(minutes=15)


class TooFrequentError(RefusalError):
    status_code = 429


def list_location_shares(occurrence: Occurrence) -> LocationShareListView:
    """Stale shares and those outside the window are omitted even before a task deletes them."""
    if not is_in_location_window(occurrence, get_now()):
        return LocationShareListView(items=[], next_cursor=None)
    rows = db.session.execute(
        select(LocationShare, User)
        .join(User, User.id == LocationShare.user_id)
        .where(
            LocationShare.occurrence_id == occurrence.id,
            LocationShare.updated_at > get_now() - MAX_SHARE_AGE,
        )
        .order_by(User.display_name, User.id)
    )
    names = load_member_names(occurrence.group_id)
    items = [build_share_view(share, user, names) for share, user in rows]
    return LocationShareListView(items=items, next_cursor=None)


def start_location_share(
    access: OccurrenceAccess, session_id: UUID, location: LocationInput
) -> LocationShareView:
    """A repeated call within MIN_UPDATE_INTERVAL changes nothing."""
    check_location_window(access.occurrence)
    share = find_own_share(access)
    if share is None:
        share = LocationShare(occurrence_id=access.occurrence.id, user_id=access.user.id)
        db.session.add(share)
    elif not is_update_due(share):
        return build_share_view(share, access.user, load_member_names(access.group.id))
    return store_location(access, session_id, share, location)


def update_location_share(
    access: OccurrenceAccess, session_id: UUID, location: LocationInput
) -> LocationShareView:
    """Never inserts a share, so that a delayed request cannot undo a deletion."""
    check_location_window(access.occurrence)
    share = find_own_share(access)
    if share is None or share.updated_at <= get_now() - MAX_SHARE_AGE:
        raise RefusalError("location_share_ended", "You’re no longer sharing your location")
    if not is_update_due(share):
        raise TooFrequentError(
            "rate_limited",
            f"A location can be updated once every {MIN_UPDATE_INTERVAL.seconds} seconds",
        )
    return store_location(access, session_id, share, location)


def delete_location_shares(occurrence: Occurrence, user_id: UUID | None = None) -> None:
    """Delete one user's share of the occurrence, or all its shares."""
    conditions = [LocationShare.occurrence_id == occurrence.id]
    if user_id is not None:
        conditions.append(LocationShare.user_id == user_id)
    delete_matching_shares(*conditions)


def delete_stale_shares() -> None:
    delete_matching_shares(LocationShare.updated_at <= get_now() - MAX_SHARE_AGE)


def store_location(
    access: OccurrenceAccess, session_id: UUID, share: LocationShare, location: LocationInput
) -> LocationShareView:
    share.lat, share.lng, share.updated_at = location.lat, location.lng, get_now()
    share.session_id = session_id
    view = build_share_view(share, access.user, load_member_names(access.group.id))
    event = LocationEvent(occurrence_id=access.occurrence.id, shares=[view], removed_user_ids=[])
    emit_event(access.group.id, "location.changed", event)
    return view


def find_own_share(access: OccurrenceAccess) -> LocationShare | None:
    return db.session.get(LocationShare, (access.occurrence.id, access.user.id))


def is_update_due(share: LocationShare) -> bool:
    return get_now() - share.updated_at >= MIN_UPDATE_INTERVAL


def check_location_window(occurrence: Occurrence) -> None:
    if not is_in_location_window(occurrence, get_now()):
        raise RefusalError(
            "location_window_closed",
            "You can share your location from 30 minutes before the event until it ends",
        )


def build_share_view(share: LocationShare, user: User, names: MemberNames) -> LocationShareView:
    return LocationShareView(
        user_id=user.id,
        display_name=names.get_name(user),
        avatar_url=build_avatar_url(user.avatar_key),
        lat=share.lat,
        lng=share.lng,
        updated_at=share.updated_at,
    )
