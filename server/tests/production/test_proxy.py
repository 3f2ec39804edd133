import pytest
from flask import request

from regulars.app import create_app


@pytest.mark.parametrize(
    ("trusted_proxy_count", "expected_address"), [(0, "127.0.0.1"), (1, "203.0.113.7")]
)
def test_client_address_comes_only_from_trusted_proxies(
    settings, adapters, trusted_proxy_count, expected_address
):
    app = create_app(
        settings.model_copy(update={"trusted_proxy_count": trusted_proxy_count}), adapters
    )
    app.add_url_rule("/address", "address", lambda: request.remote_addr)

    response = app.test_client().get(
        "/address", headers={"X-Forwarded-For": "198.51.100.1, 203.0.113.7"}
    )

    assert response.text == expected_address
