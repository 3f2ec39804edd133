"""The production entry of the web workers. A deployment passes its own adapters here."""

import click

from regulars.adapters import Adapters
from regulars.app import create_app
from regulars.logs import configure_logging
from regulars.settings import ProductionSettings

settings = ProductionSettings()
configure_logging(settings.log_level)
# The `flask` command imports this module within a Click context, and gunicorn does not.
is_command_line = click.get_current_context(silent=True) is not None
app = create_app(settings, Adapters(), with_commands=is_command_line)
