"""The version signal, by which the server refuses an app that is too old for it."""

import re

APP_VERSION_HEADER = "Regulars-App-Version"
VERSION_PATTERN = r"(\d{1,9})\.(\d{1,9})\.(\d{1,9})"


def parse_version(text: str) -> tuple[int, ...]:
    """Return (major, minor, patch) without a suffix such as "-beta", or () for other text."""
    match = re.match(VERSION_PATTERN, text)
    return tuple(map(int, match.groups())) if match else ()


def is_app_outdated(app_version: str | None, minimum_version: str) -> bool:
    """A client that sends no version, such as a script, is never outdated."""
    version = parse_version(app_version or "")
    return bool(version) and version < parse_version(minimum_version)
