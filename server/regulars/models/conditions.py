from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Uuid, any_, literal


def build_id_condition(
    column: SQLColumnExpression[UUID | None], ids: Iterable[UUID]
) -> ColumnElement[bool]:
    """Match `column` against `ids`, which may be those of all members of a group.

    `in_` would send one parameter per id, in a statement that is rendered and parsed each time.
    """
    return column == any_(literal(list(ids), ARRAY(Uuid)))
