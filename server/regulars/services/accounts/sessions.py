"""Sessions: a signed token that names a revocable row."""

from collections.abc import Mapping
from datetime import timedelta
from functools import cache, lru_cache
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm.attributes import set_committed_value

from regulars.context import get_now, get_settings
from regulars.domain.errors import UnauthenticatedError
from regulars.models import LocationShare, Session, SocketConnection, User, db
from regulars.models.accounts import IS_ACTIVE_SESSION
from regulars.models.entity_queries import EntityQuery
from regulars.services.accounts.location_share_deletion import delete_matching_shares
from regulars.services.accounts.suspensions import check_not_suspended
from regulars.services.authorization import preload_access
from regulars.services.realtime import revoke_sockets

SESSION_LIFETIME = timedelta(days=365)
JWT_ALGORITHM = "HS256"
DECODED_TOKEN_CACHE_SIZE = 4096

SESSION_QUERY = EntityQuery(select(Session, User).join(Session.user).where(IS_ACTIVE_SESSION))


def create_session(user: User) -> Session:
    check_not_suspended(user)
    session = Session(user=user, expires_at=get_now() + SESSION_LIFETIME)
    db.session.add(session)
    db.session.flush()
    return session


def encode_session_token(session: Session) -> str:
    claims = {"sub": str(session.user_id), "sid": str(session.id)}
    return jwt.encode(claims, load_signing_key(get_settings().secret_key), JWT_ALGORITHM)


def find_active_session(session_id: UUID) -> Session | None:
    row = SESSION_QUERY.load_first(session_id=session_id, now=get_now())
    return set_session_user(*row) if row else None


def set_session_user(session: Session, user: User) -> Session:
    set_committed_value(session, "user", user)
    return session


def authenticate_token(
    token: str | None, target_ids: Mapping[str, UUID] | None = None, *, lock: bool = False
) -> Session:
    """`target_ids` name what the request authorizes next, which is loaded with the session."""
    user_id, session_id = decode_session_token(token or "", get_settings().secret_key)
    row = preload_access(user_id, session_id, target_ids, lock=lock) if target_ids else None
    session = set_session_user(*row) if row else find_active_session(session_id)
    # A suspension deletes the sessions, and the error must still name it as the cause.
    user = session.user if session else db.session.get(User, user_id)
    if user is not None:
        check_not_suspended(user)
    if session is None:
        raise build_unauthenticated_error()
    return session


def lock_user(user: User) -> None:
    """Lock and reload `user`. Raise UnauthenticatedError if the account was deleted meanwhile."""
    statement = select(User).where(User.id == user.id).with_for_update(key_share=True)
    if db.session.scalar(statement.execution_options(populate_existing=True)) is None:
        raise build_unauthenticated_error()


def lock_session(session: Session) -> None:
    """Lock the user and then the session, and refuse a session that has ended meanwhile."""
    lock_user(session.user)
    session_id = db.session.scalar(
        select(Session.id).where(Session.id == session.id).with_for_update(key_share=True)
    )
    if session_id is None:
        raise build_unauthenticated_error()


def revoke_sessions(condition: ColumnElement[bool]) -> None:
    """End the matching sessions, with their location shares, sockets and device tokens."""
    # The lock waits for a share that is being started, so that its deletion is announced.
    session_ids = db.session.scalars(select(Session.id).where(condition).with_for_update()).all()
    delete_matching_shares(LocationShare.session_id.in_(session_ids))
    db.session.execute(delete(Session).where(Session.id.in_(session_ids)))
    revoke_sockets(SocketConnection.session_id.in_(session_ids))


@lru_cache(DECODED_TOKEN_CACHE_SIZE)
def decode_session_token(token: str, secret_key: str) -> tuple[UUID, UUID]:
    """Return the user id and the session id.

    The result can be cached, because expiry and revocation are properties of the session's row.
    """
    key = load_signing_key(secret_key)
    try:
        claims = jwt.decode(token, key, [JWT_ALGORITHM], options={"require": ["sub", "sid"]})
    except jwt.InvalidTokenError as error:
        raise build_unauthenticated_error() from error
    return UUID(claims["sub"]), UUID(claims["sid"])


@cache
def load_signing_key(secret_key: str) -> jwt.Key:
    return jwt.Key.load(secret_key, JWT_ALGORITHM)


def build_unauthenticated_error() -> UnauthenticatedError:
    return UnauthenticatedError("unauthenticated", "Please sign in again")
