from functools import partial

import pytest

from tests.support.costs import charge_members, list_owed_amounts


@pytest.fixture
def other_member(builder, group):
    return builder.create_member(group)


@pytest.fixture
def charge(builder, group, admin_client):
    """Return a function of `users` and `cost_minor` that creates an attended occurrence."""
    return partial(charge_members, builder, group, admin_client)


@pytest.fixture
def get_owed_amounts(admin_client, group):
    """Return a function that lists the balances of its arguments."""
    return partial(list_owed_amounts, admin_client, group)
