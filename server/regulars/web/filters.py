"""Filters for the pages' templates."""

from datetime import date

import regex
from flask import Flask

from regulars.context import get_now
from regulars.domain.costs import describe_balance
from regulars.domain.date_labels import format_date, format_date_range, format_day, format_time
from regulars.domain.money import format_amount
from regulars.domain.series_plan import get_local_date
from regulars.services.media.group_pictures import build_group_picture
from regulars.services.occurrences.occurrence_cards import format_count
from regulars.web.date_styles import build_page_date_style


def register_filters(app: Flask) -> None:
    for function in (
        describe_balance,
        format_amount,
        format_count,
        format_date,
        format_date_range,
        format_day,
        format_time,
        format_initials,
    ):
        app.add_template_filter(function)
    app.add_template_global(build_group_picture)
    app.add_template_global(build_page_date_style)
    app.add_template_global(get_local_today)


def get_local_today(time_zone: str) -> date:
    return get_local_date(get_now(), time_zone)


def format_initials(display_name: str) -> str:
    """Return the first grapheme of each of the first two words: "S2" for "Sam #2"."""
    return "".join(regex.findall(r"(?<!\S)#?(\X)", display_name)[:2]).upper()
