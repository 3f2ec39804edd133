"""The page with a member's standing answers and away periods, and its forms."""

from contextlib import suppress
from functools import partial
from uuid import UUID

from flask import Blueprint, flash, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from pydantic import ValidationError

from regulars.domain.date_labels import format_date_range, format_time
from regulars.domain.date_styles import DateStyle
from regulars.domain.errors import InvalidFieldError, NotFoundError, RefusalError
from regulars.domain.local_time import convert_to_instant
from regulars.domain.recurrence import Schedule
from regulars.domain.recurrence_labels import format_pattern
from regulars.schemas.standing_answers import (
    AwayPeriodInput,
    StandingAnswerInput,
    StandingAnswerView,
)
from regulars.schemas.validation_messages import describe_field_errors
from regulars.services.authorization import (
    GroupAccess,
    Permission,
    authorize_group,
    authorize_occurrence,
    authorize_series,
)
from regulars.services.occurrences import away_periods
from regulars.services.occurrences.away_coverage import compute_earliest_today
from regulars.services.series import standing_answers
from regulars.web.browser_sessions import find_user, require_user
from regulars.web.date_styles import build_page_date_style
from regulars.web.link_requests import render_sign_in_page

blueprint = Blueprint("standing_answers", __name__)


@blueprint.get("/groups/<uuid:group_id>/usual-answer")
def show_settings(group_id: UUID) -> ResponseReturnValue:
    user = find_user()
    if user is None:
        return render_sign_in_page(request.path)
    try:
        access = authorize_group(user, group_id, Permission.READ)
    except NotFoundError:
        return render_sign_in_page(request.path), 404
    return render_settings(access, {})


@blueprint.post("/series/<uuid:series_id>/usual-answer")
def set_standing_answer(series_id: UUID) -> ResponseReturnValue:
    access = authorize_series(require_user(), series_id, Permission.READ, lock=True)
    try:
        form = StandingAnswerInput.model_validate(request.form.to_dict())
    except ValidationError as error:
        raise InvalidFieldError("answer", "That answer couldn’t be read. Try again.") from error
    standing_answers.set_standing_answer(access, form.answer)
    return redirect_to_settings(access, f"Your usual answer for {access.series.title} is saved")


@blueprint.post("/groups/<uuid:group_id>/usual-answer")
def add_away_period(group_id: UUID) -> ResponseReturnValue:
    access = authorize_group(require_user(), group_id, Permission.READ)
    try:
        dates = AwayPeriodInput.model_validate(request.form.to_dict())
        away_periods.create_own_period(access.user, dates)
    except ValidationError as error:
        return render_settings(access, describe_field_errors(error)), 422
    except RefusalError as error:
        return render_settings(access, {"endDate": error.message}), error.status_code
    return redirect_to_settings(access, "Your away dates are saved")


@blueprint.post("/groups/<uuid:group_id>/usual-answer/<uuid:period_id>/remove")
def delete_away_period(group_id: UUID, period_id: UUID) -> ResponseReturnValue:
    """A repeated submission finds the period removed, which is the requested result."""
    access = authorize_group(require_user(), group_id, Permission.READ)
    with suppress(NotFoundError):
        period = away_periods.load_own_period(access.user, period_id)
        away_periods.delete_period(period, access.user.id)
    return redirect_to_settings(access, "Those away dates are removed")


@blueprint.post("/groups/<uuid:group_id>/usual-answer/<uuid:period_id>/out")
def record_out_answers(group_id: UUID, period_id: UUID) -> ResponseReturnValue:
    access = authorize_group(require_user(), group_id, Permission.READ)
    away_periods.set_out_answers(
        away_periods.load_own_period(access.user, period_id), access.user.id
    )
    return redirect_to_settings(access, "You’re out for those dates")


@blueprint.post("/events/<uuid:occurrence_id>/away")
def set_away_for_occurrence(occurrence_id: UUID) -> ResponseReturnValue:
    user = require_user()
    authorize_occurrence(user, occurrence_id, Permission.READ)
    if "isAway" in request.form:
        away_periods.create_occurrence_period(user, occurrence_id)
    else:
        away_periods.delete_occurrence_periods(user, occurrence_id)
    return redirect(url_for("web.occurrences.show_occurrence", occurrence_id=occurrence_id), 303)


def redirect_to_settings(access: GroupAccess, message: str) -> ResponseReturnValue:
    flash(message, "success")
    return redirect(url_for(".show_settings", group_id=access.group.id), 303)


def render_settings(access: GroupAccess, errors: dict[str, str]) -> str:
    style = build_page_date_style(access.group.time_zone, access.user)
    settings = standing_answers.build_standing_answer_list(access)
    today = compute_earliest_today([access])
    return render_template(
        "web/usual_answer.html",
        user=access.user,
        group=access.group,
        settings=settings,
        label_by_series_id={
            item.series_id: format_schedule(item, style) for item in settings.items
        },
        format_dates=partial(format_date_range, today=today, style=style),
        today=today,
        errors=errors,
    )


def format_schedule(item: StandingAnswerView, style: DateStyle) -> str:
    schedule = Schedule(
        anchor_date=item.anchor_date,
        start_local=item.start_local,
        frequency=item.frequency,
        monthly_mode=item.monthly_mode,
        time_zone=style.time_zone,
    )
    starts_at = convert_to_instant(item.anchor_date, item.start_local, style.time_zone)
    return f"{format_pattern(schedule)} · {format_time(starts_at, style)}"
