import pytest

from regulars.domain.enums import Role
from regulars.rate_limits import limiter


@pytest.fixture
def premium_admin_client(builder, group, create_client):
    """A client that is authorized for every route."""
    return create_client(builder.create_member(group, Role.ADMIN, premium=True))


@pytest.fixture
def without_rate_limits(monkeypatch):
    """A 429 response would prevent the route from processing the input."""
    monkeypatch.setattr(limiter, "enabled", False)
