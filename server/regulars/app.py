"""The application factory."""

from collections.abc import Callable
from pkgutil import resolve_name
from typing import Any

from apiflask import APIFlask
from flask import Flask, Response, current_app, request
from flask_mail import Mail
from sqlalchemy import make_url
from sqlalchemy.exc import SQLAlchemyError
from werkzeug.middleware.proxy_fix import ProxyFix

from regulars.adapters import Adapters
from regulars.api import register_api
from regulars.api.requests import buffer_request_body
from regulars.domain.limits import MAX_JSON_BODY_BYTES
from regulars.logs import register_request_log
from regulars.models import db
from regulars.models.autocommit import SAFE_METHODS, register_autocommit
from regulars.models.cursor import MinimalDescriptionCursor
from regulars.rate_limits import register_rate_limits
from regulars.services.transaction import commit
from regulars.settings import Settings
from regulars.sockets import register_sockets
from regulars.web import register_web

DATABASE_CONNECTION_OPTIONS = {
    "connect_timeout": 5,
    "cursor_factory": MinimalDescriptionCursor,
    # Statements are short, so JIT compilation and parallel workers cost more than they save.
    "options": "-c timezone=UTC -c jit=off -c max_parallel_workers_per_gather=0",
    # Probes keep a firewall from dropping an idle connection, and detect a lost server in 60 s.
    "keepalives_idle": 30,
    "keepalives_interval": 10,
    "keepalives_count": 3,
    "tcp_user_timeout": 60_000,
}


class SynchronousFlask(APIFlask):
    def ensure_sync(self, func: Callable[..., Any]) -> Callable[..., Any]:
        """No route or hook is a coroutine, and Flask would inspect each one in each request."""
        return func


def create_app(settings: Settings, adapters: Adapters, *, is_web_only: bool = False) -> Flask:
    """`is_web_only` omits the tasks and the commands, whose imports would take 14 MB a worker."""
    app = SynchronousFlask("regulars", spec_path=None, docs_path=None, static_folder=None)  # type: ignore[arg-type]
    app.config.update(
        SECRET_KEY=settings.secret_key,
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=make_url(settings.database_url).set(
            drivername="postgresql+psycopg"
        ),
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "skip_autocommit_rollback": True,
            # Parameters include tokens and coordinates, which must stay out of logged errors.
            "hide_parameters": True,
            "connect_args": DATABASE_CONNECTION_OPTIONS,
        },
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "socket_connect_timeout": 1,
            "socket_timeout": 1,
            "key_prefix": f"{settings.redis_key_prefix}:limits",
        },
    )
    app.extensions.update(settings=settings, adapters=adapters)

    register_request_log(app)
    app.before_request(buffer_request_body)
    db.init_app(app)
    register_autocommit(app)
    register_rate_limits(app)
    Mail(app)
    register_api(app)
    register_web(app, settings)
    register_sockets(app, settings)
    if not is_web_only:
        resolve_name("regulars.tasks:register_tasks")(app, settings)
        resolve_name("regulars.cli:register_commands")(app)
    app.after_request(commit_successful_request)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    return app


def commit_successful_request(response: Response) -> Response:
    """Commit before the response is sent. Any other request is rolled back at teardown."""
    if request.method not in SAFE_METHODS and response.status_code < 400:
        try:
            commit()
        # Flask applies no error handler to an exception from an after_request function.
        except SQLAlchemyError as error:
            return current_app.make_response(current_app.handle_user_exception(error))
    return response
