"""Adding a list of people to a group: the preview, and the import itself."""

from collections.abc import Sequence

from regulars.domain.member_lists.entries import Entry
from regulars.domain.member_names import compute_name_key
from regulars.schemas.member_imports import (
    ImportAction,
    ImportItemView,
    ImportPreviewView,
    MemberImportView,
    PersonInput,
)
from regulars.services.accounts.member_names import load_placeholder_ids_by_name_key
from regulars.services.authorization import GroupAccess
from regulars.services.groups.email_invitations import (
    MAX_EMAIL_COUNT,
    invite_addresses,
    load_invitations_by_hash,
)
from regulars.services.groups.invitation_limits import count_remaining_invitations
from regulars.services.groups.member_views import list_members
from regulars.services.groups.placeholder_members import add_placeholder_members
from regulars.services.realtime import emit_group_changed
from regulars.services.tokens import hash_token

TAKE_OVER_MESSAGE = (
    "Already here by name, and keeps that history on joining. Change the name if it’s someone else."
)


def preview_import(access: GroupAccess, entries: Sequence[Entry]) -> ImportPreviewView:
    return ImportPreviewView(
        items=classify_entries(access, entries),
        remaining_invitation_count=count_remaining_invitations(access.user),
    )


def import_members(access: GroupAccess, people: Sequence[PersonInput]) -> MemberImportView:
    """Idempotent: whoever an earlier import added is skipped. The caller has locked the group."""
    entries = [
        Entry(number, person.display_name, person.email)
        for number, person in enumerate(people, start=1)
    ]
    items = [
        item for item in classify_entries(access, entries) if item.action is not ImportAction.SKIP
    ]
    invitees = [(item.email, item.display_name) for item in items if item.email]
    names = [item.display_name for item in items if not item.email]
    refusals = invite_addresses(access, invitees) if invitees else []
    if refusals and len(refusals) == len(items):
        raise refusals[0]
    if names:
        add_placeholder_members(access.group, names)
    emit_group_changed(access.group.id)
    return MemberImportView(
        invited_count=len(invitees) - len(refusals),
        name_only_count=len(names),
        skipped_count=len(people) - len(items),
        deferred_count=len(refusals),
    )


def classify_entries(access: GroupAccess, entries: Sequence[Entry]) -> list[ImportItemView]:
    """Compare with this group only, and repeat nothing but the list's own text.

    An entry with an address is compared by that address alone, so that no result links an address
    to a member's name.
    """
    reason_by_key = load_skip_reasons(access)
    placeholder_id_by_key = load_placeholder_ids_by_name_key(access.group.id)
    items = []
    for entry in entries:
        key = hash_token(entry.email) if entry.email else compute_name_key(entry.display_name)
        message = None
        if entry.problem:
            action, message = ImportAction.INVALID, f"Row {entry.row_number}: {entry.problem}"
        elif key in reason_by_key:
            action, message = ImportAction.SKIP, reason_by_key[key]
        else:
            action = ImportAction.INVITE if entry.email else ImportAction.NAME_ONLY
            if entry.email and compute_name_key(entry.display_name) in placeholder_id_by_key:
                message = TAKE_OVER_MESSAGE
            reason_by_key[key] = (
                "Repeats an earlier address"
                if entry.email
                else "Repeats an earlier name. Add a surname if it’s someone else."
            )
        items.append(
            ImportItemView(
                row_number=entry.row_number,
                display_name=entry.display_name,
                email=entry.email,
                action=action,
                message=message,
            )
        )
    return items


def load_skip_reasons(access: GroupAccess) -> dict[str, str]:
    """Map the address hashes and name keys that the group already has to a text for the user."""
    reason_by_key = {}
    for email_hash, invitation in load_invitations_by_hash(access.group.id).items():
        if invitation.email is not None:
            reason_by_key[email_hash] = "Already invited"
            reason_by_key[compute_name_key(invitation.display_name)] = "This name is invited"
        elif invitation.email_count >= MAX_EMAIL_COUNT:
            reason_by_key[email_hash] = "Was invited twice. Share the group’s link instead."
    for user, _ in list_members(access.group.id):
        reason_by_key[compute_name_key(user.display_name)] = "This name is already in the group"
        if user.email is not None:
            reason_by_key[hash_token(user.email)] = "Already in the group"
    return reason_by_key
