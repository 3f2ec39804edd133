"""Notifies a player of their team, when it is published, changed or removed."""

from uuid import UUID

from sqlalchemy import select

from regulars.domain.enums import NotificationType, OutboxKind
from regulars.domain.status import FINAL_STATUSES
from regulars.models import Rsvp, db
from regulars.schemas.lineups import TeamView
from regulars.services.accounts.recipients import Recipient
from regulars.services.notifications.notices import (
    EmailRow,
    Notice,
    NoticeContext,
    Rule,
    cache_per_context,
)
from regulars.services.notifications.occurrence_notices import build_notice, format_time_and_venue
from regulars.services.occurrences.lineup_views import format_player_name, list_published_teams
from regulars.services.occurrences.occurrence_cards import format_count

MAX_LISTED_PLAYERS = 20


def is_announced_player(context: NoticeContext, member: Recipient) -> bool:
    is_announced = member.user_id in load_announced_user_ids(context)
    return is_announced and member.is_on_roster and context.status not in FINAL_STATUSES


def compose_team_notice(context: NoticeContext, recipient: Recipient) -> Notice:
    teams, time_and_venue = load_teams(context), format_time_and_venue(context, recipient)
    party = [
        (team.name, player.guest_number)
        for team in teams
        for player in team.positions
        if player.user_id == recipient.user_id
    ]
    if not party:
        body = f"An admin took down the teams. You’re still in for {time_and_venue}."
        return build_notice(context, recipient, "Teams removed", body)

    [own_team_name] = [name for name, guest_number in party if guest_number == 0]
    guest_team_names = [name for name, guest_number in party if guest_number > 0]
    body = f"You’re in {own_team_name} for {time_and_venue}."
    for name in dict.fromkeys(guest_team_names):
        body += f" You have {format_count(guest_team_names.count(name), 'guest')} in {name}."
    notice = build_notice(context, recipient, f"You’re in {own_team_name}", body)
    return notice._replace(rows=[format_team_row(team) for team in teams if team.positions])


def format_team_row(team: TeamView) -> EmailRow:
    names = ", ".join(map(format_player_name, team.positions[:MAX_LISTED_PLAYERS]))
    omitted_count = team.player_count - MAX_LISTED_PLAYERS
    return EmailRow(
        team.name, f"{names} and {omitted_count:,} more" if omitted_count > 0 else names
    )


@cache_per_context
def load_announced_user_ids(context: NoticeContext) -> set[UUID]:
    statement = select(Rsvp.user_id).filter_by(
        occurrence_id=context.occurrence.id,
        announced_lineup_version=context.event.payload["lineup_version"],
    )
    return set(db.session.scalars(statement))


@cache_per_context
def load_teams(context: NoticeContext) -> list[TeamView]:
    return list_published_teams(context.occurrence)


RULES = {
    OutboxKind.TEAMS_CHANGED: Rule(
        NotificationType.EVENT_STATUS,
        is_announced_player,
        compose_team_notice,
        ignores_group_switch=True,
    )
}
