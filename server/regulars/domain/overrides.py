"""The overridden fields of an occurrence, which an edit of its series does not change."""

from collections.abc import Collection, Mapping
from typing import Any

VENUE_FIELDS = {"venue_name", "venue_address", "arrival_notes", "lat", "lng"}
COST_FIELDS = {"cost_minor", "cost_mode"}


def find_differing_fields(values: Mapping[str, Any], reference: Mapping[str, Any]) -> set[str]:
    """Return the names in `values` that differ in `reference`. A venue or a cost is one field."""
    names = {name for name, value in values.items() if reference[name] != value}
    return names.union(*(fields for fields in (VENUE_FIELDS, COST_FIELDS) if names & fields))


def compute_overridden_fields(
    overridden_fields: Collection[str],
    previous_values: Mapping[str, Any],
    values: Mapping[str, Any],
    series_values: Mapping[str, Any],
) -> list[str]:
    """A field becomes an override by a change, unless that gives it the series' value."""
    changed_fields = find_differing_fields(values, previous_values)
    own_fields = changed_fields & find_differing_fields(values, series_values)
    return sorted(set(overridden_fields) - changed_fields | own_fields)
