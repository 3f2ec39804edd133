"""A conftest imports `adapters` and `push_sender` to give its tests' app a push service."""

import pytest

from dev.fake_push import FakePushSender
from regulars.adapters import Adapters


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
def adapters(clock, push_sender):
    return Adapters(clock=clock, push_sender=push_sender)
