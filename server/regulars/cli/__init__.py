"""Operator commands: `flask --app regulars.wsgi --help`."""

from flask import Flask

from regulars.cli import premium

COMMANDS = [
    premium.commands,
]


def register_commands(app: Flask) -> None:
    for command in COMMANDS:
        app.cli.add_command(command)
