import pytest


@pytest.mark.parametrize(
    ("capacity", "device_fields", "expected_category_id", "expected_title"),
    [
        (1, {"hasWaitlistCategory": True}, "waitlist", "Join the waitlist"),
        (2, {"hasWaitlistCategory": True}, "rsvp", "I’m in"),
        (1, {}, "rsvp", "I’m in"),
    ],
    ids=["full", "remaining_capacity", "full_on_released_app"],
)
def test_in_action_follows_the_capacity_and_the_app(
    builder,
    group,
    admin,
    register_device,
    open_rsvp,
    run_worker,
    push_sender,
    capacity,
    device_fields,
    expected_category_id,
    expected_title,
):
    register_device(builder.create_member(group, premium=True), **device_fields)
    builder.create_rsvp(open_rsvp(capacity=capacity), admin)

    run_worker()

    [push] = push_sender.pushes
    assert push.payload.category_id == expected_category_id
    assert [action.title for action in push.actions] == [expected_title, "Out"]
