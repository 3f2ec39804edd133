from dataclasses import asdict
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import Dialect, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB

from regulars.domain.lineups import Lineup

LINEUP_ADAPTER = TypeAdapter(Lineup)


class LineupType(TypeDecorator[Lineup]):
    """Stores a `Lineup` in its occurrence's row, so that reading it needs no query."""

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def process_bind_param(self, value: Lineup | None, dialect: Dialect) -> dict[str, Any] | None:
        return None if value is None else asdict(value)

    def process_result_value(self, value: object, dialect: Dialect) -> Lineup | None:
        return None if value is None else LINEUP_ADAPTER.validate_python(value)
