from uuid import uuid4

import pytest

from regulars.services.media import upload_slot
from tests.support.chat import post_photo
from tests.support.clients import get_error_code


@pytest.fixture(autouse=True)
def shorten_timeout(monkeypatch):
    monkeypatch.setattr(upload_slot, "SLOT_TIMEOUT_SECONDS", 0.01)


def test_upload_is_refused_as_busy_when_the_slot_timeout_expires(group, member_client):
    with upload_slot.acquire_upload_slot(uuid4()):
        response = post_photo(member_client, group)

    assert (response.status_code, get_error_code(response)) == (503, "busy")


def test_refused_upload_releases_the_slot(group, member_client):
    post_photo(member_client, group, b"not a picture")

    assert post_photo(member_client, group).status_code == 201
