"""The production entry of the web workers. A deployment passes its own adapters here."""

from regulars.adapters import Adapters
from regulars.app import create_app
from regulars.logs import configure_logging
from regulars.settings import ProductionSettings

settings = ProductionSettings()
configure_logging(settings.log_level)
app = create_app(settings, Adapters())
