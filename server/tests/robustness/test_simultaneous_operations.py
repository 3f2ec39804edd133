"""Operations that lock overlapping rows, all at once. A deadlock or a race causes a 5xx."""

from functools import partial

import pytest

from regulars.domain.enums import Role
from regulars.models import Occurrence, Rsvp
from tests.support.builders import build_series_body
from tests.support.chat import post_message, put_reaction, send_message
from tests.support.clients import put_rsvp
from tests.support.concurrency import run_simultaneously

ROUND_COUNT = 6


@pytest.fixture
def run_mixed_operations(builder, create_client, load_rows):
    """Return a function that runs one round in a new group.

    It returns the responses that must be successes, and those that a race may turn into refusals.
    """

    def run_round(is_group_deleted):
        group = builder.create_group()
        admin_client = create_client(builder.create_member(group, Role.ADMIN))
        members = [builder.create_member(group, premium=True) for _ in range(3)]
        clients = [create_client(member) for member in members]
        removed_member = members[0]
        _, deleted_client, leaving_client = clients
        series_body = build_series_body(threshold=2, capacity=2)
        series = admin_client.post(f"/groups/{group.id}/series", json=series_body).json
        occurrences = load_rows(Occurrence, Occurrence.group_id == group.id)
        occurrence = min(occurrences, key=lambda occurrence: occurrence.starts_at)
        other_occurrence = builder.create_occurrence(group)
        put_rsvp(deleted_client, occurrence, answer="in")
        message = send_message(deleted_client, group)

        remaining_client = create_client(builder.create_member(group))

        required_operations = [partial(deleted_client.delete, "/me")]
        refusable_operations = [partial(admin_client.post, f"/occurrences/{occurrence.id}/cancel")]
        group_operations = [
            partial(admin_client.put, f"/series/{series['id']}", json=series_body | {"title": "B"}),
            partial(admin_client.delete, f"/groups/{group.id}/members/{removed_member.id}"),
            partial(post_message, remaining_client, group),
            partial(put_rsvp, remaining_client, other_occurrence, answer="in"),
            partial(leaving_client.post, f"/groups/{group.id}/leave"),
        ]
        for client in clients:
            refusable_operations += [
                partial(put_rsvp, client, occurrence, answer="in", guests=1),
                partial(post_message, client, group, replyToId=message["id"]),
                partial(put_reaction, client, message, "👍"),
            ]
        if is_group_deleted:
            required_operations.append(partial(admin_client.delete, f"/groups/{group.id}"))
            refusable_operations += group_operations
        else:
            required_operations += group_operations
        responses = run_simultaneously(required_operations + refusable_operations)
        return responses[: len(required_operations)], responses[len(required_operations) :]

    return run_round


def list_failures(responses, minimum_status_code):
    return [
        (response.request.path, response.json)
        for response in responses
        if response.status_code >= minimum_status_code
    ]


@pytest.mark.parametrize("is_group_deleted", [False, True])
def test_no_operation_fails_on_the_server(run_mixed_operations, is_group_deleted):
    for _ in range(ROUND_COUNT):
        required_responses, refusable_responses = run_mixed_operations(is_group_deleted)

        assert list_failures(required_responses, minimum_status_code=300) == []
        assert list_failures(refusable_responses, minimum_status_code=500) == []


def test_stored_counts_equal_the_rows(run_mixed_operations, load_rows):
    for _ in range(ROUND_COUNT):
        run_mixed_operations(is_group_deleted=False)

    rsvps = load_rows(Rsvp)
    assert len(rsvps) >= ROUND_COUNT
    for occurrence in load_rows(Occurrence):
        sizes = [rsvp.roster_size for rsvp in rsvps if rsvp.occurrence_id == occurrence.id]
        assert occurrence.roster_count == sum(sizes)
