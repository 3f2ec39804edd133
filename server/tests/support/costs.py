"""Arranges shares and payments, and reads balances."""

from tests.support.attendance import create_past_occurrence, put_attendance


def charge_members(builder, group, admin_client, users, cost_minor, **fields):
    """Create a past occurrence that all `users` attended, and return it."""
    occurrence = create_past_occurrence(builder, group, users, cost_minor=cost_minor, **fields)
    put_attendance(admin_client, occurrence, dict.fromkeys(users, True))
    return occurrence


def get_balance_path(group, user):
    return f"/groups/{group.id}/balances/{user.id}"


def record_payment(admin_client, group, user, amount_minor, headers=None, **fields):
    return admin_client.post(
        f"{get_balance_path(group, user)}/payments",
        json={"amountMinor": amount_minor} | fields,
        headers=headers or {},
    )


def put_claim(client, group, amount_minor):
    return client.put(f"/groups/{group.id}/balance/claim", json={"amountMinor": amount_minor})


def decide_claim(admin_client, group, user, claim, decision, **body):
    """`decision` is "confirm" or "reject"."""
    path = f"{get_balance_path(group, user)}/claims/{claim['id']}/{decision}"
    return admin_client.post(path, json=body)


def put_cost_settings(admin_client, group, **body):
    return admin_client.put(f"/groups/{group.id}/cost-settings", json=body)


def get_balances(admin_client, group):
    return admin_client.get(f"/groups/{group.id}/balances").json


def list_owed_amounts(admin_client, group, *users):
    items = get_balances(admin_client, group)["items"]
    owed_by_user_id = {item["userId"]: item["owedMinor"] for item in items}
    return [owed_by_user_id.get(str(user.id), 0) for user in users]
