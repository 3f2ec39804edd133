from datetime import timedelta

import pytest

from regulars.models import User
from tests.support.member_imports import (
    PLACEHOLDER_NAME,
    post_import,
)


@pytest.fixture
def placeholder(admin_client, group, load_rows):
    post_import(admin_client, group, PLACEHOLDER_NAME)
    return load_rows(User, User.display_name == PLACEHOLDER_NAME)[0]


@pytest.fixture
def member_path(group, placeholder):
    return f"/groups/{group.id}/members/{placeholder.id}"


@pytest.fixture
def answer_for_placeholder(admin_client, placeholder):
    return lambda occurrence, answer="in": admin_client.put(
        f"/occurrences/{occurrence.id}/rsvps/{placeholder.id}", json={"answer": answer}
    )


@pytest.fixture
def record_attendance(builder, group, admin_client, clock):
    """Return a function that lets an occurrence pass at which `users` were In."""

    def complete_occurrence(*users, attended=True):
        occurrence = builder.create_occurrence(group)
        for user in users:
            builder.create_rsvp(occurrence, user)
        clock.now += timedelta(days=3)
        records = [{"userId": str(user.id), "attended": attended} for user in users]
        admin_client.put(f"/occurrences/{occurrence.id}/attendance", json={"records": records})
        return occurrence

    return complete_occurrence
