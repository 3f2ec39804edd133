"""Filters for the pages' templates."""

import regex
from flask import Flask

from regulars.domain.date_labels import format_date, format_time


def register_filters(app: Flask) -> None:
    for function in (format_date, format_time, format_initials):
        app.add_template_filter(function)


def format_initials(display_name: str) -> str:
    """Return the first grapheme of each of the first two words."""
    return "".join(regex.findall(r"(?<!\S)\X", display_name)[:2]).upper()
