"""Every table that refers to a user must be covered by both the export and the deletion."""

import uuid
from datetime import timedelta
from functools import reduce
from operator import getitem

import pytest
from sqlalchemy import Uuid, select

from regulars import models
from regulars.domain.enums import NotificationType, Plan, Platform, StandingChoice
from regulars.domain.notifications import DeliveryChannel
from regulars.models import db
from tests.support.chat import put_reaction, send_message, send_photo
from tests.support.clients import put_rsvp
from tests.support.costs import put_claim, record_payment
from tests.support.database import APPLICATION_TABLES
from tests.support.polls import create_poll, put_vote

# A table that is added here also needs a line on the privacy page.
EXPORT_PATH_BY_TABLE = {
    "attendances": "attendance",
    "away_periods": "awayPeriods",
    "blocks": "chat.blockedNames",
    "deliveries": "notifications",
    "device_tokens": "devices",
    "email_invitations": "receivedInvitations",
    "groups": "createdGroupNames",
    "join_announcements": "chat.joinedGroupNames",
    "ledger_entries": "ledger.entries",
    "location_shares": "locationShares",
    "member_names": "memberNames",
    "memberships": "memberships",
    "message_reports": "chat.reports",
    "messages": "chat.messages",
    "notification_prefs": "notificationPreferences",
    "payment_claims": "ledger.paymentClaims",
    "photos": "chat.messages",
    "poll_votes": "chat.votes",
    "purchases": "purchases",
    "reactions": "chat.reactions",
    "removals": "removedFromGroupNames",
    "reported_messages": "chat.retainedMessages",
    "rsvps": "rsvps",
    "seen_revisions": "seenChanges",
    "sessions": "sessions",
    "standing_answers": "standingAnswers",
    "users": "profile",
}
# These hold credentials and work in progress, which are deleted but not exported.
UNEXPORTED_TABLES = {
    "account_deletion_links",
    "claim_links",
    "occurrence_revisions",
    "outbox_events",
    "rsvp_link_tokens",
    "sign_in_links",
    "socket_connections",
    "verification_codes",
}
SECRET = "stored-secret"


def is_user_column(column):
    """A UUID that is neither a foreign nor a primary key may be a user id, so it counts."""
    if column.foreign_keys:
        return column.references(models.User.__table__.c.id)
    return column.name == "email" or (isinstance(column.type, Uuid) and not column.primary_key)


def list_tables_mentioning(app, user):
    identifiers = [str(user.id), user.email, user.display_name]
    with app.app_context():
        return {
            table.name
            for table in APPLICATION_TABLES
            for row in db.session.execute(select(table))
            if any(identifier in str(value) for value in row for identifier in identifiers)
        }


@pytest.fixture
def user(builder, group, admin):
    return builder.create_member(group, display_name="Pat Quinn", password="correct horse")


