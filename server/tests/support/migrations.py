"""A database at revision 0001, for testing what the later revisions do to single rows."""

from contextlib import contextmanager
from datetime import date, datetime, time
from uuid import UUID, uuid4

from flask_migrate import upgrade
from sqlalchemy import MetaData, Table, insert, text

from regulars.adapters import Adapters
from regulars.app import create_app
from regulars.models import db
from tests.support.database import create_temporary_database
from tests.support.fake_clock import START_TIME

FACTORY_BY_TYPE = {
    UUID: uuid4,
    str: lambda: uuid4().hex,
    datetime: lambda: START_TIME,
    date: START_TIME.date,
    time: START_TIME.time,
}


@contextmanager
def open_first_revision(settings):
    """Enter the context of an application whose database is at revision 0001."""
    with create_temporary_database() as database_url:
        app = create_app(settings.model_copy(update={"database_url": database_url}), Adapters())
        with app.app_context():
            upgrade(revision="0001")
            yield
            db.engine.dispose()


def insert_row(table_name, **values):
    """Insert and return a row. A required column that `values` omits gets a value of its type."""
    with db.engine.begin() as connection:
        table = Table(table_name, MetaData(), autoload_with=connection)
        defaults = {
            column.name: FACTORY_BY_TYPE.get(column.type.python_type, column.type.python_type)()
            for column in table.columns
            if not column.nullable
        }
        return connection.execute(insert(table).values(defaults | values).returning(table)).one()


def select_rows(query):
    with db.engine.connect() as connection:
        return connection.execute(text(query)).all()
