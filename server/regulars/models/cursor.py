from typing import Any

from psycopg import Cursor
from psycopg.pq import ExecStatus


class MinimalDescriptionCursor(Cursor[Any]):
    """Describes a result by the two items that DB-API requires and SQLAlchemy reads.

    psycopg builds a `Column` with a type lookup for each column of each result, which takes 7%
    of the CPU time of a read request.
    """

    @property
    def description(self) -> list[Any] | None:
        result = self.pgresult
        if result is None or result.status != ExecStatus.TUPLES_OK:
            return None
        return [
            ((result.fname(index) or b"").decode(), result.ftype(index))
            for index in range(result.nfields)
        ]
