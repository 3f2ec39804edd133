import pytest

from regulars.domain.enums import Role
from regulars.rate_limits import limiter


@pytest.fixture
def premium_admin_client(builder, group, create_client):
    """A client that every route admits."""
    return create_client(builder.create_member(group, Role.ADMIN, premium=True))


@pytest.fixture
def without_rate_limits(monkeypatch):
    """Keeps a 429 from hiding what a route does with the input."""
    monkeypatch.setattr(limiter, "enabled", False)
