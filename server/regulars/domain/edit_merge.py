"""The three-way merge of a form with the changes that were saved while it was open.

`base` holds the values that the form loaded, `edited` those that it submits, and `current` the
stored ones. A field that `base` lacks has no precondition.
"""

from collections.abc import Iterable, Mapping

from regulars.domain.errors import EditConflictError

FieldValue = str | int | float | bool | None
Values = Mapping[str, FieldValue]


def find_outdated_fields(
    base: Values, edited: Values, current: Values, linked_fields: Iterable[set[str]] = ()
) -> set[str]:
    """Return the fields that only `current` changed, whose stored values must be kept.

    Raise EditConflictError if both sides changed a field to different values. Each set of
    `linked_fields` counts as one field.
    """
    names = base.keys() & edited.keys() & current.keys()
    edited_names = {name for name in names if edited[name] != base[name]}
    newer_names = {name for name in names if current[name] != base[name]}
    for linked_names in linked_fields:
        if edited_names & linked_names and newer_names & linked_names:
            edited_names |= linked_names & names
            newer_names |= linked_names & names
    overwritten_names = {name for name in newer_names if current[name] != edited[name]}
    if conflicting_names := overwritten_names & edited_names:
        raise EditConflictError(current, conflicting_names)
    return overwritten_names


def check_unchanged(base: Values, edited: Values, current: Values) -> None:
    """Raise EditConflictError if `current` has changed, unless it already equals `edited`."""
    newer_names = {name for name in base.keys() & edited.keys() if current[name] != base[name]}
    if newer_names and any(current[name] != value for name, value in edited.items()):
        raise EditConflictError(current, newer_names)
