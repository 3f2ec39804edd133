import re
from uuid import UUID

import click
from flask.cli import AppGroup
from sqlalchemy import select

from regulars.domain.invite_codes import parse_invite_code
from regulars.models import Group, db
from regulars.services.media.group_pictures import set_group_photo
from regulars.services.realtime import emit_group_changed
from regulars.services.transaction import commit

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")

commands = AppGroup("groups", help="Moderate what a group shows to people outside it.")


@commands.command("remove-photo")
@click.argument("reference")
def remove_group_photo(reference: str) -> None:
    """Delete a group's photo. REFERENCE is its URL, or the group's id, invite link or code."""
    group = lock_referenced_group(reference)
    # Users' text is printed with repr(), which escapes terminal control characters.
    group_label = repr(group.name)
    if group.photo_id is None:
        raise click.ClickException(f"{group_label} has no photo")
    set_group_photo(group, None)
    emit_group_changed(group.id)
    commit()
    click.echo(f"Removed the photo of {group_label}")


def lock_referenced_group(reference: str) -> Group:
    match = UUID_PATTERN.search(reference.lower())
    condition = (
        (Group.id == UUID(match[0])) | (Group.photo_id == match[0])
        if match
        else Group.invite_code == parse_invite_code(reference)
    )
    group = db.session.scalar(select(Group).where(condition).with_for_update(key_share=True))
    if group is None:
        raise click.ClickException(f"No group matches {reference}")
    return group
