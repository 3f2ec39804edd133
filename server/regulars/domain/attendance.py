"""The flaky flag, average attendance and attendance rates."""

from collections.abc import Mapping, Sequence, Set
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

FLAKY_RECORD_COUNT = 10
FLAKY_MIN_NO_SHOW_COUNT = 3
ANALYTICS_OCCURRENCE_COUNT = 10


@dataclass(frozen=True)
class AttendanceRate:
    attended_count: int
    occurrence_count: int


def is_flaky(attended_values: Sequence[bool]) -> bool:
    """`attended_values` are one member's attendance records in one group, latest start first."""
    return attended_values[:FLAKY_RECORD_COUNT].count(False) >= FLAKY_MIN_NO_SHOW_COUNT


def compute_average_attendance(attended_counts: Sequence[int]) -> float | None:
    """`attended_counts` has one value per completed occurrence, 0 where none is recorded."""
    return sum(attended_counts) / len(attended_counts) if attended_counts else None


def compute_attendance_rate(
    starts_at_by_occurrence_id: Mapping[UUID, datetime],
    attended_occurrence_ids: Set[UUID],
    joined_at: datetime,
) -> AttendanceRate | None:
    """Return the rate over the occurrences that started after `joined_at`, or None if none did."""
    occurrence_ids = {
        occurrence_id
        for occurrence_id, starts_at in starts_at_by_occurrence_id.items()
        if starts_at > joined_at
    }
    if not occurrence_ids:
        return None
    return AttendanceRate(len(occurrence_ids & attended_occurrence_ids), len(occurrence_ids))
