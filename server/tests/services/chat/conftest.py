import pytest

from regulars.adapters import Adapters
from tests.support.fake_gif_search import FakeGifSearch
from tests.support.fake_media_store import FakeMediaStore


@pytest.fixture
def media_store():
    return FakeMediaStore()


@pytest.fixture
def adapters(clock, media_store):
    return Adapters(clock=clock, gif_search=FakeGifSearch(), media_store=media_store)


@pytest.fixture
def download(app):
    """Return a function that fetches a URL without a session, as an image view does."""
    return app.test_client().get


@pytest.fixture
def run_reports_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["reports", *arguments])
