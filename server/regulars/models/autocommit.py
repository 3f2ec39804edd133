"""Runs the statements of a read request in autocommit mode.

Such a request writes nothing, and READ COMMITTED gives each statement its own snapshot. A
transaction would only add two round trips, and its ROLLBACK would make psycopg discard the
connection's prepared statements.
"""

from typing import Any

from flask import Flask, g, has_app_context, request
from psycopg import Connection
from sqlalchemy import event

from regulars.models.base import db

SAFE_METHODS = {"GET", "HEAD", "OPTIONS"}


def register_autocommit(app: Flask) -> None:
    """A socket's handshake is a GET that writes, but runs no `before_request` function."""
    app.before_request(classify_request)
    with app.app_context():
        event.listen(db.engine, "checkout", set_autocommit)


def classify_request() -> None:
    g.is_read_request = request.method in SAFE_METHODS


def is_read_request() -> bool:
    return has_app_context() and bool(g.get("is_read_request"))


def set_autocommit(connection: Connection[Any], *pool_details: object) -> None:
    is_read = is_read_request()
    if connection.autocommit != is_read:
        connection.autocommit = is_read
