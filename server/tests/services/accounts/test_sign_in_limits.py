import pytest

from regulars.models import db
from regulars.services.accounts.sign_in_links import create_sign_in_url
from tests.support.builders import PASSWORD
from tests.support.clients import get_error_code

EMAIL = "pat@example.com"
NEW_PASSWORD = "a new password"
OWNER_IP_ADDRESS = "192.0.2.200"
ACCOUNT_LIMIT_IP_ADDRESSES = [f"192.0.2.{number}" for number in range(100)] * 10


@pytest.fixture(autouse=True)
def user(builder):
    return builder.create_user(email=EMAIL, password=PASSWORD)


@pytest.fixture
def sign_in(anonymous_client):
    def post_credentials(ip_address, password=PASSWORD, email=EMAIL):
        body = {"email": email, "password": password}
        environ = {"REMOTE_ADDR": ip_address}
        return anonymous_client.post("/auth/sign-in", json=body, environ_overrides=environ)

    return post_credentials


@pytest.fixture
def fail_sign_ins(sign_in):
    def post_wrong_passwords(ip_addresses):
        for ip_address in ip_addresses:
            sign_in(ip_address, "wrong password", EMAIL.upper())

    return post_wrong_passwords


@pytest.fixture
def reset_password(app, create_client):
    def reset_by_link():
        with app.app_context():
            body = {"token": create_sign_in_url(EMAIL).rpartition("/")[2]}
            db.session.commit()
        client = create_client()
        client.token = client.post("/auth/sign-in-links/redeem", json=body).json["session"]["token"]
        return client.put("/me/password", json={"newPassword": NEW_PASSWORD})

    return reset_by_link


def test_ten_failures_block_their_ip_address(sign_in, fail_sign_ins):
    fail_sign_ins(["192.0.2.1"] * 10)

    assert get_error_code(sign_in("192.0.2.1")) == "rate_limited"


@pytest.mark.parametrize(
    "ip_addresses",
    [
        ["192.0.2.1"] * 150,
        [f"2001:db8:0:{number}::1" for number in range(150)],
        [f"192.0.2.{number}" for number in range(20)] * 10,
    ],
    ids=["ipv4_address", "ipv6_site", "twenty_networks"],
)
def test_failures_from_other_networks_do_not_block_the_owner(sign_in, fail_sign_ins, ip_addresses):
    fail_sign_ins(ip_addresses)

    assert sign_in(OWNER_IP_ADDRESS).status_code == 200


def test_subnets_of_one_ipv6_site_share_a_limit(sign_in, fail_sign_ins):
    fail_sign_ins(f"2001:db8:0:{number}::1" for number in range(10))

    assert get_error_code(sign_in("2001:db8:0:ffff::1")) == "rate_limited"


def test_ipv4_mapped_addresses_are_separate_networks(sign_in, fail_sign_ins):
    fail_sign_ins(["::ffff:192.0.2.1"] * 10)

    assert sign_in(f"::ffff:{OWNER_IP_ADDRESS}").status_code == 200


def test_failures_from_all_networks_are_limited_together(sign_in, fail_sign_ins):
    fail_sign_ins(ACCOUNT_LIMIT_IP_ADDRESSES)

    assert get_error_code(sign_in("192.0.2.101")) == "rate_limited"


def test_rate_limit_message_names_the_sign_in_link(sign_in, fail_sign_ins):
    fail_sign_ins([OWNER_IP_ADDRESS] * 10)

    assert "sign-in link" in sign_in(OWNER_IP_ADDRESS).json["error"]["message"]


def test_password_reset_clears_both_counters(sign_in, fail_sign_ins, reset_password):
    fail_sign_ins([OWNER_IP_ADDRESS] * 10 + ACCOUNT_LIMIT_IP_ADDRESSES)

    reset_password()

    assert sign_in(OWNER_IP_ADDRESS, NEW_PASSWORD).status_code == 200


def test_wrong_current_passwords_of_another_session_do_not_block_a_reset(
    create_client, user, reset_password
):
    client = create_client(user)
    for _ in range(10):
        client.put("/me/password", json={"currentPassword": "wrong", "newPassword": NEW_PASSWORD})

    assert reset_password().status_code == 200
