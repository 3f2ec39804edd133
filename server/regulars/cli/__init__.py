"""Operator commands: `flask --app regulars.wsgi --help`."""

from pathlib import Path

from flask import Flask
from flask_migrate import Migrate
from flask_migrate.cli import db as db_commands

from regulars.cli import accounts, groups, places, premium, reports, status
from regulars.models import db

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"
COMMANDS = [
    accounts.commands,
    groups.commands,
    premium.commands,
    reports.commands,
    status.print_status,
    status.send_test_email,
]


def register_commands(app: Flask) -> None:
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    for command in COMMANDS:
        app.cli.add_command(command)
    db_commands.result_callback(replace=True)(places.load_places_after_upgrade)
