"""Merges the request of a form with the changes that were saved while it was open."""

from collections.abc import Mapping
from datetime import date, time
from typing import Any, TypeVar

from pydantic import ValidationError
from pydantic.alias_generators import to_camel

from regulars.domain.edit_merge import FieldValue, find_outdated_fields
from regulars.domain.errors import EditConflictError
from regulars.domain.overrides import COST_FIELDS, VENUE_FIELDS
from regulars.schemas.edits import EditInput

Edit = TypeVar("Edit", bound=EditInput)

# Parts of two venues, costs, schedules or pictures would combine into one that neither admin chose.
LINKED_FIELDS = [
    set(map(to_camel, VENUE_FIELDS)),
    set(map(to_camel, COST_FIELDS)),
    {"localDate", "anchorDate", "startLocal", "frequency", "monthlyMode"},
    {"emoji", "photoId"},
]
# Earlier clients do not send these fields, so an edit that omits one keeps its stored value.
KEPT_FIELDS = {*COST_FIELDS, "decision_lead_hours", "guest_limit"}
KEPT_VENUE_FIELDS = {"venue_address", "arrival_notes"}


def merge_edit(edit: Edit, stored_values: Mapping[str, Any]) -> Edit:
    """Return `edit` with the newer of `stored_values`, which the caller has locked."""
    current = convert_to_form_values(stored_values)
    edited = convert_to_form_values({name: getattr(edit, name) for name in stored_values})
    outdated_fields = find_outdated_fields(edit.base_values, edited, current, LINKED_FIELDS)
    if not outdated_fields:
        return edit
    newer_values = {name: current[name] for name in outdated_fields}
    try:
        return edit.model_validate(
            edit.model_dump(by_alias=True, exclude_unset=True) | newer_values
        )
    # Two valid changes can be invalid together, such as a threshold and a lower capacity.
    except ValidationError as error:
        raise EditConflictError(current, outdated_fields) from error


def keep_omitted_details(edit: Edit, stored_values: Mapping[str, Any]) -> Edit:
    """Fill in the stored details that `edit` omits; those of a venue only if it is the same."""
    is_same_venue = edit.model_dump()["venue_name"] == stored_values["venue_name"]
    kept_fields = KEPT_FIELDS | KEPT_VENUE_FIELDS if is_same_venue else KEPT_FIELDS
    return keep_omitted_fields(
        edit, {name: stored_values[name] for name in kept_fields & stored_values.keys()}
    )


def keep_omitted_fields(edit: Edit, stored_values: Mapping[str, Any]) -> Edit:
    omitted_fields = stored_values.keys() - edit.model_fields_set
    return edit.model_copy(update={name: stored_values[name] for name in omitted_fields})


def convert_to_form_values(values: Mapping[str, Any]) -> dict[str, FieldValue]:
    return {to_camel(name): convert_to_form_value(value) for name, value in values.items()}


def convert_to_form_value(value: FieldValue | date | time) -> FieldValue:
    if isinstance(value, time):
        return value.isoformat("minutes")
    return value.isoformat() if isinstance(value, date) else value
