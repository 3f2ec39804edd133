import click
from flask.cli import AppGroup

from regulars.domain.email_addresses import parse_email_address
from regulars.services.personal_data.account_suspension import lift_suspension, suspend_address
from regulars.services.transaction import commit

commands = AppGroup("accounts", help="Suspend accounts, and lift suspensions.")


@commands.command("suspend")
@click.argument("email", type=parse_email_address)
def suspend_account(email: str) -> None:
    """Sign the account of EMAIL out everywhere, and refuse it until `unsuspend`."""
    user = suspend_address(email)
    commit()
    if user is None:
        click.echo(f"No user has the email {email}. It can no longer register.")
    else:
        click.echo(f"{email} is suspended")


@commands.command("unsuspend")
@click.argument("email", type=parse_email_address)
def unsuspend_account(email: str) -> None:
    """Lift the suspension of EMAIL."""
    if not lift_suspension(email):
        raise click.ClickException(f"{email} is not suspended")
    commit()
    click.echo(f"{email} is no longer suspended")
