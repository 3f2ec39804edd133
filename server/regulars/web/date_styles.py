from flask import request

from regulars.context import get_now
from regulars.domain.date_styles import DateStyle, LocalePreference, build_date_style
from regulars.models import User
from regulars.services.authorization import OccurrenceAccess
from regulars.services.occurrences.occurrence_cards import OccurrenceCard, build_occurrence_card


def build_page_date_style(time_zone: str, user: User | None) -> DateStyle:
    """`user.locale_preference` overrides Accept-Language, so that pages match the emails."""
    if user is not None and user.language_tag is not None:
        return build_date_style(user.locale_preference, time_zone)
    return build_date_style(LocalePreference(request.accept_languages.best), time_zone)


def build_page_card(access: OccurrenceAccess) -> OccurrenceCard:
    style = build_page_date_style(access.group.time_zone, access.user)
    return build_occurrence_card(access.group, access.occurrence, get_now(), style)
