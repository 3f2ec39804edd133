"""The adapters that the dev entries pass to `create_app`."""

from dev.fake_push import FakePushSender, relay_push
from dev.fake_store import FakeReceiptVerifier
from regulars.adapters import Adapters
from regulars.adapters.socket_token import read_bearer_token


def read_socket_token(auth: object) -> str | None:
    """Also accept the token in `auth`, because a browser cannot set a WebSocket's headers."""
    token = auth.get("token") if isinstance(auth, dict) else None
    return token if isinstance(token, str) else read_bearer_token(auth)


def build_dev_adapters() -> Adapters:
    return Adapters(
        read_socket_token=read_socket_token,
        push_sender=FakePushSender(on_push=relay_push),
        receipt_verifier=FakeReceiptVerifier(),
    )
