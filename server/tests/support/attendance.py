"""Arranges completed occurrences and their attendance."""

from datetime import timedelta


def create_past_occurrence(builder, group, users=(), days_ago=1, **fields):
    """Create a completed occurrence for which `users` answered In."""
    occurrence = builder.create_occurrence(group, starts_in=-timedelta(days=days_ago), **fields)
    for user in users:
        builder.create_rsvp(occurrence, user)
    return occurrence


def put_attendance(client, occurrence, attended_by_user, guests_by_user=()):
    records = [
        {"userId": str(user.id), "attended": attended}
        | ({"guests": guests_by_user[user]} if user in guests_by_user else {})
        for user, attended in attended_by_user.items()
    ]
    return client.put(f"/occurrences/{occurrence.id}/attendance", json={"records": records})


def record_history(builder, group, admin_client, user, attended_values):
    """Record one daily occurrence per value, oldest first, after the present time."""
    for attended in attended_values:
        builder.clock.advance(days=1, minutes=1)
        occurrence = create_past_occurrence(builder, group, [user])
        put_attendance(admin_client, occurrence, {user: attended})


def get_member(client, group, user):
    members = client.get(f"/groups/{group.id}/members").json["items"]
    return next(member for member in members if member["userId"] == str(user.id))
