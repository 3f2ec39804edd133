import pytest

from regulars.adapters import Adapters
from tests.support.fake_media_store import FakeMediaStore


@pytest.fixture
def media_store():
    return FakeMediaStore()


@pytest.fixture
def adapters(clock, media_store):
    return Adapters(clock=clock, media_store=media_store)
