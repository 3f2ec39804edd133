"""SELECT statements that SQLAlchemy compiles once and psycopg runs, for the most frequent requests.

For a short statement, SQLAlchemy's own execution costs as much CPU time as the driver's.
"""

from collections.abc import Callable
from functools import partial
from typing import Any

import psycopg
from sqlalchemy import Connection, Enum, Select, TypeDecorator
from sqlalchemy.dialects.postgresql.psycopg import dialect
from sqlalchemy.exc import DBAPIError
from sqlalchemy.types import TypeEngine

from regulars.models.autocommit import is_read_request
from regulars.models.base import db

DIALECT = dialect()  # type: ignore[no-untyped-call]

Statement = Select[*tuple[Any, ...]]


class PreparedQuery:
    """Flushes the session first, unless `statement` has the execution option `autoflush=False`.

    psycopg gets the parameters as they are, so a list needs `any_` instead of `in_`.
    """

    def __init__(self, statement: Statement) -> None:
        compiled = statement.compile(dialect=DIALECT)
        self.sql = compiled.string
        self.constants = {
            name: value for name, value in compiled.params.items() if value is not None
        }
        self.autoflush = statement.get_execution_options().get("autoflush", True)
        self.converter_by_index = {
            index: converter
            for index, column in enumerate(statement.selected_columns)
            if (converter := find_converter(column.type))
        }

    def load_rows(self, **parameters: Any) -> list[list[Any]]:
        # A read needs no session. One that has a session must not wait for a second connection.
        if is_read_request() and not db.session.registry.has():
            with db.engine.connect() as connection:
                return self.execute(connection, parameters)
        session = db.session()
        if self.autoflush:
            session.flush()
        return self.execute(session.connection(), parameters)

    def execute(self, connection: Connection, parameters: dict[str, Any]) -> list[list[Any]]:
        cursor: Any = connection.connection.cursor(binary=True, row_factory=lambda _: list)
        try:
            rows: list[list[Any]] = cursor.execute(self.sql, self.constants | parameters).fetchall()
        except psycopg.Error as error:
            if cursor.connection.broken:
                # Fails too, which makes SQLAlchemy replace every connection of the pool.
                connection.exec_driver_sql("SELECT 1")
            raise DBAPIError.instance(self.sql, None, error, psycopg.Error) from error
        for index, convert in self.converter_by_index.items():
            for row in rows:
                if row[index] is not None:
                    row[index] = convert(row[index])
        return rows


def find_converter(column_type: TypeEngine[Any]) -> Callable[[Any], Any] | None:
    """psycopg itself returns the Python value of every other type."""
    if isinstance(column_type, Enum) and column_type.enum_class:
        return {member.value: member for member in column_type.enum_class}.__getitem__
    if isinstance(column_type, TypeDecorator):
        return partial(column_type.process_result_value, dialect=DIALECT)
    return None
