"""The dev entry of the web workers."""

from dev.app import create_dev_app
from dev.settings import DevSettings

app = create_dev_app(DevSettings())
