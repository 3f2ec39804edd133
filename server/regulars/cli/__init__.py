"""Operator commands: `flask --app regulars.wsgi --help`."""

from flask import Flask
from flask_migrate.cli import db as db_commands

from regulars.cli import places, premium, reports

COMMANDS = [
    premium.commands,
    reports.commands,
]


def register_commands(app: Flask) -> None:
    for command in COMMANDS:
        app.cli.add_command(command)
    db_commands.result_callback(replace=True)(places.load_places_after_upgrade)
