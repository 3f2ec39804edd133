from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from regulars.adapters import Adapters
from regulars.tasks.purchases import verify_due_purchases
from tests.support.clients import get_error_code, put_rsvp
from tests.support.concurrency import run_simultaneously
from tests.support.fake_clock import START_TIME
from tests.support.fake_receipts import FakeReceiptVerifier

YESTERDAY = START_TIME - timedelta(days=1)
NEXT_MONTH = START_TIME + timedelta(days=31)
NEXT_YEAR = START_TIME + timedelta(days=365)


@pytest.fixture
def store():
    return FakeReceiptVerifier()


@pytest.fixture
def adapters(clock, store):
    return Adapters(clock=clock, receipt_verifier=store)


def post_receipt(client, receipt):
    return client.post("/me/receipts", json={"receipt": receipt})


def get_entitlement(client):
    user = client.get("/me").json
    return user["premium"], user["premiumUntil"]


def test_subscription_grants_premium_until_its_expiry(member_client, store):
    response = post_receipt(member_client, store.issue_receipt(NEXT_MONTH))

    assert response.json["premium"] is True
    assert response.json["premiumUntil"] == "2027-02-10T12:00:00Z"


def test_lifetime_purchase_has_no_expiry(member_client, store):
    post_receipt(member_client, store.issue_receipt(None))

    assert get_entitlement(member_client) == (True, None)


def test_premium_ends_at_the_expiry_instant(member_client, store, clock):
    post_receipt(member_client, store.issue_receipt(NEXT_MONTH))

    clock.now = NEXT_MONTH

    assert member_client.get("/me").json["premium"] is False


def test_renewed_receipt_extends_premium(member_client, store, clock):
    post_receipt(member_client, store.issue_receipt(NEXT_MONTH))
    clock.now = NEXT_MONTH

    post_receipt(member_client, store.issue_receipt(NEXT_MONTH + timedelta(days=28)))

    assert get_entitlement(member_client) == (True, "2027-03-10T12:00:00Z")


def test_expired_receipt_grants_nothing(member_client, store):
    response = post_receipt(member_client, store.issue_receipt(YESTERDAY))

    assert response.json["premium"] is False


@pytest.mark.parametrize("receipt_expiry", [YESTERDAY, NEXT_MONTH])
@pytest.mark.parametrize("premium_until", [NEXT_YEAR, None])
def test_receipt_never_shortens_an_entitlement(
    builder, create_client, store, premium_until, receipt_expiry
):
    client = create_client(builder.create_user(premium=True, premium_until=premium_until))
    expected_entitlement = get_entitlement(client)

    post_receipt(client, store.issue_receipt(receipt_expiry))

    assert get_entitlement(client) == expected_entitlement


def test_repeated_receipt_is_idempotent(member_client, store):
    receipt = store.issue_receipt(NEXT_MONTH)
    post_receipt(member_client, receipt)

    response = post_receipt(member_client, receipt)

    assert response.json["premiumUntil"] == "2027-02-10T12:00:00Z"


def test_receipt_unknown_to_the_store_is_refused(member_client):
    response = post_receipt(member_client, '{"plan": "lifetime"}')

    assert get_error_code(response) == "invalid_receipt"
    assert get_entitlement(member_client) == (False, None)


def test_refunded_receipt_is_refused(member_client, store):
    receipt = store.issue_receipt(None)
    store.refund_receipt(receipt)

    response = post_receipt(member_client, receipt)

    assert get_error_code(response) == "invalid_receipt"


def test_unreachable_store_leaves_the_entitlement_unchanged(member_client, store):
    store.is_reachable = False

    response = post_receipt(member_client, store.issue_receipt(None))

    assert response.status_code == 500
    assert get_entitlement(member_client) == (False, None)


def test_receipts_are_refused_without_a_verifier(app, member_client, clock):
    app.extensions["adapters"] = Adapters(clock=clock)

    response = post_receipt(member_client, "receipt")

    assert get_error_code(response) == "purchases_unavailable"


def test_renewal_of_another_accounts_purchase_is_refused(admin_client, member_client, store):
    post_receipt(admin_client, store.issue_receipt(NEXT_MONTH))

    response = post_receipt(member_client, store.issue_receipt(NEXT_YEAR))

    assert get_error_code(response) == "receipt_in_use"
    assert get_entitlement(member_client) == (False, None)


