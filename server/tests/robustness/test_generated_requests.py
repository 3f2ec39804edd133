"""Schemathesis over openapi.json. FUZZ_EXAMPLE_COUNT selects a longer, unseeded run."""

import os
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from regulars.api import API_PREFIX
from tests.access.table import API_ROUTES

IS_LONG_RUN = "FUZZ_EXAMPLE_COUNT" in os.environ
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 8))
CHECKS = [
    schemathesis.checks.not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# The description cannot express their rules, so generated values would all get a 422.
VALID_VALUE_BY_FIELD = {
    "email": "pat@example.com",
    "timeZone": "Europe/London",
    "anchorDate": "2027-01-12",
    "localDate": "2027-01-12",
    "endDate": None,
}

schema = schemathesis.openapi.from_path(
    Path(__file__).parents[2] / "openapi.json",
    config=schemathesis.Config.from_dict({"phases": {"coverage": {"enabled": IS_LONG_RUN}}}),
)


@pytest.fixture
def path_values_by_state():
    """Filled on first use, so that all examples of an operation share their rows."""
    return {}


@pytest.mark.usefixtures("without_rate_limits")
@schema.parametrize()
@settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=not IS_LONG_RUN,
    suppress_health_check=list(HealthCheck),
)
def test_response_conforms_to_the_description(
    case, server_url, premium_admin_client, create_path_values, path_values_by_state
):
    state = API_ROUTES[case.operation.label.replace(API_PREFIX, "")].occurrence
    if state not in path_values_by_state:
        path_values_by_state[state] = create_path_values(state)
    # Generated ids would all get a 404.
    case.path_parameters = {
        parameter.name: str(path_values_by_state[state][parameter.name])
        for parameter in case.operation.path_parameters
    }
    if isinstance(case.body, dict):
        case.body = {
            name: VALID_VALUE_BY_FIELD.get(name, value) for name, value in case.body.items()
        }

    case.call_and_validate(
        base_url=server_url,
        headers={"Authorization": f"Bearer {premium_admin_client.token}"},
        checks=CHECKS,
    )
