"""Loads the place table as the last step of `flask db upgrade`.

No revision loads it, because a revision is frozen and the row format follows the search code. A
revision that changes the format empties the table instead.
"""

import click
from sqlalchemy import inspect

from regulars.models import Place, db
from regulars.services.places.loading import load_places
from regulars.services.transaction import commit


def load_places_after_upgrade(result: object, **group_options: object) -> None:
    is_upgrade = click.get_current_context().invoked_subcommand == "upgrade"
    # The table is missing after an upgrade to an earlier revision than its own.
    if is_upgrade and inspect(db.engine).has_table(Place.__tablename__):
        load_places()
        commit()
