"""The teams of a user, for the account export. Drafts are admin-only, and are omitted."""

from sqlalchemy import select

from regulars.models import Group, Occurrence, Rsvp, User, db
from regulars.schemas.account_export import ExportedTeam


def export_user_teams(user: User) -> list[ExportedTeam]:
    rows = db.session.execute(
        select(Group.name, Occurrence, Rsvp.team_positions)
        .join(Occurrence, Occurrence.group_id == Group.id)
        .join(Rsvp, Rsvp.occurrence_id == Occurrence.id)
        .where(Rsvp.user_id == user.id, Rsvp.team_positions.is_not(None))
        .order_by(Occurrence.starts_at)
    )
    return [
        ExportedTeam(
            group_name=group_name,
            title=occurrence.title,
            starts_at=occurrence.starts_at,
            team_name=occurrence.lineup.get_team_name(positions[0]),
        )
        for group_name, occurrence, positions in rows
        if positions and occurrence.lineup and occurrence.lineup.is_published
    ]
