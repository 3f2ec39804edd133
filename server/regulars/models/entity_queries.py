"""A `PreparedQuery` that returns entities, for the rows that authenticate and authorize."""

from typing import Any

from sqlalchemy import inspect
from sqlalchemy.orm import lazyload, make_transient_to_detached

from regulars.models.base import Base, db
from regulars.models.prepared_queries import PreparedQuery, Statement


class EntityQuery:
    def __init__(self, statement: Statement) -> None:
        # An eager relationship would add a join whose columns `load_snapshot` does not read.
        self.query = PreparedQuery(statement.options(lazyload("*")))
        # Each is a model or a single column.
        self.items = [description["expr"] for description in statement.column_descriptions]
        self.names_by_model: dict[type, list[str]] = {
            item: inspect(item).columns.keys() for item in self.items if isinstance(item, type)
        }

    def load_first(self, **parameters: Any) -> list[Any] | None:
        row = self.load_snapshot(**parameters)
        return row and [attach_entity(item) if isinstance(item, Base) else item for item in row]

    def load_snapshot(self, **parameters: Any) -> list[Any] | None:
        """Return the first row, with entities that belong to no session, for a read request.

        They load no relationship, store no change, and must be compared by id.
        """
        rows = self.query.load_rows(**parameters)
        if not rows:
            return None
        values = iter(rows[0])
        return [
            build_entity(item, dict(zip(self.names_by_model[item], values, strict=False)))
            if isinstance(item, type)
            else next(values)
            for item in self.items
        ]


def build_entity(model: type[Base], value_by_name: dict[str, Any]) -> Base | None:
    """Return None for the nulls of an outer join."""
    if not any(value_by_name.values()):
        return None
    entity = model()
    # As in the ORM's own loading, this records no change to flush.
    vars(entity).update(value_by_name)
    return entity


def attach_entity(entity: Base) -> Base:
    """As in the ORM's own loading, an entity that the session already has takes precedence."""
    make_transient_to_detached(entity)
    session = db.session()
    known_entity: Base | None = session.identity_map.get(session.identity_key(instance=entity))
    if known_entity is None:
        session.add(entity)
    return known_entity or entity
