"""The server side of the fake app store. dev/fakes/billing.js is its client."""

import json
from typing import Any

from apiflask import APIBlueprint
from flask import request
from pydantic import TypeAdapter, ValidationError
from redis import Redis

from dev.settings import DevSettings
from regulars.adapters.receipts import VerifiedReceipt


class FakeReceiptVerifier:
    """A fake receipt is the JSON of a VerifiedReceipt."""

    def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        try:
            return TypeAdapter(VerifiedReceipt).validate_json(receipt)
        except ValidationError:
            return None


def create_store_blueprint(settings: DevSettings) -> APIBlueprint:
    """Keep each store account in Redis, so that a second device can restore its purchase."""
    blueprint = APIBlueprint("fake_store", __name__, enable_openapi=False)
    redis = Redis.from_url(settings.redis_url)
    key_prefix = f"{settings.redis_key_prefix}:store:"

    @blueprint.get("/dev/store/<account_name>")
    def get_store_account(account_name: str) -> dict[str, Any]:
        fields = redis.hgetall(key_prefix + account_name)
        return {name.decode(): json.loads(value) for name, value in fields.items()}

    @blueprint.patch("/dev/store/<account_name>")
    def update_store_account(account_name: str) -> dict[str, Any]:
        for name, value in request.get_json(force=True).items():
            redis.hset(key_prefix + account_name, name, json.dumps(value))
        return get_store_account(account_name)

    return blueprint
