"""Skill ratings for a group, and published teams for one of its occurrences."""

from random import Random

from sqlalchemy import select

from regulars.domain.lineups import Lineup
from regulars.domain.team_balance import balance_teams
from regulars.models import Membership, Occurrence, Rsvp, db
from regulars.services.occurrences.lineups import assign_positions, list_player_ratings

TEAM_NAMES = ("Bibs", "Darks")


def add_teams(occurrence: Occurrence) -> None:
    random = Random(0)
    memberships = select(Membership).filter_by(group_id=occurrence.group_id)
    for membership in db.session.scalars(memberships.order_by(Membership.user_id)):
        membership.skill_rating = random.choice([None, 1, 2, 3, 4, 4, 5])
    rsvps = db.session.scalars(
        select(Rsvp)
        .where(Rsvp.occurrence_id == occurrence.id, Rsvp.is_on_roster)
        .order_by(Rsvp.updated_at)
    ).all()
    ratings = list_player_ratings(occurrence, rsvps)
    assign_positions(rsvps, balance_teams(ratings, len(TEAM_NAMES), random))
    occurrence.lineup = Lineup(TEAM_NAMES, len(ratings), is_published=True)
