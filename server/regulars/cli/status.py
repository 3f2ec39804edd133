"""Commands that diagnose a deployment."""

from contextlib import closing

import click
from alembic.script import ScriptDirectory
from flask import current_app
from flask.cli import with_appcontext
from sqlalchemy import text

from regulars.adapters.mail import Email, Mailer, MailRejectedError, MailUnavailableError
from regulars.context import get_settings
from regulars.domain.email_addresses import parse_email_address
from regulars.models import db
from regulars.services.status import CHECK_BY_NAME, CheckError, find_failure


@click.command("status")
@with_appcontext
def print_status() -> None:
    """Check each part of the deployment. The exit status is 1 if one fails."""
    check_by_name = CHECK_BY_NAME | {"migrations": check_migrations, "smtp": check_smtp_login}
    failure_by_name = {name: find_failure(check) for name, check in check_by_name.items()}
    for name, failure in failure_by_name.items():
        click.echo(f"{name}: {f'FAILED: {failure}' if failure else 'ok'}")
    if any(failure_by_name.values()):
        raise SystemExit(1)


@click.command("send-test-email")
@click.argument("recipient", type=parse_email_address)
@with_appcontext
def send_test_email(recipient: str) -> None:
    """Send an email to RECIPIENT now, without the outbox."""
    body = f"The Regulars server at {get_settings().public_url} can send email."
    with closing(Mailer(get_settings())) as mailer:
        try:
            mailer.send(Email(recipient, "Regulars test email", body, html=f"<p>{body}</p>"))
        except (MailRejectedError, MailUnavailableError) as error:
            cause = mailer.connection_error or error.__cause__
            raise click.ClickException(describe_smtp_error(cause)) from error
    click.echo(f"{get_settings().mail_server} accepted the email to {recipient}")


def check_migrations() -> None:
    revision = db.session.scalar(text("SELECT version_num FROM alembic_version"))
    head = ScriptDirectory(current_app.extensions["migrate"].directory).get_current_head()
    if revision != head:
        raise CheckError(f"The database is at revision {revision}, and this release needs {head}")


def check_smtp_login() -> None:
    with closing(Mailer(get_settings())) as mailer:
        try:
            mailer.connect()
        except MailUnavailableError as error:
            raise CheckError(describe_smtp_error(mailer.connection_error)) from error


def describe_smtp_error(error: BaseException | None) -> str:
    """Include the text of the server's reply, which the logs omit."""
    return f"{get_settings().mail_server}:{get_settings().mail_port}: {error!r}"