def test_unsent_receipt_of_another_buyer_is_refused(admin, member_client, store):
    response = post_receipt(member_client, store.issue_receipt(NEXT_YEAR, buyer_id=admin.id))

    assert get_error_code(response) == "receipt_in_use"


def test_buyer_redeems_a_receipt_that_another_account_sent_first(
    admin, admin_client, member_client, store
):
    receipt = store.issue_receipt(None, buyer_id=admin.id)
    post_receipt(member_client, receipt)

    post_receipt(admin_client, receipt)

    assert get_entitlement(admin_client) == (True, None)


def test_purchase_of_a_deleted_account_can_be_restored(member_client, store):
    post_receipt(member_client, store.issue_receipt(None, buyer_id=uuid4()))

    assert get_entitlement(member_client) == (True, None)


def test_one_of_two_concurrent_claims_succeeds(admin_client, member_client, store):
    receipt = store.issue_receipt(None)

    responses = run_simultaneously(
        [partial(post_receipt, client, receipt) for client in (admin_client, member_client)]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_renewal_makes_a_read_only_group_writable(
    builder, create_client, group, open_occurrence, store
):
    client = create_client(builder.create_lapsed_member(group))

    post_receipt(client, store.issue_receipt(NEXT_MONTH))

    assert put_rsvp(client, open_occurrence, answer="in").status_code == 200


def test_verification_task_applies_a_renewal(member_client, store, clock, run_task):
    receipt = store.issue_receipt(NEXT_MONTH)
    post_receipt(member_client, receipt)
    store.renew_receipt(receipt, NEXT_YEAR)
    clock.now = NEXT_MONTH

    run_task(verify_due_purchases)

    assert get_entitlement(member_client) == (True, "2028-01-10T12:00:00Z")


@pytest.mark.parametrize("expires_at", [NEXT_MONTH, None])
def test_refund_ends_premium_within_a_day(member_client, store, clock, run_task, expires_at):
    receipt = store.issue_receipt(expires_at)
    post_receipt(member_client, receipt)
    store.refund_receipt(receipt)
    clock.advance(days=1)

    run_task(verify_due_purchases)

    assert member_client.get("/me").json["premium"] is False


def test_refund_falls_back_to_another_purchase(member_client, store, clock, run_task):
    post_receipt(member_client, store.issue_receipt(NEXT_MONTH))
    lifetime_receipt = store.issue_receipt(None, "purchase-2")
    post_receipt(member_client, lifetime_receipt)
    store.refund_receipt(lifetime_receipt)
    clock.advance(days=1)

    run_task(verify_due_purchases)

    assert get_entitlement(member_client) == (True, "2027-02-10T12:00:00Z")


def test_refund_keeps_a_longer_grant(builder, create_client, store, clock, run_task):
    client = create_client(builder.create_user(premium=True, premium_until=NEXT_YEAR))
    receipt = store.issue_receipt(NEXT_MONTH)
    post_receipt(client, receipt)
    store.refund_receipt(receipt)
    clock.advance(days=1)

    run_task(verify_due_purchases)

    assert get_entitlement(client) == (True, "2028-01-10T12:00:00Z")


@pytest.fixture
def failed_receipt(member_client, store, clock, run_task):
    """A receipt whose last verification raised `ConnectionError`."""
    receipt = store.issue_receipt(NEXT_MONTH)
    post_receipt(member_client, receipt)
    clock.advance(days=1)
    store.is_reachable = False
    with pytest.raises(ConnectionError):
        run_task(verify_due_purchases)
    store.is_reachable = True
    return receipt


def test_failed_verification_keeps_premium(member_client, failed_receipt):
    assert member_client.get("/me").json["premium"] is True


@pytest.mark.parametrize(("minute_count", "expected_premium"), [(59, True), (60, False)])
def test_failed_verification_is_retried_after_an_hour(
    member_client, store, failed_receipt, clock, run_task, minute_count, expected_premium
):
    store.refund_receipt(failed_receipt)
    clock.advance(minutes=minute_count)

    run_task(verify_due_purchases)

    assert member_client.get("/me").json["premium"] is expected_premium
