"""Stores the changes of entities in the round trip of an INSERT, instead of a flush."""

from collections.abc import Iterable, Mapping, Sequence
from functools import lru_cache
from typing import Any, NamedTuple

from sqlalchemy import BindParameter, Table, Update, bindparam, inspect, update
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import make_transient, make_transient_to_detached

from regulars.models.base import Base, db

STATEMENT_CACHE_SIZE = 256


class Write(NamedTuple):
    table: Table
    is_new: bool
    column_names: tuple[str, ...]

    def build_parameter_name(self, column_name: str) -> str:
        """SQLAlchemy would assign a parameter with a column's bare name in every write."""
        return f"{self.table.name}_{column_name}"

    def bind_columns(self, names: Iterable[str]) -> dict[str, BindParameter[Any]]:
        return {
            name: bindparam(self.build_parameter_name(name), type_=self.table.c[name].type)
            for name in names
        }


def insert_with_changes(
    model: type[Base], value_by_name: Mapping[str, Any], entities: Sequence[Base]
) -> None:
    """Insert a row unless it conflicts, and store the changes of `entities` in that statement.

    Each entity must have a table of its own, and the caller must hold a lock that protects it,
    because PostgreSQL runs the writes in no fixed order. A new row must have a value for each
    column with a Python-side default, which SQLAlchemy does not apply to such a statement.
    """
    row_write = Write(get_table(model), True, tuple(value_by_name))
    parameters = {
        row_write.build_parameter_name(name): value for name, value in value_by_name.items()
    }
    entity_writes = []
    for entity in entities:
        write = describe_write(entity)
        if write.column_names:
            entity_writes.append(write)
            for name in (*write.table.primary_key.columns.keys(), *write.column_names):
                parameters[write.build_parameter_name(name)] = getattr(entity, name)
    session = db.session()
    session.connection().execute(combine_writes(row_write, *entity_writes), parameters)
    for entity in entities:
        # Makes the session treat the current values as loaded.
        make_transient(entity)
        make_transient_to_detached(entity)
        session.add(entity)


def get_table(model: type[Base]) -> Table:
    return Base.metadata.tables[model.__tablename__]


def describe_write(entity: Base) -> Write:
    state = inspect(entity)
    table, unmodified_names = get_table(type(entity)), state.unmodified
    names = tuple(column.name for column in table.c if column.name not in unmodified_names)
    return Write(table, state.pending, names)


@lru_cache(STATEMENT_CACHE_SIZE)
def combine_writes(row_write: Write, *entity_writes: Write) -> Insert:
    statement = insert(row_write.table).values(row_write.bind_columns(row_write.column_names))
    expressions = (build_statement(write).cte() for write in entity_writes)
    return statement.on_conflict_do_nothing().inline().add_cte(*expressions)


def build_statement(write: Write) -> Insert | Update:
    values = write.bind_columns(write.column_names)
    if write.is_new:
        return insert(write.table).values(values)
    key = write.bind_columns(write.table.primary_key.columns.keys())
    return update(write.table).filter_by(**key).values(values)
