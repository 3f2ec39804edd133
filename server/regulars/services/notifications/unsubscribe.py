"""Unsubscribe links. The token is signed, is not stored, and does not expire."""

from uuid import UUID

from itsdangerous import BadData, URLSafeSerializer

from regulars.context import build_public_url, get_settings
from regulars.domain.enums import NotificationType
from regulars.domain.errors import NotFoundError
from regulars.models import User, db

LABEL_BY_TYPE = {
    NotificationType.RSVP_OPENED: "RSVP invitations",
    NotificationType.REMINDER: "reminders",
    NotificationType.SOMEONE_RSVPED: "other people’s answers",
    NotificationType.CHAT: "chat messages",
    NotificationType.EVENT_STATUS: "event updates",
    NotificationType.ANNOUNCEMENT: "announcements",
    NotificationType.POLL: "new polls",
}


def create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_settings().secret_key, salt="unsubscribe")


def build_unsubscribe_url(user_id: UUID, notification_type: NotificationType) -> str:
    token = create_serializer().dumps([user_id.hex, notification_type])
    return build_public_url(f"/unsubscribe/{token}")


def load_subscription(token: str) -> tuple[User, NotificationType]:
    try:
        user_id, notification_type = create_serializer().loads(token)
    except BadData as error:
        raise NotFoundError from error
    user = db.session.get(User, UUID(user_id))
    if user is None:
        raise NotFoundError
    return user, NotificationType(notification_type)
