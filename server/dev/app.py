import re
from urllib.parse import urlsplit

from flask import Flask
from flask_cors import CORS

from dev.adapters import build_dev_adapters
from dev.fake_store import create_store_blueprint
from dev.mail_catcher import create_mail_blueprint
from dev.settings import DevSettings
from regulars.app import create_app


def create_dev_app(settings: DevSettings) -> Flask:
    app = create_app(settings, build_dev_adapters())
    app.register_blueprint(create_mail_blueprint(settings.mailbox_directory))
    app.register_blueprint(create_store_blueprint(settings))
    # The browser preview is on another port of this machine. No other site may read responses.
    hosts = {"localhost", "127.0.0.1", urlsplit(settings.public_url).hostname or "localhost"}
    origins = [re.compile(rf"http://{re.escape(host)}:\d+$") for host in hosts]
    CORS(app, origins=origins, expose_headers=["ETag"], max_age=600)
    return app
