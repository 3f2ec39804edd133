"""Location sharing during an occurrence. Callers that write hold the lock on the occurrence."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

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
from regulars.services.accounts.user_views import build_avatar_url
from regulars.services.authorization import OccurrenceAccess
from regulars.services.realtime import emit_event

MIN_UPDATE_INTERVAL = timedelta(seconds=30)


class TooFrequentError(RefusalError):
    status_code = 429


def list_location_shares(occurrence: Occurrence) -> LocationShareListView:
    """The list is empty outside the window, even before the completion job deletes the rows."""
    if not is_in_location_window(occurrence, get_now()):
        return LocationShareListView(items=[], next_cursor=None)
    rows = db.session.execute(
        select(LocationShare, User)
        .join(User, User.id == LocationShare.user_id)
        .where(LocationShare.occurrence_id == occurrence.id)
        .order_by(User.display_name, User.id)
    )
    items = [build_share_view(share, user) for share, user in rows]
    return LocationShareListView(items=items, next_cursor=None)


def start_location_share(access: OccurrenceAccess, location: LocationInput) -> LocationShareView:
    """Repeating the call is harmless: within the update interval it changes nothing."""
    check_location_window(access.occurrence)
    share = find_own_share(access)
    if share is None:
        share = LocationShare(occurrence_id=access.occurrence.id, user_id=access.user.id)
        db.session.add(share)
    elif not is_update_due(share):
        return build_share_view(share, access.user)
    return store_location(access, share, location)


def update_location_share(access: OccurrenceAccess, location: LocationInput) -> LocationShareView:
    """An update never creates a share, so that a late one cannot undo a deletion."""
    check_location_window(access.occurrence)
    share = find_own_share(access)
    if share is None:
        raise RefusalError("location_share_ended", "You’re no longer sharing your location")
    if not is_update_due(share):
        raise TooFrequentError(
            "rate_limited",
            f"A location can be updated once every {MIN_UPDATE_INTERVAL.seconds} seconds",
        )
    return store_location(access, share, location)


def delete_location_shares(occurrence: Occurrence, user_id: UUID | None = None) -> None:
    """Delete one user's share of the occurrence, or all its shares."""
    statement = delete(LocationShare).where(LocationShare.occurrence_id == occurrence.id)
    if user_id is not None:
        statement = statement.where(LocationShare.user_id == user_id)
    user_ids = list(db.session.scalars(statement.returning(LocationShare.user_id)))
    if user_ids:
        event = LocationEvent(occurrence_id=occurrence.id, shares=[], removed_user_ids=user_ids)
        emit_event(occurrence.group_id, "location.changed", event)


def store_location(
    access: OccurrenceAccess, share: LocationShare, location: LocationInput
) -> LocationShareView:
    share.lat, share.lng, share.updated_at = location.lat, location.lng, get_now()
    view = build_share_view(share, access.user)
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


def build_share_view(share: LocationShare, user: User) -> LocationShareView:
    return LocationShareView(
        user_id=user.id,
        display_name=user.display_name,
        avatar_url=build_avatar_url(user.avatar_key),
        lat=share.lat,
        lng=share.lng,
        updated_at=share.updated_at,
    )
