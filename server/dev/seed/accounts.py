"""The test logins of dev/logins.json, which the acceptance harness reads too."""

import json
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path

from dev.seed.builders import add_user
from regulars.context import get_now
from regulars.models import User
from regulars.services.accounts.passwords import hash_password

LOGINS_PATH = Path(__file__).parents[3] / "dev" / "logins.json"
PREMIUM_REMAINING_BY_STATE = {"active": timedelta(days=300), "lapsed": timedelta(days=-5)}


@dataclass(frozen=True)
class Accounts:
    admin: User
    free: User
    premium: User
    lapsed: User


def set_premium(user: User, state: str) -> None:
    user.premium = True
    user.premium_until = get_now() + PREMIUM_REMAINING_BY_STATE[state]


def add_login(login: dict[str, str]) -> User:
    user = add_user(login["displayName"])
    user.email = login["email"]
    user.password_hash = hash_password(login["password"])
    return user


def seed_accounts() -> Accounts:
    logins = json.loads(LOGINS_PATH.read_text())
    accounts = Accounts(**{name: add_login(login) for name, login in logins.items()})
    set_premium(accounts.admin, "active")
    set_premium(accounts.premium, "active")
    set_premium(accounts.lapsed, "lapsed")
    return accounts
