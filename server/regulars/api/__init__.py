"""The JSON API."""

from apiflask import APIFlask

from regulars.api import (
    account_data,
    accounts,
    announcements,
    attendance,
    away_periods,
    balances,
    breaks,
    chat,
    costs,
    groups,
    health,
    lineups,
    location_shares,
    media,
    media_files,
    member_imports,
    members,
    moderation,
    notifications,
    occurrences,
    places,
    polls,
    premium,
    series,
    standing_answers,
)
from regulars.api.app_versions import refuse_outdated_app
from regulars.api.description import configure_description
from regulars.api.errors import register_error_handlers
from regulars.api.idempotency import register_idempotency
from regulars.api.requests import ApiRequest
from regulars.api.responses import PydanticJSONProvider, register_response_processing

API_PREFIX = "/api/v1"
BLUEPRINTS = [
    account_data.blueprint,
    accounts.blueprint,
    announcements.blueprint,
    attendance.blueprint,
    balances.blueprint,
    breaks.blueprint,
    away_periods.blueprint,
    chat.blueprint,
    costs.blueprint,
    groups.blueprint,
    media.blueprint,
    member_imports.blueprint,
    members.blueprint,
    moderation.blueprint,
    lineups.blueprint,
    location_shares.blueprint,
    notifications.blueprint,
    occurrences.blueprint,
    places.blueprint,
    polls.blueprint,
    premium.blueprint,
    series.blueprint,
    standing_answers.blueprint,
]


def register_api(app: APIFlask) -> None:
    app.request_class = ApiRequest
    app.json = PydanticJSONProvider(app)
    register_response_processing(app, API_PREFIX)
    app.before_request(refuse_outdated_app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint, url_prefix=API_PREFIX)
    register_idempotency(app, API_PREFIX)
    app.register_blueprint(health.blueprint)
    app.register_blueprint(media_files.blueprint)
    register_error_handlers(app)
    configure_description(app)
