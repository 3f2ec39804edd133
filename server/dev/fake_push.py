"""A PushSender without a vendor, and a relay that shows its pushes in the dev app."""

from collections import deque
from collections.abc import Callable, Sequence
from dataclasses import dataclass

from regulars.adapters.push import (
    PushAction,
    PushPayload,
    PushRefusedError,
    PushToken,
    PushUnavailableError,
)
from regulars.schemas.base import Schema
from regulars.services.realtime import get_socket_server

MAX_RECORDED_PUSH_COUNT = 10_000
REFUSED_TOKEN_PREFIX = "refused"


@dataclass(frozen=True)
class RecordedPush:
    token: PushToken
    payload: PushPayload
    actions: list[PushAction]


class FakePushSender:
    """Records pushes in memory, and refuses a token that starts with REFUSED_TOKEN_PREFIX."""

    def __init__(self, on_push: Callable[[RecordedPush], None] = lambda push: None) -> None:
        self.on_push = on_push
        self.pushes: deque[RecordedPush] = deque(maxlen=MAX_RECORDED_PUSH_COUNT)
        self.is_available = True

    def send(self, token: PushToken, payload: PushPayload, actions: Sequence[PushAction]) -> None:
        if not self.is_available:
            raise PushUnavailableError("is_available is False")
        if token.value.startswith(REFUSED_TOKEN_PREFIX):
            raise PushRefusedError(f"token starts with {REFUSED_TOKEN_PREFIX!r}")
        push = RecordedPush(token, payload, list(actions))
        self.pushes.append(push)
        self.on_push(push)


class RelayedPush(Schema):
    token: str
    payload: PushPayload
    actions: list[PushAction]


def relay_push(push: RecordedPush) -> None:
    """Emit `dev.push` to the recipient's sockets, since the fake runs in the Celery process."""
    relayed = RelayedPush(token=push.token.value, payload=push.payload, actions=push.actions)
    get_socket_server().emit(
        "dev.push", relayed.model_dump(mode="json"), to=push.payload.data["userId"]
    )
