"""Builders, so that a test states only the fields that matter."""

from datetime import date, time, timedelta
from itertools import count
from uuid import uuid4

from regulars.domain.enums import Answer, Frequency, Role
from regulars.domain.money import get_default_currency
from regulars.domain.status import compute_status
from regulars.models import EmailInvitation, Group, Membership, Occurrence, Rsvp, Series, User, db
from regulars.services.accounts.member_names import assign_member_name
from regulars.services.accounts.passwords import hash_password
from regulars.services.occurrences.occurrences import add_occurrence

PASSWORD = "correct horse"


class Builder:
    """Each method commits its row and returns it, detached."""

    def __init__(self, app, clock):
        self.app = app
        self.clock = clock
        self.user_numbers = count(1)

    def save(self, row):
        with self.app.app_context():
            db.session.add(row)
            db.session.commit()
            db.session.refresh(row)
        return row

    def create_user(self, password=None, **fields):
        number = next(self.user_numbers)
        with self.app.app_context():
            defaults = {
                "email": f"user{number}@example.com",
                "display_name": f"User {number}",
                "password_hash": hash_password(password) if password else None,
                "is_email_verified": True,
                "created_at": self.clock.now,
            }
        return self.save(User(**defaults | fields))

    def create_group(self, **fields):
        defaults = {"name": "Football", "time_zone": "Europe/London", "created_at": self.clock.now}
        group = Group(**defaults | fields)
        group.set_currency(get_default_currency(group.time_zone))
        return self.save(group)

    def create_membership(self, group, user, **fields):
        defaults = {"role": Role.MEMBER, "joined_at": self.clock.now}
        with self.app.app_context():
            assign_member_name(group.id, user)
            db.session.commit()
        return self.save(Membership(group_id=group.id, user_id=user.id, **defaults | fields))

    def create_member(self, group, role=Role.MEMBER, **user_fields):
        user = self.create_user(**user_fields)
        self.create_membership(group, user, role=role)
        return user

    def create_lapsed_member(self, group, role=Role.MEMBER):
        """Create a user whose Premium has expired, and for whom `group` is read-only."""
        user = self.create_member(
            self.create_group(name="Earlier group"),
            premium=True,
            premium_until=self.clock.now - timedelta(days=1),
        )
        self.create_membership(group, user, role=role)
        return user

    def create_invitation(self, group, **fields):
        defaults = {
            "email": "invitee@example.com",
            "email_hash": uuid4().hex,
            "display_name": "Invitee",
            "email_count": 1,
            "invited_at": self.clock.now,
            "expires_at": self.clock.now + timedelta(days=1),
        }
        return self.save(EmailInvitation(group_id=group.id, **defaults | fields))

    def create_series(self, group, **fields):
        """Create a weekly series without occurrences."""
        defaults = {
            "title": "Five-a-side",
            "venue_name": "Riverside Park",
            "anchor_date": date(2027, 1, 12),
            "start_local": time(19),
            "frequency": Frequency.WEEKLY,
            "duration_min": 90,
            "rsvp_lead_days": 7,
            "reminder_lead_hours": 24,
            "threshold": 0,
            "created_at": self.clock.now,
        }
        return self.save(Series(group_id=group.id, **defaults | fields))

    def create_occurrence(self, group, starts_in=timedelta(days=2), **fields):
        """Create a one-off whose stored status is current; by default it is open."""
        defaults = {
            "title": "Five-a-side",
            "venue_name": "Riverside Park",
            "starts_at": self.clock.now + starts_in,
            "duration_min": 90,
            "rsvp_lead_days": 7,
            "reminder_lead_hours": 24,
            "threshold": 0,
            "roster_count": 0,
        }
        with self.app.app_context():
            occurrence = add_occurrence(group_id=group.id, **defaults | fields)
            occurrence.status = compute_status(occurrence, self.clock.now)
            db.session.commit()
            db.session.refresh(occurrence)
        return occurrence

    def create_rsvp(self, occurrence, user, answer=Answer.IN, guests=0):
        """Store an answer whatever the time, ignoring capacity and announcing nothing."""
        rsvp = self.save(
            Rsvp(
                occurrence_id=occurrence.id,
                user_id=user.id,
                answer=answer,
                guests=guests,
                updated_at=self.clock.now,
            )
        )
        with self.app.app_context():
            stored_occurrence = db.session.get_one(Occurrence, occurrence.id)
            stored_occurrence.roster_count += rsvp.roster_size
            stored_occurrence.status = compute_status(stored_occurrence, self.clock.now)
            db.session.commit()
        return rsvp


def build_series_body(**fields):
    """Return the JSON of a weekly series whose first date is the Tuesday after START_TIME."""
    return {
        "title": "Five-a-side",
        "venueName": "Riverside Park",
        "anchorDate": "2027-01-12",
        "startLocal": "19:00",
        "durationMin": 90,
        "frequency": "weekly",
        "rsvpLeadDays": 7,
        "reminderLeadHours": 24,
        "threshold": 0,
    } | fields


def build_occurrence_body(**fields):
    """Return the JSON of an edit that leaves a default `create_occurrence` unchanged."""
    return {
        "title": "Five-a-side",
        "venueName": "Riverside Park",
        "localDate": "2027-01-12",
        "startLocal": "12:00",
        "durationMin": 90,
        "threshold": 0,
    } | fields
