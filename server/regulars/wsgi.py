"""The production entry of the web workers. A deployment passes its own adapters here."""

import os

from regulars.adapters import Adapters
from regulars.app import create_app
from regulars.logs import configure_logging
from regulars.settings import ProductionSettings

settings = ProductionSettings()
configure_logging(settings.log_level)
# Celery and the `flask` command import this module too. Only gunicorn sets the variable.
is_web_only = os.environ.get("SERVER_SOFTWARE", "").startswith("gunicorn")
app = create_app(settings, Adapters(), is_web_only=is_web_only)
