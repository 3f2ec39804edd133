"""The production entry of the web workers. A deployment passes its own adapters here."""

from regulars.adapters import Adapters
from regulars.app import create_app
from regulars.settings import Settings

app = create_app(Settings(), Adapters())
