import pytest

from tests.support.chat import send_message
from tests.support.clients import put_rsvp


@pytest.fixture
def second_client(builder, create_client, group, register_device):
    """The client of the second Sam. The first has Premium and a device, and so receives pushes."""
    register_device(builder.create_member(group, display_name="Sam", premium=True))
    return create_client(builder.create_member(group, display_name="Sam"))


def test_rsvp_push_has_the_suffix(second_client, open_occurrence, flush_emails, push_sender):
    put_rsvp(second_client, open_occurrence, answer="in", guests=1)

    flush_emails()

    assert [push.payload.title for push in push_sender.pushes] == ["Sam #2 (+1) is in"]


def test_chat_push_has_the_suffix(second_client, group, flush_emails, push_sender):
    send_message(second_client, group)

    flush_emails()

    assert "Sam #2" in str(push_sender.pushes[0].payload)
