"""The checks that refuse a suspended account or email address."""

from regulars.context import get_settings
from regulars.domain.errors import UnauthenticatedError
from regulars.models import SuspendedAddress, User, db
from regulars.services.tokens import hash_token


class AccountSuspendedError(UnauthenticatedError):
    def __init__(self) -> None:
        operator_email = get_settings().operator_email
        advice = f" If you think that’s a mistake, write to {operator_email}."
        message = f"This account has been suspended.{advice if operator_email else ''}"
        super().__init__("account_suspended", message)


def check_not_suspended(user: User) -> None:
    if user.is_suspended:
        raise AccountSuspendedError


def is_address_suspended(email: str) -> bool:
    return db.session.get(SuspendedAddress, hash_token(email)) is not None


def check_address_not_suspended(email: str) -> None:
    if is_address_suspended(email):
        raise AccountSuspendedError
