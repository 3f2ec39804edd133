"""Commands for development and acceptance tests: `python -m dev --help`."""

from datetime import timedelta
from uuid import UUID

import click
from flask_migrate import upgrade
from sqlalchemy import select, update
from sqlalchemy.exc import ArgumentError

from dev import datastores
from dev.app import create_dev_app
from dev.seed import seed_database
from dev.seed.accounts import PREMIUM_REMAINING_BY_STATE, set_premium
from dev.settings import DevSettings
from regulars.context import get_now
from regulars.models import Delivery, Occurrence, OutboxEvent, User, db
from regulars.services.accounts.accounts import find_user
from regulars.services.occurrences.occurrence_changes import publish_change
from regulars.services.occurrences.occurrences import derive_times
from regulars.services.occurrences.shortfall_times import derive_shortfall_times
from regulars.services.places.loading import load_places
from regulars.services.realtime import emit_group_changed
from regulars.services.transaction import commit


@click.group()
@click.pass_context
def cli(context: click.Context) -> None:
    try:
        context.obj = DevSettings()
        datastores.connect_to_redis(context.obj).close()
        app = create_dev_app(context.obj)
    except ArgumentError as error:
        message = "DATABASE_URL must have the form postgresql://user:password@host:port/database"
        raise click.ClickException(message) from error
    context.with_resource(app.app_context())


@cli.command("prepare")
@click.pass_obj
def prepare_datastores(settings: DevSettings) -> None:
    """Create the database if it is missing, migrate it, and load the places."""
    datastores.create_database_if_missing(settings)
    settings.mailbox_directory.parent.mkdir(parents=True, exist_ok=True)
    upgrade()
    load_places()
    commit()


@cli.command("seed")
def seed_empty_database() -> None:
    """Add the sample data, unless the database has users."""
    if db.session.scalar(select(User.id).limit(1)) is None:
        seed_database()
        commit()


@cli.command("drop")
@click.confirmation_option(prompt="Drop the database of DATABASE_URL?")
@click.pass_obj
def drop_datastores(settings: DevSettings) -> None:
    """Drop the database and delete its Redis keys."""
    datastores.drop_database(settings)
    datastores.delete_redis_keys(settings)


@cli.command("move-occurrence")
@click.argument("occurrence_id", type=click.UUID)
@click.option("--starts-in", "starts_in_minutes", type=int, required=True, metavar="MINUTES")
def move_occurrence(occurrence_id: UUID, starts_in_minutes: int) -> None:
    """Move an occurrence relative to now; a negative value is in the past."""
    occurrence = db.session.get(Occurrence, occurrence_id, with_for_update=True)
    if occurrence is None:
        raise click.ClickException(f"No occurrence has the id {occurrence_id}")
    now = get_now()
    occurrence.starts_at = now.replace(second=0, microsecond=0) + timedelta(
        minutes=starts_in_minutes
    )
    derive_times(occurrence, now)
    derive_shortfall_times(occurrence, now)
    publish_change(occurrence)
    emit_group_changed(occurrence.group_id)
    commit()


@cli.command("set-premium")
@click.argument("email")
@click.argument("state", type=click.Choice(PREMIUM_REMAINING_BY_STATE))
def set_user_premium(email: str, state: str) -> None:
    """Give a user an active or a lapsed entitlement."""
    user = find_user(email.lower())
    if user is None:
        raise click.ClickException(f"No user has the email {email}")
    set_premium(user, state)
    commit()


@cli.command("skip-delays")
def skip_notification_delays() -> None:
    """Make the waiting announcements and digests due now."""
    for model in (OutboxEvent, Delivery):
        db.session.execute(update(model).where(model.attempt_count == 0).values(due_at=get_now()))
    commit()


@cli.command("remind")
@click.argument("occurrence_id", type=click.UUID)
def make_reminder_due(occurrence_id: UUID) -> None:
    """Make an occurrence's reminder due now."""
    db.session.execute(
        update(Occurrence).where(Occurrence.id == occurrence_id).values(reminder_due_at=get_now())
    )
    commit()


@cli.command("decide")
@click.argument("occurrence_id", type=click.UUID)
def make_decision_due(occurrence_id: UUID) -> None:
    """Make an occurrence's decision due now."""
    db.session.get_one(Occurrence, occurrence_id).decision_due_at = get_now()
    commit()


if __name__ == "__main__":
    cli()
