"""A session has at most one device token, which is deleted with it."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from regulars.adapters.push import PushToken
from regulars.models import DeviceToken, Session, db
from regulars.schemas.notifications import DeviceTokenInput


def register_device_token(session: Session, device: DeviceTokenInput) -> None:
    """Replace the token of `session`. A token that another account registered is reassigned."""
    delete_device_token(session)
    values = {
        "user_id": session.user_id,
        "session_id": session.id,
        "platform": device.platform,
        "has_waitlist_category": device.has_waitlist_category,
    }
    db.session.execute(
        insert(DeviceToken)
        .values(token=device.token, **values)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=values)
    )


def delete_device_token(session: Session) -> None:
    db.session.execute(delete(DeviceToken).where(DeviceToken.session_id == session.id))


def delete_refused_token(token: PushToken) -> None:
    db.session.execute(delete(DeviceToken).where(DeviceToken.token == token.value))


def load_device_tokens(user_id: UUID) -> list[DeviceToken]:
    return list(db.session.scalars(select(DeviceToken).where(DeviceToken.user_id == user_id)))
