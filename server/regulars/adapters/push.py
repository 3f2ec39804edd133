"""The interface to a push service. A deployment supplies the implementation."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from regulars.domain.enums import Platform


@dataclass(frozen=True)
class PushToken:
    """A native APNs or FCM device token."""

    value: str
    platform: Platform


@dataclass(frozen=True)
class PushPayload:
    title: str
    body: str
    # A push replaces an earlier one with the same key. At most 64 bytes.
    collapse_key: str
    # The category under which the app registered the actions; None without actions.
    category_id: str | None
    data: dict[str, str]


@dataclass(frozen=True)
class PushAction:
    id: str
    title: str


class PushRefusedError(Exception):
    """The service will never accept this token again."""


class PushUnavailableError(Exception):
    """The service failed or timed out; the same push may succeed later."""


class PushSender(Protocol):
    def send(self, token: PushToken, payload: PushPayload, actions: Sequence[PushAction]) -> None:
        """Return once the service has accepted the push, or raise one of the errors above."""
