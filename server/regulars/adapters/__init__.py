"""Interfaces to everything outside the process, with their production implementations."""

from collections.abc import Callable
from dataclasses import dataclass, field

from regulars.adapters.clock import Clock, SystemClock
from regulars.adapters.gif_search import BundledGifSearch, GifSearch
from regulars.adapters.media_store import MediaStore
from regulars.adapters.push import PushSender
from regulars.adapters.receipts import ReceiptVerifier
from regulars.adapters.socket_token import read_bearer_token


@dataclass(frozen=True)
class Adapters:
    clock: Clock = field(default_factory=SystemClock)
    gif_search: GifSearch = field(default_factory=BundledGifSearch)
    # Without one, pictures are files under the media_directory setting.
    media_store: MediaStore | None = None
    read_socket_token: Callable[[object], str | None] = read_bearer_token
    # Without one, receipts are refused and only an operator can grant Premium.
    receipt_verifier: ReceiptVerifier | None = None
    # Without one, notifications go by email.
    push_sender: PushSender | None = None
