from uuid import UUID

import click
from flask.cli import AppGroup

from regulars.models import Message, ReportedMessage, db
from regulars.services.chat import reported_messages
from regulars.services.chat.messages import erase_message
from regulars.services.transaction import commit

commands = AppGroup("reports", help="Review the chat messages that members have reported.")


@commands.command("list")
@click.option("--all", "include_closed", is_flag=True, help="Include the closed reports.")
def list_reports(include_closed: bool) -> None:
    """Print the reported messages of all groups, oldest report first."""
    rows = reported_messages.list_reported_messages(include_closed=include_closed)
    if not rows:
        click.echo("No reported messages")
    for reported, report_count, is_dismissed, is_deleted in rows:
        state = describe_state(reported, is_dismissed=is_dismissed, is_deleted=is_deleted)
        click.echo(f"{reported.message_id}  {reported.sent_at:%Y-%m-%d %H:%M} UTC")
        click.echo(f"  reports: {report_count} ({state}), kept until {reported.expires_at:%F}")
        print_content(reported)


def describe_state(reported: ReportedMessage, *, is_dismissed: bool, is_deleted: bool) -> str:
    if reported.is_closed:
        return "closed"
    if is_deleted:
        return "message deleted"
    return "dismissed by an admin" if is_dismissed else "open"


def print_content(reported: ReportedMessage) -> None:
    # Users' text is printed with repr(), which escapes terminal control characters.
    click.echo(f"  group:   {reported.group_name!r}{'' if reported.group_id else ' (deleted)'}")
    sender = f"{reported.sender_name!r} <{reported.sender_email}>"
    click.echo(f"  sender:  {sender}{'' if reported.sender_id else ' (deleted)'}")
    if reported.text:
        click.echo(f"  text:    {reported.text!r}")
    if photo_url := reported_messages.build_reported_photo_url(reported):
        click.echo(f"  photo:   {photo_url}")
    if reported.gif_title:
        click.echo(f"  gif:     {reported.gif_title!r}")


@commands.command("delete-message")
@click.argument("message_id", type=click.UUID)
def delete_reported_message(message_id: UUID) -> None:
    """Delete the message MESSAGE_ID for everyone, and close its reports."""
    check_message_id(message_id)
    if message := db.session.get(Message, message_id):
        erase_message(message)
    reported_messages.close_reports(message_id)
    commit()
    click.echo(f"Deleted message {message_id}")


@commands.command("close")
@click.argument("message_id", type=click.UUID)
def close_reports(message_id: UUID) -> None:
    """Close the reports of the message MESSAGE_ID, and leave the message as it is."""
    check_message_id(message_id)
    reported_messages.close_reports(message_id)
    commit()
    click.echo(f"Closed the reports of message {message_id}")


def check_message_id(message_id: UUID) -> None:
    if not (db.session.get(ReportedMessage, message_id) or db.session.get(Message, message_id)):
        raise click.ClickException(f"No message has the id {message_id}")
