import pytest

from tests.support.smtp_server import find_path


@pytest.fixture
def browser(create_browser):
    return create_browser()


@pytest.fixture
def member_browser(create_browser, member):
    return create_browser(member)


@pytest.fixture
def receive_link(run_worker, smtp_server):
    """Return a function that sends the due emails, and returns the latest sign-in link's path."""

    def find_latest_link():
        run_worker()
        pattern = r"/(?:continue|sign-in-link)/\S+"
        paths = [find_path(message, pattern) for message in smtp_server.list_messages()]
        return [path for path in paths if path][-1]

    return find_latest_link


@pytest.fixture
def load_own_rsvp(member_client):
    return lambda occurrence: member_client.get(f"/occurrences/{occurrence.id}").json["myRsvp"]
