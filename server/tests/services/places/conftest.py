import pytest

from regulars.domain.enums import Role
from regulars.services.places.time_zone_search import load_area_populations


@pytest.fixture(scope="session", autouse=True)
def load_place_table(migrated_app):
    """The table stays empty in a test process until the first test of this directory."""
    result = migrated_app.test_cli_runner().invoke(args=["db", "upgrade"])
    assert result.exit_code == 0, result.output
    load_area_populations.cache_clear()


@pytest.fixture
def search_in_zone(builder, create_client):
    """Return a function that searches as the admin of a new group, with an optional earlier pin."""

    def search_places(time_zone, query="", pin=None):
        group = builder.create_group(time_zone=time_zone)
        if pin is not None:
            builder.create_occurrence(group, **pin)
        client = create_client(builder.create_member(group, Role.ADMIN))
        return client.get(f"/groups/{group.id}/places", query_string={"query": query}).json

    return search_places
