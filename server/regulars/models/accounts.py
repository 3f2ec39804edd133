import secrets
import uuid
from datetime import date, datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, bindparam, false, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from regulars.domain.date_styles import LocalePreference
from regulars.domain.enums import Theme
from regulars.domain.tier import is_entitlement_active
from regulars.models.base import Base, UserId, UuidKey


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "avatar_key", postgresql_where=text("avatar_key IS NOT NULL")),
        CheckConstraint(
            "(email IS NULL) = (placeholder_group_id IS NOT NULL)", name="placeholder_has_no_email"
        ),
    )

    id: Mapped[UuidKey]
    # Null only for a placeholder member, which can have no session and is never verified.
    email: Mapped[str | None] = mapped_column(unique=True)
    # Set for a placeholder member: a name without an account, which belongs to this one group.
    placeholder_group_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("groups.id", ondelete="CASCADE", use_alter=True), index=True
    )
    display_name: Mapped[str]
    password_hash: Mapped[str | None]
    is_email_verified: Mapped[bool] = mapped_column(default=False)
    is_suspended: Mapped[bool] = mapped_column(default=False, server_default=false())
    avatar_key: Mapped[str | None]
    theme: Mapped[Theme] = mapped_column(default=Theme.SYSTEM)
    # As the user's phone last reported them.
    language_tag: Mapped[str | None]
    uses_24_hour_clock: Mapped[bool | None]
    premium: Mapped[bool] = mapped_column(default=False)
    premium_until: Mapped[datetime | None]
    calendar_token: Mapped[str] = mapped_column(
        unique=True, default=lambda: secrets.token_urlsafe(32)
    )
    # No away period of the user ends later, so that reads for most users need not load any.
    away_until: Mapped[date | None]
    created_at: Mapped[datetime]

    @property
    def locale_preference(self) -> LocalePreference:
        return LocalePreference(self.language_tag, self.uses_24_hour_clock)

    @hybrid_property
    def is_placeholder(self) -> bool:
        # `is not None` has no SQL form; this expression serves Python and SQL.
        return self.placeholder_group_id != None  # noqa: E711

    def require_email(self) -> str:
        if self.email is None:
            raise ValueError(f"User {self.id} is a placeholder member and has no email")
        return self.email

    def has_premium(self, now: datetime) -> bool:
        return is_entitlement_active(self.premium, self.premium_until, now)


class Session(Base):
    __tablename__ = "sessions"

    id: Mapped[UuidKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    # True from a sign-in by link until the password is set.
    can_reset_password: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


# True for the session named by the parameter `session_id`, unless it has expired at `now`.
IS_ACTIVE_SESSION = (Session.id == bindparam("session_id")) & (
    Session.expires_at > bindparam("now")
)


class SignInLink(Base):
    __tablename__ = "sign_in_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    # The page that follows the sign-in. Null for a link that the app requested.
    next_path: Mapped[str | None]
    # The name of the account, if the link creates one.
    display_name: Mapped[str | None]
    # The code of the group that the link joins.
    invite_code: Mapped[str | None]
    expires_at: Mapped[datetime]


class VerificationCode(Base):
    __tablename__ = "verification_codes"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    # The address that the code was sent to: the user's own, or the one that is to replace it.
    email: Mapped[str]
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class AccountDeletionLink(Base):
    __tablename__ = "account_deletion_links"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]


class SocketConnection(Base):
    """An open socket. Its worker disconnects it once this row is deleted.

    The row has no foreign keys: a cascade would delete it before `revoke_sockets` reads its id.
    """

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[uuid.UUID] = mapped_column(index=True)
    session_id: Mapped[uuid.UUID] = mapped_column(index=True)
    connected_at: Mapped[datetime]
