from datetime import timedelta

import click
from flask.cli import AppGroup
from sqlalchemy import exists, select

from regulars.context import get_now
from regulars.domain.email_addresses import parse_email_address
from regulars.models import Purchase, User, db
from regulars.services.accounts.accounts import find_user
from regulars.services.accounts.sessions import lock_user
from regulars.services.premium.entitlements import extend_entitlement, revoke_entitlement
from regulars.services.transaction import commit

MAX_GRANT_DAYS = 36_500

commands = AppGroup("premium", help="Grant and revoke Premium.")


@commands.command("grant")
@click.argument("email")
@click.option("--days", "day_count", type=click.IntRange(1, MAX_GRANT_DAYS), help="From now.")
@click.option("--lifetime", "is_lifetime", is_flag=True, help="Without an expiry.")
def grant_premium(email: str, day_count: int | None, is_lifetime: bool) -> None:
    """Give Premium to the account of EMAIL. A longer entitlement is kept."""
    if is_lifetime == (day_count is not None):
        raise click.UsageError("Pass exactly one of --days and --lifetime")
    user = load_locked_user(email)
    extend_entitlement(user, None if day_count is None else get_now() + timedelta(days=day_count))
    commit()
    expiry = f"until {user.premium_until:%Y-%m-%d %H:%M} UTC" if user.premium_until else "for life"
    click.echo(f"{user.email} has Premium {expiry}")


@commands.command("revoke")
@click.argument("email")
def revoke_premium(email: str) -> None:
    """End the Premium of the account of EMAIL now."""
    user = load_locked_user(email)
    revoke_entitlement(user)
    commit()
    click.echo(f"{user.email} has no Premium")
    if db.session.scalar(select(exists().where(Purchase.user_id == user.id))):
        click.echo("This account has a purchase. Premium returns while the store confirms it.")


def load_locked_user(email: str) -> User:
    try:
        user = find_user(parse_email_address(email))
    except ValueError as error:
        raise click.ClickException(f"EMAIL is not an email address: {email}") from error
    if user is None:
        raise click.ClickException(f"No user has the email {email}")
    lock_user(user)
    return user
