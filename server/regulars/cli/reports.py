from uuid import UUID

import click
from flask.cli import AppGroup

from regulars.models import Message, db
from regulars.services.chat.message_reports import delete_reports, list_all_reported_messages
from regulars.services.chat.messages import erase_message
from regulars.services.chat.photos import build_photo_view
from regulars.services.transaction import commit

commands = AppGroup("reports", help="Review the chat messages that members have reported.")


@commands.command("list")
def list_reports() -> None:
    """Print the reported messages of all groups, oldest report first."""
    rows = list_all_reported_messages()
    if not rows:
        click.echo("No reported messages")
    # Users' text is printed with repr(), which escapes terminal control characters.
    for group, message, report_count, is_dismissed in rows:
        click.echo(f"{message.id}  {message.created_at:%Y-%m-%d %H:%M} UTC")
        click.echo(f"  group:   {group.name!r}")
        click.echo(f"  reports: {report_count}{' (dismissed by an admin)' if is_dismissed else ''}")
        if message.sender:
            click.echo(f"  sender:  {message.sender.display_name!r} <{message.sender.email}>")
        if message.text:
            click.echo(f"  text:    {message.text!r}")
        if message.photo:
            click.echo(f"  photo:   {build_photo_view(message.photo).url}")
        if message.gif:
            click.echo(f"  gif:     {message.gif['title']!r}")


@commands.command("delete-message")
@click.argument("message_id", type=click.UUID)
def delete_reported_message(message_id: UUID) -> None:
    """Delete the message MESSAGE_ID for everyone, with its reports."""
    erase_message(load_message(message_id))
    commit()
    click.echo(f"Deleted message {message_id}")


@commands.command("close")
@click.argument("message_id", type=click.UUID)
def close_reports(message_id: UUID) -> None:
    """Keep the message MESSAGE_ID, and delete its reports."""
    delete_reports(load_message(message_id).id)
    commit()
    click.echo(f"Closed the reports of message {message_id}")


def load_message(message_id: UUID) -> Message:
    message = db.session.get(Message, message_id)
    if message is None:
        raise click.ClickException(f"No message has the id {message_id}")
    return message
