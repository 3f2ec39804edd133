"""The teams of an occurrence as one user may see them. No view here has a skill rating."""

from sqlalchemy import select

from regulars.context import build_public_url, get_now
from regulars.domain.enums import Status
from regulars.domain.lineups import Lineup
from regulars.domain.local_time import convert_to_local
from regulars.domain.status import FINAL_STATUSES, compute_status
from regulars.models import Occurrence, Rsvp, User, db
from regulars.models.member_names import build_member_name_column
from regulars.schemas.lineups import LineupSummary, LineupView, TeamPositionView, TeamView
from regulars.services.accounts.user_views import build_avatar_url
from regulars.services.authorization import OccurrenceAccess


def get_visible_lineup(access: OccurrenceAccess) -> Lineup | None:
    """A draft is for admins only. A cancelled occurrence keeps its lineup for a restoration."""
    lineup = access.occurrence.lineup
    if lineup is None or access.occurrence.status is Status.CANCELLED:
        return None
    return lineup if lineup.is_published or access.is_admin else None


def build_lineup_summary(access: OccurrenceAccess) -> LineupSummary | None:
    lineup = get_visible_lineup(access)
    if lineup is None:
        return None
    positions = access.rsvp.team_positions if access.rsvp else None
    return LineupSummary(
        is_published=lineup.is_published,
        my_team_name=lineup.get_team_name(positions[0]) if positions else None,
    )


def build_lineup_view(access: OccurrenceAccess) -> LineupView:
    occurrence, lineup = access.occurrence, get_visible_lineup(access)
    status = compute_status(occurrence, get_now())
    can_edit = access.is_admin and not access.is_read_only and status not in FINAL_STATUSES
    return LineupView(
        occurrence_id=occurrence.id,
        group_id=occurrence.group_id,
        title=occurrence.title,
        local_starts_at=convert_to_local(occurrence.starts_at, access.group.time_zone),
        status=status,
        roster_count=occurrence.roster_count,
        share_url=build_public_url(f"/events/{occurrence.id}"),
        role=access.role,
        is_read_only=access.is_read_only,
        can_edit=can_edit,
        # The version counts the edits of a draft, and would reveal it.
        version=occurrence.lineup_version if access.is_admin else 0,
        is_published=lineup is not None and lineup.is_published,
        teams=list_teams(occurrence, lineup, includes_vacancies=can_edit) if lineup else [],
    )


def list_published_teams(occurrence: Occurrence) -> list[TeamView]:
    lineup = occurrence.lineup
    if lineup is None or not lineup.is_published or occurrence.status is Status.CANCELLED:
        return []
    return list_teams(occurrence, lineup, includes_vacancies=False)


def list_teams(
    occurrence: Occurrence, lineup: Lineup, *, includes_vacancies: bool
) -> list[TeamView]:
    player_by_position = load_players(occurrence)
    teams = []
    for team_index, name in enumerate(lineup.team_names):
        positions = [
            player_by_position.get(position) or TeamPositionView(position=position)
            for position in lineup.list_team_positions(team_index)
        ]
        players = [position for position in positions if position.user_id is not None]
        teams.append(
            TeamView(
                name=name,
                player_count=len(players),
                positions=positions if includes_vacancies else players,
            )
        )
    return teams


def load_players(occurrence: Occurrence) -> dict[int, TeamPositionView]:
    name_column = build_member_name_column(occurrence.group_id)
    rows = db.session.execute(
        select(User.id, name_column, User.avatar_key, Rsvp.team_positions)
        .join(Rsvp, Rsvp.user_id == User.id)
        .where(Rsvp.occurrence_id == occurrence.id, Rsvp.is_on_roster)
    )
    return {
        position: TeamPositionView(
            position=position,
            user_id=user_id,
            display_name=display_name,
            avatar_url=build_avatar_url(avatar_key) if guest_number == 0 else None,
            guest_number=guest_number,
        )
        for user_id, display_name, avatar_key, positions in rows
        for guest_number, position in enumerate(positions or ())
    }


def format_player_name(player: TeamPositionView) -> str:
    return f"Guest ({player.display_name})" if player.guest_number > 0 else player.display_name
