"""The `settings` and `adapters` of `create_app`, for use in a request, socket event or task."""

from datetime import datetime
from typing import cast

from flask import current_app

from regulars.adapters import Adapters
from regulars.settings import Settings


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])


def get_adapters() -> Adapters:
    return cast(Adapters, current_app.extensions["adapters"])


def get_now() -> datetime:
    return get_adapters().clock.get_now()


def build_public_url(path: str) -> str:
    return get_settings().public_url + path
