from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from werkzeug.utils import secure_filename

from regulars.context import get_now
from regulars.domain.local_time import convert_to_local
from regulars.domain.spreadsheets import Cell
from regulars.models import Group


@dataclass(frozen=True)
class CsvExport:
    """`rows` is read while the response is sent, and the connection is released between chunks.

    A generator must therefore fetch bounded batches, each with a statement of its own.
    """

    group: Group
    subject: str
    header: Sequence[str]
    rows: Iterable[Sequence[Cell]]

    @property
    def file_name(self) -> str:
        today = convert_to_local(get_now(), self.group.time_zone).date()
        return secure_filename(f"{self.group.name} {self.subject} {today}.csv")
