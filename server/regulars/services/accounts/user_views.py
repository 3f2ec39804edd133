from regulars.context import build_public_url, get_adapters, get_now, get_settings
from regulars.models import Session
from regulars.schemas.accounts import SessionView, UserView
from regulars.services.accounts.sessions import encode_session_token


def build_avatar_base_url() -> str:
    return build_public_url("/media/avatars/")


def build_avatar_url(avatar_key: str | None) -> str | None:
    return build_avatar_base_url() + avatar_key if avatar_key else None


def build_user_view(session: Session) -> UserView:
    user = session.user
    return UserView(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        avatar_url=build_avatar_url(user.avatar_key),
        theme=user.theme,
        premium=user.has_premium(get_now()),
        premium_until=user.premium_until,
        is_email_verified=user.is_email_verified,
        requires_current_password=not session.can_reset_password,
        is_push_available=get_adapters().push_sender is not None,
        is_purchase_available=get_adapters().receipt_verifier is not None,
        operator_email=get_settings().operator_email,
    )


def build_session_view(session: Session) -> SessionView:
    return SessionView(token=encode_session_token(session), user=build_user_view(session))
