from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    ScalarSelect,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
    literal,
    select,
)
from sqlalchemy.types import TypeEngine


def build_id_condition(
    column: SQLColumnExpression[UUID | None], ids: Iterable[UUID]
) -> ColumnElement[bool]:
    """Match `column` against `ids`, which may be those of all members of a group.

    `in_` would send one parameter per id, in a statement that is rendered and parsed each time.
    """
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def bind_opaque_parameter(name: str, value_type: TypeEngine[Any]) -> ScalarSelect[Any]:
    """Return a parameter whose value PostgreSQL's planner cannot see.

    For a value that selects fewer rows than usual, it would plan each execution again, which takes
    longer than the execution.
    """
    return select(bindparam(name, type_=value_type)).scalar_subquery()
