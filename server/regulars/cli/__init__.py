"""Operator commands: `flask --app regulars.wsgi --help`."""

from flask import Flask

from regulars.cli import premium, reports

COMMANDS = [
    premium.commands,
    reports.commands,
]


def register_commands(app: Flask) -> None:
    for command in COMMANDS:
        app.cli.add_command(command)