@pytest.fixture
def client(builder, create_client, user, admin, admin_client, group, clock, load_rows):
    """The client of `user`, who has a row in every table that can refer to a user."""
    client = create_client(user)
    occurrence = builder.create_occurrence(group)
    past_occurrence = builder.create_occurrence(group, starts_in=timedelta(days=-7))
    former_group = builder.create_group(name="Chess", created_by=user.id)
    put_rsvp(client, occurrence, answer="in", guests=1, note="Running late")
    record_payment(admin_client, group, user, 500, note=f"Cash from {user.display_name}")
    put_claim(client, group, 300)
    send_photo(client, group)
    message = send_message(admin_client, group)
    put_reaction(client, message, "👍")
    client.post(f"/messages/{message['id']}/reports")
    put_vote(client, create_poll(admin_client, group), 0)
    own_message = send_message(client, group)
    admin_client.post(f"/messages/{own_message['id']}/reports")
    client.delete(f"/messages/{own_message['id']}")
    client.put(f"/me/blocks/{admin.id}")
    admin_client.put(f"/me/blocks/{user.id}")
    client.post("/auth/sign-in-links", json={"email": user.email})

    admin_client.post(f"/occurrences/{builder.create_occurrence(group).id}/cancel")
    [revision] = load_rows(models.OccurrenceRevision)
    revision.actor_id = user.id
    builder.save(revision)

    [session] = load_rows(models.Session, models.Session.user_id == user.id)
    event = load_rows(models.OutboxEvent, models.OutboxEvent.actor_id == admin.id)[0]
    now = clock.now
    fields_by_model = {
        models.AccountDeletionLink: {"token_hash": SECRET, "expires_at": now},
        models.Attendance: {"occurrence_id": past_occurrence.id, "attended": False},
        models.AwayPeriod: {"start_date": now.date(), "end_date": now.date()},
        models.ClaimLink: {"token_hash": SECRET, "expires_at": now},
        models.Delivery: {
            "event_id": event.id,
            "channel": DeliveryChannel.EMAIL,
            "group_id": group.id,
            "is_urgent": False,
            "due_at": now,
        },
        models.DeviceToken: {"token": SECRET, "session_id": session.id, "platform": Platform.IOS},
        models.JoinAnnouncement: {"message_id": message["id"], "version": 1},
        models.LocationShare: {
            "occurrence_id": occurrence.id,
            "session_id": session.id,
            "lat": 51.5,
            "lng": -0.1,
            "updated_at": now,
        },
        models.NotificationPref: {"type": NotificationType.CHAT, "push": False},
        models.Purchase: {
            "id": "purchase-1",
            "plan": Plan.YEARLY,
            "receipt": SECRET,
            "created_at": now,
        },
        models.Removal: {"group_id": former_group.id, "invite_code": SECRET},
        models.RsvpLinkToken: {
            "token_hash": SECRET,
            "occurrence_id": past_occurrence.id,
            "time_and_venue": {},
            "expires_at": now,
        },
        models.SeenRevision: {"revision_id": revision.id},
        models.SocketConnection: {
            "socket_id": "1",
            "session_id": uuid.uuid4(),
            "connected_at": now,
        },
        models.StandingAnswer: {
            "series_id": builder.create_series(group).id,
            "group_id": group.id,
            "answer": StandingChoice.IN,
            "updated_at": now,
        },
        models.VerificationCode: {"email": user.email, "code_hash": SECRET, "expires_at": now},
    }
    for model, fields in fields_by_model.items():
        builder.save(model(user_id=user.id, **fields))
    builder.create_invitation(
        former_group, email=user.email, display_name=user.display_name, invited_by_id=user.id
    )
    builder.save(models.SignInLink(token_hash=SECRET, email=user.email, expires_at=now))
    return client


def test_every_table_with_a_user_column_is_classified():
    user_tables = {
        table.name for table in db.metadata.sorted_tables if any(map(is_user_column, table.columns))
    }

    assert user_tables == set(EXPORT_PATH_BY_TABLE) | UNEXPORTED_TABLES


def test_fixture_has_a_row_in_every_classified_table(app, client, user):
    assert list_tables_mentioning(app, user) == set(EXPORT_PATH_BY_TABLE) | UNEXPORTED_TABLES


def test_deletion_leaves_the_user_only_in_reported_messages(app, client, user):
    client.delete("/me")

    assert list_tables_mentioning(app, user) == {"reported_messages"}


def test_export_has_content_from_every_exported_table(client):
    export = client.get("/me/export").json

    empty_paths = [
        path
        for path in EXPORT_PATH_BY_TABLE.values()
        if not reduce(getitem, path.split("."), export)
    ]
    assert empty_paths == []


def test_exported_rsvp_names_its_occurrence(client):
    assert client.get("/me/export").json["rsvps"] == [
        {
            "groupName": "Football",
            "title": "Five-a-side",
            "startsAt": "2027-01-12T12:00:00Z",
            "answer": "in",
            "guests": 1,
            "note": "Running late",
            "waitlistPosition": None,
            "isAnsweredByAdmin": False,
            "updatedAt": "2027-01-10T12:00:00Z",
        }
    ]


def test_export_has_no_credentials(client, user):
    export_text = client.get("/me/export").text

    for credential in (SECRET, user.password_hash, user.calendar_token):
        assert credential not in export_text


def test_export_has_nothing_of_another_user(client, builder, create_client, group):
    export = create_client(builder.create_member(group)).get("/me/export").json

    populated_keys = {key for key, value in export.items() if isinstance(value, list) and value}
    assert populated_keys == {"memberNames", "memberships", "sessions"}
    assert not any(export["chat"].values())
