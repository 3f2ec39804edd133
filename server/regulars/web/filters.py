"""Filters for the pages' templates."""

import regex
from flask import Flask

from regulars.domain.costs import describe_balance
from regulars.domain.date_labels import format_date, format_time
from regulars.domain.money import format_amount
from regulars.services.occurrences.occurrence_cards import format_count
from regulars.web.date_styles import build_page_date_style


def register_filters(app: Flask) -> None:
    for function in (
        describe_balance,
        format_amount,
        format_count,
        format_date,
        format_time,
        format_initials,
    ):
        app.add_template_filter(function)
    app.add_template_global(build_page_date_style)


def format_initials(display_name: str) -> str:
    """Return the first grapheme of each of the first two words: "S2" for "Sam #2"."""
    return "".join(regex.findall(r"(?<!\S)#?(\X)", display_name)[:2]).upper()
